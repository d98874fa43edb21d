import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildPositions } from './positionChanges';

function createHolding(shares, price, overrides = {}) {
  return {
    issuer: 'ACME',
    name: 'Acme',
    cusip: 'A',
    symbol: null,
    shares,
    value_usd: shares * price,
    ...overrides,
  };
}

function comparePair(previous, current, splitRatios = {}) {
  return buildPositions([current], [previous], new Map(Object.entries(splitRatios)))[0];
}

test.each([
  [120, { change: 'added', share_change_pct: 20, traded_value_usd: 1000 }],
  [75, { change: 'reduced', share_change_pct: -25, traded_value_usd: -1250 }],
  [100, { change: 'same', share_change_pct: null, traded_value_usd: 0 }],
])('going from 100 to %d shares compares shares and not value', (shares, expected) => {
  expect(comparePair(createHolding(100, 10), createHolding(shares, 50))).toMatchObject(expected);
});

test('a replaced CUSIP gives a new position, then a sold one without value', () => {
  const positions = buildPositions(
    [createHolding(5, 10, { cusip: 'B' })],
    [createHolding(100, 10)],
    new Map(),
  );

  expect(positions).toMatchObject([
    { cusip: 'B', change: 'new', weight_pct: 100 },
    { cusip: 'A', change: 'sold', shares: 0, value_usd: 0, traded_value_usd: -1000 },
  ]);
});

test('there is no change label without a prior period', () => {
  expect(buildPositions([createHolding(100, 10)], null, new Map())[0].change).toBeNull();
});

test('a renamed issuer is the same position', () => {
  expect(
    comparePair(createHolding(100, 10), createHolding(100, 10, { issuer: 'ACME NEW' })).change,
  ).toBe('same');
});

test('a new CUSIP with the same symbol is the same position', () => {
  const previous = createHolding(100, 10, { symbol: 'ACME' });

  const positions = buildPositions([{ ...previous, cusip: 'B' }], [previous], new Map());

  expect(positions).toMatchObject([{ cusip: 'B', change: 'same' }]);
});

describe('with split data', () => {
  const listed = { symbol: 'ACME' };

  test('a split alone is no change', () => {
    expect(
      comparePair(createHolding(100, 500, listed), createHolding(1000, 90, listed), { ACME: 10 })
        .change,
    ).toBe('same');
  });

  test('a sale during a split is a reduction', () => {
    const position = comparePair(createHolding(100, 500, listed), createHolding(800, 50, listed), {
      ACME: 10,
    });

    expect(position).toMatchObject({ change: 'reduced', share_change_pct: -20 });
  });

  test('a fractional share paid out in a reverse split is no change', () => {
    expect(
      comparePair(createHolding(105, 1, listed), createHolding(10, 10, listed), { ACME: 0.1 })
        .change,
    ).toBe('same');
  });

  test('doubling a position whose price halved is a purchase', () => {
    expect(
      comparePair(createHolding(100, 50, listed), createHolding(200, 25, listed), { ACME: 1 })
        .change,
    ).toBe('added');
  });
});

describe('without split data', () => {
  test('a whole multiple of shares at the inverse price is a split', () => {
    expect(comparePair(createHolding(100, 300), createHolding(300, 105)).change).toBe('same');
  });

  test('a whole multiple of shares at the same price is a purchase', () => {
    expect(comparePair(createHolding(100, 300), createHolding(300, 300)).change).toBe('added');
  });
});

test('every CUSIP of either quarter appears exactly once', () => {
  const holdingsArbitrary = fc
    .uniqueArray(fc.integer({ min: 1, max: 12 }))
    .map((numbers) => numbers.map((number) => createHolding(number, 10, { cusip: `C${number}` })));

  fc.assert(
    fc.property(holdingsArbitrary, holdingsArbitrary, (current, previous) => {
      const cusips = buildPositions(current, previous, new Map()).map(({ cusip }) => cusip);
      const expected = new Set([...current, ...previous].map(({ cusip }) => cusip));
      expect(cusips.sort()).toEqual([...expected].sort());
    }),
  );
});
