import { idParamsSchema } from '@keelson/core/api/common';
import {
  fundHoldersSchema,
  fundPositionsPageSchema,
  fundPositionsQuerySchema,
  fundSummarySchema,
  fundTrendsSchema,
} from '@keelson/core/api/funds';
import { symbolParamsSchema } from '@keelson/core/api/ticker';
import * as z from 'zod';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerFundsRoutes(router: Router, { funds }: Services): void {
  router.get('/funds', { schema: { response: { 200: z.array(fundSummarySchema) } } }, () =>
    funds.listFundSummaries(),
  );

  router.get('/funds/trends', { schema: { response: { 200: fundTrendsSchema } } }, () =>
    funds.getFundTrends(),
  );

  router.get(
    '/funds/:id/positions',
    {
      schema: {
        params: idParamsSchema,
        querystring: fundPositionsQuerySchema,
        response: { 200: fundPositionsPageSchema },
      },
    },
    ({ userId, params, query }) => funds.getPositionsPage(userId, params.id, query),
  );

  router.get(
    '/tickers/:symbol/holders',
    {
      schema: {
        params: symbolParamsSchema,
        response: { 200: fundHoldersSchema },
      },
    },
    ({ params }) => funds.getFundHolders(params.symbol.toUpperCase()),
  );
}
