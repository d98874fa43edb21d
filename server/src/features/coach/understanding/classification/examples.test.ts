import { groupBy, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { splitWords } from '../../../../text/words';
import { formatRoute, ROUTE_NAMES } from '../topics';
import { loadExamples } from './examples';

it('has examples for every topic', () => {
  expect(uniq(loadExamples().map(formatRoute))).toEqual(expect.arrayContaining(ROUTE_NAMES));
});

it('gives no example two labels', () => {
  const groups = Object.values(groupBy(loadExamples(), ({ text }) => splitWords(text).join(' ')));
  expect(groups.filter((group) => uniq(group.map(formatRoute)).length > 1)).toEqual([]);
});
