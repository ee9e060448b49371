import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ToggleRow } from '../../components/Toggle';
import { SETTING_RANGES } from '../../core/model/settings';
import type { RetentionConflict } from '../../services/backup/createRestorePreview';
import { formatHistoryItemCount } from '../settings/limitDefinitions';

interface RetentionConflictSectionProps {
  conflict: RetentionConflict;
  shouldRaise: boolean;
  isDisabled: boolean;
  onChange(shouldRaise: boolean): void;
}

/** Offers a retention setting that keeps the file's old history, and says what would still be deleted. */
export function RetentionConflictSection({
  conflict: { retentionDays, expiredCount, suggestedDays, overLimitCount },
  shouldRaise,
  isDisabled,
  onChange,
}: RetentionConflictSectionProps): ReactElement {
  const isOverLimit = shouldRaise || suggestedDays === null;
  const deletedCount = isOverLimit ? overLimitCount : expiredCount;
  const reason = isOverLimit
    ? `Pretap keeps history for ${SETTING_RANGES.retentionDays.max} days at most.`
    : `You keep history for ${retentionDays} days.`;
  return (
    <>
      {suggestedDays !== null && (
        <RowCard>
          <ToggleRow
            icon="time"
            title={`Keep history for ${suggestedDays} days`}
            subtitle={`This file has ${formatHistoryItemCount(expiredCount)} older than your limit of ${retentionDays} days.`}
            isOn={shouldRaise}
            isDisabled={isDisabled}
            onChange={onChange}
          />
        </RowCard>
      )}
      {deletedCount > 0 && (
        <Notice
          tone="suspicious"
          icon="warning"
          title={`${formatHistoryItemCount(deletedCount)} won’t be kept`}
          message={`${reason} Anything older is deleted by the next time Pretap starts, so hold on to the file.`}
        />
      )}
    </>
  );
}
