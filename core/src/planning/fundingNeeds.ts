import type { Debt, Situation } from '../api/situation';
import { Decimal, type DecimalValue, sumDecimals } from '../math/decimal';
import { EMERGENCY_FUND_MONTHS, HIGH_INTEREST_APR_PCT, STARTER_FUND_MONTHS } from './thresholds';

const ASSUMED_EXPENSE_SHARE_OF_INCOME = 0.8;
const ASSUMED_MONTHLY_EXPENSES = 3000;
const MAX_FUNDING_MONTHS = 600;

/** Something that comes before investing. The match goes through payroll, so its `amount` is 0. */
export type FundingNeed =
  | { kind: 'starter_fund' | 'employer_match' | 'emergency_fund'; amount: Decimal }
  | { kind: 'high_interest_debt'; amount: Decimal; debt: Debt };

export type FundingPayment = { need: FundingNeed; amount: Decimal };

export type EmergencyFund = {
  savings: Decimal;
  /** An estimate when the situation gives none. */
  monthlyExpenses: Decimal;
  targetMonthCount: number;
};

/** Null when the savings are unknown; the planner then assumes that the fund is complete. */
export function getEmergencyFund(situation: Situation): EmergencyFund | null {
  if (situation.emergency_savings === null) return null;
  return {
    savings: new Decimal(situation.emergency_savings),
    monthlyExpenses: estimateMonthlyExpenses(situation),
    targetMonthCount: getEmergencyFundMonthCount(situation),
  };
}

export function getEmergencyFundMonthCount({ has_variable_income }: Situation): number {
  return EMERGENCY_FUND_MONTHS[has_variable_income ? 'variableIncome' : 'steadyIncome'];
}

export function estimateMonthlyExpenses({ monthly_expenses, monthly_income }: Situation): Decimal {
  if (monthly_expenses !== null) return new Decimal(monthly_expenses);
  const estimate = new Decimal(monthly_income ?? 0).times(ASSUMED_EXPENSE_SHARE_OF_INCOME).round();
  return estimate.gt(0) ? estimate : new Decimal(ASSUMED_MONTHLY_EXPENSES);
}

/** Debts with a balance, highest APR first. */
export function listOpenDebts({ debts }: Situation): Debt[] {
  return (debts ?? [])
    .filter((debt) => Number(debt.balance) > 0)
    .sort((first, second) => second.apr_pct - first.apr_pct);
}

export function listHighInterestDebts(situation: Situation): Debt[] {
  return listOpenDebts(situation).filter((debt) => debt.apr_pct >= HIGH_INTEREST_APR_PCT);
}

export function calculateYearlyInterest(balance: DecimalValue, aprPct: number): Decimal {
  return new Decimal(balance).times(aprPct).div(100);
}

/** The unmet needs, in the order in which money goes to them. */
export function listFundingNeeds(situation: Situation): FundingNeed[] {
  const fund = getEmergencyFund(situation);
  const calculateShortfall = (monthCount: number): Decimal =>
    Decimal.max(fund?.monthlyExpenses.times(monthCount).minus(fund.savings) ?? 0, 0);
  const starterShortfall = calculateShortfall(STARTER_FUND_MONTHS);
  const totalShortfall = calculateShortfall(getEmergencyFundMonthCount(situation));

  const needs: FundingNeed[] = [];
  if (starterShortfall.gt(0)) needs.push({ kind: 'starter_fund', amount: starterShortfall });
  if (situation.has_unclaimed_employer_match) {
    needs.push({ kind: 'employer_match', amount: new Decimal(0) });
  }
  for (const debt of listHighInterestDebts(situation)) {
    needs.push({ kind: 'high_interest_debt', amount: new Decimal(debt.balance), debt });
  }
  if (totalShortfall.gt(starterShortfall)) {
    needs.push({ kind: 'emergency_fund', amount: totalShortfall.minus(starterShortfall) });
  }
  return needs;
}

export function sumAmounts(items: readonly { amount: Decimal }[]): Decimal {
  return sumDecimals(items.map((item) => item.amount));
}

/** Pays `needs` in order from `budget`. The match takes none of it, so it is always included. */
export function payFundingNeeds(needs: readonly FundingNeed[], budget: Decimal): FundingPayment[] {
  let remainder = budget;
  return needs.flatMap((need) => {
    const amount = Decimal.min(need.amount, remainder);
    remainder = remainder.minus(amount);
    return amount.gt(0) || need.kind === 'employer_match' ? [{ need, amount }] : [];
  });
}

/** The savings above `monthCount` months of expenses; 0 when the savings are unknown. */
export function calculateExcessSavings(situation: Situation, monthCount: number): Decimal {
  const fund = getEmergencyFund(situation);
  return Decimal.max(fund?.savings.minus(fund.monthlyExpenses.times(monthCount)) ?? 0, 0);
}

/** Returns `situation` as it is once `payments`, which were planned for it, have been made. */
export function applyPayments(
  situation: Situation,
  payments: readonly FundingPayment[],
): Situation {
  const deposits = payments.filter(({ need }) => need.kind !== 'high_interest_debt');
  const repayDebt = (debt: Debt): Debt => {
    const repayments = payments.filter(({ need }) => 'debt' in need && need.debt === debt);
    return { ...debt, balance: new Decimal(debt.balance).minus(sumAmounts(repayments)).toFixed() };
  };
  return {
    ...situation,
    debts: situation.debts?.map(repayDebt) ?? null,
    has_unclaimed_employer_match: situation.has_unclaimed_employer_match === null ? null : false,
    emergency_savings:
      situation.emergency_savings &&
      sumAmounts(deposits).plus(situation.emergency_savings).toFixed(),
  };
}

/**
 * The months in which `monthlyBudget` meets all of `needs`; null when it never does. Debts accrue
 * interest while they wait, and no other payment is counted.
 */
export function countFundingMonths(
  needs: readonly FundingNeed[],
  monthlyBudget: Decimal,
): number | null {
  const balances = needs.map((need) => ({
    amount: need.amount.toNumber(),
    monthlyRate: need.kind === 'high_interest_debt' ? need.debt.apr_pct / 100 / 12 : 0,
  }));
  for (let monthCount = 0; monthCount <= MAX_FUNDING_MONTHS; monthCount += 1) {
    if (balances.every((balance) => balance.amount === 0)) return monthCount;
    let remainder = monthlyBudget.toNumber();
    for (const balance of balances) {
      const payment = Math.min(balance.amount, remainder);
      remainder -= payment;
      balance.amount = (balance.amount - payment) * (1 + balance.monthlyRate);
    }
  }
  return null;
}
