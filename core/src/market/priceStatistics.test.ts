import { expect, test } from 'vitest';

import { createHistory, createQuote } from '../../../test/support/marketFixtures';
import {
  measureDistanceFromHigh,
  measureMoveSize,
  measureReturnDistribution,
} from './priceStatistics';

const alternatingHistory = createHistory(
  Array.from({ length: 101 }, (_, index) => 100 + (index % 2)),
);

test('the distance from the high is measured from the highest close', () => {
  expect(measureDistanceFromHigh(alternatingHistory, createQuote(90.9))).toEqual({
    high_price: 101,
    high_date: '2027-01-06',
    distance_pct: expect.closeTo(-10),
  });
});

test('a price above every close is the high', () => {
  expect(measureDistanceFromHigh(alternatingHistory, createQuote(120))).toEqual({
    high_price: 120,
    high_date: '2027-01-08',
    distance_pct: 0,
  });
});

test.each([
  [0.2, 'quiet'],
  [0.995, 'ordinary'],
  [-3, 'extreme'],
])('among 1% days, a move of %d is %s', (changePct, expectedLevel) => {
  expect(measureMoveSize(alternatingHistory, changePct).level).toBe(expectedLevel);
});

test('a return distribution covers every span of the given length', () => {
  expect(measureReturnDistribution(alternatingHistory, 1)).toMatchObject({
    gain_frequency_pct: 50,
    max_pct: expect.closeTo(1),
    min_pct: expect.closeTo(-0.99),
  });
});

test('a short history gives no return distribution', () => {
  expect(measureReturnDistribution(alternatingHistory, 63)).toBeNull();
});
