import { DISCLAIMER } from '@keelson/core/coach/disclaimer';
import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import { submitQuestion } from '../browser/chatSteps';
import { expect, test } from '../browser/fixtures';
import { getButton } from '../browser/locators';
import { completeOnboarding } from '../browser/onboardingSteps';

const TOUR_TIMEOUT_MS = 300_000;

const SETTINGS_PATHS = {
  'Edit name and handle': '/settings/identity',
  'Goals and horizon': '/settings/goals',
  'Risk answers': '/settings/risk',
  'Financial situation': '/situation',
  'Invite link': '/settings/invite',
  Followers: '/settings/followers',
  'Follow requests': '/follow-requests',
  Blocked: '/settings/blocked',
  'Data sources': '/settings/data-sources',
  Privacy: '/settings/privacy',
  Disclaimer: '/settings/disclaimer',
  'Delete account': '/settings/delete-account',
};

for (const { identityToken, title } of TEST_LOGINS) {
  test(`${identityToken} reaches every main screen by tapping`, async ({ app, page, server }) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    const isNewUser = identityToken === 'new-user';
    // Other tests finish onboarding as the same test login.
    if (isNewUser) await deleteAccount(server, identityToken);

    await app.openPath('/');
    await page.getByRole('button', { name: title }).tap();
    if (isNewUser) {
      await completeOnboarding(page);
      await addFirstHolding(page);
    }

    await visitHome(page);
    await visitPortfolio(page);
    await visitCoach(page);
    await visitResearch(page);
    await visitCommunity(page);
    await visitSettings(page);

    if (isNewUser) await deleteAccount(server, identityToken);
  });
}

async function deleteAccount(server, identityToken: string) {
  const user = await server.signIn(identityToken);
  await user.delete('/account');
}

async function expectLoadedScreen(page: Page, pathPrefix: string) {
  await expect(page).toHaveURL(({ pathname, search }) =>
    `${pathname}${search}`.startsWith(pathPrefix),
  );
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(getButton(page, 'Retry')).toHaveCount(0);
}

async function openTab(page: Page, name: string, pathPrefix: string) {
  await page.getByRole('tab', { name }).tap();
  await expectLoadedScreen(page, pathPrefix);
}

async function openScreen(page: Page, buttonName: string | RegExp, pathPrefix: string) {
  await page.getByRole('button', { name: buttonName }).first().tap();
  await expectLoadedScreen(page, pathPrefix);
}

async function leaveScreen(page: Page) {
  const url = page.url();
  await page.getByRole('button', { name: /^(Back|Close)$/ }).tap();
  await expect(page).not.toHaveURL(url);
}

async function visitScreen(page: Page, buttonName: string | RegExp, pathPrefix: string) {
  await openScreen(page, buttonName, pathPrefix);
  await leaveScreen(page);
}

async function addFirstHolding(page: Page) {
  await openScreen(page, 'Add holding', '/holding-editor');
  await getButton(page, 'S&P 500').tap();
  await page.getByText('VOO', { exact: true }).tap();
  await page.getByLabel('Quantity').fill('3');
  await openScreen(page, 'Save', '/portfolio');
}

async function visitHome(page: Page) {
  await openTab(page, 'Home', '/');
  await expect(page.getByText('Total value')).toBeVisible();
  await visitScreen(page, 'Add holding', '/holding-editor');
  await visitScreen(page, 'See all', '/markets');
}

async function visitPortfolio(page: Page) {
  await openTab(page, 'Portfolio', '/portfolio');
  await visitScreen(page, 'Check-up', '/portfolio-analysis');
  await visitScreen(page, /× \$/, '/tickers/');
  await getButton(page, 'Import or export').tap();
  await visitScreen(page, 'Import from a file', '/import');
}

async function visitCoach(page: Page) {
  await openTab(page, 'Coach', '/coach');
  await openScreen(page, 'New chat', '/chat/');
  await submitQuestion(page, 'How diversified am I?');
  await expect(page.getByTestId('turn').getByText(DISCLAIMER)).toBeVisible();
  await leaveScreen(page);

  await openTab(page, 'Learn', '/coach?section=learn');
  await visitScreen(page, 'Next for you', '/lessons/');
  await visitScreen(page, /^Money basics/, '/tracks/');
  await visitScreen(page, /^Compound growth/, '/calculators/');
  await visitScreen(page, 'Glossary', '/glossary');

  await openTab(page, 'My plan', '/coach?section=plan');
  await visitScreen(page, 'Edit goals and situation', '/situation');
}

async function visitResearch(page: Page) {
  await openTab(page, 'Research', '/research');
  await page.getByRole('searchbox').fill('apple');
  await openScreen(page, 'Apple Inc.', '/tickers/AAPL');
  await visitScreen(page, 'How we got this', '/valuation/AAPL');
  await getButton(page, 'Add AAPL to watchlist').tap();
  await leaveScreen(page);

  await page.getByRole('searchbox').clear();
  await openScreen(page, /^(Edit|See all \d+)$/, '/watchlist');
  await getButton(page, 'Remove AAPL from watchlist').tap();
  await leaveScreen(page);
}

async function visitCommunity(page: Page) {
  await openTab(page, 'Community', '/community');
  await visitScreen(page, '@priya_indexes', '/users/priya_indexes');
  await openTab(page, 'Funds', '/community?section=funds');
  await visitScreen(page, 'Warren Buffett', '/funds/');
  await openTab(page, 'Coming soon', '/community?section=coming-soon');
}

async function visitSettings(page: Page) {
  await openScreen(page, 'Settings', '/settings');
  for (const [buttonName, path] of Object.entries(SETTINGS_PATHS)) {
    await visitScreen(page, buttonName, path);
  }
}
