import type { CalculatorInputs } from '@keelson/core/api/calculators';
import {
  describeCompounding,
  formatAmount,
  formatMonthCount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import { calculateFeeDrag } from '@keelson/core/calculators/feeDrag';
import {
  calculateGrowth,
  calculateRequiredContribution,
  convertYearsToMonths,
} from '@keelson/core/calculators/growth';
import { calculateWithdrawal } from '@keelson/core/calculators/withdrawal';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { STANDARD_RETIREMENT_YEARS } from '@keelson/core/planning/thresholds';

import { colors } from '@/theme/tokens';

import {
  createTimelineBars,
  type CalculatorOutput,
  type CalculatorReading,
} from './calculatorOutput';

const MAX_WITHDRAWAL_CHART_YEARS = 50;

export function presentGrowth(inputs: CalculatorInputs): CalculatorOutput {
  function getReading(monthCount: number): CalculatorReading {
    const growth = calculateGrowth({ ...inputs, years: monthCount / MONTHS_PER_YEAR });
    return {
      headline: formatAmount(growth.endingValue),
      caption: `after ${formatMonthCount(monthCount)}`,
      amounts: [growth.contributedAmount, growth.growthAmount],
    };
  }
  const monthCount = convertYearsToMonths(inputs.years);
  return {
    result: getReading(monthCount),
    series: [
      { label: 'You put in', color: colors.primary },
      { label: 'Growth', color: colors.coach },
    ],
    bars: createTimelineBars(monthCount, getReading),
    assumptions: `A steady return, ${describeCompounding(inputs.compounds_per_year)}, before tax and inflation.`,
  };
}

export function presentSavingsTarget(inputs: CalculatorInputs): CalculatorOutput {
  const monthly_amount = calculateRequiredContribution(inputs);
  const growth = presentGrowth({ ...inputs, monthly_amount });
  return {
    ...growth,
    result: {
      ...growth.result,
      headline: formatAmount(monthly_amount),
      caption: `a month reaches ${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}`,
    },
  };
}

export function presentFeeDrag(typedInputs: CalculatorInputs): CalculatorOutput {
  const { fee_pct, comparison_fee_pct } = typedInputs;
  // A fee at or below the comparison fee is measured against no fee at all.
  const inputs = {
    ...typedInputs,
    comparison_fee_pct: fee_pct > comparison_fee_pct ? comparison_fee_pct : 0,
  };
  function getReading(monthCount: number): CalculatorReading {
    const { endingValue, extraCost } = calculateFeeDrag({
      ...inputs,
      years: monthCount / MONTHS_PER_YEAR,
    });
    return {
      headline: formatAmount(extraCost),
      caption: `lost to fees over ${formatMonthCount(monthCount)}`,
      amounts: [endingValue, extraCost],
    };
  }
  const monthCount = convertYearsToMonths(inputs.years);
  return {
    result: getReading(monthCount),
    series: [
      { label: 'You keep', color: colors.primary },
      { label: 'Fees cost', color: colors.warning },
    ],
    bars: createTimelineBars(monthCount, getReading),
    assumptions: `Fees and the growth they would have earned, compared with a fund that charges ${formatExactPct(inputs.comparison_fee_pct)}.`,
  };
}

export function presentWithdrawal(inputs: CalculatorInputs): CalculatorOutput {
  const { monthlyIncome, fundedYearCount, balances } = calculateWithdrawal(inputs);
  function getReading(monthCount: number): CalculatorReading {
    const balance = balances[monthCount / MONTHS_PER_YEAR] ?? 0;
    return {
      headline: formatAmount(balance),
      caption:
        monthCount === 0 ? 'saved at the start' : `left after ${formatMonthCount(monthCount)}`,
      amounts: [balance],
    };
  }
  const isDepletedEarly = fundedYearCount !== null && fundedYearCount < STANDARD_RETIREMENT_YEARS;
  const chartYears = Math.min(fundedYearCount ?? Infinity, MAX_WITHDRAWAL_CHART_YEARS);
  return {
    result: {
      headline: formatAmount(monthlyIncome),
      caption:
        fundedYearCount === null
          ? 'a month, without running out at this return'
          : `a month, for about ${formatCountWithNoun(fundedYearCount, 'year')}`,
      amounts: [inputs.amount],
    },
    isWarning: isDepletedEarly,
    series: [{ label: 'Savings', color: colors.primary }],
    bars: createTimelineBars(convertYearsToMonths(chartYears), getReading, { includesStart: true }),
    assumptions:
      'In today’s dollars, before tax, at a steady return. A bad first few years would shorten it.',
  };
}
