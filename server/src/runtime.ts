import { systemClock } from './clock';
import type { Environment } from './config/environment';
import { readDatabaseUrl, readServerSettings } from './config/serverSettings';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import type { Runtime } from './dependencies';
import { createLogger } from './logger';

/** Connects to the database in `DATABASE_URL` and migrates it. */
export async function openRuntime(environment: Environment): Promise<Runtime> {
  const logger = createLogger(readServerSettings(environment).LOG_LEVEL);
  const database = await connectDatabase(readDatabaseUrl(environment), logger);
  await migrateDatabase(database);
  return { database, clock: systemClock, logger };
}

/** Opens a runtime for one operator command, and closes it so that the process exits. */
export async function runWithRuntime(
  environment: Environment,
  operation: (runtime: Runtime) => Promise<void>,
): Promise<void> {
  const runtime = await openRuntime(environment);
  try {
    await operation(runtime);
  } finally {
    await runtime.database.pool.end();
  }
}
