import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';

import type { AnswerRequest } from '../api/streamAnswer';
import type { ChatActions } from '../state/chatActions';
import { restoreDraft } from '../state/draftStore';
import { getNextPosition, groupIntoTurns, hasStreamingAnswer, type Turn } from '../state/turns';
import { useAnswerStream, type AnswerStream } from './useAnswerStream';
import { useChatRoute } from './useChatRoute';
import { useCoachStatus } from './useCoachStatus';
import { useMessages } from './useMessages';
import { usePortfolioToggle } from './usePortfolioToggle';
import { useSendBlocker } from './useSendBlocker';

export type Chat = Pick<AnswerStream, 'textStore' | 'stopAnswer'> & {
  chatId: string;
  /** Null in a chat that has no thread yet. */
  messagesQuery: ReturnType<typeof useMessages> | null;
  turns: Turn[];
  isAnswering: boolean;
  actions: ChatActions;
  /** A question waits while the user is asked about the language model. */
  consent: { isAsking: boolean; onAnswered: () => void; onDismiss: () => void };
};

export function useChat(): Chat {
  const { chatId, threadId, initialQuestion, clearInitialQuestion, setThreadId } = useChatRoute();
  const messagesQuery = useMessages(threadId);
  const stream = useAnswerStream(threadId, setThreadId);
  const statusQuery = useCoachStatus();
  const toggle = usePortfolioToggle();
  const blocker = useSendBlocker();
  const [deferredRequest, setDeferredRequest] = useState<AnswerRequest | null>(null);

  const pages = messagesQuery.data?.pages ?? [];
  const isAnswering = stream.pendingRequest !== null || hasStreamingAnswer(pages);
  const needsConsent = !blocker && statusQuery.data?.language_model?.consent === 'unasked';

  function sendQuestion(question: string, isPortfolioUsed: boolean): void {
    if (blocker || isAnswering) return restoreDraft(chatId, question);
    Keyboard.dismiss();
    playSelectionHaptic();
    const request = { question, isPortfolioUsed, position: getNextPosition(pages) };
    if (needsConsent) setDeferredRequest(request);
    else stream.requestAnswer(request);
  }

  const askInitialQuestion = useEffectEvent((question: string) => {
    if (blocker) restoreDraft(chatId, question);
    else stream.requestAnswer({ question, isPortfolioUsed: toggle.isOn, position: 0 });
    clearInitialQuestion();
  });
  const isReady = toggle.isLoaded && !statusQuery.isLoading && !needsConsent;
  useEffect(() => {
    if (isReady && initialQuestion) askInitialQuestion(initialQuestion);
  }, [isReady, initialQuestion]);

  const initialTurn = initialQuestion ? { question: initialQuestion, position: 0 } : null;
  const unsentTurn = deferredRequest ?? initialTurn;
  return {
    chatId,
    messagesQuery: threadId ? messagesQuery : null,
    turns: groupIntoTurns(pages, stream.pendingRequest ?? unsentTurn),
    isAnswering,
    textStore: stream.textStore,
    stopAnswer: stream.stopAnswer,
    actions: {
      askQuestion: (question) => sendQuestion(question, toggle.isOn),
      askWithPortfolio(question) {
        toggle.setIsOn(true);
        sendQuestion(question, true);
      },
      retryAnswer({ question, position, answer }) {
        if (isAnswering || !answer) return;
        stream.requestAnswer({
          question,
          position,
          isPortfolioUsed: toggle.isOn,
          failedAnswerId: answer.id,
        });
      },
    },
    consent: {
      isAsking: deferredRequest !== null || (needsConsent && initialTurn !== null),
      onAnswered() {
        if (deferredRequest) stream.requestAnswer(deferredRequest);
        setDeferredRequest(null);
      },
      onDismiss() {
        if (unsentTurn) restoreDraft(chatId, unsentTurn.question);
        clearInitialQuestion();
        setDeferredRequest(null);
      },
    },
  };
}
