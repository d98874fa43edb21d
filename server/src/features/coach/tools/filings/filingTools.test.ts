import { describe, expect, onTestFinished, test } from 'vitest';

import { askCoach } from '../../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';
import {
  BAUPOST_CIK,
  BERKSHIRE_CIK,
  createReportedHoldings,
} from '../../../../../../test/support/testFunds';

const server = await setUpTestServer();
await server.queryRows('delete from funds where cik <> all($1)', [[BERKSHIRE_CIK, BAUPOST_CIK]]);
server.filings.setFundHoldings(BERKSHIRE_CIK, {
  '2026-06-30': createReportedHoldings({ AAPL: 400, KO: 400, V: 150, DIS: 50 }),
  '2026-09-30': createReportedHoldings({ AAPL: 500, KO: 300, V: 150, MSFT: 50 }),
});
server.filings.setFundHoldings(BAUPOST_CIK, { '2026-09-30': createReportedHoldings({ V: 10 }) });
await server.runJob('sync_funds');
// Worth 130.79 a share, on revenue of 1,000 and net income of 80.
server.filings.setFreeCashFlows('AAPL', [100, 100, 100, 100, 100]);
server.marketData.setQuote('AAPL', { price: 100 });

const user = await server.createUser();
await user.post('/holdings', { symbol: 'AAPL', quantity: 3, avg_cost: 90 });

const getAnswerText = async (question) => (await askCoach(user, question)).text;
const getHeadline = async (question) => (await getAnswerText(question)).split('**')[1];

describe('valuation', () => {
  test.each([
    ['Is AAPL undervalued?', 'Apple looks undervalued: we estimate that a share is worth $130.79.'],
    [
      'P/E ratio of AAPL',
      'Apple has a P/E ratio of 12.5, below the US market’s long-run range of about 15 to 20.',
    ],
    ['AAPL revenue and profit', 'Apple took in $1k of revenue in fiscal 2025.'],
    ['Is Apple profitable?', 'Apple made a profit of $80 in fiscal 2025.'],
    ['P/E ratio of RIVN', 'Rivian has no P/E ratio.'],
    ['Is VOO undervalued?', 'I can’t value an ETF like VOO.'],
  ])('"%s" is answered first with "%s"', async (question, headline) => {
    expect(await getHeadline(question)).toBe(headline);
  });

  test('the card has the figures of the valuation route', async () => {
    const { intrinsic_value, margin_of_safety } = (await user.get('/tickers/AAPL/valuation')).body;

    const { message } = await askCoach(user, 'Is AAPL undervalued?');

    expect(message.cards).toMatchObject([{ type: 'valuation', intrinsic_value, margin_of_safety }]);
  });

  test.each([true, false])(
    "the user's stake is mentioned only with the portfolio on (%s)",
    async (usePortfolio) => {
      const { text } = await askCoach(user, 'Is AAPL undervalued?', { usePortfolio });

      expect(text.includes('You hold $300')).toBe(usePortfolio);
    },
  );

  test.each([
    ['what if it grows 15% a year', 'would be worth $405.35'],
    ['how did you get that', 'Spread over 10 shares, that is $130.79 each'],
  ])('the follow-up "%s" works through the model', async (followUp, expected) => {
    const { threadId } = await askCoach(user, 'Is AAPL undervalued?');

    expect((await askCoach(user, followUp, { threadId })).text).toContain(expected);
  });

  test('a stock that is not computable gets its reason', async () => {
    expect(await getAnswerText('Is INTC undervalued?')).toContain('no free cash flow to project');
  });

  test('a figure that we do not have is named as missing', async () => {
    expect(await getHeadline('How much debt does Ford have?')).toContain('I don’t have debt');
  });

  test('an outage is named', async () => {
    server.filings.startOutage();
    onTestFinished(server.filings.endOutage);

    expect(await getHeadline('Is NKE undervalued?')).toBe(
      'I can’t load the reports for NKE right now.',
    );
  });
});

describe('fund activity', () => {
  test.each([
    ['What did Buffett buy?', 'bought shares of Apple and Microsoft.'],
    ['What did Buffett sell?', 'sold shares of Coca-Cola and Disney.'],
    ['What does Berkshire Hathaway hold?', 'has the most money in Apple, Coca-Cola and Visa.'],
    ['Does Buffett still own Disney?', 'sold all of its Disney shares in Q3 2026.'],
    ['Does Buffett own Tesla or AMD?', 'reported no shares of TSLA or AMD'],
    ['Did Berkshire sell Coca-Cola?', 'sold 25% of its shares in Coca-Cola'],
    ['Who owns Visa?', '2 of the 2 funds we track held Visa'],
    ['What are superinvestors buying?', 'bought Apple and Microsoft most often.'],
    ['What did Buffett buy in 2023?', 'I can only speak for the latest filing'],
    ['What did Klarman buy?', 'no filing for the quarter before.'],
    ['What does Michael Burry own?', 'We don’t track Michael Burry'],
  ])('"%s" is answered first with "%s"', async (question, expected) => {
    expect(await getHeadline(question)).toContain(expected);
  });

  test('an answer says that filings lag', async () => {
    expect(await getAnswerText('What did Buffett buy?')).toContain('up to 45 days');
  });

  test('the source is the filing, named as sample data', async () => {
    const { message } = await askCoach(user, 'What did Buffett buy?');

    expect(message.sources).toMatchObject([
      { title: 'Berkshire Hathaway 13F for Q3 2026 (sample data)', as_of: '2026-11-14' },
    ]);
  });
});

describe('follow-ups', () => {
  async function askFollowUp(question, followUp) {
    const { threadId } = await askCoach(user, question);
    return (await askCoach(user, followUp, { threadId })).text;
  }

  test('"it" refers to the first position of the previous card', async () => {
    expect(await askFollowUp('whats buffetts biggest holding', 'is it undervalued')).toContain(
      'Apple looks undervalued',
    );
  });

  test('the method is explained after a valuation of several companies', async () => {
    expect(await askFollowUp('intrinsic value of AAPL and KO', 'how did you get that')).toContain(
      'four steps',
    );
  });

  test('the filing caveat appears once in a thread', async () => {
    expect(await askFollowUp('what did buffett buy', 'and sell?')).not.toContain('45 days');
  });

  test('a new company keeps the metric of the previous question', async () => {
    expect(await askFollowUp('is ford profitable', 'how about apple')).toContain(
      '**Apple made a profit',
    );
  });
});
