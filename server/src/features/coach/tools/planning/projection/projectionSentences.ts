import type { GoalProjection } from '@keelson/core/api/planning';
import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';
import { fundGoals, projectGoal } from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import {
  formatProbability,
  getGoalStatus,
  type GoalStatus,
  TARGET_PROBABILITY_PCT,
} from '@keelson/core/planning/successProbability';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import { compact } from 'es-toolkit';

import { findAskedDetail } from '../wording/askedDetails';
import type { ProjectionInputs } from './projectionInputs';

const NOTABLE_DELAY_MONTHS = 4;
/** Within this factor of the required contribution, a few dollars can move the probability a lot. */
const MARGINAL_CONTRIBUTION_FACTOR = 1.05;
/** Outcomes are narrow when the 90th percentile is within this factor of the 10th. */
const NARROW_OUTCOME_FACTOR = 1.15;

const PAY_PERIODS: [pattern: RegExp, period: string, paymentsPerYear: number][] = [
  [/\b(?:paycheck|two weeks|biweekly)\b/i, 'every two weeks', 26],
  [/\bweek/i, 'a week', 52],
];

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
  const [before, after] = [baseline.scenario, projection.scenario].map(formatSuccessProbability);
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

/** Compares the required contribution with today's, in the period that `questionText` asks for. */
export function describeContributionGap(
  { required_contribution, scenario }: GoalProjection,
  questionText: string,
): OptionalSentence {
  const required = Number(required_contribution);
  if (required === 0) return null;
  const [, period, paymentsPerYear] =
    PAY_PERIODS.find(([pattern]) => pattern.test(questionText)) ?? [];
  if (paymentsPerYear)
    return `That is about ${formatApproximateUsd((12 * required) / paymentsPerYear)} ${period}.`;
  const gap = required - Number(scenario.monthly_contribution);
  return gap === 0
    ? 'That is what goes to it now.'
    : `That is ${formatExactUsd(Math.abs(gap))} ${gap > 0 ? 'more' : 'less'} than your ${formatExactUsd(scenario.monthly_contribution)}.`;
}

export function describeFunding(
  { goal, isAboutAllMoney }: ProjectionInputs,
  { profile }: Investor,
): string {
  const { assets, monthlyContribution, otherContributions } = goal;
  const total = otherContributions.gt(0)
    ? ` of your ${formatExactUsd(monthlyContribution.plus(otherContributions))}`
    : '';
  const amounts = compact([
    assets.gt(0) && `${formatApproximateUsd(assets)} now`,
    monthlyContribution.gt(0) && `${formatExactUsd(monthlyContribution)}${total} a month`,
  ]);
  const purpose = isAboutAllMoney ? '' : ` for ${GOAL_PHRASES[goal.goal]}`;
  return `I counted ${joinList(amounts) || 'no money yet'} in your ${profile.risk_band} mix${purpose}.`;
}

/** The outcome that "worst case?" or "best case?" asks for. */
export function describeAskedOutcome(
  { scenario, target_year }: GoalProjection,
  questionText: string,
): OptionalSentence {
  const describeOutcome = (label: string, series: number[]): string =>
    `A ${label} run of markets, about one in ten, ends near ${formatApproximateUsd(getFinalValue(series))} in ${target_year}.`;
  return findAskedDetail(questionText, [
    [
      /^(?!.*\bbest\b).*\b(?:worst|low end|bad\w*|poor|lousy|pessimistic|unlucky)\b/i,
      describeOutcome('poor', scenario.percentile10),
    ],
    [
      /^(?!.*\bworst\b).*\b(?:best|high end|optimistic|upside)\b/i,
      describeOutcome('strong', scenario.percentile90),
    ],
  ])?.[1];
}

/** Without a target, the direct answer already gives the median. */
export function describeRange({ scenario, target_amount }: GoalProjection): string {
  const [percentile10, median, percentile90] = [
    scenario.percentile10,
    scenario.median,
    scenario.percentile90,
  ].map((series) => formatApproximateUsd(getFinalValue(series)));
  return target_amount === null
    ? `A poor run of markets ends near ${percentile10} and a strong one near ${percentile90}, in today’s dollars.`
    : `A typical run of markets ends near ${median}, in today’s dollars.`;
}

/** The effect on the median; null when `describeChange` already gives it. */
export function describeChangedOutcome(
  { scenario }: GoalProjection,
  baseline: GoalProjection,
): OptionalSentence {
  if (formatSuccessProbability(scenario) === formatSuccessProbability(baseline.scenario))
    return null;
  const change = getFinalValue(scenario.median) - getFinalValue(baseline.scenario.median);
  const subject =
    scenario.monthly_contribution === baseline.scenario.monthly_contribution
      ? 'You'
      : `At ${formatExactUsd(scenario.monthly_contribution)} a month, you`;
  return joinSentences(
    `${subject} would typically end with about ${formatApproximateUsd(Math.abs(change))} ${change < 0 ? 'less' : 'more'}.`,
    describeSensitivity(baseline),
  );
}

/** With narrow outcomes around the target, a few dollars a month move the probability a lot. */
function describeSensitivity({ scenario, target_amount }: GoalProjection): OptionalSentence {
  const lowOutcome = getFinalValue(scenario.percentile10);
  const highOutcome = getFinalValue(scenario.percentile90);
  const target = Number(target_amount);
  return (
    lowOutcome <= target &&
    target <= highOutcome &&
    highOutcome <= NARROW_OUTCOME_FACTOR * lowOutcome &&
    'Your steady mix lands very near the goal, so small changes move the chance a lot.'
  );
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
  const isMarginal =
    Number(required_contribution) <=
    MARGINAL_CONTRIBUTION_FACTOR * Number(scenario.monthly_contribution);
  const opening = isMarginal ? 'You are right on the line, so saving just' : 'Saving';
  return Number(required_contribution) > Number(situation.monthly_income ?? Infinity)
    ? 'Closing the gap would take more than you earn, so try a later date or a smaller amount.'
    : `${opening} ${formatExactUsd(required_contribution ?? 0)} a month would lift your chance to ${TARGET_PROBABILITY_PCT}%.`;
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

function formatSuccessProbability({
  success_probability_pct,
}: GoalProjection['scenario']): string | null {
  return success_probability_pct === null ? null : formatProbability(success_probability_pct);
}

function describeTarget({ target_amount, target_year }: GoalProjection): string {
  return `reaching ${formatExactUsd(target_amount ?? 0)} by ${target_year}`;
}

function describeProbability(probabilityPct: number): string {
  return `${probabilityPct < 1 ? 'under' : 'about'} ${formatProbability(probabilityPct)}`;
}
