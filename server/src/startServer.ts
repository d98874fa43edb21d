import closeWithGrace from 'close-with-grace';

import type { Server } from './buildServer';
import { ConfigurationError } from './config/environment';
import type { ServerDependencies } from './dependencies';
import { prepareQuestionRouting } from './features/coach/understanding/questionRouter';
import { startJobRunner } from './jobs/jobRunner';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Serves requests and runs jobs until a signal, then lets work in progress finish. */
export async function startServer(
  { router, services, jobs }: Server,
  { database, clock, logger, settings }: ServerDependencies,
): Promise<void> {
  prepareQuestionRouting(services.lessons);
  await router.ready();
  await router.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new ConfigurationError(
      `Cannot listen on ${settings.HOST}:${settings.PORT} (${error.message}). Set HOST and PORT to a free address.`,
    );
  });
  const jobRunner = await startJobRunner({ database, clock, logger }, jobs);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'error' : 'info']({ signal, err }, 'shutting down');
    await Promise.all([router.close(), jobRunner.stop()]);
    await database.pool.end();
  });
}
