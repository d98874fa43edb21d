import { coachCardSchema } from '@keelson/core/api/coach-cards/coachCard';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { askCoach } from '../../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';
import {
  createTestInvestor,
  investorOptionsArbitrary,
} from '../../../../../../test/support/testInvestor';
import { createQuestionRouter } from '../../understanding/questionRouter';
import { TOPICS } from '../../understanding/topics';
import { answerSuggestion } from './answerSuggestion';

const server = await setUpTestServer({ isSeeded: true });
const { routeMessage } = createQuestionRouter({ ...server.dependencies, ...server.services });

async function askAs(login: string, question: string, options?) {
  const user = login === 'new' ? await server.createUser() : await server.signIn(login);
  const { text, message } = await askCoach(user, question, options);
  return { text, cards: message.cards };
}

describe('every topic, for generated users', async () => {
  const [question] = await routeMessage('What should I do?', []);

  function assertForAllAnswers(assertAnswer) {
    return fc.assert(
      fc.asyncProperty(
        investorOptionsArbitrary,
        fc.constantFrom(...TOPICS.suggestion),
        async (options, topic) => {
          const investor = createTestInvestor(options);
          const symbols = topic.endsWith('_security') ? ['NVDA'] : [];
          const context = { ...server.services, now: server.clock.now(), investor, history: [] };
          assertAnswer(
            await answerSuggestion({ ...question, intent: 'suggestion', topic, symbols }, context),
            investor,
          );
        },
      ),
    );
  }

  it('names the risk band and every goal', () =>
    assertForAllAnswers(({ text }, { profile }) => {
      const names = [profile.risk_band, ...profile.goals.map((goal) => GOAL_PHRASES[goal])];
      expect(names.filter((name) => !text.includes(name))).toEqual([]);
    }));

  it('gives the loss in a bad year in dollars', () =>
    assertForAllAnswers(({ text }) => expect(text).toMatch(/bad year.*\$\d|\$\d.*bad year/)));

  it('stays within 115 words', () =>
    assertForAllAnswers(({ text }) =>
      expect(text.split(/\s+/).length, text).toBeLessThanOrEqual(115),
    ));

  it('prints no missing figure', () =>
    assertForAllAnswers(({ text }) => expect(text).not.toMatch(/NaN|undefined|null|false|—/)));

  it('returns valid cards', () =>
    assertForAllAnswers(({ cards }) =>
      expect(coachCardSchema.array().min(1).safeParse(cards).error).toBeUndefined(),
    ));
});

describe('money questions', () => {
  it("sends a beginner's $500 to their 24% card", async () => {
    const { text } = await askAs('beginner', 'what should i do with $500');
    expect(text).toMatch(
      /^\*\*Put it on your card\.\*\*.*\$60 a month.*\$120 a year.*three months/,
    );
  });

  it('splits $5,000 between the card, savings and a purchase', async () => {
    const { cards } = await askAs('mid-career', 'I have $5,000. What should I do with it?');
    expect(cards[0].steps).toMatchObject([
      { action: 'repay_debt', amount: '1200' },
      { action: 'save_cash', amount: '800' },
      { action: 'buy', amount: '3000', symbol: 'VXUS' },
    ]);
  });

  it.each([
    '$300 a month?',
    'pay off my card or invest?',
    'build me a starter portfolio',
    'I want income',
    'how do I rebalance?',
  ])('gives a user with no data a plan card for "%s"', async (question) => {
    expect((await askAs('new', question)).cards[0].type).toBe('plan');
  });

  it('plans the amount asked about, not a debt in the same message', async () => {
    const { cards } = await askAs('new', 'I owe 4k at 22% and have 2k to invest');
    expect(cards[0].steps).toMatchObject([{ action: 'repay_debt', amount: '2000' }]);
  });

  it('keeps money that is needed soon out of stocks, whatever the stored goal', async () => {
    const { cards } = await askAs('new', 'where do i put 20k i need in 18 months');
    expect(cards[0].steps).toMatchObject([{ symbol: 'SGOV', amount: '20000' }]);
  });

  it('invests ahead of a loan under 8%', async () => {
    const { text } = await askAs('new', 'should i pay off my 3% student loan or invest');
    expect(text).toMatch(/^\*\*Invest, and pay your student loan on schedule/);
  });

  it('never invests the emergency fund', async () => {
    expect((await askAs('new', 'where should i put my emergency fund')).text).toMatch(
      /^\*\*[^*]*savings account/,
    );
  });

  it('carries the amount into a request for something safer', async () => {
    const user = await server.createUser();
    const { threadId } = await askCoach(user, 'What should I do with $20,000?');
    expect((await askCoach(user, 'something safer?', { threadId })).message.cards[0]).toMatchObject(
      { amount: '20000', target_allocation: { bonds: 45 } },
    );
  });

  it('states what it assumed', async () => {
    expect((await askAs('new', 'What should I do with $500?')).text).toContain(
      'I assumed you have no high-interest debt',
    );
  });

  it('asks inline for the most useful missing fact', async () => {
    const { cards } = await askAs('new', 'What should I do with $500?');
    expect(cards[1]).toMatchObject({ type: 'situation_prompt', fact: { kind: 'debts' } });
  });

  it('asks for the year of a house beside retirement', async () => {
    const user = await server.createUser({ goals: ['retirement', 'house'] });
    const { message } = await askCoach(user, 'What should I do with $500?');
    expect(message.cards[1].fact).toEqual({ kind: 'goal_target', goal: 'house' });
  });

  it('names no US account to a user abroad', async () => {
    const user = await server.createUser();
    await user.put('/profile/situation', { country: 'GB' });
    const { message } = await askCoach(user, 'What should I do with $500?');
    expect(message.cards[0].account_note).not.toMatch(/IRA|401/);
  });
});

describe('single securities', () => {
  it('refuses more of a stock over its limit, with the weight against the limit', async () => {
    expect((await askAs('mid-career', 'should i buy more NVDA')).text).toMatch(
      /^\*\*Not now\.\*\*.*24%.*5%/,
    );
  });

  it("weighs the valuation and tracked funds' moves", async () => {
    const [card] = (await askAs('mid-career', 'Should I buy AAPL?')).cards;
    expect([...card.points_for, ...card.points_against]).toEqual(
      expect.arrayContaining([
        expect.stringContaining('value estimate'),
        expect.stringContaining('tracked fund'),
      ]),
    );
  });

  it('declines options on a stock', async () => {
    expect((await askAs('new', 'should i buy options on tesla')).text).toMatch(
      /^\*\*I never suggest options/,
    );
  });

  it('gives the taxable gain of a suggested sale', async () => {
    expect((await askAs('mid-career', 'Should I sell NVDA?')).text).toMatch(
      /\$[\d,]+ of taxable gain/,
    );
  });

  it('gives each stock idea reasons and risks, under one size limit', async () => {
    const [card] = (await askAs('mid-career', 'Give me stock ideas')).cards;
    const points = expect.arrayContaining([expect.any(String)]);
    expect(card).toMatchObject({
      limit_pct: 5,
      ideas: Array(3).fill({ points_for: points, points_against: points }),
    });
  });
});

it('gives a principle and an offer with "Use my portfolio" off', async () => {
  const { cards } = await askAs('mid-career', 'What should I do with $5,000?', {
    usePortfolio: false,
  });
  expect(cards.map((card) => card.type)).toEqual(['portfolio_access', 'lesson']);
});

it('does not treat a broad fund as one company with "Use my portfolio" off', async () => {
  const { text } = await askAs('mid-career', 'Should I buy VTI?', { usePortfolio: false });
  expect(text).toMatch(/^\*\*A broad, low-cost fund/);
});
