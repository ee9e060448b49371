import { useState, type ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useShieldOverview } from '../../hooks/shield/useShieldOverview';
import { UnavailableContent } from '../shield/UnavailableContent';
import { AccessStep } from './AccessStep';
import { AlertsStep } from './AlertsStep';
import { DoneStep } from './DoneStep';
import { ExplanationStep } from './ExplanationStep';
import { SETUP_TITLE } from './SetupStep';

/** The step follows from what is still missing, so returning from the system settings advances it. */
export function ShieldSetupScreen(): ReactElement {
  const overviewQuery = useShieldOverview();
  const [hasSkippedAlerts, setHasSkippedAlerts] = useState(false);
  const overview = overviewQuery.data;

  if (!overview || overview.state === 'unavailable') {
    return (
      <ScrollScreen title={SETUP_TITLE} hasBackButton>
        {overview ? <UnavailableContent /> : <QueryFallback query={overviewQuery} />}
      </ScrollScreen>
    );
  }
  if (!overview.config.enabled) return <ExplanationStep config={overview.config} />;
  if (!overview.isAccessGranted) return <AccessStep />;
  if (overview.alertPermission !== 'granted' && !hasSkippedAlerts) {
    return (
      <AlertsStep
        isBlocked={overview.alertPermission === 'blocked'}
        onSkip={() => setHasSkippedAlerts(true)}
      />
    );
  }
  return <DoneStep state={overview.state} />;
}
