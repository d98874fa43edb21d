import type { LabeledChange } from '@keelson/core/api/coach-cards/marketCards';
import type { Headline } from '@keelson/core/api/market';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList } from '@keelson/core/formatting/text';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { calculatePriceGain } from '@keelson/core/market/contributions';
import {
  SECTOR_ETF_SYMBOLS,
  SECTOR_LABELS,
  SHORT_SECTOR_LABELS,
} from '@keelson/core/market/sectors';
import { getPreviousTradingDate } from '@keelson/core/market/tradingCalendar';
import { orderBy, uniqBy } from 'es-toolkit';

import { getNewYorkDate } from '../../../../calendar/newYorkTime';
import type { ToolResult } from '../tool';
import { describePerformance } from './describePerformance';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import { CARD_HEADLINE_COUNT, citeHeadline, listHeadlineSources } from './headlineParts';
import {
  type AnswerPeriod,
  getAnswerPeriod,
  getSessionPeriod,
  type MarketRequest,
  type Subject,
} from './marketRequest';
import { buildPricedResult } from './marketResult';
import {
  contradictsMove,
  describeMove,
  describeMoveSize,
  formatAmount,
  formatEasternTime,
  formatLead,
} from './marketWording';
import { describePosition, describeShares, loadMoveSize, loadPerformance } from './securityParts';

/** Events that people ask about, with the words that a headline about one would use. */
const EVENT_PATTERNS = {
  earnings: /earning|quarterly results/i,
  'a lawsuit': /lawsuit|\bsue[sd]?\b|court/i,
  'a stock split': /split/i,
  layoffs: /layoffs?|laying off|job cuts/i,
  'a takeover': /acqui|merg|takeover|buyout/i,
  'a recall': /recall/i,
};

/** With `isMarketWide`, `subjects` holds only the market's index. */
export async function describeHeadlines(
  request: MarketRequest,
  subjects: [Subject, ...Subject[]],
  isMarketWide: boolean,
): Promise<ToolResult> {
  const { market, question, status } = request;
  const [subject] = subjects;
  const lists = await Promise.all(
    subjects.map(({ symbol }) => market.getHeadlines(isMarketWide ? null : symbol)),
  );
  const [eventName, eventPattern] =
    Object.entries(EVENT_PATTERNS).find(([, pattern]) => pattern.test(question.text)) ?? [];
  const match = lists.flat().find((headline) => headline && eventPattern?.test(headline.title));
  const countEach = Math.ceil((CARD_HEADLINE_COUNT + 1) / subjects.length);
  const newest = orderBy(
    lists.flatMap((list) => list?.slice(0, countEach) ?? []),
    ['published_at'],
    ['desc'],
  );
  const headlines = uniqBy([...(match ? [match] : []), ...newest], ({ id }) => id).slice(
    0,
    CARD_HEADLINE_COUNT + 1,
  );

  const topic = isMarketWide ? 'the market' : joinList(subjects.map(({ name }) => name));
  const { label, isOver } = getSessionPeriod(request, subject.quote);
  const moves = subjects.map(
    ({ name, quote }) => `${name} ${describeMove(quote.change_pct, isOver)}`,
  );
  const [headline] = headlines;
  const absence = lists.includes(null)
    ? `I can’t get headlines on ${topic} right now`
    : `I have no recent headlines on ${topic}`;
  const presence = eventName
    ? `${match ? 'A' : 'No'} recent headline on ${topic} mentions ${eventName}`
    : `Here is the latest on ${topic}`;
  const finding = headline ? presence : absence;
  const asksEarningsDate = eventName === 'earnings' && /\b(when|date)/i.test(question.text);

  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      asksEarningsDate
        ? `${formatLead(`I don’t have earnings dates for ${topic}`)} The company’s investor relations page lists them. ${finding}.`
        : formatLead(finding),
      headline && `${match ? 'It' : 'The newest'} is ${citeHeadline(headline, status)}.`,
      `As for prices, ${joinList(moves)} ${label}.`,
      headline &&
        `I see only headlines, not ${eventName === 'earnings' ? 'results, estimates or ' : ''}the articles, so read a story before you act on it.`,
    ],
    personalNote: subjects.length === 1 && !isMarketWide && describePosition(request, subject),
    cards: [
      {
        type: 'news',
        symbol: isMarketWide || subjects.length > 1 ? null : subject.symbol,
        title: 'Headlines',
        freshness: headline ? null : subject.quote,
        moves: headline
          ? []
          : subjects.map(({ symbol, quote }) => ({
              symbol,
              label: symbol,
              change_pct: quote.change_pct,
            })),
        headlines,
      },
    ],
    sources: listHeadlineSources(headlines, status),
    followUps: isMarketWide
      ? [MARKET_QUESTIONS.summary, MARKET_QUESTIONS.movers]
      : listSecurityQuestions(subject.symbol, 'move', 'performance'),
  });
}

/** Sets the move beside its sector's and the market's. It names no cause: only a headline may. */
export async function explainMove(request: MarketRequest, subject: Subject): Promise<ToolResult> {
  const { market, question, status } = request;
  const { symbol, fullName, quote, instrument } = subject;
  const answerPeriod = getAnswerPeriod(request, quote);
  const { period, label, isOver } = answerPeriod;
  const [moves, allHeadlines, moveSize] = await Promise.all([
    loadMoves(request, subject, answerPeriod),
    market.getHeadlines(symbol),
    period ? null : loadMoveSize(request, subject),
  ]);
  const [ownMove, ...peerMoves] = moves;
  if (ownMove?.symbol !== symbol) return describePerformance(request, subject);

  const headlines = allHeadlines && selectHeadlines(allHeadlines, subject, answerPeriod);
  const getPeerName = (peer: LabeledChange): string =>
    peer.symbol === MARKET_SYMBOL || !instrument.sector
      ? 'the S&P 500'
      : `the ${SECTOR_LABELS[instrument.sector].toLowerCase()} sector`;
  const relation = peerMoves[0]
    ? `, ${describeRelation(ownMove.change_pct, peerMoves[0].change_pct)} ${peerMoves.length > 1 ? 'its sector' : getPeerName(peerMoves[0])}`
    : '';
  const followsOwnQuote =
    question.previous?.topic === 'price' && question.previous.symbols.includes(symbol) && !period;
  const peers = peerMoves.map(
    (peer) => `${getPeerName(peer)} ${describeMove(peer.change_pct, isOver)}`,
  );

  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      formatLead(
        `${contradictsMove(question.text, ownMove.change_pct) ? 'In fact, ' : ''}${fullName} ${describeMove(ownMove.change_pct, isOver)} ${label}${relation}`,
      ),
      answerPeriod.note,
      `${subject.isProxy ? `${symbol}, a fund that tracks it,` : 'It'} was at ${formatUsd(quote.price)} as of ${formatEasternTime(quote.as_of, status.current_date)}.`,
      peers.length > 0 && `${capitalizeFirst(joinList(peers))}.`,
      moveSize && `For ${subject.name}, this is ${describeMoveSize(moveSize)}.`,
    ],
    evidence: describeEvidence(headlines, request),
    personalNote: !followsOwnQuote && (await describeCost(request, subject, answerPeriod)),
    cards: [
      {
        type: 'news',
        symbol,
        title: `${symbol} in context`,
        freshness: quote,
        moves,
        headlines: headlines ?? [],
      },
    ],
    sources: listHeadlineSources(headlines ?? [], status),
    followUps: [
      ...listSecurityQuestions(symbol, 'performance', 'suitability'),
      MARKET_QUESTIONS.priceLesson,
    ],
  });
}

/** The security, then its sector if it has one, then the market. */
async function loadMoves(
  { market }: MarketRequest,
  { symbol, instrument: { sector } }: Subject,
  { period }: AnswerPeriod,
): Promise<LabeledChange[]> {
  const labels = new Map([[symbol, symbol]]);
  if (sector) labels.set(SECTOR_ETF_SYMBOLS[sector], SHORT_SECTOR_LABELS[sector]);
  labels.set(MARKET_SYMBOL, 'S&P 500');
  const changePcts = await market.getPriceChanges([...labels.keys()], period);
  return [...changePcts].map(([key, change_pct]) => ({
    symbol: key,
    label: labels.get(key) ?? key,
    change_pct,
  }));
}

/** Only a headline from around the move can bear on it. */
function selectHeadlines(
  headlines: readonly Headline[],
  { quote }: Subject,
  { period }: AnswerPeriod,
): Headline[] {
  const firstDate = period?.baseDate ?? getPreviousTradingDate(quote.trading_date);
  return headlines
    .filter(({ published_at }) => {
      const date = getNewYorkDate(new Date(published_at));
      return date >= firstDate && date <= (period?.endDate ?? date);
    })
    .slice(0, CARD_HEADLINE_COUNT);
}

function describeRelation(changePct: number, peerPct: number): string {
  if (Math.abs(changePct - peerPct) <= Math.max(0.25, Math.abs(peerPct) * 0.3))
    return 'in line with';
  if (changePct * peerPct < 0) return 'the opposite way to';
  return Math.abs(changePct) > Math.abs(peerPct) ? 'more than' : 'less than';
}

function describeEvidence(headlines: Headline[] | null, { status }: MarketRequest): string {
  if (!headlines) return 'I can’t get headlines right now, and I won’t guess at a cause.';
  if (!headlines[0])
    return 'I have no headline from that time, and I won’t guess at a cause. Prices often move without news.';
  return `The latest headline from that time is ${citeHeadline(headlines[0], status)}, but I can’t tell whether it caused the move.`;
}

async function describeCost(
  request: MarketRequest,
  subject: Subject,
  { period, label }: AnswerPeriod,
): Promise<string | null> {
  const { holding } = subject;
  const performance = holding && period && (await loadPerformance(request, subject, period));
  if (!holding || !performance) return describePosition(request, subject);
  const gain = calculatePriceGain(holding.quantity, performance);
  return `${describeShares(holding)} ${Number(gain) < 0 ? 'lost' : 'gained'} ${formatAmount(gain)} in price ${label}, if you held them throughout.`;
}
