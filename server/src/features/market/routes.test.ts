import { CHART_RANGES } from '@keelson/core/api/ticker';
import { afterEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { marketData } = server;
const user = await server.createUser();
const getBody = async (url) => (await user.get(url)).body;

marketData.setQuote('ROCKET', { price: 60, prev_close: 40 });
marketData.setQuote('PENNY', { price: 3, prev_close: 1, dollar_volume: 1e9 });
marketData.setQuote('THIN', { price: 90, prev_close: 30, dollar_volume: 50_000 });
marketData.setQuote('MERGED', { price: 190, prev_close: 10 });
marketData.addSplit('MERGED', { execution_date: '2027-01-08', split_from: 10, split_to: 1 });
marketData.setQuote('XLE', { price: 55, prev_close: 50 });
marketData.setCloses('XLE', { '2026-12-08': 110, '2026-12-31': 44, '2027-01-07': 50 });
afterEach(marketData.recover);

describe('GET /quotes', () => {
  test('leaves out unknown and malformed symbols', async () => {
    expect(await getBody('/quotes?symbols=aapl,NOSUCH,%00,brk-b,AAPL')).toMatchObject([
      { symbol: 'AAPL' },
      { symbol: 'BRK.B' },
    ]);
  });

  test('names its limit', async () => {
    expect(await user.get(`/quotes?symbols=${'A,'.repeat(501)}`)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('500') },
    });
  });

  test('makes one upstream call for 200 concurrent requests of a stale symbol', async () => {
    await user.get('/quotes?symbols=MSFT');
    marketData.setQuote('MSFT', { price: 500 });
    server.clock.advanceTime(60_000);
    const callCount = marketData.getCallCount('fetchQuotes');
    const replies = await Promise.all(
      Array.from({ length: 200 }, () => getBody('/quotes?symbols=MSFT')),
    );

    expect(replies.filter(([quote]) => quote.symbol === 'MSFT')).toHaveLength(200);
    expect(marketData.getCallCount('fetchQuotes') - callCount).toBe(1);
  });
});

describe('GET /tickers/:symbol', () => {
  test('has the profile, quote and key figures', async () => {
    marketData.addInstrument({
      symbol: 'ACME',
      name: 'Acme Corporation',
      sector: 'industrials',
      total_share_count: 1e6,
    });
    marketData.setQuote('ACME', { price: 100 });
    marketData.setCloses('ACME', {
      '2025-06-02': 500,
      '2026-01-08': 80,
      '2026-06-01': 125,
      '2027-01-07': 100,
    });
    marketData.setDividends('ACME', { '2027-01-07': 4 });

    expect(await getBody('/tickers/acme')).toMatchObject({
      short_name: 'Acme',
      sector: 'industrials',
      quote: { price: '100' },
      // (100 + 4) / 80 is a return of 30%.
      statistics: {
        market_cap: '100000000',
        year_range: { low: 80, high: 125 },
        dividend_yield_pct: 4,
        year_return_pct: expect.closeTo(30),
      },
    });
  });

  test('has no financials for an ETF', async () => {
    expect(await getBody('/tickers/VTI')).toMatchObject({ type: 'etf', financials: [] });
  });

  test('is 404 for an unknown symbol', async () => {
    expect(await user.get('/tickers/NOSUCH')).toMatchObject({
      status: 404,
      body: { code: 'unknown_symbol' },
    });
  });

  test('keeps the price when history and dividends are unavailable', async () => {
    marketData.fail('fetchDailyCloses', 'fetchDividends');

    expect(await getBody('/tickers/IBM')).toMatchObject({
      quote: { symbol: 'IBM' },
      statistics: { year_range: null, dividend_yield_pct: null },
    });
  });

  test.each(CHART_RANGES)('the %s chart ends at the quoted price', async (range) => {
    const { quote } = await getBody('/tickers/AAPL');
    const { points, covers_range } = await getBody(`/tickers/AAPL/chart?range=${range}`);

    expect([points.at(-1).price, covers_range]).toEqual([Number(quote.price), true]);
    expect(points.length).toBeGreaterThan(15);
  });

  test('the day chart starts at the previous close', async () => {
    expect((await getBody('/tickers/XLE/chart?range=1D')).points[0]).toEqual({
      time: '2027-01-07',
      price: 50,
    });
  });

  test('unavailable headlines are an error, not an empty list', async () => {
    marketData.fail('fetchHeadlines');

    expect((await user.get('/tickers/IBM/headlines')).status).toBe(503);
  });
});

describe('GET /market/overview', () => {
  test('prices each index through its ETF', async () => {
    const [quote] = await getBody('/quotes?symbols=SPY');

    expect((await getBody('/market/overview')).indexes[0]).toMatchObject({
      label: 'S&P 500',
      symbol: 'SPY',
      quote,
    });
  });

  test('ranks the 11 sectors over a day, a week and a month', async () => {
    const { sectors } = await getBody('/market/overview');

    expect([sectors['1D'][0], sectors['1W'][0], sectors['1M'][10]]).toEqual(
      [10, 25, -50].map((change_pct) => ({ sector: 'energy', change_pct })),
    );
  });

  test('has movers without penny stocks, thin trading or splits', async () => {
    const symbols = (await getBody('/market/overview')).gainers.map(({ symbol }) => symbol);

    expect(symbols[0]).toBe('ROCKET');
    expect(symbols.filter((symbol) => ['PENNY', 'THIN', 'MERGED'].includes(symbol))).toEqual([]);
  });

  test('needs a session', async () => {
    expect((await server.anonymous.get('/market/overview')).status).toBe(401);
  });
});
