import type { RiskBand } from '../api/profile';
import { calculateRequiredBalance } from '../calculators/withdrawal';
import { Decimal, type DecimalValue } from '../math/decimal';
import { getGoalAllocation } from './allocationTables';
import { calculateDepletionProbabilityPct } from './simulation';
import { STANDARD_RETIREMENT_YEARS, WITHDRAWAL_RATE_PCT } from './thresholds';

/** Savings are planned to last until this age. */
const PLANNING_AGE = 95;

export type WithdrawalRule = { ratePct: number; yearCount: number };

/** `retirementAge` is null when the birth year is unknown. */
export function getWithdrawalRule(retirementAge: number | null): WithdrawalRule {
  const yearCount = retirementAge === null ? 0 : PLANNING_AGE - retirementAge;
  return yearCount > STANDARD_RETIREMENT_YEARS
    ? { ratePct: WITHDRAWAL_RATE_PCT.longRetirement, yearCount }
    : { ratePct: WITHDRAWAL_RATE_PCT.standardRetirement, yearCount: STANDARD_RETIREMENT_YEARS };
}

/** The savings that cover `monthlyExpenses` with no pension, to two significant digits. */
export function estimateRetirementTarget(
  monthlyExpenses: DecimalValue,
  rule: WithdrawalRule,
): Decimal {
  const balance = calculateRequiredBalance(12 * Number(monthlyExpenses), rule.ratePct);
  return new Decimal(balance).toSignificantDigits(2);
}

export function calculateRetirementDepletionPct(riskBand: RiskBand, rule: WithdrawalRule): number {
  const allocation = getGoalAllocation('retirement', 0, riskBand);
  return calculateDepletionProbabilityPct(allocation, rule.ratePct, rule.yearCount);
}
