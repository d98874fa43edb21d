import type { Snapshot } from '@keelson/core/portfolio/snapshot';
import { desc, eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { portfolios, valueSnapshots } from '../../database/schema/portfolio';
import { getExcludedValues } from '../../database/upsert';
import { type PortfolioState, STORED_PORTFOLIO_COLUMNS } from './queries';

export type StoredHistory = { portfolio: PortfolioState; snapshots: Snapshot[] };

type SnapshotFields = [string, string, string, string, string, string?];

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
 * is none. They arrive as tab-separated lines, since a year of result rows is slow to parse.
 */
export async function findPortfolioHistory(
  executor: Executor,
  userId: string,
  startDate: string | null,
): Promise<StoredHistory | undefined> {
  const [row] = await executor
    .select({
      portfolio: {
        id: portfolios.id,
        latest_snapshot: STORED_PORTFOLIO_COLUMNS.latest_snapshot,
        holdings: sql<PortfolioState['holdings']>`(
          select coalesce(json_agg(holding), '[]') from (
            select symbol, split_adjusted_through from holdings where portfolio_id = portfolios.id
          ) holding)`,
      },
      snapshotLines: sql<string | null>`(
        select string_agg(concat_ws('\t', date, total_value, net_flow, return_index,
          dividend_income, positions), '\n' order by date)
        from value_snapshots
        where portfolio_id = portfolios.id and date >= (
          select coalesce(max(date), '-infinity') from value_snapshots
          where portfolio_id = portfolios.id and date <= ${startDate}))`,
    })
    .from(portfolios)
    .where(eq(portfolios.owner_id, userId))
    .prepare('find_portfolio_history')
    .execute();
  const snapshots = row?.snapshotLines?.split('\n').map(parseSnapshot) ?? [];
  return row && { portfolio: row.portfolio, snapshots };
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

/** `concat_ws` omits null `positions`, and JSON text has no raw tab or line break. */
function parseSnapshot(line: string): Snapshot {
  const fields = line.split('\t') as SnapshotFields;
  const [date, total_value, net_flow, returnIndex, dividend_income, positionsJson] = fields;
  return {
    date,
    total_value,
    net_flow,
    return_index: Number(returnIndex),
    dividend_income,
    positions: positionsJson ? JSON.parse(positionsJson) : null,
  };
}
