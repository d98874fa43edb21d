import type { OperatorDetails } from '@keelson/core/api/operatorDetails';

import type { ServerSettings } from '../../config/serverSettings';
import type { MarketReader } from '../market/marketReader';
import { createDirectoryService, type DirectoryService } from './directoryService';
import {
  createNotificationService,
  type NotificationDependencies,
  type NotificationService,
} from './notificationService';
import { createRelationshipService, type RelationshipService } from './relationshipService';

export type CommunityService = DirectoryService &
  RelationshipService &
  NotificationService & { getOperatorDetails: () => OperatorDetails };

export function createCommunityService(
  dependencies: NotificationDependencies & { market: MarketReader; settings: ServerSettings },
): CommunityService {
  const { PUBLIC_URL, SUPPORT_EMAIL } = dependencies.settings;
  const notifications = createNotificationService(dependencies);
  return {
    ...createDirectoryService(dependencies),
    ...createRelationshipService(dependencies, notifications),
    ...notifications,
    getOperatorDetails: () => ({
      public_url: PUBLIC_URL ?? null,
      support_email: SUPPORT_EMAIL ?? null,
    }),
  };
}
