import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import type { SectorChange } from '@keelson/core/api/marketOverview';
import { formatPct, formatSignedPct } from '@keelson/core/formatting/numbers';
import {
  capitalizeFirst,
  joinList,
  joinSentences,
  type OptionalSentence,
} from '@keelson/core/formatting/text';
import { findBenchmark, MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { summarizeMarket } from '@keelson/core/market/marketSummary';
import { type Sector, SECTOR_ETF_SYMBOLS, SECTOR_LABELS } from '@keelson/core/market/sectors';
import { sumBy } from 'es-toolkit';

import { listFigures } from '../figures';
import type { Figure, ToolResult } from '../tool';
import { describePerformance } from './describePerformance';
import { MARKET_QUESTIONS } from './followUps';
import { citeHeadline, listHeadlineSources } from './headlineParts';
import {
  type AnswerPeriod,
  getAnswerPeriod,
  type MarketRequest,
  reportUnavailable,
  type Subject,
} from './marketRequest';
import { buildPricedResult } from './marketResult';
import {
  contradictsMove,
  describeMove,
  describeMoveSize,
  findMentionedDirection,
  formatLead,
} from './marketWording';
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
const SECOND_INDEX_SYMBOL = 'QQQ';

type BriefCard = MarketCardOf<'market_brief'>;
type RankedSector = { sector: Sector; name: string; changePct: number };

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

async function loadBriefCard(
  { market }: MarketRequest,
  index: Subject,
  { period, label }: AnswerPeriod,
): Promise<BriefCard> {
  const symbols = [
    MARKET_SYMBOL,
    index.symbol === MARKET_SYMBOL ? SECOND_INDEX_SYMBOL : index.symbol,
  ];
  const [changePcts, sectors, yields] = await Promise.all([
    market.getPriceChanges(symbols, period),
    market.getSectorChanges(period),
    period ? null : market.getTreasuryYields(),
  ]);
  return {
    type: 'market_brief',
    title: 'Market brief',
    period_label: period && label,
    freshness: index.quote,
    indexes: [...changePcts].map(([symbol, change_pct]) => ({
      symbol,
      label: findBenchmark(symbol)?.label ?? symbol,
      change_pct,
    })),
    ten_year_yield_pct: yields?.ten_year_pct ?? null,
    sectors,
    contributions: [],
  };
}

function rankSectors(sectors: SectorChange[]): RankedSector[] {
  return sectors.flatMap(({ sector, change_pct }) =>
    change_pct === null
      ? []
      : { sector, name: SECTOR_LABELS[sector].toLowerCase(), changePct: change_pct },
  );
}

function formatSector({ name, changePct }: RankedSector): string {
  return `${name} (${formatSignedPct(changePct)})`;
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

function listCardFigures(
  { indexes, sectors, ten_year_yield_pct }: BriefCard,
  periodLabel: string,
): Figure[] {
  return listFigures('market', 'pct', {
    ...Object.fromEntries(
      indexes.map(({ label, change_pct }) => [`${label} ${periodLabel}`, change_pct]),
    ),
    ...Object.fromEntries(
      sectors.map(({ sector, change_pct }) => [
        `${SECTOR_LABELS[sector]} ${periodLabel}`,
        change_pct,
      ]),
    ),
    '10-year Treasury yield': ten_year_yield_pct,
  });
}
