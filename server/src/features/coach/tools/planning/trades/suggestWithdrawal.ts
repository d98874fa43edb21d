import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { formatProportion } from '@keelson/core/funds/labels';
import { Decimal } from '@keelson/core/math/decimal';
import {
  calculateExcessSavings,
  getEmergencyFundMonthCount,
  sumAmounts,
} from '@keelson/core/planning/fundingNeeds';
import { planMoney, planWithdrawal } from '@keelson/core/planning/moneyPlan';
import type { Sale } from '@keelson/core/planning/sales';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { compareAllocations, describePortfolioRisk } from '../allocation/suggestAllocation';
import { describeTax } from '../allocation/suggestRebalancing';
import {
  citeProfile,
  joinParagraphs,
  listQuestionChain,
  type PlanningContext,
} from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import { classifyAmounts } from '../mentions/amountRoles';
import { buildPlanResult } from '../money/planResult';
import { buildEmergencyFundResult } from '../money/suggestEmergencyFund';

const EXAMPLE_AMOUNT = 1000;
const MAX_NAMED_SALE_COUNT = 3;

/** Answers "I need $10,000, what should I sell?": spare savings first, then sales. */
export function suggestWithdrawal(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult | Promise<ToolResult> {
  const { investor } = context;
  const { situation, portfolio } = investor;
  const typedAmount = findNeededAmount(question);
  const amount = new Decimal(typedAmount ?? EXAMPLE_AMOUNT);
  const monthCount = getEmergencyFundMonthCount(situation);
  const cashAmount = Decimal.min(calculateExcessSavings(situation, monthCount), typedAmount ?? 0);
  const sales = planWithdrawal(investor, amount.minus(cashAmount));
  const shortfall = amount.minus(cashAmount).minus(portfolio.total_value);

  const text = joinParagraphs(
    [
      shortfall.gt(0)
        ? `**I see ${formatApproximateUsd(amount.minus(shortfall))} in spare savings and holdings, short of the ${formatExactUsd(amount)} you need.** If it can’t wait, ask for a payment plan before you borrow.`
        : `**${describeSources(cashAmount, sales)}**`,
      Number(situation.emergency_savings) > 0 &&
        'I leave your emergency fund alone; use it first if this is an emergency.',
      sales.length > 0
        ? `That sale is ${formatProportion(sumAmounts(sales).times(100).div(portfolio.total_value).toNumber())} of your portfolio, taken from what is furthest over the target for ${citeProfile(investor)}.`
        : `Afterward, return to the plan for ${citeProfile(investor)}.`,
    ],
    [
      describeTax(sales),
      describePortfolioRisk(compareAllocations(investor)),
      typedAmount === undefined && `The ${formatExactUsd(amount)} is only an example.`,
    ],
  );
  if (sales.length === 0) return buildEmergencyFundResult(text, question, context);
  const plan = planMoney(investor, { amount: sumAmounts(sales).neg(), cadence: 'once' }, sales);
  const title = `Raising ${formatExactUsd(amount)}`;
  const followUps = [FOLLOW_UPS.capitalGainsLesson, FOLLOW_UPS.onTrack];
  return buildPlanResult({ plan, text, title, followUps }, question, context);
}

/** `about $10,000 of NVDA and AAPL` */
export function describeSales(sales: readonly Sale[]): string {
  const symbols = sales.map(({ holding }) => holding.symbol);
  const subject = symbols.length > MAX_NAMED_SALE_COUNT ? 'the holdings below' : joinList(symbols);
  return `about ${formatApproximateUsd(sumAmounts(sales))} of ${subject}`;
}

function findNeededAmount(question: RoutedQuestion): number | undefined {
  return listQuestionChain(question)
    .flatMap(classifyAmounts)
    .find(({ role, value }) => (role === 'subject' || role === 'goal_target') && value > 0)?.value;
}

function describeSources(cashAmount: Decimal, sales: readonly Sale[]): string {
  if (sales.length === 0) return 'Take it from your savings: you don’t need to sell anything.';
  return cashAmount.gt(0)
    ? `Take ${formatExactUsd(cashAmount)} from savings, and sell ${describeSales(sales)}.`
    : `To raise it, you would sell ${describeSales(sales)}.`;
}
