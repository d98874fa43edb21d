import type { Quote } from '@keelson/core/api/market';
import type { ChartRange, PriceChart, PricePoint } from '@keelson/core/api/ticker';
import {
  downsampleSeries,
  getRangePeriod,
  listPricePoints,
  measurePerformance,
  type Performance,
} from '@keelson/core/market/performance';
import { alignClosesWithSplits } from '@keelson/core/market/splits';
import { getPreviousTradingDate, listTradingDates } from '@keelson/core/market/tradingCalendar';
import { addDays } from '@keelson/core/math/calendarDate';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';

import { getNewYorkDate } from '../../../calendar/newYorkTime';
import { getSession } from '../../../calendar/tradingSessions';
import { INTRADAY_INTERVAL_MINUTES } from '../../../providers/market-data/marketDataProvider';
import { createDocumentCache } from '../cache/documentCache';
import type { CacheContext } from '../cache/upstreamCache';
import { mapDefinedValues } from '../mapDefinedValues';
import type { MarketClock } from '../marketClock';
import type { MarketReader } from '../marketReader';
import type { CorporateActions } from './corporateActions';
import type { HistoryReader } from './historyReader';
import { CLOSED_QUOTE_TTL_MS, type QuoteReader } from './quoteReader';

const MAX_CHART_POINT_COUNT = 260;
const MAX_WEEK_POINT_COUNT = 130;
const MAX_SPARKLINE_POINT_COUNT = 28;
const CHART_MISS_TIMEOUT_MS = 3000;

/** A week of regular-hours prices in parallel arrays. `dates` holds each price's trading date. */
type IntradaySeries = {
  dates: readonly string[];
  timesMs: readonly number[];
  closes: readonly number[];
};

export type ChartReader = Pick<MarketReader, 'getChart'> & {
  /** The latest session's prices. It waits only briefly for those that are not cached. */
  getSessionSparklines: (symbols: readonly string[]) => Promise<Map<string, number[]>>;
};

export function createChartReader(
  context: CacheContext,
  marketClock: MarketClock,
  { getSplits, getQuotes, getHistories }: CorporateActions & QuoteReader & HistoryReader,
): ChartReader {
  const intradayCache = createDocumentCache(context, {
    name: 'intraday_prices',
    maxEntryCount: 500,
    fetchValue: (symbol) => fetchIntradaySeries(context, symbol),
  });

  async function getIntradaySeries(
    quotes: Map<string, Quote>,
    missTimeoutMs: number,
  ): Promise<Map<string, IntradaySeries>> {
    const symbols = [...quotes.keys()];
    const { status, transitionMs } = await marketClock.getMarketTime();
    const ttlMs = status.is_open ? INTRADAY_INTERVAL_MINUTES * MINUTE_MS : CLOSED_QUOTE_TTL_MS;
    const freshSinceMs = Math.max(context.clock.now().getTime() - ttlMs, transitionMs);
    const hits = await intradayCache.readEntries(symbols, { freshSinceMs, missTimeoutMs });
    const splits = await getSplits(symbols, 0);
    return mapDefinedValues(hits, ({ value, fetchedAtMs }, symbol) => {
      const closes = alignClosesWithSplits(
        { dates: value.dates, closes: Float64Array.from(value.closes) },
        splits.get(symbol) ?? [],
        getNewYorkDate(new Date(fetchedAtMs)),
        Number(quotes.get(symbol)?.price),
      );
      return { ...value, closes: [...closes] };
    });
  }

  async function getDayChart(symbol: string): Promise<PriceChart | null> {
    const quotes = await getQuotes([symbol]);
    const quote = quotes.get(symbol);
    const series = (
      await getIntradaySeries(quotes, quote?.is_stale ? 0 : CHART_MISS_TIMEOUT_MS)
    ).get(symbol);
    if (!quote || !series) return null;
    return { range: '1D', points: listSessionPoints(series, quote), covers_range: true };
  }

  async function getPeriodChart(
    symbol: string,
    range: Exclude<ChartRange, '1D'>,
  ): Promise<PriceChart | null> {
    const [{ status }, quotes, histories] = await Promise.all([
      marketClock.getMarketTime(),
      getQuotes([symbol]),
      getHistories([symbol], CHART_MISS_TIMEOUT_MS),
    ]);
    const quote = quotes.get(symbol);
    const performance = measurePerformance(
      histories.get(symbol),
      quote,
      getRangePeriod(range, status.current_date),
    );
    if (!performance) return null;
    const series = range === '1W' ? (await getIntradaySeries(quotes, 0)).get(symbol) : undefined;
    const dailyPoints = listPricePoints(performance, MAX_CHART_POINT_COUNT);
    const weekPoints = series && quote ? listWeekPoints(series, quote, performance) : [];
    return {
      range,
      points: weekPoints.length > dailyPoints.length ? weekPoints : dailyPoints,
      covers_range: performance.coversPeriod,
    };
  }

  return {
    getChart: (symbol, range) =>
      range === '1D' ? getDayChart(symbol) : getPeriodChart(symbol, range),

    async getSessionSparklines(symbols) {
      const quotes = await getQuotes(symbols);
      const seriesBySymbol = await getIntradaySeries(quotes, 0);
      return mapDefinedValues(quotes, (quote, symbol) => {
        const series = seriesBySymbol.get(symbol);
        const closes = series?.closes.filter(
          (_, index) => series.dates[index] === quote.trading_date,
        );
        return (
          closes &&
          downsampleSeries(
            [Number(quote.prev_close), ...closes, Number(quote.price)],
            MAX_SPARKLINE_POINT_COUNT,
          )
        );
      });
    },
  };
}

async function fetchIntradaySeries(
  { clock, marketData }: CacheContext,
  symbol: string,
): Promise<IntradaySeries> {
  const endDate = getNewYorkDate(clock.now());
  const startDate = addDays(endDate, -7);
  const prices = await marketData.fetchIntradayPrices(symbol, startDate, endDate);
  const rows = listTradingDates(startDate, endDate).flatMap((date) => {
    const { opensAt, closesAt } = getSession(date);
    return prices
      .filter(({ timeMs }) => timeMs > opensAt.getTime() && timeMs <= closesAt.getTime())
      .map((price) => ({ ...price, date }));
  });
  return {
    dates: rows.map(({ date }) => date),
    timesMs: rows.map(({ timeMs }) => timeMs),
    closes: rows.map(({ price }) => price),
  };
}

function listSessionPoints(series: IntradaySeries, quote: Quote): PricePoint[] {
  const previousDate = getPreviousTradingDate(quote.trading_date);
  return [
    { time: previousDate, price: Number(quote.prev_close) },
    ...listPointsAfter(previousDate, series, quote),
  ];
}

function listWeekPoints(
  series: IntradaySeries,
  quote: Quote,
  { startDate, startPrice }: Performance,
): PricePoint[] {
  const points = [
    { time: startDate, price: startPrice },
    ...listPointsAfter(startDate, series, quote),
  ];
  return downsampleSeries(points, MAX_WEEK_POINT_COUNT);
}

/** Ends with the quote, so that a chart always ends at the price shown above it. */
function listPointsAfter(
  date: string,
  { dates, timesMs, closes }: IntradaySeries,
  quote: Quote,
): PricePoint[] {
  const quoteTimeMs = Date.parse(quote.as_of);
  const points = timesMs.flatMap((timeMs, index) =>
    (dates[index] ?? '') > date && timeMs < quoteTimeMs
      ? { time: new Date(timeMs).toISOString(), price: closes[index] ?? NaN }
      : [],
  );
  return [...points, { time: quote.as_of, price: Number(quote.price) }];
}
