import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useRecentWarnings, useShieldActivity } from '../../hooks/shield/useShieldActivity';
import { useShieldOverview } from '../../hooks/shield/useShieldOverview';
import { AppsSection } from './AppsSection';
import { IncidentNotice } from './IncidentNotice';
import { RecentWarningsSection } from './RecentWarningsSection';
import { SetupSection } from './SetupSection';
import { StatusCard } from './StatusCard';
import { TrustedSitesSection } from './TrustedSitesSection';
import { UnavailableContent } from './UnavailableContent';

const HEADER = { title: 'Shield', subtitle: 'Warns you about risky links in notifications.' };

export function ShieldScreen(): ReactElement {
  const overviewQuery = useShieldOverview();
  const activityQuery = useShieldActivity();
  const warningsQuery = useRecentWarnings();
  const overview = overviewQuery.data;

  // The state and its toggle still show if the activity cannot be read.
  if (!overview || activityQuery.isPending || warningsQuery.isPending) {
    return (
      <ScrollScreen {...HEADER}>
        <QueryFallback query={overviewQuery} />
      </ScrollScreen>
    );
  }
  if (overview.state === 'unavailable') {
    return (
      <ScrollScreen {...HEADER} hasOverlap>
        <UnavailableContent />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen {...HEADER} hasOverlap>
      <StatusCard overview={overview} activity={activityQuery.data} />
      <IncidentNotice incidents={overview.incidents} />
      <RecentWarningsSection entries={warningsQuery.data ?? []} />
      <SetupSection overview={overview} />
      <AppsSection />
      <TrustedSitesSection />
    </ScrollScreen>
  );
}
