import { expect, test } from 'vitest';

import { startPortfolioScenario } from '../../../../test/support/portfolioScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { marketData } = server;

test('a new user has one empty, private portfolio in USD', async () => {
  const { user } = await startPortfolioScenario(server);

  expect((await user.get('/portfolios')).body).toMatchObject([
    { visibility: 'private', base_currency: 'USD', total_value: '0', holdings: [] },
  ]);
});

test('10 shares at cost 100 and price 120 have value 1,200, gain 20% and weight 100%', async () => {
  const { addHolding, listStock, getPortfolio } = await startPortfolioScenario(server);

  await addHolding(listStock(120), 10, 100);

  expect((await getPortfolio()).holdings).toMatchObject([
    { price: '120', value: '1200', gain_pct: 20, weight_pct: 100 },
  ]);
});

test('values are not rounded', async () => {
  const { addHolding, listStock } = await startPortfolioScenario(server);

  const holding = await addHolding(listStock(123.45), '999999999.999999', 1);

  expect(holding.value).toBe('123449999999.99987655');
});

test('a cost in EUR is converted before the gain is computed', async () => {
  const { addHolding, listStock } = await startPortfolioScenario(server);
  marketData.setUsdRate('EUR', 1.25);

  const holding = await addHolding(listStock(220), 10, 160, { currency: 'EUR' });

  expect(holding).toMatchObject({ value: '2200', gain_pct: 10 });
});

test('a holding whose currency has no rate is listed and counted, without a gain', async () => {
  const { addHolding, listStock, getPortfolio } = await startPortfolioScenario(server);
  marketData.setUsdRate('GBP', null);

  await addHolding(listStock(90), 10, 45);
  await addHolding(listStock(30), 10, 20, { currency: 'GBP' });

  expect(await getPortfolio()).toMatchObject({
    total_value: '1200',
    holdings: [{ gain_pct: 100 }, { value: '300', gain_pct: null }],
  });
});

test('a cost of 0 is left out of the overall gain', async () => {
  const { addHolding, listStock, getPortfolio } = await startPortfolioScenario(server);

  await addHolding(listStock(120), 10, 100);
  await addHolding(listStock(50), 10, 0);

  expect(await getPortfolio()).toMatchObject({
    total_gain: '200',
    total_gain_pct: 20,
    holdings: [{ gain_pct: 20 }, { gain_pct: null }],
  });
});

test('a holding that has never had a price is left out of a total marked partial', async () => {
  const { addHolding, listStock, getPortfolio } = await startPortfolioScenario(server);

  await addHolding(listStock(null), 5, 10);
  await addHolding(listStock(120), 10, 100);

  expect(await getPortfolio()).toMatchObject({
    total_value: '1200',
    is_partial: true,
    holdings: [{ weight_pct: 100 }, { price: null, value: null, weight_pct: null }],
  });
});

test('an outage leaves the last known price, marked stale', async () => {
  const { addHolding, listStock, getPortfolio, setTime } = await startPortfolioScenario(server);
  const { as_of } = await addHolding(listStock(120), 10, 100);

  marketData.fail();
  setTime('monday', '11:00');

  expect(await getPortfolio()).toMatchObject({
    total_value: '1200',
    freshness: { is_stale: true, as_of },
  });
});

test('the day change sums quantity times the move since the previous close', async () => {
  const { addHolding, listStock, getPortfolio } = await startPortfolioScenario(server);

  await addHolding(listStock(110, 100), 10, 1);
  await addHolding(listStock(48, 50), 20, 1);

  // (10 × 10 − 20 × 2) ÷ 2,000
  expect(await getPortfolio()).toMatchObject({ day_change: '60', day_change_pct: 3 });
});

test("on Sunday the day change is Friday's", async () => {
  const { addHolding, listStock, getPortfolio, setTime, getDate } =
    await startPortfolioScenario(server);
  setTime('sunday');

  await addHolding(listStock(52, 50), 7, 40);

  expect(await getPortfolio()).toMatchObject({
    total_value: '364',
    day_change: '14',
    day_change_pct: 4,
    day_change_date: getDate('friday'),
  });
});

test("a delisted holding's last move is not part of a later day change", async () => {
  const { addHolding, listStock, getPortfolio, setTime } = await startPortfolioScenario(server);
  await addHolding(listStock(101, 100), 1, 1);
  const { symbol } = await addHolding(listStock(2, 4), 30, 1);

  marketData.delist(symbol);
  setTime('wednesday');

  expect((await getPortfolio()).day_change).toBe('1');
});

test('a broad ETF counts as a broad fund, not in its largest sector', async () => {
  const { addHolding, getPortfolio } = await startPortfolioScenario(server);
  marketData.setQuote('VTI', { price: 80 });
  marketData.setQuote('MSFT', { price: 20 });

  await addHolding('VTI', 100, 1);
  await addHolding('MSFT', 100, 1);

  expect((await getPortfolio()).holdings).toMatchObject([
    { group: 'broad_funds', weight_pct: 80 },
    { group: 'technology', weight_pct: 20 },
  ]);
});

test.each([
  ['XLK', 'technology'],
  ['BND', 'bonds'],
  ['NEWF', 'other_funds'],
])('the fund %s counts in %s', async (symbol, group) => {
  const { addHolding } = await startPortfolioScenario(server);
  marketData.addInstrument({ symbol: 'NEWF', type: 'etf' });

  expect((await addHolding(symbol, 1, 1)).group).toBe(group);
});

async function holdThroughSplit({ quantity, cost, split_from, split_to, price }) {
  const scenario = await startPortfolioScenario(server);
  const holding = await scenario.addHolding(scenario.listStock(cost), quantity, cost);
  const split = { execution_date: scenario.getDate('tuesday'), split_from, split_to };
  marketData.addSplit(holding.symbol, split);
  marketData.setQuote(holding.symbol, { price });
  scenario.setTime('tuesday');
  return { ...scenario, holding, split };
}

const FOUR_FOR_ONE = { quantity: 6, cost: 400, split_from: 1, split_to: 4, price: 110 };

test('a split is not shown as a loss', async () => {
  const { getPortfolio } = await holdThroughSplit(FOUR_FOR_ONE);

  expect((await getPortfolio()).holdings).toMatchObject([
    { quantity: '24', avg_cost: '100', value: '2640', gain_pct: 10 },
  ]);
});

test('a reverse split is not shown as a gain', async () => {
  const oneForFive = { quantity: 50, cost: 4, split_from: 5, split_to: 1, price: 19 };
  const { getPortfolio } = await holdThroughSplit(oneForFive);

  expect((await getPortfolio()).holdings).toMatchObject([
    { quantity: '10', avg_cost: '20', value: '190', gain_pct: -5 },
  ]);
});

test('concurrent and later reads apply a split once', async () => {
  const { getPortfolio, setTime } = await holdThroughSplit(FOUR_FOR_ONE);

  await Promise.all([getPortfolio(), getPortfolio(), getPortfolio()]);
  setTime('wednesday');

  expect((await getPortfolio()).holdings[0].quantity).toBe('24');
});

test('a holding entered on the day of a split is not adjusted', async () => {
  const { addHolding, listStock, getDate } = await startPortfolioScenario(server);
  const symbol = listStock(110);
  marketData.addSplit(symbol, { execution_date: getDate('monday'), split_from: 1, split_to: 4 });

  expect(await addHolding(symbol, 24, 100)).toMatchObject({ quantity: '24', split_notice: null });
});

test('an adjusted holding carries a notice of the split', async () => {
  const { getPortfolio, split } = await holdThroughSplit(FOUR_FOR_ONE);

  expect((await getPortfolio()).holdings[0].split_notice).toEqual(split);
});

test('a split notice can be dismissed', async () => {
  const { user, getPortfolio, holding } = await holdThroughSplit(FOUR_FOR_ONE);
  await getPortfolio();

  await user.delete(`/holdings/${holding.id}/split-notice`);

  expect((await getPortfolio()).holdings[0].split_notice).toBeNull();
});
