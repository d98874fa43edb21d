import type { Snapshot } from '@keelson/core/portfolio/snapshot';
import type { SnapshotColumns } from '@keelson/core/portfolio/valueHistory';
import { desc, eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { portfolios, valueSnapshots } from '../../database/schema/portfolio';
import { getExcludedValues } from '../../database/upsert';
import { memoizeWeakly } from '../../memoizeWeakly';
import { type PortfolioState, STORED_PORTFOLIO_COLUMNS } from './queries';

export type StoredSnapshots = {
  columns: SnapshotColumns;
  /** Those that still have positions, in full. The latest snapshot is always one of them. */
  unclosed: Snapshot[];
};

/** `snapshots` is null if there are none. */
export type StoredHistory = { portfolio: PortfolioState; snapshots: StoredSnapshots | null };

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

const prepareHistoryLookup = memoizeWeakly((executor: Executor) =>
  executor
    .select({
      portfolio: {
        id: portfolios.id,
        latest_snapshot: STORED_PORTFOLIO_COLUMNS.latest_snapshot,
        holdings: sql<PortfolioState['holdings']>`(
          select coalesce(json_agg(holding), '[]') from (
            select symbol, split_adjusted_through from holdings where portfolio_id = portfolios.id
          ) holding)`,
      },
      snapshots: sql<StoredHistory['snapshots']>`(
        select json_build_object(
          'columns', json_build_object(
            'date', array_agg(date), 'total_value', array_agg(total_value),
            'net_flow', array_agg(net_flow), 'return_index', array_agg(return_index),
            'dividend_income', array_agg(dividend_income)),
          'unclosed', coalesce(json_agg(json_build_object(
            'date', date, 'total_value', total_value::text, 'net_flow', net_flow::text,
            'return_index', return_index, 'dividend_income', dividend_income::text,
            'positions', positions)) filter (where positions is not null), '[]'))
        from (
          select * from value_snapshots
          where portfolio_id = portfolios.id and date >= (
            select coalesce(max(date), '-infinity') from value_snapshots
            where portfolio_id = portfolios.id and date <= ${sql.placeholder('startDate')})
          order by date
        ) snapshot
        having count(*) > 0)`,
    })
    .from(portfolios)
    .where(eq(portfolios.owner_id, sql.placeholder('userId')))
    .prepare('find_portfolio_history'),
);

/**
 * The snapshots are oldest first, from the last one on or before `startDate`; all of them if there
 * is none. They arrive as one array a column, since a year of result rows is slow to parse.
 */
export async function findPortfolioHistory(
  executor: Executor,
  userId: string,
  startDate: string | null,
): Promise<StoredHistory | undefined> {
  const [history] = await prepareHistoryLookup(executor).execute({ userId, startDate });
  return history;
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
