import { expect, test } from '../browser/fixtures';
import {
  createReportedHoldings,
  createUnmappedHoldings,
  importTestFund,
} from '../support/testFunds';

const TWO_QUARTERS = {
  '2026-06-30': createReportedHoldings({ AAPL: 400, KO: 400, V: 150, DIS: 50 }),
  '2026-09-30': createReportedHoldings({ AAPL: 500, KO: 300, V: 150, MSFT: 50 }),
};

// Setting an option gives this file its own server, which has not yet cached the quotes set here.
test.use({ serverOptions: { isSeeded: true } });

test('check 4: a stock with five years of positive cash flow shows its valuation', async ({
  app,
  page,
  server,
}) => {
  server.filings.setFreeCashFlows('LIN', [100, 110, 121, 133.1, 146.41]);
  server.marketData.setQuote('LIN', { price: 300 });

  await app.openAsNewUser('/tickers/LIN');

  const card = page.getByTestId('valuation-card');
  await expect(card.getByRole('button', { name: 'Intrinsic value' })).toContainText('$406.96');
  await expect(card.getByRole('button', { name: 'Margin of safety' })).toContainText('+26.3%');
  await expect(card.getByRole('img', { name: /^Undervalued/ })).toBeVisible();
});

test('check 5: a negative latest cash flow is not computable', async ({ app, page, server }) => {
  server.filings.setFreeCashFlows('LMT', [100, 100, 100, 100, -5]);

  await app.openAsNewUser('/tickers/LMT');

  const card = page.getByTestId('valuation-card');
  await expect(card).toContainText('Not computable');
  await expect(card).not.toContainText('$');
});

test('check 6: an ETF has no valuation card and no financials', async ({ app, page }) => {
  await app.openAsNewUser('/tickers/VOO');

  await expect(page.getByRole('heading', { name: 'Key figures' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByRole('heading', { name: /Valuation|Financials/ })).toHaveCount(0);
});

test('check 11: positions show their change against the prior period', async ({
  app,
  page,
  server,
}) => {
  const fund = await importTestFund(server, TWO_QUARTERS);

  await app.openAsNewUser(`/funds/${fund.id}`);

  await expect(page.getByTestId('position-row')).toHaveText([
    /AAPL.*Added 25%/,
    /KO.*Reduced 25%/,
    /Visa.*No change/,
    /MSFT.*New/,
    /DIS.*Sold/,
  ]);
});

test('the growth that the price implies makes the value equal the price', async ({
  app,
  page,
  server,
}) => {
  server.filings.setFreeCashFlows('PLD', [100, 100, 100]);
  server.marketData.setQuote('PLD', { price: 200 });
  await app.openAsNewUser('/tickers/PLD');

  await page.getByRole('button', { name: 'How we got this' }).click();
  await page.getByRole('button', { name: 'Try it' }).click();

  await expect(page.getByTestId('what-if-card').getByRole('img')).toHaveAccessibleName(
    'Fair: the price is $200.00 and the estimated value is $200.00.',
  );
});

test('a fund is found by its manager, and a position opens its ticker', async ({ app, page }) => {
  await app.openAsNewUser('/community?section=funds');

  await page.getByPlaceholder('Search fund or manager').fill('buffett');
  await page.getByRole('button', { name: 'Berkshire Hathaway' }).click();
  await page.getByTestId('position-row').filter({ hasText: 'AAPL' }).click();

  await expect(page).toHaveURL(/tickers\/AAPL/);
});

test('scrolling a large fund loads its later pages', async ({ app, page, server }) => {
  const fund = await importTestFund(
    server,
    { '2026-09-30': createUnmappedHoldings(250) },
    { market: null },
  );
  await app.openAsNewUser(`/funds/${fund.id}`);
  await page.getByText('Issuer 1', { exact: true }).last().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    await expect(page.getByText('Issuer 250', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("the coach's answer about a fund links to its positions", async ({ app, page }) => {
  await app.openAsNewUser('/chat/new?question=What did Buffett buy?');

  await page.getByRole('button', { name: 'See all positions' }).click();

  await expect(page.getByTestId('position-row').first()).toContainText('AAPL');
});
