import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createDividend, createHistory } from '../../../test/support/marketFixtures';
import { calculateTrailingYieldPct, sumTrailingDividends } from './dividends';
import { calculateTotalReturnCloses } from './priceHistory';

const createPayments = (...dates) => dates.map((date) => createDividend(date, 0.5));

test('four payments of 0.50 at a price of 80 yield 2.5%', () => {
  const dividends = createPayments(
    '2025-12-15',
    '2026-03-16',
    '2026-06-15',
    '2026-09-15',
    '2026-12-15',
  );

  expect(calculateTrailingYieldPct(dividends, 80, '2027-01-08')).toBe(2.5);
});

test('a schedule that drifts earlier does not count five quarters', () => {
  const dividends = createPayments(
    '2026-01-09',
    '2026-04-09',
    '2026-07-09',
    '2026-10-08',
    '2027-01-07',
  );

  expect(sumTrailingDividends(dividends, '2027-01-08').toNumber()).toBe(2);
});

test.each([
  ['special', createDividend('2026-12-01', 15, true)],
  ['future', createDividend('2027-01-20', 1)],
  ['two-year-old', createDividend('2025-01-08', 1)],
])('a %s dividend adds no yield', (_name, dividend) => {
  expect(calculateTrailingYieldPct([dividend], 100, '2027-01-08')).toBe(0);
});

test('a price that falls by its dividend has a total return of zero', () => {
  const history = createHistory({ '2027-01-06': 100, '2027-01-07': 98 });

  expect(calculateTotalReturnCloses(history, [createDividend('2027-01-07', 2)])).toEqual([98, 98]);
});

test('a dividend on a date without a close is reinvested at the next one', () => {
  const history = createHistory({ '2027-01-05': 100, '2027-01-07': 98 });

  expect(calculateTotalReturnCloses(history, [createDividend('2027-01-06', 2)])).toEqual([98, 98]);
});

test('dividends outside the history change nothing', () => {
  expect(
    calculateTotalReturnCloses(
      createHistory([100, 110]),
      createPayments('2020-01-02', '2027-02-01'),
    ),
  ).toEqual([100, 110]);
});

function assertForAllHistories(checkCloses) {
  const { dates } = createHistory(Array(10).fill(1));
  const closesArbitrary = fc.array(fc.integer({ min: 1, max: 1000 }), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(closesArbitrary, fc.subarray([...dates]), (closes, exDates) => {
      checkCloses(
        closes,
        calculateTotalReturnCloses({ dates, closes }, createPayments(...exDates)),
      );
    }),
  );
}

test('total return is never below price change', () => {
  assertForAllHistories((closes, adjusted) => expect(adjusted[0]).toBeLessThanOrEqual(closes[0]));
});

test('total-return closes end at the last close', () => {
  assertForAllHistories((closes, adjusted) => expect(adjusted.at(-1)).toBe(closes.at(-1)));
});
