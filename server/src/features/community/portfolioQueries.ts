import type { Investor } from '@keelson/core/api/community';
import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { investorDirectory, type sharedHoldings } from '../../database/schema/communityViews';
import { memoizeWeakly } from '../../memoizeWeakly';
import { INVESTOR_COLUMNS, matchIds } from './directoryQueries';

export type SharedHoldingRow = Omit<typeof sharedHoldings.$inferSelect, 'portfolio_id'>;

export type SharedPortfolioRow = Investor & {
  can_view: boolean;
  follower_count: number;
  holdings: SharedHoldingRow[];
};

const PORTFOLIO_COLUMNS = {
  ...INVESTOR_COLUMNS,
  can_view: investorDirectory.can_view,
  follower_count: investorDirectory.follower_count,
  // Equal weights are ordered by symbol, so that the order reveals nothing that rounding hides.
  holdings: sql<SharedHoldingRow[]>`(
    select coalesce(json_agg(holding), '[]') from (
      select symbol, weight_pct, gain_pct, total_gain_pct, price, currency, usd_rate, split_count
      from shared_holdings where portfolio_id = investor_directory.portfolio_id
      order by weight_pct desc nulls last, symbol
    ) holding)`,
};

const prepareHandleLookup = memoizeWeakly((executor: Executor) =>
  executor
    .select(PORTFOLIO_COLUMNS)
    .from(investorDirectory)
    .where(eq(investorDirectory.handle, sql.placeholder('handle')))
    .prepare('list_portfolios_by_handle'),
);

/** At most one row. Prepared, since planning it takes longer than running it. */
export function listPortfoliosByHandle(
  executor: Executor,
  handle: string,
): Promise<SharedPortfolioRow[]> {
  return prepareHandleLookup(executor).execute({ handle });
}

/** In the order of `owners`. */
export async function listPortfoliosByOwners(
  executor: Executor,
  owners: Investor[],
): Promise<SharedPortfolioRow[]> {
  const rows = await executor
    .select(PORTFOLIO_COLUMNS)
    .from(investorDirectory)
    .where(matchIds(owners));
  return owners.flatMap((owner) => rows.filter(({ id }) => id === owner.id));
}
