import { addDays } from '@keelson/core/math/calendarDate';
import { expect, test } from 'vitest';

import { startPortfolioScenario } from '../../../../test/support/portfolioScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { marketData } = server;

const EDITS = [
  {
    name: 'added',
    editHolding: (user, { symbol }) =>
      user.post('/holdings', { symbol, quantity: 10, avg_cost: 150 }),
    expectedValue: 4000,
  },
  {
    name: 'sold',
    editHolding: (user, { id }) => user.put(`/holdings/${id}`, { quantity: 4 }),
    expectedValue: 1600,
  },
  {
    name: 'deleted',
    editHolding: (user, { id }) => user.delete(`/holdings/${id}`),
    expectedValue: 1000,
  },
];

/**
 * Two holdings of 10 shares at 100 from Monday. On Tuesday the market data is down, and `holding`
 * has risen to 150, which is a gain of 500 and a return of 25%.
 */
async function startOutageScenario() {
  const scenario = await startPortfolioScenario(server);
  const { addHolding, listStock, getDate } = scenario;
  const setCloses = (symbol, [monday, tuesday, wednesday]) =>
    marketData.setCloses(symbol, {
      [addDays(getDate('monday'), -3)]: monday,
      [getDate('monday')]: monday,
      [getDate('tuesday')]: tuesday,
      [getDate('wednesday')]: wednesday,
    });
  const holding = await addHolding(listStock(100), 10, 100);
  const flatHolding = await addHolding(listStock(100), 10, 100);
  setCloses(holding.symbol, [100, 150, 150]);
  setCloses(flatHolding.symbol, [100, 100, 100]);
  // Caches the closes up to the previous Friday.
  await scenario.getHistory();
  marketData.setQuote(holding.symbol, { price: 150 });
  marketData.fail();
  scenario.setTime('tuesday');
  return {
    ...scenario,
    holding,
    setCloses,
    getLastPoint: async () => (await scenario.getHistory()).points.at(-1),
  };
}

test.each(EDITS)(
  'shares $name during an outage are a flow at the first fresh price',
  async ({ editHolding, expectedValue }) => {
    const { user, holding, setTime, getLastPoint } = await startOutageScenario();
    await editHolding(user, holding);

    marketData.recover();
    setTime('tuesday', '10:05');

    expect(await getLastPoint()).toMatchObject({ value: expectedValue, gain: 500, return_pct: 25 });
  },
);

test.each(EDITS)(
  'shares $name in an outage of several days do not change the return',
  async ({ editHolding, expectedValue }) => {
    const { user, holding, setTime, getLastPoint } = await startOutageScenario();
    await editHolding(user, holding);
    setTime('wednesday');
    await getLastPoint();

    marketData.recover();
    setTime('thursday');

    expect(await getLastPoint()).toMatchObject({ value: expectedValue, gain: 500, return_pct: 25 });
  },
);

test.each(EDITS)(
  "during the outage, the chart ends at the portfolio's value after shares are $name",
  async ({ editHolding }) => {
    const { user, holding, getPortfolio, getLastPoint } = await startOutageScenario();

    await editHolding(user, holding);

    const { total_value } = await getPortfolio();
    expect(await getLastPoint()).toMatchObject({ value: Number(total_value), gain: 0 });
  },
);

test("when the user returns days later, added shares count from that day's close", async () => {
  const { addHolding, holding, setTime, getHistory } = await startOutageScenario();
  await addHolding(holding.symbol, 10, 150);

  marketData.recover();
  marketData.setQuote(holding.symbol, { price: 170 });
  setTime('thursday');

  expect((await getHistory()).points).toMatchObject([
    { value: 2000, gain: 0, return_pct: 0 },
    { value: 4000, gain: 500, return_pct: 25 },
    { value: 4000, gain: 500, return_pct: 25 },
    { value: 4400, gain: 900, return_pct: 37.5 },
  ]);
});

test.each([
  { name: 'all market data', failingMethods: [] },
  { name: 'the closes', failingMethods: ['fetchDailyCloses'] as const },
])(
  'deleted shares earn nothing after their day, although a later read lacked $name',
  async ({ failingMethods }) => {
    const { user, holding, setTime, setCloses, getLastPoint } = await startOutageScenario();
    await user.delete(`/holdings/${holding.id}`);
    marketData.recover();
    setCloses(holding.symbol, [100, 150, 190]);
    marketData.setQuote(holding.symbol, { price: 190 });
    marketData.fail(...failingMethods);
    setTime('wednesday');
    await getLastPoint();

    marketData.recover();
    setTime('thursday');

    expect(await getLastPoint()).toMatchObject({ value: 1000, gain: 500, return_pct: 25 });
  },
);

test("the chart ends at the day of a pending edit until that day's close is known", async () => {
  const { user, holding, setTime, getDate, getLastPoint } = await startOutageScenario();
  await user.delete(`/holdings/${holding.id}`);

  marketData.recover();
  marketData.fail('fetchDailyCloses');
  setTime('wednesday');

  expect(await getLastPoint()).toMatchObject({ date: getDate('tuesday'), value: 1000 });
});

test('a delisted holding that was deleted does not dilute later returns', async () => {
  const { user, addHolding, listStock, getHistory, setTime } = await startPortfolioScenario(server);
  const delisted = await addHolding(listStock(100), 10, 100);
  const { symbol } = await addHolding(listStock(100), 10, 100);
  marketData.delist(delisted.symbol);
  setTime('tuesday');
  await server.services.market.refreshInstruments();
  await user.delete(`/holdings/${delisted.id}`);

  marketData.setQuote(symbol, { price: 110 });
  setTime('tuesday', '15:00');

  expect((await getHistory()).points.at(-1)).toMatchObject({ gain: 100, return_pct: 10 });
});

test('a holding added at a stale quote earns nothing from the move before it was added', async () => {
  const { user, listStock, addHolding, getHistory, setTime } = await startPortfolioScenario(server);
  const symbol = listStock(100);
  await user.get(`/quotes?symbols=${symbol}`);
  setTime('thursday');
  marketData.setQuote(symbol, null);
  await addHolding(symbol, 10, 150);

  marketData.setQuote(symbol, { price: 150 });
  setTime('thursday', '10:05');

  expect((await getHistory()).points).toMatchObject([{ value: 1500, gain: 0, return_pct: 0 }]);
});

test('an undone deletion returns a holding to the chart at its last known price', async () => {
  const { user, holding, getLastPoint } = await startOutageScenario();
  const { undo_id } = (await user.delete(`/holdings/${holding.id}`)).body;

  await user.post(`/holdings/undo/${undo_id}`);

  expect((await getLastPoint()).value).toBe(2000);
});
