import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import {
  createReportedHoldings,
  createUnmappedHoldings,
  importTestFund,
} from '../../../../test/support/testFunds';
import { deactivateFund } from './fundQueries';

const [Q1, Q2, Q3] = ['2026-03-31', '2026-06-30', '2026-09-30'];

const server = await setUpTestServer();
const user = await server.createUser();

const TWO_QUARTERS = {
  [Q2]: createReportedHoldings({ AAPL: 400, KO: 400, V: 150, DIS: 50 }),
  [Q3]: createReportedHoldings({ AAPL: 500, KO: 300, V: 150, MSFT: 50 }),
};

const getPage = async (fund, query = '', client = user) =>
  (await client.get(`/funds/${fund.id}/positions?${query}`)).body;
const listSymbols = (entries) => entries.map((entry) => entry.symbol);

test('a new database tracks 26 funds', async () => {
  const { body } = await user.get('/funds');

  expect(body).toHaveLength(26);
  expect(body).toContainEqual(
    expect.objectContaining({ name: 'Berkshire Hathaway', cik: '1067983', report: null }),
  );
});

describe('with only the funds of each test', () => {
  beforeEach(() => server.queryRows('delete from funds'));

  test('positions are labelled against the prior quarter, with sold ones last', async () => {
    const page = await getPage(await importTestFund(server, TWO_QUARTERS));

    expect(page.positions).toMatchObject([
      {
        issuer: 'APPLE INC.',
        cusip: '037833100',
        symbol: 'AAPL',
        value_usd: 50_000,
        shares: 500,
        weight_pct: 50,
        change: 'added',
      },
      { symbol: 'KO', change: 'reduced' },
      { symbol: 'V', change: 'same' },
      { symbol: 'MSFT', change: 'new' },
      { symbol: 'DIS', change: 'sold', value_usd: 0, shares: 0 },
    ]);
  });

  test.each([
    ['', Q3],
    ['period=', Q3],
    [`period=${Q2}`, Q2],
  ])('the query "%s" selects %s', async (query, period) => {
    expect(await getPage(await importTestFund(server, TWO_QUARTERS), query)).toMatchObject({
      period,
      periods: [Q3, Q2],
    });
  });

  test('a filter returns only that change', async () => {
    const page = await getPage(await importTestFund(server, TWO_QUARTERS), 'filter=sold');

    expect(listSymbols(page.positions)).toEqual(['DIS']);
  });

  test("holdings in common are the caller's own, without what the fund sold", async () => {
    const fund = await importTestFund(server, TWO_QUARTERS);
    const holder = await server.createUser();
    for (const symbol of ['KO', 'DIS', 'VOO'])
      await holder.post('/holdings', { symbol, quantity: 1, avg_cost: 1 });

    expect(listSymbols((await getPage(fund, 'filter=in_common', holder)).positions)).toEqual([
      'KO',
    ]);
    expect(await getPage(fund, 'filter=in_common')).toMatchObject({
      common_symbols: [],
      positions: [],
    });
  });

  test('5,000 positions come in 50 pages without gaps or repeats', async () => {
    const holdings = createUnmappedHoldings(5000);
    const fund = await importTestFund(server, { [Q3]: holdings }, { market: null });

    const pages = [await getPage(fund)];
    while (pages.at(-1).next_page)
      pages.push(await getPage(fund, `page=${pages.at(-1).next_page}`));

    expect(pages).toHaveLength(50);
    expect(pages.flatMap((page) => page.positions.map(({ cusip }) => cusip))).toEqual(
      holdings.map(({ cusip }) => cusip),
    );
  });

  test('a fund without filings has an empty page', async () => {
    expect(await getPage(await importTestFund(server, {}))).toMatchObject({
      period: null,
      positions: [],
    });
  });

  test.each([
    [`period=${Q1}`, 404],
    ['period=2026-02-30', 400],
    ['page=0', 400],
    ['filter=shorted', 400],
  ])('the query "%s" gets %d', async (query, status) => {
    const fund = await importTestFund(server, TWO_QUARTERS);

    expect((await user.get(`/funds/${fund.id}/positions?${query}`)).status).toBe(status);
  });

  test('an unknown fund gets 404', async () => {
    expect((await user.get(`/funds/${randomUUID()}/positions`)).status).toBe(404);
  });

  test('the list has the latest report', async () => {
    await importTestFund(server, TWO_QUARTERS);

    const [summary] = (await user.get('/funds')).body;

    expect(summary.report).toMatchObject({
      period: Q3,
      total_value_usd: 100_000,
      position_count: 4,
    });
  });

  test('the list has the top holdings', async () => {
    await importTestFund(server, TWO_QUARTERS);

    const [summary] = (await user.get('/funds')).body;

    expect(listSymbols(summary.top_positions)).toEqual(['AAPL', 'KO', 'V', 'MSFT']);
  });

  test('a deactivated fund leaves the list at once', async () => {
    const fund = await importTestFund(server, TWO_QUARTERS);
    await user.get('/funds');

    await deactivateFund(server.database.system, fund.cik);

    expect((await user.get('/funds')).body).toEqual([]);
  });

  test('trends count the funds that hold, bought and sold a symbol', async () => {
    await importTestFund(server, TWO_QUARTERS);
    await importTestFund(server, {
      [Q2]: createReportedHoldings({ KO: 9 }),
      [Q3]: createReportedHoldings({ MSFT: 9 }),
    });

    const trends = (await user.get('/funds/trends')).body;

    expect([trends.most_held[0], trends.most_bought[0], trends.most_sold[0]]).toMatchObject([
      { symbol: 'MSFT', holder_count: 2 },
      { symbol: 'MSFT', buyer_count: 2 },
      { symbol: 'KO', seller_count: 2, holder_count: 1 },
    ]);
  });

  test('holders include a fund one quarter behind, and not one that stopped filing', async () => {
    await importTestFund(server, TWO_QUARTERS);
    await importTestFund(server, { [Q2]: createReportedHoldings({ V: 1 }) });
    await importTestFund(server, { [Q1]: createReportedHoldings({ V: 1 }) });

    const { holders } = (await user.get('/tickers/V/holders')).body;

    expect(holders).toMatchObject([
      { period: Q2, position: { weight_pct: 100 } },
      { period: Q3, position: { weight_pct: 15 } },
    ]);
  });
});
