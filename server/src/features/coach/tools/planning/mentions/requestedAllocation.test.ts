import { getStockPct } from '@keelson/core/planning/allocation';
import { expect, it } from 'vitest';

import { listRequestedAllocations } from './requestedAllocation';

it.each([
  ['is 60/40 right for me', [60]],
  ['60-40 or 80-20?', [60, 80]],
  ['make it 40/60 bonds/stocks', [60]],
  ['what about 30% bonds', [70]],
  ['can I go all stocks', [100]],
])('reads the stock share in "%s"', (text, expectedPcts) => {
  expect(listRequestedAllocations(text).map(getStockPct)).toEqual(expectedPcts);
});

it('reads a third part as cash', () => {
  expect(listRequestedAllocations('70/20/10')).toMatchObject([{ bonds: 20, cash: 10 }]);
});

it.each([
  'I have 40-60k',
  'I can add $40-60 a month',
  'I need it by 12/25',
  '70/30 US and international',
  "I'm 100% stocks, how do I lower my risk",
  'should I sell all stocks',
])('finds no split of stocks and bonds in "%s"', (text) => {
  expect(listRequestedAllocations(text)).toEqual([]);
});
