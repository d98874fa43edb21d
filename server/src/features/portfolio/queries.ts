import type { Portfolio, Visibility } from '@keelson/core/api/portfolio';
import type { StoredHolding } from '@keelson/core/portfolio/storedHolding';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Executor } from '../../database/database';
import { holdings, portfolios } from '../../database/schema/portfolio';
import { getExcludedValues } from '../../database/upsert';
import { memoizeWeakly } from '../../memoizeWeakly';

const STORED_HOLDING_COLUMNS = omit(getTableColumns(holdings), [
  'portfolio_id',
  'created_at',
  'updated_at',
]);

type PortfolioRow = Pick<Portfolio, 'id' | 'name' | 'visibility' | 'base_currency'>;

export type StoredPortfolio = PortfolioRow & {
  holdings: StoredHolding[];
  latest_snapshot: { date: string; position_count: number; pending_symbols: string[] } | null;
};

/** What decides whether a split or today's snapshot is due. */
export type PortfolioState = Pick<StoredPortfolio, 'id' | 'latest_snapshot'> & {
  holdings: Pick<StoredHolding, 'symbol' | 'split_adjusted_through'>[];
};

export const STORED_PORTFOLIO_COLUMNS = {
  id: portfolios.id,
  name: portfolios.name,
  visibility: portfolios.visibility,
  base_currency: portfolios.base_currency,
  // Amounts are cast to text because JSON numbers would be parsed as floats.
  holdings: sql<StoredHolding[]>`(
    select coalesce(json_agg(holding), '[]') from (
      select id, symbol, asset_type, quantity::text, avg_cost::text, currency, note, version,
        split_adjusted_through, split_notice, imported_quantity::text
      from holdings where portfolio_id = portfolios.id order by symbol
    ) holding)`,
  latest_snapshot: sql<StoredPortfolio['latest_snapshot']>`(
    select json_build_object('date', date, 'position_count', jsonb_array_length(positions),
      'pending_symbols', jsonb_path_query_array(positions, '$[*] ? (exists(@.pending_quantity)).symbol'))
    from value_snapshots where portfolio_id = portfolios.id order by date desc limit 1)`,
};

const preparePortfolioLookup = memoizeWeakly((executor: Executor) =>
  executor
    .select(STORED_PORTFOLIO_COLUMNS)
    .from(portfolios)
    .where(eq(portfolios.owner_id, sql.placeholder('userId')))
    .prepare('find_portfolio'),
);

/** One prepared statement, since every screen that shows a figure starts here. */
export async function findPortfolio(
  executor: Executor,
  userId: string,
): Promise<StoredPortfolio | undefined> {
  const [portfolio] = await preparePortfolioLookup(executor).execute({ userId });
  return portfolio;
}

/** Serializes the changes to one portfolio, across processes, until the transaction ends. */
export async function lockPortfolio(executor: Executor, portfolioId: string): Promise<boolean> {
  const rows = await executor
    .select({ id: portfolios.id })
    .from(portfolios)
    .where(eq(portfolios.id, portfolioId))
    .for('no key update');
  return rows.length > 0;
}

export async function updateVisibility(
  executor: Executor,
  portfolioId: string,
  visibility: Visibility,
): Promise<boolean> {
  const rows = await executor
    .update(portfolios)
    .set({ visibility })
    .where(eq(portfolios.id, portfolioId))
    .returning({ id: portfolios.id });
  return rows.length > 0;
}

export function listHoldings(executor: Executor, portfolioId: string): Promise<StoredHolding[]> {
  return executor
    .select(STORED_HOLDING_COLUMNS)
    .from(holdings)
    .where(eq(holdings.portfolio_id, portfolioId))
    .orderBy(holdings.symbol);
}

export async function upsertHoldings(
  executor: Executor,
  portfolioId: string,
  rows: StoredHolding[],
  now: Date,
): Promise<void> {
  if (rows.length === 0) return;
  await executor
    .insert(holdings)
    .values(
      rows.map((row) => ({ ...row, portfolio_id: portfolioId, created_at: now, updated_at: now })),
    )
    .onConflictDoUpdate({
      target: holdings.id,
      set: omit(getExcludedValues(holdings), ['created_at']),
    });
}

export async function deleteHoldings(executor: Executor, holdingIds: string[]): Promise<void> {
  if (holdingIds.length === 0) return;
  await executor.delete(holdings).where(inArray(holdings.id, holdingIds));
}

export async function clearSplitNotice(executor: Executor, holdingId: string): Promise<boolean> {
  const rows = await executor
    .update(holdings)
    .set({ split_notice: null })
    .where(eq(holdings.id, holdingId))
    .returning({ id: holdings.id });
  return rows.length > 0;
}
