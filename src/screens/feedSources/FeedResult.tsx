import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import type { FeedReport } from '../../core/model/iocList';
import { formatCount, formatEntryCount } from '../../core/text/formatCount';
import { formatRelativeTime } from '../../core/text/formatTime';
import type { FeedWithList } from '../../services/feed/FeedService';
import { spacing, type Tone } from '../../theme';
import { listValues } from '../iocCommon/listValues';

/** The outcome and time of a feed's last refresh. */
export function FeedResult({
  feedWithList: { feed, list },
  now,
}: {
  feedWithList: FeedWithList;
  now: number;
}): ReactElement {
  if (feed.lastFetchedAt === null) {
    return (
      <StatusLine
        tone="neutral"
        icon="time"
        title="Not fetched yet"
        message="Refresh to download its entries."
      />
    );
  }
  const time = formatRelativeTime(feed.lastFetchedAt, now);
  if (feed.lastStatus === 'failed') {
    const keptEntries =
      list.entryCount > 0 ? ` Pretap kept the ${formatEntryCount(list.entryCount)} it had.` : '';
    return (
      <StatusLine
        tone="malicious"
        icon="alert-circle"
        title={`Failed · ${time}`}
        message={`${feed.lastError}${keptEntries}`}
      />
    );
  }
  return (
    <>
      <StatusLine
        tone="safe"
        icon="checkmark-circle"
        title={`Refreshed · ${time}`}
        message={describeOmissions(feed.report)}
      />
      {feed.report && feed.report.warningCount > 0 && (
        <StatusLine
          tone="suspicious"
          icon="warning"
          title="May flag ordinary links"
          message={`It lists ${listValues(feed.report.warnedValues, feed.report.warningCount)}.`}
        />
      )}
    </>
  );
}

interface StatusLineProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string | null;
}

function StatusLine({ tone, icon, title, message }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={tone}>
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

function describeOmissions(report: FeedReport | null): string | null {
  const omissions = [
    report?.duplicateCount && formatCount(report.duplicateCount, 'duplicate'),
    report?.skippedCount && formatCount(report.skippedCount, 'unusable value'),
  ].filter(Boolean);
  return omissions.length > 0 ? `Left out ${omissions.join(' and ')}.` : null;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  texts: { flex: 1 },
});
