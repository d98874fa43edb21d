import { readFile } from 'node:fs/promises';

import { expect, test } from '../browser/fixtures';
import { getHoldingRow, pickCsvFile } from '../browser/portfolioActions';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Opens `path` as a user who holds 10 ACME at cost 100. */
async function openWithHolding({ app, server }, path = '/portfolio') {
  const user = await server.createUser();
  const input = { symbol: 'ACME', quantity: '10', avg_cost: '100' };
  const holding = (await user.post('/holdings', input)).body;
  await app.openAsUser(user, path);
  return { user, holding };
}

async function pressSwipeAction({ app, page }, label) {
  await app.dragAcross(getHoldingRow(page, 'ACME'), 0.9, 0.2);
  await page.mouse.up();
  await page.getByText(label, { exact: true }).click();
}

test.beforeEach(({ server }) => server.marketData.setQuote('ACME', { price: 120 }));

test('check 2: 10 shares at cost 100 and price 120', async ({ app, page, server }) => {
  await server.runJob('refresh_instruments');
  await app.openAsNewUser('/');

  await pressButton(page, 'Add holding');
  await page.getByRole('searchbox').fill('acme');
  await page.getByText('ACME Inc.').click();
  await page.getByLabel('Quantity').fill('10');
  await page.getByLabel('Average cost per share').fill('100');
  await pressButton(page, 'Save');

  await expect(getHoldingRow(page, 'ACME')).toContainText(/100\.0%.*\$1,200\.00\+20\.0%/);
});

test('check 3: quantity 0 blocks the save', async ({ app, page }) => {
  const user = await app.openAsNewUser('/holding-editor?symbol=AAPL');

  await page.getByLabel('Quantity').fill('0');
  await pressButton(page, 'Save');

  await expect(page.getByText('Quantity must be above 0')).toBeVisible();
  expect((await user.get('/holdings')).body).toEqual([]);
});

test('check 8: offline, Portfolio shows cached prices with the "as of" badge', async ({
  app,
  page,
  server,
  network,
}) => {
  await openWithHolding({ app, server });
  await getHoldingRow(page, 'ACME').waitFor();

  await network.goOffline();

  await expect(page.getByText(/^As of /)).toBeVisible();
  await expect(getHoldingRow(page, 'ACME')).toContainText('$1,200.00');
});

test('check 8: the cached prices survive a cold start', async ({ app, page, server, network }) => {
  await openWithHolding({ app, server });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('total_value'));

  await network.goOffline();
  await page.reload();

  await expect(getHoldingRow(page, 'ACME')).toContainText('$1,200.00');
  await expect(page.getByText(/^As of /)).toBeVisible();
});

test('the portfolio refreshes on reconnect', async ({ app, page, server, network }) => {
  const { user, holding } = await openWithHolding({ app, server });
  await getHoldingRow(page, 'ACME').waitFor();
  await network.goOffline();
  await user.put(`/holdings/${holding.id}`, { quantity: '20' });

  await network.goOnline();

  await expect(getHoldingRow(page, 'ACME')).toContainText('$2,400.00');
});

test('a failed save shows a toast and keeps the form open', async ({ app, page, network }) => {
  await app.openAsNewUser('/holding-editor?symbol=AAPL');
  await page.getByLabel('Quantity').fill('7');
  await network.goOffline();

  await pressButton(page, 'Save');

  await expect(page.getByRole('status')).toContainText('Check your connection');
  await expect(page.getByLabel('Quantity')).toHaveValue('7');
});

test('a swipe edits a holding', async ({ app, page, server }) => {
  await openWithHolding({ app, server });

  await pressSwipeAction({ app, page }, 'Edit');
  await page.getByLabel('Quantity').fill('5');
  await pressButton(page, 'Save');

  await expect(getHoldingRow(page, 'ACME')).toContainText('$600.00');
});

test('Undo restores a holding deleted by a swipe', async ({ app, page, server }) => {
  await openWithHolding({ app, server });
  await pressSwipeAction({ app, page }, 'Delete');
  await page.getByText('No holdings yet').waitFor();

  await pressButton(page, 'Undo');

  await expect(getHoldingRow(page, 'ACME')).toContainText('$1,200.00');
});

test("an edit shows another device's change before it overwrites it", async ({
  app,
  page,
  server,
}) => {
  const { user, holding } = await openWithHolding({ app, server });
  await pressSwipeAction({ app, page }, 'Edit');
  await page.getByLabel('Quantity').fill('5');
  await user.put(`/holdings/${holding.id}`, { quantity: '12' });

  await pressButton(page, 'Save');
  await expect(page.getByText('It now has 12 shares at $100.00.')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getHoldingRow(page, 'ACME')).toContainText('$600.00');
});

test('an import can be undone', async ({ app, page }) => {
  await app.openAsNewUser('/import');
  await pickCsvFile(page, ['Symbol,Quantity,Cost Basis', 'ACME,10,1000', 'KO,4,200']);
  await pressButton(page, 'Import 2 holdings');
  await expect(getHoldingRow(page, 'ACME')).toContainText('+20.0%');

  await pressButton(page, 'Undo');

  await expect(page.getByText('No holdings yet')).toBeVisible();
});

test('importing an export changes nothing', async ({ app, page, server }) => {
  await openWithHolding({ app, server });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Import or export');
  await page.getByText('Export as CSV').click();
  const exported = await readFile(await (await download).path(), 'utf8');

  await pressButton(page, 'Import or export');
  await page.getByText('Import from a file').click();
  await pickCsvFile(page, [exported]);

  await expect(page.getByText('Already in your portfolio')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a scrubbed point dated 2026-03-10 shows 10 March', async ({
      app,
      page,
      server,
      network,
    }) => {
      const returns = { gain: 0, return_pct: 0, benchmark_return_pct: 0 };
      const points = ['2026-03-10', '2026-03-11'].map((date) => ({ date, value: 987, ...returns }));
      const history = { range: '1Y', estimated_points: [], points, includes_dividends: true };
      await network.stubEndpoint('GET /portfolios/:id/history', history);
      await openWithHolding({ app, server }, '/');

      await app.dragAcross(page.getByRole('img', { name: /^Portfolio value/ }), 0.9, 0.1);

      await expect(page.getByText('Mar 10, 2026')).toBeVisible();
      await expect(page.getByText('$987.00')).toBeVisible();
    });
  });
}

test('2,000 holdings import and scroll with only the visible rows mounted', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const symbols = Array.from({ length: 2000 }, (_, index) => `Q${index + 1}`);
  for (const symbol of symbols) server.marketData.setQuote(symbol, { price: 10 });
  await app.openAsNewUser('/import');

  await pickCsvFile(page, [
    'Symbol,Shares',
    ...symbols.map((symbol) => `${symbol},${symbol.slice(1)}`),
  ]);
  await page.getByRole('button', { name: 'Import 2,000 holdings' }).click({ timeout: 60_000 });

  // 10 × (1 + 2 + … + 2,000)
  await expect(page.getByText('$20,010,000.00').last()).toBeVisible({ timeout: 60_000 });
  await getHoldingRow(page, 'Q2000').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(getHoldingRow(page, 'Q1')).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(await page.getByTestId('holding-row').count()).toBeLessThan(50);
});
