import { addDays } from '@keelson/core/math/calendarDate';
import { Decimal } from '@keelson/core/math/decimal';
import { HOUR_MS } from '@keelson/core/math/timeUnits';
import { compact } from 'es-toolkit';

import { getLastClosedSession, getLatestSession, getSession } from '../../calendar/tradingSessions';
import type { Clock } from '../../clock';
import { createEndOfDayQuoteFetcher } from './endOfDayPrices';
import type { MarketDataProvider, ProviderQuote } from './marketDataProvider';
import { parsePreviousClose, parseSnapshots, type Snapshot } from './priceParsers';
import { ignoreForbidden, type Query, type UpstreamClient } from './upstreamClient';

const SNAPSHOT_PATH = '/v2/snapshot/locale/us/markets/stocks';
const PLAN_RECHECK_MS = HOUR_MS;
const RATE_SIGNIFICANT_DIGITS = 10;

type QuoteEndpoints = Pick<
  MarketDataProvider,
  'fetchQuotes' | 'fetchMovers' | 'fetchDollarVolumes' | 'fetchUsdRate'
>;

export function createQuoteEndpoints(
  client: UpstreamClient,
  clock: Clock,
  { fetchDailyCloses }: Pick<MarketDataProvider, 'fetchDailyCloses'>,
): QuoteEndpoints {
  const fetchEndOfDayQuotes = createEndOfDayQuoteFetcher(client, clock);
  const forbiddenUntilMsByList = new Map<string, number>();

  /** Null on a plan without snapshots, which is remembered so that it costs few calls. */
  async function fetchSnapshots(listName: string, query?: Query): Promise<Snapshot[] | null> {
    const now = clock.now();
    if (now.getTime() < (forbiddenUntilMsByList.get(listName) ?? 0)) return null;
    const body = await client.getJson(`${SNAPSHOT_PATH}/${listName}`, query).catch(ignoreForbidden);
    if (body === null) {
      forbiddenUntilMsByList.set(listName, now.getTime() + PLAN_RECHECK_MS);
      return null;
    }
    const { closesAt } = getLatestSession(now);
    return parseSnapshots(body, now < closesAt ? now : closesAt);
  }

  async function fetchQuoteFromHistory({
    symbol,
    previousClose,
  }: Snapshot): Promise<ProviderQuote | null> {
    const lastDate = getLastClosedSession(clock.now()).date;
    const closes = await fetchDailyCloses(symbol, addDays(lastDate, -10), lastDate);
    const { date, close } = closes.at(-1) ?? { date: lastDate, close: previousClose };
    if (close === null) return null;
    return {
      symbol,
      price: close,
      prev_close: closes.at(-2)?.close ?? close,
      dollar_volume: 0,
      as_of: getSession(date).closesAt.toISOString(),
      trading_date: date,
      feed: 'end_of_day',
    };
  }

  /** A reset snapshot has lost the day's change, which the last two closes still hold. */
  async function fetchClosingQuotes(resetSnapshots: Snapshot[]): Promise<ProviderQuote[]> {
    if (resetSnapshots.length === 0) return [];
    const quotes = (await fetchEndOfDayQuotes(resetSnapshots.map(({ symbol }) => symbol))) ?? [];
    const unpriced = resetSnapshots.filter(
      ({ symbol }) => !quotes.some((quote) => quote.symbol === symbol),
    );
    return [...quotes, ...compact(await Promise.all(unpriced.map(fetchQuoteFromHistory)))];
  }

  async function fetchPairRate(pair: string): Promise<number | null> {
    return parsePreviousClose(
      await client
        .getJson(`/v2/aggs/ticker/C:${encodeURIComponent(pair)}/prev`)
        .catch(ignoreForbidden),
    );
  }

  return {
    async fetchQuotes(symbols) {
      // An empty `tickers` parameter would return the whole market.
      if (symbols.length === 0) return [];
      const snapshots = await fetchSnapshots('tickers', { tickers: symbols.join(',') });
      if (!snapshots) return (await fetchEndOfDayQuotes(symbols)) ?? [];

      const requested = snapshots.filter(({ symbol }) => symbols.includes(symbol));
      const quotes = compact(requested.map(({ quote }) => quote));
      const closingQuotes = await fetchClosingQuotes(requested.filter(({ quote }) => !quote)).catch(
        (error: unknown) => {
          // One untraded symbol must not cost the batch its live prices.
          if (quotes.length === 0) throw error;
          return [];
        },
      );
      return [...quotes, ...closingQuotes];
    },

    async fetchMovers() {
      const gainers = await fetchSnapshots('gainers');
      const losers = gainers && (await fetchSnapshots('losers'));
      const quotes = compact([...(gainers ?? []), ...(losers ?? [])].map(({ quote }) => quote));
      return quotes.length > 0 ? quotes : ((await fetchEndOfDayQuotes()) ?? []);
    },

    fetchDollarVolumes: async () =>
      new Map(
        (await fetchEndOfDayQuotes())?.map(({ symbol, dollar_volume }) => [symbol, dollar_volume]),
      ),

    /** Rates have about five decimals, so the direction that is quoted above 1 is the precise one. */
    async fetchUsdRate(currency) {
      const directRate = await fetchPairRate(`${currency}USD`);
      const inverseRate = (directRate ?? 0) >= 1 ? null : await fetchPairRate(`USD${currency}`);
      const rate = inverseRate ? new Decimal(1).div(inverseRate) : directRate;
      return rate === null
        ? null
        : new Decimal(rate).toSignificantDigits(RATE_SIGNIFICANT_DIGITS).toFixed();
    },
  };
}
