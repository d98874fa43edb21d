import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createHistory, createQuote } from '../../../test/support/marketFixtures';
import {
  calculateAnnualReturnPct,
  downsampleSeries,
  measurePerformance,
  measureRisk,
} from './performance';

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
