import { type Goal, GOALS } from '../api/profile';
import { Decimal } from '../math/decimal';
import type { Investor } from './investor';

const GOALS_WITH_DEFAULT_HORIZON: readonly Goal[] = ['retirement', 'growth', 'income'];

export type DatedGoal = {
  goal: Goal;
  /** At least 1, also for a goal that is due this year or overdue. */
  horizonYears: number;
  /** In today's dollars. */
  targetAmount: Decimal | null;
};

/** The goals that money is assigned to, nearest first. There is always at least one. */
export function listDatedGoals(investor: Investor): DatedGoal[] {
  const { profile, situation, currentYear } = investor;
  const undatedGoals = listUndatedGoals(investor);
  return GOALS.filter((goal) => profile.goals.includes(goal) && !undatedGoals.includes(goal))
    .map((goal) => {
      const { target_amount, target_year } = situation.goal_targets[goal] ?? {};
      return {
        goal,
        horizonYears: target_year ? Math.max(target_year - currentYear, 1) : profile.horizon_years,
        targetAmount: target_amount ? new Decimal(target_amount) : null,
      };
    })
    .sort((first, second) => first.horizonYears - second.horizonYears);
}

/** The goals that get no money until they have a year. */
export function listUndatedGoals({ profile, situation }: Investor): Goal[] {
  return profile.goals.filter(
    (goal) => !hasDefaultHorizon(goal, profile.goals) && !situation.goal_targets[goal]?.target_year,
  );
}

/** Beside retirement, growth or income, the profile's horizon is theirs and no other goal's. */
export function hasDefaultHorizon(goal: Goal, profileGoals: readonly Goal[]): boolean {
  return (
    GOALS_WITH_DEFAULT_HORIZON.includes(goal) ||
    !profileGoals.some((other) => GOALS_WITH_DEFAULT_HORIZON.includes(other))
  );
}

/**
 * Assigns `total` to `goals` in their order, each up to `getNeed(goal)`. A goal whose need is null
 * takes an equal share of what is left, and the last goal takes all that is left.
 */
export function assignToGoals<AssignedGoal>(
  goals: readonly AssignedGoal[],
  total: Decimal,
  getNeed: (goal: AssignedGoal) => Decimal | null,
): (AssignedGoal & { assignedAmount: Decimal })[] {
  let remainder = total;
  return goals.map((goal, index) => {
    const remainingGoalCount = goals.length - index;
    const need = remainingGoalCount === 1 ? remainder : getNeed(goal);
    const equalShare = remainder.div(remainingGoalCount).toDecimalPlaces(2);
    const assignedAmount = Decimal.min(need ?? equalShare, remainder);
    remainder = remainder.minus(assignedAmount);
    return { ...goal, assignedAmount };
  });
}
