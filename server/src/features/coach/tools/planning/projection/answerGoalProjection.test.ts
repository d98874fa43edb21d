import { coachCardSchema } from '@keelson/core/api/coach-cards/coachCard';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { setUpPlanningConversation } from '../../../../../../../test/support/planningConversation';
import { setUpTestServer } from '../../../../../../../test/support/setUpTestServer';
import {
  createTestInvestor,
  investorOptionsArbitrary,
} from '../../../../../../../test/support/testInvestor';
import { createQuestionRouter } from '../../../understanding/questionRouter';
import { TOPICS } from '../../../understanding/topics';
import { projectQuestion } from './answerGoalProjection';

const server = await setUpTestServer();

const askRouted = setUpPlanningConversation(server);

const UNKNOWN_FACTS = { monthly_expenses: null, emergency_savings: null, debts: null };
const SITUATION = {
  birth_year: 1987,
  monthly_expenses: '3500',
  monthly_contribution: '1000',
  external_investment_value: '200000',
  goal_targets: { retirement: { target_amount: '900000' } },
};

async function askInTurn(questions: string[], situation = SITUATION) {
  const answer = await askRouted(questions, { situation: { ...UNKNOWN_FACTS, ...situation } });
  return { ...answer, projection: answer.cards[0].projection };
}

it('shows the same projection as My plan', async () => {
  const { user, projection } = await askInTurn(['on_track | Am I on track?']);
  expect((await user.get('/plan')).body.goals[0]).toMatchObject(projection);
});

it.each([
  [['retirement_age | can I retire at 60?'], { target_year: 2047 }],
  [
    ['retirement_age | can I retire at 60?', 'retirement_age | what about 62'],
    { target_year: 2049, target_amount: '900000' },
  ],
  [['retirement_age | what if i retire 5 years later'], { target_year: 2057 }],
  [
    ['contribution_change | what if I save $200 more?'],
    { scenario: { monthly_contribution: '1200' } },
  ],
  [['contribution_change | what if i stop saving'], { scenario: { monthly_contribution: '0' } }],
  [
    ['retirement_age | can I retire at 60?', 'contribution_change | What if I save $200 more?'],
    { target_year: 2047, scenario: { monthly_contribution: '1200' } },
  ],
  [['contribution_change | what if i add a 50k inheritance'], { assigned_assets: '250000' }],
  [['contribution_change | what if i got a 50k inheritance'], { assigned_assets: '250000' }],
  [
    ['future_value | what will my portfolio be worth in 10 years', 'future_value | and in 30?'],
    { target_year: 2057 },
  ],
  [
    ['time_to_goal | how long until my portfolio reaches 500k', 'time_to_goal | what about 750'],
    { target_amount: '750000' },
  ],
  [['time_to_goal | when will i have seven figures'], { target_amount: '1000000' }],
  // 5,000 × 12 ÷ 4%
  [['retirement_age | can i retire on 5000 a month'], { target_amount: '1500000' }],
  [['time_to_goal | when will i be a millionaire'], { target_amount: '1000000' }],
])('applies the changes in %j', async (questions, expected) => {
  expect((await askInTurn(questions)).projection).toMatchObject(expected);
});

it('estimates an early retirement target from spending at 3.5%', async () => {
  const { projection } = await askInTurn(['retirement_age | can I retire at 60?'], {
    ...SITUATION,
    goal_targets: {},
  });
  // 3,500 × 12 ÷ 3.5%
  expect(projection.target_amount).toBe('1200000');
});

it('gives no success probability for a goal without a target', async () => {
  const { projection } = await askInTurn(['on_track | Am I on track?'], {
    ...SITUATION,
    goal_targets: {},
  });
  expect(projection.scenario.success_probability_pct).toBeNull();
});

it('asks for the birth year when a retirement age needs it', async () => {
  const { cards } = await askInTurn(['retirement_age | can I retire at 60?'], {});
  expect(cards[1].fact).toEqual({ kind: 'birth_year' });
});

it('answers the question again once the missing fact is typed', async () => {
  expect(
    (await askInTurn(['retirement_age | can I retire at 60?', "situation_update | I'm 30"], {}))
      .projection.target_year,
  ).toBe(2057);
});

it('returns valid cards and no missing figure for generated users', async () => {
  const { routeMessage } = createQuestionRouter({ ...server.dependencies, ...server.services });
  const [question] = await routeMessage('Am I on track?', []);
  fc.assert(
    fc.property(
      investorOptionsArbitrary,
      fc.constantFrom(...TOPICS.goal_projection),
      (options, topic) => {
        const { text, cards } = projectQuestion(
          { ...question, topic },
          { investor: createTestInvestor(options), history: [] },
        );
        expect(coachCardSchema.array().safeParse(cards).error).toBeUndefined();
        expect(text).not.toMatch(/NaN|undefined|null|false|—/);
      },
    ),
  );
});
