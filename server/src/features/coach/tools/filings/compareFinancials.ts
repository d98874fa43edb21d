import type { Valuation } from '@keelson/core/api/valuation';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatAbbreviatedUsd, formatPct } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import {
  computeGrowthRate,
  type FinancialMetric,
  selectMetricSeries,
  summarizeFinancials,
} from '@keelson/core/valuation/financialTrends';
import { orderBy } from 'es-toolkit';

type RankedMetric = {
  cue: RegExp;
  /** Completes "Apple leads on …". */
  name: string;
  getValue: (valuation: Valuation) => number | null;
  formatValue: (value: number) => string;
};

/** The first metric whose cue matches is ranked. */
const RANKED_METRICS: RankedMetric[] = [
  {
    cue: /margin|(?:more|most) profitable/i,
    name: 'profit margin',
    getValue: ({ financials }) => summarizeFinancials(financials).net_margin_pct,
    formatValue: formatPct,
  },
  {
    cue: /^(?!.*(?:profit|earn|cash|dividend|stock)).*\bgrowing/i,
    name: 'yearly revenue growth',
    getValue: ({ financials }) => {
      const rate = computeGrowthRate(selectMetricSeries(financials, 'revenue'));
      return rate === null ? null : rate * 100;
    },
    formatValue: formatPct,
  },
  {
    cue: /(?:more|most|higher|bigger) (?:revenue|sales)/i,
    name: 'revenue',
    getValue: (valuation) => getLatestUsd(valuation, 'revenue'),
    formatValue: formatAbbreviatedUsd,
  },
  {
    cue: /(?:more|most|higher|bigger) profits?\b/i,
    name: 'profit',
    getValue: (valuation) => getLatestUsd(valuation, 'net_income'),
    formatValue: formatAbbreviatedUsd,
  },
  {
    cue: /\b(?:bigge|large)(?:r|st)(?: company| one)?\W*$|market ?cap/i,
    name: 'stock market value',
    getValue: ({ multiples }) => (multiples?.market_cap ? Number(multiples.market_cap) : null),
    formatValue: formatAbbreviatedUsd,
  },
];

export function namesRankedMetric(text: string): boolean {
  return RANKED_METRICS.some(({ cue }) => cue.test(text));
}

/** Ranks companies on the metric that `text` names. Null when it names none or a company lacks it. */
export function compareFinancials(valuations: Valuation[], text: string): string | null {
  const metric = RANKED_METRICS.find(({ cue }) => cue.test(text));
  if (!metric) return null;
  const entries = valuations.flatMap((valuation) => {
    const value = metric.getValue(valuation);
    return value === null ? [] : { name: escapeMarkdown(valuation.name), value };
  });
  const [leader, ...others] = orderBy(entries, ['value'], ['desc']);
  if (!leader || entries.length < valuations.length) return null;
  const otherValues = others.map(({ name, value }) => `${metric.formatValue(value)} for ${name}`);
  return `${leader.name} leads on ${metric.name}: ${metric.formatValue(leader.value)}, against ${joinList(otherValues)}.`;
}

/** Null for a company that reports in another currency. */
function getLatestUsd({ financials, currency }: Valuation, metric: FinancialMetric): number | null {
  const value = financials.at(-1)?.[metric] ?? null;
  return value === null || currency !== 'USD' ? null : Number(value);
}
