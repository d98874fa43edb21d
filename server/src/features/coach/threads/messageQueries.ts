import type { ChatMessage } from '@keelson/core/api/coach';
import { type CoachCard, coachCardSchema } from '@keelson/core/api/coach-cards/coachCard';
import { DISCLAIMER } from '@keelson/core/coach/disclaimer';
import { and, desc, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { Executor } from '../../../database/database';
import { chatMessages } from '../../../database/schema/coach';

export type MessageRow = typeof chatMessages.$inferSelect;

/** Identifies one attempt at an answer. A retry increments `retry_count`. */
export type AttemptKey = Pick<MessageRow, 'thread_id' | 'position' | 'retry_count'>;

const HEARTBEAT_TIMEOUT_MS = 60_000;

/** Leaves out a card that an earlier release stored in a shape that the app no longer draws. */
export function parseStoredCards(cards: unknown[]): CoachCard[] {
  return cards.flatMap((card) => coachCardSchema.safeParse(card).data ?? []);
}

export function serializeMessage(row: MessageRow): ChatMessage {
  return {
    id: row.id,
    position: row.position,
    role: row.role,
    content: row.content,
    status: row.status,
    is_stopped: row.is_stopped,
    author: row.author,
    intent: row.routed_questions[0]?.intent ?? null,
    symbols: uniq(row.routed_questions.flatMap((question) => question.symbols)),
    cards: parseStoredCards(row.cards),
    sources: row.sources,
    follow_ups: row.follow_ups,
    created_at: row.created_at.toISOString(),
  };
}

export async function insertMessages(
  executor: Executor,
  messages: (typeof chatMessages.$inferInsert)[],
): Promise<void> {
  await executor.insert(chatMessages).values(messages);
}

/** Returns the messages from position `start` up to but not including `end`, oldest first. */
export function selectMessages(
  executor: Executor,
  threadId: string,
  { start, end }: { start: number; end: number },
): Promise<MessageRow[]> {
  const { thread_id, position } = chatMessages;
  return executor
    .select()
    .from(chatMessages)
    .where(and(eq(thread_id, threadId), gte(position, start), lt(position, end)))
    .orderBy(position);
}

/** Returns the questions that the last `limit` answers before position `end` took, oldest first. */
export async function selectRoutedQuestions(
  executor: Executor,
  threadId: string,
  { end, limit }: { end: number; limit: number },
): Promise<MessageRow['routed_questions']> {
  const { thread_id, position, role, routed_questions } = chatMessages;
  const rows = await executor
    .select({ routed_questions })
    .from(chatMessages)
    .where(and(eq(thread_id, threadId), eq(role, 'assistant'), lt(position, end)))
    .orderBy(desc(position))
    .limit(limit);
  return rows.reverse().flatMap((row) => row.routed_questions);
}

/** Locks the row until the transaction ends, so that concurrent retries take turns. */
export async function findMessageForUpdate(
  executor: Executor,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [message] = await executor
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.id, messageId))
    .for('update');
  return message;
}

export async function updateMessage(
  executor: Executor,
  messageId: string,
  values: Partial<MessageRow>,
): Promise<void> {
  await executor.update(chatMessages).set(values).where(eq(chatMessages.id, messageId));
}

/** Returns undefined when the attempt is over: its answer was deleted, timed out or retried. */
export async function updateAttempt(
  executor: Executor,
  key: AttemptKey,
  values: Partial<MessageRow>,
): Promise<MessageRow | undefined> {
  const { position, retry_count } = chatMessages;
  const [message] = await executor
    .update(chatMessages)
    .set(values)
    .where(
      and(
        matchStreamingAnswers(key.thread_id),
        eq(position, key.position),
        eq(retry_count, key.retry_count),
      ),
    )
    .returning();
  return message;
}

export async function requestCancellation(
  executor: Executor,
  threadId: string,
  now: Date,
): Promise<void> {
  await executor
    .update(chatMessages)
    .set({ cancel_requested_at: now })
    .where(matchStreamingAnswers(threadId));
}

/** Marks as failed the answers whose process has stopped writing heartbeats. */
export async function failTimedOutAnswers(
  executor: Executor,
  threadId: string,
  now: Date,
): Promise<void> {
  const { content, heartbeat_at } = chatMessages;
  const cutoff = new Date(now.getTime() - HEARTBEAT_TIMEOUT_MS);
  await executor
    .update(chatMessages)
    .set({
      status: 'failed',
      content: sql`concat_ws(${'\n\n'}::text, nullif(${content}, ''), ${DISCLAIMER}::text)`,
    })
    .where(and(matchStreamingAnswers(threadId), lt(heartbeat_at, cutoff)));
}

function matchStreamingAnswers(threadId: string): SQL | undefined {
  return and(eq(chatMessages.thread_id, threadId), eq(chatMessages.status, 'streaming'));
}
