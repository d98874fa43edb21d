import { and, desc, eq } from 'drizzle-orm';

import type { Executor } from '../../../database/database';
import { users } from '../../../database/schema/accounts';
import { instruments, watchItems } from '../../../database/schema/market';
import type { InstrumentProfile } from '../../../providers/market-data/marketDataProvider';
import { SUMMARY_COLUMNS } from '../instruments/queries';

type WatchRow = Pick<InstrumentProfile, keyof typeof SUMMARY_COLUMNS> & { added_at: Date };

/** Newest first. */
export function listWatchRows(executor: Executor, userId: string): Promise<WatchRow[]> {
  return executor
    .select({ ...SUMMARY_COLUMNS, added_at: watchItems.added_at })
    .from(watchItems)
    .innerJoin(instruments, eq(instruments.symbol, watchItems.symbol))
    .where(eq(watchItems.user_id, userId))
    .orderBy(desc(watchItems.added_at), watchItems.symbol);
}

/** Serializes one user's concurrent additions, so that they cannot exceed the limit together. */
export async function lockWatchlist(executor: Executor, userId: string): Promise<void> {
  await executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}

export async function insertWatchItem(
  executor: Executor,
  item: typeof watchItems.$inferInsert,
): Promise<void> {
  await executor.insert(watchItems).values(item);
}

export async function deleteWatchItem(
  executor: Executor,
  userId: string,
  symbol: string,
): Promise<void> {
  await executor
    .delete(watchItems)
    .where(and(eq(watchItems.user_id, userId), eq(watchItems.symbol, symbol)));
}
