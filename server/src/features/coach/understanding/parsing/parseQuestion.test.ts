import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createSampleRouter } from '../../../../../../test/support/sampleRouter';

// The fillers push the instruments after them out of the well-known ranks, as in a full listing.
const { parseText } = createSampleRouter({
  ALL: 'The Allstate Corporation',
  NOW: 'ServiceNow, Inc.',
  IT: 'Gartner, Inc.',
  A: 'Agilent Technologies, Inc.',
  ARM: 'Arm Holdings plc',
  BBY: 'Best Buy Co., Inc.',
  ...Object.fromEntries(range(600).map((index) => [`ZZ${index}`, `Filler ${index} Inc.`])),
  CASH: 'Pathward Financial, Inc.',
  CROX: 'Crocs, Inc.',
  FOMO: 'Fomo Worldwide, Inc.',
  GOOD: 'Gladstone Commercial Corporation',
  BPOP: 'Popular, Inc.',
  PMI: 'Picard Medical, Inc.',
});

describe('securities', () => {
  it.each([
    ['price of AAPL', ['AAPL']],
    ['hows nvda', ['NVDA']],
    ['thoughts on $so', ['SO']],
    ['brk-b quote', ['BRK.B']],
    ['Microsoft or Apple?', ['MSFT', 'AAPL']],
    ['procter and gamble vs j&j', ['PG', 'JNJ']],
    ['is coke cheap', ['KO']],
    ["what is McDonald's p/e", ['MCD']],
    ['teslas revenue', ['TSLA']],
    ['why is mircosoft down', ['MSFT']],
    ['is target a good buy', ['TGT']],
    ['F vs GM', ['F', 'GM']],
    ['is NOW overvalued', ['NOW']],
    ['what does COST cost now', ['COST']],
    ['price of crocs', ['CROX']],
    ['disney balance sheet', ['DIS']],
    ['is microsoft near its high', ['MSFT']],
    ['walmart target or costco', ['WMT', 'TGT', 'COST']],
    ['whats behind the move in target', ['TGT']],
    ['should i buy berkshire', ['BRK.B']],
  ])('finds the symbols in "%s"', async (text, symbols) => {
    expect((await parseText(text)).symbols).toEqual(symbols);
  });

  it.each([
    'should i sell it all now',
    'should I sell ALL my shares NOW',
    'IS CASH GOOD NOW',
    'what does a low cost fund cost',
    'is a target date fund popular',
    "what's the best buy right now",
    'I have FOMO about an ETF in my IRA',
    'do i pay PMI on an ARM',
    'is there a general rule for bonds',
    'i owe 3k on my visa card',
    'i work at google',
    'what time does target close',
    'how is the S&P 500',
  ])('finds no symbol in "%s"', async (text) => {
    expect(await parseText(text)).toMatchObject({ symbols: [], unknownSymbols: [] });
  });

  it('reports a ticker that is not listed', async () => {
    expect((await parseText('price of QZXW')).unknownSymbols).toEqual(['QZXW']);
  });

  it('maps an index and a sector to their ETFs', async () => {
    expect((await parseText('the nasdaq or energy')).proxySymbols).toEqual(['QQQ', 'XLE']);
  });
});

describe('funds', () => {
  it.each([
    ['what did buffet buy', 'berkshire'],
    ['what did berkshire buy', 'berkshire'],
    ["ackman's holdings", 'pershing'],
    ['latest from pershing square', 'pershing'],
    ['what is cathy woods selling', 'ark'],
  ])('finds the fund in "%s"', async (text, fundId) => {
    expect(await parseText(text)).toMatchObject({ fundIds: [fundId], symbols: [] });
  });

  it('reports a well-known investor who is not tracked', async () => {
    expect((await parseText('what does burry own')).untrackedFundNames).toEqual(['Michael Burry']);
  });
});

describe('figures', () => {
  it.each([
    ['invest 5k', 5000, 'once'],
    ['invest $1,250.50', 1250.5, 'once'],
    ['i have 1.1k', 1100, 'once'],
    ['five hundred bucks', 500, 'once'],
    ['two hundred and fifty thousand', 250_000, 'once'],
    ['half a million', 500_000, 'once'],
    ['2 grand', 2000, 'once'],
    ['i owe 4000', 4000, 'once'],
    ['my rent is 1975', 1975, 'once'],
    ['250/mo', 250, 'monthly'],
    ['put 200 more into VOO every month', 200, 'monthly'],
    ['my monthly expenses are 3000', 3000, 'monthly'],
    ['$100 every two weeks', 100, 'biweekly'],
    ['i make 85k a year', 85_000, 'yearly'],
    ['i make 28 an hour', 58_240, 'yearly'],
    ['$20/hr', 41_600, 'yearly'],
  ])('reads the amount in "%s"', async (text, value, cadence) => {
    expect((await parseText(text)).amounts).toMatchObject([{ value, cadence }]);
  });

  it.each([
    'my 401k',
    'the S&P 500',
    'a 529 plan',
    'a 10-K',
    'a 60/40 mix',
    'the rule of 72',
    'which one',
  ])('reads no amount in "%s"', async (text) => {
    expect((await parseText(text)).amounts).toEqual([]);
  });

  it('gives a cadence only to the amount that it follows', async () => {
    const { amounts } = await parseText('10k now and 200 a month');
    expect(amounts.map(({ cadence }) => cadence)).toEqual(['once', 'monthly']);
  });

  it('keeps the words of the clause around a figure', async () => {
    const { amounts } = await parseText('hi, i owe 4k on a card and want out');
    expect(amounts).toMatchObject([{ precedingText: 'i owe', followingText: 'on a card' }]);
  });

  it.each([
    ['at 6.5%', 6.5],
    ['seven percent', 7],
    ['24.99 apr', 24.99],
    ['350k at 6.75', 6.75],
    ['60 basis points', 0.6],
  ])('reads the rate in "%s"', async (text, valuePct) => {
    expect((await parseText(text)).rates).toMatchObject([{ valuePct }]);
  });

  it.each([
    ['for 30 yrs', 360],
    ['a 72-month loan', 72],
    ['over two decades', 240],
    ['in a year and a half', 18],
  ])('reads the duration in "%s"', async (text, monthCount) => {
    expect((await parseText(text)).durations).toMatchObject([{ monthCount }]);
  });

  it('reads a current age and a retirement age', async () => {
    const { ages } = await parseText("i'm 34, can i retire at 60");
    expect(ages.map(({ age }) => age)).toEqual([34, 60]);
  });

  it.each(['29M, what now', '29F here, what now', "i'm 29m"])(
    'reads an age and no amount in "%s"',
    async (text) => {
      expect(await parseText(text)).toMatchObject({ ages: [{ age: 29 }], amounts: [] });
    },
  );

  it('tells a calendar year from an amount', async () => {
    expect(await parseText('save 2000 by 2030')).toMatchObject({
      amounts: [{ value: 2000 }],
      calendarYears: [2030],
    });
  });

  it('reads a share count', async () => {
    expect((await parseText('15 shares of costco')).shareCounts).toEqual([15]);
  });
});

it.each([
  ['this week', '2026-06-14', null],
  ['last month', '2026-04-30', '2026-05-31'],
  ['ytd', '2025-12-31', null],
  ['in 2022', '2021-12-31', '2022-12-31'],
  ['since october', '2025-09-30', null],
  ['over the past five years', '2021-06-17', null],
])('reads the period "%s" on 17 June 2026', async (period, baseDate, endDate) => {
  expect((await parseText(`how did VTI do ${period}`)).lookback).toMatchObject({
    baseDate,
    endDate,
  });
});

it('reads no period in a future year', async () => {
  expect((await parseText('where will VTI be in 2030')).lookback).toBeNull();
});
