import type { Situation } from '@keelson/core/api/situation';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import {
  applyPayments,
  type FundingNeed,
  listFundingNeeds,
} from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation } from '@keelson/core/planning/labels';
import { planMoney } from '@keelson/core/planning/moneyPlan';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { suggestRebalancingWithoutSales } from '../allocation/suggestRebalancing';
import { FOLLOW_UPS } from '../followUps';
import {
  getDefaultRequest,
  type ParsedMoneyRequest,
  parseMoneyRequest,
} from '../mentions/moneyRequest';
import { continuesTopic, type PlanningContext } from '../planningContext';
import { DURATION_QUESTION_PATTERN } from '../wording/askedDetails';
import { describeFundingTime, describeNeedSubject } from '../wording/situationSentences';
import { buildPlanResult, formatRequestAmount, type PlanWording } from './planResult';

const MAX_LISTED_NEED_COUNT = 5;

const UPKEEP_ADVICE = 'Keep adding each month, and check your mix once or twice a year.';
const UPKEEP_PATTERN = /\b(?:leave it|that.?s it|maintain|upkeep|nothing|stop looking)\b/i;
const LATER_STEP_PATTERN = /\b(?:then|after|next|once)\b/i;

/** Answers "and after that?": every funding need in order, then the investments that follow them. */
export function suggestLaterSteps(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const { situation } = investor;
  if (question.previous?.topic === 'rebalance' && DURATION_QUESTION_PATTERN.test(question.text))
    return suggestRebalancingWithoutSales(question, context);

  const needs = listFundingNeeds(situation);
  const payments = needs.map((need) => ({ need, amount: need.amount }));
  const discussedRequest = parseMoneyRequest(question, investor);
  const request =
    discussedRequest.origin === 'question' && discussedRequest.cadence === 'monthly'
      ? discussedRequest
      : getDefaultRequest(investor);
  const plan = planMoney({ ...investor, situation: applyPayments(situation, payments) }, request);
  const symbols = joinList(plan.purchases.map(({ fund }) => fund.symbol));
  const remainingSituation = applyLumpSum(discussedRequest, investor);
  const steps = listStepPhrases(listFundingNeeds(remainingSituation));
  const fundingTime =
    request.cadence === 'monthly'
      ? describeFundingTime(remainingSituation, request.amount)
      : steps.length > 0 && 'Tell me what you can set aside each month and I can put a date on it.';

  const wording: PlanWording = {
    headline:
      steps.length > 0
        ? `In order: ${steps.join(', ')}, then invest each month, starting with ${symbols}.`
        : `Next, invest each month, starting with ${symbols}.`,
    reasons: [fundingTime || 'A look at your mix once or twice a year is all the upkeep it needs.'],
    details: [
      [UPKEEP_PATTERN, 'There is very little else to do.', UPKEEP_ADVICE],
      [DURATION_QUESTION_PATTERN, fundingTime || 'You can start investing now.'],
      [
        LATER_STEP_PATTERN,
        continuesTopic(question) && `After that, build toward ${describeAllocation(plan.target)}.`,
        UPKEEP_ADVICE,
      ],
    ],
  };
  const title = `Later, with ${formatRequestAmount(request)}`;
  const followUps = [FOLLOW_UPS.onTrack, FOLLOW_UPS.accountType];
  return buildPlanResult({ plan, wording, title, followUps }, question, context);
}

/** The situation that is left once a single amount under discussion has been used as planned. */
function applyLumpSum(request: ParsedMoneyRequest, investor: Investor): Situation {
  return request.origin === 'question' && request.cadence === 'once'
    ? applyPayments(investor.situation, planMoney(investor, request).payments)
    : investor.situation;
}

function listStepPhrases(needs: readonly FundingNeed[]): string[] {
  return [
    ...needs.slice(0, MAX_LISTED_NEED_COUNT).map(describeNeedStep),
    ...(needs.length > MAX_LISTED_NEED_COUNT ? ['finish your other foundations'] : []),
  ];
}

function describeNeedStep(need: FundingNeed): string {
  const amount = formatExactUsd(need.amount);
  switch (need.kind) {
    case 'starter_fund':
      return `save ${amount} to cover one month`;
    case 'employer_match':
      return 'claim your employer match';
    case 'high_interest_debt':
      return `clear the ${amount} on your ${describeNeedSubject(need)}`;
    case 'emergency_fund':
      return `add ${amount} to your emergency fund`;
  }
}
