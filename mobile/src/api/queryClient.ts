import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/toast';

import { ApiError, describeError, hasErrorCode, hasErrorStatus } from './apiError';

/** Spread into the options of a query whose data must never reach the phone's storage. */
export const MEMORY_ONLY = { meta: { isMemoryOnly: true }, gcTime: 60_000 } as const;

/** Spread into the options of a mutation whose screen shows the error itself. */
export const NO_ERROR_TOAST = { meta: { hasInlineError: true } } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A garbage-collected query would also leave the persisted cache, and with it offline reads.
    queries: { staleTime: 30_000, gcTime: Infinity, retry: shouldRetryQuery },
    // 'always' makes an offline write fail at once instead of waiting in a queue.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _context, mutation) {
      const hasSessionEnded = hasErrorStatus(error, 401) || hasErrorCode(error, 'aborted');
      if (!hasSessionEnded && !mutation.meta?.hasInlineError) showErrorToast(describeError(error));
    },
  }),
});

/** For pull to refresh on a screen whose sections each have their own query. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof ApiError && (error.isOffline || (error.status ?? 0) >= 500);
  return isTransient && failureCount < 1;
}
