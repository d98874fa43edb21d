import { expect, test } from '../browser/fixtures';
import { answerRiskQuestions, submitGoal, submitName } from '../browser/onboardingSteps';

test('sign-in', async ({ app, page, network, captureScreen }) => {
  const loginButton = page.getByRole('button', { name: 'New user' });
  await app.openPath('/');
  await captureScreen('sign-in');

  await network.goOffline();
  await loginButton.tap();
  await expect(page.getByText('Can’t reach sign-in, try again')).toBeVisible();
  await captureScreen('sign-in-offline');

  await network.goOnline();
  await network.stubEndpoint(
    'POST /auth/session',
    { code: 'account_suspended', message: 'This account is suspended' },
    403,
  );
  await loginButton.tap();
  await expect(page.getByText('This account is suspended')).toBeVisible();
  await captureScreen('sign-in-suspended');

  await network.hangEndpoint('POST /auth/session');
  await loginButton.tap();
  await captureScreen('sign-in-pending');
});

test('onboarding identity', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('new-user');
  await captureScreen('onboarding-identity-empty');

  await page.getByLabel('Your name').fill('Maximiliana Featherstonehaugh');
  await page.getByLabel('Handle').fill('maximiliana_feathers');
  await expect(page.getByText('Available')).toBeVisible();
  await captureScreen('onboarding-identity');

  await page.getByLabel('Handle').fill('maya');
  await submitName(page, 'M');
  await expect(page.getByText('That handle isn’t available')).toBeVisible();
  await captureScreen('onboarding-identity-invalid');

  await page.getByRole('button', { name: 'Back' }).tap();
  await captureScreen('onboarding-exit');
});

test('onboarding goals and risk', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('new-user');
  await submitName(page, 'Alex Rivera');
  await page.getByRole('checkbox', { name: 'Retirement' }).tap();
  await page.getByRole('checkbox', { name: 'A house' }).tap();
  await captureScreen('onboarding-goals');

  await submitGoal(page, 'Growth');
  await captureScreen('onboarding-risk');

  await answerRiskQuestions(page, [3, 4, 3, 3, 2]);
  await captureScreen('onboarding-risk-result');

  await network.goOffline();
  await page.getByRole('button', { name: 'Finish' }).tap();
  await captureScreen('onboarding-save-failed');
});

test('unknown link', async ({ app, captureScreen }) => {
  await app.openPath('/no-such-page');
  await captureScreen('not-found');
});
