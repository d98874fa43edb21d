import type { Quote } from '@keelson/core/api/market';
import type { PriceHistory } from '@keelson/core/market/priceHistory';
import { buildQuote } from '@keelson/core/market/quotes';
import { listTradingDates } from '@keelson/core/market/tradingCalendar';

/** A live quote from the morning of Friday 8 January 2027. */
export function createQuote(
  price: number,
  previousClose = price,
  overrides: Partial<Quote> = {},
): Quote {
  return buildQuote({
    symbol: 'TEST',
    price,
    prev_close: previousClose,
    as_of: '2027-01-08T16:40:00.000Z',
    trading_date: '2027-01-08',
    is_stale: false,
    feed: 'live',
    ...overrides,
  });
}

/** Takes closes by date, or a list of closes that ends on Thursday 7 January 2027. */
export function createHistory(
  values: Record<string, number> | number[],
  dividends: PriceHistory['dividends'] = [],
): PriceHistory {
  const closes = Float64Array.from(Object.values(values));
  const dates = Array.isArray(values)
    ? listTradingDates('2022-01-01', '2027-01-07').slice(-closes.length)
    : Object.keys(values);
  return { dates, closes, dividends };
}

export function createDividend(exDate: string, amount: number, isSpecial = false) {
  return { ex_dividend_date: exDate, pay_date: null, amount, is_special: isSpecial };
}
