import { describe, expect, test } from 'vitest';

import { getDirectAnswer } from '../../../../../test/support/coachClient';
import { answerRoutedThread } from '../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer({ isSeeded: true });

describe('a follow-up leads with the fact that it asks for', () => {
  test.each([
    ['quote price', 'price of AAPL', 'up or down', /^Apple \(AAPL\) is (up|down) [\d.]+% today/],
    ['quote price', 'price of AAPL', 'volume?', /not its volume/],
    ['quote performance', 'AAPL over 5 years', 'per year?', /works out to [\d.]+% a year/],
    ['quote range', 'AAPL 52 week range', 'and the low', /above its lowest close/],
    ['quote risk', 'is AAPL risky', 'whats the worst it has fallen', /the worst fall/],
    ['quote risk', 'is AAPL risky', 'beta?', /the beta over the past 5 years was \d\.\d\d/],
    ['quote dividend', 'KO dividend', 'has it been growing', /on a year ago/],
    ['quote dividend', 'KO dividend', 'is it safe', /of its latest yearly profit/],
    ['quote profile', 'VOO expense ratio', 'is that good', /0\.03% fee is low/],
    ['quote forecast', 'where is AAPL headed', 'could it hit $400', /to reach \$400/],
    ['market_overview inflation', 'inflation rate', 'is that high', /2% target/],
    ['market_overview hours', 'market hours', 'in pacific time?', /6:30\sAM to 1:00\sPM Pacific/],
    ['valuation intrinsic_value', 'is AAPL overvalued', 'at what price is it a buy', /or less/],
    ['valuation financials', 'AAPL revenue', 'is that more than last year', /revenue rose from/],
    ['comparison risk', 'AAPL or KO', 'which fell further', /^The worst fall was/],
    [
      'fund_activity holdings',
      'what does buffett own',
      'when was this filed',
      /filed this report on/,
    ],
  ])('%s: after "%s", "%s"', async (route, question, followUp, expectedLead) => {
    const answer = await answerRoutedThread(
      server,
      `${route} | ${question}`,
      `+ ${route} | ${followUp}`,
    );

    expect(getDirectAnswer(answer)).toMatch(expectedLead);
  });
});

test('a follow-up that only names another security keeps the asked fact', async () => {
  const answer = await answerRoutedThread(
    server,
    'quote profile | what does VOO charge',
    '+ quote profile | and QQQ',
  );

  expect(getDirectAnswer(answer)).toMatch(/^QQQ charges/);
});

test('a second what-if keeps the rate of the first', async () => {
  const answer = await answerRoutedThread(
    server,
    'valuation intrinsic_value | value AAPL with 12% growth',
    '+ valuation intrinsic_value | discount at 8',
  );

  expect(getDirectAnswer(answer)).toContain('12% yearly growth and a discount rate of 8%');
});

test('"the second one" is the second row of the last card', async () => {
  const trendsTurn = 'fund_activity purchases | what are hedge funds buying';
  const trends = await answerRoutedThread(server, trendsTurn);

  const answer = await answerRoutedThread(
    server,
    trendsTurn,
    '+ quote price | price of the second one',
  );

  expect(answer.cards[0].instrument.symbol).toBe(trends.cards[0].entries[1].symbol);
});

test('"that fund" is the top holder of the last answer', async () => {
  const holdersTurn = 'fund_activity holders | who owns KO';
  const holders = await answerRoutedThread(server, holdersTurn);

  const answer = await answerRoutedThread(
    server,
    holdersTurn,
    '+ fund_activity holdings | what else does that fund hold',
  );

  expect(answer.cards[0].fund.id).toBe(holders.cards[0].holders[0].fund.id);
});

test('"who sold?" stays on the stock whose holders were listed', async () => {
  const answer = await answerRoutedThread(
    server,
    'fund_activity holders | who owns NVDA',
    '+ fund_activity sales | who sold',
  );

  expect(getDirectAnswer(answer)).toContain('sold Nvidia');
});
