import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ToggleRow } from '../../components/Toggle';
import { SETTING_RANGES } from '../../core/model/settings';
import type { RetentionConflict } from '../../services/backup/createRestorePreview';
import { spacing } from '../../theme';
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
    <AppText variant="captionStrong" color="suspicious" isCentered aria-live="polite" style={styles.warning}>
      {formatHistoryItemCount(deletedCount)} over {dayCount} days old won’t be kept.
    </AppText>
  );
}

const styles = StyleSheet.create({
  warning: { paddingBottom: spacing.xs },
});
