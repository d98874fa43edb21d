import { expect, test } from 'vitest';

import { calculateRiskScore, getRiskBand } from './riskScore';

test('the score is the sum of the answers', () => {
  expect(calculateRiskScore([1, 2, 3, 4, 5])).toBe(15);
});

test.each([
  [5, 'conservative'],
  [11, 'conservative'],
  [12, 'balanced'],
  [18, 'balanced'],
  [19, 'aggressive'],
  [25, 'aggressive'],
])('score %i is %s', (riskScore, expectedBand) => {
  expect(getRiskBand(riskScore)).toBe(expectedBand);
});
