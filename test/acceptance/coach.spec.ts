import { DISCLAIMER } from '@keelson/core/coach/disclaimer';

import { getComposer, getFollowUps, submitQuestion } from '../browser/chatSteps';
import { expect, test } from '../browser/fixtures';
import { getButton } from '../browser/locators';
import { askCoach, createThread, setUsedMessageCount } from '../support/coachClient';

const LIMIT_NOTE = 'Daily limit reached, resets at midnight UTC';
const OFFLINE_NOTE = 'Coach needs a connection';

test('check 7: coach with portfolio', async ({ app, page, server }) => {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'AAPL', quantity: '10', avg_cost: '100' });
  await user.post('/holdings', { symbol: 'VTI', quantity: '5', avg_cost: '200' });
  await app.openAsUser(user, '/coach');
  await getButton(page, 'New chat').tap();
  await expect(page.getByRole('switch', { name: 'Use my portfolio' })).toBeChecked();
  await submitQuestion(page, 'How diversified am I?');

  const turn = page.getByTestId('turn');
  for (const text of ['AAPL', 'VTI', 'balanced']) await expect(turn).toContainText(text);
  await expect(turn.getByText(DISCLAIMER)).toHaveCount(1);
  await expect(page.getByText('49 left today')).toBeVisible();
});

test('check 8: coach offline', async ({ app, page, network }) => {
  await app.openAsNewUser('/');
  await network.goOffline();
  await page.getByRole('tab', { name: 'Coach' }).tap();
  await getButton(page, 'New chat').tap();
  await getComposer(page).fill('What is an ETF?');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(page.getByText(OFFLINE_NOTE).last()).toBeVisible();

  await network.goOnline();
  await expect(getButton(page, 'Send')).toBeEnabled();
  await expect(getComposer(page)).toHaveValue('What is an ETF?');
});

test('check 10: coach limit', async ({ app, page, server }) => {
  const user = await app.openAsNewUser('/chat/new');
  await page.getByText('50 left today').waitFor();
  await setUsedMessageCount(server, user.id, 50);
  await submitQuestion(page, 'One more?');

  await expect(page.getByText(LIMIT_NOTE)).toBeVisible();
  await expect(getComposer(page)).toHaveValue('One more?');
  await expect(getButton(page, 'Send')).toBeDisabled();
  expect((await user.get('/coach/threads')).body.threads).toEqual([]);
});

test('a follow-up scrolls its question to the top of the same chat', async ({ app, page }) => {
  const user = await app.openAsNewUser('/coach');
  await getButton(page, 'How’s the market today?').tap();
  const followUp = await getFollowUps(page).first().innerText();
  await getFollowUps(page).first().tap();

  await expect(
    page.getByTestId('turn').getByText(followUp, { exact: true }).first(),
  ).toBeInViewport();
  await expect(page.getByTestId('turn').getByText('How’s the market today?')).not.toBeInViewport();
  await page.getByText('48 left today').waitFor();
  expect((await user.get('/coach/threads')).body.threads).toMatchObject([
    { title: "Today's market" },
  ]);
});

test('the offer to use the portfolio turns the switch on and asks again', async ({
  app,
  page,
  server,
}) => {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'MSFT', quantity: '3', avg_cost: '100' });
  await app.openAsUser(user, '/chat/new');
  await page.getByRole('switch', { name: 'Use my portfolio' }).tap();
  await submitQuestion(page, 'How diversified am I?');
  await getButton(page, 'Turn on and ask again').tap();

  await expect(page.getByTestId('turn').getByText('MSFT').first()).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Use my portfolio' })).toBeChecked();
});

test('a renamed chat shows its new name in the list', async ({ app, page, server }) => {
  const user = await server.createUser();
  await askCoach(user, 'hello');
  await app.openAsUser(user, '/coach');
  await getButton(page, 'Options for Saying hello').tap();
  await getButton(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('House fund');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Options for House fund')).toBeVisible();
});

test('a 200-message chat opens at its end and pages back with few rows mounted', async ({
  app,
  page,
  server,
}) => {
  const user = await server.createUser();
  const threadId = await createThread(user);
  await server.queryRows('update chat_threads set message_count = 200 where id = $1', [threadId]);
  await server.queryRows(
    `insert into chat_messages (thread_id, user_id, position, role, content, status, use_portfolio, created_at)
     select $1, $2, n, (enum_range(null::message_role))[n % 2 + 1], 'Message ' || n, 'done', true, now()
     from generate_series(0, 199) n`,
    [threadId, user.id],
  );
  await app.openAsUser(user, `/chat/${threadId}`);
  await expect(page.getByText('Message 199')).toBeInViewport();

  await page.getByTestId('turn-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 0', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await page.getByTestId('turn').count()).toBeLessThan(30);
});
