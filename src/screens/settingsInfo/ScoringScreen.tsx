import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import type { Severity } from '../../core/model/finding';
import {
  MAX_HYGIENE_POINTS,
  MAX_SCORE,
  SEVERITY_WEIGHTS,
  VERDICT_THRESHOLDS,
} from '../../core/scoring/assessFindings';
import { VERDICT_LABELS } from '../../core/text/verdictLabels';
import { radius, spacing, useColors, type Tone } from '../../theme';
import type { Topic } from './TopicRow';
import { TopicSection } from './TopicSection';

const VERDICT_BANDS = [
  { verdict: 'safe', min: 0, max: VERDICT_THRESHOLDS.suspicious - 1 },
  { verdict: 'suspicious', min: VERDICT_THRESHOLDS.suspicious, max: VERDICT_THRESHOLDS.malicious - 1 },
  { verdict: 'malicious', min: VERDICT_THRESHOLDS.malicious, max: MAX_SCORE },
] as const;

const SEVERITY_ROWS: { severity: Severity; title: string; example: string; tone: Tone }[] = [
  { severity: 'high', title: 'High', example: 'A lookalike, such as paypa1 for paypal', tone: 'malicious' },
  {
    severity: 'medium',
    title: 'Medium',
    example: 'A bare number instead of a site’s name',
    tone: 'suspicious',
  },
  { severity: 'low', title: 'Low', example: 'A short link that hides where it goes', tone: 'primary' },
  { severity: 'info', title: 'Info', example: 'Worth knowing, but no warning sign', tone: 'neutral' },
];

const EXCEPTIONS: Topic[] = [
  {
    icon: 'list',
    tone: 'malicious',
    title: 'Your IOC lists decide',
    text: `A link on one of your lists of known-bad links is always Malicious, and scores at least ${VERDICT_THRESHOLDS.malicious}.`,
  },
  {
    icon: 'warning',
    tone: 'suspicious',
    title: 'Some signs are enough alone',
    text: `A bare number as the address, or one built like known scams, scores at least ${VERDICT_THRESHOLDS.suspicious}.`,
  },
  {
    icon: 'construct',
    title: 'Untidy isn’t dangerous',
    text: `Trackers, ads, cookies and missing security headers add ${MAX_HYGIENE_POINTS} points at most, and never change the verdict.`,
  },
  {
    icon: 'cloud-offline',
    tone: 'neutral',
    title: 'A site that doesn’t answer',
    text: 'The verdict is Unknown, but any warning about the address itself still stands.',
  },
];

export function ScoringScreen(): ReactElement {
  return (
    <ScrollScreen title="How scoring works" hasBackButton hasOverlap>
      <Card isRaised>
        <AppText>Each warning sign adds points, up to {MAX_SCORE}. The total gives the verdict.</AppText>
        <VerdictScale />
      </Card>
      <Section title="Points per sign" footnote="Each kind of sign counts once, however often it appears.">
        <RowCard>
          {SEVERITY_ROWS.map(({ severity, title, example, tone }) => (
            <ListRow
              key={severity}
              title={title}
              subtitle={example}
              trailing={<Badge label={`+${SEVERITY_WEIGHTS[severity]}`} tone={tone} />}
            />
          ))}
        </RowCard>
      </Section>
      <TopicSection
        title="Special cases"
        topics={EXCEPTIONS}
        footnote="Safe means that no warning signs were found. No scanner catches everything, so if a message feels wrong, don’t tap its link."
      />
    </ScrollScreen>
  );
}

function VerdictScale(): ReactElement {
  const { tones } = useColors();
  return (
    <>
      <View style={styles.scale}>
        {VERDICT_BANDS.map(({ verdict, min, max }) => (
          <View
            key={verdict}
            style={[styles.band, { flex: max - min, backgroundColor: tones[verdict].text }]}
          />
        ))}
      </View>
      {VERDICT_BANDS.map(({ verdict, min, max }) => (
        <View key={verdict} accessible style={styles.legendRow}>
          <Icon name={VERDICT_STYLES[verdict].icon} color={verdict} />
          <AppText variant="bodyBold" color={verdict} style={styles.legendLabel}>
            {VERDICT_LABELS[verdict]}
          </AppText>
          <AppText variant="bodyStrong">
            {min} to {max}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  band: { height: 10, borderRadius: radius.pill },
  legendRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  legendLabel: { flexGrow: 1 },
});
