import { ConfigurationError, type Environment } from '@keelson/server/config/environment';
import { readDatabaseUrl } from '@keelson/server/config/serverSettings';
import { connectDatabase } from '@keelson/server/database/database';
import { createLogger } from '@keelson/server/logger';
import pg from 'pg';

import { FAKE_SUBJECT_PREFIX } from '../../test/fakes/fakeIdentity';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/keelson_dev';

export function readDevDatabaseUrl(environment: Environment): string {
  return readDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...environment });
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own, and returns the row count. */
export async function runStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<number> {
  const { pool } = await connectDatabase(databaseUrl, createLogger('silent'));
  try {
    return (await pool.query(statement, values)).rowCount ?? 0;
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  if (
    await runStatement(maintenanceUrl, 'select from pg_database where datname = $1', [databaseName])
  )
    return;
  await runStatement(maintenanceUrl, `create database ${pg.escapeIdentifier(databaseName)}`).catch(
    (error: Error) => {
      throw new ConfigurationError(
        `Cannot create the database "${databaseName}" (${error.message}). ` +
          'DATABASE_URL needs a database name and a user with CREATEDB.',
      );
    },
  );
}

/** Anyone can sign in to the dev server, and its sample prices would overwrite real ones. */
export async function assertNoRealAccounts(databaseUrl: string): Promise<void> {
  if (!(await runStatement(databaseUrl, `select where to_regclass('users') is not null`))) return;
  const realAccountCount = await runStatement(
    databaseUrl,
    'select from users where auth_subject not like $1 limit 1',
    [`%:${FAKE_SUBJECT_PREFIX}%`],
  );
  if (realAccountCount > 0) {
    throw new ConfigurationError(
      'The database in DATABASE_URL holds real accounts. Set DATABASE_URL to a development database.',
    );
  }
}
