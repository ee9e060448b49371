import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HostText } from '../../../components/HostText';
import { isShortener } from '../../../core/data/shorteners';
import type { RedirectHop, ScanDetails } from '../../../core/model/scan';
import { escapeInvisibleCharacters, splitUrlForDisplay } from '../../../core/url/displayUrl';
import { parseUrl } from '../../../core/url/parseUrl';
import { createStyles, radius, spacing, useColors, type Tone } from '../../../theme';
import { isWarningFinding } from './tabDefinitions';

interface TimelineStep {
  href: string;
  /** The HTTP status, or a dash for a target that was not requested. */
  marker: string;
  tone: Tone;
  note: string | null;
}

function describeHop({ url, status, location }: RedirectHop, pageTitle?: string | null): string | null {
  if (location === null) {
    const label = status >= 400 ? 'Final page, with an error' : 'Final page';
    return pageTitle ? `${label}: “${pageTitle}”` : label;
  }
  if (url.startsWith('https:') && location.startsWith('http:')) return 'Drops encryption';
  const parsedUrl = parseUrl(url);
  if (parsedUrl && isShortener(parsedUrl)) return 'Link shortener';
  return status < 300 ? 'The page forwards you' : null;
}

function listSteps({ scan, hops, findings }: ScanDetails): TimelineStep[] {
  const flaggedUrls = findings.filter(isWarningFinding).map(({ evidence }) => evidence?.url);
  const steps = hops.map((hop): TimelineStep => ({
    href: hop.url,
    marker: String(hop.status),
    tone: hop.status >= 400 || flaggedUrls.includes(hop.url) ? 'suspicious' : 'primary',
    note: describeHop(hop, scan.report?.pageTitle),
  }));
  const nextUrl = hops.at(-1)?.location;
  const note = scan.status === 'running' ? 'Loading…' : 'Not loaded';
  return nextUrl ? [...steps, { href: nextUrl, marker: '–', tone: 'neutral', note }] : steps;
}

export function RedirectTimeline({ details }: { details: ScanDetails }): ReactElement {
  const styles = useStyles();
  const steps = listSteps(details);
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <Step key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

function Step({
  step: { href, marker, tone, note },
  isLast,
}: {
  step: TimelineStep;
  isLast: boolean;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].tint;
  const url = parseUrl(href);
  return (
    <View accessible aria-label={[marker, href, note].filter(Boolean).join(', ')} style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor }]}>
          <AppText variant="monoBold" color={tone} isCentered>
            {marker}
          </AppText>
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        {url && <HostText url={url} />}
        <AppText variant={url ? 'caption' : 'mono'} color="secondaryText" numberOfLines={2}>
          {url ? splitUrlForDisplay(url).rest : escapeInvisibleCharacters(href)}
        </AppText>
        {note && (
          <AppText variant="captionStrong" color="secondaryText" numberOfLines={2}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: { minWidth: 44, paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.lg },
}));
