import type { Quote } from '../api/market';
import type { ChartRange, PricePoint } from '../api/ticker';
import { calculateAnnualizedReturnPct } from '../calculators/returns';
import { addDays, addMonths, countDaysBetween } from '../math/calendarDate';
import { calculateChangePct } from '../math/percent';
import { DAYS_PER_YEAR } from '../math/timeUnits';
import {
  calculateDailyReturns,
  calculateMaxDrawdown,
  calculateVolatility,
  MIN_RETURN_COUNT,
} from '../risk/riskStatistics';
import { calculateTotalReturnCloses, findDateIndex, type PriceHistory } from './priceHistory';
import { getNextTradingDate } from './tradingCalendar';

/** From the last close on or before `baseDate`, to `endDate` or else the current price. */
export type Period = { baseDate: string; endDate: string | null };

export type Performance = {
  dates: readonly string[];
  closes: readonly number[];
  totalReturnCloses: readonly number[];
  /** False when dividends could not be loaded, so `totalReturnCloses` equals `closes`. */
  includesDividends: boolean;
  startDate: string;
  endDate: string;
  startPrice: number;
  endPrice: number;
  /** False when the history lacks the period's base date, so the figures run from `startDate`. */
  coversPeriod: boolean;
  priceChangePct: number;
  totalReturnPct: number;
};

type RiskFigures = { volatility_pct: number | null; max_drawdown_pct: number };

export function getRangePeriod(range: Exclude<ChartRange, '1D'>, currentDate: string): Period {
  const baseDate =
    range === '1W'
      ? addDays(currentDate, -7)
      : addMonths(currentDate, { '1M': -1, '1Y': -12, '5Y': -60 }[range]);
  return { baseDate, endDate: null };
}

/** Null when the period holds fewer than two prices. */
export function measurePerformance(
  history: PriceHistory | undefined,
  quote: Quote | null | undefined,
  { baseDate, endDate }: Period,
): Performance | null {
  if (!history) return null;
  const finalQuote = quote && (endDate === null || endDate >= quote.trading_date) ? quote : null;
  // During an outage a history can end before the period does, or even before it starts.
  const firstMissingDate = getNextTradingDate(history.dates.at(-1) ?? baseDate);
  if (!finalQuote && endDate !== null && firstMissingDate <= endDate) return null;

  const lastCloseDate = finalQuote ? addDays(finalQuote.trading_date, -1) : endDate;
  const baseIndex = findDateIndex(history.dates, baseDate);
  const endIndex =
    lastCloseDate === null ? undefined : findDateIndex(history.dates, lastCloseDate) + 1;
  const startIndex = Math.max(baseIndex, 0);

  const dates = history.dates.slice(startIndex, endIndex);
  const closes = Array.from(history.closes.subarray(startIndex, endIndex));
  const totalReturnCloses = Array.from(
    calculateTotalReturnCloses(history, startIndex).subarray(0, dates.length),
  );
  if (finalQuote) {
    dates.push(finalQuote.trading_date);
    closes.push(Number(finalQuote.price));
    totalReturnCloses.push(Number(finalQuote.price));
  }
  if (dates.length < 2) return null;

  const startPrice = closes[0] ?? NaN;
  const endPrice = closes.at(-1) ?? NaN;
  return {
    dates,
    closes,
    totalReturnCloses,
    includesDividends: history.dividends !== null,
    startDate: dates[0] ?? baseDate,
    endDate: dates.at(-1) ?? baseDate,
    startPrice,
    endPrice,
    coversPeriod: baseIndex >= 0 && firstMissingDate > baseDate,
    priceChangePct: calculateChangePct(startPrice, endPrice),
    totalReturnPct: calculateChangePct(
      totalReturnCloses[0] ?? NaN,
      totalReturnCloses.at(-1) ?? NaN,
    ),
  };
}

export function calculateAnnualReturnPct({
  startDate,
  endDate,
  totalReturnPct,
}: Performance): number {
  const yearCount = countDaysBetween(startDate, endDate) / DAYS_PER_YEAR;
  return calculateAnnualizedReturnPct(1, 1 + totalReturnPct / 100, yearCount);
}

export function measureRisk({ totalReturnCloses }: Performance): RiskFigures {
  const dailyReturns = calculateDailyReturns(totalReturnCloses);
  return {
    volatility_pct:
      dailyReturns.length >= MIN_RETURN_COUNT ? calculateVolatility(dailyReturns) * 100 : null,
    max_drawdown_pct: calculateMaxDrawdown(dailyReturns) * 100,
  };
}

/** Evenly spaced items, always including the first and the last. */
export function downsampleSeries<Item>(items: readonly Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return [...items];
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)] as Item);
}

export function listPricePoints({ dates, closes }: Performance, maxCount: number): PricePoint[] {
  return downsampleSeries([...dates.entries()], maxCount).map(([index, time]) => ({
    time,
    price: closes[index] ?? NaN,
  }));
}
