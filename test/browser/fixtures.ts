import { test as baseTest, expect } from '@playwright/test';

import { API_URL_STORAGE_KEY } from '../../dev/app-services/browserStorageKeys';
import { DEFAULT_TEST_TIME } from '../fakes/fakeClock';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/testServer';
import { createAppDriver, type AppDriver } from './appDriver';
import { createNetworkControl, type NetworkControl } from './networkControl';
import { createScreenCapture, type ScreenCapture } from './screenCapture';

type TestFixtures = { app: AppDriver; network: NetworkControl; captureScreen: ScreenCapture };
type WorkerFixtures = { serverOptions: TestServerOptions; server: TestServer };

// Chromium logs this for every 4xx reply and blocked request, which tests cause on purpose.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer({ isSeeded: true, ...serverOptions });
      await use(server);
      server.router.server.closeAllConnections();
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: process.env.PREVIEW_URL,

  page: async ({ page, server }, use) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isError =
        message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX);
      if (isError) consoleErrors.push(message.text());
    });
    // A running Metro would otherwise reload the page whenever a file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await page.addInitScript(([key, url]) => localStorage.setItem(key, url), [
      API_URL_STORAGE_KEY,
      server.url,
    ] as const);
    await page.clock.setSystemTime(server.clock.now());

    await use(page);

    server.clock.setTime(DEFAULT_TEST_TIME);
    expect(consoleErrors, 'console errors').toEqual([]);
  },

  app: ({ page, server }, use) => use(createAppDriver(page, server)),
  network: async ({ page, server }, use) => use(await createNetworkControl(page, server.url)),
  captureScreen: async ({ page }, use) => use(await createScreenCapture(page)),
});

export { expect };
