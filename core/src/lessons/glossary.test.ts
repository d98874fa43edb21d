import { expect, test } from 'vitest';

import { filterTerms, findTerm } from './glossary';

const TERMS = [
  { term: 'Dividend yield', aliases: ['yield'] },
  { term: 'Expense ratio', aliases: ['fund fee'] },
  { term: "Today's dollars", aliases: [] },
  { term: 'Yield', aliases: [] },
];

test.each([
  ['expense ratios', 'Expense ratio'],
  ['Fund fee', 'Expense ratio'],
  ['Today’s dollars', "Today's dollars"],
])('"%s" finds %s', (name, expectedTerm) => {
  expect(findTerm(TERMS, name).term).toBe(expectedTerm);
});

test("a term's name takes precedence over another term's alias", () => {
  expect(findTerm(TERMS, 'yield').term).toBe('Yield');
});

test('a filter lists names that start with the query first', () => {
  expect(filterTerms(TERMS, 'yie').map(({ term }) => term)).toEqual(['Yield', 'Dividend yield']);
});
