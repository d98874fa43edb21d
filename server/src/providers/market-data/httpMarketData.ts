import { uniq } from 'es-toolkit';

import type { Clock } from '../../clock';
import { createHistoryEndpoints } from './historyEndpoints';
import type { MarketDataProvider } from './marketDataProvider';
import {
  parseHeadlines,
  parseHolidays,
  parseInflation,
  parseIsMarketOpen,
  parseTreasuryYields,
} from './marketParsers';
import { createQuoteEndpoints } from './quoteEndpoints';
import { createReferenceEndpoints } from './referenceEndpoints';
import {
  createUpstreamClient,
  ignoreForbidden,
  type Query,
  type UpstreamSettings,
} from './upstreamClient';

const HEADLINE_COUNT = 10;
const YIELD_DAY_COUNT = 280;
const INFLATION_MONTH_COUNT = 13;

/** Speaks the OpenAPI contract that Massive (formerly Polygon.io) publishes. */
export function createHttpMarketData(settings: UpstreamSettings, clock: Clock): MarketDataProvider {
  const client = createUpstreamClient(settings, clock);
  const { fetchDividendRows, ...historyEndpoints } = createHistoryEndpoints(client, clock);
  const quoteEndpoints = createQuoteEndpoints(client, clock, historyEndpoints);
  const getOptionalJson = (path: string, query?: Query): Promise<unknown> =>
    client.getJson(path, query).catch(ignoreForbidden);

  return {
    isSampleData: false,
    ...createReferenceEndpoints(client),
    ...historyEndpoints,
    ...quoteEndpoints,

    /** Some US listings pay in another currency. */
    async fetchDividends(symbols, startDate) {
      const rows = await fetchDividendRows(symbols, startDate);
      if (!rows) return null;
      const usdRates = new Map([['USD', 1]]);
      for (const currency of uniq(rows.map((row) => row.currency))) {
        if (currency !== 'USD')
          usdRates.set(currency, Number(await quoteEndpoints.fetchUsdRate(currency)));
      }
      return rows.map(({ currency, amount, unadjusted_amount, ...dividend }) => {
        const rate = usdRates.get(currency);
        return rate
          ? { ...dividend, amount: amount * rate, unadjusted_amount: unadjusted_amount * rate }
          : { ...dividend, amount: null, unadjusted_amount: null };
      });
    },

    fetchIsMarketOpen: async () => parseIsMarketOpen(await getOptionalJson('/v1/marketstatus/now')),
    fetchHolidays: async () => parseHolidays(await getOptionalJson('/v1/marketstatus/upcoming')),
    fetchHeadlines: async (symbol) =>
      parseHeadlines(
        await getOptionalJson('/v2/reference/news', {
          ...(symbol && { ticker: symbol }),
          limit: HEADLINE_COUNT,
        }),
      ),
    fetchTreasuryYields: async () =>
      parseTreasuryYields(
        await getOptionalJson('/fed/v1/treasury-yields', {
          sort: 'date.desc',
          limit: YIELD_DAY_COUNT,
        }),
      ),

    async fetchInflation() {
      // Twelve more months, in case a yearly rate has to be computed from the price index.
      const query = { sort: 'date.desc', limit: INFLATION_MONTH_COUNT + 12 };
      return parseInflation(await getOptionalJson('/fed/v1/inflation', query)).slice(
        -INFLATION_MONTH_COUNT,
      );
    },
  };
}
