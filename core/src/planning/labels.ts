import type { Goal } from '../api/profile';
import type { Debt, DebtType } from '../api/situation';

import { formatDecimal, formatExactPct, formatExactUsd, formatPct } from '../formatting/numbers';
import { formatCountWithNoun, joinList } from '../formatting/text';
import { Decimal } from '../math/decimal';
import { GOAL_LABELS, GOAL_PHRASES } from '../profile/labels';
import { type Allocation, getStockPct } from './allocation';
import type { FundRole } from './fundSelection';
import type { DatedGoal } from './goals';

export const DEBT_TYPE_LABELS: Record<DebtType, string> = {
  credit_card: 'Credit card',
  student_loan: 'Student loan',
  car_loan: 'Car loan',
  mortgage: 'Mortgage',
  other: 'Other debt',
};

/** Each completes "Pay off your …". */
export const DEBT_PHRASES: Record<DebtType, string> = {
  credit_card: 'card',
  student_loan: 'student loan',
  car_loan: 'car loan',
  mortgage: 'mortgage',
  other: 'debt',
};

export const FUND_ROLE_LABELS: Record<FundRole, string> = {
  us_stocks: 'US stocks',
  dividend_stocks: 'Dividend stocks',
  international_stocks: 'International stocks',
  bonds: 'Bonds',
  cash: 'Treasury bills',
};

/** Each completes "You are light on …". */
export const FUND_ROLE_PHRASES: Record<FundRole, string> = {
  ...FUND_ROLE_LABELS,
  dividend_stocks: 'dividend stocks',
  international_stocks: 'international stocks',
  bonds: 'bonds',
};

export const GOAL_TITLES: Record<Goal, string> = { ...GOAL_LABELS, other: 'Your other goal' };

/** `2.8`; rounded down, so that an incomplete fund never reads as complete. */
export function formatMonthsCovered(savings: Decimal, monthlyExpenses: Decimal): string {
  const monthCount = savings.div(monthlyExpenses).toDecimalPlaces(1, Decimal.ROUND_DOWN);
  return formatDecimal(monthCount, monthCount.isInteger() ? 0 : 1);
}

/** `2.8 months of spending` */
export function describeMonthsCovered(savings: Decimal, monthlyExpenses: Decimal): string {
  const monthCount = formatMonthsCovered(savings, monthlyExpenses);
  return `${monthCount} ${monthCount === '1' ? 'month' : 'months'} of spending`;
}

/** `$1,200 at 22% APR` */
export function describeDebtTerms(debt: Debt): string {
  return `${formatExactUsd(debt.balance)} at ${formatExactPct(debt.apr_pct)} APR`;
}

/** `a house in 6 years` */
export function describeDatedGoal(goal: Pick<DatedGoal, 'goal' | 'horizonYears'>): string {
  const preposition = goal.goal === 'growth' ? 'over' : 'in';
  return `${GOAL_PHRASES[goal.goal]} ${preposition} ${formatCountWithNoun(goal.horizonYears, 'year')}`;
}

/** `75% stocks and 25% bonds`; the displayed percentages sum to 100. */
export function describeAllocation(allocation: Allocation): string {
  const stockPct = Math.round(getStockPct(allocation));
  const bondPct = Math.round(getStockPct(allocation) + allocation.bonds) - stockPct;
  const parts = { stocks: stockPct, bonds: bondPct, cash: 100 - stockPct - bondPct };
  return joinList(
    Object.entries(parts)
      .filter(([, valuePct]) => valuePct > 0)
      .map(([name, valuePct]) => `${formatPct(valuePct, 0)} ${name}`),
  );
}
