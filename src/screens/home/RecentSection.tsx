import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Section } from '../../components/Section';
import { formatRelativeTime } from '../../core/text/formatTime';
import { useRecentEntries } from '../../hooks/useHistory';
import { useNow } from '../../hooks/useNow';
import { HistoryRow } from '../history/HistoryRow';

export function RecentSection(): ReactElement {
  const entries = useRecentEntries();
  const now = useNow();
  if (!entries.data) return <QueryFallback query={entries} />;
  if (entries.data.length === 0) return <FirstUseSection />;
  return (
    <Section title="Recent" action={{ label: 'See all', onPress: () => router.navigate('/history') }}>
      <RowCard>
        {entries.data.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} isCompact timeLabel={formatRelativeTime(entry.at, now)} />
        ))}
      </RowCard>
    </Section>
  );
}

function FirstUseSection(): ReactElement {
  return (
    <Section title="How to check a link">
      <RowCard>
        <ListRow
          icon="copy"
          title="Copy it, don’t tap it"
          subtitle="Press and hold the link or the whole message, choose Copy, then paste it above."
        />
        <ListRow
          icon="share-social"
          title="Or share it to Pretap"
          subtitle="Choose Share in any app and pick Pretap."
        />
        <ListRow
          icon="checkmark-circle"
          tone="safe"
          title="Get a clear answer"
          subtitle="Safe, Suspicious or Malicious, and why."
        />
      </RowCard>
    </Section>
  );
}
