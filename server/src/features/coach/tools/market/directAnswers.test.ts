import { expect, test } from 'vitest';

import { askCoach, getDirectAnswer } from '../../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const user = await server.createUser();
server.marketData.setCloses('AAPL', { '2027-01-05': 240, '2027-01-06': 245, '2027-01-07': 250 });

test.each([
  ['what did apple close at yesterday', 'closed at $250.00 on Jan 7, 2027'],
  ['how much has disney lost in 3 years', 'over the past 3 years'],
  ['which has the lowest fee VOO, QQQ or VTI', 'VOO and VTI are the cheapest'],
  ['did nvidia split', 'last split 10-for-1, on Jun 10, 2024'],
  ['when does apple report earnings', 'I don’t have earnings dates'],
  ['is the yield curve inverted', 'The yield curve is not inverted'],
  ['is the market overvalued', 'I can’t value'],
  ['if i put 1000 in nvda 5 years ago what would i have', '$1,000 in Nvidia (NVDA) would have'],
])('the direct answer to "%s" contains "%s"', async (question, expectedText) => {
  expect(getDirectAnswer(await askCoach(user, question))).toContain(expectedText);
});

test.each([
  ['whats the market doing', 'why', 'Prices alone don’t show why'],
  ['what are rates at', 'is that high', 'half of their range'],
  ['what are rates at', 'will they go down', 'I can’t predict rates'],
])('after "%s", "%s" gets a new direct answer', async (question, followUp, expectedText) => {
  const { threadId } = await askCoach(user, question);

  expect(getDirectAnswer(await askCoach(user, followUp, { threadId }))).toContain(expectedText);
});
