import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findImpliedGrowthRate, projectCashFlows } from './discountedCashFlow';

const INPUTS = {
  latest_fcf: '100',
  shares_out: '10',
  growth_rate: 0.1,
  discount_rate: 0.09,
  terminal_growth_rate: 0.025,
};

const growthRateArbitrary = fc.integer({ min: -400, max: 900 }).map((permille) => permille / 1000);
const getValue = (overrides) => Number(projectCashFlows({ ...INPUTS, ...overrides }).valuePerShare);

test('the first projected year grows once and is discounted once', () => {
  const [firstYear] = projectCashFlows(INPUTS).years;

  expect(firstYear).toEqual({
    yearOffset: 1,
    cashFlow: expect.closeTo(110),
    presentValue: expect.closeTo(110 / 1.09),
  });
});

test('growth at the terminal rate matches the Gordon growth formula', () => {
  expect(getValue({ growth_rate: 0.025 })).toBeCloseTo((10 * 1.025) / 0.065, 5);
});

test('a higher discount rate lowers the value', () => {
  fc.assert(
    fc.property(growthRateArbitrary, (growth_rate) => {
      expect(getValue({ growth_rate, discount_rate: 0.1 })).toBeLessThan(getValue({ growth_rate }));
    }),
  );
});

test('the implied growth rate inverts the model', () => {
  fc.assert(
    fc.property(growthRateArbitrary, (growth_rate) => {
      expect(findImpliedGrowthRate(INPUTS, getValue({ growth_rate }))).toBeCloseTo(growth_rate, 5);
    }),
  );
});

test.each([0.01, 1e9])('a price of %d implies no plausible growth rate', (price) => {
  expect(findImpliedGrowthRate(INPUTS, price)).toBeNull();
});
