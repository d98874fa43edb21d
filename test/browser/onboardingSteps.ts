import type { Page } from '@playwright/test';

export async function submitName(page: Page, displayName: string) {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).tap();
}

export async function submitGoal(page: Page, goalLabel: string) {
  await page.getByRole('checkbox', { name: goalLabel }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
}

export async function answerRiskQuestions(page: Page, scores: number[]) {
  for (const [index, score] of scores.entries()) {
    await page.getByText(`Question ${index + 1} of 5`).waitFor();
    await page
      .getByRole('radio')
      .nth(score - 1)
      .tap();
  }
}

export async function completeOnboarding(page: Page, scores = [3, 3, 3, 3, 3]) {
  await submitName(page, 'Alex Rivera');
  await submitGoal(page, 'Retirement');
  await answerRiskQuestions(page, scores);
  await page.getByRole('button', { name: 'Finish' }).tap();
}
