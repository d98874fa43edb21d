import type { ChatThread } from '@keelson/core/api/coach';
import { removeMarkdown } from '@keelson/core/coach/answerText';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import { postJson } from '@/api/apiClient';
import { describeError, hasErrorCode } from '@/api/apiError';
import { NO_ERROR_TOAST, queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/components/toast';
import { getSessionToken } from '@/session/sessionStore';

import { cacheMessages, coachKeys, getMessagesKey } from '../api/coachCache';
import { streamAnswer, type AnswerRequest, type StreamResult } from '../api/streamAnswer';
import { NEW_CHAT_ID, restoreDraft } from '../state/draftStore';
import { createTextRevealer } from '../state/textRevealer';
import { createProvisionalMessage } from '../state/turns';

export type AnswerStream = {
  pendingRequest: AnswerRequest | null;
  /** The visible text of the pending answer. Only the component that shows it subscribes. */
  textStore: StoreApi<string>;
  requestAnswer: (request: AnswerRequest) => void;
  stopAnswer: () => void;
};

/** Sends a question and receives its answer. With a null `threadId`, it creates the thread first. */
export function useAnswerStream(
  threadId: string | null,
  onThreadCreated: (threadId: string) => void,
): AnswerStream {
  const [textStore] = useState(() => createStore<string>(() => ''));
  const openStreamRef = useRef<AbortController>(null);
  const isMotionReduced = useReducedMotion();

  async function createThread(): Promise<string> {
    const thread = await postJson<ChatThread>('/coach/threads');
    cacheMessages(thread.id, [], thread);
    onThreadCreated(thread.id);
    return thread.id;
  }

  async function receiveAnswer(id: string, request: AnswerRequest): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const revealer = createTextRevealer(
      textStore.setState,
      () => isMotionReduced || signal.aborted,
    );
    const result = await streamAnswer(id, request, {
      signal,
      onText: revealer.setText,
      onOpen() {
        openStreamRef.current = controller;
      },
    });
    await revealer.waitUntilRevealed();
    await cacheResult(id, request, result);
    AccessibilityInfo.announceForAccessibility(removeMarkdown(result.text));
  }

  const answerMutation = useMutation({
    ...NO_ERROR_TOAST,
    async mutationFn(request: AnswerRequest) {
      const id = threadId ?? (await createThread());
      await receiveAnswer(id, request).catch((error) => handleRefusal(error, id, request));
    },
    onError: (error, request) => handleRefusal(error, NEW_CHAT_ID, request),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: coachKeys.status });
      void queryClient.invalidateQueries({ queryKey: coachKeys.threads });
    },
  });

  const stopMutation = useMutation({
    mutationFn: (id: string) => postJson(`/coach/threads/${id}/stop`),
    // Also frees the screen from a connection that has gone silent.
    onSettled: () => openStreamRef.current?.abort(),
  });

  return {
    pendingRequest: answerMutation.isPending ? answerMutation.variables : null,
    textStore,
    requestAnswer(request) {
      textStore.setState('');
      answerMutation.mutate(request);
    },
    stopAnswer() {
      if (threadId) stopMutation.mutate(threadId);
    },
  };
}

async function cacheResult(
  threadId: string,
  { question, position }: AnswerRequest,
  { text, completion }: StreamResult,
): Promise<void> {
  const queryKey = getMessagesKey(threadId);
  // A fetch that began earlier would overwrite this turn when it lands.
  await queryClient.cancelQueries({ queryKey });
  const answer =
    completion?.message ??
    createProvisionalMessage({
      position: position + 1,
      role: 'assistant',
      content: text,
      status: 'streaming',
    });
  const questionMessage = createProvisionalMessage({
    position: answer.position - 1,
    role: 'user',
    content: question,
    status: 'done',
  });
  cacheMessages(threadId, [questionMessage, answer], completion?.thread);
  // The position differs when another device has written to the thread.
  if (completion?.message.position !== position + 1)
    void queryClient.invalidateQueries({ queryKey });
}

function handleRefusal(error: unknown, chatId: string, request: AnswerRequest): void {
  // After sign-out, the question must not become the next user's draft.
  if (!getSessionToken()) return;
  if (!request.failedAnswerId) restoreDraft(chatId, request.question);
  void queryClient.invalidateQueries({ queryKey: getMessagesKey(chatId) });
  const isShownInComposer = hasErrorCode(error, 'daily_limit_reached') && !request.failedAnswerId;
  if (!isShownInComposer) showErrorToast(describeError(error));
}
