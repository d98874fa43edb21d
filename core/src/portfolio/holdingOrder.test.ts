import { expect, test } from 'vitest';

import { listTopMovers, sortHoldings } from './holdingOrder';

const HOLDINGS = [
  { symbol: 'BND', weight_pct: 20, gain_pct: 8, day_change: '5', day_change_pct: 3 },
  { symbol: 'MSFT', weight_pct: 50, gain_pct: null, day_change: '20', day_change_pct: 1 },
  { symbol: 'AAPL', weight_pct: 30, gain_pct: -5, day_change: '-90', day_change_pct: -2 },
];

test.each([
  ['value', ['MSFT', 'AAPL', 'BND']],
  ['gain', ['BND', 'AAPL', 'MSFT']],
  ['dayChange', ['BND', 'MSFT', 'AAPL']],
  ['name', ['AAPL', 'BND', 'MSFT']],
])('holdings sort by %s', (order, expectedSymbols) => {
  expect(sortHoldings(HOLDINGS, order).map(({ symbol }) => symbol)).toEqual(expectedSymbols);
});

test('movers are ranked by the size of the move, up or down', () => {
  expect(listTopMovers(HOLDINGS, 2).map(({ symbol }) => symbol)).toEqual(['AAPL', 'MSFT']);
});
