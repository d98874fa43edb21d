import type { Snapshot } from '@keelson/core/portfolio/snapshot';
import { and, desc, eq, gte, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { valueSnapshots } from '../../database/schema/portfolio';
import { getExcludedValues } from '../../database/upsert';

const SNAPSHOT_COLUMNS = {
  date: valueSnapshots.date,
  total_value: valueSnapshots.total_value,
  net_flow: valueSnapshots.net_flow,
  return_index: valueSnapshots.return_index,
  dividend_income: valueSnapshots.dividend_income,
  positions: valueSnapshots.positions,
};

export async function findLatestSnapshot(
  executor: Executor,
  portfolioId: string,
): Promise<Snapshot | undefined> {
  const [snapshot] = await executor
    .select(SNAPSHOT_COLUMNS)
    .from(valueSnapshots)
    .where(eq(valueSnapshots.portfolio_id, portfolioId))
    .orderBy(desc(valueSnapshots.date))
    .limit(1);
  return snapshot;
}

/** Oldest first, from the last snapshot on or before `startDate`; all of them if there is none. */
export function listSnapshots(
  executor: Executor,
  portfolioId: string,
  startDate: string | null,
): Promise<Snapshot[]> {
  const baseDate = sql`(
    select coalesce(max(date), '-infinity') from value_snapshots
    where portfolio_id = ${portfolioId} and date <= ${startDate})`;
  return executor
    .select(SNAPSHOT_COLUMNS)
    .from(valueSnapshots)
    .where(and(eq(valueSnapshots.portfolio_id, portfolioId), gte(valueSnapshots.date, baseDate)))
    .orderBy(valueSnapshots.date)
    .prepare('list_snapshots')
    .execute();
}

export async function upsertSnapshots(
  executor: Executor,
  portfolioId: string,
  snapshots: Snapshot[],
): Promise<void> {
  await executor
    .insert(valueSnapshots)
    .values(snapshots.map((snapshot) => ({ ...snapshot, portfolio_id: portfolioId })))
    .onConflictDoUpdate({
      target: [valueSnapshots.portfolio_id, valueSnapshots.date],
      set: getExcludedValues(valueSnapshots),
    });
}
