import { type CalculatorInputs, MAX_CALCULATOR_YEARS } from '../api/calculators';
import { calculatePercentageOf } from '../math/percent';
import { MONTHS_PER_YEAR } from '../math/timeUnits';
import { AMOUNT_TOLERANCE } from './growth';

/** `return_pct` is after inflation, so every result is in today's dollars. */
type WithdrawalInputs = Pick<CalculatorInputs, 'amount' | 'withdrawal_pct' | 'return_pct'>;

type Withdrawal = {
  yearlyIncome: number;
  monthlyIncome: number;
  /** The number of withdrawals paid in full; null when the balance outlasts the longest horizon. */
  fundedYearCount: number | null;
  /** Indexed by year, from 0 to `MAX_CALCULATOR_YEARS`. */
  balances: number[];
};

/** Each withdrawal is made at the start of its year. */
export function calculateWithdrawal({
  amount,
  withdrawal_pct,
  return_pct,
}: WithdrawalInputs): Withdrawal {
  const yearlyIncome = calculatePercentageOf(withdrawal_pct, amount);
  let balance = amount;
  const balances = [balance];
  for (let year = 1; year <= MAX_CALCULATOR_YEARS; year++) {
    balance = Math.max(balance - yearlyIncome, 0) * (1 + return_pct / 100);
    balances.push(balance);
  }
  const depletionYear = balances.findIndex((balance) => balance < yearlyIncome - AMOUNT_TOLERANCE);
  return {
    yearlyIncome,
    monthlyIncome: yearlyIncome / MONTHS_PER_YEAR,
    fundedYearCount: depletionYear === -1 ? null : depletionYear,
    balances,
  };
}

/** `ratePct` is a withdrawal rate or a yield, and must be positive. */
export function calculateRequiredBalance(yearlyIncome: number, ratePct: number): number {
  return (yearlyIncome * 100) / ratePct;
}
