import { joinList } from '@keelson/core/formatting/text';
import { orderBy, uniqBy } from 'es-toolkit';

import type { ToolResult } from '../tool';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import { CARD_HEADLINE_COUNT, citeHeadline, listHeadlineSources } from './headlineParts';
import { getSessionPeriod, type MarketRequest, type Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { describeMove, formatLead } from './marketWording';
import { describePosition } from './securityParts';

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
