import { getChatPath, getFollowUps } from '../browser/chatSteps';
import { test } from '../browser/fixtures';
import { getButton } from '../browser/locators';

const PLAN_PATH = '/coach?section=plan';

for (const login of ['beginner', 'mid-career', 'near-retiree'] as const) {
  test(`plan of ${login}`, async ({ app, page, captureScreen }) => {
    await app.openAsTestLogin(login, PLAN_PATH);
    await page.getByText('Next steps').waitFor();
    await captureScreen(`plan-${login}`, { isFullHeight: true });
  });
}

test('plan while scrubbing, sliding and offline', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', PLAN_PATH);
  await page.getByText('Next steps').waitFor();
  await captureScreen('plan');
  await app.dragAcross(page.getByRole('img', { name: /Projected value/ }), 0.9, 0.5);
  await captureScreen('plan-scrubbing');
  await page.mouse.up();
  await page
    .getByRole('slider', { name: 'Monthly contribution' })
    .click({ position: { x: 40, y: 20 } });
  await page.getByText('Plan on $').waitFor();
  await page.getByRole('button', { name: /gives an 80% chance/ }).tap();
  await captureScreen('plan-slider');
  await network.goOffline();
  await captureScreen('plan-offline');
});

test('plan of a new user', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /plan');
  await app.openAsNewUser(PLAN_PATH);
  await captureScreen('plan-loading');
  await network.failEndpoint('GET /plan');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('plan-error');
  await network.restoreEndpoints();
  await getButton(page, 'Retry').tap();
  await page.getByText('Next steps').waitFor();
  await captureScreen('plan-empty', { isFullHeight: true });
});

test('plan with huge figures and an undated goal', async ({ app, page, server, captureScreen }) => {
  const user = await server.createUser({ goals: ['retirement', 'house', 'growth'] });
  await user.post('/holdings', { symbol: 'VTI', quantity: '387437', avg_cost: '100' });
  await user.put('/profile/situation', {
    monthly_contribution: '1234567.89',
    debts: [{ type: 'other', balance: '123456789.01', apr_pct: 12.125 }],
    goal_targets: { retirement: { target_amount: '100000000' } },
  });
  await app.openAsUser(user, PLAN_PATH);
  await page.getByText('Next steps').waitFor();
  await captureScreen('plan-huge', { isFullHeight: true });
  await page.getByRole('radio', { name: 'Growth' }).tap();
  await captureScreen('plan-second-goal');
});

test('situation editor', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/situation?section=goals');
  await page.getByLabel('Retirement target').waitFor();
  await captureScreen('situation');
  for (const title of ['About you', 'Work', 'Debts']) await getButton(page, title).tap();
  await captureScreen('situation-expanded', { isFullHeight: true });
  await page.getByLabel('Retirement target').fill('0');
  await page.getByLabel('Year for retirement').fill('52');
  await getButton(page, 'Save').tap();
  await page.getByText('Enter more than $0').scrollIntoViewIfNeeded();
  await captureScreen('situation-invalid');
});

test('situation editor of a new user', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /profile/situation');
  await app.openAsNewUser('/situation?section=debts');
  await captureScreen('situation-loading');
  await network.failEndpoint('GET /profile/situation');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('situation-error');
  await network.restoreEndpoints();
  await getButton(page, 'Retry').tap();
  await page.getByText('I have no debts').waitFor();
  await captureScreen('situation-debts');
});

for (const [name, login, question] of [
  ['plan', 'mid-career', 'I have $5,000. What should I do with it?'],
  ['two-plans', 'mid-career', 'I have $10,000 now and $500 a month. What should I do?'],
  ['raise-cash', 'mid-career', 'I need $5,000 in cash. What should I sell?'],
  ['net-worth', 'mid-career', 'What is my net worth?'],
  ['rebalance', 'mid-career', 'How do I rebalance?'],
  ['verdict', 'mid-career', 'Should I buy more NVDA?'],
  ['ideas', 'mid-career', 'Give me stock ideas'],
  ['projection', 'mid-career', 'What if I save $200 more?'],
  ['starter', 'beginner', 'Build me a starter portfolio'],
  ['allocation', 'near-retiree', 'What mix should I have?'],
  ['accounts', 'near-retiree', 'Which account should I use?'],
  ['sale-tax', 'mid-career', 'Will I owe tax if I sell my NVDA?'],
  ['affordability', 'mid-career', 'Can I afford a $30,000 car?'],
  ['timing', 'mid-career', 'Should I invest my $12,000 all at once or spread it out?'],
] as const) {
  test(`${name} card`, async ({ app, page, captureScreen }) => {
    await app.openAsTestLogin(login, getChatPath(question));
    await getFollowUps(page).first().waitFor();
    await captureScreen(`planning-card-${name}`, { isFullHeight: true });
  });
}

test('prompt card and purchase sheet', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser(
    getChatPath('I have 9k in emergency savings. How do I invest $2,000,000?'),
  );
  await page.getByText('Do you have any debts?').waitFor();
  await captureScreen('planning-card-prompt', { isFullHeight: true });
  await page.getByText('Buy VTI').tap();
  await getButton(page, 'Add to portfolio').waitFor();
  await captureScreen('planning-purchase-sheet');
});
