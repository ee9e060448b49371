import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import type { IocEntry, IocList } from '../../core/model/iocList';
import { useIocEntries } from '../../hooks/ioc/useIocEntries';
import type { IocEntryFilter } from '../../services/ioc/IocListService';
import { spacing } from '../../theme';
import { EntryRow } from '../iocCommon/EntryRow';
import { NoEntries } from './NoEntries';

interface EntryListProps {
  list: IocList;
  filter: IocEntryFilter;
  header: ReactElement;
  onEntryPress(entry: IocEntry): void;
  onClearFilter(): void;
}

export function EntryList({
  list,
  filter,
  header,
  onEntryPress,
  onClearFilter,
}: EntryListProps): ReactElement {
  const query = useIocEntries(list.id, filter);
  const listRef = useRef<FlashListRef<IocEntry>>(null);
  const entries = query.data ?? [];

  // A new first row comes from an added entry, another filter or a refresh, and each should be seen.
  const firstSequence = entries[0]?.sequence;
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [firstSequence, filter.searchText, filter.type],
  );

  const renderEmptyState = (): ReactElement => {
    if (list.entryCount === 0) return <NoEntries isFeed={list.source === 'feed'} />;
    const isFiltered = filter.searchText !== '' || filter.type !== null;
    if (!query.isSuccess || query.isPlaceholderData || !isFiltered) return <QueryFallback query={query} />;
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matching entries"
        message={filter.type === null ? 'Try a shorter search.' : 'Try another type or a shorter search.'}
      >
        <Button label="Show all entries" variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ sequence }) => String(sequence)}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <EntryRow entry={item} onPress={() => onEntryPress(item)} />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
