import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatNumber } from '../../core/text/formatCount';
import type { ImportPreview } from '../../services/ioc/IocImportService';
import { radius, spacing, useColors, type Tone } from '../../theme';

export function ImportCounts({ preview }: { preview: ImportPreview }): ReactElement {
  const { entries, duplicateCount, skippedCount } = preview;
  return (
    <View style={styles.row}>
      <CountTile count={entries.length} label="parsed" tone="safe" />
      <CountTile
        count={duplicateCount}
        label={duplicateCount === 1 ? 'duplicate' : 'duplicates'}
        tone="primary"
      />
      <CountTile count={skippedCount} label="skipped" tone="suspicious" />
    </View>
  );
}

function CountTile({ count, label, tone }: { count: number; label: string; tone: Tone }): ReactElement {
  const shownTone = count > 0 ? tone : 'neutral';
  const backgroundColor = useColors().tones[shownTone].tint;
  return (
    <View
      accessible
      role="summary"
      aria-label={`${formatNumber(count)} ${label}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <AppText variant="title" color={shownTone}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="label" color={shownTone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
