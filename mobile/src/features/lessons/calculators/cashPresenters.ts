import type { CalculatorInputs } from '@keelson/core/api/calculators';
import { formatAmount, formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { calculateEmergencyFund } from '@keelson/core/calculators/emergencyFund';
import { convertYearsToMonths } from '@keelson/core/calculators/growth';
import { calculateInflation } from '@keelson/core/calculators/inflation';

import { chartColors, colors } from '@/theme/tokens';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';

import {
  createTimelineBars,
  type CalculatorOutput,
  type CalculatorReading,
} from './calculatorOutput';

const DEFAULT_CHART_MONTH_COUNT = 6;

export function presentInflation(inputs: CalculatorInputs): CalculatorOutput {
  function getReading(monthCount: number): CalculatorReading {
    const { purchasingPower } = calculateInflation({
      ...inputs,
      years: monthCount / MONTHS_PER_YEAR,
    });
    return {
      headline: formatAmount(purchasingPower),
      caption:
        monthCount === 0
          ? 'of buying power today'
          : `of buying power after ${formatMonthCount(monthCount)}`,
      amounts: [purchasingPower, inputs.amount - purchasingPower],
    };
  }
  const monthCount = convertYearsToMonths(inputs.years);
  return {
    result: getReading(monthCount),
    series: [
      { label: 'Still buys', color: colors.primary },
      { label: 'Lost', color: chartColors[5] },
    ],
    bars: createTimelineBars(monthCount, getReading, { includesStart: true }),
    assumptions: 'Cash that earns no interest, with steady inflation.',
  };
}

export function presentEmergencyFund(inputs: CalculatorInputs): CalculatorOutput {
  const { targetAmount, shortfall, monthsToTarget } = calculateEmergencyFund(inputs);
  function getReading(monthCount: number): CalculatorReading {
    const addedAmount = Math.min(inputs.monthly_amount * monthCount, shortfall);
    return {
      headline: formatAmount(inputs.amount + addedAmount),
      caption: monthCount === 0 ? 'saved so far' : `saved after ${formatMonthCount(monthCount)}`,
      amounts: [inputs.amount + addedAmount, shortfall - addedAmount],
    };
  }
  return {
    result: {
      headline: formatAmount(targetAmount),
      caption: describeTimeToTarget(monthsToTarget),
      amounts: [inputs.amount, shortfall],
    },
    series: [
      { label: 'Saved', color: colors.primary },
      { label: 'To go', color: chartColors[5] },
    ],
    bars: createTimelineBars(monthsToTarget || DEFAULT_CHART_MONTH_COUNT, getReading, {
      includesStart: true,
    }),
    assumptions: 'Count essential spending only. Interest is left out.',
  };
}

function describeTimeToTarget(monthCount: number | null): string {
  if (monthCount === null) return 'is your target';
  if (monthCount === 0) return 'is your target, and you are there';
  return `is your target, ${formatMonthCount(monthCount)} away`;
}
