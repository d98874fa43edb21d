import { groupBy, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { splitWords } from '../../../../text/words';
import { TOPICS } from '../topics';
import { loadExamples, parseExampleLines } from './examples';

const formatLabel = ({ label }) => `${label.intent}/${label.topic}`;

it('has examples for every topic', () => {
  const routes = Object.entries(TOPICS).flatMap(([intent, topics]) =>
    topics.map((topic) => `${intent}/${topic}`),
  );
  expect(uniq(loadExamples().map(formatLabel))).toEqual(expect.arrayContaining(routes));
});

it('gives no example two labels', () => {
  const groups = Object.values(groupBy(loadExamples(), ({ text }) => splitWords(text).join(' ')));
  expect(groups.filter((group) => uniq(group.map(formatLabel)).length > 1)).toEqual([]);
});

it('rejects a heading that is not a topic of the intent', () => {
  expect(() => parseExampleLines('quote', ['[headlines]', 'any news'])).toThrow(
    'invalid heading "[headlines]"',
  );
});
