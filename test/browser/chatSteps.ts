import type { Page } from '@playwright/test';

import { getButton } from './locators';

/** The route of a new chat that sends `question` at once. */
export function getChatPath(question: string) {
  return `/chat/new?question=${encodeURIComponent(question)}`;
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function submitQuestion(page: Page, question: string) {
  await getComposer(page).fill(question);
  await getButton(page, 'Send').tap();
}

export function getFollowUps(page: Page) {
  return page.getByRole('group', { name: 'Follow-up questions' }).getByRole('button');
}
