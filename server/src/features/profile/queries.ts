import type { Profile } from '@keelson/core/api/profile';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { investorProfiles, users } from '../../database/schema/accounts';
import { portfolios } from '../../database/schema/portfolio';
import { getExcludedValues } from '../../database/upsert';

export async function findProfile(
  executor: Executor,
  userId: string,
): Promise<Profile | undefined> {
  const [profile] = await executor
    .select({
      id: users.id,
      // Both are set in the transaction that creates the profile.
      handle: sql<string>`${users.handle}`,
      display_name: sql<string>`${users.display_name}`,
      goals: investorProfiles.goals,
      horizon_years: investorProfiles.horizon_years,
      risk_answers: investorProfiles.risk_answers,
      risk_score: investorProfiles.risk_score,
      risk_band: investorProfiles.risk_band,
    })
    .from(investorProfiles)
    .innerJoin(users, eq(users.id, investorProfiles.user_id))
    .where(eq(users.id, userId));
  return profile;
}

/** Writes the profile and, the first time, the user's private portfolio. */
export async function upsertProfile(
  executor: Executor,
  profile: Profile,
  now: Date,
): Promise<void> {
  const { id, handle, display_name, ...investorProfile } = profile;
  await executor.update(users).set({ handle, display_name }).where(eq(users.id, id));
  await executor
    .insert(investorProfiles)
    .values({ ...investorProfile, user_id: id, updated_at: now })
    .onConflictDoUpdate({
      target: investorProfiles.user_id,
      set: getExcludedValues(investorProfiles),
    });
  await executor.insert(portfolios).values({ owner_id: id, created_at: now }).onConflictDoNothing();
}

/** Returns the first of `handles` that no other user has. It needs a system executor. */
export async function findAvailableHandle(
  executor: Executor,
  userId: string,
  handles: string[],
): Promise<string | undefined> {
  const rows = await executor
    .select({ handle: users.handle })
    .from(users)
    .where(and(inArray(users.handle, handles), ne(users.id, userId)));
  return handles.find((handle) => !rows.some((row) => row.handle === handle));
}
