import { getComposer, getFollowUps, submitQuestion } from '../browser/chatSteps';
import { test } from '../browser/fixtures';
import { getButton } from '../browser/locators';
import { askCoach, setUsedMessageCount } from '../support/coachClient';

test('chat list', async ({ app, page, network, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/coach');
  await getButton(page, 'How diversified am I?').waitFor();
  await captureScreen('coach-chats');
  await getButton(page, 'Options for Investing $5,000').tap();
  await captureScreen('coach-chat-options');
  await getButton(page, 'Rename').tap();
  await captureScreen('coach-chat-rename');
  await getButton(page, 'Dismiss').tap();
  await getButton(page, 'Options for Investing $5,000').tap();
  await getButton(page, 'Delete').tap();
  await captureScreen('coach-chat-delete');
  await getButton(page, 'Cancel').tap();
  await network.goOffline();
  await captureScreen('coach-chats-offline');
});

test('chat list without chats', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /coach/threads');
  await app.openAsNewUser('/coach');
  await captureScreen('coach-chats-loading');
  await network.failEndpoint('GET /coach/threads');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('coach-chats-error');
  await network.restoreEndpoints();
  await getButton(page, 'Retry').tap();
  await page.getByText('What is an index fund?').waitFor();
  await captureScreen('coach-chats-empty');
});

test('stored chat', async ({ app, page, captureScreen }) => {
  await app.openAsTestLogin('mid-career', '/coach');
  await page.getByText('Investing $5,000').tap();
  await getFollowUps(page).first().waitFor();
  await captureScreen('chat-answer');
  await page.getByRole('button', { name: /Built-in coach/ }).tap();
  await page.getByTestId('turn-list').hover();
  await page.mouse.wheel(0, -100);
  await getButton(page, 'Scroll to the end').waitFor();
  await captureScreen('chat-scrolled-up');
  await captureScreen('chat-sources', { isFullHeight: true });
  await getButton(page, 'New chat').tap();
  await page.getByText('Hi Daniel').waitFor();
  await captureScreen('chat-new');
});

test('chat that does not load', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /coach/threads/:id/messages');
  await app.openAsNewUser('/chat/00000000-0000-4000-8000-000000000000');
  await captureScreen('chat-loading');
  await network.failEndpoint('GET /coach/threads/:id/messages');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('chat-error');
  await network.restoreEndpoints();
  await getButton(page, 'Retry').tap();
  await getButton(page, 'Start a new chat').waitFor();
  await captureScreen('chat-missing');
});

test('conversation cards', async ({ app, page, captureScreen }) => {
  await app.openAsNewUser('/chat/new?question=i think i got scammed');
  await page.getByText('Check it or report it').waitFor();
  await captureScreen('chat-support', { isFullHeight: true });
  await page.getByRole('switch', { name: 'Use my portfolio' }).tap();
  await submitQuestion(page, 'How diversified am I?');
  await page.getByText('Make it about you').waitFor();
  await captureScreen('chat-portfolio-off');
});

test('composer', async ({ app, page, server, network, captureScreen }) => {
  const user = await server.createUser();
  await setUsedMessageCount(server, user.id, 48);
  const { threadId } = await askCoach(user, 'What can you do?');
  await app.openAsUser(user, `/chat/${threadId}`);
  await getComposer(page).fill('I keep wondering about this. '.repeat(72));
  await captureScreen('chat-too-long');
  await submitQuestion(page, 'thanks');
  await page.getByText('0 left today').waitFor();
  await getComposer(page).fill('One more thing: should I keep my savings in a money market fund?');
  await captureScreen('chat-limit');
  await network.goOffline();
  await captureScreen('chat-offline');
});
