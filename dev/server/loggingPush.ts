import type { Logger } from '@keelson/server/logger';
import type { PushProvider, PushSender } from '@keelson/server/providers/push/pushProvider';

/** Logs at `warn`, the dev server's default level. */
export function createLoggingPush(logger: Logger): PushProvider {
  const logNotification: PushSender = async (_device, { title, body }) => {
    logger.warn({ title, body }, 'push notification logged instead of sent');
    return { status: 'sent' };
  };
  return { ios: logNotification, android: logNotification };
}
