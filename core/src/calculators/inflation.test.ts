import { expect, test } from 'vitest';

import { calculateInflation } from './inflation';

const INPUTS = { amount: 10_000, inflation_pct: 3, years: 20 };

test('purchasing power is the amount divided by the price factor', () => {
  // 10,000 / 1.03^20
  expect(calculateInflation(INPUTS).purchasingPower).toBeCloseTo(5_536.76, 2);
});

test('future cost is the amount multiplied by the price factor', () => {
  expect(calculateInflation(INPUTS).futureCost).toBeCloseTo(18_061.11, 2);
});

test('0% inflation changes nothing', () => {
  expect(calculateInflation({ ...INPUTS, inflation_pct: 0 })).toEqual({
    purchasingPower: 10_000,
    futureCost: 10_000,
  });
});
