import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateFeeDrag } from './feeDrag';

const INPUTS = {
  amount: 100_000,
  monthly_amount: 0,
  return_pct: 7,
  years: 30,
  fee_pct: 1,
  comparison_fee_pct: 0.03,
};

test('the extra cost is the difference between the two compounded net returns', () => {
  expect(calculateFeeDrag(INPUTS).extraCost).toBeCloseTo(100_000 * (1.0697 ** 30 - 1.06 ** 30), 4);
});

test('at a 0% return the fee shrinks the balance', () => {
  expect(calculateFeeDrag({ ...INPUTS, return_pct: 0 }).endingValue).toBeCloseTo(
    100_000 * 0.99 ** 30,
    4,
  );
});

test('the extra cost has the sign of the fee difference', () => {
  const feeArbitrary = fc.integer({ min: 0, max: 300 }).map((basisPoints) => basisPoints / 100);
  fc.assert(
    fc.property(feeArbitrary, feeArbitrary, (fee_pct, comparison_fee_pct) => {
      const { extraCost } = calculateFeeDrag({ ...INPUTS, fee_pct, comparison_fee_pct });

      expect(Math.sign(extraCost)).toBe(Math.sign(fee_pct - comparison_fee_pct));
    }),
  );
});
