import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { MAX_MONTH_COUNT } from '@keelson/core/calculators/growth';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatDecimal, formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import {
  calculateAnnualReturnPct,
  measureRisk,
  type Performance,
} from '@keelson/core/market/performance';
import { addMonths, countDaysBetween } from '@keelson/core/math/calendarDate';
import { Decimal } from '@keelson/core/math/decimal';
import { calculateChangePct } from '@keelson/core/math/percent';

import type { LookbackPeriod } from '../../understanding/question';
import { listFigures } from '../figures';
import type { ToolResult } from '../tool';
import { describePrice } from './describePrice';
import { listSecurityQuestions } from './followUps';
import {
  getAnswerPeriod,
  getDefaultLookback,
  loadSubjects,
  type MarketRequest,
  type Subject,
} from './marketRequest';
import { buildPricedResult } from './marketResult';
import { describeMove, describeReturn, formatUnsignedUsd, formatLead } from './marketWording';
import {
  buildPeriodCard,
  describeProxy,
  getCoveredLabel,
  loadPerformance,
  loadSessionCard,
} from './securityParts';

const RECORD_PATTERN = /all[ -]?time|\b(ath|record|peak|top|ever)\b/i;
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

export async function describePerformance(
  request: MarketRequest,
  subject: Subject,
): Promise<ToolResult> {
  const asksRisk = request.question.topic === 'risk';
  const lookback =
    request.question.lookback ??
    findDurationLookback(request) ??
    getDefaultLookback(request, asksRisk ? '5Y' : '1Y');
  const performance = await loadPerformance(request, subject, lookback);
  if (!performance) return describeMissingPeriod(request, subject, lookback);

  const [marketSubject] =
    subject.symbol === MARKET_SYMBOL ? [] : await loadSubjects(request, [MARKET_SYMBOL]);
  const marketPerformance = marketSubject
    ? await loadPerformance(request, marketSubject, {
        ...lookback,
        baseDate: performance.startDate,
      })
    : null;
  const measurement = {
    subject,
    performance,
    marketPerformance,
    label: getCoveredLabel(lookback.label, performance),
  };
  const { volatility_pct, max_drawdown_pct } = measureRisk(performance);
  const [lead, ...details] =
    (asksRisk && describeRisk(measurement)) || describeGrowth(measurement, request);

  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      lead,
      !performance.coversPeriod && 'That is as far back as my prices go.',
      ...details,
      describeProxy(subject),
    ],
    personalNote: asksRisk
      ? describePositionDrawdown(subject, max_drawdown_pct)
      : describeOwnGain(subject),
    figures: listFigures(subject.symbol, 'pct', {
      [`total return ${measurement.label}`]: performance.totalReturnPct,
      volatility: volatility_pct,
      'worst fall': max_drawdown_pct,
    }),
    cards: [buildPeriodCard(subject, performance, lookback.label)],
    followUps: listSecurityQuestions(
      subject.symbol,
      marketSubject ? 'comparison' : 'range',
      'dividend',
      'suitability',
    ),
  });
}

export async function describeRange(request: MarketRequest, subject: Subject): Promise<ToolResult> {
  const { question } = request;
  const asksRecord = RECORD_PATTERN.test(question.text);
  const isDefaultPeriod = asksRecord || /52/.test(question.text);
  const lookback =
    (isDefaultPeriod ? null : question.lookback) ??
    getDefaultLookback(request, asksRecord ? '5Y' : '1Y');
  const performance = await loadPerformance(request, subject, lookback);
  if (!performance) return describeMissingPeriod(request, subject, lookback);

  const { closes, dates } = performance;
  const price = Number(subject.quote.price);
  const [low, high] = [Math.min(...closes), Math.max(...closes)];
  const formatDate = (close: number): string =>
    formatCalendarDate(dates[closes.lastIndexOf(close)] ?? '', 'monthDayYear');
  const label = getCoveredLabel(lookback.label, performance);
  const name = subject.isProxy ? subject.symbol : subject.fullName;
  const lead = asksRecord
    ? `${name} is ${describeDistance(price, high)} its highest close ${label}, ${formatUsd(high)}`
    : `${name} has ranged from ${formatUsd(low)} to ${formatUsd(high)} ${label}`;

  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      formatLead(lead),
      asksRecord
        ? `That was on ${formatDate(high)}, and the price is now ${formatUsd(price)}. My prices go back about five years, so an older record would not show here.`
        : `At ${formatUsd(price)} it is ${describeDistance(price, high)} the high of ${formatDate(high)} and ${describeDistance(price, low)} the low of ${formatDate(low)}, going by closing prices.`,
      'Where a price sits in its range doesn’t tell you whether it is cheap.',
    ],
    personalNote: describeOwnGain(subject),
    cards: [
      { ...buildPeriodCard(subject, performance, lookback.label), price_range: { low, high } },
    ],
    followUps: listSecurityQuestions(
      subject.symbol,
      subject.instrument.type === 'stock' ? 'valuation' : 'dividend',
      'performance',
      'headlines',
    ),
  });
}

async function describeMissingPeriod(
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

function describeGrowth(
  { subject, performance, marketPerformance, label }: Measurement,
  { question }: MarketRequest,
): OptionalSentence[] {
  const { startPrice, endPrice, priceChangePct, totalReturnPct, includesDividends } = performance;
  const isOver = Boolean(question.lookback?.endDate);
  const prices = `from ${formatUsd(startPrice)} to ${formatUsd(endPrice)}`;
  const amount = question.amounts.find(({ cadence }) => cadence === 'once')?.value;
  const isLong =
    countDaysBetween(performance.startDate, performance.endDate) >= MIN_ANNUALIZED_DAY_COUNT;
  const { max_drawdown_pct } = measureRisk(performance);
  const move = `${describeMove(priceChangePct, isOver)} ${label}`;
  if (isOver && !amount && !subject.isProxy && PAST_PRICE_PATTERN.test(question.text)) {
    const endDate = formatCalendarDate(performance.endDate, 'monthDayYear');
    return [
      formatLead(`${subject.fullName} closed at ${formatUsd(endPrice)} on ${endDate}`),
      `It ${move}, from ${formatUsd(startPrice)}, and is now at ${formatUsd(subject.quote.price)}.`,
      'Past prices are adjusted for any later stock split.',
    ];
  }
  return [
    amount
      ? formatLead(
          `${formatUnsignedUsd(amount)} in ${subject.fullName} would have become ${formatUnsignedUsd(new Decimal(amount).times(1 + totalReturnPct / 100))} ${label}`,
        )
      : formatLead(`${subject.fullName} ${move}${subject.isProxy ? '' : `, ${prices}`}`),
    amount ? `The price ${describeMove(priceChangePct, true, 1)}, ${prices}.` : null,
    !includesDividends &&
      'That is the price change alone, because I can’t get its dividends right now.',
    totalReturnPct - priceChangePct >= 0.1 &&
      `With dividends reinvested it ${describeReturn(totalReturnPct)}.`,
    isLong && `That works out to ${formatPct(calculateAnnualReturnPct(performance))} a year.`,
    marketPerformance?.includesDividends === includesDividends &&
      `Over the same time the S&P 500 ${describeReturn(marketPerformance.totalReturnPct)}${includesDividends ? ', counting dividends' : ''}.`,
    max_drawdown_pct <= -1 &&
      performance.dates.length > 2 &&
      `Its worst fall along the way was ${formatPct(-max_drawdown_pct)}.`,
  ];
}

function describeRisk({
  subject,
  performance,
  marketPerformance,
  label,
}: Measurement): OptionalSentence[] | null {
  const risk = measureRisk(performance);
  const marketRisk = marketPerformance && measureRisk(marketPerformance);
  if (risk.volatility_pct === null) return null;
  const ratio = marketRisk?.volatility_pct ? risk.volatility_pct / marketRisk.volatility_pct : null;
  return [
    formatLead(`${subject.fullName} ${describeRelativeVolatility(ratio)}`),
    `Its volatility ${label} was ${formatPct(risk.volatility_pct)}, which is roughly how far a normal year strays from its average.`,
    `Its worst fall from a peak was ${formatPct(-risk.max_drawdown_pct)}.`,
    marketRisk &&
      `For the S&P 500 those figures were ${formatPct(marketRisk.volatility_pct)} and ${formatPct(-marketRisk.max_drawdown_pct)}.`,
  ];
}

function describeRelativeVolatility(ratio: number | null): string {
  if (ratio === null) return 'can fall as well as rise';
  if (ratio > 1.15)
    return `has swung about ${formatDecimal(ratio, 1)} times as much as the stock market`;
  return `has swung ${ratio < 0.85 ? 'less than' : 'about as much as'} the stock market`;
}

function describeDistance(price: number, level: number): string {
  const distancePct = calculateChangePct(level, price);
  if (Math.abs(distancePct) < 0.05) return 'right at';
  return `${formatPct(Math.abs(distancePct))} ${distancePct < 0 ? 'below' : 'above'}`;
}

function describeOwnGain({ holding }: Subject): string | null {
  if (!holding?.gain || holding.gain_pct === null) return null;
  return `Your own position ${describeMove(holding.gain_pct, false, 1)} on what you paid, a ${holding.gain_pct < 0 ? 'loss' : 'gain'} of ${formatUnsignedUsd(holding.gain)}.`;
}

function describePositionDrawdown({ holding }: Subject, maxDrawdownPct: number): string | null {
  if (!holding?.value) return null;
  const loss = new Decimal(holding.value).times(maxDrawdownPct / 100);
  return `Another fall like its worst would take ${formatUnsignedUsd(loss)} off your ${formatUnsignedUsd(holding.value)} position.`;
}
