import type { PriceFreshness } from '@keelson/core/api/market';
import { joinList, joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';
import { uniqBy } from 'es-toolkit';

import { listFigures } from '../figures';
import { createPriceSource, loadHoldingsSource } from '../sources';
import type { ToolResult } from '../tool';
import { describeOmissions, type MarketRequest, type Subject } from './marketRequest';
import { describeFreshness } from './marketWording';

const MAX_SEPARATE_ANSWER_COUNT = 2;

export type SubjectAnswer = (request: MarketRequest, subject: Subject) => Promise<ToolResult>;

type PricedAnswer = Pick<ToolResult, 'cards' | 'followUps'> &
  Partial<Pick<ToolResult, 'figures' | 'sources'>> & {
    freshness: PriceFreshness;
    sentences: OptionalSentence[];
    /** What the headlines say, as a paragraph of its own. */
    evidence?: OptionalSentence;
    /** What it means for the user's own holdings, as the last paragraph. */
    personalNote?: OptionalSentence;
  };

/** Adds what every answer built on prices owes the user: their age, their source and any gaps. */
export async function buildPricedResult(
  request: MarketRequest,
  answer: PricedAnswer,
): Promise<ToolResult> {
  const {
    freshness,
    sentences,
    personalNote,
    cards,
    followUps,
    figures = [],
    sources = [],
  } = answer;
  const paragraph = joinSentences(
    ...sentences,
    describeOmissions(request),
    describeFreshness(freshness, request.status),
  );
  return {
    text: [paragraph, answer.evidence, personalNote].filter(Boolean).join('\n\n'),
    figures: [
      ...request.subjects.flatMap(({ symbol, quote }) => [
        ...listFigures(symbol, 'usd', {
          price: quote.price,
          'day change': quote.change,
          'previous close': quote.prev_close,
        }),
        ...listFigures(symbol, 'pct', { 'day change': quote.change_pct }),
      ]),
      ...figures,
    ],
    cards,
    sources: [
      createPriceSource(freshness, request.status),
      ...sources,
      ...(personalNote ? [await loadHoldingsSource(request)] : []),
    ],
    followUps,
  };
}

/** Joins separate answers about the first securities named, and says which are left over. */
export async function answerEachSubject(
  request: MarketRequest,
  answerSubject: SubjectAnswer,
): Promise<ToolResult> {
  const results = await Promise.all(
    request.subjects
      .slice(0, MAX_SEPARATE_ANSWER_COUNT)
      .map((subject) => answerSubject({ ...request, subjects: [subject] }, subject)),
  );
  const remainingNames = request.subjects.slice(MAX_SEPARATE_ANSWER_COUNT).map(({ name }) => name);
  return {
    text: joinSentences(
      results.map(({ text }) => text).join('\n\n'),
      remainingNames.length > 0 && `Ask me about ${joinList(remainingNames)} next.`,
    ),
    figures: results.flatMap(({ figures }) => figures),
    cards: results.flatMap(({ cards }) => cards),
    sources: uniqBy(
      results.flatMap(({ sources }) => sources),
      ({ title }) => title,
    ),
    followUps: results[0]?.followUps ?? [],
  };
}
