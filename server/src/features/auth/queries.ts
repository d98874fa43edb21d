import { DAY_MS } from '@keelson/core/math/timeUnits';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { getSingleRow } from '../../database/rows';
import { sessions, signInNonces, users } from '../../database/schema/accounts';
import { memoizeWeakly } from '../../memoizeWeakly';

const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;

export type SessionRow = typeof sessions.$inferSelect;
type UserRow = typeof users.$inferSelect;

export async function insertNonce(
  executor: Executor,
  nonce: string,
  expiresAt: Date,
): Promise<void> {
  await executor.insert(signInNonces).values({ nonce, expires_at: expiresAt });
}

/** Returns whether `nonce` was issued, unused and unexpired. */
export async function consumeNonce(executor: Executor, nonce: string, now: Date): Promise<boolean> {
  const result = await executor
    .delete(signInNonces)
    .where(and(eq(signInNonces.nonce, nonce), gt(signInNonces.expires_at, now)));
  return result.rowCount === 1;
}

/** A null `encrypted_refresh_token` keeps the stored one. */
export async function upsertUser(
  executor: Executor,
  user: typeof users.$inferInsert,
): Promise<UserRow> {
  const rows = await executor
    .insert(users)
    .values(user)
    .onConflictDoUpdate({
      target: users.auth_subject,
      set: {
        encrypted_refresh_token: sql`coalesce(excluded.encrypted_refresh_token, ${users.encrypted_refresh_token})`,
      },
    })
    .returning();
  return getSingleRow(rows);
}

/** Every table that refers to a user cascades from this row. */
export async function deleteUser(executor: Executor, userId: string): Promise<UserRow | undefined> {
  const [user] = await executor.delete(users).where(eq(users.id, userId)).returning();
  return user;
}

export async function insertSession(executor: Executor, session: SessionRow): Promise<void> {
  await executor.insert(sessions).values(session);
}

const prepareSessionLookup = memoizeWeakly((executor: Executor) =>
  executor
    .select({ session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(
      and(
        eq(sessions.token_hash, sql.placeholder('tokenHash')),
        gt(sessions.last_used_at, sql.placeholder('idleCutoff')),
        isNull(users.suspended_at),
      ),
    )
    .prepare('find_session'),
);

/** It finds no session that has expired or that belongs to a suspended user. */
export async function findActiveSession(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<SessionRow | undefined> {
  const idleCutoff = getIdleCutoff(now);
  const [row] = await prepareSessionLookup(executor).execute({ tokenHash, idleCutoff });
  return row?.session;
}

export async function renewSession(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await executor
    .update(sessions)
    .set({ last_used_at: now })
    .where(eq(sessions.token_hash, tokenHash));
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.token_hash, tokenHash));
}

export async function deleteExpiredCredentials(executor: Executor, now: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.last_used_at, getIdleCutoff(now)));
  await executor.delete(signInNonces).where(lte(signInNonces.expires_at, now));
}

function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}
