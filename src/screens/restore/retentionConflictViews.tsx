import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ToggleRow } from '../../components/Toggle';
import { SETTING_RANGES } from '../../core/model/settings';
import type { RetentionConflict } from '../../services/backup/createRestorePreview';
import { formatHistoryItemCount } from '../settings/limitDefinitions';

interface ConflictProps {
  conflict: RetentionConflict;
  /** Whether the restore also raises the retention setting to `conflict.suggestedDays`. */
  shouldRaise: boolean;
}

interface RetentionOfferProps extends ConflictProps {
  isDisabled: boolean;
  onChange(shouldRaise: boolean): void;
}

/** Offers a retention setting that keeps the file's old history. */
export function RetentionOffer({
  conflict,
  shouldRaise,
  ...toggleProps
}: RetentionOfferProps): ReactElement | null {
  if (conflict.suggestedDays === null) return null;
  return (
    <RowCard>
      <ToggleRow
        icon="time"
        title={`Keep history for ${conflict.suggestedDays} days`}
        subtitle={`This file has ${formatHistoryItemCount(conflict.expiredCount)} older than your limit of ${conflict.retentionDays} days.`}
        isOn={shouldRaise}
        {...toggleProps}
      />
    </RowCard>
  );
}

/** Says what the next purge would still delete. It belongs beside the button, where no scrolling hides it. */
export function RetentionWarning({ conflict, shouldRaise }: ConflictProps): ReactElement | null {
  const isAtLimit = shouldRaise || conflict.suggestedDays === null;
  const deletedCount = isAtLimit ? conflict.overLimitCount : conflict.expiredCount;
  const dayCount = isAtLimit ? SETTING_RANGES.retentionDays.max : conflict.retentionDays;
  if (deletedCount === 0) return null;
  return (
    <Notice
      tone="suspicious"
      icon="warning"
      title={`${formatHistoryItemCount(deletedCount)} won’t be kept`}
      message={`History over ${dayCount} days old is deleted automatically, so keep the file.`}
    />
  );
}
