import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import type { ColorName } from '../../components/resolveColor';
import { Touchable } from '../../components/Touchable';
import { isLongUrl, segmentUrl } from '../../core/result/segmentUrl';
import type { ResultSummary } from '../../core/result/summarizeResult';
import { isFlaggedVerdict } from '../../core/scoring/displayedVerdict';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { parseUrl } from '../../core/url/parseUrl';
import { removeTrackingParameters } from '../../core/url/removeTrackingParameters';
import { createStyles, spacing } from '../../theme';
import { useCopyLink } from './useCopyLink';

export function LinkCard({ url, summary }: { url: ParsedUrl; summary: ResultSummary }): ReactElement {
  const styles = useStyles();
  const copyLink = useCopyLink();
  const [isExpanded, setIsExpanded] = useState(false);
  const { verdict, details, imitatedBrand, destinationUrl } = summary;
  const isFlagged = isFlaggedVerdict(verdict);
  const deceptiveTexts = isFlagged
    ? details.findings.flatMap(({ evidence }) => evidence?.deceptiveText ?? [])
    : [];
  const destination = destinationUrl ? parseUrl(destinationUrl) : null;
  const untrackedUrl = removeTrackingParameters(url);

  return (
    <Card isRaised style={styles.card}>
      <AppText style={styles.link}>
        {segmentUrl(url, deceptiveTexts, isExpanded).map(({ text, isDomain, isDeceptive }, index) => (
          <AppText
            key={index}
            variant={isDomain || isDeceptive ? 'monoBold' : 'mono'}
            color={isDomain ? 'text' : 'secondaryText'}
            style={isDeceptive && styles.deceptive}
          >
            {text}
          </AppText>
        ))}
      </AppText>
      {url.hostname !== url.unicodeHostname && (
        <Fact icon="language" value={url.hostname}>
          Written in plain letters as
        </Fact>
      )}
      {destination && destination.hostname !== url.hostname && (
        <Fact icon="return-down-forward" value={destination.hostname}>
          {details.scan.report?.finalUrl ? 'Ends at' : 'Leads to'}
        </Fact>
      )}
      {isFlagged && imitatedBrand && (
        <Fact icon="checkmark-circle" color="safe" value={imitatedBrand.domain}>
          The real {imitatedBrand.name} is
        </Fact>
      )}
      {(isLongUrl(url) || untrackedUrl !== url.href) && (
        <View style={styles.actions}>
          {isLongUrl(url) && (
            <TextAction
              label={isExpanded ? 'Show less' : 'Show whole link'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {untrackedUrl !== url.href && (
            <TextAction
              label="Copy without tracking"
              onPress={() => copyLink(untrackedUrl, 'Copied without tracking')}
            />
          )}
        </View>
      )}
    </Card>
  );
}

interface FactProps {
  icon: IconName;
  color?: ColorName;
  children: ReactNode;
  value: string;
}

function Fact({ icon, color, children, value }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color="secondaryText" style={styles.factText}>
        {children} <AppText variant="captionStrong">{value}</AppText>
      </AppText>
    </View>
  );
}

function TextAction({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm },
  link: { writingDirection: 'ltr' },
  deceptive: {
    color: colors.tones.malicious.text,
    backgroundColor: colors.tones.malicious.tint,
    textDecorationLine: 'underline',
  },
  fact: { flexDirection: 'row', gap: spacing.sm },
  factText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
}));
