import { getChatPath } from '../browser/chatSteps';
import { expect, test } from '../browser/fixtures';
import { getButton } from '../browser/locators';

const LEARN_PATH = '/coach?section=learn';

test('finishing the recommended lesson updates Learn', async ({ app, page }) => {
  await app.openAsNewUser(LEARN_PATH);
  await page.getByText('How to start investing').click();

  await page.getByRole('radiogroup').first().getByRole('radio').first().click();
  await page.getByRole('radiogroup').last().getByRole('radio').first().click();
  await expect(page.getByText('Lesson complete')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('1 of 120 done')).toBeVisible();
  await expect(page.getByRole('button', { name: /Next for you.*Compound interest/ })).toBeVisible();
});

test('a search with a typo leads to the lesson', async ({ app, page }) => {
  await app.openAsNewUser(LEARN_PATH);

  await page.getByPlaceholder('Search lessons').fill('morgage');
  await page.getByText('How mortgages work').click();

  await expect(page.getByText('$1,798.65')).toBeVisible();
});

test('an opened lesson reads offline after a restart', async ({ app, page, network }) => {
  await app.openAsNewUser('/lessons/bonds');
  await page.getByText('How it works').waitFor();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('common_mistake'));

  await network.goOffline();
  await page.reload();

  await expect(page.getByText('How it works')).toBeVisible();
});

test('the headline of a calculator follows a finger on its chart', async ({ app, page }) => {
  await app.openAsNewUser('/calculators/compound_growth');

  await app.dragAcross(page.getByRole('img', { name: /after 5 years/ }), 0.9, 0.25);

  await expect(page.getByText('$34,617', { exact: true })).toBeVisible();
});

test('a term opens its definition and then its lesson', async ({ app, page }) => {
  await app.openAsNewUser('/calculators/debt_payoff');

  await page.getByRole('link', { name: 'APR' }).click();
  await page.getByRole('dialog').getByText('Read the lesson').click();

  await expect(page.getByRole('heading', { name: /APR, APY/ })).toBeVisible();
});

test('a calculation in the chat can be changed without another message', async ({ app, page }) => {
  await app.openAsNewUser(getChatPath('$200 a month at 7% for 30 years'));

  await page.getByRole('button', { name: 'Type Each month' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('400');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('$487,988', { exact: true })).toBeVisible();
  await expect(page.getByText('49 left today')).toBeVisible();
});

test('the footer of a quiz card opens its lesson', async ({ app, page }) => {
  await app.openAsNewUser(getChatPath('quiz me on bonds'));

  await getButton(page, 'Lesson: What a bond is').tap();

  await expect(page).toHaveURL('/lessons/bonds');
});

test('a quiz in the chat explains the answer', async ({ app, page, server }) => {
  const [{ choices, answer_index, explanation }] = server.services.lessons.getLesson('bonds').quiz;
  await app.openAsNewUser(getChatPath('quiz me on bonds'));

  await page.getByRole('radio', { name: choices[answer_index], exact: true }).click();

  await expect(page.getByText(`Correct. ${explanation}`)).toBeVisible();
});
