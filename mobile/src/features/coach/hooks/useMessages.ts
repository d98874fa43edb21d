import type { MessagePage } from '@keelson/core/api/coach';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getJson } from '@/api/apiClient';
import { hasErrorStatus } from '@/api/apiError';

import { evictOlderMessages, getMessagesKey } from '../api/coachCache';
import { hasStreamingAnswer } from '../state/turns';

const ANSWER_POLL_INTERVAL_MS = 1000;

/** A thread's messages. An answer whose stream was lost is polled until the server finishes it. */
export function useMessages(
  threadId: string | null,
): UseInfiniteQueryResult<InfiniteData<MessagePage>> {
  useEffect(() => () => evictOlderMessages(threadId), [threadId]);

  return useInfiniteQuery({
    queryKey: getMessagesKey(threadId),
    queryFn: ({ pageParam, signal }) =>
      getJson<MessagePage>(`/coach/threads/${threadId}/messages`, {
        params: { before: pageParam },
        signal,
      }),
    enabled: threadId !== null,
    // The cache lacks the last turn if the app was closed while that turn was being answered.
    refetchOnMount: 'always',
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next_before,
    refetchInterval: ({ state }) =>
      hasStreamingAnswer(state.data?.pages) &&
      !hasErrorStatus(state.error, 404) &&
      ANSWER_POLL_INTERVAL_MS,
  });
}
