import type { ServerDependencies } from '@keelson/server/dependencies';
import type { Services } from '@keelson/server/services';

/** The user ID of each test login that has finished onboarding, by its identity token. */
export type SeededUserIds = Record<'beginner' | 'mid-career' | 'near-retiree', string>;

export type SeedContext = ServerDependencies & { services: Services; userIds: SeededUserIds };
