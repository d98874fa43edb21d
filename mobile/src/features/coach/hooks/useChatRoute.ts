import { useLocalSearchParams, useNavigation } from 'expo-router';

import { moveNewChatDraft, NEW_CHAT_ID } from '../state/draftStore';

type ChatParams = { threadId: string; question?: string };

type ChatRoute = {
  /** The thread's ID, or `NEW_CHAT_ID`. */
  chatId: string;
  threadId: string | null;
  /** The question that a new chat was opened with, until it is cleared. */
  initialQuestion: string | null;
  clearInitialQuestion: () => void;
  setThreadId: (threadId: string) => void;
};

export function useChatRoute(): ChatRoute {
  const { threadId: chatId, question } = useLocalSearchParams<ChatParams>();
  // Unlike router.setParams, this reaches the chat's own route when another screen is on top.
  const navigation = useNavigation<{ setParams: (params: Partial<ChatParams>) => void }>();
  const isNew = chatId === NEW_CHAT_ID;

  return {
    chatId,
    threadId: isNew ? null : encodeURIComponent(chatId),
    initialQuestion: isNew && typeof question === 'string' && question.trim() ? question : null,
    clearInitialQuestion: () => navigation.setParams({ question: undefined }),
    setThreadId(threadId) {
      moveNewChatDraft(threadId);
      navigation.setParams({ threadId });
    },
  };
}
