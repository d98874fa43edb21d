import { describe, expect, it } from 'vitest';

import { askCoach } from '../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

// Every expected value is worked out from the rules in docs/planning.md, not from the planner.

const server = await setUpTestServer();
const YEAR = server.clock.now().getUTCFullYear();
const RISK_ANSWERS = {
  conservative: [3, 2, 2, 2, 2],
  balanced: [3, 3, 2, 2, 2],
  aggressive: [4, 4, 4, 4, 3],
};
const FUNDED = { monthly_expenses: '2000', emergency_savings: '6000', debts: [] };

for (const symbol of ['VTI', 'VOO', 'VXUS', 'BND', 'AAPL']) {
  server.marketData.setQuote(symbol, { price: 100, prev_close: 100 });
}

/** `holdings` has dollar values. Every share is priced at $100 and cost $80. */
async function createInvestor({
  band = 'balanced',
  goals = ['retirement'],
  horizonYears = 25,
  situation = {},
  holdings = {},
} = {}) {
  const user = await server.createUser({
    goals,
    horizon_years: horizonYears,
    risk_answers: RISK_ANSWERS[band],
  });
  await user.put('/profile/situation', { ...FUNDED, ...situation });
  for (const [symbol, value] of Object.entries(holdings)) {
    await user.post('/holdings', { symbol, quantity: value / 100, avg_cost: 80 });
  }
  return user;
}

async function getAnswer(options, question = 'What should I do with $10,000?') {
  const { text, message } = await askCoach(await createInvestor(options), question);
  return { text, card: message.cards[0] };
}

async function listSteps(options, question?) {
  const { card } = await getAnswer(options, question);
  return card.steps.map(({ action, symbol, amount }) =>
    [action, symbol, amount].filter(Boolean).join(' '),
  );
}

function createDebt(balance, apr_pct, type = 'credit_card') {
  return { type, balance: String(balance), apr_pct };
}

describe('funding order', () => {
  it('runs from the first month through the match, debts by APR and savings to purchases', async () => {
    const situation = {
      emergency_savings: '500',
      has_unclaimed_employer_match: true,
      debts: [
        createDebt(1000, 8, 'car_loan'),
        createDebt(9000, 7.99, 'student_loan'),
        createDebt(1500, 24),
      ],
    };
    expect(await listSteps({ situation })).toEqual([
      'save_cash 1500',
      'claim_employer_match',
      'repay_debt 1500',
      'repay_debt 1000',
      'save_cash 4000',
      'buy VTI 900',
      'buy VXUS 600',
      'buy BND 500',
    ]);
  });

  it('saves six months with variable income', async () => {
    expect((await listSteps({ situation: { has_variable_income: true } }))[0]).toBe(
      'save_cash 6000',
    );
  });

  it.each([
    [null, 'buy VTI 4500'],
    ['0', 'save_cash 6000'],
  ])('tells unknown savings from none: %j', async (emergency_savings, expected) => {
    expect((await listSteps({ situation: { emergency_savings } }))[0]).toBe(expected);
  });
});

describe('target allocation', () => {
  it.each([
    ['house', 2, 'aggressive', [0, 0, 0, 100]],
    ['growth', 2, 'aggressive', [0, 0, 0, 100]],
    ['house', 3, 'conservative', [15, 5, 50, 30]],
    ['education', 4, 'aggressive', [15, 5, 50, 30]],
    ['other', 5, 'balanced', [30, 10, 50, 10]],
    ['house', 6, 'aggressive', [30, 10, 50, 10]],
    ['house', 7, 'balanced', [45, 15, 35, 5]],
    ['house', 7, 'conservative', [30, 10, 50, 10]],
    ['education', 9, 'aggressive', [45, 15, 35, 5]],
    ['education', 10, 'aggressive', [60, 20, 15, 5]],
    ['education', 10, 'balanced', [45, 15, 35, 5]],
    ['growth', 14, 'aggressive', [60, 20, 15, 5]],
    ['growth', 15, 'aggressive', [70, 25, 0, 5]],
    ['growth', 50, 'conservative', [30, 10, 50, 10]],
    ['retirement', 1, 'conservative', [18.6, 12.4, 69, 0]],
    ['income', 2, 'aggressive', [32.4, 21.6, 46, 0]],
    ['retirement', 5, 'balanced', [30, 20, 50, 0]],
    ['retirement', 10, 'conservative', [24, 16, 60, 0]],
    ['retirement', 12, 'balanced', [37.2, 24.8, 38, 0]],
    ['retirement', 15, 'aggressive', [48, 32, 20, 0]],
    ['retirement', 20, 'balanced', [42, 28, 30, 0]],
    ['retirement', 25, 'conservative', [33, 22, 45, 0]],
    ['retirement', 50, 'aggressive', [54, 36, 10, 0]],
  ])('%s in %i years, %s', async (goal, horizonYears, band, expected) => {
    const { card } = await getAnswer({ goals: [goal], horizonYears, band });
    expect(Object.values(card.target_allocation)).toEqual(
      expected.map((pct) => expect.closeTo(pct)),
    );
  });

  it('weights several goals by the dollars assigned, nearest first', async () => {
    const situation = { goal_targets: { house: { target_amount: '4000', target_year: YEAR + 2 } } };
    const { card } = await getAnswer({ goals: ['retirement', 'house'], situation });
    // $4,000 in cash, and $6,000 at 45/30/25.
    expect(card.target_allocation).toEqual({
      us_stocks: 27,
      international_stocks: 18,
      bonds: 15,
      cash: 40,
    });
  });

  it('assigns nothing to a house without a year', async () => {
    const { card } = await getAnswer({ goals: ['retirement', 'house'] });
    expect(card.target_allocation).toEqual({
      us_stocks: 45,
      international_stocks: 30,
      bonds: 25,
      cash: 0,
    });
  });
});

describe('purchases', () => {
  it.each([
    ['$20', ['buy VTI 20']],
    ['$2 million', ['buy VTI 900000', 'buy VXUS 600000', 'buy BND 500000']],
  ])('invests %s for an empty portfolio', async (amount, expected) => {
    expect(await listSteps({}, `What should I do with ${amount}?`)).toEqual(expected);
  });

  it('buys the largest shortfall in a held fund, with shares, fee and an equivalent', async () => {
    const { card } = await getAnswer({ holdings: { VOO: 10_000, VXUS: 30_000, BND: 25_000 } });
    expect(card.steps).toMatchObject([
      {
        symbol: 'VOO',
        amount: '10000',
        share_count: '100',
        expense_ratio_pct: 0.03,
        alternative_symbol: expect.any(String),
      },
    ]);
  });

  it('adds a dividend fund for an income goal', async () => {
    expect(await listSteps({ goals: ['income'] })).toContain('buy SCHD 2250');
  });

  it.each([
    ['retirement', /IRA.*401\(k\)/],
    ['education', /529/],
  ])('names the account for %s', async (goal, expected) => {
    expect((await getAnswer({ goals: [goal] })).card.account_note).toMatch(expected);
  });

  it('gives the loss in a bad year', async () => {
    // 7,500 × 36.6% − 2,500 × 20.1%
    expect((await getAnswer({})).text).toContain('could lose about $2,240');
  });
});

describe('rebalancing', () => {
  const DRIFTED = { VTI: 50_000, VXUS: 30_000, BND: 20_000 };

  it.each([
    ['nothing at 4.9 points', { holdings: { VTI: 49_900, VXUS: 30_000, BND: 20_100 } }, []],
    ['at 5 points', { holdings: DRIFTED }, ['sell VTI 5000', 'buy BND 5000']],
    [
      'with contributions first',
      { holdings: DRIFTED, situation: { monthly_contribution: '500' } },
      ['buy BND 500'],
    ],
  ])('trades %s', async (_name, options, expected) => {
    expect(await listSteps(options, 'How do I rebalance?')).toEqual(expected);
  });
});

it.each([
  ['conservative', '$3,000'],
  ['balanced', '$5,000'],
  ['aggressive', '$10,000'],
])('limits one stock in a %s $100,000 portfolio to %s', async (band, expected) => {
  const { text } = await getAnswer({ band, holdings: { VTI: 100_000 } }, 'Should I buy AAPL?');
  expect(text).toContain(`up to about ${expected} in AAPL`);
});

it('reaches an 80% success probability at the required contribution', async () => {
  const user = await createInvestor({
    situation: { goal_targets: { retirement: { target_amount: '500000' } } },
  });
  const [{ required_contribution }] = (await user.get('/plan')).body.goals;
  await user.put('/profile/situation', { monthly_contribution: required_contribution });
  expect((await user.get('/plan')).body.goals[0].scenario.success_probability_pct).toBeCloseTo(
    80,
    0,
  );
});
