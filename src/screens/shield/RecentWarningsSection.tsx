import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import type { HistoryEntry } from '../../core/model/history';
import { formatRelativeTime } from '../../core/text/formatTime';
import { useNow } from '../../hooks/useNow';
import { HistoryRow } from '../history/HistoryRow';

export function RecentWarningsSection({ entries }: { entries: HistoryEntry[] }): ReactElement | null {
  const now = useNow();
  if (entries.length === 0) return null;
  return (
    <Section
      title="Latest warnings"
      action={{ label: 'See all', onPress: () => router.navigate('/history') }}
    >
      <RowCard>
        {entries.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} isCompact timeLabel={formatRelativeTime(entry.at, now)} />
        ))}
      </RowCard>
    </Section>
  );
}
