import type { Recommendation } from '@keelson/core/api/planning';
import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import { calculateMonthlySurplus } from '@keelson/core/planning/affordability';
import {
  applyPayments,
  calculateExcessSavings,
  listHighInterestDebts,
} from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { type MoneyPlan, planMoney } from '@keelson/core/planning/moneyPlan';
import { listRecommendations } from '@keelson/core/planning/recommendations';
import { STARTER_FUND_MONTHS } from '@keelson/core/planning/thresholds';
import { compact, lowerFirst } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { createSuggestionFollowUp, FOLLOW_UPS } from '../followUps';
import {
  listRequestedAmounts,
  parseCombinedRequests,
  type ParsedMoneyRequest,
  parseMoneyRequest,
  sumDeductions,
} from '../mentions/moneyRequest';
import { hasUnpricedBills } from '../mentions/receivedMoney';
import { applyFacts, asksAboutSavings } from '../mentions/threadFacts';
import type { PlanningContext } from '../planningContext';
import { SHARE_COUNT_QUESTION_PATTERN } from '../wording/askedDetails';
import { buildPlanResult, formatRequestAmount, type PlanWording } from './planResult';
import {
  describeBreakdown,
  describeEmployerMatch,
  describeFirstPayment,
  describeOutlook,
  describePlanFit,
  describePlanHeadline,
  listCashPayments,
} from './planSentences';

const BEREAVEMENT_PATTERN = /\b(?:passed (?:away|and)|died|widow(?:ed|er)?)\b/i;
const READINESS_PATTERN = /\bam i ready\b/i;

const FURTHER_STEP_PATTERN = /\b(?:else|besides|only thing|second|next lowest|another|beyond)\b/i;

/** Answers "what should I do with $X?" and, with no amount, "what should I do next?". */
export async function suggestMoneyPlan(
  question: RoutedQuestion,
  typedContext: PlanningContext,
): Promise<ToolResult> {
  // When the money in question is the user's savings, it must not also count as their reserve.
  const isOnlySavings =
    asksAboutSavings(question) && typedContext.investor.situation.emergency_savings === null;
  const investor = applyFacts(
    typedContext.investor,
    isOnlySavings ? { emergency_savings: '0' } : {},
  );
  const context = { ...typedContext, investor };
  const [request, secondRequest] = parseCombinedRequests(question, investor) ?? [
    parseMoneyRequest(question, investor),
  ];
  const plan = planMoney(investor, request);
  const laterInvestor = {
    ...investor,
    situation: applyPayments(investor.situation, plan.payments),
  };
  const secondPlan = secondRequest && planMoney(laterInvestor, secondRequest);
  const plannedRequests = compact([request, secondRequest]);
  const laterStep = request.origin === 'question' ? undefined : findLaterRecommendation(investor);
  const deduction = sumDeductions(question);
  const isFamiliar = hasShownPlan(context);

  const wording: PlanWording = {
    headline:
      isFamiliar && request.origin === 'question'
        ? describeBreakdown(plan)
        : describeHeadline(plan, request, question),
    reasons: [
      secondPlan && describeBreakdown(secondPlan),
      describeDeficit(investor),
      plan.purchases.length > 0
        ? describePlanFit(plan, context)
        : !isFamiliar && request.cadence === 'once' && describeFirstPayment(plan),
      !secondPlan &&
        (!isFamiliar || request.cadence === 'monthly') &&
        describeOutlook(plan, investor),
      !isFamiliar && describeEmployerMatch(plan),
    ],
    details: [
      [
        SHARE_COUNT_QUESTION_PATTERN,
        plan.purchases.length > 0 && 'Each purchase below shows its shares at today’s price.',
        'Most brokers let you buy part of a share.',
      ],
      [FURTHER_STEP_PATTERN, laterStep && `Next on my list: ${laterStep.title}.`, laterStep?.body],
    ],
    notes: [
      listRequestedAmounts(question).length > plannedRequests.length &&
        `This covers the ${joinList(plannedRequests.map(formatRequestAmount))} only.`,
      deduction > 0 &&
        `I left out the ${formatExactUsd(deduction)} you need, so keep that in cash.`,
      isOnlySavings && 'I took this to be all of your savings.',
      request.origin !== 'question' && !isFamiliar && describeExcessSavings(investor),
    ],
  };
  const followUps =
    laterStep?.kind === 'concentration' && laterStep.question
      ? [createSuggestionFollowUp(laterStep.question, 'sell_security'), FOLLOW_UPS.onTrack]
      : undefined;
  const result = await buildPlanResult({ plan, wording, followUps }, question, context);
  if (!secondPlan) return result;
  const { cards, figures } = await buildPlanResult({ plan: secondPlan, wording }, question, {
    ...context,
    investor: laterInvestor,
  });
  return {
    ...result,
    cards: [...result.cards.slice(0, 1), ...cards],
    figures: [...result.figures, ...figures],
  };
}

/** Whether the thread has already planned new money, so that its reasons are known. */
function hasShownPlan({ history }: PlanningContext): boolean {
  return history.some(({ question }) =>
    ['next_step', 'invest_amount', 'starter_portfolio'].includes(question.topic),
  );
}

/** The most urgent recommendation that a plan for new money does not cover. */
function findLaterRecommendation(investor: Investor): Recommendation | undefined {
  return listRecommendations(investor).find(({ kind }) =>
    ['concentration', 'rebalance', 'goal_shortfall'].includes(kind),
  );
}

function describeDeficit({ situation }: Investor): OptionalSentence {
  const surplus = calculateMonthlySurplus(situation);
  return (
    surplus?.lt(0) &&
    `You spend ${formatApproximateUsd(surplus.neg())} a month more than you bring in, so plan for that gap first.`
  );
}

function describeExcessSavings({ situation }: Investor): OptionalSentence {
  const [debt] = listHighInterestDebts(situation);
  const amount = Decimal.min(
    calculateExcessSavings(situation, STARTER_FUND_MONTHS),
    debt?.balance ?? 0,
  );
  return (
    amount.gt(0) &&
    `Your savings could repay ${formatExactUsd(amount)} today and still cover a month.`
  );
}

function describeHeadline(
  plan: MoneyPlan,
  request: ParsedMoneyRequest,
  question: RoutedQuestion,
): string {
  const { text, amounts } = question;

  const isOnlyAmount = amounts.length === 1 && request.amount.eq(amounts[0]?.value ?? 0);
  const subjects: Record<ParsedMoneyRequest['origin'], string> = {
    question: isOnlyAmount ? 'it' : `the ${formatRequestAmount(request)}`,
    contribution: `your ${formatRequestAmount(request)}`,
    surplus: `your spare ${formatRequestAmount(request)}`,
    example: 'your next dollars',
  };
  const headline = describePlanHeadline(plan, subjects[request.origin]);
  if (BEREAVEMENT_PATTERN.test(text)) {
    return `I’m sorry for your loss. There is no rush: insured savings will do for now. When you are ready, ${lowerFirst(headline)}`;
  }
  if (request.origin === 'question' && hasUnpricedBills(question))
    return `Pay your bills first. If they are already covered, ${lowerFirst(headline)}`;
  if (!READINESS_PATTERN.test(text)) return headline;
  return `${listCashPayments(plan).length > 0 ? 'Not quite yet.' : 'Yes.'} ${headline}`;
}
