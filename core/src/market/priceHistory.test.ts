import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDividend, createHistory } from '../../../test/support/marketFixtures';
import { addDays } from '../math/calendarDate';
import { calculateTotalReturnCloses, findDateIndex, findDateIndexes } from './priceHistory';

const ascendingDates = fc
  .uniqueArray(fc.nat(30))
  .map((dayCounts) => dayCounts.map((dayCount) => addDays('2027-01-01', dayCount)).sort());

test('findDateIndexes agrees with a binary search for each date', () => {
  fc.assert(
    fc.property(ascendingDates, ascendingDates, (dates, targetDates) => {
      expect(findDateIndexes(dates, targetDates)).toEqual(
        targetDates.map((targetDate) => findDateIndex(dates, targetDate)),
      );
    }),
  );
});

describe('total-return closes', () => {
  test('stay level when the price falls by its dividend', () => {
    const history = createHistory([100, 98], [createDividend('2027-01-07', 2)]);

    expect(calculateTotalReturnCloses(history)).toEqual(Float64Array.of(98, 98));
  });

  test('reinvest a dividend on a date without a close at the next one', () => {
    const closes = { '2027-01-05': 100, '2027-01-07': 98 };
    const history = createHistory(closes, [createDividend('2027-01-06', 2)]);

    expect(calculateTotalReturnCloses(history)).toEqual(Float64Array.of(98, 98));
  });

  test('ignore dividends outside the history', () => {
    const dividends = [createDividend('2020-01-02', 1), createDividend('2027-02-01', 1)];

    expect(calculateTotalReturnCloses(createHistory([100, 110], dividends))).toEqual(
      Float64Array.of(100, 110),
    );
  });

  const { dates } = createHistory(Array(10).fill(1));
  const historyArbitrary = fc
    .tuple(
      fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 10, maxLength: 10 }),
      fc.subarray(dates.map((date) => createDividend(date, 1))),
    )
    .map(([closes, dividends]) => createHistory(closes, dividends));

  test('never give a return below the price change', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        expect(calculateTotalReturnCloses(history)[0]).toBeLessThanOrEqual(history.closes[0]);
      }),
    );
  });

  test('end at the last close', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        expect(calculateTotalReturnCloses(history).at(-1)).toBe(history.closes.at(-1));
      }),
    );
  });

  test('are the same from any start index', () => {
    fc.assert(
      fc.property(historyArbitrary, fc.nat(9), (history, startIndex) => {
        expect(calculateTotalReturnCloses(history, startIndex)).toEqual(
          calculateTotalReturnCloses(history).slice(startIndex),
        );
      }),
    );
  });
});
