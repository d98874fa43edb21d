import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { MAX_MONTH_COUNT } from '@keelson/core/calculators/growth';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import {
  calculateAnnualReturnPct,
  measureRisk,
  type Performance,
  type Period,
} from '@keelson/core/market/performance';
import { addMonths, countDaysBetween } from '@keelson/core/math/calendarDate';
import { Decimal } from '@keelson/core/math/decimal';

import type { LookbackPeriod, RoutedQuestion } from '../../understanding/question';
import { type Fact, stateFacts } from '../askedFacts';
import { listFigures } from '../figures';
import type { ToolResult } from '../tool';
import { describePrice } from './describePrice';
import { listSecurityQuestions } from './followUps';
import { getAnswerPeriod, getDefaultLookback } from './marketPeriods';
import { findAskedAmount, loadSubjects, type MarketRequest, type Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { describeMove, describeReturn, formatUnsignedUsd, formatLead } from './marketWording';
import {
  buildPeriodCard,
  describeProxy,
  getCoveredLabel,
  loadPerformance,
  loadSessionCard,
} from './securityParts';

const LONG_RUN_PATTERN =
  /long(?:er| term| run)|annual|per year|averag|track record|histor|inception|further back|zoom out/i;
const PAST_PRICE_PATTERN = /\b(price|clos(e|ed|ing)|trad(e|ed|ing) at|cost)\b/i;
const MIN_ANNUALIZED_DAY_COUNT = 700;

type Measurement = {
  subject: Subject;
  performance: Performance;
  marketPerformance: Performance | null;
  label: string;
};

/** In a question about past performance, "in 3 years" means the past 3 years. */
function findDurationLookback({ question, status }: MarketRequest): LookbackPeriod | null {
  const monthCount = Math.round(question.durations[0]?.monthCount ?? 0);
  if (monthCount < 1 || monthCount > MAX_MONTH_COUNT) return null;
  return {
    baseDate: addMonths(status.current_date, -monthCount),
    endDate: null,
    label: `over the past ${formatMonthCount(monthCount)}`,
  };
}

function asksForLongRun({ text, topic, previous }: RoutedQuestion): boolean {
  return LONG_RUN_PATTERN.test(text) || (previous?.topic === topic && asksForLongRun(previous));
}

/** The period that an answer about past performance covers. */
export function getPerformanceLookback(request: MarketRequest): LookbackPeriod {
  return (
    request.question.lookback ??
    findDurationLookback(request) ??
    getDefaultLookback(request, asksForLongRun(request.question) ? '5Y' : '1Y')
  );
}

export async function describePerformance(
  request: MarketRequest,
  subject: Subject,
): Promise<ToolResult> {
  const { question } = request;
  const lookback = getPerformanceLookback(request);
  const performance = await loadPerformance(request, subject, lookback);
  if (!performance) return describeMissingPeriod(request, subject, lookback);

  const marketPerformance = await loadMarketPerformance(request, subject, performance, lookback);
  const label = getCoveredLabel(lookback.label, performance);
  const { volatility_pct, max_drawdown_pct } = measureRisk(performance);
  const measurement = { subject, performance, marketPerformance, label };
  const [lead, ...details] =
    describePastPrice(measurement, question) ??
    stateFacts(question, listReturnFacts(measurement, question), subject.fullName);

  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      lead,
      !performance.coversPeriod && 'That is as far back as my prices go.',
      ...details,
      describeProxy(subject),
    ],
    personalNote: describeOwnGain(subject),
    figures: listFigures(subject.symbol, 'pct', {
      [`total return ${label}`]: performance.totalReturnPct,
      volatility: volatility_pct,
      'worst fall': max_drawdown_pct,
    }),
    cards: [buildPeriodCard(subject, performance, lookback.label)],
    followUps: listSecurityQuestions(
      subject.symbol,
      marketPerformance ? 'comparison' : 'range',
      'risk',
      'suitability',
    ),
  });
}

/** The S&P 500 over the same dates as `performance`; null when `subject` is the S&P 500. */
export async function loadMarketPerformance(
  request: MarketRequest,
  subject: Subject,
  { startDate }: Performance,
  { endDate }: Period,
): Promise<Performance | null> {
  const [index] =
    subject.symbol === MARKET_SYMBOL ? [] : await loadSubjects(request, [MARKET_SYMBOL]);
  return index ? loadPerformance(request, index, { baseDate: startDate, endDate }) : null;
}

export async function describeMissingPeriod(
  request: MarketRequest,
  subject: Subject,
  { label }: LookbackPeriod,
): Promise<ToolResult> {
  const { symbol, fullName, quote } = subject;
  const { note } = getAnswerPeriod(request, quote);
  if (note) return describePrice(request, subject, note);

  const longest = getDefaultLookback(request, '5Y');
  const performance = await loadPerformance(request, subject, longest);
  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      formatLead(`I don’t have prices for ${fullName} ${label}`),
      performance
        ? `Mine go back five years at most. What I can tell you is that its price ${describeMove(performance.priceChangePct, false)} ${getCoveredLabel(longest.label, performance)}.`
        : 'I can’t get its history right now, and I won’t guess.',
      describeProxy(subject) ?? `The latest price is ${formatUsd(quote.price)}.`,
    ],
    cards: [
      performance
        ? buildPeriodCard(subject, performance, longest.label)
        : await loadSessionCard(request, subject),
    ],
    followUps: listSecurityQuestions(symbol, 'headlines', 'dividend'),
  });
}

/** Null unless the question asks what the price was on a past date. */
function describePastPrice(
  { subject, performance, label }: Measurement,
  { text, lookback, amounts }: RoutedQuestion,
): string[] | null {
  if (!lookback?.endDate || amounts.length > 0 || subject.isProxy || !PAST_PRICE_PATTERN.test(text))
    return null;
  const { startPrice, endPrice, endDate, priceChangePct } = performance;
  return [
    formatLead(
      `${subject.fullName} closed at ${formatUsd(endPrice)} on ${formatCalendarDate(endDate, 'monthDayYear')}`,
    ),
    `It ${describeMove(priceChangePct, true)} ${label}, from ${formatUsd(startPrice)}, and is now at ${formatUsd(subject.quote.price)}.`,
    'Past prices are adjusted for any later stock split.',
  ];
}

function listReturnFacts(
  { subject, performance, marketPerformance, label }: Measurement,
  question: RoutedQuestion,
): Fact[] {
  const { startPrice, endPrice, priceChangePct, totalReturnPct, includesDividends } = performance;
  const prices = subject.isProxy ? '' : `, from ${formatUsd(startPrice)} to ${formatUsd(endPrice)}`;
  const [shareCount] = question.shareCounts;
  const amount = shareCount ? shareCount * startPrice : findAskedAmount(question);
  const isLong =
    countDaysBetween(performance.startDate, performance.endDate) >= MIN_ANNUALIZED_DAY_COUNT;
  const marketReturnPct =
    marketPerformance?.includesDividends === includesDividends
      ? marketPerformance.totalReturnPct
      : null;
  return [
    {
      text:
        amount !== undefined &&
        `${formatUnsignedUsd(amount)} in ${subject.fullName} would have become ${formatUnsignedUsd(new Decimal(amount).times(1 + totalReturnPct / 100))} ${label}.`,
    },
    {
      text: `It ${describeMove(priceChangePct, Boolean(question.lookback?.endDate))} ${label}${prices}.`,
    },
    {
      text:
        !includesDividends &&
        'That is the price change alone, because I can’t get its dividends right now.',
    },
    {
      cue: /dividend|total return/,
      text:
        totalReturnPct - priceChangePct >= 0.1 &&
        `It ${describeReturn(totalReturnPct)} with dividends reinvested.`,
    },
    {
      cue: /\b(?:that|this) (?:good|bad|a lot|normal|better)\b|\bbeat/,
      text:
        marketReturnPct !== null &&
        `It ${compareWithMarket(totalReturnPct, marketReturnPct)} the S&P 500, which ${describeReturn(marketReturnPct)}${includesDividends ? ' counting dividends' : ''}.`,
    },
    {
      cue: /per year|annual|yearly|averag/,
      text:
        isLong &&
        `Its return works out to ${formatPct(calculateAnnualReturnPct(performance))} a year.`,
    },
  ];
}

function compareWithMarket(returnPct: number, marketReturnPct: number): string {
  if (Math.abs(returnPct - marketReturnPct) < 0.5) return 'kept pace with';
  return returnPct > marketReturnPct ? 'beat' : 'trailed';
}

export function describeOwnGain({ holding }: Subject): string | null {
  if (!holding?.gain || holding.gain_pct === null) return null;
  return `Your own position ${describeMove(holding.gain_pct, false, 1)} on what you paid, a ${holding.gain_pct < 0 ? 'loss' : 'gain'} of ${formatUnsignedUsd(holding.gain)}.`;
}
