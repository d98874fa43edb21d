import type { PricePoint } from '@keelson/core/api/ticker';
import {
  formatDecimal,
  formatQuantity,
  formatSignedPct,
  formatUsd,
} from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { combineFreshness } from '@keelson/core/market/freshness';
import { Decimal } from '@keelson/core/math/decimal';

import { type Fact, stateFacts } from '../askedFacts';
import { listFigures } from '../figures';
import type { ToolResult } from '../tool';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import { getSessionPeriod } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import {
  describeMove,
  describeMoveSize,
  formatUnsignedUsd,
  formatEasternTime,
} from './marketWording';
import {
  buildListItem,
  describePosition,
  describeProxy,
  loadMoveSize,
  loadSessionCard,
} from './securityParts';

const FEED_PHRASES = {
  live: 'a live price',
  delayed: 'a delayed price',
  end_of_day: 'an end-of-day price',
};
const MOVE_CUE =
  /\b(?:(?<!look |pull |holding |end |what'?s )up|down|green|red|move|react|change|by how much)\b/;
const THRESHOLD_PATTERN = /\b(?:(under|below|less than)|over|above|more than|past)$/;

export async function describePrice(
  request: MarketRequest,
  subject: Subject,
  note?: OptionalSentence,
): Promise<ToolResult> {
  if (request.subjects.length > 1) return describePrices(request, subject);
  const { market, question } = request;
  const { symbol, quote } = subject;
  const [card, { statistics }, moveSize] = await Promise.all([
    loadSessionCard(request, subject),
    market.getTicker(subject.instrument),
    loadMoveSize(request, subject),
  ]);
  const facts: Fact[] = [
    ...listSessionFacts(request, subject, card.points),
    ...listQuoteFacts(request, subject),
    {
      cue: /\b(?:that|this) (?:good|bad|normal|unusual|a lot|a big)\b/,
      text:
        moveSize &&
        quote.change_pct !== 0 &&
        `For ${subject.name}, that is ${describeMoveSize(moveSize)}.`,
    },
  ];

  return buildPricedResult(request, {
    freshness: quote,
    sentences: [...stateFacts(question, facts, subject.fullName), note, describeProxy(subject)],
    personalNote: describePosition(request, subject),
    figures: listFigures(symbol, 'pct', {
      'return over the past year': statistics.year_return_pct,
    }),
    cards: [card],
    followUps: listSecurityQuestions(symbol, 'move', 'performance', 'suitability'),
  });
}

function listQuoteFacts(request: MarketRequest, subject: Subject): Fact[] {
  const { fullName, quote, isProxy } = subject;
  const { label, isOver } = getSessionPeriod(request, quote);
  const move = `${describeMove(quote.change_pct, isOver)} ${label}`;
  if (isProxy) return [{ text: `It ${move}.` }];

  const price = formatUsd(quote.price);
  const calculation = describeCalculation(request, subject);
  if (calculation)
    return [
      { text: `${calculation}.` },
      { text: `One share costs ${price}, and the price ${move}.` },
    ];
  if (quote.is_stale) {
    return [
      { text: `The last price I have for ${fullName} is ${price}.` },
      { text: `Up to then, it ${describeMove(quote.change_pct, true)} that day.` },
    ];
  }
  const time = formatEasternTime(quote.as_of, request.status.current_date);
  return [
    { text: isOver ? `It closed at ${price} ${label}.` : `It is at ${price} as of ${time}.` },
    { cue: MOVE_CUE, text: `It ${move}, from ${formatUsd(quote.prev_close)}.` },
  ];
}

function listSessionFacts(
  request: MarketRequest,
  { quote }: Subject,
  points: PricePoint[],
): Fact[] {
  const prices = [Number(quote.price), ...points.map(({ price }) => price)];
  const time = formatEasternTime(quote.as_of, request.status.current_date);
  const feed = request.status.is_sample_data ? 'a sample price' : FEED_PHRASES[quote.feed];
  const facts: Fact[] = [
    {
      cue: /\b(?:live|delayed|real.?time)\b.*\?|\b(?:that|this) (?:live|delayed|real.?time)|when was that/,
      text: `That is ${feed}, from ${time}.`,
    },
    {
      cue: /after[ -]?(?:hours|market)|pre[ -]?market|overnight|futures/,
      text: 'I only have prices from regular trading hours.',
    },
    {
      cue: /volume|open(?:ed)? at|opening price|\b(?:bid|ask price)\b/,
      text: 'I have its price and its daily move, but not its volume, opening price or order book.',
    },
    {
      cue: /\b(?:high and low|day['’]?s? (?:high|low|range)|today['’]?s (?:high|low|range)|intraday)/,
      text:
        points.length > 0 &&
        `It has traded between about ${formatUsd(Math.min(...prices))} and ${formatUsd(Math.max(...prices))} ${getSessionPeriod(request, quote).label}.`,
    },
  ];
  return facts.map((fact) => ({ ...fact, isCueRequired: true }));
}

/** Answers "what do 10 shares cost", "what does $1,000 buy" and "is it under $100". */
function describeCalculation(
  { question }: MarketRequest,
  { fullName, quote }: Subject,
): string | null {
  const price = new Decimal(quote.price);
  const [shareCount] = question.shareCounts;
  if (shareCount !== undefined && shareCount !== 1) {
    return `${formatQuantity(shareCount)} shares of ${fullName} come to ${formatUsd(price.times(shareCount))}`;
  }
  const [amount] = question.amounts;
  if (!amount) return null;
  const threshold = THRESHOLD_PATTERN.exec(amount.precedingText.trim());
  const isBelow = price.lt(amount.value);
  const position = `${fullName} is ${isBelow ? 'below' : 'at or above'} ${formatUsd(amount.value)}`;
  if (threshold) return `${isBelow === Boolean(threshold[1]) ? 'Yes' : 'No'}, ${position}`;
  if (!/\b(shares?|buy|get|afford)\b/i.test(question.text)) return position;
  return `${formatUnsignedUsd(amount.value)} buys about ${formatDecimal(new Decimal(amount.value).div(price), 2)} shares of ${fullName}`;
}

function describePrices(request: MarketRequest, firstSubject: Subject): Promise<ToolResult> {
  const { subjects } = request;
  const freshness = combineFreshness(subjects.map(({ quote }) => quote)) ?? firstSubject.quote;
  const { label, isOver } = getSessionPeriod(request, firstSubject.quote);
  const moves = subjects.map(
    ({ name, quote }) => `${name} ${describeMove(quote.change_pct, isOver)}`,
  );
  const [shareCount = 1] = request.question.shareCounts;
  const costs = subjects.map(
    ({ symbol, quote }) => `${formatUsd(new Decimal(quote.price).times(shareCount))} for ${symbol}`,
  );
  const positions = subjects.flatMap(({ symbol, holding }) =>
    holding?.value
      ? `${formatUnsignedUsd(holding.value)} of ${symbol}${holding.gain_pct === null ? '' : ` (${formatSignedPct(holding.gain_pct)} on cost)`}`
      : [],
  );

  return buildPricedResult(request, {
    freshness,
    sentences: stateFacts(request.question, [
      { text: `${capitalizeFirst(joinList(moves))} ${label}.` },
      {
        cue: /price|cost|quote|shares/,
        text: `${shareCount === 1 ? 'A share costs' : `${formatQuantity(shareCount)} shares cost`} ${joinList(costs)}.`,
      },
    ]),
    personalNote: positions.length > 0 && `You hold ${joinList(positions)}.`,
    cards: [{ type: 'quote_list', title: 'Prices', freshness, items: subjects.map(buildListItem) }],
    followUps: [
      ...listSecurityQuestions(firstSubject.symbol, 'move', 'performance'),
      MARKET_QUESTIONS.summary,
    ],
  });
}
