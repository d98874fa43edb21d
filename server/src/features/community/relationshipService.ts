import type { FollowReply, InvestorIdentity, ReportInput } from '@keelson/core/api/community';

import type { Executor } from '../../database/database';
import { isConstraintViolation } from '../../database/errors';
import { BLOCK_TARGET_CONSTRAINT, REPORT_TARGET_CONSTRAINT } from '../../database/schema/community';
import type { Runtime } from '../../dependencies';
import { NotFoundError } from '../../http/httpError';
import { ProfileNotFoundError } from '../profile/service';
import { findInvestor, isInDirectory } from './directoryQueries';
import { InvestorNotFoundError, SelfTargetError } from './errors';
import { insertReport } from './moderationQueries';
import type { NotificationService } from './notificationService';
import * as queries from './relationshipQueries';

/** Apart from `reportInvestor`, repeating a call changes nothing. */
export type RelationshipService = {
  followInvestor: (userId: string, handle: string) => Promise<FollowReply>;
  /** Also cancels a pending request. */
  unfollowInvestor: (userId: string, followeeId: string) => Promise<void>;
  acceptFollower: (userId: string, followerId: string) => Promise<void>;
  /** Also declines a pending request. */
  removeFollower: (userId: string, followerId: string) => Promise<void>;
  listBlockedInvestors: (userId: string) => Promise<InvestorIdentity[]>;
  blockInvestor: (userId: string, blockedId: string) => Promise<void>;
  unblockInvestor: (userId: string, blockedId: string) => Promise<void>;
  reportInvestor: (userId: string, report: ReportInput) => Promise<void>;
};

type FollowResult = { follow: queries.FollowRow; isNew: boolean };

export function createRelationshipService(
  { database, clock }: Runtime,
  notifications: NotificationService,
): RelationshipService {
  async function ensureFollow(
    executor: Executor,
    userId: string,
    handle: string,
  ): Promise<FollowResult> {
    if (!(await isInDirectory(executor, userId))) throw new ProfileNotFoundError();
    const followee = await findInvestor(executor, handle);
    if (!followee) throw new InvestorNotFoundError();
    if (followee.is_self) throw new SelfTargetError('follow');

    const key = { follower_id: userId, followee_id: followee.id };
    const inserted = await queries.insertFollow(executor, key, clock.now());
    const follow = inserted ?? (await queries.findFollow(executor, key));
    if (!follow) throw new InvestorNotFoundError();
    return { follow, isNew: inserted !== undefined };
  }

  return {
    async followInvestor(userId, handle) {
      const { follow, isNew } = await database.runAsUser(userId, (executor) =>
        ensureFollow(executor, userId, handle),
      );
      if (isNew && follow.status === 'pending') await notifications.queueFollowRequestPush(follow);
      return { status: follow.status };
    },

    unfollowInvestor: (userId, followeeId) =>
      database.runAsUser(userId, (executor) =>
        queries.deleteFollow(executor, { follower_id: userId, followee_id: followeeId }),
      ),

    async acceptFollower(userId, followerId) {
      const isFound = await database.runAsUser(userId, (executor) =>
        queries.approveFollow(executor, { follower_id: followerId, followee_id: userId }),
      );
      if (!isFound) throw new NotFoundError('That request is no longer waiting');
    },

    removeFollower: (userId, followerId) =>
      database.runAsUser(userId, (executor) =>
        queries.deleteFollow(executor, { follower_id: followerId, followee_id: userId }),
      ),

    listBlockedInvestors: (userId) => database.runAsUser(userId, queries.listBlockedInvestors),

    async blockInvestor(userId, blockedId) {
      if (blockedId === userId) throw new SelfTargetError('block');
      const block = { blocker_id: userId, blocked_id: blockedId, created_at: clock.now() };
      await database
        .runAsUser(userId, (executor) => queries.insertBlock(executor, block))
        .catch(rethrowUnknownTarget);
    },

    unblockInvestor: (userId, blockedId) =>
      database.runAsUser(userId, (executor) => queries.deleteBlock(executor, userId, blockedId)),

    // The target is not looked up in the directory, so that a block does not prevent a report.
    async reportInvestor(userId, input) {
      if (input.target_user_id === userId) throw new SelfTargetError('report');
      const report = { ...input, reporter_id: userId, created_at: clock.now() };
      await database
        .runAsUser(userId, (executor) => insertReport(executor, report))
        .catch(rethrowUnknownTarget);
    },
  };
}

function rethrowUnknownTarget(error: unknown): never {
  const isUnknownTarget = [BLOCK_TARGET_CONSTRAINT, REPORT_TARGET_CONSTRAINT].some((name) =>
    isConstraintViolation(error, name),
  );
  throw isUnknownTarget ? new InvestorNotFoundError() : error;
}
