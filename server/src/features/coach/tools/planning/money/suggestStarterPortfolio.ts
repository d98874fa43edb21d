import { joinList } from '@keelson/core/formatting/text';
import { planMoney } from '@keelson/core/planning/moneyPlan';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { continuesTopic, type PlanningContext } from '../planningContext';
import { describeNeedSubject } from '../wording/situationSentences';
import { buildPlanResult, formatRequestAmount, type PlanWording } from './planResult';
import { describeEmployerMatch, describeTargetAllocation, listCashPayments } from './planSentences';
import { suggestMoneyPlan } from './suggestMoneyPlan';

export function suggestStarterPortfolio(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const request = parseMoneyRequest(question, investor);
  const plan = planMoney(investor, request);
  if (plan.target.cash === 100 || continuesTopic(question))
    return suggestMoneyPlan(question, context);

  const [firstPayment] = listCashPayments(plan);
  const symbols = joinList(plan.purchases.map(({ fund }) => fund.symbol));
  const opening = investor.portfolio.holdings.length > 0 ? 'Round out what you hold' : 'Start';
  const wording: PlanWording = {
    headline: firstPayment
      ? `Start with your ${describeNeedSubject(firstPayment.need)}, then a few broad funds.`
      : `${opening} with ${symbols}.`,
    reasons: [describeTargetAllocation(plan.target, context), describeEmployerMatch(plan)],
  };
  const title = `Starting with ${formatRequestAmount(request)}`;
  return buildPlanResult({ plan, wording, title, showsLaterFunds: true }, question, context);
}
