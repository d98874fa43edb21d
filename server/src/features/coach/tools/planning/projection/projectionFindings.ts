import type { GoalProjection } from '@keelson/core/api/planning';
import { MAX_HORIZON_YEARS } from '@keelson/core/api/profile';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import { getAge } from '@keelson/core/planning/accountTypes';
import {
  findEarliestHorizons,
  type FundedGoal,
  projectGoal,
} from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import { estimateRetirementTarget, getWithdrawalRule } from '@keelson/core/planning/retirement';
import { TARGET_PROBABILITY_PCT } from '@keelson/core/planning/successProbability';

import type { RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { classifyAmounts } from '../mentions/amountRoles';
import { listQuestionChain } from '../planningContext';
import type { ProjectionInputs } from './projectionInputs';
import { asksAboutPlanEffect } from './projectionOverrides';
import {
  describeAskedOutcome,
  describeChange,
  describeChangedOutcome,
  describeContributionGap,
  describeExample,
  describeImprovement,
  describeRange,
  describeRequiredContribution,
  describeStatus,
} from './projectionSentences';

const MEDIAN_PROBABILITY_PCT = 50;
const EXAMPLE_CONTRIBUTION = 200;
const WHEN_PATTERN =
  /\b(?:when (?:can|could|will|would|do|should)|how (?:long|soon|early|many years)|what age|earliest)\b/i;
const DATELESS_TOPICS: readonly Topic[] = ['retirement_income', 'assumptions'];
const FEASIBILITY_PATTERN = /(?<!how )\b(?:can|could|will) (?:i|we)\b/i;

export type ProjectionFinding = {
  headline: string;
  advice?: OptionalSentence;
  goal: FundedGoal;
  projection: GoalProjection;
  baseline?: GoalProjection;
  /** Whether the contribution is the coach's own choice rather than the user's. */
  isHypothetical?: boolean;
};

/** Runs the projection that answers `question`, and words its direct answer. */
export function selectFinding(
  question: RoutedQuestion,
  inputs: ProjectionInputs,
  investor: Investor,
): ProjectionFinding {
  const { topic } = question;
  const { goal, overrides } = inputs;
  if (goal.assets.isZero() && goal.monthlyContribution.isZero())
    return findStartingPoint(goal, investor);
  const projection = projectGoal(goal, investor);
  const advice = describeImprovement(projection, investor) || describeRange(projection);
  const namesDate =
    (overrides.targetAge ?? overrides.horizonYears ?? overrides.horizonChangeYears) !== undefined;
  // After "when do I get there?", a changed contribution is measured by its date too.
  const request = listQuestionChain(question).find(
    (link) => !['contribution_change', 'assumptions'].includes(link.topic),
  );
  const asksForDate =
    request?.topic === 'time_to_goal' ||
    (topic === 'retirement_age' && !namesDate && question.amounts.length === 0) ||
    (!DATELESS_TOPICS.includes(topic) && WHEN_PATTERN.test(question.text));
  if (goal.targetAmount && asksForDate) {
    const headline = `At this pace, ${formatExactUsd(goal.targetAmount)} is likely more than ${MAX_HORIZON_YEARS} years away.`;
    return (
      findEarliestDate(inputs, goal.targetAmount, investor) ?? {
        headline,
        advice,
        goal,
        projection,
      }
    );
  }
  if (goal.targetAmount && topic === 'required_contribution') {
    return {
      headline: describeRequiredContribution(projection),
      advice: describeContributionGap(projection, question.text),
      goal,
      projection,
    };
  }
  if (topic === 'required_contribution') {
    const headline = 'Tell me the amount you want to reach, and I can work out the monthly figure.';
    return { headline, advice: describeStatus(projection, false), goal, projection };
  }
  const isFundingChanged =
    overrides.lumpSum !== undefined ||
    !goal.monthlyContribution.eq(inputs.baseline.monthlyContribution);
  const asksAboutChange =
    topic === 'contribution_change' ||
    (question.previous?.intent === 'goal_projection' &&
      classifyAmounts(question).some(({ role }) => role !== 'goal_target')) ||
    asksAboutPlanEffect(question);
  if (isFundingChanged && asksAboutChange) {
    const baseline = projectGoal(inputs.baseline, investor);
    return {
      headline: describeChange(projection, baseline),
      advice: describeChangedOutcome(projection, baseline),
      goal,
      projection,
      baseline,
    };
  }
  const askedOutcome = topic === 'future_value' && describeAskedOutcome(projection, question.text);
  if (askedOutcome) return { headline: askedOutcome, goal, projection };
  const isFeasibilityQuestion = listQuestionChain(question)
    .slice(0, 2)
    .some(({ text }) => FEASIBILITY_PATTERN.test(text));
  return { headline: describeStatus(projection, isFeasibilityQuestion), advice, goal, projection };
}

/** With nothing saved or added, the useful answer is what a contribution would do. */
function findStartingPoint(unfundedGoal: FundedGoal, investor: Investor): ProjectionFinding {
  const contribution =
    projectGoal(unfundedGoal, investor).required_contribution ?? EXAMPLE_CONTRIBUTION;
  const goal = { ...unfundedGoal, monthlyContribution: new Decimal(contribution) };
  const projection = projectGoal(goal, investor);
  return {
    headline: goal.targetAmount
      ? describeRequiredContribution(projection)
      : 'I see no money going to this goal yet, so tell me what you have and can add each month.',
    advice: !goal.targetAmount && `For example, ${describeExample(projection)}`,
    isHypothetical: true,
    goal,
    projection,
  };
}

/** Null when the target probability is out of reach within the longest horizon. */
function findEarliestDate(
  inputs: ProjectionInputs,
  targetAmount: Decimal,
  investor: Investor,
): ProjectionFinding | null {
  const { spendingBasis } = inputs;
  const age = getAge(investor);
  // An earlier retirement lasts longer, so a target that is estimated from spending grows.
  const getTargetAmount = (horizonYears: number): Decimal =>
    spendingBasis && age !== null
      ? estimateRetirementTarget(spendingBasis, getWithdrawalRule(age + horizonYears))
      : targetAmount;
  const [medianYears, likelyYears] = findEarliestHorizons(
    inputs.goal,
    investor,
    [MEDIAN_PROBABILITY_PCT, TARGET_PROBABILITY_PCT],
    getTargetAmount,
  );
  if (!medianYears || !likelyYears) return null;

  const goal = {
    ...inputs.goal,
    horizonYears: likelyYears,
    targetAmount: getTargetAmount(likelyYears),
  };
  const target = formatExactUsd(goal.targetAmount);
  const describeDate = (horizonYears: number): string =>
    `${investor.currentYear + horizonYears}${age === null ? '' : `, at ${age + horizonYears}`}`;
  return {
    headline: goal.assets.gte(goal.targetAmount)
      ? `You already have ${target}.`
      : `Plan on ${describeDate(likelyYears)}: by then your chance of having ${target} passes ${TARGET_PROBABILITY_PCT}%.`,
    advice:
      medianYears < likelyYears &&
      goal.assets.lt(goal.targetAmount) &&
      `With typical markets you would get there in ${describeDate(medianYears)}.`,
    goal,
    projection: projectGoal(goal, investor),
  };
}
