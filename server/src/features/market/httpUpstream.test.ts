import { addDays } from '@keelson/core/math/calendarDate';
import { DAY_MS } from '@keelson/core/math/timeUnits';
import { expect, onTestFinished, test } from 'vitest';

import { DEFAULT_TEST_TIME } from '../../../../test/fakes/fakeClock';
import {
  createSnapshotRow,
  replyWithError,
  SNAPSHOT_PATH,
  startMarketUpstream,
  TICKERS_PATH,
} from '../../../../test/support/marketUpstream';
import { startTestServer } from '../../../../test/support/testServer';
import { configureMarketData } from '../../providers/market-data/configure';

const API_KEY = 'secret-market-key';

/** The whole API on a fresh database, against an upstream that has only a profile and a quote. */
async function startMinimalSetup() {
  const upstream = await startMarketUpstream({
    [`${TICKERS_PATH}/AAPL`]: {
      results: {
        ticker: 'AAPL',
        name: 'Apple Inc.',
        type: 'CS',
        branding: { icon_url: 'https://elsewhere.invalid/icon.png' },
      },
    },
    [SNAPSHOT_PATH]: { tickers: [createSnapshotRow('AAPL', 120, 100)] },
    '/icon.png': (_url, response) =>
      response.writeHead(200, { 'content-type': 'image/png' }).end('png bytes'),
  });
  const server = await startTestServer({
    createProviders: (runtime) => ({
      marketData: configureMarketData(
        { MARKET_DATA_URL: upstream.url, MARKET_DATA_KEY: API_KEY },
        runtime,
      ),
    }),
  });
  onTestFinished(server.stop);
  return { upstream, server, user: await server.createUser() };
}

test('a symbol that no list contains can be found, opened and held', async () => {
  const { user } = await startMinimalSetup();
  await user.post('/holdings', { symbol: 'AAPL', quantity: '10', avg_cost: '100' });

  expect((await user.get('/search?q=aapl')).body).toMatchObject([{ symbol: 'AAPL' }]);
  expect((await user.get('/tickers/AAPL')).body.quote.price).toBe('120');
  expect((await user.get('/portfolios')).body[0].total_value).toBe('1200');
});

test('without a dividends endpoint, the return is labelled as a price change', async () => {
  const { server, user } = await startMinimalSetup();
  await user.post('/holdings', { symbol: 'AAPL', quantity: '10', avg_cost: '100' });
  server.clock.advanceTime(3 * DAY_MS);
  const [{ id }] = (await user.get('/portfolios')).body;

  const history = await user.get(`/portfolios/${id}/history?range=1M`);

  expect(history.body.includes_dividends).toBe(false);
});

test.each([
  { currency: 'USD', includesDividends: true },
  { currency: 'CAD', includesDividends: false },
])(
  'without exchange rates, a $currency dividend sets includes_dividends to $includesDividends',
  async ({ currency, includesDividends }) => {
    const { upstream, server, user } = await startMinimalSetup();
    const ex_dividend_date = addDays(DEFAULT_TEST_TIME.slice(0, 10), 3);
    upstream.replies['/stocks/v1/dividends'] = {
      results: [{ ticker: 'AAPL', ex_dividend_date, cash_amount: 2, currency }],
    };
    await user.post('/holdings', { symbol: 'AAPL', quantity: '10', avg_cost: '100' });
    server.clock.advanceTime(3 * DAY_MS);
    const [{ id }] = (await user.get('/portfolios')).body;

    const history = await user.get(`/portfolios/${id}/history?range=1M`);

    expect(history.body.includes_dividends).toBe(includesDividends);
  },
);

test('a dividend without an exchange rate makes only its own symbol unknown', async () => {
  const { upstream, server } = await startMinimalSetup();
  upstream.replies['/stocks/v1/dividends'] = {
    results: [
      { ticker: 'RY', ex_dividend_date: '2026-07-27', cash_amount: 1.5, currency: 'USD' },
      { ticker: 'RY', ex_dividend_date: '2026-10-26', cash_amount: 2, currency: 'CAD' },
      { ticker: 'KO', ex_dividend_date: '2026-12-01', cash_amount: 0.5, currency: 'USD' },
    ],
  };

  const dividends = await server.services.market.getDividends(['RY', 'KO']);

  expect([...dividends.keys()]).toEqual(['KO']);
});

test.each([401, 429])(
  "the upstream's %i reaches the app as the cached quote",
  async (statusCode) => {
    const { upstream, server, user } = await startMinimalSetup();
    await user.get('/quotes?symbols=AAPL');
    upstream.replies[SNAPSHOT_PATH] = replyWithError(statusCode);
    server.clock.advanceTime(60_000);

    expect(await user.get('/quotes?symbols=AAPL')).toMatchObject({
      status: 200,
      body: [{ price: '120', as_of: DEFAULT_TEST_TIME, is_stale: true }],
    });
    expect(server.logLines.join()).not.toContain(API_KEY);
  },
);

test('a logo is served by this API without a token', async () => {
  const { server, user } = await startMinimalSetup();
  const { logo_url } = (await user.get('/tickers/AAPL')).body;

  expect(await server.anonymous.get(logo_url)).toMatchObject({
    body: 'png bytes',
    headers: { 'content-type': 'image/png' },
  });
});

test('a logo is fetched once', async () => {
  const { upstream, server, user } = await startMinimalSetup();
  const { logo_url } = (await user.get('/tickers/AAPL')).body;

  await server.anonymous.get(logo_url);
  await server.anonymous.get(logo_url);

  expect(upstream.listPaths().filter((path) => path === '/icon.png')).toHaveLength(1);
});
