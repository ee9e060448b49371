import type { ReactElement } from 'react';
import { Divider } from '../../components/Card';
import { ToggleRow } from '../../components/Toggle';
import type { ShieldConfig } from '../../core/model/shield';
import { useShieldActions } from '../../hooks/shield/useShieldActions';

/** The two choices about what the shield contacts, for a `RowCard`. */
export function NetworkToggleRows({ config }: { config: ShieldConfig }): ReactElement {
  const actions = useShieldActions();
  return (
    <>
      <ToggleRow
        icon="link"
        title="Check short links"
        subtitle="Links like bit.ly can hide a scam. Pretap asks that service where they lead, so it sees a visit."
        isOn={config.expandShortLinks}
        onChange={actions.setExpandShortLinks}
      />
      <Divider />
      <ToggleRow
        icon="wifi"
        title="Follow up on Wi-Fi only"
        subtitle={
          config.expandShortLinks
            ? 'Short links wait too. Other warnings still arrive on mobile data.'
            : 'Warnings still arrive on mobile data.'
        }
        isOn={config.followUpWifiOnly}
        onChange={actions.setFollowUpWifiOnly}
      />
    </>
  );
}
