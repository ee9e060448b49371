import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import type { IocFileSkip } from '../../core/ioc/IocFile';
import { formatNumber } from '../../core/text/formatCount';
import { escapeInvisibleCharacters } from '../../core/url/displayUrl';
import type { ImportPreview } from '../../services/ioc/IocImportService';
import { spacing } from '../../theme';
import { EntryRow } from '../iocCommon/EntryRow';
import { FORMAT_LABELS } from '../iocCommon/iocStyles';

interface SectionProps {
  preview: ImportPreview;
}

const SAMPLE_ENTRY_COUNT = 3;
const INITIAL_SKIP_COUNT = 3;
const SKIP_PAGE_SIZE = 50;

export function SampleSection({ preview: { entries, format } }: SectionProps): ReactElement {
  const sampleEntries = entries.slice(0, SAMPLE_ENTRY_COUNT);
  const otherCount = entries.length - sampleEntries.length;
  const formatNote = `Format: ${FORMAT_LABELS[format]}.`;
  return (
    <Section
      title="First entries"
      footnote={otherCount > 0 ? `And ${formatNumber(otherCount)} more. ${formatNote}` : formatNote}
    >
      <RowCard>
        {sampleEntries.map((entry) => (
          <EntryRow key={`${entry.type}:${entry.value}`} entry={entry} />
        ))}
      </RowCard>
    </Section>
  );
}

export function SkipSection({ preview: { skips, skippedCount, format } }: SectionProps): ReactElement {
  const [shownCount, setShownCount] = useState(INITIAL_SKIP_COUNT);
  const footnote =
    skippedCount > skips.length
      ? `Only the first ${formatNumber(skips.length)} of ${formatNumber(skippedCount)} are listed.`
      : undefined;
  return (
    <Section title="Skipped" footnote={footnote}>
      <RowCard>
        {skips.slice(0, shownCount).map((skip, index) => (
          <SkipRow key={index} skip={skip} unit={format === 'json' ? 'Record' : 'Line'} />
        ))}
        {skips.length > shownCount && (
          <Button
            label="Show more"
            variant="text"
            onPress={() => setShownCount(shownCount + SKIP_PAGE_SIZE)}
          />
        )}
      </RowCard>
    </Section>
  );
}

function SkipRow({
  skip: { lineNumber, text, reason },
  unit,
}: {
  skip: IocFileSkip;
  unit: string;
}): ReactElement {
  return (
    <View accessible style={styles.skip}>
      <View style={styles.skipHeading}>
        <Badge label={`${unit} ${formatNumber(lineNumber)}`} tone="suspicious" />
        <AppText variant="mono" numberOfLines={1} style={styles.skipText}>
          {escapeInvisibleCharacters(text)}
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText">
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  skip: { gap: spacing.xs, padding: spacing.md },
  skipHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  skipText: { flex: 1 },
});
