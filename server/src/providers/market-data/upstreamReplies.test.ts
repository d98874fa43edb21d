import { describe, expect, test } from 'vitest';

import {
  createSnapshotRow,
  GROUPED_PATH,
  replyWithError,
  SNAPSHOT_PATH,
  startMarketUpstream,
  TICKERS_PATH,
} from '../../../../test/support/marketUpstream';

const DAILY_BARS_PATH = '/v2/aggs/ticker/AAPL/range/1/day/*';
const LAST_TWO_SESSIONS = {
  [`${GROUPED_PATH}/2027-01-07`]: { results: [{ T: 'AAPL', c: 110, v: 1000 }] },
  [`${GROUPED_PATH}/2027-01-06`]: { results: [{ T: 'AAPL', c: 100, v: 1000 }] },
};
const CLOSING_QUOTE = {
  price: 110,
  prev_close: 100,
  trading_date: '2027-01-07',
  as_of: '2027-01-07T21:00:00.000Z',
  feed: 'end_of_day',
};

describe('empty replies', () => {
  test('a reply without results is an empty history', async () => {
    const { adapter } = await startMarketUpstream({
      [DAILY_BARS_PATH]: { status: 'OK', resultsCount: 0 },
    });

    expect(await adapter.fetchDailyCloses('AAPL', '2027-01-02', '2027-01-03')).toEqual([]);
  });

  test('a reply whose rows are all malformed is an error', async () => {
    const { adapter } = await startMarketUpstream({
      [DAILY_BARS_PATH]: { status: 'OK', results: [{ close: 110 }, { close: 111 }] },
    });

    await expect(adapter.fetchDailyCloses('AAPL', '2027-01-06', '2027-01-07')).rejects.toThrow(
      'all 2 rows',
    );
  });

  test('a search that matches only a warrant has no results', async () => {
    const { adapter } = await startMarketUpstream({
      [TICKERS_PATH]: { results: [{ ticker: 'OXY.WS', name: 'Occidental', type: 'WARRANT' }] },
    });

    expect(await adapter.searchListings('OXY.WS')).toEqual([]);
  });

  test('a batch matches its rows by ticker when one is omitted', async () => {
    const { adapter } = await startMarketUpstream({
      [SNAPSHOT_PATH]: { tickers: [createSnapshotRow('VTI', 300, 299)] },
    });

    expect(await adapter.fetchQuotes(['NOSUCH', 'VTI'])).toMatchObject([
      { symbol: 'VTI', price: 300 },
    ]);
  });

  test('after the nightly reset, a quote comes from the last two closes', async () => {
    const { adapter } = await startMarketUpstream({
      [SNAPSHOT_PATH]: { tickers: [createSnapshotRow('AAPL', 0, 110)] },
      ...LAST_TWO_SESSIONS,
    });

    expect(await adapter.fetchQuotes(['AAPL'])).toMatchObject([CLOSING_QUOTE]);
  });

  test('a pre-market trade does not replace the close', async () => {
    const row = {
      ...createSnapshotRow('AAPL', 0, 110),
      min: { c: 115 },
      lastTrade: { p: 115 },
      todaysChange: 5,
    };
    const { adapter } = await startMarketUpstream({
      [SNAPSHOT_PATH]: { tickers: [row] },
      ...LAST_TWO_SESSIONS,
    });

    expect(await adapter.fetchQuotes(['AAPL'])).toMatchObject([CLOSING_QUOTE]);
  });

  test("without the whole-market table, a reset quote comes from the symbol's own history", async () => {
    const { adapter } = await startMarketUpstream({
      [SNAPSHOT_PATH]: { tickers: [createSnapshotRow('AAPL', 0, 110)] },
      [DAILY_BARS_PATH]: {
        results: [
          { c: 100, t: Date.parse('2027-01-06T05:00Z') },
          { c: 110, t: Date.parse('2027-01-07T05:00Z') },
        ],
      },
    });

    expect(await adapter.fetchQuotes(['AAPL'])).toMatchObject([CLOSING_QUOTE]);
  });

  test('an untraded symbol whose close cannot be fetched does not fail the batch', async () => {
    const { adapter } = await startMarketUpstream({
      [SNAPSHOT_PATH]: {
        tickers: [createSnapshotRow('THIN', 0, 9), createSnapshotRow('AAPL', 120, 110)],
      },
      [`${GROUPED_PATH}*`]: replyWithError(500),
    });

    expect(await adapter.fetchQuotes(['THIN', 'AAPL'])).toMatchObject([{ symbol: 'AAPL' }]);
  });

  test('an empty batch sends no request, which would return the whole market', async () => {
    const { adapter, requests } = await startMarketUpstream({});

    expect(await adapter.fetchQuotes([])).toEqual([]);
    expect(requests).toEqual([]);
  });
});

describe('errors', () => {
  test('a 404 for a profile is an unknown symbol', async () => {
    const { adapter } = await startMarketUpstream({
      [`${TICKERS_PATH}/NOSUCH`]: replyWithError(404),
    });

    expect(await adapter.fetchProfile('NOSUCH')).toBeNull();
  });

  test('a plain-text 404 is an endpoint with nothing to offer', async () => {
    const { adapter } = await startMarketUpstream({});

    expect(await adapter.fetchHeadlines('AAPL')).toEqual([]);
  });

  test.each([400, 401, 500])('HTTP %i rejects without a retry', async (statusCode) => {
    const { adapter, requests } = await startMarketUpstream({
      [SNAPSHOT_PATH]: replyWithError(statusCode),
    });

    await expect(adapter.fetchQuotes(['AAPL'])).rejects.toMatchObject({
      upstreamStatus: statusCode,
    });
    expect(requests).toHaveLength(1);
  });

  test('an error inside an HTTP 200 is not taken for an empty reply', async () => {
    const { adapter } = await startMarketUpstream({ [SNAPSHOT_PATH]: { status: 'ERROR' } });

    await expect(adapter.fetchQuotes(['AAPL'])).rejects.toThrow('status ERROR');
  });

  test('a request that gets no reply times out', async () => {
    const { adapter } = await startMarketUpstream({ [SNAPSHOT_PATH]: () => undefined }, 50);

    await expect(adapter.fetchQuotes(['AAPL'])).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test.each([
    ['60 seconds', {}, 60_000],
    ['as long as Retry-After says', { 'retry-after': '120' }, 120_000],
  ])('a 429 pauses every request for %s', async (_name, headers, pauseMs) => {
    const { adapter, clock } = await startMarketUpstream({
      [SNAPSHOT_PATH]: (_url, response) => response.writeHead(429, headers).end(),
    });
    await expect(adapter.fetchQuotes(['AAPL'])).rejects.toThrow('429');

    clock.advanceTime(pauseMs - 1);
    await expect(adapter.fetchHeadlines(null)).rejects.toThrow('paused');
    clock.advanceTime(1);
    await expect(adapter.fetchHeadlines(null)).resolves.toEqual([]);
  });
});

describe('a plan without snapshots', () => {
  const replies = { '/v2/snapshot/*': replyWithError(403), ...LAST_TWO_SESSIONS };

  test('gets end-of-day quotes', async () => {
    const { adapter } = await startMarketUpstream(replies);

    expect(await adapter.fetchQuotes(['AAPL'])).toMatchObject([CLOSING_QUOTE]);
  });

  test('gets movers from the same closes', async () => {
    const { adapter } = await startMarketUpstream(replies);

    expect(await adapter.fetchMovers()).toMatchObject([
      { ...CLOSING_QUOTE, dollar_volume: 110_000 },
    ]);
  });

  test('spends no further calls on later quotes', async () => {
    const { adapter, requests } = await startMarketUpstream(replies);
    await adapter.fetchQuotes(['AAPL']);
    await adapter.fetchQuotes(['VTI']);

    expect(requests).toHaveLength(3);
  });

  test.each([
    ['forbidden', replyWithError(403)],
    ['empty', { resultsCount: 0 }],
  ])("steps back a session when today's closes are %s", async (_name, reply) => {
    const { adapter, clock } = await startMarketUpstream({
      ...replies,
      [`${GROUPED_PATH}/2027-01-08`]: reply,
    });
    clock.setTime('2027-01-08T22:00:00Z');

    expect(await adapter.fetchQuotes(['AAPL'])).toMatchObject([CLOSING_QUOTE]);
  });

  test("picks up today's closes once they are published", async () => {
    const upstream = await startMarketUpstream({ ...replies });
    upstream.clock.setTime('2027-01-08T22:00:00Z');
    await upstream.adapter.fetchQuotes(['AAPL']);
    upstream.replies[`${GROUPED_PATH}/2027-01-08`] = { results: [{ T: 'AAPL', c: 121 }] };
    upstream.clock.setTime('2027-01-08T22:30:00Z');

    expect(await upstream.adapter.fetchQuotes(['AAPL'])).toMatchObject([
      { price: 121, prev_close: 110 },
    ]);
  });

  test('shortens a forbidden history, and remembers the allowed length', async () => {
    const getStartDate = (path) => path.split('/').at(-2);
    const { adapter, listPaths } = await startMarketUpstream({
      [DAILY_BARS_PATH]: (url, response) =>
        getStartDate(url.pathname) < '2025-01-08'
          ? replyWithError(403)(url, response)
          : { results: [] },
    });
    await adapter.fetchDailyCloses('AAPL', '2021-12-08', '2027-01-07');
    await adapter.fetchDailyCloses('AAPL', '2021-12-08', '2027-01-07');

    expect(listPaths().map(getStartDate)).toEqual([
      '2021-12-08',
      '2022-01-09',
      '2025-01-09',
      '2025-01-09',
    ]);
  });
});

describe('paging', () => {
  const firstPage = {
    results: [{ ticker: 'A', name: 'Agilent' }],
    next_url: 'https://elsewhere.invalid:443/page-2?cursor=abc',
  };
  const secondPage = { results: [{ ticker: 'B', name: 'Barrick' }] };

  test('follows next_url on the configured host, with the key in a header', async () => {
    const { adapter, requests } = await startMarketUpstream({
      [TICKERS_PATH]: firstPage,
      '/page-2': secondPage,
    });

    expect(await adapter.fetchListings()).toMatchObject([{ symbol: 'A' }, { symbol: 'B' }]);
    expect([requests[1].url.search, requests[1].headers.authorization]).toEqual([
      '?cursor=abc',
      'Bearer test-key',
    ]);
  });

  test('rejects rather than return half a list', async () => {
    const { adapter } = await startMarketUpstream({ [TICKERS_PATH]: firstPage });

    await expect(adapter.fetchListings()).rejects.toThrow('missing');
  });

  test('stops at a page that links to itself', async () => {
    const { adapter } = await startMarketUpstream({
      [TICKERS_PATH]: firstPage,
      '/page-2': { ...firstPage, ...secondPage },
    });

    expect(await adapter.fetchListings()).toHaveLength(2);
  });

  test('continues the instrument list where a 429 stopped it', async () => {
    const { adapter, clock, replies, listPaths } = await startMarketUpstream({
      [TICKERS_PATH]: firstPage,
      '/page-2': replyWithError(429),
    });
    await expect(adapter.fetchListings()).rejects.toThrow('429');
    replies['/page-2'] = secondPage;
    clock.advanceTime(60_000);

    expect(await adapter.fetchListings()).toHaveLength(2);
    expect(listPaths()).toEqual([TICKERS_PATH, '/page-2', '/page-2']);
  });
});
