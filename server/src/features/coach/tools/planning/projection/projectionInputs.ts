import type { MissingFact } from '@keelson/core/api/coach-cards/planningCards';
import { type Goal, MAX_HORIZON_YEARS } from '@keelson/core/api/profile';
import type { GoalTarget } from '@keelson/core/api/situation';
import { Decimal } from '@keelson/core/math/decimal';
import { getAge } from '@keelson/core/planning/accountTypes';
import { type FundedGoal, fundGoals } from '@keelson/core/planning/goalProjection';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { estimateRetirementTarget, getWithdrawalRule } from '@keelson/core/planning/retirement';
import { clamp, pick } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import type { Turn } from '../../tool';
import { applyFacts, extractFacts } from '../mentions/threadFacts';
import type { PlanningContext } from '../planningContext';
import { parseProjectionOverrides, type ProjectionOverrides } from './projectionOverrides';

const DEFAULT_RETIREMENT_AGE = 65;
const TOPICS_WITHOUT_TARGET: readonly Topic[] = ['retirement_income', 'future_value'];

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
  { investor, history }: PlanningContext,
): ProjectionInputs {
  const typedOverrides = parseProjectionOverrides(question, investor);
  const isAboutRetirement = (typedOverrides.goal ?? 'retirement') === 'retirement';
  const overrides = {
    ...(isAboutRetirement && findCalculatedTarget(question, history)),
    ...typedOverrides,
  };
  const isFutureValue = question.topic === 'future_value';
  const isAboutAllMoney =
    !overrides.goal &&
    (isFutureValue || (overrides.targetAmount ?? overrides.targetFactor) !== undefined);
  const goalName = overrides.goal ?? selectDefaultGoal(investor, isAboutAllMoney);
  const { horizonYears, isDateAssumed } = resolveHorizon(goalName, overrides, investor);

  const spendingBasis = findSpendingBasis(question, investor, goalName, overrides);
  const age = getAge(investor);
  // A withdrawal is tested against the plan as it is, so it must not move money between goals.
  const keepsTarget =
    question.topic === 'retirement_income' &&
    investor.situation.goal_targets.retirement?.target_amount;
  const typedTarget =
    spendingBasis && !keepsTarget
      ? estimateRetirementTarget(spendingBasis, getWithdrawalRule(age && age + horizonYears))
      : overrides.targetAmount;
  const fundedGoal = fundGoal(investor, goalName, isAboutAllMoney, {
    target_year: investor.currentYear + horizonYears,
    ...(typedTarget && { target_amount: typedTarget.toFixed(2) }),
  });
  const storedTarget = isFutureValue && !typedTarget ? null : fundedGoal.targetAmount;
  const baseline = {
    ...keepAssignedContribution(fundedGoal, investor),
    targetAmount:
      overrides.targetFactor && !typedTarget && fundedGoal.assets.gte(1)
        ? fundedGoal.assets.times(overrides.targetFactor).round()
        : storedTarget,
  };
  const goal = applyFundingOverrides(baseline, overrides);
  const missingFact = findMissingInput(question, investor, { overrides, baseline, isDateAssumed });
  return { overrides, baseline, goal, spendingBasis, isDateAssumed, isAboutAllMoney, missingFact };
}

/** "Do I have enough?" after "how much do I need to retire?" means the balance just calculated. */
function findCalculatedTarget(
  question: RoutedQuestion,
  history: readonly Turn[],
): ProjectionOverrides {
  const turn = history.findLast((earlier) => earlier.question.intent !== 'goal_projection');
  const followsCalculation =
    turn?.question.topic === 'safe_withdrawal' && !TOPICS_WITHOUT_TARGET.includes(question.topic);
  const card = turn?.cards[0];
  return followsCalculation && card?.type === 'calculator' && card.inputs.amount
    ? { goal: 'retirement', targetAmount: Math.round(card.inputs.amount) }
    : {};
}

/** All of the money follows the farthest goal. Otherwise the nearest goal with a target is meant. */
function selectDefaultGoal(investor: Investor, isAboutAllMoney: boolean): Goal {
  const goals = listDatedGoals(investor);
  const goal = isAboutAllMoney
    ? goals.at(-1)
    : (goals.find(({ targetAmount }) => targetAmount) ?? goals[0]);
  return goal?.goal ?? 'growth';
}

function resolveHorizon(
  goalName: Goal,
  overrides: ProjectionOverrides,
  investor: Investor,
): { horizonYears: number; isDateAssumed: boolean } {
  const age = getAge(investor);
  const typedYears =
    overrides.targetAge && age ? overrides.targetAge - age : overrides.horizonYears;
  const storedYears = listDatedGoals(investor).find(({ goal }) => goal === goalName)?.horizonYears;
  const defaultYears = goalName === 'retirement' && age ? DEFAULT_RETIREMENT_AGE - age : undefined;
  const knownYears = typedYears ?? storedYears ?? defaultYears;
  const years =
    (knownYears ?? investor.profile.horizon_years) + (overrides.horizonChangeYears ?? 0);
  return {
    horizonYears: clamp(years, 1, Math.max(MAX_HORIZON_YEARS, storedYears ?? 0)),
    isDateAssumed: knownYears === undefined || (overrides.targetAge !== undefined && age === null),
  };
}

/** The share of assets and contributions that `goalName` gets once it has `target`. */
function fundGoal(
  investor: Investor,
  goalName: Goal,
  isSoleGoal: boolean,
  target: Partial<GoalTarget>,
): FundedGoal {
  // The other goals keep their dates, which adding a goal could otherwise take from them.
  const currentDates = listDatedGoals(investor).map(({ goal, horizonYears }) => [
    goal,
    { target_year: investor.currentYear + horizonYears },
  ]);
  const adjusted = applyFacts(investor, {
    goal_targets: { ...Object.fromEntries(currentDates), [goalName]: target },
  });
  const profile = isSoleGoal ? { ...adjusted.profile, goals: [goalName] } : adjusted.profile;
  const fundedGoal = fundGoals({ ...adjusted, profile }).find(({ goal }) => goal === goalName);
  if (!fundedGoal) throw new Error(`goal "${goalName}" is not among the investor's dated goals`);
  return fundedGoal;
}

/** A later date needs less a month; giving the difference to other goals would hide its effect. */
function keepAssignedContribution(goal: FundedGoal, investor: Investor): FundedGoal {
  if (goal.otherContributions.isZero()) return goal;
  const storedGoal = fundGoals(investor).find((candidate) => candidate.goal === goal.goal);
  return storedGoal?.monthlyContribution.gt(goal.monthlyContribution)
    ? { ...goal, ...pick(storedGoal, ['monthlyContribution', 'otherContributions']) }
    : goal;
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
    assets: Decimal.max(
      new Decimal(overrides.assets ?? goal.assets).plus(overrides.lumpSum ?? 0),
      0,
    ),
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
