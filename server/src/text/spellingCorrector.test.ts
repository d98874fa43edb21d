import { expect, test } from 'vitest';

import { findNearestWord } from './spellingCorrector';

const VOCABULARY = ['bond', 'band', 'dividend', 'etf'];

test.each([
  ['corrects one edit', 'bondd', 'bond'],
  ['counts a transposition as one edit', 'bnod', 'bond'],
  ['corrects two edits in a long word', 'devidand', 'dividend'],
  ['keeps a short word that needs two edits', 'bxnx', 'bxnx'],
  ['keeps a word of three letters', 'etv', 'etv'],
  ['keeps a known word', 'band', 'band'],
  ['prefers the earlier of equally near words', 'bxnd', 'bond'],
])('%s', (_name, word, expected) => {
  expect(findNearestWord(word, VOCABULARY)).toBe(expected);
});
