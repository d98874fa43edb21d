import { describe, expect, it } from 'vitest';

import {
  NEAR_RETIREMENT,
  setUpPlanningConversation,
  WITH_STOCK,
} from '../../../../../../test/support/planningConversation';
import { answerRoutedThread } from '../../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const askInTurn = setUpPlanningConversation(server);

const WITH_INCOME = { situation: { monthly_income: '6000' } };

describe('an affordability question', () => {
  it('reads "on 60000 a year" as the income', async () => {
    const { headline } = await askInTurn([
      'affordability | how much car can i afford on 60000 a year',
    ]);
    // 60,000 ÷ 12 × 80% × 12.5%
    expect(headline).toContain('under about $500 a month');
  });

  it('takes no tax off take-home pay', async () => {
    const { headline } = await askInTurn([
      'affordability | i take home 60k, how much rent can i afford',
    ]);
    expect(headline).toContain('$1,750 a month');
  });

  it("adds a partner's income", async () => {
    const { text } = await askInTurn([
      'affordability | i make 90k and my wife makes 60k, can we afford a 500k house',
    ]);
    expect(text).toContain('$10,000 a month after tax');
  });

  it('keeps the price when a follow-up gives the down payment', async () => {
    const { text } = await askInTurn(
      ['affordability | can i afford a 500k house', 'affordability | with 150k down'],
      WITH_INCOME,
    );
    expect(text).toContain('$500,000 with $150,000 down costs $2,212 a month');
  });

  it('tells the loan rate from the down payment percentage', async () => {
    const { text } = await askInTurn(
      ['affordability | can i afford a 500k house at 7% with 10% down'],
      WITH_INCOME,
    );
    expect(text).toContain('$50,000 down costs $2,994 a month at 7%');
  });

  it('does not read a home repair as a housing payment', async () => {
    const { headline } = await askInTurn(
      ['affordability | can i afford a 3000 home repair'],
      WITH_INCOME,
    );
    expect(headline).toBe('Yes, $3,000 fits in what you have spare this month.');
  });

  it('tests spending in retirement against the savings', async () => {
    const { headline } = await askInTurn(
      ['affordability | can i afford to retire on 48k a year'],
      NEAR_RETIREMENT,
    );
    expect(headline).toContain('If you draw $4,000 a month');
  });
});

describe('the amount to plan', () => {
  it.each([
    ['i got a raise from 90k to 96k, what do i do with the extra', '500'],
    ['got a 6k raise, what do i do with it', '500'],
    ['i have 15k but need 5k for taxes, where does the rest go', '10000'],
  ])('in "%s" is %s', async (message, amount) => {
    const { cards } = await askInTurn([`invest_amount | ${message}`]);
    expect(cards[0]).toMatchObject({ type: 'plan', amount });
  });

  it('is halved by a follow-up', async () => {
    const { cards } = await askInTurn([
      'invest_amount | What should I do with $20,000?',
      'invest_amount | what if i only invest half',
    ]);
    expect(cards[0]).toMatchObject({ type: 'plan', amount: '10000' });
  });

  it('is not the income that a dividend question asks for', async () => {
    const { cards } = await askInTurn(
      ['income | can i live off dividends', 'income | how much would i need for 2000 a month'],
      { situation: { monthly_contribution: '450' } },
    );
    expect(cards[0]).toMatchObject({ type: 'plan', amount: '450' });
  });
});

it('pairs each debt with its rate when no rate has a percent sign', async () => {
  const { cards } = await askInTurn([
    'situation_update | i owe 6k on cards at 27 and 20k student loans at 5',
  ]);
  expect(cards.at(-1)).toMatchObject({ facts: { debts: [{ apr_pct: 27 }, { apr_pct: 5 }] } });
});

describe('the size of a sale', () => {
  it.each([
    ['should i sell AAPL at 220', 'Consider selling about $45,000'],
    ['im up 8k on AAPL should i sell', 'Consider selling about $45,000'],
    ['should i sell 10% of AAPL', 'Selling about $5,000'],
    ['should i trim AAPL to 10%', 'Selling about $40,000'],
    ['should i trim AAPL down to 20k', 'Selling about $30,000'],
  ])('in "%s" gives "%s"', async (message, expected) => {
    const { headline } = await askInTurn([`sell_security | ${message}`], WITH_STOCK);
    expect(headline).toContain(expected);
  });
});

describe('a price scenario', () => {
  it.each([
    ['what if AAPL falls to 70', 'If AAPL fell 30%, you would lose about $15,000.'],
    ['what if AAPL goes to 120', 'If AAPL rose 20%, you would gain about $10,000.'],
    ['what if stocks go up 10%', 'If stocks rose 10%, you would gain about $10,000.'],
    [
      'what if my portfolio falls to 60k',
      'If your holdings fell 40%, you would lose about $40,000.',
    ],
  ])('in "%s" gives "%s"', async (message, expected) => {
    const { headline } = await askInTurn([`stress_loss | ${message}`], WITH_STOCK);
    expect(headline).toBe(expected);
  });

  it('is what a following "why" explains', async () => {
    const { headline } = await askInTurn(
      ['sell_security | should i sell AAPL', 'stress_loss | what if it crashes', 'rationale | why'],
      WITH_STOCK,
    );
    expect(headline).toContain('a what-if, not a forecast');
  });
});

describe('the target of a projection', () => {
  it('is the balance just calculated', async () => {
    const { cards } = await answerRoutedThread(
      server,
      'calculation safe_withdrawal | how much do i need saved to draw 2,800 a month',
      'goal_projection on_track | do i have enough',
    );
    expect(Number(cards[0].projection.target_amount)).toBe(840_000);
  });

  it('leads the answer when it is all that a follow-up changes', async () => {
    const { headline } = await askInTurn(
      ['contribution_change | what if i save 2500 a month', 'on_track | what if i need 3 million'],
      NEAR_RETIREMENT,
    );
    expect(headline).toContain('your chance of reaching $3,000,000');
  });
});

describe('an amount that is not typed in full', () => {
  it('is multiplied by the count before "each"', async () => {
    const { text } = await answerRoutedThread(
      server,
      'suggestion affordability | i take home 6000 and spend 4000, can i afford daycare for 2 kids at 1500 each',
    );
    expect(text).toContain('No, $3,000 a month is more than you have left');
  });

  it('is hourly when it is a small raise', async () => {
    const { text } = await answerRoutedThread(
      server,
      'suggestion invest_amount | I got a 2 dollar raise, what should I do with it',
    );
    // 2 × 40 × 52 ÷ 12
    expect(text).toContain('$346.67 a month');
  });
});

describe('money that the user has received', () => {
  it('goes to pending bills instead of being raised by a sale', async () => {
    const { text } = await answerRoutedThread(
      server,
      'suggestion raise_cash | I got 1000 but have bills coming up',
    );
    expect(text).toMatch(/^\*\*Pay your bills first/);
  });

  it('reduces the amount to raise', async () => {
    const { text } = await answerRoutedThread(
      server,
      'suggestion raise_cash | i have 1000 but need 2500 for bills',
    );
    expect(text).toContain('$1,500');
  });
});
