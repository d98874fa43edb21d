import { expect, test } from 'vitest';

import { DEFAULT_TEST_TIME } from '../../../../test/fakes/fakeClock';
import {
  createSnapshotRow,
  replyWithError,
  SNAPSHOT_PATH,
  startMarketUpstream,
  TICKERS_PATH,
} from '../../../../test/support/marketUpstream';
import { systemClock } from '../../clock';
import { configureMarketData } from './configure';
import { findSector } from './sicSectors';

const createRateReply = (pair, rate) => ({
  [`/v2/aggs/ticker/C:${pair}/prev`]: { results: [{ c: rate }] },
});

test('the adapter refuses to start without an address', () => {
  expect(() => configureMarketData({}, { clock: systemClock })).toThrow(
    'MARKET_DATA_URL is not set',
  );
});

test.each([
  ['OK', 'live'],
  ['DELAYED', 'delayed'],
])('a snapshot with the status %s is a %s quote', async (status, feed) => {
  const { adapter } = await startMarketUpstream({
    [SNAPSHOT_PATH]: { status, tickers: [createSnapshotRow('AAPL', 120, 110)] },
  });

  expect(await adapter.fetchQuotes(['AAPL'])).toMatchObject([
    { price: 120, prev_close: 110, as_of: DEFAULT_TEST_TIME, trading_date: '2027-01-08', feed },
  ]);
});

test.each([
  ['after midnight', '2027-01-08T06:30:00Z', '2027-01-07'],
  ['on the Sunday after a holiday', '2027-01-04T02:00:00Z', '2026-12-31'],
])('a snapshot updated %s belongs to the last session', async (_name, updatedAt, expectedDate) => {
  const row = { ...createSnapshotRow('AAPL', 120, 110), updated: Date.parse(updatedAt) * 1e6 };
  const { adapter } = await startMarketUpstream({ [SNAPSHOT_PATH]: { tickers: [row] } });

  expect(await adapter.fetchQuotes(['AAPL'])).toMatchObject([{ trading_date: expectedDate }]);
});

test('the list keeps stocks and ETFs, and skips other and malformed rows', async () => {
  const results = [
    { ticker: 'TSM', name: 'TSMC', type: 'ADRC' },
    { ticker: 'KIMpL', name: 'Kimco', type: 'PFD' },
    { ticker: 'GLD', name: 'Gold', type: 'ETV' },
    { ticker: 'ABC.WS', name: 'Warrant', type: 'WARRANT' },
    { ticker: 7 },
  ];
  const { adapter } = await startMarketUpstream({ [TICKERS_PATH]: { results } });

  expect(await adapter.fetchListings()).toMatchObject([
    { symbol: 'TSM', type: 'stock', is_depositary_receipt: true },
    { symbol: 'KIMpL', type: 'stock', is_preferred: true },
    { symbol: 'GLD', type: 'etf', cik: null },
  ]);
});

test('a profile has a sector, share counts and a logo path without its host', async () => {
  const results = {
    ticker: 'AAPL',
    name: 'Apple\u0000 Inc.',
    cik: '320193',
    sic_code: '3571',
    share_class_shares_outstanding: 10,
    weighted_shares_outstanding: 12,
    branding: { icon_url: 'https://elsewhere.invalid/branding/icon.png' },
  };
  const { adapter } = await startMarketUpstream({ [`${TICKERS_PATH}/AAPL`]: { results } });

  expect(await adapter.fetchProfile('AAPL')).toMatchObject({
    name: 'Apple Inc.',
    cik: '0000320193',
    sector: 'technology',
    class_share_count: 10,
    total_share_count: 12,
    logo_path: '/branding/icon.png',
  });
});

test.each([
  ['the narrowest range', 'PFE', 2834, 'health_care'],
  ['the wider range', 'DOW', 2821, 'materials'],
  ['an override', 'GOOG', 7370, 'communication_services'],
  ['nothing', 'NEWCO', null, null],
])('a sector comes from %s for %s', (_name, symbol, sicCode, expectedSector) => {
  expect(findSector(symbol, sicCode)).toBe(expectedSector);
});

test.each([
  [['AAPL'], 'AAPL'],
  [[], null],
  [['GOOG', 'GOOGL'], null],
])('a CUSIP that matches %j gives %s', async (tickers, expectedSymbol) => {
  const { adapter } = await startMarketUpstream({
    [TICKERS_PATH]: { results: tickers.map((ticker) => ({ ticker, name: ticker })) },
  });

  expect(await adapter.fetchSymbolByCusip('037833100')).toBe(expectedSymbol);
});

test('an intraday price is dated at the end of its bar', async () => {
  const { adapter } = await startMarketUpstream({
    '/v2/aggs/ticker/AAPL/range/5/minute/*': {
      results: [{ c: 120, t: Date.parse('2027-01-08T14:30Z') }],
    },
  });

  expect(await adapter.fetchIntradayPrices('AAPL', '2027-01-08', '2027-01-08')).toEqual([
    { price: 120, timeMs: Date.parse('2027-01-08T14:35Z') },
  ]);
});

test.each([
  ['quoted above 1 is used as it is', 'EUR', createRateReply('EURUSD', 1.17), '1.17'],
  [
    'quoted below 1 comes from the inverse pair',
    'JPY',
    { ...createRateReply('JPYUSD', 0.0063), ...createRateReply('USDJPY', 160) },
    '0.00625',
  ],
  ['with no inverse pair is used as it is', 'CAD', createRateReply('CADUSD', 0.73), '0.73'],
  ['outside the plan is unknown', 'EUR', { '/v2/aggs/*': replyWithError(403) }, null],
])('a rate %s', async (_name, currency, replies, expectedRate) => {
  const { adapter } = await startMarketUpstream(replies);

  expect(await adapter.fetchUsdRate(currency)).toBe(expectedRate);
});

test('splits are requested for many symbols at once', async () => {
  const split = { execution_date: '2024-06-10', split_from: 1, split_to: 10 };
  const { adapter, requests } = await startMarketUpstream({
    '/stocks/v1/splits': { results: [{ ticker: 'NVDA', ...split }] },
  });

  expect(await adapter.fetchSplits(['AAPL', 'NVDA'], '2020-01-01')).toEqual([
    { symbol: 'NVDA', ...split },
  ]);
  expect(Object.fromEntries(requests[0].url.searchParams)).toMatchObject({
    'ticker.any_of': 'AAPL,NVDA',
    'execution_date.gte': '2020-01-01',
  });
});

test('a dividend in another currency is converted to dollars', async () => {
  const { adapter } = await startMarketUpstream({
    '/stocks/v1/dividends': {
      results: [{ ticker: 'RY', ex_dividend_date: '2026-10-26', cash_amount: 2, currency: 'CAD' }],
    },
    ...createRateReply('USDCAD', 1.25),
  });

  expect(await adapter.fetchDividends(['RY'], '2026-01-01')).toMatchObject([
    { symbol: 'RY', amount: 1.6 },
  ]);
});

test.each([403, 404])('dividends are unknown when their endpoint returns %i', async (status) => {
  const { adapter } = await startMarketUpstream({ '/stocks/v1/dividends': replyWithError(status) });

  expect(await adapter.fetchDividends(['KO'], '2026-01-01')).toBeNull();
});

test('a dividends reply without rows means that none were paid', async () => {
  const { adapter } = await startMarketUpstream({ '/stocks/v1/dividends': { status: 'OK' } });

  expect(await adapter.fetchDividends(['KO'], '2026-01-01')).toEqual([]);
});

test('extended hours count as closed', async () => {
  const { adapter } = await startMarketUpstream({
    '/v1/marketstatus/now': { market: 'extended-hours' },
  });

  expect(await adapter.fetchIsMarketOpen()).toBe(false);
});

test('a holiday is listed once for all exchanges', async () => {
  const rows = ['NYSE', 'NASDAQ', 'OTC'].map((exchange) => ({
    exchange,
    date: '2027-11-26',
    name: 'Thanksgiving',
    status: 'early-close',
  }));
  const { adapter } = await startMarketUpstream({ '/v1/marketstatus/upcoming': rows });

  expect(await adapter.fetchHolidays()).toEqual([
    { date: '2027-11-26', name: 'Thanksgiving', is_early_close: true },
  ]);
});

test('a headline keeps only a web address', async () => {
  const article = {
    id: '1',
    title: 'Title',
    published_utc: '2027-01-08T12:00:00Z',
    article_url: 'javascript:alert(1)',
  };
  const { adapter } = await startMarketUpstream({ '/v2/reference/news': { results: [article] } });

  expect(await adapter.fetchHeadlines('AAPL')).toMatchObject([{ title: 'Title', url: null }]);
});

test('yields are requested newest first and returned oldest first', async () => {
  const results = [
    { date: '2027-01-07', yield_10_year: 4.2 },
    { date: '2027-01-06', yield_10_year: 4.1 },
  ];
  const { adapter, requests } = await startMarketUpstream({
    '/fed/v1/treasury-yields': { results },
  });

  expect(await adapter.fetchTreasuryYields()).toMatchObject([
    { ten_year_pct: 4.1 },
    { ten_year_pct: 4.2, two_year_pct: null },
  ]);
  expect(requests[0].url.searchParams.get('sort')).toBe('date.desc');
});

test('a missing inflation rate is computed from the price index', async () => {
  const results = [
    { date: '2026-11-01', cpi: 309 },
    { date: '2025-11-01', cpi: 300 },
  ];
  const { adapter } = await startMarketUpstream({ '/fed/v1/inflation': { results } });

  expect(await adapter.fetchInflation()).toEqual([
    { date: '2026-11-01', annual_pct: expect.closeTo(3) },
  ]);
});

test('an SVG logo is refused', async () => {
  const { adapter } = await startMarketUpstream({
    '/icon': (_url, response) =>
      response.writeHead(200, { 'content-type': 'image/svg+xml' }).end('<svg/>'),
  });

  expect(await adapter.fetchLogo('/icon')).toBeNull();
});

test('a plan that forbids splits has none, which is not an outage', async () => {
  const { adapter } = await startMarketUpstream({ '/stocks/v1/splits': replyWithError(403) });

  expect(await adapter.fetchSplits(['AAPL'], '2017-01-08')).toEqual([]);
});
