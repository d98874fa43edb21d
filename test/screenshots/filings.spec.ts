import { deactivateFund } from '@keelson/server/features/funds/fundQueries';

import { test } from '../browser/fixtures';
import { createUnmappedHoldings, importTestFund } from '../support/testFunds';

const scrollToTop = (locator) =>
  locator.evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });

async function getBerkshirePath(server) {
  const [{ id }] = await server.queryRows(`select id from funds where cik = '1067983'`);
  return `/funds/${id}`;
}

test('ticker sections', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/tickers/AAPL');
  for (const name of ['Valuation', 'Financials', 'Superinvestors']) {
    await scrollToTop(page.getByRole('heading', { name, exact: true }));
    await captureScreen(`ticker-${name.toLowerCase()}`);
  }
});

for (const [symbol, name] of [
  ['INTC', 'not-computable'],
  ['TSM', 'foreign-currency'],
]) {
  test(`ticker ${name}`, async ({ app, page, captureScreen }) => {
    await app.openAsTestLogin('mid-career', `/tickers/${symbol}`);
    await scrollToTop(page.getByTestId('valuation-card'));
    await captureScreen(`ticker-${name}`);
  });
}

test('valuation', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/valuation/AAPL');
  await page.getByText('Our estimate').waitFor();
  await captureScreen('valuation', { isFullHeight: true });
  await page.getByRole('button', { name: 'Try it' }).click();
  await captureScreen('valuation-what-if');
});

test('valuation without an estimate', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/valuation/JPM');
  await page.getByText('No estimate for JPM').waitFor();
  await captureScreen('valuation-empty');
});

test('funds', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/community?section=funds');
  await page.getByText('Across all funds').waitFor();
  await captureScreen('funds');
  await scrollToTop(page.getByRole('heading', { name: 'Superinvestors' }));
  await captureScreen('funds-list');
  await page.getByPlaceholder('Search fund or manager').fill('nobody');
  await captureScreen('funds-no-match');
});

test('funds empty', async ({ app, page, network, captureScreen }) => {
  await network.stubEndpoint('GET /funds', []);
  await app.openAsTestLogin('mid-career', '/community?section=funds');
  await page.getByText('No funds yet').waitFor();
  await captureScreen('funds-empty');
});

test('fund', async ({ app, page, server, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', await getBerkshirePath(server));
  await page.getByTestId('position-row').first().waitFor();
  await captureScreen('fund');
  await page.getByRole('radio', { name: /^Sold/ }).click();
  await page.getByText('Sold', { exact: true }).first().waitFor();
  await captureScreen('fund-sold');
  await page.getByRole('button', { name: 'choose a quarter' }).click();
  await captureScreen('fund-periods');
  await network.goOffline();
  await page.getByRole('radio', { name: 'Q2 2026' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen('fund-offline');
});

test('large fund with one filing', async ({ app, page, server, captureScreen }) => {
  const options = { name: 'Worldwide Quantitative Strategies Management', market: null };
  const fund = await importTestFund(
    server,
    { '2026-09-30': createUnmappedHoldings(5000) },
    options,
  );
  await app.openAsTestLogin('mid-career', `/funds/${fund.id}`);
  await page.getByTestId('position-row').first().waitFor();
  await captureScreen('fund-large');
  await deactivateFund(server.database.system, fund.cik);
});

test('fund without a filing', async ({ app, page, server, captureScreen }) => {
  const fund = await importTestFund(server, {});
  await app.openAsTestLogin('mid-career', `/funds/${fund.id}`);
  await page.getByText('No filing yet').waitFor();
  await captureScreen('fund-empty');
  await deactivateFund(server.database.system, fund.cik);
});

for (const [name, endpoint, getPath] of [
  ['valuation', 'GET /tickers/:symbol/valuation', () => '/valuation/AAPL'],
  ['funds', 'GET /funds', () => '/community?section=funds'],
  ['fund', 'GET /funds/:id/positions', getBerkshirePath],
] as const) {
  test(`${name} loading and error`, async ({ app, page, server, network, captureScreen }) => {
    await network.hangEndpoint(endpoint);
    await app.openAsTestLogin('mid-career', await getPath(server));
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(`${name}-loading`);
    await network.failEndpoint(endpoint);
    await page.reload();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`${name}-error`);
  });
}

for (const [name, question, cardText] of [
  ['valuation', 'Is Apple undervalued?', 'How we got this'],
  ['valuation-list', 'Are any of my stocks overvalued?', 'Price against value'],
  ['multiples', 'P/E ratio of MSFT', 'More on Microsoft'],
  ['financials', 'NVDA revenue and profit', 'More on Nvidia'],
  ['fund-moves', 'What did Buffett buy and sell last quarter?', 'See all positions'],
  ['fund-holders', 'Who owns Visa?', 'More on Visa'],
  ['fund-trends', 'What are superinvestors buying?', 'See all funds'],
]) {
  test(`coach ${name}`, async ({ app, page, server, captureScreen }) => {
    const user = await server.createUser();
    for (const symbol of ['AAPL', 'MSFT', 'VZ', 'INTC'])
      await user.post('/holdings', { symbol, quantity: 10, avg_cost: 50 });
    await app.openAsUser(user, `/chat/new?question=${encodeURIComponent(question)}`);
    await page.getByText(cardText, { exact: true }).waitFor();
    await captureScreen(`chat-${name}`, { isFullHeight: true });
  });
}
