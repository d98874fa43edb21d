import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  calculateBeta,
  calculateCorrelation,
  calculateDailyReturns,
  calculateMaxDrawdown,
  calculatePortfolioReturns,
  calculateVolatility,
  compoundReturns,
} from './riskStatistics';

const returnsArbitrary = fc
  .uniqueArray(fc.integer({ min: -2000, max: 2000 }), { minLength: 3, maxLength: 50 })
  .map((basisPoints) => basisPoints.map((value) => value / 10_000));

test('volatility is the sample standard deviation times the root of 252', () => {
  expect(calculateVolatility([0.01, -0.01, 0])).toBeCloseTo(0.01 * Math.sqrt(252), 12);
});

test('the maximum drawdown runs from a peak to the lowest later price', () => {
  expect(calculateMaxDrawdown(calculateDailyReturns([100, 120, 90, 130, 110]))).toBeCloseTo(-0.25);
});

test('the first price counts as a peak', () => {
  expect(calculateMaxDrawdown(calculateDailyReturns([100, 80, 90]))).toBeCloseTo(-0.2);
});

test('a series that never moves has no correlation', () => {
  expect(calculateCorrelation([0, 0, 0], [0.01, -0.02, 0.03])).toBeNull();
});

test('compounded daily returns follow the prices that they came from', () => {
  expect(compoundReturns(calculateDailyReturns([40, 50, 25]))).toEqual([1, 1.25, 0.625]);
});

test('a series that moves twice as far as its benchmark has a beta of 2', () => {
  fc.assert(
    fc.property(returnsArbitrary, (returns) => {
      const doubledReturns = returns.map((value) => 2 * value);
      expect(calculateBeta(doubledReturns, returns)).toBeCloseTo(2, 8);
    }),
  );
});

test('a portfolio is never more volatile than its most volatile component', () => {
  fc.assert(
    fc.property(returnsArbitrary, fc.integer({ min: 1, max: 99 }), (returns, weight) => {
      const portfolioReturns = calculatePortfolioReturns([
        { weight, dailyReturns: returns },
        { weight: 100 - weight, dailyReturns: returns.toReversed() },
      ]);
      expect(calculateVolatility(portfolioReturns)).toBeLessThanOrEqual(
        calculateVolatility(returns) + 1e-9,
      );
    }),
  );
});
