import { expect, test } from 'vitest';

import { getDirectAnswer } from '../../../../../../test/support/coachClient';
import {
  answerRoutedThread,
  answerRoutedThreadAs,
} from '../../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer({ isSeeded: true });

test.each([
  ['VOO or VTI', 'VTI already holds most of what is in VOO'],
  ['VTI or VXUS', 'They barely overlap'],
  ['QQQ or SCHD', 'I can’t measure the overlap'],
])('after "%s", a question on overlap gets "%s"', async (question, expectedText) => {
  const answer = await answerRoutedThread(
    server,
    `comparison overview | ${question}`,
    '+ comparison overview | how much do they overlap',
  );

  expect(getDirectAnswer(answer)).toContain(expectedText);
});

test('a question on fees gets the fee although the last answer stated it', async () => {
  const answer = await answerRoutedThread(
    server,
    'comparison overview | VOO or VTI',
    '+ comparison cost | what are their fees',
  );

  expect(getDirectAnswer(answer)).toContain('0.03% a year');
});

test('a company added to a comparison of margins is ranked on its margin', async () => {
  const answer = await answerRoutedThread(
    server,
    'comparison overview | does NVDA or AMD have better margins',
    '+ comparison overview | what about AAPL',
  );

  expect(getDirectAnswer(answer)).toMatch(/^Nvidia leads on profit margin: .*% for Apple/);
});

test('"banks" after another sector is the financials sector', async () => {
  const answer = await answerRoutedThread(
    server,
    'market_overview sectors | how are energy stocks doing',
    '+ market_overview sectors | and banks',
  );

  expect(getDirectAnswer(answer)).toMatch(/^The financials sector is [\w .%]+ today/);
});

test('"why is it down?" after the worst holding is about the loss since purchase', async () => {
  const answer = await answerRoutedThreadAs(server, await server.signIn('mid-career'), [
    'portfolio_analysis worst_performer | what is my worst holding',
    '+ news move_explanation | why is it down',
  ]);

  expect(getDirectAnswer(answer)).toMatch(/is down [\d.]+% on what you paid/);
});

test.each([
  ['comparison overview | which is bigger', 'leads on stock market value'],
  ['comparison return | which one makes more profit', 'leads on profit:'],
  ['comparison valuation | which has more revenue', 'leads on revenue:'],
  ['quote price | what would 300 shares cost', '300 shares cost'],
])('after two companies, "%s" gets "%s"', async (followUp, expectedText) => {
  const answer = await answerRoutedThread(
    server,
    'comparison overview | AAPL or MSFT',
    `+ ${followUp}`,
  );

  expect(getDirectAnswer(answer)).toContain(expectedText);
});

test('"that" after a ranking of sectors is the sector that the answer named', async () => {
  const answer = await answerRoutedThreadAs(server, await server.signIn('mid-career'), [
    'market_overview sectors | which sector did worst this week',
    '+ portfolio_analysis sectors | do I have any of that',
  ]);

  expect(getDirectAnswer(answer)).toMatch(/energy/i);
});

test('"what about Berkshire?" after a fund asks the same of that fund', async () => {
  const answer = await answerRoutedThread(
    server,
    'fund_activity holders | does bridgewater own apple',
    '+ fund_activity holders | what about berkshire',
  );

  expect(getDirectAnswer(answer)).toMatch(/^Berkshire Hathaway .* of Apple/);
});
