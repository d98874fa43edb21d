import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatDecimal, formatPct } from '@keelson/core/formatting/numbers';
import { measureRisk, type Performance } from '@keelson/core/market/performance';
import { Decimal, type DecimalValue } from '@keelson/core/math/decimal';
import { findDrawdownPeriod } from '@keelson/core/risk/drawdownPeriod';
import { calculateBeta, calculateDailyReturns } from '@keelson/core/risk/riskStatistics';
import { isEqual } from 'es-toolkit';

import { type Fact, stateFacts } from '../askedFacts';
import type { ToolResult } from '../tool';
import {
  describeMissingPeriod,
  describePerformance,
  loadMarketPerformance,
} from './describePerformance';
import { listSecurityQuestions } from './followUps';
import { findOwnLookback, getDefaultLookback } from './marketPeriods';
import { findAskedAmount, type MarketRequest, type Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { formatUnsignedUsd } from './marketWording';
import {
  buildPeriodCard,
  describeProxy,
  getCoveredLabel,
  loadMoveSize,
  loadPerformance,
} from './securityParts';

/** A volatility within this fraction of the market's counts as the same. */
const SIMILAR_VOLATILITY_FRACTION = 0.15;

export async function describeRisk(request: MarketRequest, subject: Subject): Promise<ToolResult> {
  const { question } = request;
  const lookback = findOwnLookback(question) ?? getDefaultLookback(request, '5Y');
  const performance = await loadPerformance(request, subject, lookback);
  if (!performance) return describeMissingPeriod(request, subject, lookback);
  const { volatility_pct, max_drawdown_pct } = measureRisk(performance);
  if (volatility_pct === null) return describePerformance(request, subject);

  const [marketPerformance, moveSize] = await Promise.all([
    loadMarketPerformance(request, subject, performance, lookback),
    loadMoveSize(request, subject),
  ]);
  const marketRisk = marketPerformance && measureRisk(marketPerformance);
  const label = getCoveredLabel(lookback.label, performance);
  const amount = findAskedAmount(question);
  const facts: Fact[] = [
    {
      cue: /\bbeta\b/,
      isCueRequired: true,
      text: describeBeta(performance, marketPerformance, label),
    },
    {
      cue: /\d/,
      isCueRequired: true,
      text:
        amount !== undefined &&
        `${describeLoss(amount, max_drawdown_pct)} ${formatUnsignedUsd(amount)}.`,
    },
    {
      cue: /recover|(?:come|bounce) back|how long/,
      isCueRequired: true,
      text: describeRecovery(performance),
    },
    {
      cue: /\b(?:day|daily)\b|this much(?! before)|\b(?:unusual|typical|normal)\b(?! stock)/,
      isCueRequired: true,
      text:
        moveSize &&
        `It moves about ${formatPct(moveSize.median_move_pct)} up or down on a typical day.`,
    },
    { text: describeRelativeVolatility(volatility_pct, marketRisk?.volatility_pct, label) },
    {
      cue: /worst|fall|fell|drop|crash|los[es]|downside|drawdown|\bbad\b|rough|deep|zero|halve/,
      text: `Its worst fall ${label} was ${formatPct(-max_drawdown_pct)}${marketRisk ? `, against ${formatPct(-marketRisk.max_drawdown_pct)} for the S&P 500` : ''}.`,
    },
    {
      cue: /volatility|deviation/,
      text: `Its volatility, roughly how far a normal year strays from the average, was ${formatPct(volatility_pct)}.`,
    },
  ];
  const value = subject.holding?.value;
  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      ...stateFacts(question, facts, subject.fullName),
      'The next fall can be deeper.',
      describeProxy(subject),
    ],
    personalNote:
      value &&
      `${describeLoss(value, max_drawdown_pct)} your ${formatUnsignedUsd(value)} position.`,
    cards: [buildPeriodCard(subject, performance, lookback.label)],
    followUps: listSecurityQuestions(subject.symbol, 'performance', 'suitability'),
  });
}

function describeRelativeVolatility(
  volatilityPct: number,
  marketPct: number | null | undefined,
  label: string,
): string | null {
  if (!marketPct) return null;
  const ratio = volatilityPct / marketPct;
  if (ratio > 1 + SIMILAR_VOLATILITY_FRACTION)
    return `It has swung about ${formatDecimal(ratio, 1)} times as much as the stock market ${label}.`;
  return `It has swung ${ratio < 1 - SIMILAR_VOLATILITY_FRACTION ? 'less than' : 'about as much as'} the stock market ${label}.`;
}

/** Null unless both securities have prices for the same dates. */
function describeBeta(
  performance: Performance,
  marketPerformance: Performance | null,
  label: string,
): string | null {
  if (!marketPerformance || !isEqual(performance.dates, marketPerformance.dates)) return null;
  const beta = calculateBeta(
    calculateDailyReturns(performance.totalReturnCloses),
    calculateDailyReturns(marketPerformance.totalReturnCloses),
  );
  return beta === null
    ? null
    : `Its beta ${label} was ${formatDecimal(beta, 2)}: on average it moved ${formatPct(beta, 2)} for each 1% that the market did.`;
}

function describeRecovery({ dates, totalReturnCloses }: Performance): string | null {
  const { peakIndex, troughIndex, recoveryIndex } = findDrawdownPeriod(
    calculateDailyReturns(totalReturnCloses),
  );
  if (troughIndex === 0) return null;
  const formatMonth = (index: number): string =>
    formatCalendarDate(dates[index] ?? '', 'monthYear');
  const recovery =
    recoveryIndex === null
      ? 'has not been made up yet'
      : `was made up by ${formatMonth(recoveryIndex)}`;
  return `Its worst fall ran from ${formatMonth(peakIndex)} to ${formatMonth(troughIndex)}, and ${recovery}.`;
}

/** Is completed by the money that would fall. */
function describeLoss(amount: DecimalValue, maxDrawdownPct: number): string {
  return `Another fall like its worst would take ${formatUnsignedUsd(new Decimal(amount).times(maxDrawdownPct / 100))} off`;
}
