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
  const QUESTIONS = ['What should I do with $5,000?', 'Which account should I use?'];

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
    const { text } = await askInTurn(['What should I do with $5,000?'], WITH_STOCK);
    // 5,000 × 36.6%
    expect(text).toContain('The $5,000 you invest could lose about $1,830');
  });

  it('stays the same when the user asks about it', async () => {
    const { headline } = await askInTurn(
      ['What should I do with $5,000?', 'how much could i lose'],
      WITH_STOCK,
    );
    expect(headline).toContain('$1,830');
  });
});

describe('a repeated challenge', () => {
  it('gets a new argument each time', async () => {
    const challenges = [
      'Why debt first?',
      'but i could make more in stocks',
      'i dont want to do that',
    ];
    const answers = await Promise.all(
      [1, 2, 3].map((count) =>
        askInTurn(['What should I do with $500?', ...challenges.slice(0, count)], WITH_CARD),
      ),
    );
    expect(new Set(answers.map(({ headline }) => headline)).size).toBe(3);
  });
});

describe('the direct answer', () => {
  it.each([
    [['Which account should I use?', 'why'], {}, 'cuts your tax'],
    [['The market is falling, should I sell?', 'why not'], WITH_STOCK, 'right twice'],
    [['Should I sell AAPL?', 'how many shares is that'], WITH_STOCK, '450 shares of your 500'],
    [
      ['What should I do with $5,000?', 'what about $2,000'],
      WITH_CARD,
      'Of $2,000, put $1,100 on your card',
    ],
    [['What should I do with $25,000?', 'what about 15'], {}, '$15,000'],
    [['how much cash should i keep'], {}, 'about $6,000'],
    [['roth or traditional for me'], WITH_INCOME, 'lean toward Roth'],
    [
      ['roth or traditional for me'],
      { situation: { monthly_income: '15000' } },
      'lean toward traditional',
    ],
    [['How much will I have when I retire?', 'worst case?'], NEAR_RETIREMENT, /poor run|Bad years/],
    [
      ['How does my portfolio look?', 'whats the worst part of it'],
      WITH_STOCK,
      'matters most: AAPL',
    ],
    [['How much have I put in?', 'and how much is profit'], WITH_STOCK, 'up $20,000'],
    [['how much debt do i have'], WITH_CARD, 'You owe $1,100 at 22% APR on your card.'],
  ])('to %j', async (questions, options, expected) => {
    expect((await askInTurn(questions, options)).headline).toMatch(expected);
  });
});

describe('purchase timing', () => {
  it('divides the invested amount into installments', async () => {
    const { text } = await askInTurn([
      'What should I do with $12,000?',
      'Should I invest it all at once?',
    ]);
    expect(text).toContain('$4,000 a month for 3 months');
  });

  it('has nothing to time when the amount repays debt', async () => {
    const { headline } = await askInTurn(
      ['What should I do with $500?', 'Should I invest it all at once?'],
      WITH_CARD,
    );
    expect(headline).toContain('no market to time');
  });
});

describe('the tax on a sale', () => {
  it('is 15% of the gain on a named holding', async () => {
    const { headline } = await askInTurn(['will i owe tax if i sell my AAPL'], WITH_STOCK);
    expect(headline).toContain('$1,500 of federal tax');
  });

  it('covers the sales just suggested', async () => {
    const questions = [
      'I need $10,000 in cash. What should I sell?',
      'How much tax would I pay on that sale?',
    ];
    expect((await askInTurn(questions, WITH_STOCK)).headline).toContain('$300 of federal tax');
  });

  it('applies no US rate to a user abroad', async () => {
    const { text } = await askInTurn(['will i owe tax if i sell my AAPL'], {
      ...WITH_STOCK,
      situation: { country: 'GB' },
    });
    expect(text).not.toContain('federal');
  });
});

describe('affordability', () => {
  it.each([
    ['can i afford to spend 6000 on a vacation now', 'in about 6 months'],
    ['can i afford a 450 a month car payment', 'only by saving $50 less'],
    ['can i take on another 300 a month', 'Yes'],
    ['can we manage 1400 a month for daycare', 'No'],
    ['do i have room for 1800 a month in rent', 'a stretch'],
  ])('answers "%s"', async (question, expected) => {
    expect((await askInTurn([question], WITH_INCOME)).headline).toContain(expected);
  });

  it('does not offer to save a price as monthly spending', async () => {
    const { cards } = await askInTurn(
      ['can i afford to spend 6000 on a vacation now'],
      WITH_INCOME,
    );
    expect(cards.map(({ type }) => type)).not.toContain('typed_facts');
  });
});

describe('a bare number', () => {
  it('is not an amount when it counts something else', async () => {
    const { cards } = await askInTurn(['i have 20 minutes, what should i do next'], WITH_INCOME);
    expect(cards[0].amount).toBe('600');
  });

  it('is a rate after "at"', async () => {
    const { cards } = await askInTurn(['i owe 9k on a card at 24, should i pay it or invest']);
    expect(cards.at(-1).facts.debts).toEqual([
      { type: 'credit_card', balance: '9000', apr_pct: 24 },
    ]);
  });
});
