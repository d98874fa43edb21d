import type { FollowPageQuery, Investor, Page } from '@keelson/core/api/community';
import { and, count, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { getSingleRow } from '../../database/rows';
import { follows } from '../../database/schema/community';
import { investorDirectory, type sharedHoldings } from '../../database/schema/communityViews';
import { memoizeWeakly } from '../../memoizeWeakly';

const SEARCH_RESULT_COUNT = 20;
export const DISCOVERY_RESULT_COUNT = 10;

export type SharedHoldingRow = Omit<typeof sharedHoldings.$inferSelect, 'portfolio_id'>;

export type SharedPortfolioRow = Investor & {
  can_view: boolean;
  follower_count: number;
  holdings: SharedHoldingRow[];
};

type FollowPageRequest = FollowPageQuery & {
  userId: string;
  list: 'followers' | 'followees';
  pageSize: number;
};

const INVESTOR_COLUMNS = {
  id: investorDirectory.id,
  handle: investorDirectory.handle,
  visibility: investorDirectory.visibility,
  follow_status: investorDirectory.follow_status,
  is_self: investorDirectory.is_self,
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

export async function findInvestor(
  executor: Executor,
  handle: string,
): Promise<Investor | undefined> {
  const [investor] = await executor
    .select(INVESTOR_COLUMNS)
    .from(investorDirectory)
    .where(eq(investorDirectory.handle, handle));
  return investor;
}

export async function isInDirectory(executor: Executor, userId: string): Promise<boolean> {
  return (await executor.$count(investorDirectory, eq(investorDirectory.id, userId))) > 0;
}

/** Shortest first, which puts an exact match at the top. */
export function listInvestorsByPrefix(executor: Executor, prefix: string): Promise<Investor[]> {
  return executor
    .select(INVESTOR_COLUMNS)
    .from(investorDirectory)
    .where(sql`starts_with(${investorDirectory.handle}, ${prefix})`)
    .orderBy(sql`length(${investorDirectory.handle})`, investorDirectory.handle)
    .limit(SEARCH_RESULT_COUNT);
}

/** The IDs of the `limit` most followed users of each visibility. Needs the system executor. */
export async function listMostFollowedUsers(
  executor: Executor,
  limit: number,
): Promise<{ id: string }[]> {
  const { rows } = await executor.execute<{ id: string }>(sql`
    select id from (
      select users.id, row_number() over (
        partition by portfolios.visibility order by follower_count desc nulls last, users.handle
      ) as rank
      from users
      join portfolios on portfolios.owner_id = users.id
      left join (
        select followee_id, count(*) as follower_count from follows
        where status = 'accepted'
          and follower_id not in (select id from users where suspended_at is not null)
        group by followee_id
      ) counts on followee_id = users.id
    ) ranked
    where rank <= ${limit}`);
  return rows;
}

/**
 * The most followed public portfolios that have holdings and that the viewer does not follow.
 * Without `candidates`, it counts the followers of every public portfolio.
 */
export function listDiscoverableInvestors(
  executor: Executor,
  candidates?: { id: string }[],
): Promise<Investor[]> {
  return executor
    .select(INVESTOR_COLUMNS)
    .from(investorDirectory)
    .where(and(eq(investorDirectory.is_discoverable, true), candidates && matchIds(candidates)))
    .orderBy(desc(investorDirectory.follower_count), investorDirectory.handle)
    .limit(DISCOVERY_RESULT_COUNT);
}

/** In handle order. */
export async function getFollowPage(
  executor: Executor,
  { userId, list, status, cursor, pageSize }: FollowPageRequest,
): Promise<Page<Investor>> {
  const [listedColumn, ownColumn] =
    list === 'followers'
      ? [follows.follower_id, follows.followee_id]
      : [follows.followee_id, follows.follower_id];
  const rows = await executor
    .select({ id: listedColumn })
    .from(follows)
    .where(and(eq(ownColumn, userId), eq(follows.status, status)));
  const isListed = matchIds(rows);

  const totals = await executor.select({ count: count() }).from(investorDirectory).where(isListed);
  const investors = await executor
    .select(INVESTOR_COLUMNS)
    .from(investorDirectory)
    .where(and(isListed, cursor === undefined ? undefined : gt(investorDirectory.handle, cursor)))
    .orderBy(investorDirectory.handle)
    .limit(pageSize + 1);
  const lastOfFullPage = investors.length > pageSize ? investors[pageSize - 1] : undefined;
  return {
    items: investors.slice(0, pageSize),
    total_count: getSingleRow(totals).count,
    next_cursor: lastOfFullPage?.handle ?? null,
  };
}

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

/** An array parameter is pushed through a security barrier. A join or a subquery is not. */
function matchIds(rows: { id: string }[]): SQL {
  return sql`${investorDirectory.id} = any(${sql.param(rows.map(({ id }) => id))})`;
}
