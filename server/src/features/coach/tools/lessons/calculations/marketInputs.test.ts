import { expect, test } from 'vitest';

import { getDirectAnswer } from '../../../../../../../test/support/coachClient';
import { answerRoutedThread } from '../../../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer({ isSeeded: true });

const AT_THAT_RATE = '+ calculation compound_growth | what would 10k be in 10 years at that rate';

test('"at that rate" is the yearly return of the last answer', async () => {
  const performanceTurn = 'quote performance | COST over 5 years';
  const performance = await answerRoutedThread(server, performanceTurn);
  const [, yearlyReturn] = /works out to (\S+) a year/.exec(performance.text);

  const answer = await answerRoutedThread(server, performanceTurn, AT_THAT_RATE);

  expect(getDirectAnswer(answer)).toContain(`$10,000 at ${yearlyReturn}`);
});

test('"at that rate" after a week uses the return of the past year', async () => {
  const answer = await answerRoutedThread(
    server,
    'quote performance | COST this week',
    AT_THAT_RATE,
  );

  expect(answer.text).toContain('Costco keeps the pace it set over the past year');
});

test('a purchase without a current price is valued at that of the last security', async () => {
  const answer = await answerRoutedThread(
    server,
    'quote price | XOM price',
    'calculation percentage_gain | i bought 40 shares at 95, whats my profit',
  );

  expect(answer.text).toContain('the latest price I have for XOM');
});
