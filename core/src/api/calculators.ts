import * as z from 'zod';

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
