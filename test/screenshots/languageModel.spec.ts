import { submitQuestion } from '../browser/chatSteps';
import { test } from '../browser/fixtures';
import { getButton } from '../browser/locators';
import { createScriptedModel, waitForAbort } from '../fakes/scriptedModel';

const FIRST_SENTENCES =
  '**A bond is a loan that you make.** A government or company pays you interest, then repays you on a set date. ';

const model = createScriptedModel();
test.use({ serverOptions: { isSeeded: false, createProviders: () => ({ languageModel: model }) } });

test('chat with a language model', async ({ app, page, captureScreen }) => {
  model.setScript(FIRST_SENTENCES, waitForAbort);
  await app.openAsNewUser('/chat/new?question=What is a bond?');
  await getButton(page, 'Allow').waitFor();
  await captureScreen('chat-consent');
  await getButton(page, 'Allow').tap();
  await page.getByText('A bond is a loan').waitFor();
  await captureScreen('chat-streaming');
  await getButton(page, 'Stop').tap();
  await page.getByText('You stopped this answer').waitFor();
  await captureScreen('chat-stopped');

  model.setScript(FIRST_SENTENCES, new Error('upstream failed'));
  await submitQuestion(page, 'How do bonds work?');
  await getButton(page, 'Retry').waitFor();
  await captureScreen('chat-failed');
  model.setScript(waitForAbort);
  await getButton(page, 'Retry').tap();
  await captureScreen('chat-typing');
  await getButton(page, 'Stop').tap();
});
