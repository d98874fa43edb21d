import { create } from 'zustand';

import { addSessionEndListener } from '@/session/sessionStore';

/** The route parameter, and draft key, of a chat that has no thread yet. */
export const NEW_CHAT_ID = 'new';

/** Unsent text by chat ID. It outlives the screen, so leaving a chat loses nothing. */
const useDraftStore = create<Partial<Record<string, string>>>(() => ({}));

addSessionEndListener(() => useDraftStore.setState({}, true));

export function useDraft(chatId: string): string {
  return useDraftStore((drafts) => drafts[chatId] ?? '');
}

export function setDraft(chatId: string, text: string): void {
  useDraftStore.setState({ [chatId]: text });
}

/** Puts a `question` that was not sent back in the composer, before anything typed since. */
export function restoreDraft(chatId: string, question: string): void {
  const draft = useDraftStore.getState()[chatId] ?? '';
  if (!draft.includes(question)) setDraft(chatId, `${question} ${draft}`.trim());
}

export function moveNewChatDraft(threadId: string): void {
  useDraftStore.setState((drafts) => ({ [NEW_CHAT_ID]: '', [threadId]: drafts[NEW_CHAT_ID] }));
}
