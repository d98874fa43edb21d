import { expect, test } from '../browser/fixtures';

const FULL_HEIGHT = { isFullHeight: true };

test('research', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/research');
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('co');
  await page.getByText('Costco Wholesale Corporation').waitFor();
  await captureScreen('research-results');

  await page.getByText('The Coca-Cola Company').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await searchBox.fill('qqqzzz');
  await page.getByText('No match').waitFor();
  await captureScreen('research-no-match');

  await network.failEndpoint('GET /search');
  await searchBox.fill('nike');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('research-search-error');

  await searchBox.fill('');
  await page.getByText('Top movers').waitFor();
  await captureScreen('research', FULL_HEIGHT);

  await network.goOffline();
  await page
    .getByText(/^As of/)
    .last()
    .waitFor();
  await captureScreen('research-offline');
});

test('research while loading', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /watch');
  await network.hangEndpoint('GET /market/overview');
  await app.openAsTestLogin('mid-career', '/research');
  await page.getByText('Watchlist').waitFor();
  await captureScreen('research-loading');

  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await captureScreen('markets-loading');
});

test('research with no watchlist or market data', async ({ app, page, network, captureScreen }) => {
  await network.failEndpoint('GET /market/overview');
  await app.openAsNewUser('/research');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('research-empty');

  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('markets-error');
});

test('watchlist', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/watchlist');
  await page.getByText('Costco').waitFor();
  await captureScreen('watchlist');
});

test('watchlist without items', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /watch');
  await app.openAsNewUser('/watchlist');
  await captureScreen('watchlist-loading');

  await network.failEndpoint('GET /watch');
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('watchlist-error');

  await network.restoreEndpoints();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Nothing on your watchlist').waitFor();
  await captureScreen('watchlist-empty');
});

test('markets', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/markets');
  await page
    .getByText(/Sample Journal/)
    .first()
    .waitFor();
  await captureScreen('markets', FULL_HEIGHT);
  await network.goOffline();
  await captureScreen('markets-offline');
});

test('ticker detail of a held stock', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/tickers/AAPL');
  await page.getByText('Your position').waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen('ticker-stock', FULL_HEIGHT);

  await page.getByRole('tab', { name: '1D' }).click();
  await app.dragAcross(page.getByRole('img', { name: /^AAPL, latest day/ }), 0.9, 0.4);
  await captureScreen('ticker-scrubbing');
  await page.mouse.up();

  await network.goOffline();
  await page.getByRole('tab', { name: '5Y' }).click();
  await page
    .getByText(/^As of/)
    .last()
    .waitFor();
  await captureScreen('ticker-offline');
});

test('ticker detail of an ETF', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/tickers/SCHD');
  await page.getByText('Key figures').waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen('ticker-etf', FULL_HEIGHT);
});

test('ticker detail with missing data', async ({ app, page, server, captureScreen }) => {
  server.marketData.addInstrument({
    symbol: 'LONG.A',
    name: 'Consolidated Transcontinental Manufacturing and Holding Company Class A',
    description: 'The company makes and sells industrial equipment in forty countries. '.repeat(6),
  });
  server.marketData.setQuote('LONG.A', { price: 754_800, prev_close: 761_250 });
  server.marketData.setCloses('LONG.A', {});
  server.marketData.setHeadlines('LONG.A', []);
  await app.openAsTestLogin('beginner', '/tickers/LONG.A');
  await page.getByText('No chart for this range').waitFor();
  await captureScreen('ticker-partial', FULL_HEIGHT);
});

test('ticker detail before its data arrives', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('beginner', '/tickers/NOSUCH');
  await page.getByText('No match').waitFor();
  await captureScreen('ticker-unknown');

  await network.failEndpoint('GET /tickers/:symbol');
  await page.goto('/tickers/AAPL');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('ticker-error');

  await network.hangEndpoint('GET /tickers/:symbol');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('ticker-loading');
});

test('market cards in the chat', async ({ app, page, server, captureScreen }) => {
  test.slow();
  const user = await server.createUser();
  for (const [symbol, quantity] of Object.entries({ NVDA: '110', VTI: '70', DUK: '60' })) {
    await user.post('/holdings', { symbol, quantity, avg_cost: '120' });
  }
  await app.openAsUser(user, '/chat/new');

  for (const [name, question] of Object.entries({
    brief: "What's going on in the market?",
    movers: 'What are the top movers?',
    rates: 'What are interest rates now?',
    inflation: 'What is inflation right now?',
    hours: 'Is the market open on Thanksgiving?',
    price: 'How is AAPL doing?',
    range: 'What is the 52-week range of COST?',
    profile: 'Tell me about VTI',
    dividend: 'Does SCHD pay a dividend?',
    forecast: 'Will the market go up next year?',
    move: 'Why did NVDA move today?',
    news: 'NVDA headlines',
    comparison: 'Compare VTI and QQQ',
    'comparison-of-four': 'Compare AAPL, MSFT, GOOGL and VOO',
  })) {
    await page.getByRole('textbox').fill(question);
    await page.getByRole('button', { name: 'Send' }).click();
    await page.getByRole('button', { name: /source/ }).waitFor();
    await captureScreen(`chat-market-${name}`, FULL_HEIGHT);
    await page.getByRole('button', { name: 'New chat' }).click();
  }
});
