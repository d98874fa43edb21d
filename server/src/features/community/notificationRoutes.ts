import {
  notificationSettingsInputSchema,
  notificationSettingsSchema,
  pushDeviceInputSchema,
} from '@keelson/core/api/notifications';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerNotificationRoutes(router: Router, { community }: Services): void {
  const response = { 200: notificationSettingsSchema };

  router.get('/notifications/settings', { schema: { response } }, ({ userId }) =>
    community.getNotificationSettings(userId),
  );

  router.put(
    '/notifications/settings',
    { schema: { body: notificationSettingsInputSchema, response } },
    ({ userId, body }) => community.setNotificationsEnabled(userId, body.is_enabled),
  );

  router.put(
    '/notifications/device',
    { schema: { body: pushDeviceInputSchema } },
    async ({ sessionTokenHash, body }, reply) => {
      await community.registerDevice(sessionTokenHash, body);
      return reply.status(204).send();
    },
  );
}
