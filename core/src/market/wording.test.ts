import { expect, test } from 'vitest';

import { createQuote } from '../../../test/support/marketFixtures';
import { combineFreshness, describeTradingDate } from './freshness';
import { getShortName } from './instrumentNames';
import { summarizeMarket } from './marketSummary';

test.each([
  ['Apple Inc.', 'Apple'],
  ['Alphabet Inc. Class A Common Stock', 'Alphabet'],
  ['JPMorgan Chase & Co.', 'JPMorgan Chase'],
  ['The Coca-Cola Company', 'Coca-Cola'],
  ['Eli Lilly and Company', 'Eli Lilly'],
  ['Johnson & Johnson', 'Johnson & Johnson'],
  ['Novo Nordisk A/S American Depositary Shares', 'Novo Nordisk'],
  ['Sysco Corporation', 'Sysco'],
])('the short name of %s is %s', (name, expectedName) => {
  expect(getShortName({ symbol: 'TEST', name, type: 'stock' })).toBe(expectedName);
});

test.each([
  ['2027-01-10', 'today'],
  ['2027-01-08', 'on Friday'],
  ['2026-12-18', 'on Dec 18'],
])('on 10 January, the session of %s is called "%s"', (tradingDate, expectedLabel) => {
  expect(describeTradingDate(tradingDate, '2027-01-10')).toBe(expectedLabel);
});

test('one stale price makes a group of prices stale from its time', () => {
  const staleQuote = createQuote(1, 1, { is_stale: true, as_of: '2027-01-07T21:00:00.000Z' });

  expect(combineFreshness([createQuote(1), staleQuote])).toMatchObject({
    is_stale: true,
    as_of: staleQuote.as_of,
  });
});

test.each([
  [0.6, false, 'Stocks are up today, led by technology'],
  [-0.6, true, 'Stocks fell today, with energy hit hardest'],
  [0.04, false, 'Stocks are about flat today'],
])('a market move of %d is summarized', (changePct, isOver, expectedSummary) => {
  const sectors = [
    { sector: 'technology', change_pct: 1.9 },
    { sector: 'energy', change_pct: -1.4 },
    { sector: 'utilities', change_pct: null },
  ];

  expect(summarizeMarket(changePct, sectors, { label: 'today', isOver })).toBe(expectedSummary);
});
