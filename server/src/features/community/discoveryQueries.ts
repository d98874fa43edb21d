import type { Investor } from '@keelson/core/api/community';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { investorDirectory } from '../../database/schema/communityViews';
import { INVESTOR_COLUMNS, matchIds } from './directoryQueries';

export const DISCOVERY_RESULT_COUNT = 10;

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
    .where(
      and(
        eq(investorDirectory.is_discoverable, true),
        candidates && matchIds(investorDirectory.id, candidates),
      ),
    )
    .orderBy(desc(investorDirectory.follower_count), investorDirectory.handle)
    .limit(DISCOVERY_RESULT_COUNT);
}
