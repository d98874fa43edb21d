import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import { formatApproximateUsd } from '@keelson/core/formatting/numbers';
import { Decimal } from '@keelson/core/math/decimal';
import type { Allocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import type { Investor } from '@keelson/core/planning/investor';
import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { describeExampleRisk } from '../allocation/allocationComparison';
import { buildAllocationResult } from '../allocation/allocationResult';
import { FOLLOW_UPS } from '../followUps';
import { buildLessonResult } from '../lessonResult';
import { listLastSymbols, type PlanningContext } from '../planningContext';
import { composeSuggestion } from '../wording/composeSuggestion';
import { describeAvoidedLoss } from '../wording/riskSentences';
import { type Argument, listRationales } from './rationales';
import { findExplainedTurn, findRationaleSubject, type RationaleSubject } from './rationaleSubject';

const OBJECTION_PATTERN =
  /^(?:(?:ok|yeah|yes|hmm),? )?but\b|\b(?:sure|disagree|skip|rather|hate|miss(?:ing)? out|boring|no fun|though|tho|too (?:cautious|safe|slow|conservative)|what if|can.?t i|don.?t (?:like|want|trust|agree|need))\b/i;
const EXPLANATION_REQUEST_PATTERN =
  /\b(?:why|how|wh(?:at|ere)\w*|explain|reason\w*|rationale|walk me|convince|justify|follow|says who)\b|\?$/i;

const CONCESSION: Argument = [
  'It is your money, so it is your call.',
  'If you go your own way, start small and decide now what would make you stop.',
];

const CASH_SUBJECTS: readonly RationaleSubject[] = [
  'debt',
  'savings',
  'funding_order',
  'cash',
  'spending',
];

/** Answers "why bonds?", a bare "why?" about the latest suggestion, and objections to it. */
export function explainRationale(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const { investor, history } = context;
  const subject = findRationaleSubject(question, history, investor);
  const card = findExplainedTurn(history)?.cards[0];
  // Money that was planned for one goal has a target of its own.
  const target =
    card?.type === 'plan' ? card.target_allocation : calculateTargetAllocation(investor);
  const { explanation, compromise, lessonSlug } = listRationales(question, investor, target)[
    subject
  ];

  // Each further question about one subject gets an argument that has not been used yet.
  const earlierQuestions = listEarlierChallenges(subject, context);
  const sequence = isObjection(earlierQuestions[0] ?? question)
    ? [compromise, explanation]
    : [explanation, compromise];
  const [headline, reason] = sequence[earlierQuestions.length] ?? CONCESSION;
  const risk =
    describeHoldingRisk(subject, question, card, investor) ?? describeRisk(subject, card, target);
  const text = composeSuggestion({ headline, reasons: [reason], risk }, question, context);
  const followUps = [FOLLOW_UPS.onTrack, FOLLOW_UPS.laterSteps];
  return lessonSlug
    ? buildLessonResult({ text, lessonSlug, followUps }, context)
    : buildAllocationResult(
        { text, alternative: { label: 'Stocks', allocation: ALL_STOCKS }, followUps },
        context,
      );
}

/** A statement, or a question that argues, as opposed to a request for the reason. */
function isObjection({ text }: RoutedQuestion): boolean {
  return (
    !/\bwhy\b/i.test(text) &&
    (OBJECTION_PATTERN.test(text) || !EXPLANATION_REQUEST_PATTERN.test(text))
  );
}

/** The questions about `subject` since the last answer of another topic, oldest first. */
function listEarlierChallenges(
  subject: RationaleSubject,
  { history, investor }: PlanningContext,
): RoutedQuestion[] {
  const startIndex = history.findLastIndex(({ question }) => question.topic !== 'rationale') + 1;
  return history
    .map(({ question }) => question)
    .filter(
      (question, index) =>
        index >= startIndex &&
        findRationaleSubject(question, history.slice(0, index), investor) === subject,
    );
}

/** The loss of the holding that `subject` is about; null when it is about none. */
function describeHoldingRisk(
  subject: RationaleSubject,
  question: RoutedQuestion,
  card: CoachCard | undefined,
  investor: Investor,
): string | null {
  const tradedSymbol =
    card?.type === 'suitability' ? card.symbol : listOversizedHoldings(investor)[0]?.symbol;
  const symbolsBySubject: Partial<Record<RationaleSubject, string>> = {
    size_limit: tradedSymbol,
    sale_order: tradedSymbol,
    stress_loss: listLastSymbols(question)[0],
  };
  const holding = investor.portfolio.holdings.find(
    ({ symbol }) => symbol === symbolsBySubject[subject],
  );
  return holding?.value
    ? `A bad year that halved ${holding.symbol} would cost about ${formatApproximateUsd(Number(holding.value) / 2)}.`
    : null;
}

/** The loss in a bad year that bears on `subject`. `card` is that of the explained answer. */
function describeRisk(
  subject: RationaleSubject,
  card: CoachCard | undefined,
  target: Allocation,
): string {
  const firstAmount = card?.type === 'plan' && card.steps[0]?.amount;
  if (CASH_SUBJECTS.includes(subject) && firstAmount)
    return describeAvoidedLoss(new Decimal(firstAmount));
  const isAboutStocks =
    CASH_SUBJECTS.includes(subject) || ['bonds', 'size_limit', 'leverage'].includes(subject);
  return isAboutStocks
    ? describeExampleRisk(ALL_STOCKS, 'in stocks alone')
    : describeExampleRisk(target);
}
