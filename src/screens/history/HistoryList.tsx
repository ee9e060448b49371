import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { useScrollEndPadding } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import type { HistoryEntry } from '../../core/model/history';
import { formatClockTime, formatDay } from '../../core/text/formatTime';
import { useDeleteHistoryEvent } from '../../hooks/useHistory';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { FollowUpRow } from './FollowUpRow';
import { HistoryRow } from './HistoryRow';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryListProps {
  entries: HistoryEntry[];
  /** False after the last page, and while a page or a refetch is loading. */
  canLoadMore: boolean;
  onLoadMore(): void;
}

/** The entries in one card per day. */
export function HistoryList({ entries, canLoadMore, onLoadMore }: HistoryListProps): ReactElement {
  const now = useNow();
  const paddingBottom = useScrollEndPadding();
  const { mutate: deleteEvent } = useDeleteHistoryEvent();
  const getDayLabel = (entry?: HistoryEntry): string | undefined => entry && formatDay(entry.at, now);

  // Loading a page cancels a refetch and a refetch cancels a page, so the request stays until the list has grown.
  const [entryCountAtEnd, setEntryCountAtEnd] = useState(0);
  const shouldLoadMore = canLoadMore && entries.length <= entryCountAtEnd;
  useEffect(() => {
    if (shouldLoadMore) onLoadMore();
  }, [shouldLoadMore, onLoadMore]);

  function renderEntry({ item: entry, index }: { item: HistoryEntry; index: number }): ReactElement {
    const dayLabel = formatDay(entry.at, now);
    const isFirst = dayLabel !== getDayLabel(entries[index - 1]);
    const deleteEntry = (): void => deleteEvent(entry.id);
    return (
      <View>
        {isFirst && (
          <View style={[styles.dayHeader, index === 0 && styles.firstDayHeader]}>
            <SectionHeader title={dayLabel} />
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={dayLabel !== getDayLabel(entries[index + 1])}>
          {/* The key keeps a recycled row from inheriting another entry's swipe. */}
          <SwipeToDelete
            key={entry.id}
            onDelete={deleteEntry}
            renderContent={(isOpen) => (
              <>
                <HistoryRow
                  entry={entry}
                  timeLabel={formatClockTime(entry.at)}
                  isDisabled={isOpen}
                  onDelete={deleteEntry}
                />
                {entry.followUp && <FollowUpRow followUp={entry.followUp} isDisabled={isOpen} />}
              </>
            )}
          />
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      onEndReached={() => setEntryCountAtEnd(entries.length)}
      onEndReachedThreshold={1}
      // A new entry at the top should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  firstDayHeader: { paddingTop: spacing.sm },
});
