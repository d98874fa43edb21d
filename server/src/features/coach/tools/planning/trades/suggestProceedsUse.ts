import { Decimal } from '@keelson/core/math/decimal';
import type { Investor } from '@keelson/core/planning/investor';
import { NO_NEW_MONEY, planMoney, planRebalancing } from '@keelson/core/planning/moneyPlan';
import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';
import { createSale, type Sale } from '@keelson/core/planning/sales';
import { assessSale } from '@keelson/core/planning/suitability';

import type { RoutedQuestion } from '../../../understanding/question';
import { findLastRequest } from '../../../understanding/routeSubjects';
import type { ToolResult } from '../../tool';
import { describeAssumptions, joinParagraphs, type PlanningContext } from '../answerParts';
import { buildPlanResult } from '../money/planResult';
import { describePlanFit, describePlanHeadline, describePlanRisk } from '../money/planSentences';
import { describeSales } from './suggestWithdrawal';

/** Answers "where would that money go?"; null unless `question` follows a question about a sale. */
export function suggestProceedsUse(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> | null {
  const { investor } = context;
  const request = question.previous && findLastRequest(question.previous);
  const sales =
    request && question.amounts.length === 0 ? listDiscussedSales(request, investor) : [];
  if (sales.length === 0) return null;

  const plan = planMoney(investor, NO_NEW_MONEY, sales);
  const text = joinParagraphs(
    [
      `**${describePlanHeadline(plan, 'the proceeds')}**`,
      `That is if you sell ${describeSales(sales)}; set aside any tax first.`,
      describePlanFit(plan, investor),
    ],
    [describePlanRisk(plan), describeAssumptions(investor)],
  );
  return buildPlanResult({ plan, text, title: 'Where the proceeds go' }, question, context);
}

/** A holding that the plan gives no reason to sell is taken to be sold whole. */
function listDiscussedSales({ topic, symbols }: RoutedQuestion, investor: Investor): Sale[] {
  if (topic === 'rebalance' || topic === 'reduce_risk')
    return planRebalancing(investor, NO_NEW_MONEY).sales;
  const holding =
    symbols.length > 0
      ? investor.portfolio.holdings.find(({ symbol }) => symbol === symbols[0])
      : listOversizedHoldings(investor)[0];
  if (topic !== 'sell_security' || !holding?.value) return [];
  const suitability = assessSale(investor, holding);
  return [
    suitability.verdict === 'reduce'
      ? suitability.sale
      : createSale(holding, new Decimal(holding.value)),
  ];
}
