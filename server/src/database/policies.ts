import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, type PgPolicy, pgPolicy, pgRole } from 'drizzle-orm/pg-core';

/** The role that `runAsUser()` assumes. It owns nothing, so row-level security always applies. */
export const appRole = pgRole('keelson_app').existing();

/** A reused connection reports an unset setting as '', hence the `nullif`. */
export const currentUserId = sql`nullif(current_setting('app.user_id', true), '')::uuid`;

/** Lets the app role read and write the rows that meet `condition`. */
export function createAccessPolicy(condition: SQL): PgPolicy {
  return pgPolicy('owner_access', { to: appRole, using: condition, withCheck: condition });
}

/** Lets a user read and write the rows whose `userIdColumn` is theirs. */
export function createOwnerPolicy(userIdColumn: AnyPgColumn): PgPolicy {
  return createAccessPolicy(sql`${userIdColumn} = ${currentUserId}`);
}

/** Lets every user read a table that only the server writes, such as market data. */
export function createPublicReadPolicy(): PgPolicy {
  return pgPolicy('public_read', { to: appRole, for: 'select', using: sql`true` });
}
