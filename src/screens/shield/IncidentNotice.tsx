import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { IncidentCounts } from '../../core/model/shield';
import { formatCount } from '../../core/text/formatCount';
import { useShieldActions } from '../../hooks/shield/useShieldActions';

function describeIncidents({ droppedCount, failedCount, unsavedCount }: IncidentCounts): string[] {
  return [
    droppedCount > 0 && `${formatCount(droppedCount, 'notification')} couldn’t be checked.`,
    failedCount > 0 && `${formatCount(failedCount, 'link')} couldn’t be fully checked.`,
    unsavedCount > 0 &&
      `${formatCount(unsavedCount, 'result')} couldn’t be saved. Your phone may be out of storage.`,
  ].filter((sentence) => sentence !== false);
}

export function IncidentNotice({ incidents }: { incidents: IncidentCounts }): ReactElement | null {
  const { dismissIncidents } = useShieldActions();
  const sentences = describeIncidents(incidents);
  if (sentences.length === 0) return null;
  return (
    <Notice
      tone="suspicious"
      icon="warning"
      title="The shield missed something"
      message={`${sentences.join(' ')} Before you open a recent link, paste it on the Home tab.`}
      action={{ label: 'Got it', onPress: dismissIncidents }}
    />
  );
}
