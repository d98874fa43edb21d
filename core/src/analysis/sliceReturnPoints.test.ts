import { expect, test } from 'vitest';

import { sliceReturnPoints } from './sliceReturnPoints';

const POINTS = [
  { date: '2027-01-04', value: 100, gain: 0, return_pct: 0, benchmark_return_pct: 0 },
  { date: '2027-01-05', value: 125, gain: 25, return_pct: 25, benchmark_return_pct: 100 },
  { date: '2027-01-06', value: 150, gain: 50, return_pct: 50, benchmark_return_pct: 50 },
];

test('returns restart at the base date', () => {
  const points = sliceReturnPoints(POINTS, { baseDate: '2027-01-05', endDate: null });

  expect(points.at(-1)).toMatchObject({
    gain: 25,
    return_pct: expect.closeTo(20),
    benchmark_return_pct: -25,
  });
});

test('a period that starts before the first point has no returns', () => {
  expect(sliceReturnPoints(POINTS, { baseDate: '2027-01-01', endDate: null })).toBeNull();
});
