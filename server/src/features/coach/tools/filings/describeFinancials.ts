import type { FinancialYear, Valuation } from '@keelson/core/api/valuation';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatPct } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import {
  computeGrowthRate,
  FINANCIAL_METRICS,
  type FinancialMetric,
  selectMetricSeries,
  summarizeFinancials,
} from '@keelson/core/valuation/financialTrends';
import {
  FINANCIAL_METRIC_NAMES,
  formatFractionAsPct,
  formatReportedAmount,
} from '@keelson/core/valuation/labels';
import { compact } from 'es-toolkit';

import type { ParsedQuestion, RoutedQuestion } from '../../understanding/question';
import { type Fact, orderFacts } from '../askedFacts';
import { buildFinancialsCard, type CompanyAnswer } from './companyAnswer';

const BALANCE_SHEET_PATTERN =
  /\b(debts?|owe|balance sheet|assets|liabilities|equity|roe|bankrupt|broke|cash(?! ?flow))\b/i;
const CASH_FLOW_PATTERN = /cash ?flow|free cash|fcf|burn|generat\w+.*cash|cash.*generat/i;
const PROFIT_PATTERN = /profit|earn|income|los[se]|losing|\bmoney\b|health|business ok|afford/i;

export function describeFinancials(valuation: Valuation, question: RoutedQuestion): CompanyAnswer {
  const { financials, currency } = valuation;
  const company = escapeMarkdown(valuation.name);
  const year =
    financials.findLast(({ fiscal_year }) => question.calendarYears.includes(fiscal_year)) ??
    financials.at(-1);
  if (!year) {
    const detail =
      'I read them from filings at the SEC, which new and foreign companies may not have.';
    return { headline: `I have no annual reports for ${company}.`, detail, card: null };
  }

  const metric = selectMetric(question);
  const otherResults = FINANCIAL_METRICS.filter((other) => other !== metric).map((other) =>
    describeResult(year, other, currency),
  );
  const facts: Fact[] = [
    {
      cue: /(?:than|from|vs\.?) (?:last year|(?:the )?year before|before)|year before|getting better|up or down|revenue up/,
      isCueRequired: true,
      text: describeYearlyChange(valuation, year, metric),
    },
    { text: `It ${describeResult(year, metric, currency)} in fiscal ${year.fiscal_year}.` },
    { text: `It ${joinList(otherResults)}.` },
    { cue: /margin/, text: describeMargin(year) },
    {
      cue: /grow|trend|shrink|climb|falling|holding up|chang|how fast|(?:five|5) years?/,
      text: describeGrowth(financials, metric),
    },
  ];
  const [headline = '', ...details] = compact([
    describeMissingData(company, year, question),
    ...orderFacts(question, facts, company),
  ]);
  return {
    headline,
    detail: joinSentences(...details),
    card: buildFinancialsCard(valuation),
  };
}

/** A follow-up that names no metric, such as "how about GM?", keeps the previous one. */
function selectMetric({ text, previous }: RoutedQuestion): FinancialMetric {
  if (CASH_FLOW_PATTERN.test(text)) return 'free_cash_flow';
  if (/revenue|sales/i.test(text)) return 'revenue';
  if (PROFIT_PATTERN.test(text)) return 'net_income';
  return previous?.topic === 'financials' ? selectMetric(previous) : 'revenue';
}

function describeMissingData(
  company: string,
  year: FinancialYear,
  { text, calendarYears }: ParsedQuestion,
): string | null {
  if (BALANCE_SHEET_PATTERN.test(text) && !CASH_FLOW_PATTERN.test(text)) {
    return `I don’t have debt, cash or other balance sheet figures for ${company}, only its yearly results.`;
  }
  if (/quarter|\bq[1-4]\b/i.test(text)) return `I have only full-year figures for ${company}.`;
  const isYearMissing = calendarYears.length > 0 && !calendarYears.includes(year.fiscal_year);
  return isYearMissing ? `I have no report from ${company} for ${calendarYears[0]}.` : null;
}

/** Completes "The company …". */
function describeResult(year: FinancialYear, metric: FinancialMetric, currency: string): string {
  if (year[metric] === null)
    return `gave no standard figure for ${FINANCIAL_METRIC_NAMES[metric].toLowerCase()}`;
  const value = Number(year[metric]);
  const amount = formatReportedAmount(Math.abs(value), currency);
  switch (metric) {
    case 'revenue':
      return `took in ${formatReportedAmount(value, currency)} of revenue`;
    case 'net_income':
      return value < 0 ? `lost ${amount}` : `made a profit of ${amount}`;
    case 'free_cash_flow':
      return value < 0
        ? `spent ${amount} more cash than it brought in`
        : `had ${amount} of free cash flow`;
  }
}

function describeMargin(year: FinancialYear): string | null {
  const { net_margin_pct } = summarizeFinancials([year]);
  if (net_margin_pct === null || net_margin_pct <= 0) return null;
  return `It kept ${formatPct(net_margin_pct)} of its sales as profit after all costs.`;
}

function describeGrowth(financials: FinancialYear[], metric: FinancialMetric): string | null {
  const series = selectMetricSeries(financials, metric);
  const rate = computeGrowthRate(series);
  if (rate === null) return null;
  const name = FINANCIAL_METRIC_NAMES[metric].toLowerCase();
  const trend = rate < 0 ? `seen its ${name} fall` : `grown its ${name}`;
  return `It has ${trend} ${formatFractionAsPct(Math.abs(rate))} a year since ${series[0]?.fiscal_year}.`;
}

function describeYearlyChange(
  { financials, currency }: Valuation,
  year: FinancialYear,
  metric: FinancialMetric,
): string | null {
  const earlierValue = financials[financials.indexOf(year) - 1]?.[metric];
  if (year[metric] === null || !earlierValue) return null;
  const [value, earlier] = [Number(year[metric]), Number(earlierValue)];
  return `Its ${FINANCIAL_METRIC_NAMES[metric].toLowerCase()} ${value < earlier ? 'fell' : 'rose'} from ${formatReportedAmount(earlier, currency)} to ${formatReportedAmount(value, currency)} in fiscal ${year.fiscal_year}.`;
}
