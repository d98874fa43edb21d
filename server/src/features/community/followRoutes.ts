import {
  followerUpdateSchema,
  followPageQuerySchema,
  followReplySchema,
  handleInputSchema,
  investorPageSchema,
  summaryPageSchema,
  userIdInputSchema,
} from '@keelson/core/api/community';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

export const FOLLOWS_PER_MINUTE = 30;

export function registerFollowRoutes(router: Router, { community }: Services): void {
  router.get(
    '/follows',
    { schema: { querystring: followPageQuerySchema, response: { 200: summaryPageSchema } } },
    ({ userId, query }) => community.listFollowees(userId, query),
  );

  router.post(
    '/follows',
    {
      config: { rateLimit: { max: FOLLOWS_PER_MINUTE } },
      schema: { body: handleInputSchema, response: { 200: followReplySchema } },
    },
    ({ userId, body }) => community.followInvestor(userId, body.handle),
  );

  router.delete(
    '/follows/:user_id',
    { schema: { params: userIdInputSchema } },
    async ({ userId, params }, reply) => {
      await community.unfollowInvestor(userId, params.user_id);
      return reply.status(204).send();
    },
  );

  router.get(
    '/followers',
    { schema: { querystring: followPageQuerySchema, response: { 200: investorPageSchema } } },
    ({ userId, query }) => community.listFollowers(userId, query),
  );

  router.put(
    '/followers/:user_id',
    {
      schema: {
        params: userIdInputSchema,
        body: followerUpdateSchema,
        response: { 200: followReplySchema },
      },
    },
    async ({ userId, params, body }) => {
      await community.acceptFollower(userId, params.user_id);
      return body;
    },
  );

  router.delete(
    '/followers/:user_id',
    { schema: { params: userIdInputSchema } },
    async ({ userId, params }, reply) => {
      await community.removeFollower(userId, params.user_id);
      return reply.status(204).send();
    },
  );
}
