import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
/** The SQLSTATE classes of connection failures, exhausted resources and shutdowns. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;

/** A failure to connect, or to begin or commit a transaction. */
export class DatabaseConnectionError extends Error {}

/** Whether `error`, as thrown by a Drizzle query, reports a violation of `constraintName`. */
export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findPostgresError(error)?.constraint === constraintName;
}

export function isDeadlock(error: unknown): boolean {
  return findPostgresError(error)?.code === DEADLOCK_DETECTED;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return findPostgresError(error)?.code === FOREIGN_KEY_VIOLATION;
}

/** Whether PostgreSQL sent no reply, or replied that it cannot serve any statement now. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseConnectionError;
  const code = findPostgresError(error)?.code;
  return code === undefined || UNAVAILABLE_CODE_PATTERN.test(code);
}

function findPostgresError(error: unknown): pg.DatabaseError | undefined {
  return error instanceof Error && error.cause instanceof pg.DatabaseError
    ? error.cause
    : undefined;
}
