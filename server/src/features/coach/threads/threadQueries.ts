import type { ChatThread } from '@keelson/core/api/coach';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';

import type { Executor } from '../../../database/database';
import { getSingleRow } from '../../../database/rows';
import { chatThreads } from '../../../database/schema/coach';

export type ThreadRow = typeof chatThreads.$inferSelect;
export type ThreadTitle = Pick<ThreadRow, 'title' | 'is_title_final' | 'intent'>;

export function serializeThread(row: ThreadRow): ChatThread {
  return {
    id: row.id,
    title: row.title,
    preview: row.preview,
    intent: row.intent,
    created_at: row.created_at.toISOString(),
    updated_at: row.updated_at.toISOString(),
  };
}

export async function insertThread(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<ThreadRow> {
  return getSingleRow(
    await executor
      .insert(chatThreads)
      .values({ user_id: userId, created_at: now, updated_at: now })
      .returning(),
  );
}

export async function findThread(
  executor: Executor,
  threadId: string,
): Promise<ThreadRow | undefined> {
  const [thread] = await executor.select().from(chatThreads).where(eq(chatThreads.id, threadId));
  return thread;
}

/** Lists the threads that hold a message, the most recently used first. */
export function selectThreads(
  executor: Executor,
  userId: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<ThreadRow[]> {
  return executor
    .select()
    .from(chatThreads)
    .where(and(eq(chatThreads.user_id, userId), gt(chatThreads.message_count, 0)))
    .orderBy(desc(chatThreads.updated_at), desc(chatThreads.id))
    .offset(offset)
    .limit(limit);
}

export async function updateThread(
  executor: Executor,
  threadId: string,
  values: Partial<ThreadRow>,
): Promise<ThreadRow | undefined> {
  const [thread] = await executor
    .update(chatThreads)
    .set(values)
    .where(eq(chatThreads.id, threadId))
    .returning();
  return thread;
}

/** Reserves two consecutive positions, for a question and its answer, and returns the first. */
export async function reservePositions(
  executor: Executor,
  threadId: string,
  values: Pick<ThreadRow, 'preview' | 'updated_at'>,
): Promise<number | undefined> {
  const [thread] = await executor
    .update(chatThreads)
    .set({ ...values, message_count: sql`${chatThreads.message_count} + 2` })
    .where(eq(chatThreads.id, threadId))
    .returning({ message_count: chatThreads.message_count });
  return thread && thread.message_count - 2;
}

/** Returns whether the thread existed. */
export async function deleteThreadById(executor: Executor, threadId: string): Promise<boolean> {
  const { rowCount } = await executor.delete(chatThreads).where(eq(chatThreads.id, threadId));
  return rowCount === 1;
}

export async function deleteThreadsByUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(chatThreads).where(eq(chatThreads.user_id, userId));
}

export async function deleteEmptyThreads(executor: Executor, createdBefore: Date): Promise<void> {
  await executor
    .delete(chatThreads)
    .where(and(eq(chatThreads.message_count, 0), lt(chatThreads.created_at, createdBefore)));
}
