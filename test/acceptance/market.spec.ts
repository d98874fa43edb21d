import { expect, test } from '../browser/fixtures';

test('a misspelled search leads to the ticker, and is remembered after a restart', async ({
  app,
  page,
}) => {
  await app.openAsNewUser('/research');
  await page.getByRole('searchbox').fill('mircosoft');
  await page.getByText('Microsoft Corporation').click();
  await expect(page.getByRole('heading', { name: 'MSFT' })).toBeVisible();

  await page.goto('/research');
  await expect(page.getByRole('button', { name: 'MSFT, recent search' })).toBeVisible();
});

test('a starred ticker is on the watchlist after going back', async ({ app, page }) => {
  await app.openAsNewUser('/research');
  await page.getByRole('searchbox').fill('schd');
  await page.getByText('Schwab US Dividend Equity ETF').click();
  await page.getByRole('heading', { name: 'Key figures' }).waitFor();
  await page.getByRole('button', { name: 'Add SCHD to watchlist' }).click();
  await page.getByText('SCHD added to your watchlist').waitFor();
  await page.goBack();
  await page.getByRole('searchbox').fill('');

  await expect(page.getByRole('button', { name: /SCHD US Dividend Equity ETF \$/ })).toBeVisible();
});

test('removing a watchlist item can be undone', async ({ app, page, server }) => {
  const user = await server.createUser();
  await user.post('/watch', { symbol: 'KO' });
  await app.openAsUser(user, '/watchlist');
  await page.getByRole('button', { name: 'Remove KO from watchlist' }).click();
  await expect(page.getByText('Nothing on your watchlist')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Coca-Cola')).toBeVisible();
});

test('the price follows a finger on the chart, and returns when it lifts', async ({
  app,
  page,
  server,
}) => {
  server.marketData.setQuote('SCRUB', { price: 150 });
  server.marketData.setCloses('SCRUB', { '2026-01-08': 100, '2026-07-08': 125 });
  await app.openAsNewUser('/tickers/SCRUB');

  await app.dragAcross(page.getByRole('img', { name: /^SCRUB, past year/ }), 0.9, 0.5);
  await expect(page.getByTestId('ticker-price')).toHaveText('$125.00');
  await expect(page.getByText('Jul 8, 2026')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByTestId('ticker-price')).toHaveText('$150.00');
});

test('"Ask the coach" answers about the ticker, at the price on its screen', async ({
  app,
  page,
}) => {
  await app.openAsNewUser('/tickers/COST');
  const price = await page.getByTestId('ticker-price').innerText();
  await page.getByRole('button', { name: 'Ask the coach' }).click();

  await expect(page.getByText(`A share costs ${price}`)).toBeVisible();
});

test('Home shows the indexes to a user without holdings, and leads to Markets', async ({
  app,
  page,
}) => {
  await app.openAsNewUser('/');
  await expect(page.getByRole('button', { name: /^S&P 500, .*via SPY/ })).toBeVisible();

  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByText('Treasury yields')).toBeVisible();
});

test("Home's search button opens Research ready to type", async ({ app, page }) => {
  await app.openAsNewUser('/');
  await page.getByRole('button', { name: 'Search stocks and ETFs' }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});
