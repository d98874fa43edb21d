import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import type { AppDriver } from '../browser/appDriver';
import { expect, test } from '../browser/fixtures';
import { getButton } from '../browser/locators';
import { createScriptedModel, waitForAbort } from '../fakes/scriptedModel';

const model = createScriptedModel();
const script = new EventEmitter();
const waitForResume = () => once(script, 'resume');

test.use({
  serverOptions: { isSeeded: false, createProviders: () => ({ languageModel: model }) },
  contextOptions: { reducedMotion: 'no-preference' },
});

async function askWithConsent(app: AppDriver, page: Page) {
  await app.openAsNewUser('/chat/new?question=hello');
  await getButton(page, 'Allow').tap();
}

function createParagraphs(lastWord: string) {
  return `${'Filler.\n\n'.repeat(40)}${lastWord}.\n\n`;
}

test('Stop keeps the text so far', async ({ app, page }) => {
  model.setScript('First sentence. ', waitForAbort);
  await askWithConsent(app, page);
  await page.getByText('First sentence.').waitFor();
  await getButton(page, 'Stop').tap();
  await expect(page.getByTestId('turn')).toContainText(/First sentence\..*You stopped this answer/);
});

test('Retry replaces a failed answer', async ({ app, page }) => {
  model.setScript('Broken start. ', new Error('upstream failed'));
  await askWithConsent(app, page);
  await getButton(page, 'Retry').waitFor();
  model.setScript('Whole answer.');
  await getButton(page, 'Retry').tap();
  await expect(page.getByTestId('turn')).toContainText('Whole answer.');
  await expect(page.getByTestId('turn')).not.toContainText('Broken start.');
});

test('an answer whose connection dropped appears on return', async ({ app, page }) => {
  model.setScript('First sentence. ', waitForResume, 'Second sentence.');
  await askWithConsent(app, page);
  await page.getByText('First sentence.').waitFor();
  await page.reload();
  await page.getByLabel('Coach is typing').waitFor();
  script.emit('resume');
  await expect(page.getByTestId('turn')).toContainText('First sentence. Second sentence.');
});

test('the list follows a streaming answer until the user scrolls up', async ({ app, page }) => {
  model.setScript(createParagraphs('Middle'), waitForResume, createParagraphs('Ending'));
  await askWithConsent(app, page);
  await expect(page.getByText('Middle.')).toBeInViewport();

  await page.getByTestId('turn-list').hover();
  await page.mouse.wheel(0, -400);
  await getButton(page, 'Scroll to the end').waitFor();
  script.emit('resume');
  await getButton(page, 'Send').waitFor();
  await expect(page.getByText('Ending.')).not.toBeInViewport();

  await getButton(page, 'Scroll to the end').tap();
  await expect(page.getByText('Ending.')).toBeInViewport();
});
