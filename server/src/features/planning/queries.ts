import { type Goal, GOALS } from '@keelson/core/api/profile';
import type { Situation, SituationUpdate } from '@keelson/core/api/situation';
import { UNKNOWN_SITUATION } from '@keelson/core/planning/situation';
import { and, arrayContains, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Executor } from '../../database/database';
import { investorProfiles } from '../../database/schema/accounts';
import { debts, financialSituations, goalTargets } from '../../database/schema/planning';

const FACT_COLUMNS = omit(getTableColumns(financialSituations), [
  'user_id',
  'are_debts_known',
  'updated_at',
]);

/** Reads the three tables in one round trip. */
export async function findSituation(executor: Executor, userId: string): Promise<Situation> {
  const [situation] = await executor
    .select({
      ...FACT_COLUMNS,
      debts: sql<Situation['debts']>`case when are_debts_known then (
        select coalesce(json_agg(
          json_build_object('type', type, 'balance', balance::text, 'apr_pct', apr_pct)
          order by list_index
        ), '[]') from ${debts} where user_id = ${userId}
      ) end`,
      goal_targets: sql<Situation['goal_targets']>`(
        select coalesce(json_object_agg(
          goal, json_build_object('target_amount', target_amount::text, 'target_year', target_year)
        ), '{}') from ${goalTargets} where user_id = ${userId}
      )`,
    })
    .from(financialSituations)
    .where(eq(financialSituations.user_id, userId));
  return situation ?? UNKNOWN_SITUATION;
}

/** Writes only the fields in `update`. The first statement's row lock orders concurrent updates. */
export async function updateSituation(
  executor: Executor,
  userId: string,
  update: SituationUpdate,
  now: Date,
): Promise<void> {
  const { debts: updatedDebts, goal_targets: updatedTargets, ...facts } = update;
  const columns = {
    ...facts,
    are_debts_known: updatedDebts === undefined ? undefined : updatedDebts !== null,
    updated_at: now,
  };
  await executor
    .insert(financialSituations)
    .values({ ...columns, user_id: userId })
    .onConflictDoUpdate({ target: financialSituations.user_id, set: columns });

  if (updatedDebts !== undefined) await executor.delete(debts).where(eq(debts.user_id, userId));
  if (updatedDebts?.length) {
    await executor
      .insert(debts)
      .values(updatedDebts.map((debt, index) => ({ ...debt, user_id: userId, list_index: index })));
  }

  for (const goal of GOALS) {
    const target = updatedTargets?.[goal];
    if (!target) continue;
    await executor
      .insert(goalTargets)
      .values({ ...target, user_id: userId, goal })
      .onConflictDoUpdate({
        target: [goalTargets.user_id, goalTargets.goal],
        set: { ...target, goal },
      });
  }
}

/** Appends `goal` to the profile's goals unless it is already among them. */
export async function addProfileGoal(
  executor: Executor,
  userId: string,
  goal: Goal,
): Promise<void> {
  const { goals, user_id } = investorProfiles;
  await executor
    .update(investorProfiles)
    .set({ goals: sql`array_append(${goals}, ${goal})` })
    .where(and(eq(user_id, userId), not(arrayContains(goals, [goal]))));
}
