import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { describeError } from '../services/UserFacingError';
import { showToast } from '../store/toastStore';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set when the screen shows the mutation's error itself, in place of the toast. */
      showsErrorInline?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  // With the default `setTimeout`, the second tap of a double tap can arrive before `isPending` disables its button.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    // Everything is local, so nothing pauses while the phone is offline and nothing gains from a retry.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsErrorInline) showToast({ message: describeError(error), isError: true });
      },
    }),
  });
}
