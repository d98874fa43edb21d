import {
  FOLLOW_REQUEST_NOTIFICATION,
  type NotificationSettings,
  PUSH_PLATFORMS,
  type PushDeviceInput,
} from '@keelson/core/api/notifications';
import * as z from 'zod';

import type { Providers, Runtime } from '../../dependencies';
import { enqueueJob } from '../../jobs/jobQueue';
import * as queries from './notificationQueries';
import type { FollowRow } from './relationshipQueries';

export const FOLLOW_REQUEST_PUSH_JOB = 'send_follow_request_push';

/** It names no user, so a job that is still queued refers to nobody after an account deletion. */
export const pushPayloadSchema = z.object({ follow_id: z.guid(), device_id: z.guid() });
type PushPayload = z.infer<typeof pushPayloadSchema>;

export type NotificationDependencies = Runtime & Pick<Providers, 'push'>;

export type NotificationService = {
  getNotificationSettings: (userId: string) => Promise<NotificationSettings>;
  setNotificationsEnabled: (userId: string, isEnabled: boolean) => Promise<NotificationSettings>;
  registerDevice: (sessionTokenHash: string, device: PushDeviceInput) => Promise<void>;
  /** Queues one job for each device, so that a retry for one repeats nothing on another. */
  queueFollowRequestPush: (follow: FollowRow) => Promise<void>;
  /** Sends nothing once the request is answered, the device signed out or notifications are off. */
  sendFollowRequestPush: (payload: PushPayload) => Promise<void>;
};

export function createNotificationService({
  database,
  clock,
  logger,
  push,
}: NotificationDependencies): NotificationService {
  const platforms = PUSH_PLATFORMS.filter((platform) => push?.[platform]);

  return {
    async getNotificationSettings(userId) {
      const isEnabled = await database.runAsUser(userId, (executor) =>
        queries.areNotificationsEnabled(executor, userId),
      );
      return { is_enabled: isEnabled, platforms };
    },

    async setNotificationsEnabled(userId, isEnabled) {
      await database.runAsUser(userId, (executor) =>
        queries.upsertNotificationSettings(executor, { user_id: userId, is_enabled: isEnabled }),
      );
      return { is_enabled: isEnabled, platforms };
    },

    registerDevice: (sessionTokenHash, device) =>
      database.runAsSystem((executor) =>
        queries.replaceDevice(executor, {
          ...device,
          session_token_hash: sessionTokenHash,
          registered_at: clock.now(),
        }),
      ),

    async queueFollowRequestPush(follow) {
      const devices = await queries.listNotifiableDevices(database.system, follow.followee_id);
      for (const device of devices.filter(({ platform }) => platforms.includes(platform))) {
        const payload: PushPayload = { follow_id: follow.id, device_id: device.id };
        await enqueueJob(database.system, { name: FOLLOW_REQUEST_PUSH_JOB, payload });
      }
    },

    async sendFollowRequestPush({ follow_id, device_id }) {
      const request = await queries.findPendingRequest(database.system, follow_id);
      if (!request) return;
      const devices = await queries.listNotifiableDevices(database.system, request.followee_id);
      const device = devices.find(({ id }) => id === device_id);
      const sendPush = device && push?.[device.platform];
      if (!sendPush) return;

      const result = await sendPush(device, {
        title: 'New follow request',
        body: `@${request.follower_handle} wants to follow your portfolio`,
        type: FOLLOW_REQUEST_NOTIFICATION,
        collapseKey: `${FOLLOW_REQUEST_NOTIFICATION}:${request.follower_handle}`,
      });
      if (result.status === 'invalid_token') await queries.deleteDevice(database.system, device.id);
      if (result.status === 'rejected') {
        logger.error({ platform: device.platform, reason: result.reason }, 'push was rejected');
      }
    },
  };
}
