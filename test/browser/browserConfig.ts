import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { PlaywrightTestConfig } from '@playwright/test';

import { PHONE_SIZES } from './phoneSizes';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** What the acceptance tests and the screenshot scenarios share. */
export const browserConfig = {
  globalSetup: fileURLToPath(new URL('servePreview.ts', import.meta.url)),
  outputDir: fileURLToPath(new URL('../../test-results', import.meta.url)),
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_SIZES.medium.viewport,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
} satisfies PlaywrightTestConfig;

function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
