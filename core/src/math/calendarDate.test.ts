import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, addMonths, countDaysBetween } from './calendarDate';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-03-31', -1)).toBe('2027-02-28');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-08', addDays('2027-01-08', dayCount))).toBe(dayCount);
    }),
  );
});
