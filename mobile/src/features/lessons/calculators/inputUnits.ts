import type { CalculatorInputName } from '@keelson/core/api/calculators';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactPct, formatQuantity } from '@keelson/core/formatting/numbers';

type InputUnit = { formatValue: (value: number) => string; prefix?: string; suffix?: string };

export function getInputUnit(name: CalculatorInputName): InputUnit {
  if (name.endsWith('_pct')) return { formatValue: formatExactPct, suffix: '%' };
  if (name === 'years') return { formatValue: formatYears, suffix: 'years' };
  if (name === 'coverage_months') return { formatValue: formatQuantity, suffix: 'months' };
  return { formatValue: formatAmount, prefix: '$' };
}
