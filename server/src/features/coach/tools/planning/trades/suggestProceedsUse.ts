import { NO_NEW_MONEY, planMoney } from '@keelson/core/planning/moneyPlan';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { buildPlanResult, type PlanWording } from '../money/planResult';
import { describePlanHeadline } from '../money/planSentences';
import type { PlanningContext } from '../planningContext';
import { listSalesInProgress } from './discussedSales';
import { describeSales } from './saleSentences';

/** Answers "where would that money go?"; null unless `question` follows a question about a sale. */
export function suggestProceedsUse(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> | null {
  const sales = listSalesInProgress(question, context);
  const isForSpending = parseMoneyRequest(question, context.investor).earmark !== undefined;
  if (sales.length === 0 || isForSpending) return null;

  const plan = planMoney(context.investor, NO_NEW_MONEY, sales);
  const wording: PlanWording = {
    headline: describePlanHeadline(plan, 'the proceeds'),
    reasons: [`That is if you sell ${describeSales(sales)}; set aside any tax first.`],
  };
  return buildPlanResult({ plan, wording, title: 'Where the proceeds go' }, question, context);
}
