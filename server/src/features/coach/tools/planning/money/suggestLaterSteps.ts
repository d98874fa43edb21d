import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import {
  applyPayments,
  type FundingNeed,
  listFundingNeeds,
} from '@keelson/core/planning/fundingNeeds';
import { describeAllocation } from '@keelson/core/planning/labels';
import { planMoney } from '@keelson/core/planning/moneyPlan';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { citeProfile, joinParagraphs, type PlanningContext } from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import { getDefaultRequest } from '../mentions/moneyRequest';
import { buildPlanResult, formatRequestAmount } from './planResult';
import { describeNeedSubject, describeOutlook, describePlanRisk } from './planSentences';
import { describeCaveats } from './suggestMoneyPlan';

const MAX_LISTED_NEED_COUNT = 5;

/** Answers "and after that?": every funding need in order, then the investments that follow them. */
export function suggestLaterSteps(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const needs = listFundingNeeds(investor.situation);
  const payments = needs.map((need) => ({ need, amount: need.amount }));
  const fundedInvestor = { ...investor, situation: applyPayments(investor.situation, payments) };
  const request = getDefaultRequest(investor);
  const plan = planMoney(fundedInvestor, request);
  const symbols = joinList(plan.purchases.map(({ fund }) => fund.symbol));
  const steps = [
    ...needs.slice(0, MAX_LISTED_NEED_COUNT).map(describeNeedStep),
    ...(needs.length > MAX_LISTED_NEED_COUNT ? ['finish your other foundations'] : []),
  ];

  const text = joinParagraphs(
    [
      needs.length > 0
        ? `**In order: ${steps.join(', ')}, then invest each month, starting with ${symbols}.**`
        : `**Keep adding each month, starting with ${symbols}, and check your mix once or twice a year.**`,
      request.cadence === 'monthly' && describeOutlook(planMoney(investor, request), investor),
      `For ${citeProfile(investor)}, I aim for ${describeAllocation(plan.target)}.`,
    ],
    [describePlanRisk(plan), ...describeCaveats(request, question, investor)],
  );
  const title = `Later, with ${formatRequestAmount(request)}`;
  const followUps = [FOLLOW_UPS.onTrack, FOLLOW_UPS.accountType];
  return buildPlanResult({ plan, text, title, followUps }, question, context);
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
