import { expect, test } from 'vitest';

import { answerRoutedThread, answerRoutedThreadAs } from '../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';
import { createThreadTitle } from '../threads/threadTitle';

const server = await setUpTestServer();

async function answerAsHolder(symbol, ...turns) {
  const user = await server.createUser();
  await user.post('/holdings', { symbol, quantity: 10, avg_cost: 100 });
  return answerRoutedThreadAs(server, user, turns);
}

test('a future purchase routed as raise_cash sets the target of later projections', async () => {
  const { text } = await answerAsHolder(
    'VTI',
    'suggestion raise_cash | I want to buy a house in 5 years and need 40k',
    '+ goal_projection on_track | am i on track for the house',
  );
  expect(text).toContain('reaching $40,000');
});

test('a bare age question uses the subject of the thread', async () => {
  const { text } = await answerRoutedThread(
    server,
    'lesson explanation | what are RMDs',
    '+ lesson explanation | at what age',
  );
  expect(text).toContain('age 73');
});

test('a comparison that one lesson covers is answered from that lesson', async () => {
  const { text } = await answerRoutedThread(
    server,
    'lesson explanation | roth or traditional 401k?',
  );
  expect(text).toMatch(/^\*\*Choose Roth/);
});

test('a lesson passage is not repeated after its excerpt', async () => {
  const { text } = await answerRoutedThread(
    server,
    'lesson explanation | what is a bond',
    '+ lesson explanation | are they safe',
    '+ lesson explanation | how safe',
    '+ lesson explanation | really safe?',
  );
  expect(text).toContain("I don't have more on that");
});

test('"its" keeps referring to the fund last added to a comparison', async () => {
  const { cards } = await answerRoutedThread(
    server,
    'comparison overview | VOO vs VTI',
    '+ comparison overview | what about QQQ',
    "+ comparison cost | what's its expense ratio",
    '+ quote profile | what are its top holdings',
  );
  expect(JSON.stringify(cards)).toContain('QQQ');
  expect(cards).toHaveLength(1);
});

test('"the same stocks" refers to the tracked fund of the last answer', async () => {
  const { text } = await answerAsHolder(
    'AAPL',
    'fund_activity sales | what did warren buffett sell',
    '+ portfolio_analysis position | do i own any of the same stocks',
  );
  expect(text).toContain('Berkshire Hathaway');
});

test('a question about copying a tracked fund gets the lesson on it', async () => {
  const { text } = await answerRoutedThread(
    server,
    'fund_activity holdings | what does warren buffett own',
    '+ suggestion buy_security | should i copy him',
  );
  expect(text).toContain('Copying a superinvestor');
});

test('the weight of a broad fund gets a verdict', async () => {
  const { text } = await answerAsHolder(
    'VTI',
    'portfolio_analysis concentration | whats my biggest position',
    '+ portfolio_analysis concentration | is that too much',
  );
  expect(text).toContain('not a problem');
});

test('a match calculation routed as fee_drag is titled after the match', async () => {
  const text = 'A 4% match on $70,000';
  const { cards } = await answerRoutedThread(server, `calculation fee_drag | ${text}`);
  const question = { intent: 'calculation', topic: 'fee_drag', clarificationChoices: [] };
  expect(createThreadTitle(text, question, cards).title).toBe('Employer match');
});
