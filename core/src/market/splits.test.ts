import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createHistory, createQuote } from '../../../test/support/marketFixtures';
import { alignQuoteWithSplits } from './quotes';
import { alignClosesWithSplits, calculateSplitFactor } from './splits';

const createSplit = (execution_date, split_to, split_from = 1) => ({
  execution_date,
  split_from,
  split_to,
});

const listAlignedCloses = (...parameters) => [...alignClosesWithSplits(...parameters)];

test('the split factor multiplies the splits after a date', () => {
  const splits = [
    createSplit('2020-01-02', 5),
    createSplit('2021-07-20', 4),
    createSplit('2024-06-10', 1, 8),
  ];

  expect(calculateSplitFactor(splits, '2020-01-02').toNumber()).toBe(4 / 8);
});

describe('a quote', () => {
  test('from before a split is restated in new shares', () => {
    expect(
      alignQuoteWithSplits(createQuote(400, 380), [createSplit('2027-01-11', 4)]),
    ).toMatchObject({ price: '100', prev_close: '95', change: '5' });
  });

  test.each([
    ['unadjusted', 400],
    ['adjusted', 100],
  ])(
    'on the day of a split shows the real move from an %s previous close',
    (_name, previousClose) => {
      expect(
        alignQuoteWithSplits(createQuote(102, previousClose), [createSplit('2027-01-08', 4)]),
      ).toMatchObject({ price: '102', change_pct: 2 });
    },
  );

  test('on the day of a reverse split shows no false gain', () => {
    const quote = alignQuoteWithSplits(createQuote(14.23, 0.73), [
      createSplit('2027-01-08', 1, 20),
    ]);

    expect(quote.prev_close).toBe('14.6');
  });

  test('keeps the value of a position across any later split', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e6 }),
        fc.integer({ min: 1, max: 50 }),
        fc.integer({ min: 1, max: 50 }),
        (cents, splitTo, splitFrom) => {
          const { price } = alignQuoteWithSplits(createQuote(cents / 100), [
            createSplit('2027-01-11', splitTo, splitFrom),
          ]);
          expect((Number(price) * splitTo) / splitFrom).toBeCloseTo(cents / 100, 5);
        },
      ),
    );
  });
});

describe('closes', () => {
  const splits = [createSplit('2027-01-08', 2)];

  test('fetched before a split are divided by it', () => {
    expect(listAlignedCloses(createHistory([200, 210]), splits, '2027-01-07')).toEqual([100, 105]);
  });

  test('fetched after a split are left alone', () => {
    expect(listAlignedCloses(createHistory([100, 105]), splits, '2027-01-11')).toEqual([100, 105]);
  });

  test.each([
    ['unadjusted', [200, 210]],
    ['adjusted', [100, 105]],
  ])('fetched %s on the day of a split follow the current price', (_name, closes) => {
    expect(listAlignedCloses(createHistory(closes), splits, '2027-01-08', 104)).toEqual([100, 105]);
  });

  test('from the day of a split onward are never divided', () => {
    const history = createHistory({ '2027-01-07': 210, '2027-01-08': 104 });

    expect(listAlignedCloses(history, splits, '2027-01-08')).toEqual([105, 104]);
  });
});
