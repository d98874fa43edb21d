import type { CalculatorId, CalculatorInputs } from '../api/calculators';
import { MONTHS_PER_YEAR } from '../math/timeUnits';
import { RETURN_ASSUMPTIONS } from '../planning/returnAssumptions';
import {
  ASSUMED_APR_PCT,
  EMERGENCY_FUND_MONTHS,
  WITHDRAWAL_RATE_PCT,
} from '../planning/thresholds';

export const INDEX_FUND_FEE_PCT = 0.03;

type CatalogEntry = {
  title: string;
  description: string;
  lessonSlug: string;
  defaultInputs: Partial<CalculatorInputs>;
};

export const COMMON_DEFAULT_INPUTS: CalculatorInputs = {
  amount: 0,
  monthly_amount: 0,
  target_amount: 0,
  monthly_expenses: 0,
  return_pct: 7,
  apr_pct: 0,
  inflation_pct: RETURN_ASSUMPTIONS.inflationPct,
  withdrawal_pct: WITHDRAWAL_RATE_PCT.standardRetirement,
  fee_pct: 1,
  comparison_fee_pct: INDEX_FUND_FEE_PCT,
  years: 30,
  coverage_months: EMERGENCY_FUND_MONTHS.steadyIncome,
  compounds_per_year: MONTHS_PER_YEAR,
};

export const CALCULATOR_CATALOG: Record<CalculatorId, CatalogEntry> = {
  compound_growth: {
    title: 'Compound growth',
    description: 'What steady investing could become',
    lessonSlug: 'compound-interest',
    defaultInputs: { monthly_amount: 200 },
  },
  savings_target: {
    title: 'Savings goal',
    description: 'What to set aside each month',
    lessonSlug: 'time-horizon',
    defaultInputs: { target_amount: 30_000, return_pct: 3, years: 5 },
  },
  debt_payoff: {
    title: 'Debt payoff',
    description: 'When you could be debt-free',
    lessonSlug: 'debt-payoff-methods',
    defaultInputs: { amount: 5_000, apr_pct: 22, monthly_amount: 200 },
  },
  loan_payment: {
    title: 'Loan payment',
    description: 'What a mortgage or loan costs',
    lessonSlug: 'mortgages',
    defaultInputs: { amount: 300_000, apr_pct: ASSUMED_APR_PCT.mortgage },
  },
  fee_drag: {
    title: 'Cost of fees',
    description: 'How a small fee adds up',
    lessonSlug: 'investment-fees',
    defaultInputs: { amount: 10_000 },
  },
  inflation: {
    title: 'Inflation',
    description: 'What your cash will buy later',
    lessonSlug: 'inflation',
    defaultInputs: { amount: 10_000, years: 20 },
  },
  emergency_fund: {
    title: 'Emergency fund',
    description: 'How big a cushion you need',
    lessonSlug: 'emergency-fund',
    defaultInputs: { monthly_expenses: 3_000, amount: 1_500, monthly_amount: 300 },
  },
  safe_withdrawal: {
    title: 'Retirement income',
    description: 'What your savings could pay you',
    lessonSlug: 'safe-withdrawal-rate',
    defaultInputs: { amount: 1_000_000, return_pct: 2 },
  },
};

export function resolveCalculatorInputs(
  calculator: CalculatorId,
  inputs: Partial<CalculatorInputs> = {},
): CalculatorInputs {
  return { ...COMMON_DEFAULT_INPUTS, ...CALCULATOR_CATALOG[calculator].defaultInputs, ...inputs };
}
