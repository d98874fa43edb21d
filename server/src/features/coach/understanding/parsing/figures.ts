import type { AmountMention, MentionContext } from '../question';
import { findCadence } from './cadence';
import { type Measure, readMeasure } from './measures';
import { MULTIPLIER_BY_SUFFIX } from './numberWords';
import type { Span } from './tokens';

export type Figure = Span & Measure & MentionContext & Pick<AmountMention, 'cadence'>;

const DIGITS = '\\d{1,3}(?:,\\d{3})+(?:\\.\\d+)?|\\d+(?:\\.\\d+)?|\\.\\d+';
const SUFFIX = [...MULTIPLIER_BY_SUFFIX.keys()].join('|');
const NUMBER_PATTERN = new RegExp(`([$€£] ?)?(?<![a-z\\d.])(${DIGITS})(?: ?(${SUFFIX})\\b)?`, 'g');
const CLAUSE_BOUNDARY = /[;?!]|[,.](?!\d)|\b(?:and|but)\b/;
const CONTEXT_LENGTH = 80;

/** Finds the figures in lower-case `text` whose numbers are written in digits. */
export function findFigures(text: string): Figure[] {
  return [...text.matchAll(NUMBER_PATTERN)].flatMap((match) => readFigure(text, match) ?? []);
}

function readFigure(text: string, match: RegExpExecArray): Figure | null {
  const [matchedText, currencySign, digits = '', suffix = ''] = match;
  const start = match.index;
  const end = start + matchedText.length;
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  const value = parseScaledNumber(digits, suffix);
  const hasCurrencySign = currencySign !== undefined;
  const measure = readMeasure({ digits, suffix, value, hasCurrencySign, before, after });
  if (!measure) return null;
  const isTwiceMonthly =
    measure.kind === 'amount' && /^(?: dollars| bucks)? twice a month/.test(after);
  return {
    ...measure,
    value: isTwiceMonthly ? 2 * measure.value : measure.value,
    start,
    end,
    cadence: measure.kind === 'amount' ? findCadence(before, after) : 'once',
    precedingText: before.split(CLAUSE_BOUNDARY).at(-1)?.trim() ?? '',
    followingText: after.split(CLAUSE_BOUNDARY)[0]?.replace(/^ ?%/, '').trim() ?? '',
  };
}

function parseScaledNumber(digits: string, suffix: string): number {
  const value = Number(digits.replaceAll(',', '')) * (MULTIPLIER_BY_SUFFIX.get(suffix) ?? 1);
  // Rounding removes the binary error of a product such as 1.1 × 1,000.
  return Number(value.toPrecision(15));
}
