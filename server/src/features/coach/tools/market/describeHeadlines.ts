import { joinList } from '@keelson/core/formatting/text';
import { orderBy, uniqBy } from 'es-toolkit';

import type { ToolResult, Turn } from '../tool';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import {
  CARD_HEADLINE_COUNT,
  citeHeadline,
  listHeadlineSources,
  quoteHeadline,
} from './headlineParts';
import { getSessionPeriod } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { describeMove, formatLead } from './marketWording';
import { describePosition } from './securityParts';

/** Events that people ask about, with the words that a headline about one would use. */
const EVENT_PATTERNS = {
  earnings: /earning|quarterly results|\b(?:they|it|does \S+) report\b|reporting/i,
  'an analyst rating': /upgrade|downgrade|analyst/i,
  'its chief executive': /\bceo\b|chief executive/i,
  'a lawsuit': /lawsuit|\bsue[sd]?\b|court/i,
  'a stock split': /split/i,
  layoffs: /layoffs?|laying off|job cuts/i,
  'a takeover': /acqui|merg|takeover|buyout/i,
  'a recall': /recall/i,
};

const MORE_PATTERN = /\b(?:more|else|other|older|earlier)\b/i;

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
  const asksForMore = question.previous?.topic === 'headlines' && MORE_PATTERN.test(question.text);
  const shownIds = asksForMore ? listShownHeadlineIds(request.history) : [];
  const countEach = Math.ceil((CARD_HEADLINE_COUNT + 1) / subjects.length);
  const newest = orderBy(
    lists.flatMap(
      (list) => list?.filter(({ id }) => !shownIds.includes(id)).slice(0, countEach) ?? [],
    ),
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
    : `I have no ${asksForMore ? 'other' : 'recent'} headlines on ${topic}`;
  const citation = headline && citeHeadline(headline, status);
  const presence = eventName
    ? `${match ? 'A' : 'No'} recent headline on ${topic} mentions ${eventName}`
    : `${asksForMore ? 'An earlier' : 'The latest'} headline on ${topic} is ${headline && quoteHeadline(headline)}`;
  const limitation = describeLimitation(
    question.text,
    eventName,
    topic,
    `${joinList(moves)} ${label}`,
  );

  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      limitation ?? formatLead(headline ? presence : absence),
      (eventName ?? limitation) && citation && `The top headline is ${citation}.`,
      !limitation && `As for prices, ${joinList(moves)} ${label}.`,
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

function listShownHeadlineIds(history: Turn[]): string[] {
  return history
    .flatMap(({ cards }) => cards)
    .flatMap((card) => (card.type === 'news' ? card.headlines.map(({ id }) => id) : []));
}

function describeLimitation(
  text: string,
  eventName: string | undefined,
  topic: string,
  priceMoves: string,
): string | null {
  if (eventName === 'earnings' && /\b(when|date)/i.test(text))
    return `${formatLead(`I don’t have earnings dates for ${topic}`)} The company’s investor relations page lists them.`;
  return /good or bad|\b(?:negative|positive|bullish|bearish)\b/i.test(text)
    ? formatLead(`I can’t judge a story from its headline alone, but ${priceMoves}`)
    : null;
}
