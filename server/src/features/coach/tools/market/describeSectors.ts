import { formatPct, formatSignedPct } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { SECTOR_ETF_SYMBOLS } from '@keelson/core/market/sectors';
import { sumBy } from 'es-toolkit';

import type { ToolResult } from '../tool';
import { MARKET_QUESTIONS } from './followUps';
import {
  formatSector,
  listCardFigures,
  loadBriefCard,
  type RankedSector,
  rankSectors,
} from './marketBrief';
import { getAnswerPeriod } from './marketPeriods';
import { type MarketRequest, reportUnavailable, type Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { describeMove, findMentionedDirection, formatLead } from './marketWording';

export async function describeSectors(
  request: MarketRequest,
  marketIndex: Subject,
): Promise<ToolResult> {
  const answerPeriod = getAnswerPeriod(request, marketIndex.quote);
  const { label, isOver } = answerPeriod;
  const card = await loadBriefCard(request, marketIndex, answerPeriod);
  const ranked = rankSectors(card.sectors);
  const [best, worst] = [ranked[0], ranked.at(-1)];
  if (!best || !worst) return reportUnavailable('sector prices for that time');

  const named = request.subjects.flatMap(({ symbol }) =>
    ranked.filter(({ sector }) => SECTOR_ETF_SYMBOLS[sector] === symbol),
  );
  const asksWorst = findMentionedDirection(request.question.text) === 'down';
  const focus = named[0] ?? (asksWorst ? worst : best);
  const verb = isOver ? 'was' : 'is';
  const runnersUp = asksWorst ? ranked.slice(-3, -1).reverse() : ranked.slice(1, 3);
  const marketPct = card.indexes.find(({ symbol }) => symbol === MARKET_SYMBOL)?.change_pct;
  const sentences =
    named.length > 0
      ? [
          formatLead(
            `${joinList(named.map(({ name, changePct }) => `the ${name} sector ${describeMove(changePct, isOver, 1)}`))} ${label}`,
          ),
          `That puts ${focus.name} at number ${ranked.indexOf(focus) + 1} of ${ranked.length}.`,
          focus !== best && `The strongest ${verb} ${formatSector(best)}.`,
          focus !== worst && `The weakest ${verb} ${formatSector(worst)}.`,
        ]
      : [
          formatLead(
            `The ${asksWorst ? 'weakest' : 'strongest'} sector ${label} ${verb} ${focus.name}, at ${formatSignedPct(focus.changePct)}`,
          ),
          runnersUp.length > 0 &&
            `Next ${isOver ? 'came' : 'come'} ${joinList(runnersUp.map(formatSector))}.`,
          `The ${asksWorst ? 'strongest' : 'weakest'} ${verb} ${formatSector(asksWorst ? best : worst)}.`,
        ];

  return buildPricedResult(request, {
    freshness: marketIndex.quote,
    sentences: [
      ...sentences,
      answerPeriod.note,
      marketPct !== undefined && `The S&P 500 as a whole ${describeMove(marketPct, isOver, 1)}.`,
      'Each figure is the price change of a fund that tracks it.',
    ],
    personalNote: describeExposure(request, focus),
    figures: listCardFigures(card, label),
    cards: [{ ...card, title: 'Sectors', indexes: [] }],
    followUps: [
      request.investor ? MARKET_QUESTIONS.ownSectors : MARKET_QUESTIONS.summary,
      MARKET_QUESTIONS.movers,
    ],
  });
}

function describeExposure(
  { investor }: MarketRequest,
  { sector, name }: RankedSector,
): string | null {
  const holdings = investor?.portfolio.holdings.filter(({ group }) => group === sector) ?? [];
  if (holdings.length === 0) return null;
  const symbols = joinList(holdings.slice(0, 3).map(({ symbol }) => symbol));
  const weight = formatPct(sumBy(holdings, ({ weight_pct }) => weight_pct ?? 0));
  return `You have ${weight} of your portfolio directly in ${name}, ${holdings.length > 3 ? 'mostly ' : ''}through ${symbols}.`;
}
