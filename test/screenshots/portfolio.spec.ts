import { test } from '../browser/fixtures';
import { getHoldingRow, pickCsvFile } from '../browser/portfolioActions';

const getChart = (page) => page.getByRole('img', { name: /^Portfolio value/ });
const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const pressTab = (page, name) => page.getByRole('tab', { name }).click();

test('home', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/');
  await getChart(page).waitFor();
  await captureScreen('home');
  await captureScreen('home-full', { isFullHeight: true });
  await app.dragAcross(getChart(page), 0.9, 0.45);
  await captureScreen('home-scrubbing');
  await page.mouse.up();
  await network.goOffline();
  await captureScreen('home-offline');
  await pressTab(page, 'Portfolio');
  await captureScreen('portfolio-offline');
});

test('portfolio', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/portfolio');
  await getHoldingRow(page, 'VTI').waitFor();
  await captureScreen('portfolio');
  await pressTab(page, 'Public');
  await captureScreen('portfolio-visibility');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Import or export');
  await captureScreen('portfolio-files');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Technology');
  await captureScreen('portfolio-sectors');
  await page.getByRole('radio', { name: 'Technology' }).click();
  await captureScreen('portfolio-filtered');
  await pressButton(page, 'Sort: value');
  await captureScreen('portfolio-sort');
  await pressButton(page, 'Dismiss');
  await getHoldingRow(page, 'NVDA').click({ delay: 800 });
  await captureScreen('portfolio-actions');
  await pressButton(page, 'Dismiss');
  await app.dragAcross(getHoldingRow(page, 'AAPL'), 0.9, 0.2);
  await page.mouse.up();
  await captureScreen('portfolio-swiped', { isFullHeight: true });
});

test('first holding', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/');
  await page.getByText('Add your first holding').waitFor();
  await captureScreen('home-empty');
  await pressTab(page, 'Portfolio');
  await captureScreen('portfolio-empty');
  await pressButton(page, 'Add a holding');
  await captureScreen('editor-start');
  await page.getByRole('searchbox').fill('zzzz');
  await page.getByText('No match').waitFor();
  await captureScreen('editor-no-match');
  await page.getByRole('searchbox').fill('vanguard');
  await page.getByText('VTI', { exact: true }).waitFor();
  await captureScreen('editor-search');
  await page.getByText('VTI', { exact: true }).click();
  await page.getByLabel('Quantity').fill('0');
  await pressButton(page, 'Save');
  await captureScreen('editor-invalid');
  await page.getByLabel('Quantity').fill('12.5');
  await page.getByLabel('Average cost per share').fill('248.10');
  await captureScreen('editor');
  await pressButton(page, 'Currency: USD');
  await captureScreen('editor-currency');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Save');
  await pressButton(page, 'Hide message');
  await pressTab(page, 'Home');
  await getChart(page).waitFor();
  await captureScreen('home-first-day');
});

test('editing a holding', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/portfolio');
  await getHoldingRow(page, 'NVDA').click({ delay: 800 });
  await pressButton(page, 'Edit');
  await captureScreen('editor-edit');
  await pressTab(page, 'Bought more');
  await page.getByLabel('Quantity bought').fill('10');
  await pressButton(page, /^Use the latest price/);
  await captureScreen('editor-bought-more');
  await pressTab(page, 'Sold some');
  await page.getByLabel('Quantity sold').fill('25');
  await captureScreen('editor-sold-some');
});

test('a young portfolio', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('beginner', '/');
  await getChart(page).waitFor();
  await captureScreen('home-estimated');
});

for (const [state, method] of [
  ['loading', 'hangEndpoint'],
  ['error', 'failEndpoint'],
]) {
  test(`portfolio ${state}`, async ({ app, page, network, captureScreen }) => {
    await network[method]('GET /portfolios');
    await app.openAsTestLogin('mid-career', '/');
    if (state === 'error') await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`home-${state}`);
    await pressTab(page, 'Portfolio');
    if (state === 'error') await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`portfolio-${state}`);
  });
}

test('import', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('beginner', '/import');
  await captureScreen('import');
  await pickCsvFile(page, ['Action,Ticker,Shares', 'Buy,KO,4']);
  await page.getByText('transaction history').waitFor();
  await captureScreen('import-refused');
  const positions = ['Symbol,Quantity,Cost Basis', 'AAPL,12.5,1880', 'VOO,9,', 'KO,40,2300'];
  const otherRows = ['BRKB,3,1230', 'SPAXX**,,', 'FXAIX,8,900', 'Account Total,--,6310'];
  await pickCsvFile(page, [...positions, ...otherRows], 'Choose another file');
  await page.getByText('Replace or add?').waitFor();
  await captureScreen('import-review');
  await pressButton(page, 'Add all');
  await captureScreen('import-review-full', { isFullHeight: true });
  await pressButton(page, 'Change file or columns');
  await pickCsvFile(page, ['Papier;Anzahl;Einstand', 'KO;1.250;52'], 'Choose another file');
  await pressButton(page, 'Ticker: Choose');
  await page.getByRole('radio', { name: 'Papier' }).click();
  await pressButton(page, 'Quantity: Choose');
  await page.getByRole('radio', { name: 'Anzahl' }).click();
  await pressButton(page, /^What you paid/);
  await page.getByRole('radio', { name: 'Einstand' }).click();
  await captureScreen('import-columns');
  await pressButton(page, 'Preview');
  await page.getByText('One quick check').waitFor();
  await captureScreen('import-number-format');
});

test('extreme figures, a split and missing prices', async ({
  app,
  page,
  server,
  network,
  captureScreen,
}) => {
  const user = await server.createUser();
  const quantities = { 'BRK.B': '251234.123456', NVDA: '24', KO: '30', AAPL: '0.000001', PG: '5' };
  for (const [symbol, quantity] of Object.entries(quantities)) {
    await user.post('/holdings', { symbol, quantity, avg_cost: '12' });
  }
  const [portfolio] = (await user.get('/portfolios')).body;
  const overrides = {
    NVDA: { split_notice: { execution_date: '2027-01-07', split_from: 1, split_to: 4 } },
    KO: { is_stale: true, as_of: '2026-11-20T21:00:00Z' },
    PG: { price: null, value: null, weight_pct: null, gain_pct: null, day_change: null },
  };
  const holdings = portfolio.holdings.map((row) => ({ ...row, ...overrides[row.symbol] }));
  await network.stubEndpoint('GET /portfolios', [{ ...portfolio, is_partial: true, holdings }]);
  await network.failEndpoint('GET /portfolios/:id/history');

  await app.openAsUser(user, '/');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('home-partial');
  await pressTab(page, 'Portfolio');
  await captureScreen('portfolio-partial', { isFullHeight: true });
});

test('a huge and a tiny holding', async ({ app, page, server, network, captureScreen }) => {
  server.marketData.addInstrument({ symbol: 'HUGE', name: 'Huge Holdings Corporation' });
  server.marketData.setQuote('HUGE', { price: 100, prev_close: 101 });
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'HUGE', quantity: '1234567.8901', avg_cost: '1' });
  await app.openAsUser(user, '/tickers/HUGE');
  await page.getByRole('button', { name: '$123,456,789.01' }).waitFor();
  await captureScreen('ticker-huge-position', { isFullHeight: true });
  await pressButton(page, 'Your position');
  await page.getByText('Value now').waitFor();
  await captureScreen('editor-huge', { isFullHeight: true });

  await page.getByLabel('Quantity').fill('0.000001');
  await captureScreen('editor-tiny', { isFullHeight: true });
  await network.goOffline();
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Hide message' }).waitFor();
  await captureScreen('editor-offline');
});
