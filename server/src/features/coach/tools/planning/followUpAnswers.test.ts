import { describe, expect, it } from 'vitest';

import {
  NEAR_RETIREMENT,
  setUpPlanningConversation,
  WITH_CARD,
  WITH_STOCK,
} from '../../../../../../test/support/planningConversation';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const askInTurn = setUpPlanningConversation(await setUpTestServer());

// With $2,000 of spending, $1,000 a month is left, and $400 of it is unassigned.
const WITH_INCOME = { situation: { monthly_income: '3000', monthly_contribution: '600' } };

describe('a later suggestion in a thread', () => {
  const QUESTIONS = [
    'invest_amount | What should I do with $5,000?',
    'account_type | Which account should I use?',
  ];

  it('cites the risk band and goal briefly', async () => {
    expect((await askInTurn(QUESTIONS)).text).toContain('your balanced retirement plan');
  });

  it('does not repeat the assumptions', async () => {
    expect((await askInTurn(QUESTIONS, { situation: { debts: null } })).text).not.toContain(
      'I assumed',
    );
  });
});

describe('the loss in a bad year', () => {
  it('is that of the invested amount, not of the whole portfolio', async () => {
    const { text } = await askInTurn(['invest_amount | What should I do with $5,000?'], WITH_STOCK);
    // 5,000 × 36.6%
    expect(text).toContain('The $5,000 you invest could lose about $1,830');
  });

  it('stays the same when the user asks about it', async () => {
    const { headline } = await askInTurn(
      ['invest_amount | What should I do with $5,000?', 'stress_loss | how much could i lose'],
      WITH_STOCK,
    );
    expect(headline).toContain('$1,830');
  });
});

describe('a repeated challenge', () => {
  it('gets a new argument each time', async () => {
    const challenges = [
      'rationale | Why debt first?',
      'rationale | but i could make more in stocks',
      'rationale | i dont want to do that',
    ];
    const answers = await Promise.all(
      [1, 2, 3].map((count) =>
        askInTurn(
          ['invest_amount | What should I do with $500?', ...challenges.slice(0, count)],
          WITH_CARD,
        ),
      ),
    );
    expect(new Set(answers.map(({ headline }) => headline)).size).toBe(3);
  });
});

describe('the direct answer', () => {
  it.each([
    [['account_type | Which account should I use?', 'rationale | why'], {}, 'cuts your tax'],
    [
      ['market_fall | The market is falling, should I sell?', 'rationale | why not'],
      WITH_STOCK,
      'right twice',
    ],
    [
      ['sell_security | Should I sell AAPL?', 'sell_security | how many shares is that'],
      WITH_STOCK,
      '450 shares of your 500',
    ],
    [
      ['invest_amount | What should I do with $5,000?', 'invest_amount | what about $2,000'],
      WITH_CARD,
      'Of $2,000, put $1,100 on your card',
    ],
    [
      ['invest_amount | What should I do with $25,000?', 'invest_amount | what about 15'],
      {},
      '$15,000',
    ],
    [['emergency_fund | how much cash should i keep'], {}, 'about $6,000'],
    [['account_type | roth or traditional for me'], WITH_INCOME, 'lean toward Roth'],
    [
      ['account_type | roth or traditional for me'],
      { situation: { monthly_income: '15000' } },
      'lean toward traditional',
    ],
    [
      ['future_value | How much will I have when I retire?', 'future_value | worst case?'],
      NEAR_RETIREMENT,
      'poor run',
    ],
    [
      ['allocation | do i have any bonds', 'fund_choice | which one should i buy'],
      WITH_STOCK,
      'For bonds',
    ],
    [
      ['retirement_income | will my money last', 'retirement_income | will it last if i take 5%'],
      NEAR_RETIREMENT,
      'If you draw 5%',
    ],
    [
      [
        'time_to_goal | when will i be a millionaire',
        'contribution_change | what if i save 4000 a month',
      ],
      NEAR_RETIREMENT,
      /^Plan on/,
    ],
    [
      ['invest_amount | I have $50,000', 'on_track | what does that do to my odds'],
      NEAR_RETIREMENT,
      /goes from \d+% to \d+%/,
    ],
    [
      ['overview | How does my portfolio look?', 'overview | whats the worst part of it'],
      WITH_STOCK,
      'matters most: AAPL',
    ],
    [
      ['cost_basis | How much have I put in?', 'cost_basis | and how much is profit'],
      WITH_STOCK,
      'up $20,000',
    ],
    [['stress_loss | if my 20k drops 30% what do i have left'], {}, '$14,000'],
    [
      [
        'required_contribution | i want 40k for a down payment in 5 years',
        'target_allocation | should that money be in stocks',
      ],
      {},
      'in 5 years, aim for 40% stocks',
    ],
    [['sectors | am i too heavy in tech'], WITH_STOCK, /^Yes.*50%/],
    [['situation | how much debt do i have'], WITH_CARD, 'You owe $1,100 at 22% APR on your card.'],
  ])('to %j', async (questions, options, expected) => {
    expect((await askInTurn(questions, options)).headline).toMatch(expected);
  });
});

describe('purchase timing', () => {
  it('divides the invested amount into installments', async () => {
    const { text } = await askInTurn([
      'invest_amount | What should I do with $12,000?',
      'purchase_timing | Should I invest it all at once?',
    ]);
    expect(text).toContain('$4,000 a month for 3 months');
  });

  it('has nothing to time when the amount repays debt', async () => {
    const { headline } = await askInTurn(
      [
        'invest_amount | What should I do with $500?',
        'purchase_timing | Should I invest it all at once?',
      ],
      WITH_CARD,
    );
    expect(headline).toContain('no market to time');
  });
});

describe('the tax on a sale', () => {
  it('is 15% of the gain on a named holding', async () => {
    const { headline } = await askInTurn(
      ['sale_tax | will i owe tax if i sell my AAPL'],
      WITH_STOCK,
    );
    expect(headline).toContain('$1,500 of federal tax');
  });

  it('covers the sales just suggested', async () => {
    const questions = [
      'raise_cash | I need $10,000 in cash. What should I sell?',
      'sale_tax | How much tax would I pay on that sale?',
    ];
    expect((await askInTurn(questions, WITH_STOCK)).headline).toContain('$300 of federal tax');
  });

  it('applies no US rate to a user abroad', async () => {
    const { text } = await askInTurn(['sale_tax | will i owe tax if i sell my AAPL'], {
      ...WITH_STOCK,
      situation: { country: 'GB' },
    });
    expect(text).not.toContain('federal');
  });
});

describe('affordability', () => {
  it.each([
    ['affordability | can i afford to spend 6000 on a vacation now', 'in about 6 months'],
    ['affordability | can i afford a 450 a month car payment', 'only by saving $50 less'],
    ['affordability | can i take on another 300 a month', 'Yes'],
    ['affordability | can we manage 1400 a month for daycare', 'No'],
    ['affordability | do i have room for 1800 a month in rent', 'a stretch'],
  ])('answers "%s"', async (question, expected) => {
    expect((await askInTurn([question], WITH_INCOME)).headline).toContain(expected);
  });

  it('does not offer to save a price as monthly spending', async () => {
    const { cards } = await askInTurn(
      ['affordability | can i afford to spend 6000 on a vacation now'],
      WITH_INCOME,
    );
    expect(cards.map(({ type }) => type)).not.toContain('typed_facts');
  });
});

it('keeps the retirement income when a withdrawal is tested', async () => {
  const question = 'retirement_income | how much can i spend';
  const [income] = /\$[\d,]+ a month/.exec((await askInTurn([question], NEAR_RETIREMENT)).headline);
  const { text } = await askInTurn(
    [question, 'retirement_income | what if i take 4000 a month'],
    NEAR_RETIREMENT,
  );
  expect(text).toContain(income);
});

it('takes a withdrawal out of the projection that follows it', async () => {
  const { cards } = await askInTurn(
    ['raise_cash | i need 10k', 'on_track | am i on track after that'],
    WITH_STOCK,
  );
  expect(cards[0].projection.assigned_assets).toBe('90000');
});

it('defends repaying a card whose rate is only assumed', async () => {
  const questions = [
    'debt_or_invest | pay off my card or invest?',
    'rationale | but i want to start early',
  ];
  expect((await askInTurn(questions, { situation: { debts: null } })).headline).toContain(
    'still repay first',
  );
});

it('explains a projection with the figures that it showed', async () => {
  const question = 'future_value | what will i have in 10 years';
  const [, poorOutcome] = /poor run of markets ends near (\S+)/.exec(
    (await askInTurn([question], NEAR_RETIREMENT)).text,
  );
  expect(
    (await askInTurn([question, 'assumptions | is that guaranteed'], NEAR_RETIREMENT)).text,
  ).toContain(poorOutcome);
});

it.each([
  ['situation | what do you have as my income', { monthly_income: '4500' }],
  [
    'situation | how much debt do i have',
    { debts: [{ type: 'credit_card', balance: '4500', apr_pct: 22 }] },
  ],
])('applies a correction to the figure asked about in "%s"', async (question, expected) => {
  const { cards } = await askInTurn([question, 'situation_update | its 4500 now'], WITH_CARD);
  expect(cards.at(-1).facts).toEqual(expected);
});

describe('a bare number', () => {
  it('is not an amount when it counts something else', async () => {
    const { cards } = await askInTurn(
      ['next_step | i have 20 minutes, what should i do next'],
      WITH_INCOME,
    );
    expect(cards[0].amount).toBe('600');
  });

  it('is a rate after "at"', async () => {
    const { cards } = await askInTurn([
      'debt_or_invest | i owe 9k on a card at 24, should i pay it or invest',
    ]);
    expect(cards.at(-1).facts.debts).toEqual([
      { type: 'credit_card', balance: '9000', apr_pct: 24 },
    ]);
  });
});
