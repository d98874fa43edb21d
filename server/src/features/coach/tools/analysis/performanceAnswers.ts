import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { MAX_BAR_COUNT } from '@keelson/core/analysis/rules/assessment';
import { assessBenchmark, createReturnsChart } from '@keelson/core/analysis/rules/benchmark';
import {
  createResultsChart,
  describeUnknownCosts,
  type HoldingResult,
  rankByGain,
  rankResults,
} from '@keelson/core/analysis/rules/performers';
import { sliceReturnPoints } from '@keelson/core/analysis/sliceReturnPoints';
import { describeExclusion } from '@keelson/core/analysis/wording';
import type { ValueHistory } from '@keelson/core/api/portfolio';
import { formatPct, formatSignedPct } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList, joinSentences } from '@keelson/core/formatting/text';
import { describeTradingDate } from '@keelson/core/market/freshness';
import { measurePerformance } from '@keelson/core/market/performance';
import { difference, maxBy, sumBy } from 'es-toolkit';

import type { LookbackPeriod } from '../../understanding/question';
import {
  type AnalysisAnswer,
  type AnalysisRequest,
  presentAssessment,
  RUNNER_UP_PATTERN,
} from './analysisAnswer';

/** `label` completes "It is up 4% …". `results` are ranked, best first. */
type PeriodResults = { label: string; results: HoldingResult[]; exclusion: string };

export async function answerPerformer(
  request: AnalysisRequest,
  rank: 'best' | 'worst',
): Promise<AnalysisAnswer> {
  const { label, results, exclusion } = await loadPeriodResults(request);
  const sign = rank === 'best' ? 1 : -1;
  const rankedResults = rank === 'best' ? results : results.toReversed();
  const [first, second] = rankedResults;
  const matchingResults = rankedResults.filter(({ amount }) => sign * amount > 0);
  const largestInDollars = maxBy(results, ({ amount }) => sign * amount);
  const card = {
    title: capitalizeFirst(label),
    metrics: [],
    chart: first ? createResultsChart(results) : null,
  };
  if (!first) return { text: `**I can't rank your holdings ${label}.** ${exclusion}`, card };
  return {
    text: joinSentences(
      `**${first.symbol} is your ${rank} performer ${label}, at ${formatSignedPct(first.changePct)}.**`,
      `That is a ${first.amount < 0 ? 'loss' : 'gain'} of ${formatMetric(Math.abs(first.amount), 'usd')} on your shares.`,
      rank === 'worst' && first.changePct >= 0 && 'So none of them is down.',
      exclusion,
    ),
    details: [
      [RUNNER_UP_PATTERN, second && `Next is ${describeResult(second)}.`],
      [
        /\b(?:dollars|money)\b/i,
        largestInDollars &&
          `In dollars it is ${largestInDollars.symbol}, at ${formatMetric(largestInDollars.amount, 'signed_usd')} ${label}.`,
      ],
      [
        /\b(?:any\w*|others?|else|3|three|winners|losers|losses|which are)\b/i,
        matchingResults.length > 0 &&
          `You are ${rank === 'best' ? 'up most' : 'down'} on ${joinList(matchingResults.slice(0, MAX_BAR_COUNT).map(describeResult))}.`,
      ],
    ],
    card,
  };
}

export async function answerPerformance(request: AnalysisRequest): Promise<AnalysisAnswer> {
  const { label, results, exclusion } = await loadPeriodResults(request);
  const largest = maxBy(results, ({ amount }) => Math.abs(amount));
  const driver =
    largest &&
    results.length > 1 &&
    `${largest.symbol} made the biggest difference ${label}, ${formatMetric(largest.amount, 'signed_usd')}.`;
  const card = {
    title: capitalizeFirst(label),
    metrics: [],
    chart: largest ? createResultsChart(results) : null,
  };
  if (!request.question.lookback) {
    const facts = [describeTotalGain(request), describeDayChange(request)].filter(Boolean);
    const [headline, detail] = isAboutToday(request) ? facts.toReversed() : facts;
    return { text: joinSentences(`**${headline}**`, driver, detail, exclusion), card };
  }

  const recorded = await loadRecordedPeriod(request, request.question.lookback);
  const last = recorded?.points.at(-1);
  if (recorded && last) {
    return {
      text: joinSentences(
        `**You are ${describeChange(last.gain, last.return_pct)} ${label}.**`,
        `That ${recorded.includes_dividends ? 'includes dividends' : 'is price change only'} and leaves out money you added.`,
        last.benchmark_return_pct !== null &&
          `The S&P 500 returned ${formatSignedPct(last.benchmark_return_pct, 2)}.`,
      ),
      card: { ...card, chart: createReturnsChart(recorded.points) },
    };
  }
  const amount = sumBy(results, (result) => result.amount);
  const headline = largest
    ? `The shares you hold now ${amount < 0 ? 'lost' : 'gained'} ${formatMetric(Math.abs(amount), 'usd')} in price ${label}.`
    : `I have no prices for your holdings ${label}.`;
  return {
    text: joinSentences(
      `**${headline}**`,
      driver,
      "Your record here doesn't go back that far, so your own result may differ.",
      exclusion,
    ),
    card,
  };
}

export async function answerBenchmark(request: AnalysisRequest): Promise<AnalysisAnswer> {
  const { question, input, context } = request;
  const recordedPeriod =
    question.lookback && (await loadRecordedPeriod(request, question.lookback));
  const range = /\b(?:since i|all.time|whole time|longer)\b/i.test(question.text) ? 'All' : '1Y';
  const recorded = recordedPeriod ?? (await context.loadValueHistory?.(range)) ?? null;
  return presentAssessment('benchmark', assessBenchmark(input, recorded));
}

export function describeDayChange(request: AnalysisRequest): string {
  const { day_change, day_change_pct } = request.input.investor.portfolio;
  return `You are ${describeChange(Number(day_change), day_change_pct)} ${describeSession(request)}.`;
}

export function describeTotalGain({ input }: AnalysisRequest): string | null {
  const { total_gain, total_gain_pct } = input.investor.portfolio;
  return total_gain_pct === null
    ? null
    : `Overall you are ${describeChange(Number(total_gain), total_gain_pct, 1)} on what you paid.`;
}

function describeResult({ symbol, changePct }: HoldingResult): string {
  return `${symbol} (${formatSignedPct(changePct)})`;
}

function describeChange(amount: number, changePct: number, fractionDigits = 2): string {
  return `${amount < 0 ? 'down' : 'up'} ${formatMetric(Math.abs(amount), 'usd')} (${formatPct(Math.abs(changePct), fractionDigits)})`;
}

function describeSession({ input }: AnalysisRequest): string {
  return describeTradingDate(
    input.investor.portfolio.day_change_date ?? input.currentDate,
    input.currentDate,
  );
}

function isAboutToday({ question }: AnalysisRequest): boolean {
  return /\b(today|this morning|tonight|day's|daily)/i.test(question.text);
}

/** Null when the user's snapshots begin after the period does. */
async function loadRecordedPeriod(
  { context }: AnalysisRequest,
  period: LookbackPeriod,
): Promise<ValueHistory | null> {
  const history = await context.loadValueHistory?.('All');
  const points = history && sliceReturnPoints(history.points, period);
  return history && points ? { ...history, points } : null;
}

async function loadPeriodResults(request: AnalysisRequest): Promise<PeriodResults> {
  const { holdings } = request.input;
  const { lookback } = request.question;
  if (!lookback && !isAboutToday(request)) {
    return {
      label: 'since you bought',
      results: rankByGain(holdings),
      exclusion: describeUnknownCosts(holdings),
    };
  }
  const results = lookback
    ? await measureHoldings(request, lookback)
    : holdings.flatMap(({ symbol, day_change, day_change_pct }) =>
        day_change_pct === null
          ? []
          : [{ symbol, amount: Number(day_change), changePct: day_change_pct }],
      );
  const missingSymbols = difference(
    holdings.map(({ symbol }) => symbol),
    results.map(({ symbol }) => symbol),
  );
  return {
    label: lookback?.label ?? describeSession(request),
    results: rankResults(results),
    exclusion: describeExclusion(missingSymbols, 'no prices for that period'),
  };
}

async function measureHoldings(
  { input, context }: AnalysisRequest,
  period: LookbackPeriod,
): Promise<HoldingResult[]> {
  const symbols = input.holdings.map(({ symbol }) => symbol);
  const [histories, quotes] = await Promise.all([
    context.market.getHistories(symbols),
    context.market.getQuotes(symbols),
  ]);
  return input.holdings.flatMap(({ symbol, quantity }) => {
    const performance = measurePerformance(histories.get(symbol), quotes.get(symbol), period);
    if (!performance?.coversPeriod) return [];
    const amount = Number(quantity) * (performance.endPrice - performance.startPrice);
    return [{ symbol, amount, changePct: performance.priceChangePct }];
  });
}
