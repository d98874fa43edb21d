import type { AnswerEvent } from '@keelson/core/api/coach';
import { removeDisclaimer } from '@keelson/core/coach/disclaimer';

import { postEventStream } from '@/api/eventStream';

export type AnswerRequest = {
  question: string;
  /** The question's position in its thread. */
  position: number;
  isPortfolioUsed: boolean;
  /** Set to retry this answer instead of sending a new message. */
  failedAnswerId?: string;
};

export type StreamResult = {
  text: string;
  /** Null when the answer failed or the connection dropped; the stored message says which. */
  completion: Extract<AnswerEvent, { event: 'done' }>['data'] | null;
};

type StreamOptions = {
  onOpen: () => void;
  /** Receives the whole text so far. */
  onText: (text: string) => void;
  signal: AbortSignal;
};

/** Rejects only if the server did not accept the request. */
export async function streamAnswer(
  threadId: string,
  { question, isPortfolioUsed, failedAnswerId }: AnswerRequest,
  { onOpen, onText, signal }: StreamOptions,
): Promise<StreamResult> {
  const [path, body] = failedAnswerId
    ? [`/coach/messages/${failedAnswerId}/retry`, { use_portfolio: isPortfolioUsed }]
    : [
        `/coach/threads/${threadId}/messages`,
        { content: question, use_portfolio: isPortfolioUsed },
      ];
  const result: StreamResult = { text: '', completion: null };
  let isAccepted = false;

  await postEventStream(path, body, {
    signal,
    onOpen() {
      isAccepted = true;
      onOpen();
    },
    onEvent(message) {
      const { event, data } = { ...message, data: JSON.parse(message.data) } as AnswerEvent;
      if (event === 'done') result.completion = data;
      if (event !== 'delta') return;
      result.text = removeDisclaimer(result.text + data.text);
      onText(result.text);
    },
  }).catch((error: unknown) => {
    if (!isAccepted) throw error;
  });
  return result;
}
