import { expect, test } from 'vitest';

import { calculateSectorSlices } from './sectorSlices';

const HOLDINGS = [
  { group: 'technology', weight_pct: 20 },
  { group: 'broad_funds', weight_pct: 30 },
  { group: 'technology', weight_pct: 25 },
  { group: 'bonds', weight_pct: 15 },
  { group: 'other_funds', weight_pct: 10 },
];

test('weights are summed by group, largest first', () => {
  expect(calculateSectorSlices(HOLDINGS, 6)).toMatchObject([
    { label: 'Technology', weight_pct: 45 },
    { label: 'Broad funds', weight_pct: 30 },
    { label: 'Bonds', weight_pct: 15 },
    { label: 'Other funds', weight_pct: 10 },
  ]);
});

test('the smallest groups share the last slice', () => {
  expect(calculateSectorSlices(HOLDINGS, 3).at(-1)).toEqual({
    label: '2 more',
    groups: ['bonds', 'other_funds'],
    weight_pct: 25,
  });
});

test('a holding without a price has no slice', () => {
  expect(calculateSectorSlices([{ group: 'bonds', weight_pct: null }], 6)).toEqual([]);
});
