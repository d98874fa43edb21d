import { expect, test, vi } from 'vitest';

import { createResultCache } from './resultCache';

const MAX_ROW_COUNT = 100;
const QUOTE = { price: '100' };

/** Returns how often two reads calculate. `secondRead` overrides the options of the second. */
function countCalculations(secondRead, rowCount = 1) {
  const { getResult } = createResultCache(MAX_ROW_COUNT);
  const firstRead = {
    key: 'first',
    listInputs: () => ['[10]', QUOTE],
    rowCount,
    calculateResult: vi.fn(),
  };
  getResult(firstRead);
  getResult({ ...firstRead, ...secondRead });
  return firstRead.calculateResult.mock.calls.length;
}

test('reuses the result for the same inputs', () => {
  expect(countCalculations({ listInputs: () => ['[10]', QUOTE] })).toBe(1);
});

test.each([
  ['a changed input', { listInputs: () => ['[11]', QUOTE] }],
  ['a replaced object', { listInputs: () => ['[10]', { ...QUOTE }] }],
  ['an added input', { listInputs: () => ['[10]', QUOTE, QUOTE] }],
  ['another key', { key: 'second' }],
])('calculates again for %s', (_name, secondRead) => {
  expect(countCalculations(secondRead)).toBe(2);
});

test('does not store a result that would evict many others', () => {
  expect(countCalculations({}, MAX_ROW_COUNT / 2)).toBe(2);
});
