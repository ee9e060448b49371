import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, useScrollEndPadding } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { NO_HISTORY_FILTER } from '../../core/model/history';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useClearHistory, useHistoryEntries, useRecentEntries } from '../../hooks/useHistory';
import { spacing } from '../../theme';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  const [filter, setFilter] = useState(NO_HISTORY_FILTER);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const appliedFilter = { ...filter, searchText: useDebouncedValue(filter.searchText) };
  const entries = useHistoryEntries(appliedFilter);
  const hasHistory = useRecentEntries().data?.length !== 0;
  const clearHistory = useClearHistory();
  const paddingBottom = useScrollEndPadding();

  function renderContent(): ReactElement {
    if (!entries.data) return <QueryFallback query={entries} />;
    if (entries.data.length > 0) {
      // The key scrolls a newly filtered list back to its top.
      return (
        <HistoryList
          key={JSON.stringify(appliedFilter)}
          entries={entries.data}
          canLoadMore={entries.hasNextPage && !entries.isFetching && !entries.isError}
          onLoadMore={entries.fetchNextPage}
        />
      );
    }
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.emptyContent, { paddingBottom }]}
      >
        {hasHistory ? (
          <EmptyState icon="search" title="Nothing matches" message="Try other words or filters.">
            <Button
              label="Clear search and filters"
              variant="secondary"
              onPress={() => setFilter(NO_HISTORY_FILTER)}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="time"
            title="No scans yet."
            message="Links you check and warnings from the shield will show up here."
          >
            <Button label="Check a link" icon="scan" onPress={() => router.navigate('/')} />
          </EmptyState>
        )}
      </ScrollView>
    );
  }

  return (
    <Screen
      title="History"
      actions={
        hasHistory && (
          <HeaderButton
            icon="trash-outline"
            label="Clear history"
            onPress={() => setIsConfirmingClear(true)}
          />
        )
      }
      headerContent={
        hasHistory && (
          <SearchField
            label="Search links and actions"
            value={filter.searchText}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
        )
      }
    >
      {hasHistory && <HistoryFilters filter={filter} onChange={setFilter} />}
      {renderContent()}
      <ConfirmDialog
        isVisible={isConfirmingClear}
        icon="trash"
        title="Clear all history?"
        message="Every scan and action is deleted from this phone, for good. Your IOC lists and settings stay."
        confirmLabel="Clear all"
        isConfirming={clearHistory.isPending}
        onCancel={() => setIsConfirmingClear(false)}
        onConfirm={() =>
          clearHistory.mutate(undefined, {
            onSuccess: () => setFilter(NO_HISTORY_FILTER),
            onSettled: () => setIsConfirmingClear(false),
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
