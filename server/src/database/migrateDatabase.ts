import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';

import { ConfigurationError } from '../config/environment';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './database';
import { appRole } from './policies';

/** Brings the schema up to date. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  // A migration, or the wait for the lock, may take longer than the main pool's `query_timeout`.
  const client = new pg.Client(database.pool.options.connectionString);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('keelson_migrations'))`);
    await ensureAppRole(client);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.pool });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

// A role belongs to the cluster and is absent from a database dump, so no migration can hold it.
async function ensureAppRole(client: pg.Client): Promise<void> {
  try {
    await client.query(`
      do $$ begin
        if to_regrole('${appRole.name}') is null then create role ${appRole.name} nologin; end if;
      exception when duplicate_object or unique_violation then null;
      end $$;
      do $$ begin
        set local role ${appRole.name};
      exception when insufficient_privilege then grant ${appRole.name} to current_user;
      end $$`);
  } catch (error) {
    throw new ConfigurationError(
      `The user in DATABASE_URL cannot assume the role ${appRole.name}. Give it CREATEROLE, or run ` +
        `as a superuser: CREATE ROLE ${appRole.name} NOLOGIN; GRANT ${appRole.name} TO <user>;`,
      { cause: error },
    );
  }
}
