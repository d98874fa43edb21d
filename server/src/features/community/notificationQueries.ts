import { and, eq, getTableColumns, isNull, ne, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Executor } from '../../database/database';
import { sessions, users } from '../../database/schema/accounts';
import { follows, notificationSettings, pushDevices } from '../../database/schema/community';
import { getExcludedValues } from '../../database/upsert';

type PushDeviceRow = typeof pushDevices.$inferSelect;
type PendingRequest = { followee_id: string; follower_handle: string | null };

export async function areNotificationsEnabled(
  executor: Executor,
  userId: string,
): Promise<boolean> {
  const [settings] = await executor
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.user_id, userId));
  return settings?.is_enabled ?? true;
}

export async function upsertNotificationSettings(
  executor: Executor,
  settings: typeof notificationSettings.$inferInsert,
): Promise<void> {
  await executor
    .insert(notificationSettings)
    .values(settings)
    .onConflictDoUpdate({ target: notificationSettings.user_id, set: settings });
}

/**
 * Makes `device` the only one of its session, and takes its token from any other session. This and
 * the functions below need a system executor.
 */
export async function replaceDevice(
  executor: Executor,
  device: typeof pushDevices.$inferInsert,
): Promise<void> {
  await executor
    .delete(pushDevices)
    .where(
      and(
        eq(pushDevices.session_token_hash, device.session_token_hash),
        ne(pushDevices.token, device.token),
      ),
    );
  await executor
    .insert(pushDevices)
    .values(device)
    .onConflictDoUpdate({
      target: pushDevices.token,
      set: omit(getExcludedValues(pushDevices), ['id']),
    });
}

/** Empty when the user has turned notifications off. */
export function listNotifiableDevices(
  executor: Executor,
  userId: string,
): Promise<PushDeviceRow[]> {
  return executor
    .select(getTableColumns(pushDevices))
    .from(pushDevices)
    .innerJoin(sessions, eq(sessions.token_hash, pushDevices.session_token_hash))
    .leftJoin(notificationSettings, eq(notificationSettings.user_id, sessions.user_id))
    .where(and(eq(sessions.user_id, userId), sql`${notificationSettings.is_enabled} is not false`));
}

export async function deleteDevice(executor: Executor, deviceId: string): Promise<void> {
  await executor.delete(pushDevices).where(eq(pushDevices.id, deviceId));
}

export async function findPendingRequest(
  executor: Executor,
  followId: string,
): Promise<PendingRequest | undefined> {
  const [request] = await executor
    .select({ followee_id: follows.followee_id, follower_handle: users.handle })
    .from(follows)
    .innerJoin(users, eq(users.id, follows.follower_id))
    .where(
      and(eq(follows.id, followId), eq(follows.status, 'pending'), isNull(users.suspended_at)),
    );
  return request;
}
