import type { ChatThread, ThreadInput, ThreadPage } from '@keelson/core/api/coach';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { deleteJson, getJson, putJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';

import { coachKeys, getMessagesKey } from '../api/coachCache';

export function useThreads(): UseInfiniteQueryResult<ChatThread[]> {
  return useInfiniteQuery({
    queryKey: coachKeys.threads,
    queryFn: ({ pageParam, signal }) =>
      getJson<ThreadPage>('/coach/threads', { params: { offset: pageParam }, signal }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next_offset,
    select: listUniqueThreads,
  });
}

export function useRenameThread(threadId: string): UseMutationResult<unknown, Error, ThreadInput> {
  return useMutation({
    mutationFn: (input) => putJson(`/coach/threads/${threadId}`, input),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: getMessagesKey(threadId) });
      await queryClient.invalidateQueries({ queryKey: coachKeys.threads });
    },
  });
}

/** Takes the thread's ID. */
export function useDeleteThread(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (threadId) => deleteJson(`/coach/threads/${threadId}`),
    async onSuccess(_reply, threadId) {
      queryClient.removeQueries({ queryKey: getMessagesKey(threadId) });
      await queryClient.invalidateQueries({ queryKey: coachKeys.threads });
    },
  });
}

export function useDeleteChatHistory(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => deleteJson('/coach/threads'),
    onSuccess() {
      void queryClient.resetQueries({ queryKey: coachKeys.messages });
      void queryClient.resetQueries({ queryKey: coachKeys.threads });
    },
  });
}

/** A thread that moves to the top between two requests shifts another onto both pages. */
function listUniqueThreads({ pages }: InfiniteData<ThreadPage>): ChatThread[] {
  const threads = pages.flatMap((page) => page.threads);
  return [...new Map(threads.map((thread) => [thread.id, thread])).values()];
}
