import { getTaxLimits } from '@keelson/core/tax/taxLimits';
import { difference } from 'es-toolkit';
import { expect, it } from 'vitest';

import { loadCurriculum } from '../../lessons/curriculum';
import { loadLabelledQuestions } from '../../lessons/retrieval/followUpIndex';
import { loadLabelledRoutes, matchLabelledFollowUp } from './labelledFollowUps';
import { TOPICS } from './topics';

const { lessons } = loadCurriculum(getTaxLimits(2027));

it('labels follow-ups only with questions that a lesson has', () => {
  const headings = lessons.flatMap(({ questions }) => questions.map(({ question }) => question));
  expect(
    difference(
      loadLabelledQuestions().map(({ heading }) => heading),
      headings,
    ),
  ).toEqual([]);
});

it('lists only lessons, intents, topics and routes under "after"', () => {
  const routeNames = Object.entries(TOPICS).flatMap(([intent, topics]) =>
    topics.flatMap((topic) => [intent, topic, `${intent}/${topic}`]),
  );
  const contextNames = [...loadLabelledQuestions(), ...loadLabelledRoutes()].flatMap(
    ({ after }) => after,
  );
  expect(difference(contextNames, [...routeNames, ...lessons.map(({ slug }) => slug)])).toEqual([]);
});

it.each([
  ['concentration', 'rebalance'],
  ['goal_projection', 'required_contribution'],
])('routes the same wording after %s to %s', (contextName, topic) => {
  expect(matchLabelledFollowUp('how can we solve this', [contextName])?.route.topic).toBe(topic);
});
