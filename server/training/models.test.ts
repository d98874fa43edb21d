import { difference, xor } from 'es-toolkit';
import { expect, it } from 'vitest';

import { loadRouteModel } from '../src/features/coach/understanding/classification/routeModel';
import { ROUTE_NAMES } from '../src/features/coach/understanding/topics';
import { loadLessonModel } from '../src/features/lessons/retrieval/lessonModel';
import { indexPassages } from '../src/features/lessons/retrieval/passages';
import { loadConversationTurns } from './conversations';
import { loadLessons, loadLessonWordings } from './lessonWordings';

const passageLabels = [...indexPassages(loadLessons()).keys()];

it('has a route model for the current topics', () => {
  expect(xor(loadRouteModel().listLabels('route'), ROUTE_NAMES), 'run npm run train').toEqual([]);
});

it('has a lesson model for the current passages', () => {
  const modelLabels = loadLessonModel().listLabels('passage');
  expect(xor(modelLabels, passageLabels), 'run npm run train').toEqual([]);
});

it('has wordings for every passage', () => {
  const labels = loadLessonWordings().map(({ passageLabel }) => passageLabel);
  expect(difference(passageLabels, labels)).toEqual([]);
});

it('has conversation turns for every route', () => {
  const routeNames = loadConversationTurns().map(({ turn }) => `${turn.intent} ${turn.topic}`);
  expect(difference(ROUTE_NAMES, routeNames)).toEqual([]);
});
