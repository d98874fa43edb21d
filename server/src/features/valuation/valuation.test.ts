import { DAY_MS, HOUR_MS } from '@keelson/core/math/timeUnits';
import { afterEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { getNewYorkDate } from '../../calendar/newYorkTime';
import { createValuationService } from './service';

/** Worth 130.79 on ten shares. */
const FLAT_CASH_FLOWS = [100, 100, 100, 100, 100];

// Valuations are cached per symbol, so each test uses its own.
const server = await setUpTestServer();
const user = await server.createUser();

const requestValuation = (symbol) => user.get(`/tickers/${symbol}/valuation`);
const getValuation = async (symbol) => (await requestValuation(symbol)).body;
const getIntrinsicValue = async (symbol) => Number((await getValuation(symbol)).intrinsic_value);

async function storeFlatValuation(symbol) {
  server.filings.setFreeCashFlows(symbol, FLAT_CASH_FLOWS);
  await getValuation(symbol);
}

afterEach(() => {
  server.filings.endOutage();
  server.marketData.recover();
});

test('five years of positive cash flow give a value, a margin and a label', async () => {
  server.filings.setFreeCashFlows('KO', FLAT_CASH_FLOWS);
  server.marketData.setQuote('KO', { price: 100 });

  expect(await getValuation('KO')).toMatchObject({
    intrinsic_value: expect.stringMatching(/^130\.78/),
    margin_of_safety: expect.closeTo(0.2354, 4),
    label: 'undervalued',
    reason: null,
    inputs: { growth_rate: 0, discount_rate: 0.09, shares_out: '10' },
  });
});

test('a negative latest cash flow is not computable, with a reason in plain words', async () => {
  server.filings.setFreeCashFlows('PEP', [100, 100, 100, 100, -5]);

  expect(await getValuation('PEP')).toMatchObject({
    intrinsic_value: null,
    margin_of_safety: null,
    label: 'not_computable',
    reason: expect.stringContaining('no cash left over'),
  });
});

test('an ETF has neither a value nor financials', async () => {
  expect(await getValuation('VOO')).toMatchObject({ label: 'not_computable', financials: [] });
});

test('a stock without a CIK is not computable', async () => {
  server.marketData.addInstrument({ symbol: 'NOCIK' });

  expect((await getValuation('NOCIK')).reason).toContain('reports at the SEC');
});

test('a depositary receipt keeps its financials and has no multiples', async () => {
  const valuation = await getValuation('TSM');

  expect(valuation).toMatchObject({ currency: 'TWD', multiples: null, financials: { length: 5 } });
});

test('without a price there is a value and no margin', async () => {
  server.marketData.setQuote('KR', null);

  expect(await getValuation('KR')).toMatchObject({
    intrinsic_value: expect.any(String),
    margin_of_safety: null,
  });
});

test('a typed form of a share class finds its instrument', async () => {
  expect((await getValuation('brk-b')).symbol).toBe('BRK.B');
});

test('an unknown symbol gets 404', async () => {
  expect((await requestValuation('NOSUCH')).status).toBe(404);
});

test('the ticker route lists five fiscal years, oldest first', async () => {
  const { financials } = (await user.get('/tickers/MSFT')).body;

  expect(financials.map((year) => year.fiscal_year)).toEqual([2021, 2022, 2023, 2024, 2025]);
});

describe('freshness', () => {
  test('concurrent first reads fetch the filings once', async () => {
    const callCount = server.filings.getCallCount();

    await Promise.all([getValuation('WMT'), getValuation('WMT'), getValuation('WMT')]);

    expect(server.filings.getCallCount()).toBe(callCount + 1);
  });

  test("another process reuses the day's stored valuation", async () => {
    const expected = await server.services.valuation.getValuation('PG');
    server.filings.setFreeCashFlows('PG', FLAT_CASH_FLOWS);
    const otherProcess = createValuationService({ ...server.dependencies, ...server.services });

    expect(await otherProcess.getValuation('PG')).toEqual(expected);
  });

  test.each([
    ['MO', HOUR_MS, 130.79],
    ['TGT', DAY_MS, 261.58],
  ])('%s files again, and after %d ms its value is %d', async (symbol, elapsedMs, expected) => {
    await storeFlatValuation(symbol);
    server.filings.setFreeCashFlows(symbol, [200, 200, 200]);

    server.clock.advanceTime(elapsedMs);

    expect(await getIntrinsicValue(symbol)).toBeCloseTo(expected, 2);
  });

  test('the label follows the price within the day', async () => {
    server.marketData.setQuote('MCD', { price: 100 });
    await storeFlatValuation('MCD');

    server.marketData.setQuote('MCD', { price: 160 });
    server.clock.advanceTime(HOUR_MS);

    expect(await getValuation('MCD')).toMatchObject({ price: '160', label: 'overvalued' });
  });
});

describe('outages', () => {
  test('a filings outage is an error', async () => {
    server.filings.startOutage();

    expect(await requestValuation('HD')).toMatchObject({
      status: 503,
      body: { code: 'filings_unavailable' },
    });
  });

  test('a filings outage is not stored as a valuation', async () => {
    server.filings.startOutage();

    await requestValuation('HD');

    expect(await server.queryRows(`select from valuations where symbol = 'HD'`)).toEqual([]);
  });

  test('the first read after an outage succeeds', async () => {
    server.filings.startOutage();
    await storeFlatValuation('LOW');

    server.filings.endOutage();

    expect(await getIntrinsicValue('LOW')).toBeCloseTo(130.79, 2);
  });

  test("yesterday's value is served during an outage", async () => {
    const { computed_at, intrinsic_value } = await getValuation('NKE');

    server.filings.startOutage();
    server.clock.advanceTime(DAY_MS);

    expect(await getValuation('NKE')).toMatchObject({ computed_at, intrinsic_value });
  });

  test("yesterday's financials are served while the filings provider hangs", async () => {
    await storeFlatValuation('MCD');
    server.clock.advanceTime(DAY_MS);
    const service = createValuationService({
      ...server.dependencies,
      market: server.services.market,
      filings: { ...server.filings, fetchFundamentals: () => new Promise(() => {}) },
    });

    expect(await service.getFinancials('MCD')).toHaveLength(5);
  });

  test('a split during an outage still divides the stored value', async () => {
    await storeFlatValuation('SBUX');
    server.filings.startOutage();

    server.clock.advanceTime(DAY_MS);
    const execution_date = getNewYorkDate(server.clock.now());
    server.marketData.addSplit('SBUX', { execution_date, split_from: 1, split_to: 10 });

    expect(await getIntrinsicValue('SBUX')).toBeCloseTo(13.079, 3);
  });

  test('no value is computed while splits are unknown', async () => {
    server.marketData.fail('fetchSplits');

    expect((await requestValuation('CAT')).status).toBe(503);
  });

  test('the ticker route answers without financials', async () => {
    server.filings.startOutage();

    expect(await user.get('/tickers/DE')).toMatchObject({ status: 200, body: { financials: [] } });
  });
});
