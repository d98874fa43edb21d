import { test } from '../browser/fixtures';
import { createInvestor, setVisibility } from '../support/communityScenario';

test('community tab', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/community');
  await page.getByText('@amara_value').waitFor();
  await captureScreen('community');
  await captureScreen('community-full', { isFullHeight: true });

  await page.getByLabel('Search by handle').fill('d');
  await page.getByText('Public portfolio', { exact: true }).waitFor();
  await captureScreen('community-search');
  await page.getByLabel('Search by handle').fill('nobody');
  await page.getByText('No match').waitFor();
  await captureScreen('community-search-empty');

  await page.getByRole('tab', { name: 'Coming soon' }).tap();
  await captureScreen('community-coming-soon');
});

test('community tab of a new user', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/community');
  await page.getByText('@amara_value').waitFor();
  await captureScreen('community-empty');

  await app.openPath('/follow-requests');
  await page.getByText('No requests waiting').waitFor();
  await captureScreen('follow-requests-empty');
});

test('follow requests', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('beginner', '/follow-requests');
  await page.getByText('Your portfolio is private').waitFor();
  await captureScreen('follow-requests');
  await page.getByRole('tab', { name: 'Sent' }).tap();
  await page.getByText('@ruth').waitFor();
  await captureScreen('follow-requests-sent');
});

for (const [name, path, endpoint] of [
  ['community', '/community', 'GET /follows'],
  ['shared-portfolio', '/users/ruth', 'GET /users/:handle/portfolio'],
]) {
  test(`${name} while loading, failing and offline`, async ({
    app,
    page,
    network,
    captureScreen,
  }) => {
    await network.hangEndpoint(endpoint);
    await app.openAsTestLogin('mid-career', path);
    await captureScreen(`${name}-loading`);

    await network.failEndpoint(endpoint);
    await page.reload();
    await page.getByText('This didn’t load').waitFor();
    await captureScreen(`${name}-error`);

    await network.goOffline();
    await page.reload();
    await page.getByText('You’re offline').waitFor();
    await captureScreen(`${name}-offline`);
  });
}

test('shared portfolio', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/users/ruth');
  await page.getByRole('radio', { name: /In common/ }).waitFor();
  await captureScreen('shared-portfolio');
  await captureScreen('shared-portfolio-full', { isFullHeight: true });

  await page.getByRole('button', { name: 'Block @ruth' }).tap();
  await captureScreen('shared-portfolio-block');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('button', { name: 'Report @ruth' }).tap();
  await page.getByRole('radio', { name: 'Spam or a scam' }).tap();
  await captureScreen('report');
});

test('locked portfolios', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('beginner', '/users/sofia');
  await page.getByText('For approved followers').waitFor();
  await captureScreen('shared-portfolio-not-following');

  for (const [state, handle, text] of [
    ['pending', 'ruth', 'Waiting for approval'],
    ['private', 'tom_okafor', 'This portfolio is private'],
    ['missing', 'nobody', 'We can’t find this investor'],
  ]) {
    await app.openPath(`/users/${handle}`);
    await page.getByText(text).waitFor();
    await captureScreen(`shared-portfolio-${state}`);
  }
});

test('long handle, huge gain and a missing price', async ({ app, page, server, captureScreen }) => {
  const owner = await server.createUser({ handle: 'wolfgang_maximiliano' });
  const viewer = await createInvestor(server);
  await setVisibility(owner, 'public');
  await viewer.post('/follows', { handle: owner.handle });
  await owner.post('/follows', { handle: viewer.handle });
  await app.openAsUser(viewer, `/users/${owner.handle}`);
  await page.getByText('No holdings yet').waitFor();
  await captureScreen('shared-portfolio-empty');

  server.marketData.setQuote('NOPRICE', null);
  await owner.post('/holdings', { symbol: 'GOOGL', quantity: '1000', avg_cost: '0.02' });
  await owner.post('/holdings', { symbol: 'BRK.B', quantity: '0.000001', avg_cost: '0' });
  await owner.post('/holdings', { symbol: 'NOPRICE', quantity: '1', avg_cost: '1' });
  await page.reload();
  await page.getByText('Overall gain').waitFor();
  await captureScreen('shared-portfolio-extreme', { isFullHeight: true });

  await app.openPath('/community');
  await page.getByText('3 holdings').waitFor();
  await captureScreen('community-extreme', { isFullHeight: true });
  await owner.delete('/account');
});

test('invite page', async ({ page, server, captureScreen }) => {
  await page.goto(`${server.url}/invite/daniel`);
  await captureScreen('invite-page');
});
