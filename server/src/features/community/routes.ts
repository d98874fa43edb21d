import {
  handleInputSchema,
  handleSearchSchema,
  investorSchema,
  portfolioSummarySchema,
  sharedPortfolioSchema,
} from '@keelson/core/api/community';
import { operatorDetailsSchema } from '@keelson/core/api/operatorDetails';
import * as z from 'zod';

import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { registerFollowRoutes } from './followRoutes';
import { renderInvitePage } from './invitePage';
import { registerModerationRoutes } from './moderationRoutes';
import { registerNotificationRoutes } from './notificationRoutes';

export const SEARCHES_PER_MINUTE = 120;

export function registerCommunityRoutes(router: Router, services: Services): void {
  const { community } = services;
  registerFollowRoutes(router, services);
  registerModerationRoutes(router, services);
  registerNotificationRoutes(router, services);

  router.get(
    '/users',
    {
      config: { rateLimit: { max: SEARCHES_PER_MINUTE } },
      schema: { querystring: handleSearchSchema, response: { 200: z.array(investorSchema) } },
    },
    ({ userId, query }) => community.searchInvestors(userId, query.handle),
  );

  router.get(
    '/users/:handle/portfolio',
    { schema: { params: handleInputSchema, response: { 200: sharedPortfolioSchema } } },
    ({ userId, params }) => community.getSharedPortfolio(userId, params.handle),
  );

  router.get(
    '/discover',
    { schema: { response: { 200: z.array(portfolioSummarySchema) } } },
    ({ userId }) => community.discoverPortfolios(userId),
  );

  // The page is the same whether or not the handle exists, since anyone can open it.
  router.get(
    '/invite/:handle',
    { config: { isPublic: true }, schema: { params: handleInputSchema } },
    ({ params }, reply) =>
      reply.type('text/html; charset=utf-8').send(renderInvitePage(params.handle)),
  );

  router.get('/operator', { schema: { response: { 200: operatorDetailsSchema } } }, () =>
    community.getOperatorDetails(),
  );
}
