import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';

/** The `set` of an `onConflictDoUpdate` that replaces every column with the inserted value. */
export function getExcludedValues(table: PgTable): Record<string, SQL> {
  return mapValues(
    getTableColumns(table),
    (column) => sql`excluded.${sql.identifier(column.name)}`,
  );
}
