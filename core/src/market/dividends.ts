import { addDays, addMonths } from '../math/calendarDate';
import { type Decimal, type DecimalValue, sumDecimals } from '../math/decimal';

// Ex-dividend dates drift by a few days each year, so a window of exactly 12 months can hold five
// quarterly payments.
const SCHEDULE_DRIFT_DAYS = 6;

export type Dividend = {
  ex_dividend_date: string;
  pay_date: string | null;
  /** US dollars per share, adjusted for later splits. */
  amount: number;
  /** A one-off payment counts toward total return but not toward yield. */
  is_special: boolean;
};

/** The regular dividends that went ex in the 12 months to `currentDate`, oldest first. */
export function listTrailingDividends(
  dividends: readonly Dividend[],
  currentDate: string,
): Dividend[] {
  const startDate = addMonths(currentDate, -12);
  const recent = dividends.filter(
    ({ ex_dividend_date, is_special }) =>
      !is_special && ex_dividend_date > startDate && ex_dividend_date <= currentDate,
  );
  const latest = recent.at(-1);
  if (!latest) return [];
  const previousCycleDate = addDays(addMonths(latest.ex_dividend_date, -12), SCHEDULE_DRIFT_DAYS);
  return recent.filter(({ ex_dividend_date }) => ex_dividend_date > previousCycleDate);
}

/** Dollars per share over the past 12 months. */
export function sumTrailingDividends(dividends: readonly Dividend[], currentDate: string): Decimal {
  return sumDecimals(listTrailingDividends(dividends, currentDate).map(({ amount }) => amount));
}

export function calculateTrailingYieldPct(
  dividends: readonly Dividend[],
  price: DecimalValue,
  currentDate: string,
): number {
  return sumTrailingDividends(dividends, currentDate).div(price).times(100).toNumber();
}
