import { joinList } from '@keelson/core/formatting/text';
import { listUndatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation } from '@keelson/core/planning/labels';
import { planMoney } from '@keelson/core/planning/moneyPlan';
import { listRecommendations } from '@keelson/core/planning/recommendations';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';

import type { RoutedQuestion } from '../../understanding/question';
import type { ToolResult } from '../tool';
import {
  citeProfile,
  describeAssumptions,
  joinParagraphs,
  type OptionalSentence,
  type PlanningContext,
} from './answerParts';
import { createSuggestionFollowUp, FOLLOW_UPS } from './followUps';
import { type ParsedMoneyRequest, parseMoneyRequest } from './moneyRequest';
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
import { applyFacts, asksAboutSavings } from './threadFacts';

const PHASING_PATTERN =
  /\b(?:lump sum|all at once|spread (?:it )?out|gradually|dollar[- ]cost|dca)\b/i;

/** Answers "what should I do with $X?" and, with no amount, "what should I do next?". */
export function suggestMoneyPlan(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  // When the money in question is the user's savings, it must not also count as their reserve.
  const isOnlySavings =
    asksAboutSavings(question) && context.investor.situation.emergency_savings === null;
  const investor = applyFacts(context.investor, isOnlySavings ? { emergency_savings: '0' } : {});
  const request = parseMoneyRequest(question, investor);
  const plan = planMoney(investor, request);
  const isAmountTyped = request.origin === 'question';
  const concentration = isAmountTyped
    ? undefined
    : listRecommendations(investor).find(({ kind }) => kind === 'concentration');

  const text = joinParagraphs(
    [
      `**${describePlanHeadline(plan, isAmountTyped ? 'it' : 'your next dollars')}**`,
      describeFirstPayment(plan),
      describePlanFit(plan, investor),
      describeOutlook(plan, investor),
      describeEmployerMatch(plan),
    ],
    [
      concentration && `${concentration.title}, so look at that next.`,
      PHASING_PATTERN.test(question.text) &&
        'Investing all at once usually ends ahead, but a few monthly steps are fine if they calm your nerves.',
      describePlanRisk(plan),
      isOnlySavings && 'I took this to be all of your savings.',
      ...describeCaveats(request, question, investor),
    ],
  );
  const followUps = concentration?.question
    ? [createSuggestionFollowUp(concentration.question, 'sell_security'), FOLLOW_UPS.onTrack]
    : undefined;
  return buildPlanResult({ plan, text, followUps }, question, { ...context, investor });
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
    request.origin === 'contribution' && `I used the ${amount} that you set aside.`,
    request.origin === 'surplus' && `I used the ${amount} left after your spending.`,
    request.origin === 'example' && `The ${amount} is only an example.`,
    undatedGoal &&
      `None of this is set aside for ${GOAL_PHRASES[undatedGoal]} yet: tell me the year you need that money.`,
  ];
}
