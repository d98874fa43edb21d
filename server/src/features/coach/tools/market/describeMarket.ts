import { formatPct } from '@keelson/core/formatting/numbers';
import {
  capitalizeFirst,
  joinSentences,
  type OptionalSentence,
} from '@keelson/core/formatting/text';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { summarizeMarket } from '@keelson/core/market/marketSummary';

import type { ToolResult } from '../tool';
import { describePerformance } from './describePerformance';
import { MARKET_QUESTIONS } from './followUps';
import { citeHeadline, listHeadlineSources } from './headlineParts';
import {
  type BriefCard,
  formatSector,
  listCardFigures,
  loadBriefCard,
  type RankedSector,
  rankSectors,
} from './marketBrief';
import { getAnswerPeriod } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { contradictsMove, describeMove, describeMoveSize, formatLead } from './marketWording';
import { summarizePortfolioImpact } from './portfolioImpact';
import { describeProxy, loadMoveSize } from './securityParts';

export const CAUSE_PATTERN = /\b(why|driv\w+|behind|caus\w+|reason|because|how come)\b/i;
const NEWS_PATTERN = /\b(news|headlines?)\b/i;
const RARITY_PATTERN =
  /\b(unusual|normal|rare|typical|volatile|nervous|jumpy|a lot|that bad|big (deal|move|drop))\b/i;
const SIZE_PATTERN = /\b(by how much|how many (points|percent))\b/i;
/** What people ask about along with the market, although the upstream lacks it. */
const MISSING_DATA_PATTERNS = {
  'the VIX': /\bvix\b/i,
  'figures on jobs or economic growth': /econom|unemploy|jobs|\bgdp\b/i,
  'futures prices': /futures/i,
  'exchange rates': /\bthe (?:dollar|euro|yen)\b/i,
  'other countries’ indexes': /europe|asia|japan|china|\b(?:ftse|dax|nikkei)\b/i,
};

/** `index` is the S&P 500, unless the question named another. */
export async function describeMarket(request: MarketRequest, index: Subject): Promise<ToolResult> {
  const { market, question, status } = request;
  const answerPeriod = getAnswerPeriod(request, index.quote);
  const { period, label, isOver } = answerPeriod;
  const asksCause = CAUSE_PATTERN.test(question.text);
  const [card, impact, moveSize, headlines] = await Promise.all([
    loadBriefCard(request, index, answerPeriod),
    summarizePortfolioImpact(request, answerPeriod),
    period ? null : loadMoveSize(request, index),
    asksCause || NEWS_PATTERN.test(question.text) ? market.getHeadlines(null) : undefined,
  ]);
  const changePct = card.indexes.find(({ symbol }) => symbol === index.symbol)?.change_pct;
  if (changePct === undefined) return describePerformance(request, index);

  const headline = headlines?.[0];
  const isIndexNamed = request.subjects.length > 0 || SIZE_PATTERN.test(question.text);
  const [missingData] =
    Object.entries(MISSING_DATA_PATTERNS).find(([, pattern]) => pattern.test(question.text)) ?? [];
  const summary = isIndexNamed
    ? `${index.name} ${describeMove(changePct, isOver)} ${label}`
    : summarizeMarket(changePct, card.sectors, answerPeriod);
  const correctedSummary = contradictsMove(question.text, changePct)
    ? `In fact, ${summary.replace(/^Stocks/, 'stocks')}`
    : summary;
  const asksRarity = moveSize && RARITY_PATTERN.test(question.text);
  const finding = asksRarity ? `This is ${describeMoveSize(moveSize)}` : correctedSummary;
  const isCauseFollowUp = asksCause && question.previous?.intent === 'market_overview';

  return buildPricedResult(request, {
    freshness: index.quote,
    sentences: isCauseFollowUp
      ? describeSectorSpread(card)
      : [
          missingData
            ? `${formatLead(`I don’t have ${missingData}`)} ${capitalizeFirst(finding)}.`
            : formatLead(finding),
          answerPeriod.note,
          !isIndexNamed &&
            `The S&P 500 ${describeMove(changePct, isOver)}, going by ${MARKET_SYMBOL}, a fund that tracks it.`,
          moveSize && !asksRarity && `That is ${describeMoveSize(moveSize)}.`,
          asksRarity &&
            `It moved more than this on ${formatPct(100 - moveSize.percentile, 0)} of days in the past year.`,
          isIndexNamed && describeProxy(index),
          period && 'That is the price change, without dividends.',
          headlines === undefined && describeBreadth(rankSectors(card.sectors), isOver),
        ],
    evidence: joinSentences(
      asksCause && !isCauseFollowUp && 'Prices alone don’t show why it moved.',
      headline && `The latest headline is ${citeHeadline(headline, status)}.`,
    ),
    personalNote: !isCauseFollowUp && impact.note,
    figures: listCardFigures(card, label),
    cards: [{ ...card, contributions: impact.contributions }],
    sources: listHeadlineSources(headline ? [headline] : [], status),
    followUps: [
      MARKET_QUESTIONS.movers,
      period ? MARKET_QUESTIONS.rates : MARKET_QUESTIONS.year,
      MARKET_QUESTIONS.high,
    ],
  });
}

/** Answers "why?" without repeating the summary that the previous answer gave. */
function describeSectorSpread({ sectors }: BriefCard): OptionalSentence[] {
  const ranked = rankSectors(sectors);
  const [best, worst] = [ranked[0], ranked.at(-1)];
  return [
    formatLead('Prices alone don’t show why the market moved, only where'),
    best && worst && `The sectors run from ${formatSector(best)} down to ${formatSector(worst)}.`,
    'Most moves have no single cause.',
  ];
}

function describeBreadth(ranked: RankedSector[], isOver: boolean): string | null {
  if (ranked.length === 0) return null;
  const risingCount = ranked.filter(({ changePct }) => changePct > 0).length;
  return `Of the ${ranked.length} sectors, ${risingCount || 'none'} ${isOver ? 'rose' : `${risingCount > 1 ? 'are' : 'is'} up`}.`;
}
