import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { afterEach, describe, expect, test } from 'vitest';

import { askCoach } from '../../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { marketData, clock } = server;

const createHeadline = (title, published_at) => ({
  id: title,
  title,
  publisher: 'Example News',
  published_at,
  url: 'https://news.example/story',
});

marketData.setQuote('NVDA', { price: 190, prev_close: 200 });
marketData.setQuote('XLK', { price: 99, prev_close: 100 });
marketData.setQuote('KO', { price: 80, prev_close: 79 });
marketData.setCloses('KO', { '2026-01-08': 64, '2026-12-31': 76, '2027-01-07': 80 });
marketData.setDividends('KO', { '2027-01-07': 4 });
marketData.setHeadlines('NVDA', [
  createHeadline('Chip export rules tightened', '2027-01-08T13:00:00.000Z'),
]);
afterEach(marketData.recover);

async function askAsHolder(question, holdings = {}, options = {}) {
  const user = await server.createUser();
  for (const [symbol, quantity] of Object.entries(holdings))
    await user.post('/holdings', { symbol, quantity, avg_cost: 50 });
  const { text, message } = await askCoach(user, question, options);
  return { user, text, card: message.cards[0], sources: message.sources };
}

test.each([
  ['How is the market doing?', 'market_brief'],
  ['Which sectors are leading?', 'market_brief'],
  ['What are the top movers?', 'quote_list'],
  ['What are interest rates now?', 'treasury_yields'],
  ['What is inflation right now?', 'inflation_rate'],
  ['Is the market open?', 'market_hours'],
  ['How far is the market from its high?', 'quote'],
  ['Will the market go up next year?', 'return_range'],
  ['Tell me about $BRK.B', 'quote'],
  ['Does SCHD pay a dividend?', 'dividend_history'],
  ['AAPL headlines', 'news'],
  ['Compare AAPL, MSFT and VOO', 'comparison'],
])('"%s" gets a %s card and a dated source', async (question, expectedType) => {
  const { text, card, sources } = await askAsHolder(question, { VTI: 3 });

  expect(card.type).toBe(expectedType);
  expect(sources[0].as_of).toEqual(expect.any(String));
  expect(text).not.toMatch(/undefined|null|NaN|—/);
});

describe('an answer agrees with the screens', () => {
  test.each([
    'What is the price of AAPL?',
    'How has AAPL done this year?',
    'What is the 52-week range of AAPL?',
    'Does AAPL pay a dividend?',
    'Why did AAPL move today?',
    'Tell me about $AAPL',
  ])('on the price, for "%s"', async (question) => {
    const { user, text } = await askAsHolder(question);
    // The sample price moves with the clock, so only a shared cache keeps the two equal.
    clock.advanceTime(5000);

    expect(text).toContain(formatUsd((await user.get('/tickers/AAPL')).body.quote.price));
  });

  test('on the 52-week range', async () => {
    const { user, card } = await askAsHolder('What is the 52-week range of AAPL?');

    expect(card.price_range).toEqual((await user.get('/tickers/AAPL')).body.statistics.year_range);
  });

  test('on the index and the sectors', async () => {
    const { user, text, card } = await askAsHolder('How is the market doing?');
    const { indexes, sectors } = (await user.get('/market/overview')).body;

    expect(text).toContain(formatPct(Math.abs(indexes[0].quote.change_pct), 2));
    expect(card.sectors).toEqual(sectors['1D']);
  });
});

describe('the market brief', () => {
  test('lists what moved the portfolio, largest first', async () => {
    const { text } = await askAsHolder('How is the market doing?', { KO: 30, NVDA: 10 });

    expect(text).toContain('Your portfolio lost $70 today. NVDA cost you $100 and KO added $30.');
  });

  test('measures the holdings over the period asked about', async () => {
    const { card } = await askAsHolder('How has the market done this year?', { KO: 30 });

    // 30 × (80 − 76)
    expect(card.contributions).toEqual([{ symbol: 'KO', amount: '120' }]);
  });

  test('holds nothing personal with "Use my portfolio" off', async () => {
    const { text, card } = await askAsHolder(
      'How is the market doing?',
      { NVDA: 10 },
      { usePortfolio: false },
    );

    expect(JSON.stringify([text, card])).not.toContain('NVDA');
  });
});

describe('a security', () => {
  test('has its price change told apart from its return with dividends', async () => {
    const { text } = await askAsHolder('How has KO done over the past year?');

    // 80 / 64, and (80 + 4) / 64
    expect(text).toContain('is up 25.00% over the past year');
    expect(text).toContain('It gained 31.3% with dividends reinvested');
  });

  test('with too short a history is measured from a named date', async () => {
    expect((await askAsHolder('How has KO done over the past 10 years?')).text).toContain(
      'since Jan 8, 2026',
    );
  });

  test("has its dividend applied to the user's shares", async () => {
    expect((await askAsHolder('Does KO pay a dividend?', { KO: 30 })).text).toMatch(
      /a yield of 5\.00%.*Your 30 shares would earn about \$120/s,
    );
  });

  test('has a historical range in place of a forecast', async () => {
    expect((await askAsHolder('Will TSLA go up tomorrow?')).text).toMatch(
      /^\*\*Nobody can reliably predict.*trading days/,
    );
  });

  test('has no figure for a year before its history', async () => {
    expect((await askAsHolder('How did AAPL do in 2008?')).text).toMatch(
      /^\*\*I don’t have prices for Apple \(AAPL\) in 2008/,
    );
  });

  test('that does not exist is named as unknown', async () => {
    expect((await askAsHolder('What is the price of ZZZZQ?')).text).toContain('I can’t find ZZZZQ');
  });
});

describe('why it moved', () => {
  test('sets the move beside its sector and the market', async () => {
    const { text, card } = await askAsHolder('why is nvidia down');

    expect(text).toContain('is down 5.00% today, more than its sector');
    expect(card.moves).toMatchObject([
      { symbol: 'NVDA', change_pct: -5 },
      { symbol: 'XLK', change_pct: -1 },
      { symbol: 'SPY' },
    ]);
  });

  test('quotes a dated headline without calling it the cause', async () => {
    expect((await askAsHolder('why is nvidia down')).text).toMatch(
      /“Chip export rules tightened” \(Example News, 8:00\sAM ET\), but I can’t tell whether it caused/,
    );
  });

  test('corrects a wrong premise', async () => {
    expect((await askAsHolder('why is nvidia up')).text).toContain(
      'In fact, Nvidia (NVDA) is down',
    );
  });

  test('does not offer an old headline', async () => {
    marketData.setHeadlines('INTC', [
      createHeadline('Factory delayed', '2026-11-02T13:00:00.000Z'),
    ]);

    expect((await askAsHolder('Why did INTC move today?')).text).toContain(
      'I have no headline from that time',
    );
  });

  test("keeps a headline's Markdown as text", async () => {
    marketData.setHeadlines('AMD', [
      createHeadline('**Buy** [now](/settings)', '2027-01-08T13:00:00.000Z'),
    ]);

    expect((await askAsHolder('Why did AMD move today?')).text).toContain(
      '\\*\\*Buy\\*\\* \\[now\\]',
    );
  });
});

describe('a comparison', () => {
  test('has a rebased series, risk, yield and fee for each fund', async () => {
    const { card } = await askAsHolder('Compare VTI and QQQ');
    const figures = {
      volatility_pct: expect.any(Number),
      max_drawdown_pct: expect.any(Number),
      dividend_yield_pct: expect.any(Number),
    };

    expect(card.securities).toMatchObject([
      { symbol: 'VTI', expense_ratio_pct: 0.03, ...figures },
      { symbol: 'QQQ', expense_ratio_pct: 0.18, ...figures },
    ]);
    expect(card.securities.map(({ return_pcts }) => return_pcts[0])).toEqual([0, 0]);
  });

  test('names no winner in a near tie', async () => {
    expect((await askAsHolder('VTI vs VOO')).text).toContain('They returned about the same');
  });

  test('of near-identical funds says that one is enough', async () => {
    expect((await askAsHolder('VOO vs SPY')).text).toContain('do nearly the same job');
  });
});

test.each([
  ['Is the market open tomorrow?', 'closed on Saturday, Jan 9, for the weekend'],
  ['Is the market open on Monday?', 'open on Monday, Jan 11'],
  ['Is the market open on MLK day?', 'closed on Monday, Jan 18'],
  ['Is the market open on Black Friday?', 'closes early, at 1:00'],
])('"%s" is answered for that day', async (question, expectedText) => {
  expect((await askAsHolder(question)).text).toContain(expectedText);
});

describe('the age of a price', () => {
  test.each([
    ['PEP', 'delayed', 'delayed by 15 minutes'],
    ['PG', 'end_of_day', 'end-of-day prices'],
  ])('is stated for %s on a %s feed', async (symbol, feed, expectedText) => {
    marketData.setQuote(symbol, { price: 100, feed });
    clock.advanceTime(60_000);

    expect((await askAsHolder(`What is the price of ${symbol}?`)).text).toContain(expectedText);
  });

  test('is stated with the cached figure in an outage', async () => {
    clock.setTime('2027-01-08T18:00:00Z');
    await askAsHolder('What is the price of NVDA?');
    marketData.fail();
    clock.setTime('2027-01-08T19:00:00Z');

    expect((await askAsHolder('What is the price of NVDA?')).text).toMatch(
      /\$190\.00.*these figures are from 1:00\sPM ET/,
    );
  });

  test('is replaced by an apology when nothing is cached', async () => {
    marketData.fail();

    expect((await askAsHolder('What is the price of ARKK?')).text).toContain(
      'I can’t get a price for ARKK right now',
    );
  });

  test('names the last trading day on a weekend', async () => {
    clock.setTime('2027-01-10T18:00:00Z');

    expect((await askAsHolder('What is the price of NVDA?')).text).toContain(
      'closed at $190.00 on Friday',
    );
  });
});
