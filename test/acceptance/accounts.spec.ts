import type { Page } from '@playwright/test';

import { SESSION_STORAGE_KEY } from '../../dev/app-services/browserStorageKeys';
import { expect, test } from '../browser/fixtures';
import {
  answerRiskQuestions,
  completeOnboarding,
  submitGoal,
  submitName,
} from '../browser/onboardingSteps';

const getNewUserButton = (page: Page) => page.getByRole('button', { name: 'New user' });
const getHomeTab = (page: Page) => page.getByRole('tab', { name: 'Home', selected: true });

async function listUserStorageKeys(page: Page) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.startsWith('user:') || key === SESSION_STORAGE_KEY);
}

// Several tests finish onboarding as the same test login.
test.beforeEach(async ({ server }) => {
  const user = await server.signIn('new-user');
  await user.delete('/account');
});

test('check 1: answers 4,4,4,4,4 give score 20, band aggressive and an empty Home', async ({
  app,
  page,
  server,
}) => {
  await app.openPath('/');
  await getNewUserButton(page).tap();
  await completeOnboarding(page, [4, 4, 4, 4, 4]);

  await expect(page.getByText('Add your first holding')).toBeVisible();
  const user = await server.signIn('new-user');
  expect((await user.get('/profile')).body).toMatchObject({
    risk_score: 20,
    risk_band: 'aggressive',
  });

  await page.getByRole('button', { name: 'Settings' }).tap();
  await expect(page.getByText('Score 20 of 25')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Aggressive' })).toBeVisible();
});

test('the prefilled handle is the one that is saved', async ({ app, page }) => {
  const user = await app.openAsTestLogin('new-user');
  await page.getByLabel('Your name').fill('Maya');
  await expect(page.getByLabel('Handle')).toHaveValue(/^maya.+/);
  const expectedHandle = await page.getByLabel('Handle').inputValue();

  await submitName(page, 'Maya');
  await submitGoal(page, 'Growth');
  await answerRiskQuestions(page, [3, 3, 3, 3, 3]);
  await page.getByRole('button', { name: 'Finish' }).tap();

  await expect(getHomeTab(page)).toBeVisible();
  expect((await user.get('/profile')).body.handle).toBe(expectedHandle);
});

test('a returning user goes to Home and stays signed in after a restart', async ({ app, page }) => {
  await app.openPath('/');
  await page.getByRole('button', { name: 'Daniel' }).tap();
  await expect(getHomeTab(page)).toBeVisible();

  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a user who quit during onboarding returns to it', async ({ app, page }) => {
  await app.openAsTestLogin('new-user');
  await submitName(page, 'Alex Rivera');

  await app.openPath('/portfolio');

  await expect(page.getByText('What should we call you?')).toBeVisible();
});

test('a link survives sign-in and onboarding', async ({ app, page }) => {
  await app.openPath('/tickers/AAPL');
  await getNewUserButton(page).tap();
  await completeOnboarding(page);

  await expect(page).toHaveURL(/\/tickers\/AAPL$/);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(getHomeTab(page)).toBeVisible();
});

test('a revoked session returns to Sign-in and erases stored data', async ({ app, page }) => {
  const user = await app.openAsNewUser();
  await expect.poll(() => listUserStorageKeys(page)).toContain(`user:${user.id}:queries`);

  await user.delete('/auth/session');
  await app.openPath('/research');

  await expect(getNewUserButton(page)).toBeVisible();
  await expect.poll(() => listUserStorageKeys(page)).toEqual([]);
});

test('an unknown link offers a way back to Home', async ({ app, page }) => {
  await app.openAsNewUser('/no-such-page');
  await page.getByRole('button', { name: 'Go to Home' }).tap();
  await expect(getHomeTab(page)).toBeVisible();
});
