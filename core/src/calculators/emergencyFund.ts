import type { CalculatorInputs } from '../api/calculators';
import { calculateMonthsToTarget } from './growth';

type EmergencyFundInputs = Pick<
  CalculatorInputs,
  'monthly_expenses' | 'coverage_months' | 'amount' | 'monthly_amount'
>;

type EmergencyFund = {
  targetAmount: number;
  shortfall: number;
  /** The months of expenses that `amount` covers; null when there are no expenses. */
  coveredMonths: number | null;
  /** Null when `monthly_amount` does not close the shortfall. */
  monthsToTarget: number | null;
};

export function calculateEmergencyFund(inputs: EmergencyFundInputs): EmergencyFund {
  const { monthly_expenses, coverage_months, amount } = inputs;
  const targetAmount = monthly_expenses * coverage_months;
  return {
    targetAmount,
    shortfall: Math.max(targetAmount - amount, 0),
    coveredMonths: monthly_expenses > 0 ? amount / monthly_expenses : null,
    monthsToTarget: calculateMonthsToTarget({
      ...inputs,
      target_amount: targetAmount,
      return_pct: 0,
      compounds_per_year: 1,
    }),
  };
}
