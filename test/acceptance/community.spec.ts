import { expect, test } from '../browser/fixtures';
import { getButton } from '../browser/locators';
import { completeOnboarding } from '../browser/onboardingSteps';
import { createInvestor, setVisibility, startSharingScenario } from '../support/communityScenario';

test('check 9: a pending follower sees no holdings, and an accepted one sees weights and gains only', async ({
  app,
  page,
  server,
}) => {
  const owner = await createInvestor(server);
  const viewer = await createInvestor(server);
  server.marketData.setQuote('SHRA', { price: 120 });
  server.marketData.setQuote('SHRB', { price: 40 });
  await owner.post('/holdings', { symbol: 'SHRA', quantity: 731, avg_cost: 100, note: 'A gift' });
  await owner.post('/holdings', { symbol: 'SHRB', quantity: 731, avg_cost: 50 });

  await app.openAsUser(owner, '/portfolio');
  await page.getByRole('tab', { name: 'Shared' }).tap();
  await getButton(page, 'Make it shared').tap();
  await expect(page.getByText('Your portfolio is shared')).toBeVisible();

  await app.openAsUser(viewer, '/community');
  await page.getByLabel('Search by handle').fill(owner.handle);
  await page.getByText(`@${owner.handle}`).tap();
  await getButton(page, `Ask to follow @${owner.handle}`).tap();
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await expect(page.getByText('SHRA')).toHaveCount(0);

  await app.openAsUser(owner, '/');
  await page.getByRole('tab', { name: 'Community, 1 waiting' }).tap();
  await getButton(page, `Accept @${viewer.handle}`).tap();
  await expect(page.getByRole('tab', { name: 'Community', exact: true })).toBeVisible();

  await app.openAsUser(viewer, `/users/${owner.handle}`);
  await expect(page.getByRole('button', { name: 'SHRA' })).toContainText('75.0%+20%');
  await expect(page.getByRole('button', { name: 'SHRB' })).toContainText('25.0%−20%');
  await expect(page.locator('#root')).not.toContainText(/731|\$|A gift/);
});

test('check 12: a deleted account returns to Sign-in and leaves the search', async ({
  app,
  page,
  server,
}) => {
  const { owner, viewer } = await startSharingScenario(server, 'shared');
  async function searchAsViewer() {
    await app.openAsUser(viewer, '/community');
    await page.getByLabel('Search by handle').fill(owner.handle);
  }
  await searchAsViewer();
  await expect(page.getByText(`@${owner.handle}`)).toBeVisible();

  await app.openAsUser(owner, '/settings');
  await getButton(page, 'Delete account').tap();
  await getButton(page, 'Delete my account').tap();
  await getButton(page, 'Delete everything').tap();
  await expect(page).toHaveURL(/\/sign-in$/);

  await searchAsViewer();
  await expect(page.getByText('No match')).toBeVisible();
});

test('an invite link opens the locked profile after sign-in and onboarding', async ({
  app,
  page,
  server,
}) => {
  await (await server.signIn('new-user')).delete('/account');
  await page.goto(`${server.url}/invite/daniel`);
  const appLink = await page.getByRole('link', { name: 'Open in Keelson' }).getAttribute('href');

  await app.openPath(appLink.replace('keelson:/', ''));
  await page.getByRole('button', { name: 'New user' }).tap();
  await completeOnboarding(page);

  await expect(page.getByText('For approved followers')).toBeVisible();
  await expect(getButton(page, 'Ask to follow @daniel')).toBeVisible();
});

test('going public accepts requests only once it is confirmed', async ({ app, page, server }) => {
  const { owner, requestFollow, viewPortfolio } = await startSharingScenario(server, 'shared');
  await requestFollow();
  await app.openAsUser(owner, '/portfolio');

  await page.getByRole('tab', { name: 'Public' }).tap();
  await expect(page.getByText('waiting requests are accepted')).toBeVisible();
  expect((await viewPortfolio()).body.follow_status).toBe('pending');

  await getButton(page, 'Make it public').tap();
  await expect(page.getByRole('tab', { name: 'Community', exact: true })).toBeVisible();
  expect((await viewPortfolio()).body.follow_status).toBe('accepted');
});

test('a discovered portfolio is followed and unfollowed', async ({ app, page }) => {
  await app.openAsNewUser('/community');

  await getButton(page, 'Follow @priya_indexes').tap();
  await page.getByText('4 holdings').tap();
  await getButton(page, 'Unfollow @priya_indexes').tap();
  await expect(getButton(page, 'Follow @priya_indexes')).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(page.getByText('See how others invest')).toBeVisible();
});

test('a card locks when its owner goes private', async ({ app, page, server }) => {
  const { owner, viewer, requestFollow } = await startSharingScenario(server, 'public');
  await requestFollow();
  await app.openAsUser(viewer, '/community');
  await page.getByText('1 holding').waitFor();

  await setVisibility(owner, 'private');
  await page.getByText('1 holding').tap();
  await expect(page.getByText('This portfolio is private')).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(page.getByText('Not shared right now')).toBeVisible();
});

test('a report can also block, and Settings unblocks', async ({ app, page, server }) => {
  const { owner, viewer, viewPortfolio } = await startSharingScenario(server, 'shared');
  await app.openAsUser(viewer, `/users/${owner.handle}`);

  await getButton(page, `Report @${owner.handle}`).tap();
  await page.getByRole('radio', { name: 'Harassment' }).tap();
  await page.getByLabel('Details (optional)').fill('Keeps asking');
  await page.getByRole('switch', { name: 'Also block them' }).tap();
  await getButton(page, 'Send report').tap();
  await expect(page).toHaveURL(/\/community$/);
  expect(
    await server.queryRows('select reason from reports where target_user_id = $1', [owner.id]),
  ).toEqual([{ reason: 'Harassment: Keeps asking' }]);

  await getButton(page, 'Settings').tap();
  await getButton(page, 'Blocked').tap();
  await getButton(page, `Unblock @${owner.handle}`).tap();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  expect((await viewPortfolio()).status).toBe(200);
});

test('blocking leaves the profile and removes its card', async ({ app, page, server }) => {
  const { owner, viewer, requestFollow } = await startSharingScenario(server, 'public');
  await requestFollow();
  await app.openAsUser(viewer, '/community');

  await page.getByText('1 holding').tap();
  await getButton(page, `Block @${owner.handle}`).tap();
  await getButton(page, 'Block').tap();

  await expect(page.getByText('See how others invest')).toBeVisible();
});

test("other users' portfolios are never written to the phone's storage", async ({ app, page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.openAsTestLogin('mid-career', '/community');
  await page.getByText('@kenji_chips').tap();
  await page.getByText('Overall gain').waitFor();

  // Settings loads a query that is stored, which shows that the cache has been written since.
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await expect.poll(readStorage).toContain('support_email');

  expect(await readStorage()).not.toMatch(/kenji_chips|amara_value|tom_okafor/);
});
