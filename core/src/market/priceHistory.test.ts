import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../math/calendarDate';
import { findDateIndex, findDateIndexes } from './priceHistory';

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
