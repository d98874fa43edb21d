import type { MissingFact } from '@keelson/core/api/coach-cards/planningCards';
import { type Goal, MAX_HORIZON_YEARS } from '@keelson/core/api/profile';
import { Decimal } from '@keelson/core/math/decimal';
import { getAge } from '@keelson/core/planning/accountTypes';
import { type FundedGoal, fundGoals } from '@keelson/core/planning/goalProjection';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { estimateRetirementTarget, getWithdrawalRule } from '@keelson/core/planning/retirement';
import { clamp } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import { parseProjectionOverrides, type ProjectionOverrides } from './projectionOverrides';
import { applyFacts, extractFacts } from './threadFacts';

const DEFAULT_RETIREMENT_AGE = 65;

export type ProjectionInputs = {
  overrides: ProjectionOverrides;
  /** With the question's date and target, but the stored assets and contribution. */
  baseline: FundedGoal;
  /** With all of the question's changes. */
  goal: FundedGoal;
  /** Set when the target amount is estimated from this monthly spending. */
  spendingBasis: Decimal | null;
  /** Whether the horizon is the profile's, because the goal's own date is unknown. */
  isDateAssumed: boolean;
  /** Whether the question is about all of the user's money rather than one goal's share. */
  isAboutAllMoney: boolean;
  missingFact: MissingFact | null;
};

export function resolveProjectionInputs(
  question: RoutedQuestion,
  investor: Investor,
): ProjectionInputs {
  const overrides = parseProjectionOverrides(question, investor.currentYear);
  const datedGoals = listDatedGoals(investor);
  const isAboutAllMoney =
    !overrides.goal && (question.topic === 'future_value' || overrides.targetAmount !== undefined);
  const defaultGoal = isAboutAllMoney
    ? datedGoals.at(-1)
    : (datedGoals.find(({ targetAmount }) => targetAmount) ?? datedGoals[0]);
  const goalName = overrides.goal ?? defaultGoal?.goal ?? 'growth';
  const storedGoal = datedGoals.find(({ goal }) => goal === goalName);

  const age = getAge(investor);
  const knownHorizonYears =
    (overrides.targetAge && age !== null ? overrides.targetAge - age : overrides.horizonYears) ??
    storedGoal?.horizonYears ??
    (goalName === 'retirement' && age !== null ? DEFAULT_RETIREMENT_AGE - age : null);
  const horizonYears = clamp(
    (knownHorizonYears ?? investor.profile.horizon_years) + (overrides.horizonChangeYears ?? 0),
    1,
    Math.max(MAX_HORIZON_YEARS, storedGoal?.horizonYears ?? 0),
  );

  const storedAmount = investor.situation.goal_targets[goalName]?.target_amount ?? null;
  const spendingBasis = findSpendingBasis(question, investor, goalName, overrides);
  const rule = getWithdrawalRule(age === null ? null : age + horizonYears);
  const targetAmount = spendingBasis
    ? estimateRetirementTarget(spendingBasis, rule).toFixed()
    : (overrides.targetAmount?.toFixed(2) ??
      (question.topic === 'future_value' ? null : storedAmount));

  // The other goals keep their dates, which adding a goal could otherwise take from them.
  const otherTargets = datedGoals.map((goal) => [
    goal.goal,
    { target_year: investor.currentYear + goal.horizonYears },
  ]);
  const adjusted = applyFacts(investor, {
    goal_targets: {
      ...Object.fromEntries(otherTargets),
      [goalName]: { target_amount: targetAmount, target_year: investor.currentYear + horizonYears },
    },
  });
  const goals = isAboutAllMoney ? [goalName] : adjusted.profile.goals;
  const baseline = findFundedGoal(
    { ...adjusted, profile: { ...adjusted.profile, goals } },
    goalName,
  );
  const isDateAssumed =
    knownHorizonYears === null || (overrides.targetAge !== undefined && age === null);
  return {
    overrides,
    baseline,
    goal: applyFundingOverrides(baseline, overrides),
    spendingBasis,
    isDateAssumed,
    isAboutAllMoney,
    missingFact: findMissingInput(question, investor, { overrides, baseline, isDateAssumed }),
  };
}

function findFundedGoal(investor: Investor, goalName: Goal): FundedGoal {
  const fundedGoal = fundGoals(investor).find(({ goal }) => goal === goalName);
  if (!fundedGoal) throw new Error(`goal "${goalName}" is not among the investor's dated goals`);
  return fundedGoal;
}

/** A retirement question with no target amount is measured against the spending it must cover. */
function findSpendingBasis(
  question: RoutedQuestion,
  investor: Investor,
  goal: Goal,
  overrides: ProjectionOverrides,
): Decimal | null {
  if (goal !== 'retirement' || overrides.targetAmount !== undefined) return null;
  const { goal_targets, monthly_expenses } = investor.situation;
  const needsEstimate =
    !goal_targets.retirement?.target_amount &&
    ['retirement_age', 'required_contribution', 'time_to_goal'].includes(question.topic);
  const spending =
    overrides.monthlySpending ??
    extractFacts(question, investor).monthly_expenses ??
    (needsEstimate ? monthly_expenses : null);
  return Number(spending) > 0 ? new Decimal(spending ?? 0) : null;
}

function applyFundingOverrides(goal: FundedGoal, overrides: ProjectionOverrides): FundedGoal {
  const monthlyContribution = new Decimal(overrides.contribution ?? goal.monthlyContribution)
    .times(overrides.contributionFactor ?? 1)
    .plus(overrides.contributionChange ?? 0);
  return {
    ...goal,
    assets: new Decimal(overrides.assets ?? goal.assets).plus(overrides.lumpSum ?? 0),
    monthlyContribution: Decimal.max(monthlyContribution, 0),
  };
}

function findMissingInput(
  { topic }: RoutedQuestion,
  { situation }: Investor,
  {
    overrides,
    baseline,
    isDateAssumed,
  }: Pick<ProjectionInputs, 'overrides' | 'baseline' | 'isDateAssumed'>,
): MissingFact | null {
  const { goal, targetAmount } = baseline;
  if (isDateAssumed && (overrides.targetAge || goal === 'retirement'))
    return { kind: 'birth_year' };
  if (isDateAssumed || (!targetAmount && topic !== 'future_value'))
    return { kind: 'goal_target', goal };
  const isContributionKnown =
    situation.monthly_contribution !== null || overrides.contribution !== undefined;
  return isContributionKnown ? null : { kind: 'monthly_contribution' };
}
