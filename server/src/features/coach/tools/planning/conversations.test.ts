import { describe, expect, it } from 'vitest';

import {
  NEAR_RETIREMENT,
  setUpPlanningConversation,
  WITH_CARD,
  WITH_STOCK,
} from '../../../../../../test/support/planningConversation';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const askInTurn = setUpPlanningConversation(server);
const YEAR = server.clock.now().getUTCFullYear();

describe('amounts', () => {
  it('converts another currency to dollars', async () => {
    expect((await askInTurn(['invest_amount | I have 5000 euros to invest'])).cards[0].amount).toBe(
      '6000',
    );
  });

  it('names the exchange rate', async () => {
    expect((await askInTurn(['invest_amount | I have €5,000 to invest'])).text).toContain(
      '$1.2000 per EUR',
    );
  });

  it('plans a monthly amount after the single amount in the same message', async () => {
    const { cards } = await askInTurn(['invest_amount | $1,000 now and $200 a month'], WITH_CARD);
    expect(cards.slice(0, 2).map(({ steps }) => steps[0])).toMatchObject([
      { action: 'repay_debt', amount: '1000' },
      { action: 'repay_debt', amount: '100' },
    ]);
  });

  it('reads a leading "29M" as an age, not as $29 million', async () => {
    const { cards } = await askInTurn([
      'next_step | 29M, 85k salary, 6k cc debt at 23%, 2k in the bank. whats the plan',
    ]);
    expect([cards[0].amount, cards.at(-1).facts.birth_year]).toEqual(['2000', YEAR - 29]);
  });

  it('reads the balance behind a monthly income as a single amount', async () => {
    expect((await askInTurn(['income | i want monthly income from 300k'])).cards[0].title).toBe(
      'Income plan for $300,000',
    );
  });

  it('says which of two alternatives it planned', async () => {
    expect((await askInTurn(['invest_amount | should i invest 5k or 10k'])).text).toContain(
      'covers the $5,000 only',
    );
  });

  it.each([
    ['sell_security | should i sell half my AAPL', /\$25,000 of AAPL.*\$5,000 of taxable gain/],
    ['sell_security | should i sell 20 shares of AAPL', /\$2,000 of AAPL.*\$400 of taxable gain/],
  ])('sizes the sale in "%s"', async (question, expected) => {
    expect((await askInTurn([question], WITH_STOCK)).text).toMatch(expected);
  });
});

describe('the direct answer', () => {
  it.each([
    [
      ['emergency_fund | Is my emergency fund big enough?'],
      { situation: { emergency_savings: '5000' } },
      '$1,000 short',
    ],
    [
      ['raise_cash | I need $10,000 in cash. What should I sell?'],
      { ...WITH_STOCK, situation: { emergency_savings: '10000' } },
      'Take $4,000 from savings, and sell about $6,000 of AAPL',
    ],
    [['fund_choice | which bond fund should i get'], {}, 'BND'],
    [['fund_choice | just give me one fund'], {}, 'AOA'],
    [['target_allocation | do i need more bonds'], WITH_STOCK, '25% in bonds; you hold 0%'],
    [['debt_or_invest | card or roth ira first'], WITH_CARD, 'Pay off your card first'],
    [['next_step | am i ready to invest'], WITH_CARD, 'Not quite yet'],
    [
      ['debt_or_invest | should i use my savings to pay off my card'],
      WITH_CARD,
      'put $1,100 of your savings',
    ],
    [
      ['rebalance | How do I rebalance?', 'rebalance | i dont want to sell anything'],
      WITH_STOCK,
      'don’t have to sell',
    ],
    [
      ['sell_security | Should I sell AAPL?', 'sale_tax | what about taxes'],
      WITH_STOCK,
      '$1,350 of federal tax',
    ],
    [
      [
        'invest_amount | What should I do with $500?',
        'rationale | are you sure? stocks are going up so much',
      ],
      WITH_CARD,
      'still repay first',
    ],
    [['buy_security | Should I buy AAPL?', 'rationale | why?'], WITH_CARD, 'Repaying costly debt'],
    [
      ['on_track | Am I on track?', 'assumptions | does that include social security'],
      NEAR_RETIREMENT,
      'left out',
    ],
    [
      ['invest_amount | What should I do with $500?', 'rationale | why not pay off the car'],
      { situation: { debts: [{ type: 'car_loan', balance: '9000', apr_pct: 6 }] } },
      'Only debt at 8% or more',
    ],
    [['retirement_income | will my money last'], NEAR_RETIREMENT, 'chance of running out'],
    [
      [
        'invest_amount | my husband passed and left me 250k in life insurance. i dont know what to do',
      ],
      {},
      'no rush',
    ],
  ])('to %j', async (questions, options, expected) => {
    expect((await askInTurn(questions, options)).headline).toContain(expected);
  });
});

describe('facts given in passing', () => {
  it.each([
    ['situation_update | i have 6 months of expenses saved', { emergency_savings: '12000' }],
    ['situation_update | good news i got a new job, 72k a year', { monthly_income: '4800' }],
    [
      'invest_amount | im retired with 400k, how should i invest it',
      { goal_targets: { retirement: { target_year: YEAR } } },
    ],
    [
      'situation_update | im a nurse, 41, divorced, and i have 15k saved',
      { birth_year: YEAR - 41, emergency_savings: '15000' },
    ],
    [
      'situation_update | my company matches 4% but i havent signed up',
      { has_unclaimed_employer_match: true },
    ],
  ])('reads "%s"', async (statement, expected) => {
    expect(
      (await askInTurn(['next_step | What should I do next?', statement])).cards.at(-1).facts,
    ).toEqual(expected);
  });

  it('reads a list of debts apart from the amount to plan', async () => {
    const { cards } = await askInTurn([
      'invest_amount | 3 cards: 2k at 25%, 4k at 18% and 1k at 0%. i have 3000',
    ]);
    expect(cards[0].steps.map((step) => step.amount)).toEqual(['2000', '1000']);
  });

  it('reads savings in a projection as investments', async () => {
    const { cards } = await askInTurn([
      "retirement_age | I'm 34, I have 80k saved and save 900 a month. can i retire at 60?",
    ]);
    expect(cards.at(-1).facts).toEqual({
      birth_year: YEAR - 34,
      external_investment_value: '80000',
      monthly_contribution: '900',
    });
  });

  it('plans only the savings above the emergency fund', async () => {
    const { cards } = await askInTurn([
      'situation_update | I have $10,000 saved',
      'invest_amount | what should i do with it',
    ]);
    expect(cards[0].amount).toBe('4000');
  });

  it('points out spending above income', async () => {
    expect(
      (await askInTurn(['situation_update | i make 3000 and spend 3200 a month'])).text,
    ).toContain('$200 a month more');
  });

  it('stops repaying a card that is paid off', async () => {
    const { cards } = await askInTurn(
      ['debt_or_invest | pay off my card or invest?', 'situation_update | i just paid off my card'],
      WITH_CARD,
    );
    expect(cards[0].steps[0].action).toBe('buy');
  });

  it('applies a later date to the amount under discussion', async () => {
    const { cards } = await askInTurn([
      'invest_amount | What should I do with $5,000?',
      'situation_update | i might need it in 2 years',
    ]);
    expect(cards[0].steps).toMatchObject([{ symbol: 'SGOV', amount: '5000' }]);
  });

  it('says when a fact leaves the advice unchanged', async () => {
    const { headline } = await askInTurn([
      'invest_amount | What should I do with $5,000?',
      'situation_update | i make 90k a year',
    ]);
    expect(headline).toBe('Got it. My advice stays the same.');
  });

  it('drops the tax on a sale inside a retirement account', async () => {
    const { text } = await askInTurn(
      ['sell_security | Should I sell AAPL?', 'situation_update | its in my roth ira'],
      WITH_STOCK,
    );
    expect(text).toContain('that sale isn’t taxed');
  });

  it('puts cash before debt after a lost job', async () => {
    const { headline } = await askInTurn(
      [
        'emergency_fund | i lost my job what do i do',
        'debt_or_invest | pay off my card or invest?',
      ],
      WITH_CARD,
    );
    expect(headline).toContain('protect your cash');
  });
});

describe('projections', () => {
  it('projects the money of the plan just given', async () => {
    const { cards } = await askInTurn([
      'invest_amount | 400 a month for the kids college',
      'situation_update | in 18 years',
      'future_value | how much will that be',
    ]);
    expect(cards[0].projection).toMatchObject({
      goal: 'education',
      target_year: YEAR + 18,
      scenario: { monthly_contribution: '400' },
    });
  });

  it('raises the success probability for a later date', async () => {
    const { cards } = await askInTurn(
      ['retirement_age | what if i retire 2 years later'],
      NEAR_RETIREMENT,
    );
    expect(cards[0].projection.scenario.success_probability_pct).toBeGreaterThan(80);
  });

  it('tests a withdrawal at the planned retirement date', async () => {
    const { cards } = await askInTurn(
      ['retirement_income | how long will my money last if i spend 4000 a month'],
      NEAR_RETIREMENT,
    );
    expect(cards[0].projection.target_year).toBe(YEAR + 4);
  });

  it('reads a small bare number in a follow-up as a contribution', async () => {
    const { cards } = await askInTurn([
      'retirement_age | can I retire at 65?',
      'retirement_age | what about 900',
    ]);
    expect(cards[0].projection.scenario.monthly_contribution).toBe('900');
  });

  it('suggests no contribution above the income', async () => {
    const { text } = await askInTurn(
      ['retirement_age | can i retire next year on 5000 a month'],
      NEAR_RETIREMENT,
    );
    expect(text).toContain('more than you earn');
  });
});

describe('a requested split', () => {
  it('is compared with the target', async () => {
    const { headline } = await askInTurn(['target_allocation | Is 60/40 right for me?']);
    expect(headline).toBe('Holding 60% stocks and 40% bonds is more careful than you need to be.');
  });

  it('divides the amount under discussion', async () => {
    const { cards } = await askInTurn(
      ['invest_amount | I have $10,000 to invest', 'invest_amount | make it 60/40'],
      WITH_STOCK,
    );
    expect(cards[0].steps).toContainEqual(
      expect.objectContaining({ symbol: 'BND', amount: '4000' }),
    );
  });
});

describe('the rest of a plan', () => {
  it('cites the debt that comes before a target mix', async () => {
    const { text } = await askInTurn(['target_allocation | What mix should I have?'], WITH_CARD);
    expect(text).toContain('$1,100 at 22% APR');
  });

  it("returns from one plan's money to the whole goal", async () => {
    const questions = [
      'invest_amount | I have $5,000',
      'future_value | how much would that grow to',
      'on_track | and am I on track?',
    ];
    const { text } = await askInTurn(questions, WITH_STOCK);
    expect(text).toContain('$100,000 now');
  });

  it('lists the steps that remain after the amount under discussion', async () => {
    const { headline } = await askInTurn(
      ['invest_amount | I have $500', 'later_steps | and after that?'],
      WITH_CARD,
    );
    expect(headline).toMatch(/^In order: clear the \$600 on your card, then invest/);
  });

  it('plans the proceeds of a suggested sale', async () => {
    const { cards } = await askInTurn(
      ['sell_security | Should I sell AAPL?', 'invest_amount | where would that money go'],
      WITH_STOCK,
    );
    expect(cards[0].steps[0]).toMatchObject({ symbol: 'AAPL', amount: '45000' });
  });

  it('adds typed Social Security to the retirement income', async () => {
    const questions = [
      'retirement_income | How much can I spend in retirement?',
      'situation_update | we also get 2000 in social security',
    ];
    expect((await askInTurn(questions, NEAR_RETIREMENT)).headline).toContain(
      'with your other $2,000',
    );
  });
});
