import { groupBy, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { splitWords } from '../../../../text/words';
import { formatRoute, TOPICS } from '../topics';
import { loadExamples } from './examples';

it('has examples for every topic', () => {
  const routes = Object.entries(TOPICS).flatMap(([intent, topics]) =>
    topics.map((topic) => `${intent} ${topic}`),
  );
  expect(uniq(loadExamples().map(formatRoute))).toEqual(expect.arrayContaining(routes));
});

it('gives no example two labels', () => {
  const groups = Object.values(groupBy(loadExamples(), ({ text }) => splitWords(text).join(' ')));
  expect(groups.filter((group) => uniq(group.map(formatRoute)).length > 1)).toEqual([]);
});
