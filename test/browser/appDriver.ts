import type { ProfileInput } from '@keelson/core/api/profile';
import type { Locator, Page } from '@playwright/test';

import { SESSION_STORAGE_KEY } from '../../dev/app-services/browserStorageKeys';
import type { TEST_LOGINS } from '../../dev/testLogins';
import type { TestServer } from '../support/testServer';

type TestLoginToken = (typeof TEST_LOGINS)[number]['identityToken'];
type SignedInUser = { id: string; token: string };

export type AppDriver = ReturnType<typeof createAppDriver>;

const BLANK_PAGE_PATH = '/blank-test-page';

export function createAppDriver(page: Page, server: TestServer) {
  /** Opens `path` with whatever session the browser holds, and waits for the first screen. */
  async function openPath(path = '/') {
    await page.goto(path);
    await page.locator('#root [role]').first().waitFor({ state: 'attached', timeout: 45_000 });
  }

  /** Opens `path` as `user`, without going through Sign-in. */
  async function openAsUser(user: SignedInUser, path = '/', { isOnboarded = true } = {}) {
    const session = JSON.stringify({ token: user.token, userId: user.id, isOnboarded });
    await page.route(
      BLANK_PAGE_PATH,
      (route) => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 },
    );
    await page.goto(BLANK_PAGE_PATH);
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
      SESSION_STORAGE_KEY,
      session,
    ] as const);
    await openPath(path);
  }

  return {
    openPath,
    openAsUser,

    /** The seeded logins are shared by a worker's tests, so leave their data as it is. */
    async openAsTestLogin(identityToken: TestLoginToken, path = '/') {
      const user = await server.signIn(identityToken);
      await openAsUser(user, path, { isOnboarded: !user.isNew });
      return user;
    },

    /** Creates an onboarded user with an empty portfolio. */
    async openAsNewUser(path = '/', profile?: Partial<ProfileInput>) {
      const user = await server.createUser(profile);
      await openAsUser(user, path);
      return user;
    },

    /** Sets the server's clock and the browser's. */
    async setTime(timestamp: string) {
      server.clock.setTime(timestamp);
      await page.clock.setSystemTime(timestamp);
    },

    /** Presses on `target` and drags between two fractions of its width, without lifting. */
    async dragAcross(target: Locator, startFraction: number, endFraction: number) {
      await target.scrollIntoViewIfNeeded();
      const box = await target.boundingBox();
      if (!box) throw new Error(`target ${target} has no bounding box`);
      const y = box.y + box.height / 2;
      await page.mouse.move(box.x + box.width * startFraction, y);
      await page.mouse.down();
      await page.mouse.move(box.x + box.width * endFraction, y, { steps: 8 });
    },
  };
}
