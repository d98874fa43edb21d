import { calculateTotalReturnCloses } from '@keelson/core/market/priceHistory';
import { beforeEach, describe, expect, test } from 'vitest';

import { DEFAULT_TEST_TIME } from '../../../../../test/fakes/fakeClock';
import { createControllableMarket } from '../../../../../test/support/controllableMarket';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';
import { createMarketService } from '../service';

const MONDAY_BEFORE_OPEN = '2027-01-11T12:00:00Z';
const MONDAY_SPLIT = { execution_date: '2027-01-11', split_from: 1, split_to: 4 };

const server = await setUpTestServer();
const { clock } = server;
let upstream;
let market;

const startProcess = () => createMarketService({ ...server.dependencies, marketData: upstream });
const getQuote = async (reader = market) => (await reader.getQuotes(['KO'])).get('KO');
const getHistory = async () => (await market.getHistories(['KO'])).get('KO');

beforeEach(async () => {
  await server.queryRows('delete from quotes; delete from market_documents');
  clock.setTime(DEFAULT_TEST_TIME);
  upstream = createControllableMarket(clock);
  upstream.setQuote('KO', { price: 120, prev_close: 100 });
  market = startProcess();
});

describe('a quote', () => {
  test('has its change from the previous close', async () => {
    expect(await getQuote()).toMatchObject({
      price: '120',
      change: '20',
      change_pct: 20,
      as_of: DEFAULT_TEST_TIME,
      is_stale: false,
    });
  });

  test.each([
    ['60 seconds while the market is open', DEFAULT_TEST_TIME, 60_000],
    ['30 minutes while it is closed', '2027-01-09T16:00:00Z', 30 * 60_000],
  ])('is fresh for %s', async (_name, startTime, ttlMs) => {
    clock.setTime(startTime);
    await getQuote();
    upstream.setQuote('KO', { price: 130 });

    clock.advanceTime(ttlMs - 1);
    expect((await getQuote()).price).toBe('120');
    clock.advanceTime(1);
    expect((await getQuote()).price).toBe('130');
  });

  test('from just before the close is refreshed just after it', async () => {
    clock.setTime('2027-01-08T20:59:50Z');
    await getQuote();
    upstream.setQuote('KO', { price: 130 });
    clock.setTime('2027-01-08T21:00:10Z');

    expect((await getQuote()).price).toBe('130');
  });

  test('is shared with another process through the database', async () => {
    const quote = await getQuote();

    expect(await getQuote(startProcess())).toEqual(quote);
    expect(upstream.getCallCount('fetchQuotes')).toBe(1);
  });

  test('is read from memory while it is fresh', async () => {
    await getQuote();
    await server.queryRows('delete from quotes');
    upstream.fail();

    expect(await getQuote()).toMatchObject({ price: '120', is_stale: false });
  });

  test.each(['fail', 'hang'])(
    'keeps its time and turns stale when upstream calls %s',
    async (outage) => {
      await getQuote();
      upstream[outage]();
      clock.advanceTime(10 * 60_000);

      expect(await getQuote(startProcess())).toMatchObject({
        price: '120',
        as_of: DEFAULT_TEST_TIME,
        is_stale: true,
      });
    },
  );

  test('is not requested again straight after a failure', async () => {
    await getQuote();
    upstream.fail();
    clock.advanceTime(60_000);
    await getQuote();
    await getQuote();

    expect(upstream.getCallCount('fetchQuotes')).toBe(2);
  });

  test('is current again after an outage', async () => {
    await getQuote();
    upstream.fail();
    clock.advanceTime(60_000);
    await getQuote();
    upstream.recover();
    clock.advanceTime(5000);

    expect((await getQuote()).is_stale).toBe(false);
  });

  test('that the upstream stops sending stays as the last known price', async () => {
    await getQuote();
    upstream.delist('KO');
    clock.advanceTime(60_000);

    expect(await getQuote()).toMatchObject({ price: '120', is_stale: true });
  });

  test('for an unknown symbol is requested once', async () => {
    await market.getQuotes(['NOSUCH']);

    expect((await market.getQuotes(['NOSUCH'])).size).toBe(0);
    expect(upstream.getCallCount('fetchQuotes')).toBe(1);
  });
});

describe('a history', () => {
  beforeEach(() => {
    upstream.setCloses('KO', { '2027-01-06': 104, '2027-01-07': 100 });
    upstream.setDividends('KO', { '2027-01-07': 4 });
  });

  test('includes dividends in its total return', async () => {
    expect(calculateTotalReturnCloses(await getHistory())).toEqual(Float64Array.of(100, 100));
  });

  test('says when its dividends could not be loaded', async () => {
    upstream.fail('fetchDividends');

    expect((await getHistory()).dividends).toBeNull();
  });

  test('has the same array of closes until they change', async () => {
    const { closes } = await getHistory();
    clock.advanceTime(60 * 60_000);

    expect((await getHistory()).closes).toBe(closes);
  });

  test("gains the day's close in the evening", async () => {
    await getHistory();
    upstream.setCloses('KO', { '2027-01-07': 100, '2027-01-08': 120 });
    clock.setTime('2027-01-08T21:20:00Z');

    expect((await getHistory()).dates.at(-1)).toBe('2027-01-08');
  });

  test('shares its dates with other histories', async () => {
    const histories = await market.getHistories(['AAPL', 'VTI', 'NOSUCH']);

    expect([...histories.keys()]).toEqual(['AAPL', 'VTI']);
    expect(histories.get('AAPL').dates).toBe(histories.get('VTI').dates);
  });

  describe('across a split', () => {
    beforeEach(() => upstream.addSplit('KO', MONDAY_SPLIT));

    test('nothing changes while the split is only announced', async () => {
      expect((await market.getSplits(['KO'])).get('KO')).toEqual([]);
      expect((await getQuote()).price).toBe('120');
    });

    test('cached data is restated when the split executes during an outage', async () => {
      await Promise.all([getQuote(), getHistory()]);
      upstream.fail();
      clock.setTime(MONDAY_BEFORE_OPEN);

      expect((await market.getSplits(['KO'])).get('KO')).toEqual([MONDAY_SPLIT]);
      expect(await getQuote()).toMatchObject({ price: '30', prev_close: '25' });
      expect(await getHistory()).toMatchObject({
        closes: Float64Array.of(26, 25),
        dividends: [{ amount: 1 }],
      });
    });

    test.each([
      ['has', [26, 25]],
      ['has not', [104, 100]],
    ])(
      'closes are right on the morning when the upstream %s adjusted them',
      async (_name, closes) => {
        upstream.setCloses('KO', { '2027-01-06': closes[0], '2027-01-07': closes[1] });
        clock.setTime(MONDAY_BEFORE_OPEN);

        expect((await getHistory()).closes).toEqual(Float64Array.of(26, 25));
      },
    );
  });
});

test('a cached week chart has no cliff after a split', async () => {
  upstream.addSplit('PEP', MONDAY_SPLIT);
  await market.getChart('PEP', '1W');
  upstream.fail('fetchIntradayPrices', 'fetchDailyCloses');
  clock.setTime('2027-01-11T16:00:00Z');
  const prices = (await market.getChart('PEP', '1W')).points.map(({ price }) => price);

  expect(Math.max(...prices) / Math.min(...prices)).toBeLessThan(1.2);
});

test('splits that cannot be loaded are unknown rather than none', async () => {
  upstream.fail('fetchSplits');

  expect((await market.getSplits(['NVDA'])).has('NVDA')).toBe(false);
});

test('a currency without a rate is omitted, never 1', async () => {
  upstream.setUsdRate('EUR', 1.25);

  expect(Object.fromEntries(await market.getUsdRates(['USD', 'EUR', 'XXX']))).toEqual({
    USD: '1',
    EUR: '1.25',
  });
});

describe('the status', () => {
  test('follows the calendar when the upstream is down', async () => {
    upstream.fail();
    clock.setTime('2027-01-18T16:00:00Z');

    expect(await market.getStatus()).toMatchObject({
      is_open: false,
      trading_date: '2027-01-15',
      holiday_name: 'Martin Luther King Jr. Day',
      next_open_at: '2027-01-19T14:30:00.000Z',
    });
  });

  test('follows the upstream in an unscheduled closure', async () => {
    upstream.fetchIsMarketOpen = async () => false;

    expect((await market.getStatus()).is_open).toBe(false);
  });

  test('skips a closure that the upstream announces', async () => {
    upstream.fetchHolidays = async () => [
      { date: '2027-01-11', name: 'Storm', is_early_close: false },
    ];

    expect((await market.getStatus()).next_open_at).toBe('2027-01-12T14:30:00.000Z');
  });
});
