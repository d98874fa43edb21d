import type { Mover } from '@keelson/core/api/marketOverview';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatPct, formatSignedPct, formatUsd } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { combineFreshness } from '@keelson/core/market/freshness';
import { measureDistanceFromHigh } from '@keelson/core/market/priceStatistics';

import type { ToolResult } from '../tool';
import { getDefaultLookback } from './describePerformance';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import {
  getSessionPeriod,
  type MarketRequest,
  reportUnavailable,
  type Subject,
} from './marketRequest';
import { buildPricedResult, listFigures } from './marketResult';
import { findMentionedDirection, formatLead } from './marketWording';
import { buildPeriodCard, loadHistory, loadPerformance } from './securityParts';

const CORRECTION_PCT = 10;
const BEAR_MARKET_PCT = 20;

export async function describeMovers(request: MarketRequest): Promise<ToolResult> {
  const { market, question, investor } = request;
  const { gainers, losers } = await market.getOverview();
  const direction = findMentionedDirection(question.text);
  const leadsWithLosers = gainers.length === 0 || (direction === 'down' && losers.length > 0);
  const [[leader, ...others], [opposite]] = leadsWithLosers ? [losers, gainers] : [gainers, losers];
  if (!leader) return reportUnavailable('the day’s biggest movers');

  const { label, isOver } = getSessionPeriod(request, leader.quote);
  const verb = isOver ? 'had' : 'has';
  const items = direction ? [leader, ...others] : [...gainers.slice(0, 3), ...losers.slice(0, 3)];
  const freshness = combineFreshness(items.map(({ quote }) => quote)) ?? leader.quote;
  const heldItems = items.filter((item) =>
    investor?.portfolio.holdings.some(({ symbol }) => symbol === item.symbol),
  );

  return buildPricedResult(request, {
    freshness,
    sentences: [
      formatLead(
        `${escapeMarkdown(leader.short_name)} ${verb} the biggest ${leadsWithLosers ? 'fall' : 'gain'} ${label}, at ${formatSignedPct(leader.quote.change_pct, 2)}`,
      ),
      others.length > 0 && `Behind it: ${joinList(others.slice(0, 2).map(formatMover))}.`,
      opposite &&
        `${formatMover(opposite)} ${verb} the biggest ${leadsWithLosers ? 'gain' : 'fall'}.`,
      (question.lookback !== null || /active|volume|trending|popular/i.test(question.text)) &&
        'I can only rank stocks by the latest day’s price move.',
      'I leave out penny stocks and thinly traded ones. One day’s move says little about the next.',
    ],
    personalNote:
      heldItems.length > 0 &&
      `Of these, you own ${joinList(heldItems.map(({ symbol }) => symbol))}.`,
    figures: items.flatMap(({ symbol, quote }) =>
      listFigures(symbol, 'pct', { 'day change': quote.change_pct }),
    ),
    cards: [{ type: 'quote_list', title: 'Top movers', freshness, items }],
    followUps: [...listSecurityQuestions(leader.symbol, 'move'), MARKET_QUESTIONS.sectors],
  });
}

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

  const fallPct = -high.distance_pct;
  const since = `since ${formatCalendarDate(history.dates[0] ?? '', 'monthYear')}`;
  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      formatLead(
        fallPct < 0.05
          ? `${name} is at its high`
          : `${name} is ${formatPct(fallPct)} below its high, ${classifyFall(fallPct)}`,
      ),
      `${symbol}, the fund that tracks it, is at ${formatUsd(quote.price)}.`,
      fallPct === 0
        ? `That tops every close ${since}, where my prices start.`
        : `Its highest close ${since} was ${formatUsd(high.high_price)}, on ${formatCalendarDate(high.high_date, 'monthDayYear')}.`,
      `A fall of ${CORRECTION_PCT}% from a high is called a correction, and ${BEAR_MARKET_PCT}% a bear market. Neither a high nor a dip tells you what comes next.`,
    ],
    cards: [buildPeriodCard(index, performance, lookback.label)],
    followUps: [
      request.investor ? MARKET_QUESTIONS.ownStressLoss : MARKET_QUESTIONS.year,
      MARKET_QUESTIONS.bearMarketLesson,
    ],
  });
}

function formatMover({ short_name, quote }: Mover): string {
  return `${escapeMarkdown(short_name)} (${formatSignedPct(quote.change_pct, 2)})`;
}

function classifyFall(fallPct: number): string {
  if (fallPct >= BEAR_MARKET_PCT) return 'which counts as a bear market';
  return fallPct >= CORRECTION_PCT
    ? 'which is a correction but not a bear market'
    : 'which is neither a correction nor a bear market';
}
