import { formatApproximateUsd, formatPct } from '@keelson/core/formatting/numbers';
import {
  formatCountWithNoun,
  joinList,
  type OptionalSentence,
} from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import { calculateCurrentAllocation, calculateDrift } from '@keelson/core/planning/allocation';
import { describeExclusions } from '@keelson/core/planning/financialPlan';
import { listFundingNeeds, sumAmounts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import {
  type MoneyPlan,
  NO_NEW_MONEY,
  planMoney,
  planRebalancing,
} from '@keelson/core/planning/moneyPlan';
import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import { findTypedRequest, getDefaultRequest, parseMoneyRequest } from '../mentions/moneyRequest';
import { buildPlanResult, formatRequestAmount, type PlanWording } from '../money/planResult';
import { describeTargetAllocation, listCashPayments } from '../money/planSentences';
import type { PlanningContext } from '../planningContext';
import { describeSales, describeTaxableGain, SHELTERED_SALE_DETAIL } from '../trades/saleSentences';
import { formatSizeLimit } from '../trades/verdictSentences';
import { type Detail, DURATION_QUESTION_PATTERN, findAskedDetail } from '../wording/askedDetails';
import { citeProfile } from '../wording/composeSuggestion';
import { describeNeeds, describePrerequisite } from '../wording/situationSentences';
import { compareAllocations, describePortfolioRisk } from './allocationComparison';

const NO_SALE_PATTERN =
  /\b(?:do(?:es)?n.?t|do not|not|without|never|no|zero|avoid|won.?t|can.?t|refuse)\b.{0,16}\b(?:sell|tax|gain)|\b(?:stop (?:buying|adding)|slow(?:ly)?|gradually|over time|tax[- ]free|dilute|(?:new|fresh|monthly) (?:money|cash)|deposits|contributions)\b/i;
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
    return suggestRebalancingWithoutSales(question, context);
  const plan = selectPlan(question, investor, needsRebalancing);
  const hasSales = plan.sales.length > 0;
  const details = hasSales ? listSaleDetails(plan) : [];
  const drift = needsRebalancing
    ? `You hold ${formatPct(allocation[overweightClass], 0)} in ${FUND_ROLE_PHRASES[overweightClass]}, and ${formatPct(target[overweightClass], 0)} suits`
    : `Every part of your mix is within ${DRIFT_THRESHOLD_PCT} points of what suits`;
  const wording: PlanWording = {
    headline: needsRebalancing
      ? describeCorrection(plan)
      : 'You don’t need to rebalance right now.',
    reasons: [`${drift} ${citeProfile(context)}.`, describeRemainingConcentration(plan, investor)],
    details,
    notes: [
      !findAskedDetail(question.text, details) && describeTaxableGain(plan.sales),
      describeExclusions(unclassifiedSymbols),
    ],
  };
  const title = plan.request.amount.gt(0)
    ? `Rebalancing with ${formatRequestAmount(plan.request)}`
    : 'Your rebalancing plan';
  const followUps = hasSales
    ? [FOLLOW_UPS.saleTax, FOLLOW_UPS.rebalanceWithoutSales]
    : [FOLLOW_UPS.diversification, FOLLOW_UPS.onTrack];
  return buildPlanResult({ plan, wording, title, followUps }, question, context);
}

export function suggestRebalancingWithoutSales(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const plan = planMoney(investor, parseMoneyRequest(question, investor));
  const { current, target } = compareAllocations(investor);
  const { underweightClass } = calculateDrift(current ?? target, target);
  const pace = describeDilutionPace(investor);
  const wording: PlanWording = {
    headline: `You don’t have to sell: send new money and dividends to ${FUND_ROLE_PHRASES[underweightClass]}.`,
    reasons: ['That costs no tax, but it is slower.', pace],
    details: [[DURATION_QUESTION_PATTERN, pace]],
    risk: describePortfolioRisk(investor),
    notes: [describePrerequisite(context)],
  };
  return buildPlanResult({ plan, wording, showsLaterFunds: true }, question, context);
}

function answerWithoutHoldings(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const plan = planMoney(context.investor, parseMoneyRequest(question, context.investor));
  const wording: PlanWording = {
    headline: 'There is nothing to rebalance yet.',
    reasons: [
      'I see no priced stocks, bonds or cash funds in [your portfolio](/portfolio).',
      describeTargetAllocation(plan.target, context),
    ],
  };
  return buildPlanResult({ plan, wording }, question, context);
}

/** With no amount typed, the plan nets to $0 unless contributions alone correct the drift. */
function selectPlan(
  question: RoutedQuestion,
  investor: Investor,
  needsRebalancing: boolean,
): MoneyPlan {
  const typedRequest = findTypedRequest(question);
  const request = typedRequest ?? NO_NEW_MONEY;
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

function listSaleDetails({ sales }: MoneyPlan): Detail[] {
  return [
    SHELTERED_SALE_DETAIL,
    [
      /\bwhich\b|\bwhat (?:exactly|goes|gets|would i sell)|\blists?\b/i,
      `I would sell ${joinList(sales.map(({ holding }) => holding.symbol))}.`,
      'The amounts are below, largest first.',
    ],
    [
      /\b(?:smallest|minimum|most important|step one|first|one (?:move|purchase)|half|halve|halfway|years|stages)\b/i,
      `Start with the sale that matters most: ${describeSales(sales.slice(0, 1))}.`,
      'The rest can follow in stages, which also spreads the tax over several years.',
    ],
    [
      /\b(?:urgent|ignore|necessary|emergency|worth)\b/i,
      'It isn’t urgent, but I would start this year.',
      'Until you do, you carry more risk than your goal needs.',
    ],
    [
      /\b(?:keep|leave|skip)\b.*\b(?:alone|one|part|other)\b/i,
      'You can skip any one sale, and the others still help.',
      'New money can close what is left of the gap.',
    ],
  ];
}

/** How long contributions alone take to bring the most overweight class within the threshold. */
function describeDilutionPace(investor: Investor): OptionalSentence {
  const { current, target, stressedValue } = compareAllocations(investor);
  const request = getDefaultRequest(investor);
  if (!current || request.cadence !== 'monthly') return null;
  const { needsRebalancing, overweightClass } = calculateDrift(current, target);
  const growthFactor = current[overweightClass] / (target[overweightClass] + DRIFT_THRESHOLD_PCT);
  const newMoney = stressedValue
    .times(growthFactor - 1)
    .plus(sumAmounts(listFundingNeeds(investor.situation)));
  const yearCount = newMoney.div(request.amount.times(12)).ceil().toNumber();
  return (
    needsRebalancing &&
    `With ${formatRequestAmount(request)} alone, it takes up to ${formatCountWithNoun(Math.max(yearCount, 1), 'year')} to get near your target.`
  );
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
