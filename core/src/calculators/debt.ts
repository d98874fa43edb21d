import type { CalculatorInputs } from '../api/calculators';
import { MONTHS_PER_YEAR } from '../math/timeUnits';
import { AMOUNT_TOLERANCE, convertYearsToMonths, MAX_MONTH_COUNT } from './growth';

type DebtInputs = Pick<CalculatorInputs, 'amount' | 'apr_pct' | 'monthly_amount'>;
type LoanInputs = Pick<CalculatorInputs, 'amount' | 'apr_pct' | 'years'>;

type DebtState = { balance: number; interestCharged: number };
type DebtPayoff = { monthCount: number; totalInterest: number };
type Loan = { monthlyPayment: number; totalInterest: number };

const LOWEST_MINIMUM_PAYMENT = 25;

export function calculateMonthlyInterest(balance: number, aprPct: number): number {
  return (balance * aprPct) / 100 / MONTHS_PER_YEAR;
}

/** The debt after each payment, indexed by month, until it is repaid or `MAX_MONTH_COUNT`. */
export function buildDebtSchedule({ amount, apr_pct, monthly_amount }: DebtInputs): DebtState[] {
  let state: DebtState = { balance: amount, interestCharged: 0 };
  const schedule = [state];
  while (state.balance > 0 && schedule.length <= MAX_MONTH_COUNT) {
    const interest = calculateMonthlyInterest(state.balance, apr_pct);
    const balance = state.balance + interest - monthly_amount;
    state = {
      balance: balance < AMOUNT_TOLERANCE ? 0 : balance,
      interestCharged: state.interestCharged + interest,
    };
    schedule.push(state);
  }
  return schedule;
}

/** Returns null when the payment does not repay the debt within `MAX_MONTH_COUNT`. */
export function calculateDebtPayoff(inputs: DebtInputs): DebtPayoff | null {
  const schedule = buildDebtSchedule(inputs);
  const finalState = schedule.at(-1);
  if (finalState?.balance !== 0) return null;
  return { monthCount: schedule.length - 1, totalInterest: finalState.interestCharged };
}

export function calculateLoan(inputs: LoanInputs): Loan {
  const monthlyPayment = inputs.amount / calculateLoanPrincipal({ ...inputs, monthly_amount: 1 });
  const totalPaid = monthlyPayment * convertYearsToMonths(inputs.years);
  return { monthlyPayment, totalInterest: Math.max(totalPaid - inputs.amount, 0) };
}

/** The principal that `monthly_amount` repays in `years`. */
export function calculateLoanPrincipal({
  monthly_amount,
  apr_pct,
  years,
}: Pick<CalculatorInputs, 'monthly_amount' | 'apr_pct' | 'years'>): number {
  const monthCount = convertYearsToMonths(years);
  const monthlyRate = calculateMonthlyInterest(1, apr_pct);
  if (monthlyRate === 0) return monthly_amount * monthCount;
  return (monthly_amount * -Math.expm1(-monthCount * Math.log1p(monthlyRate))) / monthlyRate;
}

/** The interest plus 1% of the balance, and at least $25, as most US cards require. */
export function calculateMinimumPayment(balance: number, aprPct: number): number {
  return Math.max(
    calculateMonthlyInterest(balance, aprPct) + balance / 100,
    LOWEST_MINIMUM_PAYMENT,
  );
}

/** The payment falls with the balance. It always repays principal, so the debt is always cleared. */
export function calculateMinimumPaymentPayoff({
  amount,
  apr_pct,
}: Omit<DebtInputs, 'monthly_amount'>): DebtPayoff {
  const payoff = { monthCount: 0, totalInterest: 0 };
  let balance = amount;
  while (balance >= AMOUNT_TOLERANCE) {
    const interest = calculateMonthlyInterest(balance, apr_pct);
    balance += interest - calculateMinimumPayment(balance, apr_pct);
    payoff.monthCount += 1;
    payoff.totalInterest += interest;
  }
  return payoff;
}
