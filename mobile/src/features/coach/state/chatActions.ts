import { createContext, use } from 'react';

import type { Turn } from './turns';

export type ChatActions = {
  askQuestion: (question: string) => void;
  /** Turns "Use my portfolio" on first. */
  askWithPortfolio: (question: string) => void;
  retryAnswer: (turn: Turn) => void;
};

export const ChatActionsContext = createContext<ChatActions | null>(null);

export function useChatActions(): ChatActions {
  const actions = use(ChatActionsContext);
  if (!actions) throw new Error('useChatActions must be called inside ChatActionsContext');
  return actions;
}
