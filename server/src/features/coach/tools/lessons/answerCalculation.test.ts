import { expect, test } from 'vitest';

import { askCoach } from '../../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

/** Sends `questions` in one thread of a new user and returns the last answer. */
async function askInSequence(...questions) {
  const user = await server.createUser();
  let answer;
  for (const question of questions)
    answer = await askCoach(user, question, { threadId: answer?.threadId });
  return answer;
}

const getDirectAnswer = ({ text }) => text.split('**')[1];

test.each([
  ['if i invest 200 a month at 7% for 30 years how much will i have', '$243,994'],
  ['10k at 8% for 20 yrs', '$46,610'],
  ['how much is 1000 at 5% compounded daily for 3 years', '$1,162'],
  ['500 a month at 8% from age 25 to age 65', '$1,745,504'],
  ['how much interest would 20k earn in a 4% savings account in 1 year', 'earns $800'],
  ['how much do i need to save each month to have 20k in 3 years', '$556 a month'],
  ['i have 5k and want 50k in 6 yrs at 4%, monthly amount?', '$537 a month'],
  ['how long to save 10k at 400 a month', '2 years 1 month'],
  ['how much do i need to invest today to have 100k in 10 years at 6%', '$55,839'],
  ['how long to pay off 3000 at 24% paying 300 a month', '1 year'],
  ['3000 on a card at 24%, paying 50 a month', 'would never clear'],
  ['mortgage payment on 400k house with 20% down at 6.5%', '$2,022.62'],
  ['monthly payment for a 28k car loan 60 months 5.9%', '$540.02'],
  ['payment on a 12000 loan at 0% for 2 years', '$500 a month'],
  ['how much house can i afford with 2000 a month at 6% for 30 yrs', '$333,583'],
  ['0.75% vs 0.03% expense ratio on 50k for 25 years at 8%', '$52,378'],
  ['what will 100k be worth in 20 years with 3% inflation', '$55,368'],
  ['4 month emergency fund if my bills are 2500 a month', '$10,000'],
  ['how much can i withdraw from 800k in retirement', '$32,000 a year'],
  ['how much do i need to retire on 60k a year with the 4% rule', '$1,500,000'],
  ['how much dividend income from 50k at 3.5% yield', '$1,750 a year'],
  ['how much do i need invested to make 1000 a month in dividends', '$400,000'],
  ['what is my percent gain from 80 to 100', 'a gain of 25%'],
  ['10k grew to 15k in 5 years, what is the annual return', '8.4% a year'],
  ['bought at 80 now at 50 how much to break even', 'a gain of 60%'],
  ['how long to double money at 6%', '11.9 years'],
  ['what is 15% of 2400', '$360'],
  ['turn 10k into 100k at 10% how long', '24 years 2 months'],
  ['what rate do i need to turn 10k into 50k in 10 years', '17.5% a year'],
  ['i owe 12k at 18% and 4k at 24%, paying 600 a month, how long', '$16,000 at 19.5%'],
  ['total interest on a 300k 30 yr mortgage at 7%', '$418,527'],
  ['what does a 4% yield pay on 25000 per month', '$83.33 a month'],
  ['what does a 0.5% expense ratio cost on 20000', '$100 in the first year'],
])('"%s" is answered with %s', async (question, expectedText) => {
  expect(getDirectAnswer(await askInSequence(question))).toContain(expectedText);
});

test.each([
  [['what about 10%?'], '$200 a month at 10% becomes $452,098 in 30 years.'],
  [['what about 10%?', 'and 300?'], '$300 a month at 10% becomes $678,146 in 30 years.'],
  [['what about 20 years?'], '$200 a month at 7% becomes $104,185 in 20 years.'],
])('the follow-ups %j keep the other inputs', async (followUps, expectedAnswer) => {
  const answer = await askInSequence('$200 a month at 7% for 30 years', ...followUps);

  expect(getDirectAnswer(answer)).toBe(expectedAnswer);
});

test('a follow-up says how much the result changed', async () => {
  const { text } = await askInSequence('$200 a month at 7% for 30 years', 'what about 10%?');

  expect(text).toContain('$208,104 more at the end than before');
});

test('a follow-up with a term asks for the payment instead of the time', async () => {
  const answer = await askInSequence(
    'how long to pay off 3000 at 24% paying 90 a month',
    'and to be done in 2 years?',
  );

  expect(getDirectAnswer(answer)).toContain('$158.61 a month');
});

test('the answer states each default that it assumed', async () => {
  const { text } = await askInSequence('monthly payment on a 300k mortgage');

  expect(text).toContain('I assumed a rate of 6.5% and 30 years to repay.');
});

test('the calculator card starts from the typed figures', async () => {
  const { message } = await askInSequence(
    'start with $5,000, add 100 a month, 6 percent, 15 years',
  );

  expect(message.cards[0]).toMatchObject({
    calculator: 'compound_growth',
    inputs: { amount: 5_000, monthly_amount: 100, return_pct: 6, years: 15 },
  });
});

test('a stored debt supplies the figures that the question leaves out', async () => {
  const user = await server.createUser();
  await user.put('/profile/situation', {
    debts: [{ type: 'credit_card', balance: '3000', apr_pct: 24 }],
  });

  const answer = await askCoach(user, 'how long to pay off my card paying 90 a month');

  expect(getDirectAnswer(answer)).toBe('$90 a month clears $3,000 at 24% in 4 years 8 months.');
});

test('an input past its limit is refused with the limit', async () => {
  const { text } = await askInSequence('10000 at 7% for 500 years');

  expect(text).toContain('1 month to 100 years');
});

test('"A vs B" computes both and their difference', async () => {
  const { text } = await askInSequence('250000 mortgage 30 year vs 15 year at 6%');

  expect(text).toMatch(/\$1,498\.88.*\$2,109\.64.*\$159,859 less in interest/);
});

test("a dividend question about a security uses the security's yield", async () => {
  server.marketData.setQuote('SCHD', { price: 50 });
  server.marketData.setDividends('SCHD', { '2026-06-15': 1, '2026-12-15': 1 });

  const answer = await askInSequence('how much would 10k in SCHD pay in dividends');

  expect(answer.text).toContain('$400 a year');
});
