import type { TreasuryYields } from '@keelson/core/api/market';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList, joinSentences } from '@keelson/core/formatting/text';
import {
  FED_INFLATION_TARGET_PCT,
  listYieldPoints,
  type YieldPoint,
} from '@keelson/core/market/marketSummary';
import { addMonths } from '@keelson/core/math/calendarDate';
import { minBy } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import { listFigures } from '../figures';
import { createMarketSource } from '../sources';
import type { ToolResult } from '../tool';
import { MARKET_QUESTIONS } from './followUps';
import { type MarketRequest, reportUnavailable } from './marketRequest';
import { formatUnsignedUsd, formatLead } from './marketWording';

const EXAMPLE_AMOUNT = 1000;
const BENCHMARK_MONTH_COUNTS = [3, 24, 120];
const TREASURY_PATTERN = /treasur|bills?\b|\d[ -]?[my]/i;

/** Rates that the upstream lacks, with the Treasury maturity that each tends to follow. */
const RELATED_RATES = [
  {
    pattern: /mortgage|home loan/i,
    name: 'mortgage rates',
    monthCount: 120,
    relation: 'Mortgage rates tend to follow it, at a higher level.',
  },
  {
    pattern: /\b(fed|fomc|federal)\b/i,
    name: 'the Fed’s own rate or its decisions',
    monthCount: 3,
    relation: 'It stays close to the Fed’s rate.',
  },
  {
    pattern: /\b(savings?|hysa|cds?|money market|emergency fund)\b/i,
    name: 'banks’ savings rates',
    monthCount: 3,
    relation: 'A good savings account pays close to that.',
  },
];

export async function describeRates({
  market,
  question,
  status,
}: MarketRequest): Promise<ToolResult> {
  const history = await market.getTreasuryYieldHistory();
  const yields = history.at(-1);
  const points = yields ? listYieldPoints(yields) : [];
  const relatedRate = findRelatedRate(question);
  const point = selectYieldPoint(points, question);
  if (!yields || !point) return reportUnavailable('interest rates');

  const fact = `the ${point.label} Treasury yield is ${formatPct(point.yieldPct, 2)}`;
  const otherYields = points
    .filter((other) => other !== point && BENCHMARK_MONTH_COUNTS.includes(other.monthCount))
    .map(({ label, yieldPct }) => `the ${label} pays ${formatPct(yieldPct, 2)}`);
  const missingRateName =
    relatedRate?.name ??
    (point.monthCount === getAskedMaturity(question) ? undefined : 'that maturity');
  const limitation =
    question.topic === 'forecast'
      ? 'I can’t predict rates'
      : missingRateName && `I don’t have ${missingRateName}`;
  const verdict = limitation
    ? null
    : (describeCurve(question, yields) ?? describeYieldLevel(question, history, point));

  return {
    text: joinSentences(
      formatLead(verdict ?? (limitation ? `${limitation}, but ${fact}` : fact)),
      verdict && `${capitalizeFirst(fact)}.`,
      `That is what the US government paid on ${formatCalendarDate(yields.date, 'monthDay')} to borrow for that long: about ${formatUnsignedUsd((EXAMPLE_AMOUNT * point.yieldPct) / 100)} a year on ${formatUnsignedUsd(EXAMPLE_AMOUNT)}.`,
      relatedRate?.relation,
      describeYieldChange(
        history,
        point,
        question.lookback?.baseDate ?? addMonths(yields.date, -1),
      ),
      otherYields.length > 0 && `Meanwhile ${joinList(otherYields)}.`,
      'When yields rise, savers earn more, loans cost more and bond prices fall.',
    ),
    figures: listFigures(
      'market',
      'pct',
      Object.fromEntries(
        points.map(({ label, yieldPct }) => [`${label} Treasury yield`, yieldPct]),
      ),
    ),
    cards: [{ type: 'treasury_yields', yields }],
    sources: [createMarketSource('US Treasury yields', yields.date, status)],
    followUps: [MARKET_QUESTIONS.inflation, MARKET_QUESTIONS.yieldLesson],
  };
}

export async function describeInflation({
  market,
  question,
  status,
}: MarketRequest): Promise<ToolResult> {
  const [readings, yields] = await Promise.all([market.getInflation(), market.getTreasuryYields()]);
  const latest = readings.at(-1);
  if (!latest) return reportUnavailable('the inflation figures');

  const compareWithEarlier = (monthCount: number): string | undefined => {
    const earlier = readings.find(({ date }) => date === addMonths(latest.date, -monthCount));
    return earlier && compareRates(latest.annual_pct, earlier.annual_pct, 1);
  };
  const [monthTrend, yearTrend] = [compareWithEarlier(1), compareWithEarlier(12)];
  const fact = `US inflation was ${formatPct(latest.annual_pct)} in ${formatCalendarDate(latest.date, 'monthYear')}${monthTrend ? `, ${monthTrend} a month before` : ''}`;
  const billPct = yields?.three_month_pct;
  return {
    text: joinSentences(
      formatLead(
        question.topic === 'forecast' ? `I can’t predict where it goes, but ${fact}` : fact,
      ),
      `So what cost $100 a year earlier cost about ${formatUsd(100 + Number(latest.annual_pct.toFixed(1)))}.`,
      yearTrend && `The rate is ${yearTrend} a year before.`,
      `The Federal Reserve aims for about ${FED_INFLATION_TARGET_PCT}%.`,
      'Cash that earns less than inflation buys a little less each year.',
      typeof billPct === 'number' &&
        `Three-month Treasury bills pay ${formatPct(billPct, 2)}, which ${billPct >= latest.annual_pct ? 'keeps up before tax' : 'does not keep up'}.`,
    ),
    figures: [],
    cards: [{ type: 'inflation_rate', readings: [...readings] }],
    sources: [
      createMarketSource('US Consumer Price Index', latest.date, status),
      ...(yields ? [createMarketSource('US Treasury yields', yields.date, status)] : []),
    ],
    followUps: [MARKET_QUESTIONS.rates, MARKET_QUESTIONS.inflationLesson],
  };
}

/** The maturity that an answer to `question` quotes. */
export function selectYieldPoint(
  points: YieldPoint[],
  question: RoutedQuestion,
): YieldPoint | undefined {
  const monthCount = findRelatedRate(question)?.monthCount ?? getAskedMaturity(question);
  return minBy(points, (point) => Math.abs(point.monthCount - monthCount));
}

function findRelatedRate(question: RoutedQuestion): (typeof RELATED_RATES)[number] | undefined {
  const text = findRateText(question);
  return RELATED_RATES.find(({ pattern }) => pattern.test(text));
}

/** "What do they pay now?" asks for the rate that an earlier question named. */
function findRateText({ text, previous }: RoutedQuestion): string {
  const namesRate =
    TREASURY_PATTERN.test(text) || RELATED_RATES.some(({ pattern }) => pattern.test(text));
  return namesRate || !previous ? text : findRateText(previous);
}

function getAskedMaturity(question: RoutedQuestion): number {
  const text = findRateText(question);
  const [, count, unit] =
    /(?<!past |last )\b(\d{1,2})[ -]?(m|y)(?:o|onth|r|ear)?\b/i.exec(text) ?? [];
  if (count) return Number(count) * (unit?.toLowerCase() === 'y' ? 12 : 1);
  return /bills?\b/i.test(text) ? 3 : 120;
}

/** Null unless `text` asks about the yield curve. */
function describeCurve(
  { text }: RoutedQuestion,
  { two_year_pct, ten_year_pct }: TreasuryYields,
): string | null {
  if (!/curve|invert/i.test(text) || two_year_pct === null || ten_year_pct === null) return null;
  return two_year_pct > ten_year_pct
    ? 'the yield curve is inverted: the 2-year Treasury pays more than the 10-year'
    : 'the yield curve is not inverted: the 10-year Treasury pays at least as much as the 2-year';
}

/** Null unless `text` asks whether the yield is high or low. */
function describeYieldLevel(
  { text }: RoutedQuestion,
  history: readonly TreasuryYields[],
  { field, yieldPct }: YieldPoint,
): string | null {
  const [firstReading] = history;
  if (!/\b(high|low|normal)\b(?![ -]yield)/i.test(text) || !firstReading) return null;
  const yieldsPct = history.flatMap((reading) => reading[field] ?? []);
  const [lowPct, highPct] = [Math.min(...yieldsPct), Math.max(...yieldsPct)];
  if (lowPct === highPct) return null;
  const half = yieldPct > (lowPct + highPct) / 2 ? 'upper' : 'lower';
  return `rates are in the ${half} half of their range since ${formatCalendarDate(firstReading.date, 'monthYear')}, ${formatPct(lowPct, 2)} to ${formatPct(highPct, 2)}`;
}

function describeYieldChange(
  history: readonly TreasuryYields[],
  { field, yieldPct }: YieldPoint,
  baseDate: string,
): string | null {
  const earlier = history.findLast(({ date }) => date <= baseDate) ?? history[0];
  const earlierPct = earlier?.[field];
  if (!earlier || earlier === history.at(-1) || typeof earlierPct !== 'number') return null;
  return `The yield is ${compareRates(yieldPct, earlierPct, 2)} on ${formatCalendarDate(earlier.date, 'monthDayYear')}.`;
}

/** `up from 4.10%` */
function compareRates(ratePct: number, earlierPct: number, fractionDigits: number): string {
  const earlierText = formatPct(earlierPct, fractionDigits);
  if (formatPct(ratePct, fractionDigits) === earlierText) return 'the same as';
  return `${ratePct > earlierPct ? 'up' : 'down'} from ${earlierText}`;
}
