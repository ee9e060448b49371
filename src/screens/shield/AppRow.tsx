import type { ReactElement } from 'react';
import { ToggleRow } from '../../components/Toggle';
import { formatCount } from '../../core/text/formatCount';
import { useShieldActions } from '../../hooks/shield/useShieldActions';
import type { WatchedApp } from '../../services/shield/ShieldActivityService';
import { AppIcon } from './AppIcon';

function describeApp({ isIgnored, checkedCount, warningCount }: WatchedApp): string {
  if (isIgnored) return 'Ignored';
  if (checkedCount === 0) return 'No links this week';
  const links = formatCount(checkedCount, 'link');
  return warningCount > 0 ? `${links} · ${formatCount(warningCount, 'warning')}` : `${links} checked`;
}

export function AppRow({ app }: { app: WatchedApp }): ReactElement {
  const { setAppIgnored } = useShieldActions();
  return (
    <ToggleRow
      leading={<AppIcon packageName={app.packageName} label={app.label} />}
      title={app.label}
      subtitle={describeApp(app)}
      isOn={!app.isIgnored}
      onChange={(isOn) => setAppIgnored(app.packageName, !isOn)}
    />
  );
}
