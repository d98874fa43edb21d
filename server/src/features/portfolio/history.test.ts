import { DAY_MS } from '@keelson/core/math/timeUnits';
import { expect, test } from 'vitest';

import { startPortfolioScenario } from '../../../../test/support/portfolioScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { marketData } = server;

const listSnapshotRows = (userId) =>
  server.queryRows(
    `select date::text, total_value, net_flow, value_snapshots.xmin::text as transaction_id
     from value_snapshots join portfolios on id = portfolio_id where owner_id = $1 order by date`,
    [userId],
  );

const listValues = (history) => history.points.map(({ value }) => value);

/** Holds 10 shares from Monday at a price of 100. */
async function startHoldingScenario() {
  const scenario = await startPortfolioScenario(server);
  const holding = await scenario.addHolding(scenario.listStock(100), 10, 50);
  const keyByDate = (values) =>
    Object.fromEntries(
      Object.entries(values).map(([day, value]) => [scenario.getDate(day), value]),
    );
  return {
    ...scenario,
    holding,
    setPrice: (price) => marketData.setQuote(holding.symbol, { price }),
    setCloses: (closes, symbol = holding.symbol) => marketData.setCloses(symbol, keyByDate(closes)),
  };
}

test('the first open of a New York day writes its snapshot', async () => {
  const { user, getPortfolio, setTime, getDate } = await startHoldingScenario();

  setTime('tuesday', '23:30');
  await getPortfolio();

  expect(await listSnapshotRows(user.id)).toMatchObject([
    { date: getDate('monday'), total_value: '1000', net_flow: '1000' },
    { date: getDate('tuesday'), total_value: '1000', net_flow: '0' },
  ]);
});

test('a later open on the same day writes nothing', async () => {
  const { user, getPortfolio, setTime, setPrice } = await startHoldingScenario();
  const rowsBefore = await listSnapshotRows(user.id);

  setPrice(105);
  setTime('monday', '15:00');
  await getPortfolio();

  expect(await listSnapshotRows(user.id)).toEqual(rowsBefore);
});

test("an edit updates the day's snapshot", async () => {
  const { user, holding } = await startHoldingScenario();

  await user.put(`/holdings/${holding.id}`, { quantity: '4' });

  expect(await listSnapshotRows(user.id)).toMatchObject([{ total_value: '400', net_flow: '400' }]);
});

test('the previous snapshot and the missed days are set to closing prices', async () => {
  const { user, getHistory, setTime, setPrice, setCloses } = await startHoldingScenario();
  setCloses({ monday: 101, tuesday: 102, wednesday: 103 });
  setPrice(104);

  setTime('thursday');
  await getHistory();

  const rows = await listSnapshotRows(user.id);
  expect(rows.map((row) => row.total_value)).toEqual(['1010', '1020', '1030', '1040']);
});

test('a repeated read of the chart shows an edit and the days since', async () => {
  const { user, holding, getHistory, setTime, setPrice, setCloses } = await startHoldingScenario();
  setCloses({ monday: 101, tuesday: 102, wednesday: 103 });
  setTime('tuesday');
  // The first read closes Monday's snapshot, and the second caches it.
  await getHistory('All');
  await getHistory('All');

  setPrice(104);
  setTime('thursday');
  await user.put(`/holdings/${holding.id}`, { quantity: '20' });

  expect(listValues(await getHistory('All'))).toEqual([1010, 1020, 1030, 2080]);
});

test('days missed during an outage are filled in later, with the quantity held then', async () => {
  const { user, holding, getHistory, setTime, setCloses } = await startHoldingScenario();
  setCloses({ monday: 101, tuesday: 102, wednesday: 103 });
  marketData.fail('fetchDailyCloses');
  setTime('wednesday');
  await getHistory();
  await user.put(`/holdings/${holding.id}`, { quantity: '1' });

  marketData.recover();
  setTime('thursday');

  expect(listValues(await getHistory())).toEqual([1010, 1020, 103, 100]);
});

test('the chart keeps its value on days without prices', async () => {
  const { addHolding, listStock, getHistory, setTime, getDate } =
    await startPortfolioScenario(server);
  setTime('thursday');
  const { symbol } = await addHolding(listStock(50), 7, 40);
  marketData.setCloses(symbol, { [getDate('thursday')]: 50, [getDate('friday')]: 52 });
  marketData.setQuote(symbol, { price: 52, prev_close: 50 });

  setTime('sunday');

  expect(listValues(await getHistory())).toEqual([350, 364, 364]);
});

test('a close restated for a split does not change the value of that day', async () => {
  const { addHolding, listStock, getHistory, setTime, getDate } =
    await startPortfolioScenario(server);
  const { symbol } = await addHolding(listStock(290), 8, 200);
  marketData.addSplit(symbol, { execution_date: getDate('tuesday'), split_from: 1, split_to: 3 });
  marketData.setCloses(symbol, { [getDate('monday')]: 100 });
  marketData.setQuote(symbol, { price: 101 });

  setTime('tuesday');

  expect(listValues(await getHistory())).toEqual([2400, 2424]);
});

test('added money is not counted as return', async () => {
  const { addHolding, listStock, getHistory, setTime, getDate } =
    await startPortfolioScenario(server);
  const { symbol } = await addHolding(listStock(100), 40, 80);
  marketData.setCloses(symbol, { [getDate('monday')]: 100 });
  setTime('tuesday');
  await addHolding(symbol, 10, 60);

  marketData.setQuote(symbol, { price: 102 });
  setTime('tuesday', '15:00');

  expect((await getHistory()).points.at(-1)).toMatchObject({
    value: 5100,
    gain: 100,
    return_pct: 2,
  });
});

test('a deleted holding is not counted as a loss', async () => {
  const { user, holding, getHistory, setTime, setCloses } = await startHoldingScenario();
  setCloses({ monday: 100 });
  setTime('tuesday');

  await user.delete(`/holdings/${holding.id}`);

  expect((await getHistory()).points.at(-1)).toMatchObject({ value: 0, gain: 0, return_pct: 0 });
});

test('a holding counts as a flow from its first price', async () => {
  const { addHolding, listStock, getHistory, setTime } = await startHoldingScenario();
  const { symbol } = await addHolding(listStock(null), 5, 10);

  marketData.setQuote(symbol, { price: 40 });
  setTime('monday', '15:00');

  expect((await getHistory()).points).toMatchObject([{ value: 1200, gain: 0, return_pct: 0 }]);
});

test("before the first snapshot, today's holdings are drawn at past prices", async () => {
  const { addHolding, listStock, getHistory, setTime, getDate } =
    await startPortfolioScenario(server);
  const symbol = listStock(100);
  marketData.setCloses(symbol, { [getDate('monday')]: 80, [getDate('tuesday')]: 90 });
  setTime('wednesday');

  await addHolding(symbol, 10, 50);

  expect(await getHistory('1W')).toMatchObject({
    estimated_points: [{ value: 800 }, { value: 900 }],
    points: [{ value: 1000, return_pct: 0 }],
  });
});

test("a range's return starts at the close on its first day", async () => {
  const { getHistory, setPrice, setCloses, getDate } = await startHoldingScenario();
  setCloses({ monday: 100, tuesday: 200 });
  setPrice(220);

  server.clock.setTime(`${getDate('tuesday')}T16:00:00Z`);
  server.clock.advanceTime(7 * DAY_MS);

  expect((await getHistory('1W')).points.at(-1)).toMatchObject({ gain: 200, return_pct: 10 });
});

test('the return includes dividends', async () => {
  const { holding, getHistory, setTime, setCloses, getDate } = await startHoldingScenario();
  setCloses({ monday: 100 });
  marketData.setDividends(holding.symbol, { [getDate('tuesday')]: 3 });

  setTime('tuesday');

  expect((await getHistory()).points.at(-1)).toMatchObject({ gain: 30, return_pct: 3 });
});

test('without dividend data the return is marked as a price change', async () => {
  const { getHistory, setTime } = await startHoldingScenario();
  marketData.fail('fetchDividends');

  setTime('tuesday');

  expect((await getHistory()).includes_dividends).toBe(false);
});

test("the S&P 500's return covers the same days", async () => {
  const { getHistory, setTime, setCloses } = await startHoldingScenario();
  setCloses({ monday: 500, tuesday: 505 }, 'SPY');
  marketData.setDividends('SPY', {});
  marketData.setQuote('SPY', { price: 520 });

  setTime('wednesday');

  const { points } = await getHistory();
  expect(points.map((point) => point.benchmark_return_pct)).toEqual([0, 1, 4]);
});
