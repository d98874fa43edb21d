import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDividend, createHistory, createQuote } from '../../../test/support/marketFixtures';
import { compareHistories } from './comparison';
import { rankContributions } from './contributions';
import {
  calculateAnnualReturnPct,
  downsampleSeries,
  measurePerformance,
  measureRisk,
} from './performance';
import {
  measureDistanceFromHigh,
  measureMoveSize,
  measureReturnDistribution,
} from './priceStatistics';

const history = createHistory({
  '2026-12-30': 90,
  '2026-12-31': 100,
  '2027-01-04': 80,
  '2027-01-07': 110,
});
const quote = createQuote(125, 110);
const createPeriod = (baseDate, endDate = null) => ({ baseDate, endDate });

describe('performance', () => {
  test('runs from the last close before a holiday to the current price', () => {
    expect(measurePerformance(history, quote, createPeriod('2027-01-01'))).toMatchObject({
      startDate: '2026-12-31',
      priceChangePct: 25,
      coversPeriod: true,
    });
  });

  test('of a finished period ignores the current price', () => {
    expect(
      measurePerformance(history, quote, createPeriod('2026-12-31', '2027-01-05')).endPrice,
    ).toBe(80);
  });

  test("counts the quote's session once when its close is already in the history", () => {
    const closingQuote = createQuote(110, 80, { trading_date: '2027-01-07' });

    expect(measurePerformance(history, closingQuote, createPeriod('2027-01-04')).closes).toEqual([
      80, 110,
    ]);
  });

  test('says when the history starts too late', () => {
    expect(measurePerformance(history, quote, createPeriod('2020-01-01'))).toMatchObject({
      startDate: '2026-12-30',
      coversPeriod: false,
    });
  });

  test('says when the history ends before the period starts', () => {
    expect(
      measurePerformance(createHistory({ '2026-12-01': 50 }), quote, createPeriod('2027-01-01'))
        .coversPeriod,
    ).toBe(false);
  });

  test('of a finished period is unknown when the history ends within it', () => {
    const staleHistory = createHistory({ '2026-11-30': 50, '2026-12-01': 51 });

    expect(
      measurePerformance(staleHistory, quote, createPeriod('2026-11-30', '2026-12-31')),
    ).toBeNull();
  });

  test('of 21% in two years is 10% a year', () => {
    const performance = measurePerformance(
      createHistory({ '2025-01-08': 100 }),
      createQuote(121),
      createPeriod('2025-01-08'),
    );

    expect(calculateAnnualReturnPct(performance)).toBeCloseTo(10, 1);
  });

  test('over a few days has a drawdown but no volatility', () => {
    const risk = measureRisk(measurePerformance(history, quote, createPeriod('2026-12-30')));

    expect(risk).toEqual({ volatility_pct: null, max_drawdown_pct: expect.closeTo(-20) });
  });
});

describe('a comparison', () => {
  const period = createPeriod('2026-12-31');

  test('starts every security on the first date that all of them have', () => {
    const newcomer = {
      history: createHistory({ '2027-01-04': 10, '2027-01-07': 12 }),
      quote: createQuote(15),
    };
    const comparison = compareHistories([{ history, quote }, newcomer], period);

    expect(comparison.coversPeriod).toBe(false);
    expect(
      comparison.performances.map(({ returnPcts }) => [returnPcts[0], returnPcts.at(-1)]),
    ).toEqual([
      [0, 56.25],
      [0, 50],
    ]);
  });

  test("leaves out all dividends when one security's are unknown", () => {
    const payer = { history: { ...history, dividends: [createDividend('2027-01-04', 80)] }, quote };
    const unknownPayer = { history: { ...history, dividends: null }, quote };

    expect(compareHistories([payer, unknownPayer], period).performances[0].totalReturnPct).toBe(25);
  });
});

describe('statistics', () => {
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
});

test('contributions are ranked by size, whether gains or losses', () => {
  const { total, contributions } = rankContributions([
    { symbol: 'A', amount: '10.1' },
    { symbol: 'B', amount: '-30' },
    { symbol: 'C', amount: '20.2' },
  ]);

  expect(contributions.map(({ symbol }) => symbol)).toEqual(['B', 'C', 'A']);
  expect(total.toFixed()).toBe('0.3');
});

test('downsampling keeps both ends within the limit', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { minLength: 1, maxLength: 200, size: 'max' }),
      fc.integer({ min: 2, max: 50 }),
      (items, maxCount) => {
        const sampled = downsampleSeries(items, maxCount);
        expect([sampled.length, sampled[0], sampled.at(-1)]).toEqual([
          Math.min(items.length, maxCount),
          items[0],
          items.at(-1),
        ]);
      },
    ),
  );
});
