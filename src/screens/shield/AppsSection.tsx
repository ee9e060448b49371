import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCount, formatNumber } from '../../core/text/formatCount';
import { useWatchedApps } from '../../hooks/shield/useShieldActivity';
import type { WatchedApp } from '../../services/shield/ShieldActivityService';
import { AppRow } from './AppRow';

const BUSIEST_APP_COUNT = 3;

function describeApps(apps: WatchedApp[]): string {
  const ignoredCount = apps.filter(({ isIgnored }) => isIgnored).length;
  const watched = `${formatCount(apps.length - ignoredCount, 'app')} watched`;
  return ignoredCount > 0 ? `${watched}, ${formatNumber(ignoredCount)} ignored` : watched;
}

export function AppsSection(): ReactElement {
  const { data: apps } = useWatchedApps();
  const busiestApps = apps?.filter(({ checkedCount }) => checkedCount > 0).slice(0, BUSIEST_APP_COUNT);
  return (
    <Section title="Apps">
      <RowCard>
        {busiestApps?.map((app) => (
          <AppRow key={app.packageName} app={app} />
        ))}
        <ListRow
          icon="apps"
          title="All apps"
          subtitle={apps ? describeApps(apps) : 'Choose which ones are watched'}
          onPress={() => router.navigate('/shield/apps')}
        />
      </RowCard>
    </Section>
  );
}
