import { expect, test } from 'vitest';

import { startPortfolioScenario } from '../../../../test/support/portfolioScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { marketData } = server;

test('adding a held symbol merges at the quantity-weighted cost', async () => {
  const { addHolding, getPortfolio } = await startPortfolioScenario(server);

  await addHolding('AAPL', 9, 100);
  await addHolding('aapl', 1, 200);

  expect((await getPortfolio()).holdings).toMatchObject([{ quantity: '10', avg_cost: '110' }]);
});

test('costs in two currencies are converted before they merge', async () => {
  const { addHolding } = await startPortfolioScenario(server);
  marketData.setUsdRate('EUR', 1.25);
  await addHolding('AAPL', 1, 160, { currency: 'EUR' });

  expect(await addHolding('AAPL', 1, 100)).toMatchObject({ avg_cost: '150', currency: 'USD' });
});

test('a merge that lacks an exchange rate is refused', async () => {
  const { addHolding } = await startPortfolioScenario(server);
  marketData.setUsdRate('GBP', null);
  await addHolding('AAPL', 1, 100);

  expect((await addHolding('AAPL', 1, 80, { currency: 'GBP' })).code).toBe('missing_exchange_rate');
});

test('a cost of 0 is never averaged in', async () => {
  const { addHolding } = await startPortfolioScenario(server);
  await addHolding('AAPL', 9, 0);

  expect(await addHolding('AAPL', 1, 200)).toMatchObject({ avg_cost: '0', gain_pct: null });
});

test('concurrent additions are all counted', async () => {
  const { addHolding, getPortfolio } = await startPortfolioScenario(server);

  await Promise.all(Array.from({ length: 12 }, () => addHolding('AAPL', 1, 100)));

  expect((await getPortfolio()).holdings).toMatchObject([{ quantity: '12' }]);
});

test('a repeated idempotency_key adds nothing', async () => {
  const { addHolding } = await startPortfolioScenario(server);
  const addOnce = () => addHolding('AAPL', 5, 100, { idempotency_key: 'first-attempt' });

  expect(await Promise.all([addOnce(), addOnce()])).toMatchObject([
    { quantity: '5' },
    { quantity: '5' },
  ]);
});

test.each(['BRK-B', 'BRK/B', 'brk b'])('%s is saved as BRK.B', async (typedSymbol) => {
  const { addHolding } = await startPortfolioScenario(server);

  expect((await addHolding(typedSymbol, 1, 400)).symbol).toBe('BRK.B');
});

test.each([
  ['symbol', 'NOSUCH', 'NOSUCH isn’t a US-listed stock or ETF that we know'],
  ['quantity', '0', 'Quantity must be above 0'],
  ['quantity', 'ten', 'Enter a number'],
  ['quantity', '0.0000001', 'Quantity can have up to 6 decimals'],
  ['quantity', '1000000001', 'Quantity can be up to 1 billion'],
  ['avg_cost', '-1', 'Cost can’t be below 0'],
  ['avg_cost', '1000000001', 'Cost can be up to 1 billion'],
  ['currency', 'XYZ', 'Choose a supported currency, such as USD'],
  ['note', 'n'.repeat(201), 'A note can have up to 200 characters'],
])('an invalid %s is refused (case %#)', async (field, value, message) => {
  const { user } = await startPortfolioScenario(server);
  const input = { symbol: 'AAPL', quantity: '1', avg_cost: '1', [field]: value };

  expect(await user.post('/holdings', input)).toMatchObject({
    status: 400,
    body: { fields: { [field]: message } },
  });
});

test('a merge past the quantity limit is refused', async () => {
  const { addHolding } = await startPortfolioScenario(server);
  await addHolding('AAPL', 1e9, 1);

  expect((await addHolding('AAPL', 1, 1)).message).toBe('Quantity can be up to 1 billion');
});

test('an edit changes only the fields that it names', async () => {
  const { user, addHolding } = await startPortfolioScenario(server);
  const { id } = await addHolding('AAPL', 5, 100, { currency: 'EUR', note: 'Gift' });

  expect((await user.put(`/holdings/${id}`, { quantity: '7' })).body).toMatchObject({
    quantity: '7',
    avg_cost: '100',
    currency: 'EUR',
    note: 'Gift',
  });
});

test('a stale edit from a second device gets 409', async () => {
  const { user, addHolding } = await startPortfolioScenario(server);
  const { id, version } = await addHolding('AAPL', 5, 100);
  await user.put(`/holdings/${id}`, { quantity: '6', version });

  expect((await user.put(`/holdings/${id}`, { quantity: '7', version })).status).toBe(409);
});

test('a stale deletion from a second device gets 409', async () => {
  const { user, addHolding } = await startPortfolioScenario(server);
  const { id, version } = await addHolding('AAPL', 5, 100);
  await addHolding('AAPL', 5, 100);

  expect((await user.delete(`/holdings/${id}?version=${version}`)).status).toBe(409);
});

test('a delisted holding can be edited, and keeps its last price marked stale', async () => {
  const { user, addHolding, listStock, setTime } = await startPortfolioScenario(server);
  const { id, symbol } = await addHolding(listStock(2), 30, 5);
  marketData.delist(symbol);
  setTime('wednesday');

  expect((await user.put(`/holdings/${id}`, { quantity: '10' })).body).toMatchObject({
    value: '20',
    is_stale: true,
  });
});

test('a deletion changes the totals at once', async () => {
  const { user, addHolding, listStock, getPortfolio } = await startPortfolioScenario(server);
  await addHolding(listStock(10), 1, 1);
  const { id } = await addHolding(listStock(90), 1, 1);

  await user.delete(`/holdings/${id}`);

  expect(await getPortfolio()).toMatchObject({
    total_value: '10',
    holdings: [{ weight_pct: 100 }],
  });
});

test('undo restores a deleted holding', async () => {
  const { user, addHolding, getPortfolio } = await startPortfolioScenario(server);
  const { id } = await addHolding('AAPL', 5, 100, { note: 'Gift' });
  const { undo_id } = (await user.delete(`/holdings/${id}`)).body;

  await user.post(`/holdings/undo/${undo_id}`);

  expect((await getPortfolio()).holdings).toMatchObject([
    { id, quantity: '5', avg_cost: '100', note: 'Gift' },
  ]);
});

test('undo does not overwrite a holding that was added again', async () => {
  const { user, addHolding } = await startPortfolioScenario(server);
  const { id } = await addHolding('AAPL', 5, 100);
  const { undo_id } = (await user.delete(`/holdings/${id}`)).body;
  await addHolding('AAPL', 8, 120);

  expect((await user.post(`/holdings/undo/${undo_id}`)).status).toBe(409);
});

test('undo records are deleted after a week', async () => {
  const { user, addHolding } = await startPortfolioScenario(server);
  const { id } = await addHolding('AAPL', 5, 100);
  const { undo_id } = (await user.delete(`/holdings/${id}`)).body;
  const nextWeek = await startPortfolioScenario(server);
  nextWeek.setTime('tuesday');

  await server.runJob('delete_expired_edit_records');

  expect((await user.post(`/holdings/undo/${undo_id}`)).status).toBe(404);
});

test('the visibility is saved', async () => {
  const { user, getPortfolio } = await startPortfolioScenario(server);

  await user.put(`/portfolios/${(await getPortfolio()).id}`, { visibility: 'shared' });

  expect((await getPortfolio()).visibility).toBe('shared');
});

test.each([
  ['put', '/portfolios/:portfolio', { visibility: 'private' }],
  ['get', '/portfolios/:portfolio/history', undefined],
  ['get', '/portfolios/:portfolio/sparklines', undefined],
  ['put', '/holdings/:holding', { quantity: '1' }],
  ['delete', '/holdings/:holding', undefined],
  ['delete', '/holdings/:holding/split-notice', undefined],
  ['post', '/holdings/undo/:undo', undefined],
])("%s %s with another user's ID gets 404", async (method, route, body) => {
  const { user: owner, addHolding, getPortfolio } = await startPortfolioScenario(server);
  const deleted = await addHolding('MSFT', 1, 1);
  const ids = {
    portfolio: (await getPortfolio()).id,
    holding: (await addHolding('AAPL', 5, 100)).id,
    undo: (await owner.delete(`/holdings/${deleted.id}`)).body.undo_id,
  };
  await owner.put(`/portfolios/${ids.portfolio}`, { visibility: 'public' });
  const otherUser = await server.createUser();

  const url = route.replace(/:(\w+)/, (_match, name) => ids[name]);

  expect((await otherUser[method](url, body)).status).toBe(404);
});
