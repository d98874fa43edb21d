import type { ProfileInput } from '@keelson/core/api/profile';
import type { Environment } from '@keelson/server/config/environment';
import { readServerSettings } from '@keelson/server/config/serverSettings';
import { connectDatabase } from '@keelson/server/database/database';
import { migrateDatabase } from '@keelson/server/database/migrateDatabase';
import type { Providers, Runtime, ServerDependencies } from '@keelson/server/dependencies';
import { createRunnerOptions } from '@keelson/server/jobs/jobQueue';
import { createLogger } from '@keelson/server/logger';
import { runOnce } from 'graphile-worker';

import { buildDevServer } from '../../dev/server/buildDevServer';
import { seedDatabase } from '../../dev/server/seed/seedDatabase';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeIdentity } from '../fakes/fakeIdentity';
import { createControllableFilings } from './controllableFilings';
import { createControllableMarket } from './controllableMarket';
import { createTestClient, createTestUser, signInTestUser } from './testClient';
import { createTestDatabase } from './testDatabase';

export type TestServerOptions = {
  /** Replaces some of the default stand-ins. */
  createProviders?: (runtime: Runtime) => Partial<Providers>;
  environment?: Environment;
  hasPlainOwner?: boolean;
  /** Loads the test logins and their data, as `npm run dev` does. */
  isSeeded?: boolean;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a throwaway database. Set TEST_LOG=1 to print its log. */
export async function startTestServer(options: TestServerOptions = {}) {
  const logLines: string[] = [];
  const logger = createLogger(
    'info',
    process.env.TEST_LOG ? process.stderr : { write: (line) => logLines.push(line) },
  );
  const testDatabase = await createTestDatabase(options);
  const database = await connectDatabase(testDatabase.url, logger);
  await migrateDatabase(database);

  const clock = createFakeClock();
  const runtime = { database, clock, logger };
  const standIns = {
    identity: createFakeIdentity(),
    marketData: createControllableMarket(clock),
    filings: createControllableFilings(clock),
  };
  const dependencies: ServerDependencies = {
    ...runtime,
    ...standIns,
    languageModel: null,
    push: null,
    ...options.createProviders?.(runtime),
    settings: readServerSettings(options.environment ?? {}),
  };
  const { router, services, jobs } = await buildDevServer(dependencies);
  if (options.isSeeded) await seedDatabase(dependencies, services);
  const url = await router.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...runtime,
    ...standIns,
    dependencies,
    router,
    services,
    url,
    databaseUrl: testDatabase.url,
    logLines,
    anonymous: createTestClient(router),
    signIn: (identityToken?: string) => signInTestUser(router, identityToken),
    createUser: (profile?: Partial<ProfileInput>) => createTestUser(router, profile),
    /** Runs SQL as the schema owner. */
    queryRows: async (statement: string, values: unknown[] = []) =>
      (await database.pool.query(statement, values)).rows,
    runQueuedJobs: () => runOnce(createRunnerOptions(database, logger, jobs)),
    async runJob(name: string, payload?: unknown) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`no job has the name "${name}"`);
      await job.run(payload);
    },
    async stop() {
      await router.close();
      await database.pool.end();
      await testDatabase.drop();
    },
  };
}
