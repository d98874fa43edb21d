import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { measureDistanceFromHigh } from '@keelson/core/market/priceStatistics';

import { type Fact, stateFacts } from '../askedFacts';
import type { ToolResult } from '../tool';
import { MARKET_QUESTIONS } from './followUps';
import { getDefaultLookback } from './marketPeriods';
import { type MarketRequest, reportUnavailable, type Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { buildPeriodCard, loadHistory, loadPerformance } from './securityParts';

const CORRECTION_PCT = 10;
const BEAR_MARKET_PCT = 20;

export async function describeDistanceFromHigh(
  request: MarketRequest,
  index: Subject,
): Promise<ToolResult> {
  const { symbol, name, quote } = index;
  const history = await loadHistory(request, index);
  const high = history && measureDistanceFromHigh(history, quote);
  const year = getDefaultLookback(request, '1Y');
  const lookback =
    high && high.high_date > year.baseDate ? year : getDefaultLookback(request, '5Y');
  const performance = await loadPerformance(request, index, lookback);
  if (!high || !performance) return reportUnavailable(`past prices for ${name}`);

  const drawdownPct = -high.distance_pct;
  const since = `since ${formatCalendarDate(history.dates[0] ?? '', 'monthYear')}`;
  const facts: Fact[] = [
    {
      text:
        drawdownPct < 0.05
          ? 'It is at its high.'
          : `It is ${formatPct(drawdownPct)} below its high, ${classifyDrawdown(drawdownPct)}.`,
    },
    {
      cue: /\bwhen\b|how long/,
      text:
        drawdownPct === 0
          ? `${symbol}, the fund that tracks it, is at ${formatUsd(quote.price)}, above every close ${since}.`
          : `It peaked on ${formatCalendarDate(high.high_date, 'monthDayYear')}, when ${symbol}, the fund that tracks it, closed at ${formatUsd(high.high_price)}.`,
    },
    {
      text: `A fall of ${CORRECTION_PCT}% from a high is called a correction, and ${BEAR_MARKET_PCT}% a bear market.`,
    },
  ];
  return buildPricedResult(request, {
    freshness: quote,
    sentences: stateFacts(request.question, facts, name),
    cards: [buildPeriodCard(index, performance, lookback.label)],
    followUps: [
      request.investor ? MARKET_QUESTIONS.ownStressLoss : MARKET_QUESTIONS.year,
      MARKET_QUESTIONS.bearMarketLesson,
    ],
  });
}

function classifyDrawdown(drawdownPct: number): string {
  if (drawdownPct >= BEAR_MARKET_PCT) return 'which counts as a bear market';
  return drawdownPct >= CORRECTION_PCT
    ? 'which is a correction but not a bear market'
    : 'which is neither a correction nor a bear market';
}
