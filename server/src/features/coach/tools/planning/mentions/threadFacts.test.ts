import { describe, expect, it } from 'vitest';

import { askCoach } from '../../../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../../../test/support/setUpTestServer';
import { createTestInvestor } from '../../../../../../../test/support/testInvestor';
import { createQuestionRouter } from '../../../understanding/questionRouter';
import { applyThreadFacts, extractFacts } from './threadFacts';

const server = await setUpTestServer();
const { routeMessage } = createQuestionRouter({ ...server.dependencies, ...server.services });

const CARD = { type: 'credit_card', balance: '1200', apr_pct: 19 };
const MORTGAGE = { type: 'mortgage', balance: '200000', apr_pct: 3 };

async function getThreadSituation(texts: string[], situation = {}) {
  const questions = [];
  for (const text of texts) questions.push(...(await routeMessage(text, questions)));
  return applyThreadFacts(createTestInvestor({ situation }), questions).situation;
}

describe('extractFacts', () => {
  it.each([
    ['I owe 4k at 22%', { debts: [{ type: 'other', balance: '4000', apr_pct: 22 }] }],
    [
      'I owe 3k on my card at 25% and 12k in student loans at 5%',
      {
        debts: [
          { type: 'credit_card', balance: '3000', apr_pct: 25 },
          { type: 'student_loan', balance: '12000', apr_pct: 5 },
        ],
      },
    ],
    [
      'I have $3,000 on a 24% card, what should I do with $500?',
      { debts: [{ type: 'credit_card', balance: '3000', apr_pct: 24 }] },
    ],
    ['I have no debt', { debts: [] }],
    [
      'i make 60k a year and spend 3000 a month',
      { monthly_income: '5000', monthly_expenses: '3000' },
    ],
    [
      "I'm a freelancer with 6k in my emergency fund",
      { has_variable_income: true, emergency_savings: '6000' },
    ],

    [
      'I need 30k for a house in 2 years, where should I put 10k?',
      { goal_targets: { house: { target_amount: '30000', target_year: 2029 } } },
    ],
  ])('reads "%s"', async (text, expected) => {
    const [question] = await routeMessage(text, []);
    expect(extractFacts(question, createTestInvestor())).toEqual(expected);
  });

  it.each([
    'What should I do with $5,000?',
    'how should I invest 50 a week',
    'should I put $500 on my card or invest it?',
    'my friend has 4k in card debt, what should I tell him',
    'How long to pay off a $3,000 loan at 24%?',
    'I owe $9,000,000,000 at 5%',
  ])('finds no fact in "%s"', async (text) => {
    const [question] = await routeMessage(text, []);
    expect(extractFacts(question, createTestInvestor())).toEqual({});
  });
});

describe('applyThreadFacts', () => {
  it('replaces the balance of the matching debt and keeps its rate and the other debts', async () => {
    const { debts } = await getThreadSituation(['I owe 4k on my card'], {
      debts: [CARD, MORTGAGE],
    });
    expect(debts).toEqual([{ ...CARD, balance: '4000' }, MORTGAGE]);
  });

  it('removes a debt that was paid off', async () => {
    const { debts } = await getThreadSituation(['I paid off my card'], { debts: [CARD, MORTGAGE] });
    expect(debts).toEqual([MORTGAGE]);
  });

  it('applies a corrected rate to the debt that was just typed', async () => {
    const { debts } = await getThreadSituation([
      'I owe 4k on my card',
      'my card rate is actually 6%',
    ]);
    expect(debts).toEqual([{ type: 'credit_card', balance: '4000', apr_pct: 6 }]);
  });

  it('drops the facts of an earlier "what if"', async () => {
    const { debts } = await getThreadSituation([
      'what if I had 4k in card debt, what should I do?',
      'What should I do with $500?',
    ]);
    expect(debts).toBeNull();
  });
});

describe('a typed debt in the chat', () => {
  async function typeDebt() {
    const user = await server.createUser();
    return { user, ...(await askCoach(user, 'I owe 4k at 22%')) };
  }

  it('changes later answers in that thread', async () => {
    const { user, threadId } = await typeDebt();
    const { message } = await askCoach(user, 'What should I do with $500?', { threadId });
    expect(message.cards[0].steps).toMatchObject([{ action: 'repay_debt', amount: '500' }]);
  });

  it('does not change another thread', async () => {
    const { message } = await askCoach((await typeDebt()).user, 'What should I do with $500?');
    expect(message.cards[0].steps[0].action).toBe('buy');
  });

  it('comes with an offer whose facts the situation route accepts', async () => {
    const { user, message } = await typeDebt();
    const { facts } = message.cards.find((card) => card.type === 'typed_facts');
    expect((await user.put('/profile/situation', facts)).body.debts).toEqual([
      { type: 'other', balance: '4000', apr_pct: 22 },
    ]);
  });
});
