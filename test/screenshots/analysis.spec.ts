import { test } from '../browser/fixtures';

const ENDPOINT = 'GET /portfolio-analysis';

test('check-up', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/portfolio-analysis');
  await page.getByText(/things? to review/).waitFor();
  await captureScreen('analysis');
  await captureScreen('analysis-review', { isFullHeight: true });
  await page.getByRole('tab', { name: 'Passed' }).click();
  await captureScreen('analysis-passed', { isFullHeight: true });
  await page.getByRole('tab', { name: 'Good to know' }).click();
  await captureScreen('analysis-info', { isFullHeight: true });
  await network.goOffline();
  await captureScreen('analysis-offline');
});

test('check-up without holdings', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/portfolio-analysis');
  await page.getByText('Nothing to check yet').waitFor();
  await captureScreen('analysis-empty');
});

test('check-up with a huge holding and one without a price', async ({
  app,
  page,
  server,
  captureScreen,
}) => {
  const user = await server.createUser();
  server.marketData.setQuote('NOPR', null);
  server.marketData.setCloses('NOPR', {});
  await server.runJob('refresh_instruments');
  await user.post('/holdings', { symbol: 'NOPR', quantity: '1', avg_cost: '1' });
  await user.post('/holdings', { symbol: 'AAPL', quantity: '987654', avg_cost: '0' });
  await app.openAsUser(user, '/portfolio-analysis');
  await page.getByText('no price yet').waitFor();
  await captureScreen('analysis-partial', { isFullHeight: true });
});

test('check-up loading', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint(ENDPOINT);
  await app.openAsTestLogin('mid-career', '/portfolio-analysis');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('analysis-loading');
});

test('check-up error', async ({ app, page, network, captureScreen }) => {
  await network.failEndpoint(ENDPOINT);
  await app.openAsTestLogin('mid-career', '/portfolio-analysis');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('analysis-error');
});

test('analysis in the chat', async ({ app, page, server, captureScreen }) => {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'AAPL', quantity: '10', avg_cost: '100' });
  await user.post('/holdings', { symbol: 'VTI', quantity: '12', avg_cost: '250' });
  await app.openAsUser(user, '/chat/new?question=How diversified am I?');
  await page.getByText('How your money is spread').waitFor();
  await captureScreen('analysis-chat');
});
