import { describe, expect, it } from 'vitest';

import { answerRoutedThread } from '../../../../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

/** Each turn is `topic | text`. Returns the text of the last answer. */
async function getAnswerText(...turns) {
  const routedTurns = turns.map((turn, index) => `${index > 0 ? '+ ' : ''}calculation ${turn}`);
  return (await answerRoutedThread(server, ...routedTurns)).text;
}

const RENT_AND_PAY =
  'emergency_fund | My rent is 1500 and i make 5000 a month, how big an emergency fund';
const TWO_SALARIES = 'loan_payment | My salary is 95k and my wife makes 60k, how much house';

describe('an amount with a stated role', () => {
  it.each([
    ['pay is not spending', RENT_AND_PAY, '$4,500 to cover 3 months at $1,500 a month'],
    [
      'pay is not savings',
      'safe_withdrawal | i make 120k and spend 55k whats my fire number',
      'You need $1,375,000',
    ],
    [
      'rent is not savings',
      'savings_target | my rent is 1500, how much a month to save 15k in 2 years',
      '$625 a month',
    ],
    [
      'a mortgage payment is not a contribution',
      'compound_growth | my mortgage is 2000 a month and i invest 500 a month for 20 years',
      '**$500 a month at 7%',
    ],
    [
      'an age is not a rate',
      'loan_payment | im 32 and want a 30 year mortgage of 275k',
      '$275,000 at 6.5%',
    ],
    [
      'hours are not pay',
      'percentage_gain | 22 an hour 30 hours a week whats that a year',
      '$34,320 a year',
    ],
  ])('%s', async (_, turn, expectedText) => {
    expect(await getAnswerText(turn)).toContain(expectedText);
  });

  it('is named when the result leaves it out', async () => {
    expect(await getAnswerText(RENT_AND_PAY)).toContain('I left out your $5,000 of income.');
  });

  it('is named as an assumption when it is the only cost', async () => {
    expect(await getAnswerText(RENT_AND_PAY)).toContain('that housing is your only cost');
  });
});

describe('an amount that is derived from several numbers', () => {
  it.each([
    [
      'a count times a price',
      'savings_target | college for 2 kids at 100k each in 15 years',
      'to reach $200,000',
    ],
    [
      'an amount for each partner',
      'savings_target | we each save 400 a month how long to 40k',
      '$800 a month reaches',
    ],
    [
      'two balances',
      'compound_growth | i have 20k in my 401k and 10k in a roth, what is it in 25 years',
      '**$30,000 at 7%',
    ],
    [
      'a total with its parts',
      'compound_growth | i have 100k, 60k in stocks and 40k in bonds, what is it in 10 years',
      '**$100,000 at 7%',
    ],
    [
      'a down payment',
      'savings_target | want to save 20% down on a 400k house in 5 years',
      'to reach $80,000',
    ],
    [
      'a share of pay',
      'safe_withdrawal | i want 80% of my 90k salary in retirement',
      'You need $1,800,000',
    ],
    [
      'pay less spending',
      'savings_target | how long to save 20k if i make 4000 and spend 3200 a month',
      '$800 a month reaches',
    ],
    [
      'a total for all shares',
      'percentage_gain | bought 10 shares at 150 each and sold for 1800 total',
      'a gain of 20%',
    ],
    [
      'a share of hourly pay',
      'compound_growth | i make 25 an hour and save 10% for 30 years',
      '**$433 a month',
    ],
    [
      'a semiannual contribution',
      'compound_growth | 3000 every 6 months for 10 years',
      'You put in $60,000',
    ],
  ])('reads %s', async (_, turn, expectedText) => {
    expect(await getAnswerText(turn)).toContain(expectedText);
  });
});

describe('a question about a price limit', () => {
  it('adds both salaries', async () => {
    // 155,000 ÷ 12 × 22%
    expect(await getAnswerText(TWO_SALARIES)).toContain('$2,842 a month repays a loan');
  });

  it("replaces only the partner's salary in a follow-up", async () => {
    const text = await getAnswerText(TWO_SALARIES, 'loan_payment | what if my wife makes 70k');

    expect(text).toContain('$165,000 a year');
  });

  it('takes the pay from a follow-up with another topic', async () => {
    const { text } = await answerRoutedThread(
      server,
      'lesson explanation | How much house can i afford',
      '+ calculation safe_withdrawal | what about on 150k a year',
    );

    // 150,000 ÷ 12 × 22%
    expect(text).toContain('$2,750 a month repays a loan');
  });
});
