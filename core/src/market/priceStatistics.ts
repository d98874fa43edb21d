import { median, quantile } from 'simple-statistics';

import type { ReturnDistribution } from '../api/coach-cards/marketCards';
import type { Instrument, Quote } from '../api/market';
import type { DistanceFromHigh, MoveSize } from '../api/marketOverview';
import type { TickerStatistics } from '../api/ticker';
import { Decimal } from '../math/decimal';
import { calculateChangePct } from '../math/percent';
import {
  calculateDailyReturns,
  MIN_RETURN_COUNT,
  TRADING_DAYS_PER_YEAR,
} from '../risk/riskStatistics';
import { calculateTrailingYieldPct, type Dividend, sumTrailingDividends } from './dividends';
import { getRangePeriod, measurePerformance, measureRisk } from './performance';
import { calculateTotalReturnCloses, type PriceHistory } from './priceHistory';

type TickerData = {
  instrument: Instrument;
  quote: Quote | undefined;
  history: PriceHistory | undefined;
  dividends: readonly Dividend[] | undefined;
};

export function measureDistanceFromHigh(
  history: PriceHistory,
  quote: Quote,
): DistanceFromHigh | null {
  if (history.closes.length < MIN_RETURN_COUNT) return null;
  const price = Number(quote.price);
  const highPrice = Math.max(price, ...history.closes);
  const closeDate = history.dates[history.closes.lastIndexOf(highPrice)];
  return {
    high_price: highPrice,
    high_date: price < highPrice && closeDate ? closeDate : quote.trading_date,
    distance_pct: calculateChangePct(highPrice, price),
  };
}

export function measureMoveSize(history: PriceHistory, changePct: number): MoveSize | null {
  const movePcts = calculateDailyReturns(history.closes.subarray(-TRADING_DAYS_PER_YEAR - 1)).map(
    (dailyReturn) => Math.abs(dailyReturn) * 100,
  );
  if (movePcts.length < MIN_RETURN_COUNT) return null;
  const smallerCount = movePcts.filter((movePct) => movePct < Math.abs(changePct)).length;
  const percentile = (100 * smallerCount) / movePcts.length;
  return { level: getMoveLevel(percentile), median_move_pct: median(movePcts), percentile };
}

/** Null unless the history is about twice as long as a span of `tradingDayCount`. */
export function measureReturnDistribution(
  history: PriceHistory,
  tradingDayCount: number,
): ReturnDistribution | null {
  const totalReturnCloses = Array.from(calculateTotalReturnCloses(history));
  const returnPcts = totalReturnCloses
    .slice(tradingDayCount)
    .map((endValue, index) => calculateChangePct(totalReturnCloses[index] ?? NaN, endValue));
  if (returnPcts.length < Math.max(MIN_RETURN_COUNT, tradingDayCount * 0.9)) return null;
  return {
    min_pct: Math.min(...returnPcts),
    percentile10_pct: quantile(returnPcts, 0.1),
    median_pct: median(returnPcts),
    percentile90_pct: quantile(returnPcts, 0.9),
    max_pct: Math.max(...returnPcts),
    gain_frequency_pct:
      (100 * returnPcts.filter((returnPct) => returnPct > 0).length) / returnPcts.length,
  };
}

export function calculateTickerStatistics(
  { instrument, quote, history, dividends }: TickerData,
  currentDate: string,
): TickerStatistics {
  const year = measurePerformance(history, quote, getRangePeriod('1Y', currentDate));
  const fullYear = year?.coversPeriod && year.includesDividends ? year : null;
  const shareCount =
    instrument.type === 'stock' && !instrument.is_preferred ? instrument.total_share_count : null;
  return {
    market_cap: quote && shareCount ? new Decimal(quote.price).times(shareCount).toFixed(0) : null,
    year_range: year && { low: Math.min(...year.closes), high: Math.max(...year.closes) },
    annual_dividend: dividends ? sumTrailingDividends(dividends, currentDate).toFixed() : null,
    dividend_yield_pct:
      dividends && quote ? calculateTrailingYieldPct(dividends, quote.price, currentDate) : null,
    year_return_pct: fullYear && fullYear.totalReturnPct,
    ...(fullYear ? measureRisk(fullYear) : { volatility_pct: null, max_drawdown_pct: null }),
  };
}

function getMoveLevel(percentile: number): MoveSize['level'] {
  if (percentile >= 97) return 'extreme';
  if (percentile >= 80) return 'large';
  return percentile >= 30 ? 'ordinary' : 'quiet';
}
