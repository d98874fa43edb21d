import type { MetricFormat } from '../api/analysis';
import {
  formatDecimal,
  formatPct,
  formatSignedPct,
  formatSignedUsd,
  formatUsd,
} from '../formatting/numbers';
import type { DecimalValue } from '../math/decimal';

/** Cents matter only in small amounts. */
function getUsdFractionDigits(value: DecimalValue | null): number {
  return Math.abs(Number(value)) < 100 && !Number.isInteger(Number(value)) ? 2 : 0;
}

const FORMATTERS: Record<MetricFormat, (value: DecimalValue | null) => string> = {
  usd: (value) => formatUsd(value, getUsdFractionDigits(value)),
  signed_usd: (value) => formatSignedUsd(value, getUsdFractionDigits(value)),
  pct: (value) => formatPct(value).replace('.0%', '%'),
  signed_pct: (value) => formatSignedPct(value),
  precise_pct: (value) => formatPct(value, 2),
  count: (value) => formatDecimal(value, 1).replace(/\.0$/, ''),
  ratio: (value) => formatDecimal(value, 2),
};

/** Used for both a sentence and its chart, so that they show a figure alike. */
export function formatMetric(value: DecimalValue | null, format: MetricFormat): string {
  return FORMATTERS[format](value);
}
