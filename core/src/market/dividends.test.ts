import { expect, test } from 'vitest';

import { createDividend } from '../../../test/support/marketFixtures';
import { calculateTrailingYieldPct, sumTrailingDividends } from './dividends';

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
