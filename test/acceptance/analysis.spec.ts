import { getChatPath } from '../browser/chatSteps';
import { expect, test } from '../browser/fixtures';
import { getButton } from '../browser/locators';

test('the Check-up row of Portfolio opens the findings', async ({ app, page }) => {
  await app.openAsTestLogin('mid-career', '/portfolio');

  await page.getByRole('button', { name: /Check-up/ }).tap();

  await expect(page.getByRole('heading', { name: /^NVDA is .* of your money$/ })).toBeVisible();
});

test('a finding sends its question to the coach', async ({ app, page, server }) => {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'AAPL', quantity: '10', avg_cost: '100' });
  const [{ action }] = (await user.get('/portfolio-analysis')).body.findings;
  await app.openAsUser(user, '/portfolio-analysis');

  await getButton(page, `Ask the coach: ${action.question}`).first().tap();

  await expect(page.getByTestId('turn')).toContainText(action.question);
});

test('the footer of an analysis card opens the check-up', async ({ app, page, server }) => {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'AAPL', quantity: '10', avg_cost: '100' });
  await app.openAsUser(user, getChatPath('How diversified am I?'));

  await getButton(page, 'See the full check-up').tap();

  await expect(page).toHaveURL('/portfolio-analysis');
});
