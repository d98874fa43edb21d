import { expect, test } from 'vitest';

import { startPortfolioScenario } from '../../../../test/support/portfolioScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

/** 6 shares at 400 on Monday, which the user edits on Tuesday to 24 at 100. */
async function enterSplitByHand(tuesdayPrice) {
  const scenario = await startPortfolioScenario(server);
  const { id, symbol } = await scenario.addHolding(scenario.listStock(400), 6, 400);
  server.marketData.setCloses(symbol, {});
  server.marketData.setQuote(symbol, { price: tuesdayPrice });
  scenario.setTime('tuesday');
  await scenario.user.put(`/holdings/${id}`, { quantity: 24, avg_cost: 100 });
  return { ...scenario, symbol };
}

async function reportSplitLate() {
  const scenario = await enterSplitByHand(110);
  server.marketData.addSplit(scenario.symbol, {
    execution_date: scenario.getDate('tuesday'),
    split_from: 1,
    split_to: 4,
  });
  scenario.setTime('wednesday');
  return scenario;
}

test('a split that the user entered is not applied again when it is reported', async () => {
  const { getPortfolio } = await reportSplitLate();

  expect((await getPortfolio()).holdings).toMatchObject([{ quantity: '24', avg_cost: '100' }]);
});

test('once the split is reported, the return is that of the price move alone', async () => {
  const { getHistory } = await reportSplitLate();

  expect((await getHistory()).points.at(-1)).toMatchObject({ gain: 240, return_pct: 10 });
});

test('the same edit without a split is no return', async () => {
  const { getHistory, setTime } = await enterSplitByHand(400);

  setTime('wednesday');

  expect((await getHistory()).points.at(-1)).toMatchObject({ gain: 0, return_pct: 0 });
});
