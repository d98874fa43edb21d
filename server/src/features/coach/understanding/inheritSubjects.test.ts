import { expect, test } from 'vitest';

import { createSampleRouter } from '../../../../../test/support/sampleRouter';
import { inheritSubjects } from './inheritSubjects';
import { parseRoute } from './topics';

const { parseText } = createSampleRouter();

/** Each turn is `intent topic | text` and continues the one before. Returns the last question. */
async function resolveThread(...turns) {
  let previous = null;
  for (const turn of turns) {
    const [routeName, text] = turn.split(' | ');
    const route = parseRoute(routeName);
    const parsed = await parseText(text);
    previous = {
      ...(previous ? inheritSubjects(parsed, route, previous) : parsed),
      ...route,
      previous,
    };
  }
  return previous;
}

test('"it" after a comparison is the security that the thread was about', async () => {
  const question = await resolveThread(
    'quote price | hows INTC',
    'comparison overview | vs AMD',
    'quote risk | is it risky',
  );

  expect(question.symbols).toEqual(['INTC']);
});

test('"which" returns to both securities after a question about the first one', async () => {
  const question = await resolveThread(
    'comparison overview | INTC or AMD',
    'quote price | price of the first one',
    'suggestion buy_security | which should i buy',
  );

  expect(question.symbols).toEqual(['INTC', 'AMD']);
});

test('"the year before" moves the inherited year back', async () => {
  const question = await resolveThread(
    'quote performance | AAPL in 2024',
    'quote performance | and the year before',
  );

  expect(question.lookback).toEqual({
    baseDate: '2022-12-31',
    endDate: '2023-12-31',
    label: 'in 2023',
  });
});

test('"it" after a security was added to a comparison is that security', async () => {
  const question = await resolveThread(
    'comparison overview | VOO or VTI',
    'comparison overview | what about QQQ',
    'quote profile | what does it hold',
  );

  expect(question.symbols).toEqual(['QQQ']);
});

test('"the three" reaches back for three securities', async () => {
  const question = await resolveThread(
    'quote price | INTC price',
    'quote price | and AMD',
    'quote price | and NVDA',
    'comparison risk | which of the three is safest',
  );

  expect(question.symbols).toEqual(['INTC', 'AMD', 'NVDA']);
});

test('an asset stays the subject across a teaching follow-up', async () => {
  const question = await resolveThread(
    'lesson explanation | what is bitcoin',
    'lesson explanation | how much would be ok',
    'quote performance | how has it done',
  );

  expect(question.proxySymbols).toEqual(['IBIT']);
});
