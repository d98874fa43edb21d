import { expect, it } from 'vitest';

import { createSampleRouter } from '../../../../../test/support/sampleRouter';
import { listClarificationChoices } from './clarification';
import { prepareQuestionRouting } from './questionRouter';
import { TOPICS } from './topics';

const { parseText, routeThread, lessons } = createSampleRouter();
prepareQuestionRouting(lessons);

const QUOTE = { intent: 'quote', topic: 'price' };
const NEWS = { intent: 'news', topic: 'headlines' };

async function listChoices(text, ...routes) {
  return listClarificationChoices(await parseText(text), routes, lessons);
}

it('offers the likeliest readings when their probabilities are low', async () => {
  const choices = await listChoices(
    'tesla thing',
    { ...QUOTE, probability: 0.2 },
    { ...NEWS, probability: 0.19 },
  );
  expect(choices.map(({ text }) => text)).toEqual([
    'What is TSLA trading at?',
    'What is the latest news on TSLA?',
  ]);
});

it('offers no choice when one reading is clearly ahead', async () => {
  expect(
    await listChoices('tesla', { ...QUOTE, probability: 0.8 }, { ...NEWS, probability: 0.1 }),
  ).toEqual([]);
});

it('words the choice for every topic so that it takes its own route', async () => {
  const labels = Object.entries(TOPICS).flatMap(([intent, topics]) =>
    topics.map((topic) => ({ intent, topic, probability: 0.1 })),
  );
  const choiceLists = await Promise.all(
    labels.map((label) => listChoices('KO PEP $500 bonds', label, { ...QUOTE, probability: 0.1 })),
  );
  for (const { text, ...route } of choiceLists.flat()) {
    expect(await routeThread(text), text).toMatchObject(route);
  }
});
