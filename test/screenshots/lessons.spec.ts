import { CALCULATOR_IDS } from '@keelson/core/api/calculators';

import { getChatPath, getFollowUps } from '../browser/chatSteps';
import { test } from '../browser/fixtures';

const LEARN_PATH = '/coach?section=learn';

test('learn section', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', LEARN_PATH);
  await page.getByText('Next for you').waitFor();
  await page.getByText('Pick up where you left off').waitFor();
  await captureScreen('learn');
  await captureScreen('learn-full', { isFullHeight: true });

  const searchField = page.getByPlaceholder('Search lessons');
  await searchField.fill('divid');
  await page.getByRole('heading', { name: 'Lessons' }).waitFor();
  await captureScreen('learn-search');
  await searchField.fill('zzzzqq');
  await page.getByText('No match').waitFor();
  await captureScreen('learn-search-empty');
  await network.goOffline();
  await searchField.fill('bond');
  await page.getByText('While you are offline').waitFor();
  await captureScreen('learn-search-offline');
});

test('learn section without data', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /tracks');
  await network.hangEndpoint('GET /lessons/next');
  await network.hangEndpoint('GET /glossary');
  await app.openAsNewUser(LEARN_PATH);
  await page.getByText('Calculators').waitFor();
  await captureScreen('learn-loading');
  await page.getByRole('button', { name: 'Glossary' }).click();
  await captureScreen('glossary-loading');
});

test('learn section with failed requests', async ({ app, page, network, captureScreen }) => {
  await network.failEndpoint('GET /tracks');
  await network.failEndpoint('GET /lessons/next');
  await app.openAsNewUser(LEARN_PATH);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('learn-error');

  await network.restoreEndpoints();
  await network.failEndpoint('GET /lessons/next');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Money basics').waitFor();
  await captureScreen('learn-partial');
});

test('track', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/tracks/investing-basics');
  await page.getByText('5 of 14 done').waitFor();
  await captureScreen('track');

  await network.hangEndpoint('GET /lessons/stocks');
  await page.getByText('What a stock is').click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('lesson-loading');
  await page.getByRole('button', { name: 'Back' }).click();
  await network.goOffline();
  await page.getByText('How to start investing').click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('lesson-offline');
});

test('lesson with a calculator', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/lessons/compound-interest');
  await page.getByText('7 of 13').waitFor();
  await captureScreen('lesson');

  for (const question of await page.getByRole('radiogroup').all()) {
    await question.getByRole('radio').nth(1).click();
  }
  await page.getByRole('button', { name: 'Next lesson' }).scrollIntoViewIfNeeded();
  await captureScreen('lesson-quiz');
  await captureScreen('lesson-full', { isFullHeight: true });
});

test('questions of a lesson', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/lessons/credit-scores');
  const showAllButton = page.getByRole('button', { name: /^Show all/ });
  await page.getByRole('button', { name: /\?$/ }).first().click();
  await showAllButton.scrollIntoViewIfNeeded();
  await captureScreen('lesson-questions');
  await showAllButton.click();
  await captureScreen('lesson-questions-all');
});

test('lesson with US figures', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/lessons/contribution-limits');
  await page.getByText('6 of 12').waitFor();
  await captureScreen('lesson-us-rules');
});

test('unknown lesson', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/lessons/unknown');
  await page.getByText('Browse lessons').waitFor();
  await captureScreen('lesson-not-found');
});

test('glossary', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/glossary');
  await page.getByText('Accredited investor', { exact: true }).waitFor();
  await captureScreen('glossary');
  await page.getByPlaceholder('Search terms').fill('margin');
  await page.getByText('Margin of safety', { exact: true }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('term-sheet');
});

test('calculators', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser(LEARN_PATH);
  for (const [index, calculator] of CALCULATOR_IDS.entries()) {
    await page
      .getByRole('button', { name: /calculator$/ })
      .nth(index)
      .click();
    await page.getByText('Learn how it works').waitFor();
    await captureScreen(`calculator-${calculator.replace('_', '-')}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('calculator with typed values', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/calculators/debt_payoff');
  await page.getByRole('button', { name: 'Type Balance' }).click();
  await page.getByRole('textbox').fill('9999999999');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('Enter $1 billion or less').waitFor();
  await captureScreen('calculator-invalid-value');

  await page.getByRole('textbox').fill('123456789.01');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen('calculator-never-repaid');
});

for (const [name, question] of [
  ['lesson', 'what is diversification'],
  ['fee-verdict', 'is 0.75% a high expense ratio'],
  ['calculation', '$200 a month at 7% for 30 years'],
  ['amount-bars', 'if a stock falls 40% what gain do I need to break even'],
  ['employer-match', 'How much is a 4% match on $70,000?'],
  ['quiz', 'quiz me on bonds'],
] as const) {
  test(`chat card: ${name}`, async ({ app, page, captureScreen }) => {
    await app.openAsNewUser(getChatPath(question));
    await getFollowUps(page).first().waitFor();
    await captureScreen(`chat-${name}-card`, { isFullHeight: true });
  });
}
