import { expect, test } from 'vitest';

import { formatIssuerName, formatPositionChange, formatQuarter } from './labels';

test('a period is named by its calendar quarter', () => {
  expect(['2026-03-31', '2026-12-31'].map(formatQuarter)).toEqual(['Q1 2026', 'Q4 2026']);
});

test.each([
  ['added', 21.4, 'Added 21%'],
  ['added', 0.01, 'Added <0.1%'],
  ['added', 1200, 'Added 12×'],
  ['reduced', -99.8, 'Reduced >99%'],
  ['sold', null, 'Sold'],
  [null, null, null],
])('change %s of %s%% reads %s', (change, share_change_pct, expected) => {
  expect(formatPositionChange({ change, share_change_pct })).toBe(expected);
});

test.each([
  ['COCA-COLA CO', 'Coca-Cola Co'],
  ['iShares Trust', 'iShares Trust'],
])('issuer %s reads %s', (issuer, expected) => {
  expect(formatIssuerName(issuer)).toBe(expected);
});
