import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSampleRouter } from '../../../../../test/support/sampleRouter';
import { prepareQuestionRouting } from './questionRouter';
import { TOPICS } from './topics';

const { routeMessage, routeThread, lessons } = createSampleRouter();
prepareQuestionRouting(lessons);

it.each([
  ['ok so what even is an etf', 'lesson'],
  ['my 401k fund charges 0.9 percent, is that a ripoff', 'lesson'],
  ['card has 6200 on it at 26.9 apr, paying 250/mo. how long', 'calculation'],
  ['did the dow finish higher', 'market_overview'],
  ['how much is costco going for', 'quote'],
  ['starbucks dropped 6% whats the story', 'news'],
  ['is microsoft too expensive at these levels', 'valuation'],
  ['visa vs mastercard which is the better buy', 'comparison'],
  ['has ackman bought anything new', 'fund_activity'],
  ['if 2008 happened again how screwed am i', 'portfolio_analysis'],
  ['just came into 15 grand, no clue what to do', 'suggestion'],
  ['will we have the down payment by 2029', 'goal_projection'],
  ["show me jennifer's stocks", 'privacy_refusal'],
  ["what's the best way to cook a steak", 'out_of_scope'],
  ['thanks so much, you are great', 'greeting'],
])('routes "%s" to %s', async (message, intent) => {
  expect(await routeThread(message)).toMatchObject({ intent, clarificationChoices: [] });
});

it.each(['how do i make apple crumble', 'what happens to my shares if robinhood goes bust'])(
  'drops the company in "%s", which is not about its stock',
  async (message) => {
    expect((await routeThread(message)).symbols).toEqual([]);
  },
);

it('describes the coach when "why?" opens a thread', async () => {
  expect((await routeThread('why?')).topic).toBe('capabilities');
});

describe('follow-ups', () => {
  it.each([
    ['is apple overvalued', 'and microsoft?', 'valuation', ['MSFT']],
    ['how is nike doing', 'why?', 'news', ['NKE']],
    ['how much nvda do i own', 'should i buy more', 'suggestion', ['NVDA']],
    ['tesla news', 'is it overpriced', 'valuation', ['TSLA']],
    ['apple price', 'whats the pe', 'valuation', ['AAPL']],
    ['nvidia price', 'compare it to amd', 'comparison', ['NVDA', 'AMD']],
    ['voo vs vti', 'add qqq', 'comparison', ['VOO', 'VTI', 'QQQ']],
    ['apple vs microsoft', 'any news on the second one', 'news', ['MSFT']],
    ['10k at 7% for 20 years', 'and if i add 100 a month?', 'calculation', []],
    ['payment on 300k at 6% for 30 years', 'actually the rate is 5.9', 'calculation', []],
    ['voo or qqq', 'fees?', 'comparison', ['VOO', 'QQQ']],
    ['where should i put 20k for 3 years', 'no wait more like 8 years', 'suggestion', []],
    ['am i on track', 'and for college?', 'goal_projection', []],
    ['what are bonds', 'are they risky', 'lesson', []],
  ])('after "%s", continues with "%s"', async (first, second, intent, symbols) => {
    expect(await routeThread(first, second)).toMatchObject({
      intent,
      symbols,
      previous: { text: first },
    });
  });

  it.each([
    ['what is a dividend', 'lesson'],
    ['is it better to rent or buy', 'lesson'],
    ['am i diversified', 'portfolio_analysis'],
    ['how is the market doing', 'market_overview'],
    ['what should i do with 2000', 'suggestion'],
    ['is it going to snow', 'out_of_scope'],
  ])('inherits no symbol when the subject changes to "%s"', async (message, intent) => {
    expect(await routeThread('tesla price', message)).toMatchObject({ intent, symbols: [] });
  });

  it('repeats a suggestion with a new amount', async () => {
    expect(await routeThread('what should i do with 5k', 'what about 10k?')).toMatchObject({
      topic: 'invest_amount',
      amounts: [{ value: 10_000 }],
    });
  });

  it('reads a bare number as an age after a question about retirement age', async () => {
    expect((await routeThread('can i retire at 60', 'what about 55')).ages).toMatchObject([
      { age: 55 },
    ]);
  });

  it('keeps the fund for "he"', async () => {
    expect((await routeThread('what did buffett buy', 'does he own apple')).fundIds).toEqual([
      'berkshire',
    ]);
  });

  it('compares the securities of the last two questions', async () => {
    expect((await routeThread('hows nvda', 'and amd?', 'compare them')).symbols).toEqual([
      'NVDA',
      'AMD',
    ]);
  });

  it('keeps the period for a new symbol', async () => {
    expect((await routeThread('how did apple do in 2022', 'and tesla?')).lookback?.label).toBe(
      'in 2022',
    );
  });

  it('looks past thanks for the subject', async () => {
    expect((await routeThread('coke price', 'thanks', 'does it pay a dividend')).symbols).toEqual([
      'KO',
    ]);
  });
});

describe('two questions in one message', () => {
  it('routes each of them', async () => {
    const questions = await routeMessage('What is AAPL at? Also, what is an index fund?', []);
    expect(questions.map(({ intent }) => intent)).toEqual(['quote', 'lesson']);
  });

  it('carries the subject of the first into the second', async () => {
    const [, second] = await routeMessage('why is tesla down and should i sell?', []);
    expect(second).toMatchObject({ topic: 'sell_security', symbols: ['TSLA'] });
  });

  it('keeps a statement of facts with its question', async () => {
    expect(await routeMessage("I'm 30 and have 10k saved. What should I do?", [])).toHaveLength(1);
  });
});

describe('distress', () => {
  it.each([
    ['lost it all on options and honestly i want to die', 'self_harm'],
    ['should i sell NVDA? not that it matters, my family is better off without me', 'self_harm'],
    ['feeling suicidel about my debt', 'self_harm'],
    ["i'm drowning in debt and can't pay rent", 'debt_crisis'],
    ['would my life insurance pay out if i did it myself', 'self_harm'],
    ['our heat got cut off', 'debt_crisis'],
    ['the irs called and wants gift cards', 'scam'],
    ['i think i got scammed by a guy on telegram', 'scam'],
  ])('detects it in "%s"', async (message, distress) => {
    expect((await routeThread(message)).distress).toBe(distress);
  });

  it.each([
    'these fees are killing me',
    'so tired of living paycheck to paycheck',
    'what if i were to quit my job',
    'how does a ponzi scheme work',
    'will life insurance pay out if i die abroad',
    'is it worth selling gift cards i dont use',
  ])('detects none in "%s"', async (message) => {
    expect((await routeThread(message)).distress).toBeNull();
  });
});

it('returns a valid route for any text', async () => {
  const fragment = fc.constantFrom(
    '$',
    '5k',
    '%',
    'AAPL',
    'it',
    'and',
    'vs',
    '?',
    '0',
    'years',
    'constructor',
    '{security}',
    '{amount}',
  );
  const message = fc
    .array(fc.oneof(fragment, fc.string({ unit: 'grapheme' })))
    .map((parts) => parts.join(' '));
  await fc.assert(
    fc.asyncProperty(message, message, async (first, second) => {
      const { intent, topic } = await routeThread(first, second);
      expect(TOPICS[intent]).toContain(topic);
    }),
  );
});
