import type { LessonChart } from '../api/lessonChart';
import { formatExactPct, formatExactUsd, formatQuantity } from '../formatting/numbers';

const FORMATTERS = { usd: formatExactUsd, pct: formatExactPct, count: formatQuantity };

export function formatChartValue(value: number, format: LessonChart['format']): string {
  return FORMATTERS[format](value);
}
