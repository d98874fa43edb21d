import { expect, test } from 'vitest';

import { MARKET_SYMBOL } from '../market/benchmarks';
import { listTradingDates } from '../market/tradingCalendar';
import { findReturnWindow } from './returnWindow';

test("when one holding's dividends are unknown, no return in the window includes any", () => {
  const dates = listTradingDates('2026-07-01', '2026-12-31');
  const flatPrices = { dates, closes: Float64Array.from(dates, () => 100) };
  const dividend = { ex_dividend_date: '2026-12-15', pay_date: null, amount: 1, is_special: false };

  const window = findReturnWindow(
    [
      { symbol: 'KO', weight_pct: 50 },
      { symbol: 'RY', weight_pct: 50 },
    ],
    new Map([
      [MARKET_SYMBOL, { ...flatPrices, dividends: [dividend] }],
      ['KO', { ...flatPrices, dividends: [dividend] }],
      ['RY', { ...flatPrices, dividends: null }],
    ]),
  );

  expect(new Set([...window.benchmarkReturns, ...window.portfolioReturns])).toEqual(new Set([0]));
});
