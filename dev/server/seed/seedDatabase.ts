import { users } from '@keelson/server/database/schema/accounts';
import type { ServerDependencies } from '@keelson/server/dependencies';
import type { Services } from '@keelson/server/services';

import { seedAccounts } from './seedAccounts';
import { seedChats } from './seedChats';
import { seedCommunity } from './seedCommunity';
import { seedFunds } from './seedFunds';
import { seedLessonProgress } from './seedLessonProgress';
import { seedPortfolios } from './seedPortfolios';
import { seedSituations } from './seedSituations';
import { seedWatchlists } from './seedWatchlists';

/** Gives the test logins their data. A database that has any user is left as it is. */
export async function seedDatabase(
  dependencies: ServerDependencies,
  services: Services,
): Promise<void> {
  if ((await dependencies.database.system.$count(users)) > 0) return;
  const context = { ...dependencies, services, userIds: await seedAccounts(dependencies) };
  await seedSituations(context);
  await seedLessonProgress(context);
  await seedFunds(context);
  await seedPortfolios(context);
  await seedWatchlists(context);
  await seedCommunity(context);
  await seedChats(context);
}
