import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { NO_HISTORY_FILTER, type HistoryEntry, type HistoryFilter } from '../core/model/history';
import type { DeletedRows, HistoryCursor } from '../services/history/HistoryService';
import { hideToast, showToast } from '../store/toastStore';
import { useServices } from './useServices';

const PAGE_SIZE = 50;
const RECENT_ENTRY_COUNT = 3;

export function useHistoryEntries(filter: HistoryFilter): UseInfiniteQueryResult<HistoryEntry[]> {
  const { history } = useServices();
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: ({ pageParam }) => history.listEntries(filter, pageParam, PAGE_SIZE),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useRecentEntries(): UseQueryResult<HistoryEntry[]> {
  const { history } = useServices();
  return useQuery({
    queryKey: ['recentHistory'],
    queryFn: () => history.listEntries(NO_HISTORY_FILTER, null, RECENT_ENTRY_COUNT),
  });
}

/** Deletes the event with the given id and offers undo. */
export function useDeleteHistoryEvent(): UseMutationResult<DeletedRows, Error, string> {
  const { history } = useServices();
  // With `gcTime: 0`, the mutation cache does not keep the deleted rows.
  const undoDeletion = useMutation({
    mutationFn: (rows: DeletedRows) => history.undoDeletion(rows),
    gcTime: 0,
  });
  return useMutation({
    mutationFn: (eventId) => history.deleteEvent(eventId),
    onSuccess: (rows) =>
      showToast({
        message: 'Deleted from history',
        action: { label: 'Undo', onPress: () => undoDeletion.mutate(rows) },
      }),
    gcTime: 0,
  });
}

export function useClearHistory(): UseMutationResult<void, Error, void> {
  const { history } = useServices();
  return useMutation({
    mutationFn: () => history.clearHistory(),
    // A pending Undo would bring its rows back.
    onMutate: hideToast,
    onSuccess: () => showToast({ message: 'History cleared' }),
  });
}
