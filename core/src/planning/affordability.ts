import type { Situation } from '../api/situation';
import { Decimal } from '../math/decimal';
import {
  calculateExcessSavings,
  countFundingMonths,
  getEmergencyFundMonthCount,
  listFundingNeeds,
  sumAmounts,
} from './fundingNeeds';
import type { Investor } from './investor';

/** How a single expense can be paid, from the least to the most costly for the plan. */
export type ExpenseFunding =
  | { source: 'spare_savings' | 'current_pay' | 'sale' | 'none' }
  | { source: 'future_pay'; monthCount: number; monthlyAmount: Decimal };

/** Saving up for longer than this is no better than selling investments. */
const MAX_PREFERRED_SAVING_MONTHS = 12;
const MAX_SAVING_MONTHS = 120;

/** Income less expenses; null when either is unknown. */
export function calculateMonthlySurplus(situation: Situation): Decimal | null {
  const { monthly_income, monthly_expenses } = situation;
  if (monthly_income === null || monthly_expenses === null) return null;
  return new Decimal(monthly_income).minus(monthly_expenses);
}

/** The part of the monthly surplus that the contribution leaves over; 0 when it is unknown. */
export function calculateUnassignedIncome(situation: Situation): Decimal {
  const surplus = calculateMonthlySurplus(situation);
  return Decimal.max(surplus?.minus(situation.monthly_contribution ?? 0) ?? 0, 0);
}

/** The savings left after a complete emergency fund and the high-interest debts. */
export function calculateSpareSavings(situation: Situation): Decimal {
  const excessSavings = calculateExcessSavings(situation, getEmergencyFundMonthCount(situation));
  return Decimal.max(excessSavings.minus(sumAmounts(listFundingNeeds(situation))), 0);
}

/** The funding needs come before any expense that this month's unassigned income does not cover. */
export function findExpenseFunding(
  { situation, portfolio }: Investor,
  amount: Decimal,
): ExpenseFunding {
  const shortfall = amount.minus(calculateSpareSavings(situation));
  if (shortfall.lte(0)) return { source: 'spare_savings' };
  if (shortfall.lte(calculateUnassignedIncome(situation))) return { source: 'current_pay' };

  const needs = listFundingNeeds(situation);
  const monthlyAmount = Decimal.max(
    calculateMonthlySurplus(situation) ?? situation.monthly_contribution ?? 0,
    0,
  );
  const monthCount =
    countFundingMonths([...needs, { kind: 'emergency_fund', amount: shortfall }], monthlyAmount) ??
    Infinity;
  const canSell = sumAmounts(needs).isZero() && shortfall.lte(portfolio.total_value);
  if (canSell && monthCount > MAX_PREFERRED_SAVING_MONTHS) return { source: 'sale' };
  return monthCount <= MAX_SAVING_MONTHS
    ? { source: 'future_pay', monthCount, monthlyAmount }
    : { source: 'none' };
}
