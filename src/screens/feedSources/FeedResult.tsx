import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { FeedReport } from '../../core/model/iocList';
import { formatCount, formatNumber } from '../../core/text/formatCount';
import { formatEntryCount } from '../../core/text/formatIocCounts';
import { formatRelativeTime } from '../../core/text/formatTime';
import type { FeedWithList } from '../../services/feed/FeedService';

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
      <Notice tone="neutral" icon="time" title="Not fetched yet" message="Refresh to download its entries." />
    );
  }
  const time = formatRelativeTime(feed.lastFetchedAt, now);
  if (feed.lastStatus === 'failed') {
    const keptEntries =
      list.entryCount > 0 ? ` Pretap kept the ${formatEntryCount(list.entryCount)} it had.` : '';
    return (
      <Notice
        tone="malicious"
        icon="alert-circle"
        title={`Failed · ${time}`}
        message={`${feed.lastError}${keptEntries}`}
      />
    );
  }
  return (
    <>
      <Notice
        tone="safe"
        icon="checkmark-circle"
        title={`Refreshed · ${time}`}
        message={describeOmissions(feed.report)}
      />
      {feed.report && feed.report.warningCount > 0 && (
        <Notice tone="suspicious" icon="warning" message={describeWarnings(feed.report)} />
      )}
    </>
  );
}

function describeOmissions(report: FeedReport | null): string {
  const omissions = [
    report?.duplicateCount && formatCount(report.duplicateCount, 'duplicate'),
    report?.skippedCount && `${formatCount(report.skippedCount, 'value')} that can’t match a link`,
  ].filter(Boolean);
  return omissions.length > 0 ? `Left out ${omissions.join(' and ')}.` : 'Nothing was left out.';
}

function describeWarnings({ warningCount, warnedValues }: FeedReport): string {
  const otherCount = warningCount - warnedValues.length;
  const others = otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '';
  return `This feed may flag ordinary links too. It lists ${warnedValues.join(', ')}${others}.`;
}
