import type { CalculatorInputs } from '@keelson/core/api/calculators';
import {
  formatAmount,
  formatMonthCount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import {
  buildDebtSchedule,
  calculateDebtPayoff,
  calculateLoan,
  calculateMonthlyInterest,
} from '@keelson/core/calculators/debt';
import { convertYearsToMonths } from '@keelson/core/calculators/growth';
import { formatExactUsd } from '@keelson/core/formatting/numbers';

import { colors } from '@/theme/tokens';

import { createTimelineBars, type CalculatorOutput } from './calculatorOutput';

const UNPAID_CHART_MONTH_COUNT = 60;
const DEBT_ASSUMPTIONS = 'A fixed rate and payment, with no new charges.';

const REPAYMENT_SERIES = [
  { label: 'Repaid', color: colors.primary },
  { label: 'Interest', color: colors.warning },
];

export function presentDebtPayoff(inputs: CalculatorInputs): CalculatorOutput {
  const payoff = calculateDebtPayoff(inputs);
  if (!payoff) return presentUnpaidDebt(inputs);
  return {
    result: {
      headline: formatMonthCount(payoff.monthCount),
      caption: 'until you are debt-free',
      amounts: [inputs.amount, payoff.totalInterest],
    },
    series: REPAYMENT_SERIES,
    bars: createRepaymentBars(inputs, Math.max(payoff.monthCount, 1)),
    assumptions: DEBT_ASSUMPTIONS,
  };
}

export function presentLoan(inputs: CalculatorInputs): CalculatorOutput {
  const { monthlyPayment, totalInterest } = calculateLoan(inputs);
  return {
    result: {
      headline: formatExactUsd(monthlyPayment),
      caption: `a month for ${formatYears(inputs.years)}`,
      amounts: [inputs.amount, totalInterest],
    },
    series: REPAYMENT_SERIES,
    bars: createRepaymentBars(
      { ...inputs, monthly_amount: monthlyPayment },
      convertYearsToMonths(inputs.years),
    ),
    assumptions: 'A fixed rate. Tax, insurance and fees come on top.',
  };
}

function createRepaymentBars(
  inputs: CalculatorInputs,
  totalMonthCount: number,
): CalculatorOutput['bars'] {
  const schedule = buildDebtSchedule(inputs);
  return createTimelineBars(totalMonthCount, (monthCount) => {
    const { balance = 0, interestCharged = 0 } = schedule[monthCount] ?? {};
    return {
      headline: formatAmount(balance),
      caption: `still owed after ${formatMonthCount(monthCount)}`,
      amounts: [inputs.amount - balance, interestCharged],
    };
  });
}

function presentUnpaidDebt(inputs: CalculatorInputs): CalculatorOutput {
  const schedule = buildDebtSchedule(inputs);
  const monthlyInterest = calculateMonthlyInterest(inputs.amount, inputs.apr_pct);
  return {
    result: {
      headline: 'Never paid off',
      caption: `Interest alone is ${formatAmount(monthlyInterest)} a month`,
      amounts: [inputs.amount],
    },
    isWarning: true,
    series: [{ label: 'You owe', color: colors.warning }],
    bars: createTimelineBars(UNPAID_CHART_MONTH_COUNT, (monthCount) => {
      const balance = schedule[monthCount]?.balance ?? 0;
      return {
        headline: formatAmount(balance),
        caption: `still owed after ${formatMonthCount(monthCount)}`,
        amounts: [balance],
      };
    }),
    assumptions: DEBT_ASSUMPTIONS,
  };
}
