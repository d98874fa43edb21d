import { expect, it } from 'vitest';

import { createSampleRouter } from '../../../../../test/support/sampleRouter';
import { prepareQuestionRouting } from './questionRouter';

const { routeThread, lessons } = createSampleRouter();
prepareQuestionRouting(lessons);

const PLAN = 'What should I do with $5,000?';
const SALE = 'Should I sell AAPL?';
const PROJECTION = 'Am I on track?';

it.each([
  [PLAN, 'my company matches 401k money but i never joined', 'situation_update'],
  [PLAN, 'honestly i dont trust overseas markets', 'rationale'],
  [PLAN, 'ok and what about after all that', 'later_steps'],
  ['How do I rebalance?', 'any way without selling?', 'rebalance'],
  [PROJECTION, 'so how much could we spend', 'retirement_income'],
])('keeps the reply to "%s" with the plan: "%s"', async (question, reply, topic) => {
  expect((await routeThread(question, reply)).topic).toBe(topic);
});

it.each([
  [SALE, 'sale_tax'],
  [PROJECTION, 'assumptions'],
])('reads a question about tax by the answer to "%s"', async (question, topic) => {
  expect((await routeThread(question, 'would i owe tax on that')).topic).toBe(topic);
});

it.each([
  ['what is a stock split', 'lesson'],
  ['is it overvalued', 'valuation'],
  ['how is the market today', 'market_overview'],
])('lets "%s" change the subject', async (reply, intent) => {
  expect((await routeThread(SALE, reply)).intent).toBe(intent);
});

it('returns to a plan that a lesson interrupted', async () => {
  const { previous } = await routeThread(PLAN, 'what is a bond', 'ok what about $8,000 instead');
  expect(previous?.text).toBe(PLAN);
});
