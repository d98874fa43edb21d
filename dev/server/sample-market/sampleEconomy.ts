import type { InflationReading, TreasuryYields } from '@keelson/core/api/market';
import { listTradingDates } from '@keelson/core/market/tradingCalendar';
import { addDays, addMonths } from '@keelson/core/math/calendarDate';

import { getFactorLevel } from './priceModel';

const CURRENCY_VOLATILITY = 0.06;

/** A month's consumer prices are published in the middle of the next month. */
const INFLATION_DELAY_DAYS = 43;

// prettier-ignore
const USD_RATES: Record<string, number> = {
  EUR: 1.17, GBP: 1.34, CAD: 0.73, AUD: 0.67, NZD: 0.58, CHF: 1.26, JPY: 0.0064, CNY: 0.143,
  HKD: 0.128, SGD: 0.78, INR: 0.0111, KRW: 0.00069, SEK: 0.108, NOK: 0.099, DKK: 0.157,
  PLN: 0.278, MXN: 0.0555, BRL: 0.182, ZAR: 0.06, ILS: 0.31,
};

export function getSampleUsdRate(currency: string, date: string): string | null {
  const anchorRate = USD_RATES[currency];
  if (anchorRate === undefined) return null;
  const rate = anchorRate * Math.exp(CURRENCY_VOLATILITY * getFactorLevel(currency, date));
  return rate.toPrecision(5);
}

export function listSampleTreasuryYields(endDate: string): TreasuryYields[] {
  return listTradingDates(addMonths(endDate, -13), endDate).map((date) => {
    // Yields fall when the factor behind bond funds' prices rises.
    const getYieldPct = (anchorPct: number, sensitivity: number): number =>
      Number((anchorPct - sensitivity * getFactorLevel('bonds', date)).toFixed(2));
    return {
      date,
      three_month_pct: getYieldPct(3.7, 0.2),
      one_year_pct: getYieldPct(3.6, 0.35),
      two_year_pct: getYieldPct(3.6, 0.5),
      five_year_pct: getYieldPct(3.8, 0.6),
      ten_year_pct: getYieldPct(4.15, 0.6),
      thirty_year_pct: getYieldPct(4.75, 0.55),
    };
  });
}

export function listSampleInflation(currentDate: string): InflationReading[] {
  const latestMonth = `${addDays(currentDate, -INFLATION_DELAY_DAYS).slice(0, 7)}-01`;
  return Array.from({ length: 13 }, (_, index) => {
    const date = addMonths(latestMonth, index - 12);
    return { date, annual_pct: Number((2.7 + 0.5 * getFactorLevel('inflation', date)).toFixed(1)) };
  });
}
