import type { TreasuryYields } from '@keelson/core/api/market';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinSentences } from '@keelson/core/formatting/text';
import { listYieldPoints, type YieldPoint } from '@keelson/core/market/marketSummary';
import { addMonths } from '@keelson/core/math/calendarDate';
import { maxBy, minBy } from 'es-toolkit';

import { convertNumberWords } from '../../understanding/parsing/numberWords';
import type { RoutedQuestion } from '../../understanding/question';
import { type Fact, stateFacts } from '../askedFacts';
import { listFigures } from '../figures';
import { createMarketSource } from '../sources';
import type { ToolResult } from '../tool';
import { MARKET_QUESTIONS } from './followUps';
import { type MarketRequest, reportUnavailable } from './marketRequest';
import { compareRates, formatUnsignedUsd } from './marketWording';

const EXAMPLE_AMOUNT = 1000;
const TREND_CUE =
  /\b(?:up|down|higher|lower|ris\w+|fall\w*|fell|jump\w*|chang\w+|ago|last (?:week|month|year))\b/;
const TREASURY_PATTERN = /treasur|yields?\b|bills?\b|\d[ -]?[my]/i;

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

  const change = describeYieldChange(
    history,
    point,
    question.lookback?.baseDate ?? addMonths(yields.date, -1),
  );
  const facts: Fact[] = [
    { text: verdict && `${capitalizeFirst(verdict)}.` },
    { text: `${capitalizeFirst(limitation ? `${limitation}, but ${fact}` : fact)}.` },
    {
      text:
        relatedRate?.relation ??
        `On ${formatCalendarDate(yields.date, 'monthDay')}, lending ${formatUnsignedUsd(EXAMPLE_AMOUNT)} to the US government for that long paid about ${formatUnsignedUsd((EXAMPLE_AMOUNT * point.yieldPct) / 100)} a year.`,
    },
    { cue: limitation ? undefined : TREND_CUE, text: change },
    {
      cue: /\bmean\b|affect/,
      isCueRequired: true,
      text: 'When yields rise, savers earn more, loans cost more and bond prices fall.',
    },
  ];

  return {
    text: joinSentences(...stateFacts(question, facts, `the ${point.label} Treasury yield`)),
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

/** The maturity that an answer to `question` quotes. */
export function selectYieldPoint(
  points: YieldPoint[],
  question: RoutedQuestion,
): YieldPoint | undefined {
  if (/pays? (?:the )?(?:best|most)|which term/i.test(question.text))
    return maxBy(points, ({ yieldPct }) => yieldPct);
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
  const text = convertNumberWords(findRateText(question).toLowerCase());
  const [, count, unit] =
    /(?<!past |last )\b(\d{1,2})[ -]?(m|y)(?:o|onth|r|ear)?\b(?! ago)/i.exec(text) ?? [];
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
  if (!/(?<!how )\b(high|low|normal|good|historically)\b(?![ -]yield)/i.test(text) || !firstReading)
    return null;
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
  return `It is ${compareRates(yieldPct, earlierPct, 2)} on ${formatCalendarDate(earlier.date, 'monthDayYear')}.`;
}
