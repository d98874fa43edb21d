import type { Page } from '@playwright/test';

export function getHoldingRow(page: Page, symbol: string) {
  return page.getByTestId('holding-row').filter({ hasText: `${symbol} ·` });
}

/** Presses `buttonName` on the Import screen and picks a file with these `lines`. */
export async function pickCsvFile(page: Page, lines: string[], buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'positions.csv', mimeType: 'text/csv', buffer });
}
