import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { describeUnclassified } from '@keelson/core/analysis/rules/allocation';
import { assessStressLoss } from '@keelson/core/analysis/rules/stressLoss';
import {
  formatApproximateUsd,
  formatExactPct,
  formatExactUsd,
} from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { Decimal, sumDecimals } from '@keelson/core/math/decimal';
import { applyAllocation, calculateCurrentAllocation } from '@keelson/core/planning/allocation';
import { STRESS_YEAR_SOURCE, STRESS_YEARS } from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';

import type { RoutedQuestion } from '../../understanding/question';
import type { PlanningContext } from '../planning/planningContext';
import type { Detail } from '../planning/wording/askedDetails';
import { describeStressLoss } from '../planning/wording/riskSentences';
import { type AnalysisAnswer, type AnalysisRequest, presentAssessment } from './analysisAnswer';
import { findMentionedSector } from './exposureAnswers';
import { answerPosition, listMentionedHoldings } from './holdingAnswers';

const DEFAULT_DECLINE_PCT = 50;
const MAX_NAMED_COUNT = 4;

const WORDED_DECLINES: [pattern: RegExp, declinePct: number][] = [
  [/\b(?:zero|nothing|bankrupt|bust)\b/i, 100],
  [/\bhal(?:f|ve[sd])\b/i, 50],
  [/\ba third\b/i, 33],
];
const WORSE_LOSS_DETAILS: Detail[] = [
  [
    /\blose (?:it all|all|everything)\b/i,
    'A single stock can go to zero, but a broad fund only could if thousands of companies failed at once.',
  ],
  [
    /\b(?:worse|deeper)\b|\bis that the worst\b/i,
    'It could be worse.',
    'That figure is one calendar year, and a fall can run for longer.',
  ],
];
const OWN_HOLDINGS_PATTERN = /\b(?:portfolio|account|holdings|investments|today|now|overall)\b/i;

export function answerStressLoss(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  const year = STRESS_YEARS.find((stressYear) => question.text.includes(String(stressYear)));
  const assessment = assessStressLoss(input, year);
  const answer = { ...presentAssessment('stress_loss', assessment), sources: [STRESS_YEAR_SOURCE] };
  const typedDeclinePct =
    findDeclinePct(question) ??
    (question.previous && /\bleft\b/i.test(question.text)
      ? findDeclinePct(question.previous)
      : undefined);
  const sector = findMentionedSector(request)?.sector;
  const holdings = sector
    ? input.holdings.filter(({ group }) => group === sector)
    : listMentionedHoldings(request);
  if (typedDeclinePct === undefined && holdings.length === 0) {
    return { ...answer, details: WORSE_LOSS_DETAILS };
  }
  if (question.symbols.length > 0 && holdings.length === 0) return answerPosition(request);
  const { classValues, unclassifiedSymbols } = input.currentAllocation;
  const isMarketDecline = holdings.length === 0;
  const subject = isMarketDecline ? 'stocks' : describeHoldings(holdings);
  const exposure = isMarketDecline
    ? classValues.us_stocks.plus(classValues.international_stocks)
    : sumDecimals(holdings.map(({ value }) => value));
  const declinePct = Math.min(Math.abs(typedDeclinePct ?? DEFAULT_DECLINE_PCT), 100);
  const loss = exposure.times(declinePct).div(100);
  const lossPct = formatMetric(loss.times(100).div(input.investor.portfolio.total_value), 'pct');
  const explanation = joinSentences(
    `That is ${lossPct} of your portfolio, since you have ${formatMetric(exposure, 'usd')} in ${subject}. If the rest held steady, you would have about ${formatApproximateUsd(loss.neg().plus(input.investor.portfolio.total_value))} left.`,
    isMarketDecline && describeUnclassified(unclassifiedSymbols),
  );
  return {
    ...answer,
    text: `**If ${subject} fell ${formatExactPct(declinePct)}, you would lose about ${formatApproximateUsd(loss)}.** ${explanation}`,
  };
}

/** The loss in a bad year of the purchases or the mix just suggested; null after any other answer. */
export function describeSuggestedRisk(
  question: RoutedQuestion,
  { history, investor }: PlanningContext,
): string | null {
  const lastQuestion = history.at(-1)?.question;
  const typedAmount = question.amounts.find(({ value }) => value >= 100)?.value;
  const namesScenario =
    findDeclinePct(question) !== undefined ||
    question.symbols.length > 0 ||
    OWN_HOLDINGS_PATTERN.test(question.text);
  if (namesScenario || (lastQuestion?.intent !== 'suggestion' && !typedAmount)) return null;
  // A lesson or a list of accounts leaves the suggested investments as they were.
  const turn = history.findLast(
    ({ question: { intent, topic }, cards }) =>
      intent === 'suggestion' &&
      topic !== 'rationale' &&
      !['lesson', 'account_order', undefined].includes(cards[0]?.type),
  );
  const card = turn?.cards[0];
  if (typedAmount && !(card?.type === 'plan' && Number(card.amount) === typedAmount)) {
    const classValues = applyAllocation(
      calculateTargetAllocation(investor),
      new Decimal(typedAmount),
    );
    return describeStressLoss(`${formatExactUsd(typedAmount)} in your target mix`, classValues);
  }
  if (card?.type === 'allocation_options' && turn?.question.topic !== 'market_fall') {
    const { allocation } = card.options.at(-1) ?? {};
    const value = new Decimal(card.stressed_value);
    return allocation
      ? describeStressLoss(
          `${formatApproximateUsd(value)} in that mix`,
          applyAllocation(allocation, value),
        )
      : null;
  }
  if (card?.type !== 'plan' || card.steps.some(({ action }) => action === 'sell')) return null;
  const { classValues, classifiedValue } = calculateCurrentAllocation(
    card.steps.flatMap(({ symbol, amount }) =>
      symbol ? { symbol, asset_type: 'etf', value: amount } : [],
    ),
  );
  return classifiedValue.gt(0)
    ? describeStressLoss(`the ${formatExactUsd(classifiedValue)} you invest`, classValues)
    : null;
}

function findDeclinePct({ text, rates, amounts }: RoutedQuestion): number | undefined {
  return (
    rates[0]?.valuePct ??
    amounts.find(({ value }) => value < 100)?.value ??
    WORDED_DECLINES.find(([pattern]) => pattern.test(text))?.[1]
  );
}

function describeHoldings(holdings: readonly { symbol: string }[]): string {
  return holdings.length > MAX_NAMED_COUNT
    ? `those ${holdings.length} holdings`
    : joinList(holdings.map(({ symbol }) => symbol));
}
