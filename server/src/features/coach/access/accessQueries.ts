import { DAILY_MESSAGE_LIMIT } from '@keelson/core/api/coach';
import { and, eq, lt, sql } from 'drizzle-orm';

import type { Executor } from '../../../database/database';
import { coachConsents, coachUsage } from '../../../database/schema/coach';
import { getExcludedValues } from '../../../database/upsert';

/** Counts one message on `date` atomically. Returns false, and counts nothing, at the limit. */
export async function incrementUsage(
  executor: Executor,
  userId: string,
  date: string,
): Promise<boolean> {
  const rows = await executor
    .insert(coachUsage)
    .values({ user_id: userId, date, message_count: 1 })
    .onConflictDoUpdate({
      target: [coachUsage.user_id, coachUsage.date],
      set: { message_count: sql`${coachUsage.message_count} + 1` },
      setWhere: lt(coachUsage.message_count, DAILY_MESSAGE_LIMIT),
    })
    .returning({ date: coachUsage.date });
  return rows.length > 0;
}

export async function getUsedMessageCount(
  executor: Executor,
  userId: string,
  date: string,
): Promise<number> {
  const [usage] = await executor
    .select({ message_count: coachUsage.message_count })
    .from(coachUsage)
    .where(and(eq(coachUsage.user_id, userId), eq(coachUsage.date, date)));
  return usage?.message_count ?? 0;
}

export async function deleteUsageBefore(executor: Executor, date: string): Promise<void> {
  await executor.delete(coachUsage).where(lt(coachUsage.date, date));
}

/** Returns undefined when the user has not been asked about `providerName`. */
export async function findConsent(
  executor: Executor,
  userId: string,
  providerName: string,
): Promise<boolean | undefined> {
  const [consent] = await executor
    .select({ is_granted: coachConsents.is_granted })
    .from(coachConsents)
    .where(and(eq(coachConsents.user_id, userId), eq(coachConsents.provider_name, providerName)));
  return consent?.is_granted;
}

export async function upsertConsent(
  executor: Executor,
  consent: typeof coachConsents.$inferInsert,
): Promise<void> {
  await executor
    .insert(coachConsents)
    .values(consent)
    .onConflictDoUpdate({ target: coachConsents.user_id, set: getExcludedValues(coachConsents) });
}
