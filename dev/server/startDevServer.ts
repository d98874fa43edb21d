import type { Environment } from '@keelson/server/config/environment';
import { readServerSettings, type ServerSettings } from '@keelson/server/config/serverSettings';
import { openRuntime } from '@keelson/server/runtime';
import { startServer } from '@keelson/server/startServer';

import { buildDevServer } from './buildDevServer';
import { assertNoRealAccounts, createDatabaseIfMissing, readDevDatabaseUrl } from './devDatabase';
import { createDevProviders, hasRealSignIn } from './devProviders';
import { seedDatabase } from './seed/seedDatabase';

/** Creates, migrates and seeds the database, then serves the API. */
export async function startDevServer(processEnvironment: Environment): Promise<ServerSettings> {
  const databaseUrl = readDevDatabaseUrl(processEnvironment);
  const environment = { LOG_LEVEL: 'warn', ...processEnvironment, DATABASE_URL: databaseUrl };
  const settings = readServerSettings(environment);
  await createDatabaseIfMissing(databaseUrl);
  // A developer who turns real sign-in on creates real accounts in their own database.
  if (!hasRealSignIn(environment)) await assertNoRealAccounts(databaseUrl);

  const runtime = await openRuntime(environment);
  const dependencies = { ...runtime, ...createDevProviders(environment, runtime), settings };
  const server = await buildDevServer(dependencies);
  // A real upstream may lack a symbol that the test logins hold; the API is still of use then.
  await seedDatabase(dependencies, server.services).catch((error: unknown) => {
    runtime.logger.error({ err: error }, 'seeding the test logins failed');
  });
  await startServer(server, dependencies);
  return settings;
}
