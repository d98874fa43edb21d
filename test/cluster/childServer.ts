import { buildServer, type Server } from '@keelson/server/buildServer';
import { readServerSettings } from '@keelson/server/config/serverSettings';
import type { ServerDependencies } from '@keelson/server/dependencies';
import { configureLanguageModel } from '@keelson/server/providers/coach-model/configure';
import { configureFilings } from '@keelson/server/providers/filings/configure';
import type { IdentityProvider } from '@keelson/server/providers/identity/identityProvider';
import { configureMarketData } from '@keelson/server/providers/market-data/configure';
import { openRuntime } from '@keelson/server/runtime';
import { startServer } from '@keelson/server/startServer';

import { createFakeIdentity } from '../fakes/fakeIdentity';
import { createOffsetClock } from './offsetClock';

/** What the child sends once it listens, and in reply to each message. */
export type ChildStatus = { url: string; peakRssKib: number };

/**
 * Runs in the child process. It differs from the production entry in its sign-in and in its clock,
 * whose offset the parent sets with a message.
 */
export async function startChildServer(
  addRoutes?: (server: Server, dependencies: ServerDependencies) => void,
): Promise<void> {
  const environment = process.env;
  const clock = createOffsetClock(Number(environment.CLOCK_OFFSET_MS));
  const runtime = { ...(await openRuntime(environment)), clock };
  const dependencies: ServerDependencies = {
    ...runtime,
    settings: readServerSettings(environment),
    identity: createReportingIdentity(String(environment.REVOCATION_URL)),
    marketData: configureMarketData(environment, runtime),
    filings: configureFilings(environment, runtime),
    languageModel: configureLanguageModel(environment),
    push: null,
  };
  const server = await buildServer(dependencies);
  addRoutes?.(server, dependencies);
  await startServer(server, dependencies);

  const url = server.router.listeningOrigin;
  const sendStatus = () =>
    process.send?.({ url, peakRssKib: process.resourceUsage().maxRSS } satisfies ChildStatus);
  process.on('message', (message: { clockOffsetMs?: number }) => {
    clock.offsetMs = message.clockOffsetMs ?? clock.offsetMs;
    sendStatus();
  });
  process.on('disconnect', () => process.exit(1));
  sendStatus();
}

/** Posts each revoked token to `revocationUrl`, so that the parent observes every run of that job. */
function createReportingIdentity(revocationUrl: string): IdentityProvider {
  return {
    ...createFakeIdentity(),
    async revokeRefreshToken(refreshToken) {
      await fetch(revocationUrl, { method: 'POST', body: refreshToken });
    },
  };
}
