import { getChatPath, getFollowUps } from '../browser/chatSteps';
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

test('check-up with huge figures and an unpriced holding', async ({
  app,
  page,
  server,
  network,
  captureScreen,
}) => {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'AAPL', quantity: '987654', avg_cost: '0' });
  const analysis = (await user.get('/portfolio-analysis')).body;
  await network.stubEndpoint(ENDPOINT, { ...analysis, unpriced_symbols: ['PG'] });
  await app.openAsUser(user, '/portfolio-analysis');
  await page.getByText('no price yet').waitFor();
  await captureScreen('analysis-partial', { isFullHeight: true });
});

test('check-up without any price', async ({ app, page, network, captureScreen }) => {
  await network.stubEndpoint(ENDPOINT, { findings: [], unpriced_symbols: ['PG'] });
  await app.openAsNewUser('/portfolio-analysis');
  await page.getByText('Waiting for prices').waitFor();
  await captureScreen('analysis-unpriced');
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

for (const [name, question] of [
  ['diversification', 'How diversified am I?'],
  ['benchmark', 'Am I beating the market?'],
] as const) {
  test(`${name} card`, async ({ app, page, captureScreen }) => {
    await app.openAsTestLogin('mid-career', getChatPath(question));
    await getFollowUps(page).first().waitFor();
    await captureScreen(`analysis-card-${name}`, { isFullHeight: true });
  });
}
