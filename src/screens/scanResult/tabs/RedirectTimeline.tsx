import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HostText } from '../../../components/HostText';
import { isShortener } from '../../../core/data/shorteners';
import type { RedirectHop } from '../../../core/model/scan';
import { escapeInvisibleCharacters, splitUrlForDisplay } from '../../../core/url/displayUrl';
import { parseUrl } from '../../../core/url/parseUrl';
import { createStyles, radius, spacing, useColors, type Tone } from '../../../theme';

interface TimelineStep {
  href: string;
  /** The HTTP status, or a dash for a target that was not requested. */
  marker: string;
  tone: Tone;
  note: string | null;
}

function describeHop({ url, status, location }: RedirectHop): string | null {
  if (location === null) return status >= 400 ? 'final page, with an error' : 'final page';
  if (url.startsWith('https:') && location.startsWith('http:')) return 'drops encryption';
  const parsedUrl = parseUrl(url);
  if (parsedUrl && isShortener(parsedUrl)) return 'link shortener';
  return status < 300 ? 'the page forwards you' : null;
}

function listSteps(hops: RedirectHop[], isRunning: boolean): TimelineStep[] {
  const steps = hops.map((hop): TimelineStep => ({
    href: hop.url,
    marker: String(hop.status),
    tone: hop.status >= 400 ? 'suspicious' : 'primary',
    note: describeHop(hop),
  }));
  const nextUrl = hops.at(-1)?.location;
  if (nextUrl)
    steps.push({ href: nextUrl, marker: '–', tone: 'neutral', note: isRunning ? 'loading…' : 'not loaded' });
  return steps;
}

export function RedirectTimeline({
  hops,
  isRunning,
}: {
  hops: RedirectHop[];
  isRunning: boolean;
}): ReactElement {
  const styles = useStyles();
  const steps = listSteps(hops, isRunning);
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
          <AppText variant="captionStrong" color={tone}>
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
