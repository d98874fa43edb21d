import type { ChatMessage, ChatThread, MessagePage } from '@keelson/core/api/coach';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';

/** The first page holds the latest messages. */
type MessagePages = InfiniteData<MessagePage, number | null>;

export const coachKeys = {
  status: ['coach', 'status'],
  starterQuestions: ['coach', 'starter-questions'],
  portfolioToggle: ['coach', 'portfolio-toggle'],
  threads: ['coach', 'threads'],
  messages: ['coach', 'messages'],
} as const;

export function getMessagesKey(threadId: string | null): readonly unknown[] {
  return [...coachKeys.messages, threadId];
}

/** Writes `messages` into the thread's cached pages, in place of any at the same positions. */
export function cacheMessages(
  threadId: string,
  messages: ChatMessage[],
  thread?: ChatThread,
): void {
  queryClient.setQueryData<MessagePages>(getMessagesKey(threadId), (data) => {
    const [latestPage, ...olderPages] = data?.pages ?? [];
    const pageThread = thread ?? latestPage?.thread;
    if (!pageThread) return data;
    const keptMessages = (latestPage?.messages ?? []).filter((cached) =>
      messages.every((message) => message.position !== cached.position),
    );
    const page = {
      thread: pageThread,
      messages: [...keptMessages, ...messages],
      next_before: latestPage?.next_before ?? null,
    };
    return { pages: [page, ...olderPages], pageParams: data?.pageParams ?? [null] };
  });
}

/** A refetch loads every cached page, and each is stored on the phone, so a closed chat keeps one. */
export function evictOlderMessages(threadId: string | null): void {
  const queryKey = getMessagesKey(threadId);
  queryClient.setQueryData<MessagePages>(queryKey, (data) =>
    data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}
