import { expect, test } from 'vitest';

import { calculateMultiples } from './multiples';

const YEAR = { revenue: '1000', net_income: '100', free_cash_flow: '80' };

test('multiples divide the market cap by the latest year', () => {
  expect(calculateMultiples(YEAR, '50', '40')).toEqual({
    market_cap: '2000',
    earnings_per_share: '2.0000',
    price_to_earnings: 20,
    price_to_sales: 2,
    price_to_free_cash_flow: 25,
  });
});

test('a loss has no P/E', () => {
  expect(
    calculateMultiples({ ...YEAR, net_income: '-100' }, '50', '40').price_to_earnings,
  ).toBeNull();
});
