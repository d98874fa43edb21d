import { idParamsSchema } from '@keelson/core/api/common';
import {
  holdingInputSchema,
  holdingUpdateSchema,
  holdingVersionQuerySchema,
  undoableReplySchema,
  usdRatesReplySchema,
} from '@keelson/core/api/holdings';
import { type Holding, type PricedHolding, pricedHoldingSchema } from '@keelson/core/api/portfolio';
import * as z from 'zod';

import type { Router } from '../../http/router';
import { HoldingNotFoundError } from './errors';
import type { PortfolioService } from './service';

export function registerHoldingRoutes(router: Router, portfolio: PortfolioService): void {
  async function priceHolding(userId: string, holding: Holding): Promise<PricedHolding> {
    const { holdings } = await portfolio.getPortfolio(userId);
    const pricedHolding = holdings.find(({ id }) => id === holding.id);
    if (!pricedHolding) throw new HoldingNotFoundError();
    return pricedHolding;
  }

  router.get(
    '/holdings',
    { schema: { response: { 200: z.array(pricedHoldingSchema) } } },
    async ({ userId }) => (await portfolio.getPortfolio(userId)).holdings,
  );

  router.post(
    '/holdings',
    { schema: { body: holdingInputSchema, response: { 200: pricedHoldingSchema } } },
    async ({ userId, body }) => priceHolding(userId, await portfolio.addHolding(userId, body)),
  );

  router.put(
    '/holdings/:id',
    {
      schema: {
        params: idParamsSchema,
        body: holdingUpdateSchema,
        response: { 200: pricedHoldingSchema },
      },
    },
    async ({ userId, params, body }) =>
      priceHolding(userId, await portfolio.updateHolding(userId, params.id, body)),
  );

  router.delete(
    '/holdings/:id',
    {
      schema: {
        params: idParamsSchema,
        querystring: holdingVersionQuerySchema,
        response: { 200: undoableReplySchema },
      },
    },
    ({ userId, params, query }) => portfolio.deleteHolding(userId, params.id, query.version),
  );

  router.post(
    '/holdings/undo/:id',
    { schema: { params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      await portfolio.undoChanges(userId, params.id);
      return reply.status(204).send();
    },
  );

  router.delete(
    '/holdings/:id/split-notice',
    { schema: { params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      await portfolio.dismissSplitNotice(userId, params.id);
      return reply.status(204).send();
    },
  );

  router.get('/exchange-rates', { schema: { response: { 200: usdRatesReplySchema } } }, () =>
    portfolio.getUsdRates(),
  );
}
