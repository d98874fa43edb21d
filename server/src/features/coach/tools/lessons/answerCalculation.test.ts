import { expect, test } from 'vitest';

import { askCoach, getDirectAnswer } from '../../../../../../test/support/coachClient';
import { answerRoutedThread } from '../../../../../../test/support/routedThread';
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
  ['adding 250 monthly to my 15,000 for 10 years at 5%', '$63,526'],
  ['i make 80k and save 15% for 30 years at 7%', '$1,219,971'],
  ['i put in 500 a month and my employer adds 250 a month for 30 years', '$750 a month'],
  ['what would $50 a week be worth in 30 years', '$50 a week at 7% becomes $264,327'],
  ['what will i have if i save 400 a month for 3 years no interest', '$14,400'],
  ['how much interest does 25k make per month at 4%', 'earns about $83.33 a month'],
  ['5k in a 6 month cd at 5%', 'earns $123'],
  ['simple interest on 5000 at 4% for 3 years', 'is $600'],
  ['what does maxing out my roth ira grow to in 30 years at 7%', 'a month at 7%'],
  ['how much can i pull from 2.1m a year', '$84,000 a year'],
  ['balance 6700 apr 23.5 payment 260', '$260 a month clears $6,700'],
  ['how long to 10x at 10%', '24.2 years'],
  ['need 5000 in 18 months how much a week', '$64.10 a week'],
  ['is 300 a month enough for 100k in 15 years', 'short of your $100,000 goal'],
  ['200 vs 300 a month on a 6000 card at 21%', '$200 a month clears $6,000'],
  ['car is 32k, trade in 7k, 5 years at 6%', '$483.32'],
  ['how much house can i afford on 90k salary', '$261,048'],
  ['How much house can I afford on $90,000 a year?', '$261,048'],
  ['how much a week to save 3000 by december', '$3,000 in 11 months'],
  ['what does a 0.75 vs 0.04 expense ratio cost on 60k over 35 years', '$131,467'],
  ['what is the payment if i refinance 310k from 7.4% to 6.1%', 'saves $268 a month'],
  ['1200 is what percent of 5200', '23.1%'],
  ['i earn 4% and inflation is 3% whats my real return', 'about 1% a year'],
  ['rent 1500 food 500 car 400 how much emergency fund', '$7,200'],
  ['can i retire with 800k spending 45k a year', 'Drawing $45,000 a year, $800,000'],
  ['is withdrawing 50k a year from 900k safe', 'above the usual 4% guide'],
  [
    'i want 5000 a month in retirement and get 2000 from social security how much do i need',
    '$900,000',
  ],
  ['stock pays 2 dollars a year and costs 50 whats the yield', 'a yield of 4%'],

  ['bought 40 shares at 25 now 31 whats my profit', '$240 on 40 shares'],
  ['bought 10 shares at 100 and 10 more at 80 whats my average cost', '$90 a share'],
  ['my employer matches 50% up to 6% and i make 70k how much is the match', '$2,100 a year'],
  ['stock is $150 and eps is $6 whats the pe', 'P/E ratio of 25.0'],
])('"%s" is answered with %s', async (question, expectedText) => {
  expect(getDirectAnswer(await askInSequence(question))).toContain(expectedText);
});

test.each([
  [['what about 10%?'], '$200 a month at 10% becomes $452,098 in 30 years.'],
  [['what about 10%?', 'and 300?'], '$300 a month at 10% becomes $678,146 in 30 years.'],
  [['what about 20 years?'], '$200 a month at 7% becomes $104,185 in 20 years.'],
  [['what about 40'], '$200 a month at 7% becomes $524,963 in 40 years.'],
  [['what about 40', 'and 6'], '$200 a month at 6% becomes $398,298 in 40 years.'],
  [
    ['with a 1% fee', 'how long to get to a million'],
    '$200 a month reaches $1,000,000 in 54 years 6 months.',
  ],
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

test('an amount past its limit is refused instead of replaced by an example', async () => {
  const { text } = await askInSequence('999999999999999 at 7% for 10 years');

  expect(text).toContain('$1 billion or less');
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

test('a figure that does not affect the result is named before the result', async () => {
  const answer = await askInSequence('monthly payment on a 320k mortgage at 6.2% with 1.5% points');

  expect(getDirectAnswer(answer)).toBe("I'm not sure where to put your 1.5%.");
});

test('a follow-up about interest leads with the interest', async () => {
  const answer = await askInSequence(
    'how long to pay off 5000 at 22% paying 200 a month',
    'how much interest is that',
  );

  expect(getDirectAnswer(answer)).toContain('$1,750 of interest');
});

test('a corrected rate does not replace the down payment', async () => {
  const answer = await answerRoutedThread(
    server,
    'calculation loan_payment | mortgage on a 450k house with 20% down',
    '+ calculation loan_payment | actually the rate is 5.9',
  );

  expect(getDirectAnswer(answer)).toContain('$360,000 at 5.9%');
});

test('a statement between two calculations keeps the earlier figures', async () => {
  const answer = await askInSequence(
    'how much to save for 25k in 3 years',
    'i already have 5k',
    'at 4%',
  );

  expect(getDirectAnswer(answer)).toBe('Set aside $507 a month to reach $25,000 in 3 years.');
});
