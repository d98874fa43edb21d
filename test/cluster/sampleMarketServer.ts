import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import {
  type InstrumentProfile,
  INTRADAY_INTERVAL_MINUTES,
  type Listing,
  type MarketDataProvider,
  type ProviderQuote,
} from '@keelson/server/providers/market-data/marketDataProvider';
import { findSector } from '@keelson/server/providers/market-data/sicSectors';
import { compact, range } from 'es-toolkit';

import { type LocalHttpServer, sendJson, startLocalHttpServer } from '../support/localHttpServer';

const NANOSECONDS_PER_MS = 1e6;
const SIC_CODES_BY_SECTOR = new Map(range(100, 9000).map((code) => [findSector('', code), code]));

/** Receives the groups that its path pattern captured. A null reply is a 404. */
type Handler = (query: URLSearchParams, ...pathParameters: string[]) => Promise<object | null>;
type Handlers = Record<string, Handler>;

/** Serves `market` on loopback in the wire format of the market-data upstream. */
export function startMarketServer(market: MarketDataProvider): Promise<LocalHttpServer> {
  const routes = Object.entries({
    ...createReferenceHandlers(market),
    ...createPriceHandlers(market),
    ...createCorporateActionHandlers(market),
    ...createEconomyHandlers(market),
  }).map(([pattern, handler]) => ({ pattern: new RegExp(`^${pattern}$`), handler }));

  return startLocalHttpServer(async ({ url }, response) => {
    const route = routes.find(({ pattern }) => pattern.test(url.pathname));
    const pathParameters = route?.pattern.exec(url.pathname)?.slice(1) ?? [];
    const body = await route?.handler(url.searchParams, ...pathParameters);
    sendJson(response, body ?? { status: 'NOT_FOUND' }, body ? 200 : 404);
  });
}

function createReferenceHandlers(market: MarketDataProvider): Handlers {
  async function findListings(query: URLSearchParams): Promise<Listing[]> {
    const [search, cusip] = [query.get('search'), query.get('cusip')];
    if (search) return market.searchListings(search);
    if (!cusip) return market.fetchListings();
    return compact([await market.fetchProfile((await market.fetchSymbolByCusip(cusip)) ?? '')]);
  }

  return {
    '/v3/reference/tickers': async (query) => {
      const listings = await findListings(query);
      const limit = Number(query.get('limit') ?? 100);
      const startIndex = Number(query.get('cursor'));
      const endIndex = startIndex + limit;
      const nextUrl = `/v3/reference/tickers?cursor=${endIndex}&limit=${limit}`;
      return {
        ...wrapResults(listings.slice(startIndex, endIndex).map(encodeListing)),
        next_url: endIndex < listings.length ? nextUrl : null,
      };
    },
    '/v3/reference/tickers/(.+)': async (_query, symbol) => {
      const profile = await market.fetchProfile(symbol);
      return profile && wrapResults(encodeProfile(profile));
    },
    '/v2/reference/news': async (query) =>
      wrapResults(
        (await market.fetchHeadlines(query.get('ticker'))).map((headline) => ({
          id: headline.id,
          title: headline.title,
          published_utc: headline.published_at,
          publisher: { name: headline.publisher },
        })),
      ),
  };
}

function createPriceHandlers(market: MarketDataProvider): Handlers {
  return {
    '/v2/snapshot/locale/us/markets/stocks/tickers': async (query) =>
      encodeSnapshots(await market.fetchQuotes(query.get('tickers')?.split(',') ?? [])),
    '/v2/snapshot/locale/us/markets/stocks/(gainers|losers)': async (_query, direction) => {
      const quotes = (await market.fetchMovers()).toSorted(
        (first, second) => first.price / first.prev_close - second.price / second.prev_close,
      );
      return encodeSnapshots(direction === 'losers' ? quotes.slice(0, 20) : quotes.slice(-20));
    },
    '/v2/aggs/grouped/locale/us/market/stocks/.+': async () =>
      wrapResults(
        (await market.fetchMovers()).map(({ symbol, prev_close, dollar_volume }) => ({
          T: symbol,
          c: prev_close,
          v: dollar_volume / prev_close,
        })),
      ),
    '/v2/aggs/ticker/(.+)/range/1/day/(.+)/(.+)': async (_query, symbol, startDate, endDate) => {
      const closes = await market.fetchDailyCloses(symbol, startDate, endDate);
      return wrapResults(closes.map(({ date, close }) => ({ t: Date.parse(date), c: close })));
    },
    '/v2/aggs/ticker/(.+)/range/5/minute/(.+)/(.+)': async (_query, symbol, startDate, endDate) => {
      const prices = await market.fetchIntradayPrices(symbol, startDate, endDate);
      const intervalMs = INTRADAY_INTERVAL_MINUTES * MINUTE_MS;
      return wrapResults(prices.map(({ timeMs, price }) => ({ t: timeMs - intervalMs, c: price })));
    },
    '/v2/aggs/ticker/C:(.{3})USD/prev': async (_query, currency) =>
      wrapResults([{ c: Number(await market.fetchUsdRate(currency)) }]),
  };
}

function createCorporateActionHandlers(market: MarketDataProvider): Handlers {
  const getSymbols = (query: URLSearchParams) => query.get('ticker.any_of')?.split(',') ?? [];
  return {
    '/stocks/v1/splits': async (query) => {
      const startDate = query.get('execution_date.gte') ?? '';
      const splits = await market.fetchSplits(getSymbols(query), startDate);
      return wrapResults(splits.map(({ symbol, ...split }) => ({ ticker: symbol, ...split })));
    },
    '/stocks/v1/dividends': async (query) => {
      const startDate = query.get('ex_dividend_date.gte') ?? '';
      const dividends = await market.fetchDividends(getSymbols(query), startDate);
      if (!dividends) return null;
      return wrapResults(
        dividends.map((dividend) => ({
          ticker: dividend.symbol,
          ex_dividend_date: dividend.ex_dividend_date,
          pay_date: dividend.pay_date,
          cash_amount: dividend.unadjusted_amount,
          split_adjusted_cash_amount: dividend.amount,
        })),
      );
    },
  };
}

function createEconomyHandlers(market: MarketDataProvider): Handlers {
  return {
    '/v1/marketstatus/now': async () => ({
      market: (await market.fetchIsMarketOpen()) ? 'open' : 'closed',
    }),
    '/v1/marketstatus/upcoming': async () => [],
    '/fed/v1/treasury-yields': async () =>
      wrapResults(
        (await market.fetchTreasuryYields()).map((yields) => ({
          date: yields.date,
          yield_3_month: yields.three_month_pct,
          yield_1_year: yields.one_year_pct,
          yield_2_year: yields.two_year_pct,
          yield_5_year: yields.five_year_pct,
          yield_10_year: yields.ten_year_pct,
          yield_30_year: yields.thirty_year_pct,
        })),
      ),
    '/fed/v1/inflation': async () =>
      wrapResults(
        (await market.fetchInflation()).map(({ date, annual_pct }) => ({
          date,
          cpi_year_over_year: annual_pct,
        })),
      ),
  };
}

function wrapResults(results: object) {
  return { status: 'OK', results };
}

function encodeListing(listing: Listing) {
  const stockType = listing.is_depositary_receipt ? 'ADRC' : 'CS';
  return {
    ticker: listing.symbol,
    name: listing.name,
    type: listing.type === 'etf' ? 'ETF' : stockType,
    primary_exchange: listing.exchange,
    cik: listing.cik,
  };
}

function encodeProfile(profile: InstrumentProfile) {
  return {
    ...encodeListing(profile),
    description: profile.description,
    sic_code: profile.sector && SIC_CODES_BY_SECTOR.get(profile.sector),
    share_class_shares_outstanding: profile.class_share_count,
    weighted_shares_outstanding: profile.total_share_count,
  };
}

function encodeSnapshots(quotes: ProviderQuote[]) {
  const tickers = quotes.map((quote) => ({
    ticker: quote.symbol,
    day: { c: quote.price, v: quote.dollar_volume / quote.price },
    prevDay: { c: quote.prev_close },
    updated: Date.parse(quote.as_of) * NANOSECONDS_PER_MS,
  }));
  return { status: 'OK', tickers };
}
