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

import { getNewYorkDate } from '../../../../calendar/newYorkTime';
import type { RoutedQuestion } from '../../understanding/question';
import { namesPresentTime } from '../../understanding/references';
import { listContinuedQuestions } from '../continuedQuestions';
import type { ToolResult } from '../tool';
import { describePerformance } from './describePerformance';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import { CARD_HEADLINE_COUNT, citeHeadline, listHeadlineSources } from './headlineParts';
import { type AnswerPeriod, getAnswerPeriod, getDefaultLookback } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import {
  contradictsMove,
  describeMove,
  describeMoveSize,
  formatUnsignedUsd,
  formatEasternTime,
  formatLead,
} from './marketWording';
import { describePosition, describeShares, loadMoveSize, loadPerformance } from './securityParts';

/** Sets the move beside its sector's and the market's. It names no cause: only a headline may. */
export function explainMove(request: MarketRequest, subject: Subject): Promise<ToolResult> {
  const gainPct = subject.holding?.gain_pct;
  if (typeof gainPct !== 'number' || !asksAboutOwnGain(request.question))
    return compareMove(request, subject, null);
  // A holding has no purchase date, so the past year stands in for the holding period.
  const question = { ...request.question, lookback: getDefaultLookback(request, '1Y') };
  const lead = `${subject.fullName} ${describeMove(gainPct, false, 1)} on what you paid, but prices alone don’t show why`;
  return compareMove({ ...request, question }, subject, lead);
}

/** After "what is my worst holding?", "why is it down?" means since the purchase, not today. */
function asksAboutOwnGain({ text, lookback, previous }: RoutedQuestion): boolean {
  return (
    previous?.intent === 'portfolio_analysis' &&
    lookback === null &&
    !listContinuedQuestions(previous).some((earlier) => namesPresentTime(earlier.text)) &&
    !namesPresentTime(text)
  );
}

/** The move itself leads the answer when `lead` is null. */
async function compareMove(
  request: MarketRequest,
  subject: Subject,
  lead: string | null,
): Promise<ToolResult> {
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
  const move = `${describeMove(ownMove.change_pct, isOver)} ${label}${relation}`;
  const followsOwnQuote =
    question.previous?.topic === 'price' && question.previous.symbols.includes(symbol) && !period;
  const peers = peerMoves.map(
    (peer) => `${getPeerName(peer)} ${describeMove(peer.change_pct, isOver)}`,
  );

  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      formatLead(
        lead ??
          `${contradictsMove(question.text, ownMove.change_pct) ? 'In fact, ' : ''}${fullName} ${move}`,
      ),
      lead && `It ${move}.`,
      answerPeriod.note,
      `${subject.isProxy ? `${symbol}, a fund that tracks it,` : 'It'} was at ${formatUsd(quote.price)} as of ${formatEasternTime(quote.as_of, status.current_date)}.`,
      peers.length > 0 && `${capitalizeFirst(joinList(peers))}.`,
      moveSize && `For ${subject.name}, this is ${describeMoveSize(moveSize)}.`,
    ],
    evidence: describeEvidence(headlines, request),
    personalNote:
      !lead && !followsOwnQuote && (await describePositionGain(request, subject, answerPeriod)),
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

async function describePositionGain(
  request: MarketRequest,
  subject: Subject,
  { period, label }: AnswerPeriod,
): Promise<string | null> {
  const { holding } = subject;
  const performance = holding && period && (await loadPerformance(request, subject, period));
  if (!holding || !performance) return describePosition(request, subject);
  const gain = calculatePriceGain(holding.quantity, performance);
  return `${describeShares(holding)} ${Number(gain) < 0 ? 'lost' : 'gained'} ${formatUnsignedUsd(gain)} in price ${label}, if you held them throughout.`;
}
