import type { AnswerEvent, ChatMessage } from '@keelson/core/api/coach';
import { removeDisclaimer } from '@keelson/core/coach/disclaimer';
import { getUtcDate } from '@keelson/core/math/calendarDate';
import { createParser } from 'eventsource-parser';

import type { TestClient } from './testClient';
import type { TestServer } from './testServer';

type AskOptions = { threadId?: string; usePortfolio?: boolean };

export function parseAnswerEvents(body: string): AnswerEvent[] {
  const events: AnswerEvent[] = [];
  createParser({
    onEvent: ({ event, data }) => events.push({ event, data: JSON.parse(data) } as AnswerEvent),
  }).feed(body);
  return events;
}

export async function createThread(user: TestClient): Promise<string> {
  return (await user.post('/coach/threads', {})).body.id;
}

export async function listMessages(user: TestClient, threadId: string): Promise<ChatMessage[]> {
  return (await user.get(`/coach/threads/${threadId}/messages`)).body.messages;
}

/** Sends `question`, in a new thread unless `threadId` is given, and returns whatever came back. */
export async function sendQuestion(user: TestClient, question: string, options: AskOptions = {}) {
  const threadId = options.threadId ?? (await createThread(user));
  const response = await user.post(`/coach/threads/${threadId}/messages`, {
    content: question,
    use_portfolio: options.usePortfolio,
  });
  const events = response.status === 200 ? parseAnswerEvents(response.body) : [];
  return { ...response, threadId, events };
}

/** Like `sendQuestion`, but throws unless the answer completes. `text` lacks the disclaimer. */
export async function askCoach(user: TestClient, question: string, options: AskOptions = {}) {
  const { threadId, events, body } = await sendQuestion(user, question, options);
  const lastEvent = events.at(-1);
  if (lastEvent?.event !== 'done') {
    throw new Error(`"${question}" returned ${JSON.stringify(body)}. TEST_LOG=1 prints the cause.`);
  }
  const { message, thread } = lastEvent.data;
  return { message, text: removeDisclaimer(message.content), events, thread, threadId };
}

/** Sends `questions` in one thread and returns each answer. */
export async function askInThread(user: TestClient, questions: string[]) {
  const answers: Awaited<ReturnType<typeof askCoach>>[] = [];
  for (const question of questions) {
    answers.push(await askCoach(user, question, { threadId: answers[0]?.threadId }));
  }
  return answers;
}

export async function setUsedMessageCount(server: TestServer, userId: string, count: number) {
  await server.queryRows(
    'insert into coach_usage (user_id, date, message_count) values ($1, $2, $3)',
    [userId, getUtcDate(server.clock.now()), count],
  );
}

export function getDirectAnswer({ text }: { text: string }) {
  return text.split('**')[1];
}
