import {
  type Headline,
  headlineSchema,
  instrumentSummarySchema,
  marketStatusSchema,
  quoteSchema,
  searchQuerySchema,
  symbolListQuerySchema,
  watchItemSchema,
} from '@keelson/core/api/market';
import { benchmarkQuoteSchema, marketOverviewSchema } from '@keelson/core/api/marketOverview';
import {
  chartQuerySchema,
  priceChartSchema,
  symbolParamsSchema,
  tickerDetailSchema,
} from '@keelson/core/api/ticker';
import * as z from 'zod';

import { NotFoundError } from '../../http/httpError';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { getCanonicalSymbol } from './instruments/instrumentDirectory';
import { type MarketReader, MarketUnavailableError } from './marketReader';

export const SEARCHES_PER_MINUTE = 240;

const LOGO_HEADERS = {
  'cache-control': 'public, max-age=604800',
  'cross-origin-resource-policy': 'cross-origin',
};

export function registerMarketRoutes(router: Router, services: Services): void {
  registerOverviewRoutes(router, services);
  registerLookupRoutes(router, services);
  registerTickerRoutes(router, services);
  registerWatchlistRoutes(router, services);
}

function registerOverviewRoutes(router: Router, { market }: Services): void {
  router.get('/market/status', { schema: { response: { 200: marketStatusSchema } } }, () =>
    market.getStatus(),
  );

  router.get(
    '/market/indexes',
    { schema: { response: { 200: z.array(benchmarkQuoteSchema) } } },
    async () => {
      const indexes = await market.getIndexQuotes();
      if (indexes.every(({ quote }) => quote === null)) throw new MarketUnavailableError();
      return indexes;
    },
  );

  router.get(
    '/market/overview',
    { schema: { response: { 200: marketOverviewSchema } } },
    async () => {
      const overview = await market.getOverview();
      if (!overview.freshness) throw new MarketUnavailableError();
      return overview;
    },
  );

  router.get('/market/headlines', { schema: { response: { 200: z.array(headlineSchema) } } }, () =>
    listHeadlines(market, null),
  );
}

function registerLookupRoutes(router: Router, { market }: Services): void {
  router.get(
    '/quotes',
    { schema: { querystring: symbolListQuerySchema, response: { 200: z.array(quoteSchema) } } },
    async ({ query }) => [
      ...(await market.getQuotes(query.symbols.map(getCanonicalSymbol))).values(),
    ],
  );

  router.get(
    '/search',
    {
      config: { rateLimit: { max: SEARCHES_PER_MINUTE } },
      schema: {
        querystring: searchQuerySchema,
        response: { 200: z.array(instrumentSummarySchema) },
      },
    },
    ({ query }) => market.searchInstruments(query.q),
  );

  router.get(
    '/logos/:symbol',
    { config: { isPublic: true }, schema: { params: symbolParamsSchema } },
    async ({ params }, reply) => {
      const logo = await market.getLogo(params.symbol);
      if (!logo) throw new NotFoundError(`${params.symbol} has no logo`);
      return reply
        .type(logo.content_type)
        .headers(LOGO_HEADERS)
        .send(Buffer.from(logo.base64, 'base64'));
    },
  );
}

function registerTickerRoutes(router: Router, { market, valuation }: Services): void {
  router.get(
    '/tickers/:symbol',
    { schema: { params: symbolParamsSchema, response: { 200: tickerDetailSchema } } },
    async ({ params }) => {
      const instrument = await market.getInstrument(params.symbol);
      const [ticker, financials] = await Promise.all([
        market.getTicker(instrument),
        valuation.getFinancials(instrument.symbol),
      ]);
      return { ...ticker, financials };
    },
  );

  router.get(
    '/tickers/:symbol/chart',
    {
      schema: {
        params: symbolParamsSchema,
        querystring: chartQuerySchema,
        response: { 200: priceChartSchema },
      },
    },
    async ({ params, query: { range } }) => {
      const { symbol } = await market.getInstrument(params.symbol);
      return (await market.getChart(symbol, range)) ?? { range, points: [], covers_range: false };
    },
  );

  router.get(
    '/tickers/:symbol/headlines',
    { schema: { params: symbolParamsSchema, response: { 200: z.array(headlineSchema) } } },
    async ({ params }) => listHeadlines(market, (await market.getInstrument(params.symbol)).symbol),
  );
}

function registerWatchlistRoutes(router: Router, { market }: Services): void {
  router.get('/watch', { schema: { response: { 200: z.array(watchItemSchema) } } }, ({ userId }) =>
    market.listWatchItems(userId),
  );

  router.post(
    '/watch',
    { schema: { body: symbolParamsSchema, response: { 200: watchItemSchema } } },
    ({ userId, body }) => market.addWatchItem(userId, body.symbol),
  );

  router.delete(
    '/watch/:symbol',
    { schema: { params: symbolParamsSchema } },
    async ({ userId, params }, reply) => {
      await market.removeWatchItem(userId, params.symbol);
      return reply.status(204).send();
    },
  );
}

async function listHeadlines(market: MarketReader, symbol: string | null): Promise<Headline[]> {
  const headlines = await market.getHeadlines(symbol);
  if (!headlines) throw new MarketUnavailableError();
  return [...headlines];
}
