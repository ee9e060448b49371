import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ScanOutline } from '../../core/model/history';
import { VERDICT_LABELS } from '../../core/text/verdictLabels';
import { createStyles, radius, spacing } from '../../theme';

const PENDING_LABELS = { queued: 'Waiting', running: 'Running', failed: 'Didn’t finish' };

/** The dynamic scan that is linked to the shield alert above it. */
export function FollowUpRow({
  followUp,
  isDisabled,
}: {
  followUp: ScanOutline;
  isDisabled: boolean;
}): ReactElement {
  const styles = useStyles();
  const outcome =
    followUp.status === 'done' ? VERDICT_LABELS[followUp.verdict] : PENDING_LABELS[followUp.status];
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => router.navigate(`/scan/${followUp.id}`)}
      style={styles.row}
    >
      <Icon name="return-down-forward" size={16} />
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        Follow-up scan · {outcome}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.md,
    marginTop: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  label: { flex: 1 },
}));
