import type { Page } from '@playwright/test';

import { expect, test } from '../browser/fixtures';
import { startSharingScenario } from '../support/communityScenario';

const tapButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).tap();

test('a handle is checked while it is typed, and the invite link follows it', async ({
  app,
  page,
  server,
}) => {
  await app.openAsNewUser('/settings');
  await tapButton(page, 'Edit name and handle');

  await page.getByLabel('Handle', { exact: true }).fill('daniel');
  await expect(page.getByText('That handle isn’t available')).toBeVisible();
  await page.getByLabel('Handle', { exact: true }).fill('renamed');
  await expect(page.getByText('Available', { exact: true })).toBeVisible();
  await tapButton(page, 'Save');

  await tapButton(page, 'Invite link');
  await expect(page.getByText(`${server.url}/invite/renamed`)).toBeVisible();
});

test('a changed risk answer changes the score and band', async ({ app, page }) => {
  const user = await app.openAsNewUser('/settings', { risk_answers: [3, 3, 4, 4, 4] });
  await tapButton(page, 'Risk answers');

  await tapButton(page, /^1 /);
  await page.getByRole('radio').nth(3).tap();
  await tapButton(page, /^Save$/);

  await expect(page).toHaveURL(/\/settings$/);
  await expect(page.getByText('Score 19 of 25')).toBeVisible();
  expect((await user.get('/profile')).body.risk_band).toBe('aggressive');
});

test('an added goal shows in Settings', async ({ app, page }) => {
  await app.openAsNewUser('/settings');
  await tapButton(page, 'Goals and horizon');

  await page.getByRole('checkbox', { name: 'A house' }).tap();
  await tapButton(page, 'Save');

  await expect(page.getByText('Retirement and a house · 25 years')).toBeVisible();
});

test('a removed follower loses access', async ({ app, page, server }) => {
  const { owner, requestFollow, acceptFollow, viewPortfolio } = await startSharingScenario(
    server,
    'shared',
  );
  await requestFollow();
  await acceptFollow();
  await app.openAsUser(owner, '/settings/followers');

  await tapButton(page, 'Remove @');
  await tapButton(page, /^Remove$/);

  await expect(page.getByText('No followers yet')).toBeVisible();
  expect((await viewPortfolio()).body.holdings).toBeNull();
});

test('the chat history is deleted after confirmation', async ({ app, page, server }) => {
  const user = await app.openAsNewUser('/settings');
  await user.post('/coach/threads', {});

  await tapButton(page, 'Delete chat history');
  await tapButton(page, 'Delete chats');

  await expect(page.getByText('Chat history deleted')).toBeVisible();
  expect(await server.queryRows('select from chat_threads where user_id = $1', [user.id])).toEqual(
    [],
  );
});

test('signing out returns to Sign-in and revokes the session', async ({ app, page }) => {
  const user = await app.openAsNewUser('/settings');

  await tapButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(page).toHaveURL(/\/sign-in$/);
  await expect.poll(async () => (await user.get('/profile')).status).toBe(401);
});
