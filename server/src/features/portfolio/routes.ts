import { idParamsSchema } from '@keelson/core/api/common';
import {
  portfolioSchema,
  sparklinesSchema,
  valueHistoryQuerySchema,
  valueHistorySchema,
  visibilityInputSchema,
} from '@keelson/core/api/portfolio';
import * as z from 'zod';

import type { Router } from '../../http/router';
import { compileCachingListSerializer, compileCachingSerializer } from '../../http/serializers';
import type { Services } from '../../services';
import { registerFileRoutes } from './fileRoutes';
import { registerHoldingRoutes } from './holdingRoutes';

export function registerPortfolioRoutes(router: Router, { portfolio }: Services): void {
  registerHoldingRoutes(router, portfolio);
  registerFileRoutes(router, portfolio);

  router.get(
    '/portfolios',
    {
      schema: { response: { 200: z.array(portfolioSchema) } },
      serializerCompiler: () => compileCachingListSerializer(portfolioSchema),
    },
    async ({ userId }) => [await portfolio.getPortfolio(userId)],
  );

  router.put(
    '/portfolios/:id',
    {
      schema: {
        params: idParamsSchema,
        body: visibilityInputSchema,
        response: { 200: portfolioSchema },
      },
    },
    async ({ userId, params, body }) => {
      await portfolio.setVisibility(userId, params.id, body.visibility);
      return portfolio.getPortfolio(userId);
    },
  );

  router.get(
    '/portfolios/:id/history',
    {
      schema: {
        params: idParamsSchema,
        querystring: valueHistoryQuerySchema,
        response: { 200: valueHistorySchema },
      },
      serializerCompiler: () => compileCachingSerializer(valueHistorySchema),
    },
    ({ userId, params, query }) => portfolio.getValueHistory(userId, query.range, params.id),
  );

  router.get(
    '/portfolios/:id/sparklines',
    { schema: { params: idParamsSchema, response: { 200: sparklinesSchema } } },
    ({ userId, params }) => portfolio.getSparklines(userId, params.id),
  );
}
