// SCAFFOLD(community)
import type { Logger } from '@keelson/server/logger';
import type { PushProvider } from '@keelson/server/providers/push/pushProvider';

export function createLoggingPush(_logger: Logger): PushProvider {
  return {};
}
