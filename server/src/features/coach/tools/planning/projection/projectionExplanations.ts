import type { GoalProjection } from '@keelson/core/api/planning';
import {
  formatApproximateUsd,
  formatExactPct,
  formatExactUsd,
} from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import type { Investor } from '@keelson/core/planning/investor';
import {
  calculateRetirementDepletionPct,
  getWithdrawalRule,
} from '@keelson/core/planning/retirement';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import { formatProbability } from '@keelson/core/planning/successProbability';

import type { RoutedQuestion } from '../../../understanding/question';
import { joinParagraphs, leadWithAskedFact } from '../answerParts';
import type { ProjectionInputs } from './projectionInputs';
import { findMonthlyPension } from './projectionOverrides';
import { describeRange, getFinalValue } from './projectionSentences';

/** Answers "why so low?" and "does that include Social Security?" about a projection. */
export function explainProjection(
  { text }: RoutedQuestion,
  projection: GoalProjection,
  investor: Investor,
): string {
  const { classes, inflationPct } = RETURN_ASSUMPTIONS;
  const returns = `I assume stocks earn about ${formatExactPct(classes.us_stocks.compoundReturnPct)} a year and bonds ${formatExactPct(classes.bonds.compoundReturnPct)}, with ${formatExactPct(inflationPct)} inflation.`;
  const explanations: [pattern: RegExp, headline: string, reason: string][] = [
    [
      /\b(?:social security|pensions?)\b/i,
      'Social Security and pensions are left out.',
      'They would come on top, so your savings only need to cover the rest of your spending.',
    ],
    [
      /\b(?:tax\w*|fees?)\b/i,
      'Taxes and fees are left out.',
      'Broad funds charge very little, but withdrawals may be taxed, so leave a margin in your target.',
    ],
    [
      /\b(?:crash\w*|recession|drops?|falls?)\b/i,
      'Bad years are already in that projection.',
      `Your mix gets safer as the date nears, and nine in ten simulated markets end above ${formatApproximateUsd(getFinalValue(projection.scenario.percentile10))}. After a late crash, waiting a year or two or spending less at first helps most.`,
    ],
    [
      /\b(?:inflation|dollars)\b/i,
      'Every figure is in today’s dollars, after inflation.',
      `${returns} Your monthly amount rises with prices.`,
    ],
    [
      /\b(?:401|ira|accounts?)/i,
      'I count your holdings here and the other investments in your situation.',
      `That gives this goal ${formatApproximateUsd(projection.assigned_assets)} today. If an account is missing, add it to [your situation](/situation).`,
    ],
    [
      /\b(?:returns?|rates?|growth|assum\w+|reliable|accurate)\b/i,
      returns,
      'That is below what stocks earned in the past, and nobody can promise it, so treat the result as a guide. Taxes, fees and Social Security are left out.',
    ],
  ];
  const [, headline = describeGap(projection), reason = describeRange(projection, investor)] =
    explanations.find(([pattern]) => pattern.test(text)) ?? [];
  return `**${headline}** ${reason}`;
}

/** Answers "how much can I spend in retirement?" and "will my money last?". */
export function explainRetirementIncome(
  question: RoutedQuestion,
  projection: GoalProjection,
  { spendingBasis }: ProjectionInputs,
  investor: Investor,
): string {
  const { profile, situation } = investor;
  const { scenario, target_year } = projection;
  const savings = getFinalValue(scenario.median);
  const rule = getWithdrawalRule(situation.birth_year && target_year - situation.birth_year);
  const monthlyIncome = calculatePercentageOf(rule.ratePct, savings) / 12;
  const describeDepletion = (ratePct: number): string =>
    `the chance of running out within ${rule.yearCount} years is about ${formatProbability(calculateRetirementDepletionPct(profile.risk_band, { ...rule, ratePct }))}`;
  const pension = findMonthlyPension(question);
  const total =
    pension > 0
      ? `, or ${formatApproximateUsd(monthlyIncome + pension)} with your other ${formatExactUsd(pension)}`
      : '';
  const income = `From ${target_year}, your savings could pay about ${formatApproximateUsd(monthlyIncome)} a month before tax${total}.`;
  const facts: [RegExp, string][] = [
    [/\bhow much\b/i, income],
    [
      /\b(?:last|(?:run|hold) out|outlive)\b/i,
      `If you draw ${formatExactPct(rule.ratePct)} a year, ${describeDepletion(rule.ratePct)}.`,
    ],
    [
      /\b(?:enough|cover|(?<!to )live o(?:n|ff))\b/i,
      compareWithSpending(
        monthlyIncome + pension,
        Number(spendingBasis ?? situation.monthly_expenses),
      ),
    ],
  ];
  const answer =
    spendingBasis && savings > 0 && pension === 0
      ? [
          `**If you draw ${formatExactUsd(spendingBasis)} a month, ${describeDepletion((1200 * spendingBasis.toNumber()) / savings)}.**`,
          `The usual ${formatExactPct(rule.ratePct)} a year would pay about ${formatApproximateUsd(monthlyIncome)} a month from ${target_year}, before tax and Social Security.`,
        ]
      : [leadWithAskedFact(question.text, facts)];
  return joinParagraphs(answer, [describeRange(projection, investor)]);
}

function describeGap({ scenario, target_amount }: GoalProjection): string {
  if (target_amount === null)
    return 'It comes from what you have, what you add and how long it grows.';
  const surplus = getFinalValue(scenario.median) - Number(target_amount);
  const distance = formatApproximateUsd(Math.abs(surplus));
  return surplus < 0
    ? `Even a typical run of markets ends about ${distance} short of ${formatExactUsd(target_amount)}.`
    : `Your chance is the share of simulated markets that reach ${formatExactUsd(target_amount)}. A typical one passes it by about ${distance}.`;
}

function compareWithSpending(monthlyIncome: number, monthlySpending: number): string {
  if (monthlySpending === 0)
    return 'Tell me what you spend a month and I can say if that is enough.';
  const spending = formatExactUsd(monthlySpending);
  return monthlyIncome >= monthlySpending
    ? `That could cover spending of ${spending} a month.`
    : `To spend ${spending} a month, you would need about ${formatApproximateUsd(monthlySpending - monthlyIncome)} more from Social Security, a pension or work.`;
}
