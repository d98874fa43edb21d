import { expect, test } from 'vitest';

import { createDividend, createHistory, createQuote } from '../../../test/support/marketFixtures';
import { compareHistories } from './comparison';

const history = createHistory({ '2026-12-31': 100, '2027-01-04': 80, '2027-01-07': 110 });
const quote = createQuote(125, 110);
const period = { baseDate: '2026-12-31', endDate: null };

test('starts every security on the first date that all of them have', () => {
  const newcomer = {
    history: createHistory({ '2027-01-04': 10, '2027-01-07': 12 }),
    quote: createQuote(15),
  };
  const comparison = compareHistories([{ history, quote }, newcomer], period);

  expect(comparison.coversPeriod).toBe(false);
  expect(
    comparison.performances.map(({ returnPcts }) => [returnPcts[0], returnPcts.at(-1)]),
  ).toEqual([
    [0, 56.25],
    [0, 50],
  ]);
});

test("leaves out all dividends when one security's are unknown", () => {
  const payer = { history: { ...history, dividends: [createDividend('2027-01-04', 80)] }, quote };
  const unknownPayer = { history: { ...history, dividends: null }, quote };

  expect(compareHistories([payer, unknownPayer], period).performances[0].totalReturnPct).toBe(25);
});
