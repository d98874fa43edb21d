import type {
  CalculatorId,
  CalculatorInputName,
  CalculatorInputs,
} from '@keelson/core/api/calculators';

import type { CalculatorOutput } from './calculatorOutput';
import { presentEmergencyFund, presentInflation } from './cashPresenters';
import { presentDebtPayoff, presentLoan } from './debtPresenters';
import {
  presentFeeDrag,
  presentGrowth,
  presentSavingsTarget,
  presentWithdrawal,
} from './investingPresenters';

export type SliderDefinition = {
  name: CalculatorInputName;
  label: string;
  /** The slider's usual span. A typed value may lie outside it. */
  range: [min: number, max: number, step: number];
  /** A glossary name. */
  term?: string;
};

type CalculatorView = {
  sliders: SliderDefinition[];
  presentOutput: (inputs: CalculatorInputs) => CalculatorOutput;
};

const CONTRIBUTION: SliderDefinition = {
  name: 'monthly_amount',
  label: 'Each month',
  range: [0, 2_000, 25],
};
const RETURN: SliderDefinition = {
  name: 'return_pct',
  label: 'Yearly return',
  range: [0, 12, 0.5],
};
const TIME: SliderDefinition = { name: 'years', label: 'Time', range: [1, 50, 1] };

export const CALCULATOR_VIEWS: Record<CalculatorId, CalculatorView> = {
  compound_growth: {
    presentOutput: presentGrowth,
    sliders: [
      { name: 'amount', label: 'Starting amount', range: [0, 100_000, 1_000] },
      CONTRIBUTION,
      RETURN,
      TIME,
    ],
  },
  savings_target: {
    presentOutput: presentSavingsTarget,
    sliders: [
      { name: 'target_amount', label: 'Goal', range: [1_000, 150_000, 1_000] },
      { name: 'amount', label: 'Saved so far', range: [0, 50_000, 500] },
      { ...TIME, range: [1, 30, 1] },
      RETURN,
    ],
  },
  debt_payoff: {
    presentOutput: presentDebtPayoff,
    sliders: [
      { name: 'monthly_amount', label: 'Monthly payment', range: [10, 1_000, 10] },
      { name: 'amount', label: 'Balance', range: [250, 25_000, 250] },
      { name: 'apr_pct', label: 'APR', range: [0, 36, 0.5], term: 'APR' },
    ],
  },
  loan_payment: {
    presentOutput: presentLoan,
    sliders: [
      { name: 'amount', label: 'Loan amount', range: [5_000, 750_000, 5_000] },
      { name: 'apr_pct', label: 'Interest rate', range: [0, 15, 0.25] },
      { name: 'years', label: 'Time to repay', range: [1, 40, 1] },
    ],
  },
  fee_drag: {
    presentOutput: presentFeeDrag,
    sliders: [
      { name: 'fee_pct', label: 'Yearly fee', range: [0, 2.5, 0.05], term: 'Expense ratio' },
      { name: 'amount', label: 'Amount invested', range: [0, 250_000, 2_500] },
      CONTRIBUTION,
      RETURN,
      TIME,
    ],
  },
  inflation: {
    presentOutput: presentInflation,
    sliders: [
      { name: 'amount', label: 'Amount today', range: [1_000, 100_000, 1_000] },
      { name: 'inflation_pct', label: 'Yearly inflation', range: [0, 10, 0.25], term: 'Inflation' },
      TIME,
    ],
  },
  emergency_fund: {
    presentOutput: presentEmergencyFund,
    sliders: [
      { name: 'monthly_expenses', label: 'Monthly spending', range: [500, 10_000, 100] },
      { name: 'coverage_months', label: 'Months to cover', range: [1, 12, 1] },
      { name: 'amount', label: 'Saved so far', range: [0, 30_000, 250] },
      { ...CONTRIBUTION, label: 'Saving each month' },
    ],
  },
  safe_withdrawal: {
    presentOutput: presentWithdrawal,
    sliders: [
      { name: 'amount', label: 'Retirement savings', range: [25_000, 3_000_000, 25_000] },
      {
        name: 'withdrawal_pct',
        label: 'Withdrawal rate',
        range: [2, 10, 0.25],
        term: 'Safe withdrawal rate',
      },
      { name: 'return_pct', label: 'Return after inflation', range: [0, 7, 0.25] },
    ],
  },
};
