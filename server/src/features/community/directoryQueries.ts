import type { FollowPageQuery, Investor, Page } from '@keelson/core/api/community';
import { and, count, eq, gt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { getSingleRow } from '../../database/rows';
import { follows } from '../../database/schema/community';
import { investorDirectory } from '../../database/schema/communityViews';

const SEARCH_RESULT_COUNT = 20;

type FollowPageRequest = FollowPageQuery & {
  userId: string;
  list: 'followers' | 'followees';
  pageSize: number;
};

export const INVESTOR_COLUMNS = {
  id: investorDirectory.id,
  handle: investorDirectory.handle,
  visibility: investorDirectory.visibility,
  follow_status: investorDirectory.follow_status,
  is_self: investorDirectory.is_self,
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
  const isListed = matchIds(investorDirectory.id, rows);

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

/** An array parameter is pushed through a security barrier. A join or a subquery is not. */
export function matchIds(idColumn: SQLWrapper, rows: { id: string }[]): SQL {
  return sql`${idColumn} = any(${sql.param(rows.map(({ id }) => id))})`;
}
