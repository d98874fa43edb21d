import { expect, test } from 'vitest';

import { compareWithPrice } from './marginOfSafety';

test.each([
  ['5.95', 'undervalued'],
  ['5.96', 'fair'],
  ['8.04', 'fair'],
  ['8.05', 'overvalued'],
])('a value of 7.00 at price %s is %s', (price, label) => {
  expect(compareWithPrice('7.00', price).label).toBe(label);
});

test('the margin is a fraction of the intrinsic value', () => {
  expect(compareWithPrice('100', '150').margin_of_safety).toBe(-0.5);
});
