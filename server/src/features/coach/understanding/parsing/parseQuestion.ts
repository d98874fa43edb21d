import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { pick, uniq } from 'es-toolkit';

import type { AmountMention, MentionContext, ParsedQuestion } from '../question';
import type { Entity } from './entityIndex';
import type { Figure } from './figures';
import { findLookback } from './lookback';
import type { MaskedText } from './maskText';

const COMPARISON_PATTERN = /\b(?:vs|versus|or|than|against|compared?|beat\w*|outperform\w*)\b/;

/** As one side of a comparison, "the market" and "stocks" mean the S&P 500. */
const MARKET_AS_SIDE_PATTERN = /\b(?:vs\.?|versus|against) (?:the market|stocks)\b/;

const HOURLY_PATTERN = /^(?:dollars |bucks )?(?:hourly|(?:an? |per |\/ ?)(?:hour|hr))\b/;
const FULL_TIME_HOURS_PER_YEAR = 2080;

/** `maskedText` is the result of `maskText` for `text`, and `today` is the date in New York. */
export function parseQuestion(text: string, maskedText: MaskedText, today: string): ParsedQuestion {
  const { mentions, figures, textWithFigures } = maskedText;
  const entities = mentions.map(({ entity }) => entity);
  const symbols = listSymbols(entities, ['security']);
  // Beside a security, a sector word usually describes it: "Apple's financials", "is VOO all tech".
  const isProxyRelevant =
    symbols.length === 0 || (symbols.length === 1 && COMPARISON_PATTERN.test(textWithFigures));
  const selectFigures = (kind: Figure['kind']): Figure[] =>
    figures.filter((figure) => figure.kind === kind);

  return {
    text,
    symbols,
    proxySymbols: uniq([
      ...listSymbols(entities, isProxyRelevant ? ['index', 'sector', 'asset'] : ['index']),
      ...(MARKET_AS_SIDE_PATTERN.test(textWithFigures) ? [MARKET_SYMBOL] : []),
    ]),
    unknownSymbols: listSymbols(entities, ['unknown_security']),
    fundIds: uniq(entities.flatMap((entity) => (entity.kind === 'fund' ? entity.fundId : []))),
    untrackedFundNames: uniq(
      entities.flatMap((entity) => (entity.kind === 'untracked_fund' ? entity.name : [])),
    ),
    amounts: selectFigures('amount').map(readAmount),
    rates: selectFigures('rate').map((figure) => ({
      ...getContext(figure),
      valuePct: figure.value,
    })),
    durations: selectFigures('duration').map((figure) => ({
      ...getContext(figure),
      monthCount: figure.value,
    })),
    ages: selectFigures('age').map((figure) => ({ ...getContext(figure), age: figure.value })),
    calendarYears: selectFigures('year').map(({ value }) => value),
    shareCounts: selectFigures('shares').map(({ value }) => value),
    lookback: findLookback(textWithFigures, today),
  };
}

/** Hourly pay is converted to a year of full-time work. */
function readAmount(figure: Figure): AmountMention {
  const { value, cadence, followingText } = figure;
  return HOURLY_PATTERN.test(followingText)
    ? { ...getContext(figure), value: value * FULL_TIME_HOURS_PER_YEAR, cadence: 'yearly' }
    : { ...getContext(figure), value, cadence };
}

function listSymbols(entities: Entity[], kinds: Entity['kind'][]): string[] {
  return uniq(
    entities.flatMap((entity) =>
      kinds.includes(entity.kind) && 'symbol' in entity ? (entity.symbol ?? []) : [],
    ),
  );
}

function getContext(figure: Figure): MentionContext {
  return pick(figure, ['precedingText', 'followingText']);
}
