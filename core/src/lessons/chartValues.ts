import type { LessonChart } from '../api/lessonChart';
import { formatRate } from '../calculators/calculatorFormatting';
import { formatQuantity } from '../formatting/numbers';
import { formatExactUsd } from '../planning/labels';

const FORMATTERS = { usd: formatExactUsd, pct: formatRate, count: formatQuantity };

export function formatChartValue(value: number, format: LessonChart['format']): string {
  return FORMATTERS[format](value);
}
