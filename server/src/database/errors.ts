import pg from 'pg';

/** Whether `error`, as thrown by a Drizzle query, reports a violation of `constraintName`. */
export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}
