import { expect, test } from 'vitest';

import { rankContributions } from './contributions';

test('contributions are ranked by size, whether gains or losses', () => {
  const { total, contributions } = rankContributions([
    { symbol: 'A', amount: '10.1' },
    { symbol: 'B', amount: '-30' },
    { symbol: 'C', amount: '20.2' },
  ]);

  expect(contributions.map(({ symbol }) => symbol)).toEqual(['B', 'C', 'A']);
  expect(total.toFixed()).toBe('0.3');
});
