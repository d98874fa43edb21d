import type { Valuation } from '@keelson/core/api/valuation';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatPct } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import {
  computeGrowthRate,
  selectMetricSeries,
  summarizeFinancials,
} from '@keelson/core/valuation/financialTrends';
import { orderBy } from 'es-toolkit';

type RankedMetric = {
  cue: RegExp;
  /** Completes "Apple leads on …". */
  name: string;
  /** Follows the leader's percentage. */
  unit: string;
  calculatePct: (valuation: Valuation) => number | null;
};

const RANKED_METRICS: RankedMetric[] = [
  {
    cue: /margin|(?:more|most) profitable/i,
    name: 'profit margin',
    unit: 'of sales',
    calculatePct: ({ financials }) => summarizeFinancials(financials).net_margin_pct,
  },
  {
    cue: /^(?!.*(?:profit|earn|cash)).*grow/i,
    name: 'revenue growth',
    unit: 'a year',
    calculatePct: ({ financials }) => {
      const rate = computeGrowthRate(selectMetricSeries(financials, 'revenue'));
      return rate === null ? null : rate * 100;
    },
  },
];

/** Ranks companies on the metric that `text` names. Null when it names none or a company lacks it. */
export function compareFinancials(valuations: Valuation[], text: string): string | null {
  const metric = RANKED_METRICS.find(({ cue }) => cue.test(text));
  if (!metric) return null;
  const entries = valuations.flatMap((valuation) => {
    const valuePct = metric.calculatePct(valuation);
    return valuePct === null ? [] : { name: escapeMarkdown(valuation.name), valuePct };
  });
  const [leader, ...others] = orderBy(entries, ['valuePct'], ['desc']);
  if (!leader || entries.length < valuations.length) return null;
  const otherValues = others.map(({ name, valuePct }) => `${formatPct(valuePct)} for ${name}`);
  return `${leader.name} leads on ${metric.name}: ${formatPct(leader.valuePct)} ${metric.unit}, against ${joinList(otherValues)}.`;
}
