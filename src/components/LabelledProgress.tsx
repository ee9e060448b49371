import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface LabelledProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Replaces the percentage. */
  detail?: string;
}

export function LabelledProgress({
  label,
  fraction,
  detail = `${Math.round(fraction * 100)}%`,
}: LabelledProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <AppText variant="captionStrong">{`${label}…`}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
