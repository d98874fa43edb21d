import type { LessonChart } from '../api/lessonChart';
import { formatExactPct, formatQuantity } from '../formatting/numbers';
import { formatExactUsd } from '../planning/labels';

const FORMATTERS = { usd: formatExactUsd, pct: formatExactPct, count: formatQuantity };

export function formatChartValue(value: number, format: LessonChart['format']): string {
  return FORMATTERS[format](value);
}
