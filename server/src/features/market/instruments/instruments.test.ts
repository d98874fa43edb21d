import { DAY_MS } from '@keelson/core/math/timeUnits';
import { afterEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/setUpTestServer';
import { REFRESH_INSTRUMENTS_JOB } from '../jobs';
import { SEARCHES_PER_MINUTE } from '../routes';
import { createMarketService } from '../service';

const server = await setUpTestServer();
const { marketData } = server;
const { market } = server.services;
const user = await server.createUser();

marketData.addInstruments([
  { symbol: 'APP', name: 'AppLovin Corporation', total_share_count: 1e6 },
  { symbol: 'APLE', name: 'Apple Hospitality REIT, Inc.', total_share_count: 1e6 },
  { symbol: 'KIMpL', name: 'Kimco Realty Preferred L', is_preferred: true },
]);
afterEach(marketData.recover);

const requestSearch = (query) => user.get(`/search?q=${encodeURIComponent(query)}`);
const searchSymbols = async (query) =>
  (await requestSearch(query)).body.map(({ symbol }) => symbol);

describe('search', () => {
  test('returns symbol, name and type', async () => {
    expect((await requestSearch('vti')).body[0]).toMatchObject({
      symbol: 'VTI',
      name: 'Vanguard Total Stock Market ETF',
      type: 'etf',
    });
  });

  test('puts the exact symbol first, then the best-known company', async () => {
    expect((await searchSymbols('app')).slice(0, 2)).toEqual(['APP', 'AAPL']);
  });

  test('puts a well-known company before an obscure namesake', async () => {
    expect(await searchSymbols('apple')).toEqual(['AAPL', 'APLE']);
  });

  test('does not match the "Corporation" in a name', async () => {
    expect(await searchSymbols('co')).not.toContain('NVDA');
  });

  test.each([
    ['BRK-B', 'BRK.B'],
    ['BRK/B', 'BRK.B'],
    ['brk b', 'BRK.B'],
    ['BRKB', 'BRK.B'],
    ['mircosoft', 'MSFT'],
    ['nvidai', 'NVDA'],
    ['teslla', 'TSLA'],
    ['amazn', 'AMZN'],
    ['starbuks', 'SBUX'],
    ['google', 'GOOGL'],
    ['facebook', 'META'],
    ['jp morgan', 'JPM'],
    ['mcdonalds', 'MCD'],
    ['coca cola', 'KO'],
    ['s&p500', 'VOO'],
    ['at&t', 'T'],
    ['johnson and johnson', 'JNJ'],
    ['nike stock', 'NKE'],
    ['Apple Inc.', 'AAPL'],
    ['$tsla', 'TSLA'],
  ])('"%s" finds %s first', async (query, expectedSymbol) => {
    expect((await searchSymbols(query))[0]).toBe(expectedSymbol);
  });

  test.each(['qqqzzz', '%', "'; --", '日本'])('"%s" has no match', async (query) => {
    expect(await searchSymbols(query)).toEqual([]);
  });

  test.each(['', '   ', 'a'.repeat(21), 'a\0'])('refuses the query %j', async (query) => {
    expect((await requestSearch(query)).status).toBe(400);
  });

  test('works from the stored list while the upstream is down', async () => {
    await market.listActiveInstruments();
    marketData.fail();

    expect(
      await createMarketService(server.dependencies).searchInstruments('costco'),
    ).toMatchObject([{ symbol: 'COST' }]);
  });

  test('reports an outage rather than "no match"', async () => {
    marketData.fail();

    expect(await requestSearch('zzyzx')).toMatchObject({
      status: 503,
      body: { code: 'market_data_unavailable' },
    });
  });

  test('finds a stock that listed after the last download', async () => {
    await market.listActiveInstruments();
    marketData.addInstrument({ symbol: 'NEWIPO', name: 'Quixotic Robots Inc.' });

    expect(await searchSymbols('quixotic')).toEqual(['NEWIPO']);
  });

  test('is rate-limited for each user', async () => {
    const eagerUser = await server.createUser();
    await Promise.all(
      Array.from({ length: SEARCHES_PER_MINUTE }, () => eagerUser.get('/search?q=vti')),
    );

    expect((await eagerUser.get('/search?q=vti')).body.code).toBe('rate_limited');
  });
});

describe('resolving typed symbols', () => {
  const resolveSymbol = async (typedSymbol) =>
    (await market.resolveSymbols([typedSymbol])).get(typedSymbol)?.symbol;

  test.each([
    [' brk/b ', 'BRK.B'],
    ['KIMpL', 'KIMpL'],
    ['aapl', 'AAPL'],
    ['NOSUCH', undefined],
    ['AAP.L', undefined],
    ['../etc', undefined],
  ])('"%s" gives %s', async (typedSymbol, expectedSymbol) => {
    expect(await resolveSymbol(typedSymbol)).toBe(expectedSymbol);
  });

  test('2,000 unknown symbols take few upstream calls', async () => {
    await market.listActiveInstruments();
    const callCount = marketData.getCallCount();
    const resolved = await market.resolveSymbols([
      'VTI',
      ...Array.from({ length: 2000 }, (_, index) => `X${index}`),
    ]);

    expect([...resolved.keys()]).toEqual(['VTI']);
    expect(marketData.getCallCount() - callCount).toBeLessThan(40);
  });

  test('an outage is not taken for an unknown symbol', async () => {
    marketData.fail();

    await expect(resolveSymbol('UNSEEN')).rejects.toMatchObject({ statusCode: 503 });
  });
});

describe('a CUSIP lookup', () => {
  test('tells a match from no match', async () => {
    expect(Object.fromEntries(await market.findSymbolsByCusip(['037833100', '000000000']))).toEqual(
      { '037833100': 'AAPL', '000000000': null },
    );
  });

  test('answers from its cache in an outage, and omits the rest', async () => {
    await market.findSymbolsByCusip(['191216100']);
    marketData.fail();

    expect(Object.fromEntries(await market.findSymbolsByCusip(['191216100', '594918104']))).toEqual(
      { '191216100': 'KO' },
    );
  });
});

describe('the instrument list', () => {
  test('is the same array until it changes', async () => {
    const instruments = await market.listActiveInstruments();
    expect(await market.listActiveInstruments()).toBe(instruments);

    marketData.addInstrument({ symbol: 'ADDED' });
    await server.runJob(REFRESH_INSTRUMENTS_JOB);
    expect(await market.listActiveInstruments()).toContainEqual(
      expect.objectContaining({ symbol: 'ADDED' }),
    );
  });

  test('supplies name and type when a profile cannot be loaded', async () => {
    await market.listActiveInstruments();
    marketData.fail('fetchProfile');

    expect((await market.getInstruments(['DUK'])).get('DUK')).toMatchObject({
      short_name: 'Duke Energy',
      type: 'stock',
      has_profile: false,
    });
  });

  test('drops a delisted stock from search but keeps its profile', async () => {
    await market.listActiveInstruments();
    await market.getInstruments(['SNAP']);
    marketData.delist('SNAP');
    server.clock.advanceTime(DAY_MS);
    await server.runJob(REFRESH_INSTRUMENTS_JOB);

    expect(await searchSymbols('SNAP')).not.toContain('SNAP');
    expect((await user.get('/tickers/SNAP')).body).toMatchObject({
      is_active: false,
      sector: 'communication_services',
    });
  });
});
