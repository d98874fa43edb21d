import type { GoalProjection } from '@keelson/core/api/planning';
import {
  formatApproximateUsd,
  formatExactPct,
  formatExactUsd,
} from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import type { Investor } from '@keelson/core/planning/investor';
import {
  calculateRetirementDepletionPct,
  getWithdrawalRule,
} from '@keelson/core/planning/retirement';
import { formatProbability } from '@keelson/core/planning/successProbability';

import type { RoutedQuestion } from '../../../understanding/question';
import { continuesTopic } from '../planningContext';
import { findAskedDetail, leadWithAskedFact } from '../wording/askedDetails';
import { joinParagraphs } from '../wording/composeSuggestion';
import type { ProjectionInputs } from './projectionInputs';
import { findMonthlyPension } from './projectionOverrides';
import { getFinalValue } from './projectionSentences';

const MAX_WITHDRAWAL_RATE_PCT = 20;

/** Answers "how much can I spend in retirement?" and "will my money last?". */
export function explainRetirementIncome(
  question: RoutedQuestion,
  projection: GoalProjection,
  { spendingBasis, overrides }: ProjectionInputs,
  investor: Investor,
): string {
  const { profile, situation } = investor;
  const { scenario, target_year } = projection;
  const savings = overrides.targetAmount ?? getFinalValue(scenario.median);
  const usualRule = getWithdrawalRule(situation.birth_year && target_year - situation.birth_year);
  const typedRatePct = question.rates.find(
    ({ valuePct }) => valuePct > 0 && valuePct <= MAX_WITHDRAWAL_RATE_PCT,
  )?.valuePct;
  const rule = { ...usualRule, ratePct: typedRatePct ?? usualRule.ratePct };
  const monthlyIncome = calculatePercentageOf(rule.ratePct, savings) / 12;
  const describeDepletion = (ratePct: number): string =>
    `the chance of running out within ${rule.yearCount} years is about ${formatProbability(calculateRetirementDepletionPct(profile.risk_band, { ...rule, ratePct }))}`;
  const pension = findMonthlyPension(question);
  const total =
    pension > 0
      ? `, or ${formatApproximateUsd(monthlyIncome + pension)} with your other ${formatExactUsd(pension)}`
      : '';
  const yearlyIncome = /\b(?:yearly|(?:a|each|per) year|annual\w*)\b/i.test(question.text)
    ? `, or ${formatApproximateUsd(12 * monthlyIncome)} a year`
    : '';
  const income = `From ${target_year}, your savings could pay about ${formatApproximateUsd(monthlyIncome)} a month before tax${total || yearlyIncome}.`;
  const facts: [RegExp, string][] = [
    [/\bhow much\b/i, income],
    [
      /\b(?:last|(?:run\w*|hold) (?:out|dry)|outl(?:ive|ast)|broke|finish|safe|sustainable|forever)\b/i,
      `If you draw ${formatExactPct(rule.ratePct)} a year, ${describeDepletion(rule.ratePct)}.`,
    ],
    [
      /\b(?:enough|cover|get by|liveable|compared?|c(?:an|ould) \w+ live)\b/i,
      compareWithSpending(
        monthlyIncome + pension,
        Number(spendingBasis ?? situation.monthly_expenses),
      ),
    ],
  ];
  const askedFact =
    continuesTopic(question) &&
    pension === 0 &&
    !typedRatePct &&
    findAskedDetail(question.text, facts)?.[1];
  const answer =
    spendingBasis && savings > 0 && pension === 0 && !typedRatePct
      ? [
          `**If you draw ${formatExactUsd(spendingBasis)} a month, ${describeDepletion((1200 * spendingBasis.toNumber()) / savings)}.**`,
          `The usual ${formatExactPct(rule.ratePct)} a year would pay about ${formatApproximateUsd(monthlyIncome)} a month from ${target_year}, before tax and Social Security.`,
        ]
      : [askedFact ? `**${askedFact}**` : leadWithAskedFact(question.text, facts)];
  return joinParagraphs(answer, [
    !continuesTopic(question) &&
      `That starts from ${overrides.targetAmount ? '' : 'a typical '}${formatApproximateUsd(savings)}, in today’s dollars.`,
  ]);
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

function compareWithSpending(monthlyIncome: number, monthlySpending: number): string {
  if (monthlySpending === 0)
    return 'Tell me what you spend a month and I can say if that is enough.';
  const spending = formatExactUsd(monthlySpending);
  return monthlyIncome >= monthlySpending
    ? `That could cover spending of ${spending} a month.`
    : `To spend ${spending} a month, you would need about ${formatApproximateUsd(monthlySpending - monthlyIncome)} more from Social Security, a pension or work.`;
}
