import { expect, it } from 'vitest';

import { findDrawdownPeriod } from './drawdownPeriod';

it('locates the deepest of two drawdowns', () => {
  expect(findDrawdownPeriod([-0.1, 0.2, -0.2, -0.1, 0.1, 0.5])).toEqual({
    peakIndex: 2,
    troughIndex: 4,
    recoveryIndex: 6,
  });
});

it('has no recovery while the value stays below the peak', () => {
  expect(findDrawdownPeriod([0.1, -0.5, 0.2]).recoveryIndex).toBeNull();
});
