import fc from 'fast-check';
import { expect, test } from 'vitest';

import { advanceSnapshot } from './snapshot';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';

function recordShares(previous, { quantity, price, date = MONDAY, splits = [] }) {
  const holdings = quantity
    ? [{ symbol: 'ACME', quantity: String(quantity), split_adjusted_through: date }]
    : [];
  return advanceSnapshot(previous, holdings, date, {
    quotes: new Map(price ? [['ACME', { price: String(price) }]] : []),
    splits: new Map([['ACME', splits]]),
  });
}

test('added shares are a flow at the market price', () => {
  const first = recordShares(undefined, { quantity: 10, price: 100 });

  expect(recordShares(first, { quantity: 15, price: 110, date: TUESDAY })).toMatchObject({
    total_value: '1650',
    net_flow: '550',
  });
});

test('selling everything keeps the return earned until then', () => {
  const first = recordShares(undefined, { quantity: 10, price: 100 });

  expect(recordShares(first, { quantity: 0, price: 110 }).return_index).toBeCloseTo(1.1);
});

test('a split is neither a flow nor a return', () => {
  const first = recordShares(undefined, { quantity: 8, price: 300 });
  const splits = [{ execution_date: TUESDAY, split_from: 1, split_to: 3 }];

  expect(recordShares(first, { quantity: 24, price: 100, date: TUESDAY, splits })).toMatchObject({
    net_flow: '0',
    return_index: 1,
  });
});

test('a position whose quote is missing keeps its last price', () => {
  const first = recordShares(undefined, { quantity: 10, price: 100 });

  expect(recordShares(first, { quantity: 10, date: TUESDAY }).total_value).toBe('1000');
});

test('the return on one symbol is its price change, whatever is added or removed', () => {
  const stepArbitrary = fc.record({
    quantity: fc.integer({ min: 1, max: 1e6 }),
    price: fc.integer({ min: 1, max: 1000 }),
  });

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 1 }), (steps) => {
      const snapshot = steps.reduce(recordShares, undefined);

      expect(snapshot.return_index).toBeCloseTo(steps.at(-1).price / steps[0].price, 6);
    }),
  );
});
