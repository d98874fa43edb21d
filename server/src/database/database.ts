import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { retry } from 'es-toolkit';
import pg from 'pg';

import { ConfigurationError } from '../config/environment';
import type { Logger } from '../logger';
import { memoizeWeakly } from '../memoizeWeakly';
import { DatabaseConnectionError, isDeadlock } from './errors';
import { appRole } from './policies';

const CONNECTION_TIMEOUT_MS = 15_000;
/** Frees the pool when PostgreSQL's host vanishes without closing its connections. */
const QUERY_TIMEOUT_MS = 30_000;
/** Frees the row locks of a process that is frozen or cut off in mid-transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const MAX_DEADLOCK_RETRY_COUNT = 3;

/**
 * What query functions take as their first parameter. Each connection keeps one, so a frequent
 * query can build its prepared statement once with `memoizeWeakly`.
 */
export type Executor = NodePgDatabase;

type Operation<Result> = (executor: Executor) => Promise<Result>;

export type Database = {
  /**
   * Runs `operation` in one transaction under row-level security. It holds a pooled connection, so
   * it must not wait for an upstream or for another service, which would need a second one. It
   * runs again if PostgreSQL aborts it to resolve a deadlock.
   */
  runAsUser: <Result>(userId: string, operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in one transaction as the schema owner: sign-in, jobs and operator commands. */
  runAsSystem: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs single statements as the schema owner. */
  system: Executor;
  /** For migrations, the job runner and shutdown. */
  pool: pg.Pool;
};

const getExecutor = memoizeWeakly((client: pg.PoolClient): Executor => drizzle(client));

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without these listeners, a restart of PostgreSQL would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  await verifyConnection(pool, databaseUrl);

  return {
    runAsUser: (userId, operation) =>
      runTransaction(
        pool,
        `begin; set local role ${appRole.name}; set local app.user_id = ${pg.escapeLiteral(userId)}`,
        operation,
      ),
    runAsSystem: (operation) => runTransaction(pool, 'begin', operation),
    system: drizzle(pool),
    pool,
  };
}

// Deleting an account locks rows in cascade order, which concurrent writes cannot all follow.
function runTransaction<Result>(
  pool: pg.Pool,
  beginStatements: string,
  operation: Operation<Result>,
): Promise<Result> {
  return retry(() => attemptTransaction(pool, beginStatements, operation), {
    retries: MAX_DEADLOCK_RETRY_COUNT,
    shouldRetry: isDeadlock,
  });
}

// Drizzle's own transaction() cannot send `begin` and the role in one round trip.
async function attemptTransaction<Result>(
  pool: pg.Pool,
  beginStatements: string,
  operation: Operation<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(throwConnectionError);
  let isConnectionBroken = false;
  try {
    await client.query(beginStatements).catch(throwConnectionError);
    const result = await operation(getExecutor(client));
    await client.query('commit').catch(throwConnectionError);
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

function throwConnectionError(cause: Error): never {
  throw new DatabaseConnectionError(cause.message, { cause });
}

async function verifyConnection(pool: pg.Pool, databaseUrl: string): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). ` +
        'Start the server, or correct the address, user and password in DATABASE_URL.',
      { cause: error },
    );
  }
}
