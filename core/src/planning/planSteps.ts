import type { PlanStep } from '../api/coach-cards/planningCards';
import type { Debt, Situation } from '../api/situation';
import { formatApproximateUsd, formatExactPct, formatExactUsd } from '../formatting/numbers';
import { formatShareCount } from '../formatting/text';
import { Decimal } from '../math/decimal';
import {
  calculateYearlyInterest,
  estimateMonthlyExpenses,
  type FundingPayment,
} from './fundingNeeds';
import { DEBT_PHRASES, describeMonthsCovered, FUND_ROLE_LABELS } from './labels';
import type { MoneyPlan } from './moneyPlan';
import type { Purchase } from './purchases';
import type { Sale } from './sales';

const EMPLOYER_MATCH_STEP: PlanStep = {
  action: 'claim_employer_match',
  amount: null,
  title: 'Claim your employer match',
  detail: 'Raise your payroll contribution to get all of it',
};

/** The steps of `plan` in the order in which to take them. `quotes` may omit any symbol. */
export function listPlanSteps(
  plan: MoneyPlan,
  situation: Situation,
  quotes: ReadonlyMap<string, { price: string }>,
): PlanStep[] {
  return [
    ...plan.sales.map(buildSaleStep),
    ...listPaymentSteps(plan.payments, situation),
    ...plan.purchases.map((purchase) =>
      buildPurchaseStep(purchase, quotes.get(purchase.fund.symbol)?.price ?? null),
    ),
  ];
}

export function describeSaleGain(estimatedGain: Decimal | null): string {
  if (estimatedGain === null) return 'taxable gain unknown without its cost';
  return estimatedGain.lt(0)
    ? `a loss of about ${formatApproximateUsd(estimatedGain.neg())}, so no tax`
    : `about ${formatApproximateUsd(estimatedGain)} of taxable gain`;
}

function listPaymentSteps(payments: readonly FundingPayment[], situation: Situation): PlanStep[] {
  const steps: PlanStep[] = [];
  let savings = new Decimal(situation.emergency_savings ?? 0);
  for (const { need, amount } of payments) {
    if (need.kind === 'employer_match') {
      steps.push(EMPLOYER_MATCH_STEP);
    } else if (need.kind === 'high_interest_debt') {
      steps.push(buildDebtStep(need.debt, amount));
    } else {
      savings = savings.plus(amount);
      // With nothing between them, the first month and the rest of the fund are one deposit.
      const mergedAmount = steps.at(-1)?.action === 'save_cash' ? steps.pop()?.amount : 0;
      steps.push(buildSavingsStep(amount.plus(mergedAmount ?? 0), savings, situation));
    }
  }
  return steps;
}

function buildSavingsStep(amount: Decimal, newSavings: Decimal, situation: Situation): PlanStep {
  const monthlyExpenses = estimateMonthlyExpenses(situation);
  return {
    action: 'save_cash',
    amount: amount.toFixed(),
    title: newSavings.eq(amount) ? 'Start emergency savings' : 'Top up emergency savings',
    detail: newSavings.lt(monthlyExpenses)
      ? `${formatExactUsd(monthlyExpenses.minus(newSavings))} more covers a month of spending`
      : `Takes you to ${describeMonthsCovered(newSavings, monthlyExpenses)}`,
  };
}

function buildDebtStep(debt: Debt, amount: Decimal): PlanStep {
  const savedInterest = formatApproximateUsd(calculateYearlyInterest(amount, debt.apr_pct));
  return {
    action: 'repay_debt',
    amount: amount.toFixed(),
    title: `Pay ${amount.gte(debt.balance) ? 'off' : 'down'} your ${DEBT_PHRASES[debt.type]}`,
    detail: `At ${formatExactPct(debt.apr_pct)} APR this saves ${savedInterest} a year`,
  };
}

function buildPurchaseStep(purchase: Purchase, price: string | null): PlanStep {
  const { role, fund, alternative, amount } = purchase;
  const shareCount = estimateShareCount(amount, price);
  return {
    action: 'buy',
    amount: amount.toFixed(),
    title: `Buy ${fund.symbol}`,
    detail: `${FUND_ROLE_LABELS[role]} · ${shareCount ? `about ${formatShareCount(shareCount)}` : 'no price right now'}`,
    symbol: fund.symbol,
    price,
    share_count: shareCount,
    expense_ratio_pct: fund.expenseRatioPct,
    alternative_symbol: alternative.symbol,
  };
}

function buildSaleStep({ holding, amount, estimatedGain }: Sale): PlanStep {
  const isWholePosition = new Decimal(holding.value ?? 0).minus(amount).lt('0.01');
  const shareCount = isWholePosition ? holding.quantity : estimateShareCount(amount, holding.price);
  return {
    action: 'sell',
    amount: amount.toFixed(),
    title: `Sell ${isWholePosition ? 'all' : 'some'} ${holding.symbol}`,
    detail: `${formatShareCount(shareCount ?? '0')} · ${describeSaleGain(estimatedGain)}`,
    symbol: holding.symbol,
    price: holding.price,
    share_count: shareCount,
    estimated_gain: estimatedGain?.toFixed(2) ?? null,
  };
}

/** Three significant digits, but never coarser than whole shares. */
export function estimateShareCount(amount: Decimal, price: string | null): string | null {
  if (price === null || Number(price) <= 0) return null;
  const shareCount = amount.div(price);
  const rounded = shareCount.lt(100) ? shareCount.toSignificantDigits(3) : shareCount.round();
  return rounded.toDecimalPlaces(6).toFixed();
}
