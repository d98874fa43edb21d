import {
  investorIdentitySchema,
  reportInputSchema,
  userIdInputSchema,
} from '@keelson/core/api/community';
import * as z from 'zod';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

export const REPORTS_PER_MINUTE = 10;

export function registerModerationRoutes(router: Router, { community }: Services): void {
  router.get(
    '/blocks',
    { schema: { response: { 200: z.array(investorIdentitySchema) } } },
    ({ userId }) => community.listBlockedInvestors(userId),
  );

  router.put(
    '/blocks/:user_id',
    { schema: { params: userIdInputSchema } },
    async ({ userId, params }, reply) => {
      await community.blockInvestor(userId, params.user_id);
      return reply.status(204).send();
    },
  );

  router.delete(
    '/blocks/:user_id',
    { schema: { params: userIdInputSchema } },
    async ({ userId, params }, reply) => {
      await community.unblockInvestor(userId, params.user_id);
      return reply.status(204).send();
    },
  );

  router.post(
    '/reports',
    { config: { rateLimit: { max: REPORTS_PER_MINUTE } }, schema: { body: reportInputSchema } },
    async ({ userId, body }, reply) => {
      await community.reportInvestor(userId, body);
      return reply.status(204).send();
    },
  );
}
