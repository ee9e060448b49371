import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { yieldToEventLoop } from '../core/async/yieldToEventLoop';
import { useServices } from './useServices';

/** Returns a function that refetches the active queries. Calls made during a refetch merge into one more. */
function createRefresher(queryClient: QueryClient): () => Promise<void> {
  let isStale = false;
  let isRefreshing = false;
  return async () => {
    isStale = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isStale) {
      await yieldToEventLoop();
      // A fetch that is in flight may have read before the change, so it needs another round.
      isStale = queryClient.isFetching() > 0;
      await queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
    isRefreshing = false;
  };
}

/** Keeps every screen current: queries refetch after a database write, a network change and a resume. */
export function useQueryRefresh(): void {
  const {
    context: { database, networkMonitor },
    scans,
  } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refreshQueries = createRefresher(queryClient);
    const unsubscribeFromDatabase = database.subscribeToChanges(refreshQueries);
    const unsubscribeFromNetwork = networkMonitor.subscribe(refreshQueries);
    // A scan whose result cannot be stored ends without a database write.
    const unsubscribeFromScans = scans.subscribeToPhases(refreshQueries);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshQueries();
    });
    return () => {
      unsubscribeFromDatabase();
      unsubscribeFromNetwork();
      unsubscribeFromScans();
      appStateSubscription.remove();
    };
  }, [database, networkMonitor, scans, queryClient]);
}
