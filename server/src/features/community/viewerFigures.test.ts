import { roundViewerFigures } from '@keelson/core/portfolio/viewerFigures';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setVisibility } from '../../../../test/support/communityScenario';
import { startPortfolioScenario } from '../../../../test/support/portfolioScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

async function startViewerScenario() {
  const scenario = await startPortfolioScenario(server);
  const viewer = await server.createUser();
  await setVisibility(scenario.user, 'public');
  const viewPortfolio = async () =>
    (await viewer.get(`/users/${scenario.user.handle}/portfolio`)).body;

  /** The viewer reads first, so the owner's read has refreshed nothing for them. */
  async function viewAndCompareWithOwner() {
    const shared = await viewPortfolio();
    const preview = (await scenario.getPortfolio()).holdings.map(roundViewerFigures);
    const figures = shared.holdings.map((holding) =>
      pick(holding, ['symbol', 'weight_pct', 'gain_pct']),
    );
    expect(sortBy(figures, ['symbol'])).toEqual(sortBy(preview, ['symbol']));
    return shared;
  }
  return { ...scenario, viewPortfolio, viewAndCompareWithOwner };
}

test('a weight has one decimal and a gain is a whole percent', async () => {
  const { addHolding, listStock, viewAndCompareWithOwner } = await startViewerScenario();
  await addHolding(listStock(100), 2, 81); // 200 of 300; +23.46%
  await addHolding(listStock(100), 1, 107); // 100 of 300; -6.54%

  expect(await viewAndCompareWithOwner()).toMatchObject({
    total_gain_pct: 12, // 300 / 269
    holdings: [
      { weight_pct: 66.7, gain_pct: 23 },
      { weight_pct: 33.3, gain_pct: -7 },
    ],
  });
});

test('a half rounds away from zero', async () => {
  const { addHolding, listStock, viewAndCompareWithOwner } = await startViewerScenario();
  await addHolding(listStock(112.5), 1, 100);
  await addHolding(listStock(87.5), 1, 100);

  expect((await viewAndCompareWithOwner()).holdings).toMatchObject([
    { weight_pct: 56.3, gain_pct: 13 },
    { weight_pct: 43.8, gain_pct: -13 },
  ]);
});

test('equal rounded weights are ordered by symbol, not by exact value', async () => {
  const { addHolding, viewPortfolio } = await startViewerScenario();
  server.marketData.setQuote('TIEA', { price: 100 });
  server.marketData.setQuote('TIEB', { price: 100.01 });
  await addHolding('TIEA', 1, 50);
  await addHolding('TIEB', 1, 50);

  expect((await viewPortfolio()).holdings).toMatchObject([{ symbol: 'TIEA' }, { symbol: 'TIEB' }]);
});

test('an unknown cost has no gain and is left out of the overall gain', async () => {
  const { addHolding, listStock, viewAndCompareWithOwner } = await startViewerScenario();
  await addHolding(listStock(500), 1, 0);
  await addHolding(listStock(120), 1, 100);

  expect(await viewAndCompareWithOwner()).toMatchObject({
    total_gain_pct: 20,
    holdings: [{ gain_pct: null }, { gain_pct: 20 }],
  });
});

test('a holding without a quote comes last, with no figures', async () => {
  const { addHolding, listStock, viewAndCompareWithOwner } = await startViewerScenario();
  await addHolding(listStock(null), 1, 100);
  await addHolding(listStock(120), 1, 100);

  expect(await viewAndCompareWithOwner()).toMatchObject({
    total_gain_pct: 20,
    holdings: [{ weight_pct: 100 }, { weight_pct: null, gain_pct: null }],
  });
});

test('a cost in another currency uses the latest rate', async () => {
  const { addHolding, listStock, setTime, viewAndCompareWithOwner } = await startViewerScenario();
  server.marketData.setUsdRate('EUR', 1.1);
  await addHolding(listStock(150), 1, 100, { currency: 'EUR' });
  server.marketData.setUsdRate('EUR', 1.25);
  setTime('tuesday');

  expect((await viewAndCompareWithOwner()).holdings).toMatchObject([{ gain_pct: 20 }]);
});

test('a cost in a currency without a rate has no gain', async () => {
  const { addHolding, listStock, viewAndCompareWithOwner } = await startViewerScenario();
  server.marketData.setUsdRate('CHF', null);
  await addHolding(listStock(150), 1, 100, { currency: 'CHF' });

  expect((await viewAndCompareWithOwner()).holdings).toMatchObject([{ gain_pct: null }]);
});

test('an expired quote is refreshed for the viewer', async () => {
  const { addHolding, listStock, viewAndCompareWithOwner } = await startViewerScenario();
  const symbol = listStock(120);
  await addHolding(symbol, 1, 100);
  server.marketData.setQuote(symbol, { price: 150 });
  server.clock.advanceTime(61_000);

  expect((await viewAndCompareWithOwner()).holdings).toMatchObject([{ gain_pct: 50 }]);
});

test('an outage gives the last known figures, marked stale', async () => {
  const { addHolding, listStock, setTime, viewAndCompareWithOwner } = await startViewerScenario();
  await addHolding(listStock(120), 1, 100);
  server.marketData.fail();
  setTime('tuesday');

  expect(await viewAndCompareWithOwner()).toMatchObject({
    freshness: { is_stale: true },
    holdings: [{ gain_pct: 20 }],
  });
});

async function startSplitScenario(split_from, split_to) {
  const scenario = await startViewerScenario();
  const symbol = scenario.listStock(120);
  await scenario.addHolding(symbol, 30, 100);
  await scenario.addHolding(scenario.listStock(120), 10, 120);
  server.marketData.addSplit(symbol, {
    execution_date: scenario.getDate('wednesday'),
    split_from,
    split_to,
  });
  const setPostSplitQuote = () =>
    server.marketData.setQuote(symbol, { price: (120 * split_from) / split_to });
  return { ...scenario, setPostSplitQuote };
}

const FIGURES_BEFORE_SPLIT = [{ weight_pct: 75, gain_pct: 20 }, { weight_pct: 25 }];

test.each([
  [1, 4],
  [10, 1],
  [2, 3],
])('a split of %i shares into %i while the owner is away changes no figure', async (from, to) => {
  const { setPostSplitQuote, setTime, viewAndCompareWithOwner } = await startSplitScenario(
    from,
    to,
  );
  setPostSplitQuote();
  setTime('thursday');

  expect((await viewAndCompareWithOwner()).holdings).toMatchObject(FIGURES_BEFORE_SPLIT);
});

test('a split that the holding already reflects is not applied again', async () => {
  const { getPortfolio, setPostSplitQuote, setTime, viewPortfolio } = await startSplitScenario(
    1,
    4,
  );
  setPostSplitQuote();
  setTime('thursday');
  await getPortfolio();

  expect((await viewPortfolio()).holdings).toMatchObject(FIGURES_BEFORE_SPLIT);
});

test('a quote from before a split is restated for a holding from after it', async () => {
  const { getPortfolio, setTime, viewAndCompareWithOwner } = await startSplitScenario(1, 4);
  server.marketData.fail('fetchQuotes');
  setTime('thursday');
  await getPortfolio();

  expect((await viewAndCompareWithOwner()).holdings).toMatchObject(FIGURES_BEFORE_SPLIT);
});

test('an announced split is not applied early', async () => {
  const { setTime, viewAndCompareWithOwner } = await startSplitScenario(1, 4);
  setTime('tuesday');

  expect((await viewAndCompareWithOwner()).holdings).toMatchObject(FIGURES_BEFORE_SPLIT);
});

test("the owner's edit shows on the next read", async () => {
  const { addHolding, listStock, user, viewPortfolio } = await startViewerScenario();
  const holding = await addHolding(listStock(120), 1, 100);
  await viewPortfolio();

  await user.delete(`/holdings/${holding.id}`);

  expect((await viewPortfolio()).holdings).toEqual([]);
});

test("the figures of any portfolio equal the owner's, rounded", async () => {
  const amount = fc.integer({ min: 1, max: 10_000_000 }).map((cents) => cents / 100);
  const lots = fc.array(fc.tuple(amount, amount, amount), { minLength: 1, maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(lots, async (rows) => {
      const { addHolding, getPortfolio, listStock, viewAndCompareWithOwner } =
        await startViewerScenario();
      for (const [price, quantity, cost] of rows)
        await addHolding(listStock(price), quantity, cost);

      const { total_gain_pct } = await viewAndCompareWithOwner();

      expect(Math.abs(total_gain_pct - (await getPortfolio()).total_gain_pct)).toBeLessThanOrEqual(
        0.5,
      );
    }),
    { numRuns: 12 },
  );
});
