import { formatApproximateUsd, formatPct } from '@keelson/core/formatting/numbers';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal, sumDecimals } from '@keelson/core/math/decimal';
import { calculateCurrentAllocation, calculateDrift } from '@keelson/core/planning/allocation';
import { describeExclusions } from '@keelson/core/planning/financialPlan';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation, FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { type MoneyPlan, planMoney, planRebalancing } from '@keelson/core/planning/moneyPlan';
import { describeSaleGain } from '@keelson/core/planning/planSteps';
import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';
import type { Sale } from '@keelson/core/planning/sales';
import { calculateStressLoss, calculateWorstStressLoss } from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import {
  asksAboutTax,
  citeProfile,
  describeAssumptions,
  joinParagraphs,
  type PlanningContext,
} from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import { findTypedRequest, parseMoneyRequest } from '../mentions/moneyRequest';
import { buildPlanResult, formatRequestAmount } from '../money/planResult';
import { describeNeeds, describePlanRisk, listCashPayments } from '../money/planSentences';
import { describeCaveats } from '../money/suggestMoneyPlan';
import { formatSizeLimit } from '../trades/verdictSentences';
import { compareAllocations, describePrerequisite } from './suggestAllocation';

const NO_SALE_PATTERN =
  /\b(?:do(?:es)?n.?t|do not|not|without|never|no|avoid|won.?t|can.?t)\b.{0,16}\b(?:sell|tax)|\b(?:lot of|much) tax|\b(?:stop buying|avoid (?:that|it)|slowly|gradually|over time|new money)/i;
const MAX_NAMED_SYMBOL_COUNT = 3;

export function suggestRebalancing(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const { allocation, unclassifiedSymbols } = calculateCurrentAllocation(
    investor.portfolio.holdings,
  );
  if (!allocation) return answerWithoutHoldings(question, context);

  const target = calculateTargetAllocation(investor);
  const { needsRebalancing, overweightClass } = calculateDrift(allocation, target);
  if (needsRebalancing && NO_SALE_PATTERN.test(question.text))
    return answerWithoutSales(question, context);
  const plan = selectPlan(question, investor, needsRebalancing);
  const drift = needsRebalancing
    ? `You hold ${formatPct(allocation[overweightClass], 0)} in ${FUND_ROLE_PHRASES[overweightClass]}, against a target of ${formatPct(target[overweightClass], 0)}`
    : `Every part of your mix is within ${DRIFT_THRESHOLD_PCT} points of the target`;
  const verdict = needsRebalancing
    ? describeCorrection(plan)
    : 'You don’t need to rebalance right now.';
  const tax = describeTax(plan.sales);
  const leadsWithTax = tax && asksAboutTax(question.text);
  const text = joinParagraphs(
    [
      leadsWithTax ? `**${tax}** ${verdict}` : `**${verdict}**`,
      `${drift} for ${citeProfile(investor)}.`,
      describeRemainingConcentration(plan, investor) ||
        (needsRebalancing
          ? describeContributions(plan, investor)
          : 'Check again once or twice a year.'),
    ],
    [
      !leadsWithTax && tax,
      describeRiskChange(plan),
      describeExclusions(unclassifiedSymbols),
      describeAssumptions(investor),
    ],
  );
  const title = plan.request.amount.gt(0)
    ? `Rebalancing with ${formatRequestAmount(plan.request)}`
    : 'Your rebalancing plan';
  const firstFollowUp =
    plan.sales.length > 0 ? FOLLOW_UPS.capitalGainsLesson : FOLLOW_UPS.diversification;
  return buildPlanResult(
    { plan, text, title, followUps: [firstFollowUp, FOLLOW_UPS.onTrack] },
    question,
    context,
  );
}

/** With no amount typed, the plan nets to $0 unless contributions alone correct the drift. */
function selectPlan(
  question: RoutedQuestion,
  investor: Investor,
  needsRebalancing: boolean,
): MoneyPlan {
  const typedRequest = findTypedRequest(question);
  const request = typedRequest ?? { amount: new Decimal(0), cadence: 'once' };
  if (!needsRebalancing) return planMoney(investor, request);
  const plan = planRebalancing(investor, request);
  if (typedRequest || plan.sales.length > 0) return plan;
  const amount = new Decimal(investor.situation.monthly_contribution ?? 0);
  return planMoney(investor, { amount, cadence: 'monthly' });
}

function describeCorrection(plan: MoneyPlan): string {
  const { sales, purchases } = plan;
  const destinations = joinList(purchases.map(({ role }) => FUND_ROLE_PHRASES[role]));
  if (sales.length === 0) {
    return `No need to sell: send new money to ${destinations || 'what you are light on'}.`;
  }
  const opening = `Sell about ${formatApproximateUsd(sumAmounts(sales))}`;
  const needs = describeNeeds(listCashPayments(plan).map(({ need }) => need));
  if (!needs) return `${opening} and move it into ${destinations}.`;
  return destinations
    ? `${opening}, take care of your ${needs}, then buy ${destinations}.`
    : `${opening} and put it toward your ${needs}.`;
}

function describeContributions({ sales }: MoneyPlan, { situation }: Investor): string {
  if (sales.length === 0) return 'That closes the gap within a year, with no tax to pay.';
  return Number(situation.monthly_contribution) > 0
    ? 'I only sell what a year of your contributions can’t fix.'
    : 'Any new money you add first means less to sell.';
}

/** A mix that is on target can still rest on a few stocks. */
function describeRemainingConcentration(
  { sales }: MoneyPlan,
  investor: Investor,
): OptionalSentence {
  const symbols = listOversizedHoldings(investor)
    .filter((holding) => !sales.some((sale) => sale.holding === holding))
    .slice(0, MAX_NAMED_SYMBOL_COUNT)
    .map(({ symbol }) => symbol);
  return (
    symbols.length > 0 &&
    `${joinList(symbols)} would still be over your ${formatSizeLimit(investor)} limit for one holding.`
  );
}

export function describeTax(sales: readonly Sale[]): OptionalSentence {
  if (sales.length === 0) return null;
  const gains = sales.flatMap((sale) => sale.estimatedGain ?? []);
  const outcome =
    gains.length < sales.length
      ? 'I can’t total the taxable gain, since a cost is missing'
      : `Selling means ${describeSaleGain(sumDecimals(gains))}`;
  return `${outcome}; sales inside an IRA or 401(k) aren’t taxed.`;
}

/** Compares the same stress year before and after, and names the other one if it is then worse. */
function describeRiskChange(plan: MoneyPlan): string {
  if (plan.sales.length === 0) return describePlanRisk(plan);
  const [before, after] = [plan.currentValues, plan.resultingValues].map((classValues) =>
    formatApproximateUsd(Decimal.max(calculateStressLoss(classValues, 2008).loss, 0)),
  );
  const worst = calculateWorstStressLoss(plan.resultingValues);
  const ending =
    worst.year === 2008 || worst.loss.lte(0)
      ? ''
      : `; one like ${worst.year}, when bonds fell too, would cost ${formatApproximateUsd(worst.loss)}`;
  return `Your loss in a bad year like 2008 would go from about ${before} to ${after}${ending}.`;
}

function answerWithoutSales(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const request = parseMoneyRequest(question, investor);
  const plan = planMoney(investor, request);
  const { current, target } = compareAllocations(investor);
  const { overweightClass, underweightClass } = calculateDrift(current ?? target, target);
  const text = joinParagraphs(
    [
      `**You don’t have to sell: send new money and dividends to ${FUND_ROLE_PHRASES[underweightClass]}.**`,
      `That costs no tax, but it is slower, and meanwhile you hold more in ${FUND_ROLE_PHRASES[overweightClass]} than suits ${citeProfile(investor)}.`,
    ],
    [describePlanRisk(plan), describePrerequisite(investor)],
  );
  return buildPlanResult({ plan, text, showsLaterFunds: true }, question, context);
}

function answerWithoutHoldings(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const request = parseMoneyRequest(question, investor);
  const plan = planMoney(investor, request);
  const text = joinParagraphs(
    [
      '**There is nothing to rebalance yet.**',
      'I see no priced stocks, bonds or cash funds in [your portfolio](/portfolio).',
      `For ${citeProfile(investor)}, the mix to build toward is ${describeAllocation(plan.target)}.`,
    ],
    [describePlanRisk(plan), ...describeCaveats(request, question, investor)],
  );
  return buildPlanResult({ plan, text }, question, context);
}
