import { expect, test } from 'vitest';

import { getDirectAnswer } from '../../../../../../../test/support/coachClient';
import { answerRoutedThread } from '../../../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

/** Each turn is `topic | text`. Returns the last answer. */
function calculateInThread(...turns) {
  return answerRoutedThread(
    server,
    ...turns.map((turn, index) => `${index > 0 ? '+ ' : ''}calculation ${turn}`),
  );
}

const GROWTH = 'compound_growth | 200 a month at 7% for 30 years';
const CAR_LOAN = 'loan_payment | 28k car loan at 7.9% for 60 months';
const CARD = 'debt_payoff | 12k on a card at 26% paying 400 a month';
const GOAL = 'savings_target | i need 22k in 18 months';

test.each([
  [GROWTH, 'at 10', '$200 a month at 10% becomes $452,098'],
  [GROWTH, 'bump it to 750', '$750 a month at 7%'],
  [GROWTH, 'plus 100 a month', '$300 a month at 7%'],
  [GROWTH, 'if i start 5 years later', 'in 25 years'],
  [GROWTH, 'what if i stop after 10 years', 'stopped after 10 years, becomes $139,809'],
  ['compound_growth | 50 a week for 20 years', 'make it 75', '$75 a week'],
  [CAR_LOAN, 'what if i get 5.9', '$28,000 at 5.9%'],
  [CAR_LOAN, 'for 72', 'in 6 years'],
  [CAR_LOAN, 'what if rates drop by one percent', '$28,000 at 6.9%'],
  [CARD, 'if i throw my 2k refund at it', 'An extra $2,000 now saves'],
  [CARD, 'what if i doubled that', '$800 a month clears'],
  ['compound_growth | 100k at 5% for 10 years', 'if it drops 20% first', '$80,000 at 5%'],
  [
    'safe_withdrawal | how long does 700k last if i take out 4000 a month',
    'what if the market drops 30% first',
    '$490,000 lasts',
  ],
  [CARD, 'what if i only pay the minimum', 'Minimum payments take'],
  [GOAL, 'we have 6', '$889 a month'],
  [GOAL, 'per week?', '$282 a week'],
])('after "%s", "%s" changes one input', async (firstTurn, followUp, expectedText) => {
  const [topic] = firstTurn.split(' ');

  const answer = await calculateInThread(firstTurn, `${topic} | ${followUp}`);

  expect(getDirectAnswer(answer)).toContain(expectedText);
});

test.each([
  [GROWTH, 'inflation | after inflation?', "$116,322 in today's dollars"],
  [
    'safe_withdrawal | what income does 700k give',
    'break_even | what if it drops 30% first',
    '$490,000 pays',
  ],
  [GROWTH, 'fee_drag | with a 1% fee', '7% less a 1% fee becomes $200,903'],
  [GROWTH, 'safe_withdrawal | what income would that give me', '$243,994 pays $9,760 a year'],
  [
    'safe_withdrawal | how much do i need to spend 50k a year',
    'savings_target | how long to get there at 2500 a month',
    'reaches $1,250,000',
  ],
  [
    'percentage_gain | it went from 80 to 50',
    'break_even | what does it need to get back',
    'a gain of 60%',
  ],
])('"%s" carries its result into "%s"', async (firstTurn, secondTurn, expectedText) => {
  expect(getDirectAnswer(await calculateInThread(firstTurn, secondTurn))).toContain(expectedText);
});

test.each([
  ['how much of that is my own money', 'You put in $72,000'],
  ['is that before tax', 'This is before tax'],
  ['how did you get that', 'The 7% applies to the whole balance'],
])('the breakdown for "%s" leads with "%s"', async (question, expectedText) => {
  const answer = await calculateInThread(GROWTH, `breakdown | ${question}`);

  expect(getDirectAnswer(answer)).toContain(expectedText);
});

test.each([
  [
    'compound_growth | im 24, 150 every two weeks at 8% until 60',
    '$150 every two weeks at 8% becomes $811,435 in 36 years.',
  ],
  ['compound_growth | i make 60k, contribute 6% and they match 3%, for 30 years', '$450 a month'],
  ['loan_payment | car is 31,500 with 4000 down and a trade worth 6500 at 6.9%', '$21,000 at 6.9%'],
  ['loan_payment | what would $23,000 cost per month at 6.5% for 5 years', '$450.02 a month'],
  ['percentage_gain | if my 20k drops 30% what do i have left', '$14,000'],
  ['compound_growth | 200 twice a month for 10 years', '$400 a month'],
  ['percentage_gain | whats 6% of my $58,000 salary', '$3,480'],
  ['percentage_gain | how much is $20 an hour a year', '$41,600 a year'],
])('"%s" is answered with %s', async (turn, expectedText) => {
  expect(getDirectAnswer(await calculateInThread(turn))).toContain(expectedText);
});

test('a purchase of a named stock is valued at its latest price', async () => {
  server.marketData.setQuote('TSLA', { price: 300 });

  const answer = await calculateInThread(
    'percentage_gain | i bought 15 shares of TSLA at 250, whats my profit',
  );

  expect(getDirectAnswer(answer)).toBe('$250 to $300 is a gain of 20%, or $750 on 15 shares.');
});

test('a tax rate is reported as unused instead of replacing the yield', async () => {
  const answer = await calculateInThread(
    'dividend_income | 65k at a 5% yield',
    'dividend_income | after 15% tax',
  );

  expect(getDirectAnswer(answer)).toBe("I'm not sure where to put your 15%.");
});

test('a bare figure stays in its calculation although it is routed to another topic', async () => {
  const answer = await calculateInThread(CAR_LOAN, 'compound_growth | what about 25k');

  expect(getDirectAnswer(answer)).toContain('$25,000 at 7.9% takes');
});

test('a lesson between two turns keeps the figures', async () => {
  const answer = await answerRoutedThread(
    server,
    `calculation ${GROWTH}`,
    'lesson explanation | what is an index fund',
    '+ calculation compound_growth | ok try 300',
  );

  expect(getDirectAnswer(answer)).toBe('$300 a month at 7% becomes $365,991 in 30 years.');
});

test("continues a calculation that a lesson's calculator began", async () => {
  const answer = await answerRoutedThread(
    server,
    'lesson explanation | explain compound interest',
    '+ calculation compound_growth | what if i save 150 a month',
    '+ calculation compound_growth | for 40 years',
  );

  expect(getDirectAnswer(answer)).toMatch(/\$150 a month .* in 40 years/);
});

test('a thread longer than the stored history keeps its first figures', async () => {
  const followUps = Array.from(
    { length: 10 },
    (_, index) => `compound_growth | ${index + 11} years`,
  );

  const answer = await calculateInThread(GROWTH, ...followUps);

  expect(getDirectAnswer(answer)).toBe('$200 a month at 7% becomes $104,185 in 20 years.');
});

test('a complete calculation takes no figure from the one before', async () => {
  const answer = await calculateInThread(GROWTH, 'compound_growth | 10k at 5% for 10 years');

  expect(getDirectAnswer(answer)).toBe('$10,000 at 5% becomes $16,289 in 10 years.');
});

test('a follow-up does not repeat an assumption', async () => {
  const { text } = await calculateInThread(
    'compound_growth | 200 a month for 30 years',
    'compound_growth | and 300',
  );

  expect(text).not.toContain('I assumed');
});

test('Treasury bills earn the current 3-month yield', async () => {
  const { three_month_pct } = await server.services.market.getTreasuryYields();

  const { text } = await calculateInThread('compound_growth | what would 10k earn in t-bills');

  expect(text).toContain(`$10,000 at ${Number(three_month_pct.toFixed(2))}%`);
});

test('hourly pay leads with the cadence that was asked for', async () => {
  const answer = await calculateInThread('percentage_gain | 22 an hour, whats that monthly');

  expect(getDirectAnswer(answer)).toBe('$22 an hour is $3,813 a month.');
});

test('a question on the saving from an extra payment leads with the saving', async () => {
  const answer = await calculateInThread(
    CARD,
    'debt_payoff | what if i add 100',
    'breakdown | how much interest does that save',
  );

  expect(getDirectAnswer(answer)).toMatch(/^An extra \$100 a month saves/);
});
