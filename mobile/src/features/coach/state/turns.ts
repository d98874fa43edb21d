import type { ChatMessage, MessagePage } from '@keelson/core/api/coach';

export type Turn = {
  /** The question's position, which also identifies the turn while it is not yet stored. */
  position: number;
  question: string;
  /** Null while this screen is receiving the answer. */
  answer: ChatMessage | null;
};

type PendingQuestion = Pick<Turn, 'position' | 'question'>;

/** Pairs questions with answers, oldest first. `pending` replaces the turn at its position. */
export function groupIntoTurns(pages: MessagePage[], pending: PendingQuestion | null): Turn[] {
  const messages = pages.flatMap((page) => page.messages);
  const messagesByPosition = new Map(messages.map((message) => [message.position, message]));
  const turns = [...messagesByPosition.values()].flatMap(({ role, position, content }): Turn[] => {
    const answer = messagesByPosition.get(position + 1);
    const isListed = role === 'user' && answer && position !== pending?.position;
    return isListed ? [{ position, question: content, answer }] : [];
  });
  if (pending) turns.push({ position: pending.position, question: pending.question, answer: null });
  return turns.sort((first, second) => first.position - second.position);
}

export function getNextPosition(pages: MessagePage[]): number {
  return Math.max(-1, ...(pages[0]?.messages ?? []).map((message) => message.position)) + 1;
}

export function hasStreamingAnswer(pages: MessagePage[] = []): boolean {
  return pages[0]?.messages.some((message) => message.status === 'streaming') ?? false;
}

/** Stands in the cache for a message that the server has stored, until the next refetch. */
export function createProvisionalMessage(
  fields: Pick<ChatMessage, 'position' | 'role' | 'content' | 'status'>,
): ChatMessage {
  return {
    id: `provisional-${fields.position}`,
    is_stopped: false,
    author: null,
    intent: null,
    symbols: [],
    cards: [],
    sources: [],
    follow_ups: [],
    created_at: new Date().toISOString(),
    ...fields,
  };
}
