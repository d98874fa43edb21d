import type { Investor } from '@keelson/core/api/community';
import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { sharedPortfolios } from '../../database/schema/communityViews';
import { memoizeWeakly } from '../../memoizeWeakly';
import { matchIds } from './directoryQueries';

export type SharedPortfolioRow = typeof sharedPortfolios.$inferSelect;

const prepareHandleLookup = memoizeWeakly((executor: Executor) =>
  executor
    .select()
    .from(sharedPortfolios)
    .where(eq(sharedPortfolios.handle, sql.placeholder('handle')))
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
    .select()
    .from(sharedPortfolios)
    .where(matchIds(sharedPortfolios.id, owners));
  return owners.flatMap((owner) => rows.filter(({ id }) => id === owner.id));
}
