import { getChatPath } from '../browser/chatSteps';
import { expect, test } from '../browser/fixtures';
import { getButton } from '../browser/locators';

const MONEY_QUESTION_PATH = getChatPath('What should I do with $1,000?');

test('a debt entered in the editor becomes the next step on Home', async ({ app, page }) => {
  await app.openAsNewUser('/');
  await page.getByText('Make your plan yours').tap();
  await getButton(page, 'Debts').tap();
  await getButton(page, 'Add credit card').tap();
  await page.getByLabel('Credit card balance').fill('3,000');
  await page.getByLabel('Credit card APR').fill('24');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('$3,000 at 24% APR costs about $60 a month')).toBeVisible();
});

test('the next step on Home opens its answer', async ({ app, page }) => {
  await app.openAsTestLogin('beginner', '/');
  await page.getByText('Your next step').tap();
  await expect(page.getByText('Pay down your card')).toBeVisible();
});

test('answering the inline prompt changes the suggestion', async ({ app, page }) => {
  await app.openAsNewUser(MONEY_QUESTION_PATH);
  await getButton(page, 'Add credit card').tap();
  await page.getByLabel('Credit card balance').fill('400');
  await page.getByLabel('Credit card APR').fill('22');
  await getButton(page, 'Save and ask again').tap();
  await expect(page.getByRole('button', { name: 'Pay off your card $400' })).toBeVisible();
});

test('a suggested purchase opens the holding editor prefilled', async ({ app, page, server }) => {
  const price = (await server.services.market.getQuotes(['VTI'])).get('VTI').price;
  await app.openAsNewUser(MONEY_QUESTION_PATH);
  await page.getByText('Buy VTI').tap();
  await getButton(page, 'Add to portfolio').tap();
  await expect(page.getByRole('textbox', { name: /Quantity/ })).toHaveValue(
    String(Number((450 / price).toFixed(2))),
  );
});

test('a suggested purchase goes to the watchlist', async ({ app, page }) => {
  const user = await app.openAsNewUser(MONEY_QUESTION_PATH);
  await page.getByText('Buy BND').tap();
  await getButton(page, 'Add to watchlist').tap();
  await expect.poll(async () => (await user.get('/watch')).body).toMatchObject([{ symbol: 'BND' }]);
});

test('a projection card opens My plan', async ({ app, page }) => {
  await app.openAsNewUser(getChatPath('Am I on track?'));
  await getButton(page, 'Try other amounts in My plan').tap();
  await expect(page.getByText('Foundations', { exact: true })).toBeVisible();
});

test('the contribution slider works offline', async ({ app, page, network }) => {
  await app.openAsTestLogin('mid-career', '/coach?section=plan');
  await page.getByText('On track').waitFor();
  await network.goOffline();
  await page
    .getByRole('slider', { name: 'Monthly contribution' })
    .click({ position: { x: 20, y: 20 } });
  await expect(page.getByText('Behind')).toBeVisible();
});
