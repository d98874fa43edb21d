import * as z from 'zod';

import { MAX_AMOUNT, MAX_APR_PCT } from './situation';

export const CALCULATOR_IDS = [
  'compound_growth',
  'savings_target',
  'debt_payoff',
  'loan_payment',
  'fee_drag',
  'inflation',
  'emergency_fund',
  'safe_withdrawal',
] as const;
export const calculatorIdSchema = z.enum(CALCULATOR_IDS);
export type CalculatorId = z.infer<typeof calculatorIdSchema>;

export const MAX_CALCULATOR_YEARS = 100;

const amountSchema = z
  .number('Enter a number')
  .min(0, 'Enter $0 or more')
  .max(MAX_AMOUNT, 'Enter $1 billion or less');

function createRangeSchema(minimum: number, maximum: number, message: string): z.ZodNumber {
  return z.number('Enter a number').min(minimum, message).max(maximum, message);
}

const feeSchema = createRangeSchema(0, 20, 'Enter a fee of 0% to 20%');

/** Every input of every calculator. A projection is an estimate, so its amounts are floats. */
export const calculatorInputsSchema = z.object({
  /** The starting balance, the debt or the price. */
  amount: amountSchema,
  /** The contribution or the payment. */
  monthly_amount: amountSchema,
  target_amount: amountSchema,
  monthly_expenses: amountSchema,
  return_pct: createRangeSchema(-50, 100, 'Enter a return of −50% to 100%'),
  apr_pct: createRangeSchema(0, MAX_APR_PCT, 'Enter a rate of 0% to 1,000%'),
  inflation_pct: createRangeSchema(0, 100, 'Enter inflation of 0% to 100%'),
  withdrawal_pct: createRangeSchema(0.01, 100, 'Enter a withdrawal rate of 0.01% to 100%'),
  fee_pct: feeSchema,
  comparison_fee_pct: feeSchema,
  years: createRangeSchema(1 / 12, MAX_CALCULATOR_YEARS, 'Enter a time of 1 month to 100 years'),
  coverage_months: createRangeSchema(1, 60, 'Enter 1 to 60 months'),
  compounds_per_year: z.int().min(1).max(365),
});
export type CalculatorInputs = z.infer<typeof calculatorInputsSchema>;
export type CalculatorInputName = keyof CalculatorInputs;
