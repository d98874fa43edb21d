import { describe, expect, test } from 'vitest';

import { readPositionsFile } from './positionsFile';

const readLines = (lines, options = {}) => readPositionsFile(lines.join('\n'), options);

test.each([
  ['US$1,150.50', 'USD'],
  ['CA$1,150.50', 'CAD'],
  ['1.150,50\u00A0EUR', 'EUR'],
  ['CHF\u00A01’150.50', 'CHF'],
])('the cost %s is in %s', (cell, currency) => {
  const { positions } = readLines(['Ticker;Shares;Average cost', `KO;4;${cell}`]);

  expect(positions).toMatchObject([{ avg_cost: '1150.5', currency }]);
});

test('a cost with an unknown dollar sign is not taken as US dollars', () => {
  const { skippedRows } = readLines(['Ticker,Shares,Average cost', 'KO,4,EC$60']);

  expect(skippedRows).toMatchObject([{ reason: 'invalid_cost' }]);
});

test.each([' $-   ', ' -   € '])('the accounting zero "%s" is an unknown cost', (cell) => {
  const { positions } = readLines(['Ticker,Shares,Average cost', `KO,4,${cell}`]);

  expect(positions).toMatchObject([{ quantity: '4', avg_cost: '0' }]);
});

test('a row whose cells are also column names is not taken for a header', () => {
  const { positions } = readLines(['Ticker,Type,Qty,Unit', 'KO,Stock,4,Shares', 'PG,Stock,2,']);

  expect(positions).toMatchObject([{ symbol: 'KO' }, { symbol: 'PG' }]);
});

describe('a column named Cost', () => {
  const HEADER = 'Ticker,Shares,Price,Cost';

  test('is a total when it is near the market value', () => {
    expect(readLines([HEADER, 'KO,40,70,2400']).positions).toMatchObject([{ avg_cost: '60' }]);
  });

  test('is per share when it is near the price', () => {
    expect(readLines([HEADER, 'KO,40,70,60']).positions).toMatchObject([{ avg_cost: '60' }]);
  });

  test('is what the user chose', () => {
    const options = {
      symbol_column: 0,
      quantity_column: 1,
      cost_column: 3,
      cost_type: 'per_share',
    };

    const { positions } = readLines([HEADER, 'KO,40,70,2400'], options);

    expect(positions).toMatchObject([{ avg_cost: '2400' }]);
  });
});
