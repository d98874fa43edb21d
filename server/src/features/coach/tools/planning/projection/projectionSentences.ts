import type { GoalProjection } from '@keelson/core/api/planning';
import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import {
  formatApproximateUsd,
  formatExactPct,
  formatExactUsd,
} from '@keelson/core/formatting/numbers';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { fundGoals, projectGoal } from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import {
  calculateRetirementDepletionPct,
  getWithdrawalRule,
} from '@keelson/core/planning/retirement';
import {
  formatProbability,
  getGoalStatus,
  type GoalStatus,
  TARGET_PROBABILITY_PCT,
} from '@keelson/core/planning/successProbability';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';

import type { ProjectionInputs } from './projectionInputs';

const NOTABLE_DELAY_MONTHS = 4;

const TRACKING_VERDICTS: Record<GoalStatus, string> = {
  on_track: 'You are on track',
  borderline: 'You are close, but not safely there',
  off_track: 'Not at this pace',
};

const FEASIBILITY_VERDICTS: Record<GoalStatus, string> = {
  on_track: 'Probably, yes',
  borderline: 'Maybe',
  off_track: 'Not at this pace',
};

export function getFinalValue(series: readonly number[]): number {
  return series.at(-1) ?? 0;
}

/** The direct answer to "am I on track?" or "can I …?"; without a target, the median outcome. */
export function describeStatus(projection: GoalProjection, isFeasibilityQuestion: boolean): string {
  const { scenario, target_year } = projection;
  const probabilityPct = scenario.success_probability_pct;
  if (probabilityPct === null) {
    return `You could have about ${formatApproximateUsd(getFinalValue(scenario.median))} by ${target_year}.`;
  }
  const verdicts = isFeasibilityQuestion ? FEASIBILITY_VERDICTS : TRACKING_VERDICTS;
  return `${verdicts[getGoalStatus(probabilityPct)]}: your chance of ${describeTarget(projection)} is ${describeProbability(probabilityPct)}.`;
}

export function describeExample({ scenario, target_year }: GoalProjection): string {
  const median = formatApproximateUsd(getFinalValue(scenario.median));
  return `${formatExactUsd(scenario.monthly_contribution)} a month could grow to about ${median} by ${target_year}.`;
}

export function describeChange(projection: GoalProjection, baseline: GoalProjection): string {
  const [before = '', after = ''] = [baseline, projection].map(({ scenario }) =>
    scenario.success_probability_pct === null
      ? ''
      : formatProbability(scenario.success_probability_pct),
  );
  if (before !== after)
    return `Your chance of ${describeTarget(projection)} goes from ${before} to ${after}.`;
  const [medianBefore, medianAfter] = [baseline, projection].map(({ scenario }) =>
    formatApproximateUsd(getFinalValue(scenario.median)),
  );
  return `A typical result in ${projection.target_year} goes from ${medianBefore} to ${medianAfter}.`;
}

export function describeRequiredContribution(projection: GoalProjection): string {
  return Number(projection.required_contribution) > 0
    ? `About ${formatExactUsd(projection.required_contribution ?? 0)} a month gives you an ${TARGET_PROBABILITY_PCT}% chance of ${describeTarget(projection)}.`
    : `What you have already gives you a good chance of ${describeTarget(projection)}.`;
}

export function describeRange(projection: GoalProjection, { profile }: Investor): string {
  const { scenario, assigned_assets } = projection;
  const [percentile10, median] = [scenario.percentile10, scenario.median].map((series) =>
    formatApproximateUsd(getFinalValue(series)),
  );
  return `With ${formatApproximateUsd(assigned_assets)} now and ${formatExactUsd(scenario.monthly_contribution)} a month in your ${profile.risk_band} mix for ${GOAL_PHRASES[projection.goal]}, a typical run of markets ends near ${median} and a poor one near ${percentile10}, in today’s dollars.`;
}

export function describeDelay({ scenario: { delay_months } }: GoalProjection): OptionalSentence {
  return (
    delay_months >= NOTABLE_DELAY_MONTHS &&
    `The first ${formatMonthCount(delay_months)} of saving go to your debt or emergency fund.`
  );
}

export function describeImprovement(
  { scenario, required_contribution }: GoalProjection,
  { situation }: Investor,
): OptionalSentence {
  if (Math.round(scenario.success_probability_pct ?? 100) >= TARGET_PROBABILITY_PCT) return null;
  return Number(required_contribution) > Number(situation.monthly_income ?? Infinity)
    ? 'Closing the gap would take more than you earn, so try a later date or a smaller amount.'
    : `Saving ${formatExactUsd(required_contribution ?? 0)} a month would lift your chance to ${TARGET_PROBABILITY_PCT}%.`;
}

/** The success probability of each further goal that has a target amount. */
export function describeOtherGoals({ goal }: GoalProjection, investor: Investor): OptionalSentence {
  const probabilities = fundGoals(investor)
    .filter((other) => other.goal !== goal && other.targetAmount)
    .map((other) => {
      const probabilityPct = projectGoal(other, investor).scenario.success_probability_pct ?? 0;
      return `${describeProbability(probabilityPct)} for ${GOAL_PHRASES[other.goal]}`;
    });
  return (
    probabilities.length > 0 &&
    `That is for ${GOAL_PHRASES[goal]}; it is ${joinList(probabilities)}.`
  );
}

/** What the target, or else the median outcome, pays; always with the probability that it runs out. */
export function describeRetirementIncome(
  { goal, target_amount, target_year, scenario }: GoalProjection,
  { spendingBasis }: ProjectionInputs,
  { profile, situation }: Investor,
): OptionalSentence {
  const savings = Number(target_amount ?? getFinalValue(scenario.median));
  if (goal !== 'retirement' || savings === 0) return null;
  const rule = getWithdrawalRule(situation.birth_year && target_year - situation.birth_year);
  const monthlyIncome = calculatePercentageOf(rule.ratePct, savings) / 12;
  const opening = spendingBasis
    ? `I sized the target to pay ${formatExactUsd(spendingBasis)} a month`
    : `${formatApproximateUsd(savings)} could pay about ${formatApproximateUsd(monthlyIncome)} a month`;
  const depletion = formatProbability(calculateRetirementDepletionPct(profile.risk_band, rule));
  return `${opening} before Social Security, drawing ${formatExactPct(rule.ratePct)} a year; the chance it runs out within ${rule.yearCount} years is about ${depletion}.`;
}

export function describeProjectionCaveats(
  inputs: ProjectionInputs,
  investor: Investor,
): OptionalSentence[] {
  const { goal, isDateAssumed, missingFact } = inputs;
  const isContributionAssumed =
    investor.situation.monthly_contribution === null &&
    goal.monthlyContribution.isZero() &&
    goal.assets.gt(0);
  return [
    isDateAssumed &&
      `I don’t know ${missingFact?.kind === 'birth_year' ? 'your age' : 'the year for this goal'}, so I used your ${goal.horizonYears}-year horizon.`,
    isContributionAssumed && 'I assumed you add nothing each month.',
    goal.otherContributions.gt(0) &&
      `Another ${formatExactUsd(goal.otherContributions)} a month goes to your other goals.`,
    !(goal.targetAmount ?? investor.situation.goal_targets[goal.goal]?.target_amount) &&
      !inputs.isAboutAllMoney &&
      requestTarget(goal.goal),
  ];
}

function requestTarget(goal: GoalProjection['goal']): string {
  const request = `Set an amount for ${GOAL_PHRASES[goal]} and I can work out your chance of reaching it`;
  return goal === 'retirement'
    ? `${request}; about 25 times a year’s spending is a common guide.`
    : `${request}.`;
}

function describeTarget({ target_amount, target_year }: GoalProjection): string {
  return `reaching ${formatExactUsd(target_amount ?? 0)} by ${target_year}`;
}

function describeProbability(probabilityPct: number): string {
  return `${probabilityPct < 1 ? 'under' : 'about'} ${formatProbability(probabilityPct)}`;
}
