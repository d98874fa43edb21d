import type { Mover } from '@keelson/core/api/marketOverview';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { combineFreshness } from '@keelson/core/market/freshness';

import { listFigures } from '../figures';
import type { ToolResult } from '../tool';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import { getSessionPeriod } from './marketPeriods';
import { type MarketRequest, reportUnavailable } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { findMentionedDirection, formatLead } from './marketWording';

export async function describeMovers(request: MarketRequest): Promise<ToolResult> {
  const { market, question, investor } = request;
  const { gainers, losers } = await market.getOverview();
  const earlierText = question.previous?.topic === 'movers' ? question.previous.text : '';
  const direction = findMentionedDirection(question.text) ?? findMentionedDirection(earlierText);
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

function formatMover({ short_name, quote }: Mover): string {
  return `${escapeMarkdown(short_name)} (${formatSignedPct(quote.change_pct, 2)})`;
}
