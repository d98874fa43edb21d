import type { Snapshot } from '@keelson/core/portfolio/snapshot';
import { desc, eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { portfolios, valueSnapshots } from '../../database/schema/portfolio';
import { getExcludedValues } from '../../database/upsert';
import { STORED_PORTFOLIO_COLUMNS, type StoredPortfolio } from './queries';

export type StoredHistory = { portfolio: StoredPortfolio; snapshots: Snapshot[] };

type SnapshotTuple = [string, string, string, number, string, Snapshot['positions']];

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

/**
 * The snapshots are oldest first, from the last one on or before `startDate`; all of them if there
 * is none. They arrive as one JSON array, which parses several times faster than a year of rows.
 */
export async function findPortfolioHistory(
  executor: Executor,
  userId: string,
  startDate: string | null,
): Promise<StoredHistory | undefined> {
  const [row] = await executor
    .select({
      portfolio: STORED_PORTFOLIO_COLUMNS,
      snapshotTuples: sql<SnapshotTuple[]>`(
        select coalesce(json_agg(json_build_array(date, total_value::text, net_flow::text,
          return_index, dividend_income::text, positions) order by date), '[]')
        from value_snapshots
        where portfolio_id = portfolios.id and date >= (
          select coalesce(max(date), '-infinity') from value_snapshots
          where portfolio_id = portfolios.id and date <= ${startDate}))`,
    })
    .from(portfolios)
    .where(eq(portfolios.owner_id, userId))
    .prepare('find_portfolio_history')
    .execute();
  return row && { portfolio: row.portfolio, snapshots: row.snapshotTuples.map(parseSnapshot) };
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

function parseSnapshot(tuple: SnapshotTuple): Snapshot {
  const [date, total_value, net_flow, return_index, dividend_income, positions] = tuple;
  return { date, total_value, net_flow, return_index, dividend_income, positions };
}
