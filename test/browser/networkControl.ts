import type { Page, Route } from '@playwright/test';

export type NetworkControl = Awaited<ReturnType<typeof createNetworkControl>>;

const OFFLINE_STORAGE_KEY = 'test.isOffline';
const SERVER_ERROR_BODY = {
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again.',
};

/** An `endpoint` is a method and a path, such as `GET /tickers/:symbol`. It ignores the query. */
export async function createNetworkControl(page: Page, apiUrl: string) {
  // Playwright's own offline mode would also stop the preview from loading after a reload.
  await page.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem(key) !== 'true',
    });
  }, OFFLINE_STORAGE_KEY);

  const apiPattern = `${apiUrl}/**`;
  const abortRequest = (route: Route) => route.abort('internetdisconnected');

  function setOffline(isOffline: boolean) {
    return page.evaluate(
      ([key, value]) => {
        sessionStorage.setItem(key, String(value));
        window.dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      [OFFLINE_STORAGE_KEY, isOffline] as const,
    );
  }

  async function interceptEndpoint(endpoint: string, handleRoute: (route: Route) => unknown) {
    const pattern = new RegExp(`^${endpoint.replace(/:\w+/g, '[^/]+')}$`);
    await page.route(apiPattern, (route, request) =>
      pattern.test(`${request.method()} ${new URL(request.url()).pathname}`)
        ? handleRoute(route)
        : route.fallback(),
    );
  }

  function stubEndpoint(endpoint: string, json: unknown, status = 200) {
    return interceptEndpoint(endpoint, (route) => route.fulfill({ status, json }));
  }

  return {
    stubEndpoint,
    failEndpoint: (endpoint: string) => stubEndpoint(endpoint, SERVER_ERROR_BODY, 500),
    hangEndpoint: (endpoint: string) => interceptEndpoint(endpoint, () => undefined),
    restoreEndpoints: () => page.unroute(apiPattern),

    async goOffline() {
      await page.route(apiPattern, abortRequest);
      await setOffline(true);
    },

    async goOnline() {
      await page.unroute(apiPattern, abortRequest);
      await setOffline(false);
    },
  };
}
