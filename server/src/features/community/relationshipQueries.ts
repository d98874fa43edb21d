import type { InvestorIdentity } from '@keelson/core/api/community';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { blocks, follows } from '../../database/schema/community';
import { blockedInvestors } from '../../database/schema/communityViews';

export type FollowRow = typeof follows.$inferSelect;
type FollowKey = Pick<FollowRow, 'follower_id' | 'followee_id'>;

/** A trigger sets the status. Returns undefined if the follow exists or the followee is hidden. */
export async function insertFollow(
  executor: Executor,
  key: FollowKey,
  now: Date,
): Promise<FollowRow | undefined> {
  const [follow] = await executor
    .insert(follows)
    .values({ ...key, created_at: now })
    .onConflictDoNothing()
    .returning();
  return follow;
}

export async function findFollow(
  executor: Executor,
  key: FollowKey,
): Promise<FollowRow | undefined> {
  const [follow] = await executor.select().from(follows).where(matchFollow(key));
  return follow;
}

/** Returns whether the follow exists. */
export async function approveFollow(executor: Executor, key: FollowKey): Promise<boolean> {
  const { rowCount } = await executor
    .update(follows)
    .set({ status: 'accepted', is_auto_accepted: false })
    .where(matchFollow(key));
  return rowCount === 1;
}

export async function deleteFollow(executor: Executor, key: FollowKey): Promise<void> {
  await executor.delete(follows).where(matchFollow(key));
}

export async function insertBlock(
  executor: Executor,
  block: typeof blocks.$inferInsert,
): Promise<void> {
  await executor.insert(blocks).values(block).onConflictDoNothing();
}

export async function deleteBlock(
  executor: Executor,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await executor
    .delete(blocks)
    .where(and(eq(blocks.blocker_id, blockerId), eq(blocks.blocked_id, blockedId)));
}

export function listBlockedInvestors(executor: Executor): Promise<InvestorIdentity[]> {
  return executor.select().from(blockedInvestors).orderBy(blockedInvestors.handle);
}

function matchFollow({ follower_id, followee_id }: FollowKey): SQL | undefined {
  return and(eq(follows.follower_id, follower_id), eq(follows.followee_id, followee_id));
}
