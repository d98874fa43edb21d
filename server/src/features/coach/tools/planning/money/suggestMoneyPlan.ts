import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import {
  applyPayments,
  calculateExcessSavings,
  listHighInterestDebts,
} from '@keelson/core/planning/fundingNeeds';
import { listUndatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation } from '@keelson/core/planning/labels';
import { type MoneyPlan, planMoney } from '@keelson/core/planning/moneyPlan';
import { listRecommendations } from '@keelson/core/planning/recommendations';
import { STARTER_FUND_MONTHS } from '@keelson/core/planning/thresholds';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import { lowerFirst } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import {
  citeProfile,
  describeAssumptions,
  joinParagraphs,
  type PlanningContext,
} from '../answerParts';
import { createSuggestionFollowUp, FOLLOW_UPS } from '../followUps';
import {
  listRequestedAmounts,
  parseCombinedRequests,
  type ParsedMoneyRequest,
  parseMoneyRequest,
} from '../mentions/moneyRequest';
import { applyFacts, asksAboutSavings } from '../mentions/threadFacts';
import { buildPlanResult, findUndatedNamedGoal, formatRequestAmount } from './planResult';
import {
  describeEmployerMatch,
  describeFirstPayment,
  describeNeedSubject,
  describeOutlook,
  describePlanFit,
  describePlanHeadline,
  describePlanRisk,
  listCashPayments,
} from './planSentences';

const PHASING_PATTERN =
  /\b(?:lump sum or|or (?:a )?lump sum|all at once|spread (?:it )?out|gradually|dollar[- ]cost|dca)\b/i;
const BEREAVEMENT_PATTERN = /\b(?:passed (?:away|and left)|died|widow(?:ed|er)?)\b/i;
const READINESS_PATTERN = /\bam i ready\b/i;

/** Answers "what should I do with $X?" and, with no amount, "what should I do next?". */
export async function suggestMoneyPlan(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  // When the money in question is the user's savings, it must not also count as their reserve.
  const isOnlySavings =
    asksAboutSavings(question) && context.investor.situation.emergency_savings === null;
  const investor = applyFacts(context.investor, isOnlySavings ? { emergency_savings: '0' } : {});
  const [request, secondRequest] = parseCombinedRequests(question, investor) ?? [
    parseMoneyRequest(question, investor),
  ];
  const plan = planMoney(investor, request);
  const laterInvestor = {
    ...investor,
    situation: applyPayments(investor.situation, plan.payments),
  };
  const secondPlan = secondRequest && planMoney(laterInvestor, secondRequest);
  const concentration =
    request.origin === 'question'
      ? undefined
      : listRecommendations(investor).find(({ kind }) => kind === 'concentration');

  const text = joinParagraphs(
    [
      `**${describeHeadline(plan, request, question)}**`,
      secondPlan &&
        `Then, for the ${formatRequestAmount(secondPlan.request)}: ${lowerFirst(describePlanHeadline(secondPlan, 'it'))}`,
      describeDeficit(investor) || describeFirstPayment(plan),
      describePlanFit(plan, investor),
      !secondPlan && describeOutlook(plan, investor),
      describeEmployerMatch(plan),
    ],
    [
      concentration
        ? `${concentration.title}, so look at that next.`
        : request.origin !== 'question' && describeExcessSavings(investor),
      describePlanRisk(plan),
      listRequestedAmounts(question).length > (secondPlan ? 2 : 1) &&
        `This covers the ${joinList([request, ...(secondRequest ? [secondRequest] : [])].map(formatRequestAmount))} only.`,
      isOnlySavings && 'I took this to be all of your savings.',
      ...describeCaveats(request, question, investor),
    ],
  );
  const followUps = concentration?.question
    ? [createSuggestionFollowUp(concentration.question, 'sell_security'), FOLLOW_UPS.onTrack]
    : undefined;
  const result = await buildPlanResult({ plan, text, followUps }, question, {
    ...context,
    investor,
  });
  if (!secondPlan) return result;
  const { cards, figures } = await buildPlanResult({ plan: secondPlan, text }, question, {
    ...context,
    investor: laterInvestor,
  });
  return {
    ...result,
    cards: [...result.cards.slice(0, 1), ...cards],
    figures: [...result.figures, ...figures],
  };
}

function describeDeficit({ situation }: Investor): OptionalSentence {
  if (situation.monthly_income === null) return null;
  const deficit = new Decimal(situation.monthly_expenses ?? 0).minus(situation.monthly_income);
  return (
    deficit.gt(0) &&
    `You spend ${formatApproximateUsd(deficit)} a month more than you bring in, so plan for that gap first.`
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
  { text, amounts }: RoutedQuestion,
): string {
  const isOnlyAmount = amounts.length === 1 && request.amount.eq(amounts[0]?.value ?? 0);
  const typedSubject = isOnlyAmount ? 'it' : `the ${formatRequestAmount(request)}`;
  const headline = describePlanHeadline(
    plan,
    request.origin === 'question' ? typedSubject : 'your next dollars',
  );
  if (BEREAVEMENT_PATTERN.test(text)) {
    return `I’m sorry for your loss. There is no rush: insured savings will do for now. When you are ready, ${lowerFirst(headline)}`;
  }
  if (PHASING_PATTERN.test(text) && plan.purchases.length > 0) {
    return `All at once usually ends ahead, but a few monthly steps are fine if they calm your nerves. ${headline}`;
  }
  if (!READINESS_PATTERN.test(text)) return headline;
  return `${listCashPayments(plan).length > 0 ? 'Not quite yet.' : 'Yes.'} ${headline}`;
}

export function suggestStarterPortfolio(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;

  const request = parseMoneyRequest(question, investor);
  const plan = planMoney(investor, request);
  if (plan.target.cash === 100) return suggestMoneyPlan(question, context);

  const [firstPayment] = listCashPayments(plan);
  const symbols = joinList(plan.purchases.map(({ fund }) => fund.symbol));
  const opening = investor.portfolio.holdings.length > 0 ? 'Round out what you hold' : 'Start';
  const headline = firstPayment
    ? `Start with your ${describeNeedSubject(firstPayment.need)}, then a few broad funds.`
    : `${opening} with ${symbols}.`;
  const text = joinParagraphs(
    [
      `**${headline}**`,
      describeFirstPayment(plan) ?? 'A broad fund holds thousands of investments for a tiny fee.',
      `For ${citeProfile(investor)}, I aim for ${describeAllocation(plan.target)}.`,
      describeOutlook(plan, investor),
      describeEmployerMatch(plan),
    ],
    [describePlanRisk(plan), ...describeCaveats(request, question, investor)],
  );
  const title = `Starting with ${formatRequestAmount(request)}`;
  return buildPlanResult({ plan, text, title, showsLaterFunds: true }, question, context);
}

export function describeCaveats(
  request: ParsedMoneyRequest,
  question: RoutedQuestion,
  investor: Investor,
): OptionalSentence[] {
  const amount = formatRequestAmount(request);
  const undatedGoal = findUndatedNamedGoal(question, investor) ?? listUndatedGoals(investor)[0];
  return [
    describeAssumptions(investor),
    request.origin === 'contribution' && `I used your usual ${amount}.`,
    request.origin === 'surplus' && `I used the ${amount} left after your spending.`,
    request.origin === 'example' && `The ${amount} is only an example.`,
    undatedGoal && `To include ${GOAL_PHRASES[undatedGoal]}, tell me its year.`,
  ];
}
