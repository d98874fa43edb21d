import { beforeEach, describe, expect, test } from 'vitest';

import { askCoach } from '../support/coachClient';
import { setUpTestServer } from '../support/setUpTestServer';

const UNFORMATTED_VALUE_PATTERN = /NaN|Infinity|∞|undefined|\de[+-]\d/;
const FIGURES = ['0', '-5', '0.0000001', '99999', '1e308', '9'.repeat(25), '9'.repeat(400)];
const QUESTION_TEMPLATES = [
  'What should I do with $#?',
  'What will $# grow to in 30 years at 7%?',
  'What will $1000 grow to in # years at 7%?',
  'What will $1000 grow to in 30 years at #%?',
  'How long to pay off $# at #% paying $# a month?',
  'Can I retire at # with $#?',
  'What if I save $# a month?',
  'What if the market drops #%?',
  'Should I buy # shares of NVDA?',
  'How did AAPL do over the last # years?',
  'Is #% a high expense ratio?',
  'I owe $# at #%, what should I do with $500?',
];
const PERSONAL_QUESTIONS = [
  'How risky is my portfolio?',
  'How am I doing against the market?',
  'What should I do with $500?',
  'Should I rebalance?',
  'Am I on track to retire?',
];

const server = await setUpTestServer();

beforeEach(() => server.queryRows('delete from coach_usage'));

async function createUserWithAmounts({ quantity, amount }) {
  const user = await server.createUser();
  const responses = [
    await user.post('/holdings', { symbol: 'NVDA', quantity, avg_cost: '0.000001' }),
    await user.post('/holdings', { symbol: 'BND', quantity, avg_cost: '1000000000' }),
    await user.put('/profile/situation', {
      monthly_income: amount,
      monthly_expenses: amount,
      emergency_savings: amount,
      monthly_contribution: amount,
      external_investment_value: amount,
      debts: [{ type: 'credit_card', balance: amount, apr_pct: '99' }],
      goal_targets: { retirement: { target_amount: amount } },
    }),
  ];
  expect(responses.filter(({ status }) => status !== 200).map(({ body }) => body)).toEqual([]);
  return user;
}

test.each(QUESTION_TEMPLATES)('answers "%s" for any figure', async (template) => {
  const user = await createUserWithAmounts({ quantity: '10', amount: '1000' });
  const texts = [];

  for (const figure of FIGURES) {
    texts.push((await askCoach(user, template.replaceAll('#', figure))).text);
  }

  expect(texts.filter((text) => UNFORMATTED_VALUE_PATTERN.test(text))).toEqual([]);
});

describe.each([
  { size: 'smallest', quantity: '0.000001', amount: '0.01' },
  { size: 'largest', quantity: '1000000000', amount: '1000000000' },
])('with the $size amounts that can be stored', (amounts) => {
  test.each(['/portfolios', '/portfolio-analysis', '/plan'])('serves GET %s', async (path) => {
    const user = await createUserWithAmounts(amounts);

    expect((await user.get(path)).status).toBe(200);
  });

  test.each(PERSONAL_QUESTIONS)('answers "%s"', async (question) => {
    const user = await createUserWithAmounts(amounts);

    expect((await askCoach(user, question)).text).not.toMatch(UNFORMATTED_VALUE_PATTERN);
  });
});
