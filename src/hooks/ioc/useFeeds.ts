import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { FeedInput } from '../../services/feed/feedInputs';
import type { RefreshOutcome, RefreshProgress } from '../../services/feed/FeedRefresh';
import type { FeedWithList } from '../../services/feed/FeedService';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';

export function useFeeds(): UseQueryResult<FeedWithList[]> {
  const { feeds } = useServices();
  return useQuery({ queryKey: ['feeds'], queryFn: () => feeds.listFeeds() });
}

export function useAddFeed(): UseMutationResult<FeedWithList, Error, FeedInput> {
  const { feeds } = useServices();
  return useMutation({ mutationFn: (input) => feeds.addFeed(input), meta: { showsErrorInline: true } });
}

export function useEditFeed(): UseMutationResult<void, Error, { feedId: string; input: FeedInput }> {
  const { feeds } = useServices();
  return useMutation({
    mutationFn: ({ feedId, input }) => feeds.editFeed(feedId, input),
    meta: { showsErrorInline: true },
  });
}

/** The refresh goes on after the user leaves the screen, so its outcome is a toast. */
export function useRefreshFeed(): UseMutationResult<RefreshOutcome, Error, FeedWithList> {
  const { feeds, context } = useServices();
  return useMutation({
    mutationFn: ({ feed }) => feeds.refreshFeed(feed.id),
    onSuccess(outcome, { list }) {
      if (outcome === 'cancelled') return;
      context.systemActions.playHaptic(outcome === 'failed' ? 'warning' : 'success');
      const messages = {
        replaced: `Refreshed “${list.name}”`,
        unchanged: `“${list.name}” was already up to date`,
        failed: `Couldn’t refresh “${list.name}”`,
      };
      showToast({ message: messages[outcome], isError: outcome === 'failed' });
    },
  });
}

export function useCancelRefresh(feedId: string): () => void {
  const { feeds } = useServices();
  return () => feeds.cancelRefresh(feedId);
}

/** Null unless the feed is being refreshed. */
export function useRefreshProgress(feedId: string | null): RefreshProgress | null {
  const { feeds } = useServices();
  return useSyncExternalStore(feeds.subscribeToProgress, () => (feedId ? feeds.getProgress(feedId) : null));
}
