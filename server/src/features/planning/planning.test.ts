import { UNKNOWN_SITUATION } from '@keelson/core/planning/situation';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

const CARD = { type: 'credit_card', balance: '3000.5', apr_pct: 24.99 };
const SITUATION = {
  birth_year: 1990,
  country: 'US',
  experience_level: 'beginner',
  monthly_income: '4000',
  has_variable_income: false,
  monthly_expenses: '2500',
  emergency_savings: '0',
  debts: [CARD, { type: 'mortgage', balance: '200000', apr_pct: 3 }],
  has_unclaimed_employer_match: true,
  monthly_contribution: '300',
  external_investment_value: '12000',
  goal_targets: { retirement: { target_amount: '900000', target_year: 2055 } },
};

async function saveInTurn(...updates) {
  const user = await server.createUser();
  const responses = [];
  for (const update of updates) responses.push(await user.put('/profile/situation', update));
  return {
    user,
    response: responses.at(-1),
    situation: (await user.get('/profile/situation')).body,
  };
}

describe('/profile/situation', () => {
  it('starts with every fact unknown', async () => {
    expect((await saveInTurn()).situation).toEqual(UNKNOWN_SITUATION);
  });

  it('returns what was saved', async () => {
    expect((await saveInTurn(SITUATION)).response.body).toEqual(SITUATION);
  });

  it('accepts amounts as JSON numbers', async () => {
    expect((await saveInTurn({ monthly_expenses: 2500.25 })).situation.monthly_expenses).toBe(
      '2500.25',
    );
  });

  it('keeps the fields that an update omits', async () => {
    const { situation } = await saveInTurn(SITUATION, {
      goal_targets: { retirement: { target_year: 2060 } },
    });
    expect(situation).toEqual({
      ...SITUATION,
      goal_targets: { retirement: { target_amount: '900000', target_year: 2060 } },
    });
  });

  it.each([[null], [[]]])('stores debts of %j as given', async (debts) => {
    expect((await saveInTurn(SITUATION, { debts })).situation.debts).toEqual(debts);
  });

  it('adds a goal with a target to the profile', async () => {
    const { user } = await saveInTurn({
      goal_targets: { house: { target_year: 2030 }, retirement: { target_year: 2060 } },
    });
    expect((await user.get('/profile')).body.goals).toEqual(['retirement', 'house']);
  });

  it('keeps one list of debts after concurrent updates', async () => {
    const user = await server.createUser();
    await Promise.all(
      Array.from({ length: 5 }, () => user.put('/profile/situation', { debts: [CARD] })),
    );
    expect((await user.get('/profile/situation')).body.debts).toEqual([CARD]);
  });

  it("does not show another user's situation", async () => {
    await saveInTurn(SITUATION);
    expect((await saveInTurn({ debts: [] })).situation).toEqual({
      ...UNKNOWN_SITUATION,
      debts: [],
    });
  });

  it.each([
    ['monthly_income', { monthly_income: '-1' }],
    ['emergency_savings', { emergency_savings: '1000000001' }],
    ['monthly_expenses', { monthly_expenses: 'lots' }],
    ['birth_year', { birth_year: 2090 }],
    ['debts.0.apr_pct', { debts: [{ ...CARD, apr_pct: -1 }] }],
    ['debts', { debts: Array(21).fill(CARD) }],
    ['goal_targets.house.target_year', { goal_targets: { house: { target_year: 2020 } } }],
  ])('rejects an invalid %s and keeps the stored situation', async (field, update) => {
    const { response, situation } = await saveInTurn(SITUATION, update);
    expect([response.status, Object.keys(response.body.fields), situation]).toEqual([
      400,
      [field],
      SITUATION,
    ]);
  });
});

describe('/plan', () => {
  it('gives a user with no data a target and a goal without a probability', async () => {
    const { user } = await saveInTurn();
    expect((await user.get('/plan')).body).toMatchObject({
      current_allocation: null,
      target_allocation: { us_stocks: 45, international_stocks: 30, bonds: 25, cash: 0 },
      goals: [
        { goal: 'retirement', target_year: 2052, scenario: { success_probability_pct: null } },
      ],
    });
  });

  it('gives the same plan for the same inputs', async () => {
    const [first, second] = [await saveInTurn(SITUATION), await saveInTurn(SITUATION)];
    expect((await first.user.get('/plan')).body.goals).toEqual(
      (await second.user.get('/plan')).body.goals,
    );
  });

  it('is 404 before onboarding', async () => {
    expect((await (await server.signIn()).get('/plan')).status).toBe(404);
  });

  it('updates the top recommendation right after an edit', async () => {
    const { user } = await saveInTurn();
    await user.get('/plan/top-recommendation');
    await user.put('/profile/situation', { debts: [CARD] });
    expect((await user.get('/plan/top-recommendation')).body.title).toBe('Pay off your card');
  });
});

it('loadInvestor returns no name, handle, ID or note', async () => {
  const user = await server.createUser({ display_name: 'Zebulon' });
  await user.post('/holdings', {
    symbol: 'AAPL',
    quantity: '1',
    avg_cost: '1',
    note: 'Zebulon’s note',
  });
  const investor = await server.services.planning.loadInvestor(user.id);
  expect(JSON.stringify(investor)).not.toMatch(/zebulon|[0-9a-f]{8}-[0-9a-f]{4}-/i);
});
