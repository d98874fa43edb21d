import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatSignedPct } from '@keelson/core/formatting/numbers';
import { findBenchmark, MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { measureReturnDistribution } from '@keelson/core/market/priceStatistics';
import { Decimal } from '@keelson/core/math/decimal';
import { STRESS_RETURNS_PCT, STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { TRADING_DAYS_PER_YEAR } from '@keelson/core/risk/riskStatistics';
import { clamp } from 'es-toolkit';

import type { ParsedQuestion } from '../../understanding/question';
import { listFigures } from '../figures';
import type { ToolResult } from '../tool';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { formatUnsignedUsd, formatLead } from './marketWording';
import { loadHistory, loadSessionCard } from './securityParts';

/** `spanName` is plural: "8 in 10 days". */
type Horizon = { tradingDayCount: number; spanName: string };

/** The honest answer to a request for a forecast: what past spans of that length returned. */
export async function describeReturnRange(
  request: MarketRequest,
  subject: Subject,
): Promise<ToolResult> {
  const { symbol, name, quote, holding, isProxy } = subject;
  const { tradingDayCount, spanName } = getHorizon(request.question);
  const history = await loadHistory(request, subject);
  const distribution = history && measureReturnDistribution(history, tradingDayCount);
  const isMarket = symbol === MARKET_SYMBOL && isProxy;
  const marketEvent = /\b(recession|crash|correction)\b/i
    .exec(request.question.text)?.[0]
    .toLowerCase();
  const asksValue = /(over|under)(valued|priced)|expensive|bubble/i.test(request.question.text);
  const lead = formatLead(
    asksValue && isMarket
      ? 'I can’t value the whole market, and a high price says little about the next year'
      : `Nobody can reliably predict ${isMarket ? `the ${marketEvent ? `next ${marketEvent}` : 'market'}` : `where ${name} goes next`}, and I won’t pretend to`,
  );
  const followUps = isMarket
    ? [
        request.investor ? MARKET_QUESTIONS.ownStressLoss : MARKET_QUESTIONS.bearMarketLesson,
        MARKET_QUESTIONS.high,
      ]
    : listSecurityQuestions(
        symbol,
        'suitability',
        subject.instrument.type === 'stock' ? 'valuation' : 'performance',
      );
  if (!distribution) {
    const sentences = [
      lead,
      'I also have too little of its price history to show you a fair range of past results.',
    ];
    return buildPricedResult(request, {
      freshness: quote,
      sentences,
      cards: [await loadSessionCard(request, subject)],
      followUps,
    });
  }

  const { min_pct, percentile10_pct, median_pct, percentile90_pct, max_pct, gain_frequency_pct } =
    distribution;
  const startDate = history.dates[0] ?? '';
  const citesStressYear = isMarket && tradingDayCount === TRADING_DAYS_PER_YEAR;
  const cardName = isProxy ? findBenchmark(symbol)?.label : symbol;

  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      lead,
      (request.question.durations[0]?.monthCount ?? 0) > 12
        ? 'My history is too short for a span that long, but it gives a one-year range.'
        : 'History gives a range instead.',
      `Since ${formatCalendarDate(startDate, 'monthYear')}, ${name} gained in ${formatPct(gain_frequency_pct, 0)} of all ${spanName}.`,
      `Eight in ten ended between ${formatSignedPct(percentile10_pct)} and ${formatSignedPct(percentile90_pct)}, and the worst was ${formatSignedPct(min_pct)}.`,
      citesStressYear
        ? `It can be worse: in 2008 it lost ${formatPct(-STRESS_RETURNS_PCT[2008].us_stocks)}.`
        : 'The future can fall outside that range.',
      'Plan for the whole range rather than for one guess.',
    ],
    personalNote:
      holding?.value &&
      min_pct < 0 &&
      `A repeat of the worst would take ${formatUnsignedUsd(new Decimal(holding.value).times(min_pct / 100))} off your ${formatUnsignedUsd(holding.value)} position.`,
    figures: listFigures(symbol, 'pct', {
      [`median return of past ${spanName}`]: median_pct,
      [`best return of past ${spanName}`]: max_pct,
    }),
    cards: [
      {
        type: 'return_range',
        symbol,
        title: `${cardName}: past ${spanName}`,
        start_date: startDate,
        distribution,
      },
    ],
    sources: citesStressYear ? [STRESS_YEAR_SOURCE] : [],
    followUps,
  });
}

/** Five years of prices cannot give a fair range for a span of more than a year. */
function getHorizon({ text, durations }: ParsedQuestion): Horizon {
  if (/\b(tomorrow|today|tonight|(mon|tues|wednes|thurs|fri)day)\b/i.test(text))
    return { tradingDayCount: 1, spanName: 'trading days' };
  if (/\b(week|wk)\b/i.test(text)) return { tradingDayCount: 5, spanName: 'weeks' };
  const askedMonthCount = durations[0]?.monthCount ?? (/\bmonth\b/i.test(text) ? 1 : 12);
  const monthCount = clamp(Math.round(askedMonthCount), 1, 12);
  return {
    tradingDayCount: (monthCount * TRADING_DAYS_PER_YEAR) / 12,
    spanName: `${monthCount}-month stretches`,
  };
}
