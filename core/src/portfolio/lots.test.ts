import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeLots, subtractShares } from './lots';

const NO_RATES = new Map();

const createLot = (quantity, cost, currency = 'USD') => ({
  quantity: String(quantity),
  avg_cost: String(cost),
  currency,
});

const lotArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: 1, max: 1e9 }))
  .map(([quantity, cost]) => createLot(quantity / 1000, cost / 100));

test('lots in one currency merge in that currency without a rate', () => {
  expect(mergeLots([createLot(1, 100, 'EUR'), createLot(3, 200, 'EUR')], NO_RATES)).toEqual(
    createLot(4, 175, 'EUR'),
  );
});

test('lots in two currencies merge in USD', () => {
  const usdRates = new Map([['EUR', '1.25']]);

  // (1 × 160 × 1.25 + 1 × 100) ÷ 2
  expect(mergeLots([createLot(1, 160, 'EUR'), createLot(1, 100)], usdRates)).toEqual(
    createLot(2, 150),
  );
});

test('lots in two currencies do not merge without a rate', () => {
  expect(mergeLots([createLot(1, 160, 'EUR'), createLot(1, 100)], NO_RATES)).toBeNull();
});

test('an unknown cost makes the merged cost unknown', () => {
  expect(mergeLots([createLot(9, 100), createLot(1, 0)], NO_RATES)).toEqual(createLot(10, 0));
});

test('a merged cost lies between the two costs', () => {
  fc.assert(
    fc.property(lotArbitrary, lotArbitrary, (first, second) => {
      const cost = Number(mergeLots([first, second], NO_RATES).avg_cost);

      expect(cost).toBeGreaterThanOrEqual(Math.min(first.avg_cost, second.avg_cost));
      expect(cost).toBeLessThanOrEqual(Math.max(first.avg_cost, second.avg_cost));
    }),
  );
});

test('a sale subtracts exactly and keeps the average cost', () => {
  expect(subtractShares(createLot(0.3, 110), '0.1')).toEqual(createLot(0.2, 110));
});
