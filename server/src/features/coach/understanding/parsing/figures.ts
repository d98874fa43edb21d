import type { AmountMention, MentionContext } from '../question';
import { findCadence } from './cadence';
import { MULTIPLIER_BY_SUFFIX } from './numberWords';
import type { Span } from './tokens';

type Measure = {
  kind: 'amount' | 'rate' | 'duration' | 'age' | 'year' | 'shares';
  /** Dollars, percent, months, years of age, a calendar year or shares. */
  value: number;
};

export type Figure = Span & Measure & MentionContext & Pick<AmountMention, 'cadence'>;

/** A number with the text on either side of it. */
type NumberMention = {
  digits: string;
  suffix: string;
  value: number;
  hasCurrencySign: boolean;
  before: string;
  after: string;
};

const CONTEXT_LENGTH = 80;
const NUMBER_PATTERN = new RegExp(
  `([$€£] ?)?(?<![a-z\\d.])(\\d{1,3}(?:,\\d{3})+(?:\\.\\d+)?|\\d+(?:\\.\\d+)?|\\.\\d+)(?: ?(${[...MULTIPLIER_BY_SUFFIX.keys()].join('|')})\\b)?`,
  'g',
);
const CLAUSE_BOUNDARY = /[;?!]|[,.](?!\d)|\b(?:and|but)\b/;

const MONTHS_BY_UNIT: [pattern: RegExp, monthCount: number][] = [
  [/^[ -]?(?:more )?(?:years?|yrs?|y)\b/, 12],
  [/^[ -]?(?:more )?(?:months?|mos?|mths?)\b/, 1],
  [/^[ -]?(?:weeks?|wks?)\b/, 12 / 52],
  [/^[ -]?days?\b/, 12 / 365],
  [/^ decades?\b/, 120],
];

/** The first reader that recognizes a number decides what it measures. */
const MEASURE_READERS = [
  readMoney,
  readRate,
  readAge,
  readDuration,
  readShares,
  readYear,
  readBareAmount,
];

/** Finds the figures in lower-case `text` whose numbers are written in digits. */
export function findFigures(text: string): Figure[] {
  return [...text.matchAll(NUMBER_PATTERN)].flatMap((match) => {
    const [matchedText, currencySign, digits = '', suffix = ''] = match;
    const start = match.index;
    const end = start + matchedText.length;
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const after = text.slice(end, end + CONTEXT_LENGTH);
    const scaledValue =
      Number(digits.replaceAll(',', '')) * (MULTIPLIER_BY_SUFFIX.get(suffix) ?? 1);
    // Rounding removes the binary error of a product such as 1.1 × 1,000.
    const value = Number(scaledValue.toPrecision(15));
    const mention = {
      digits,
      suffix,
      value,
      hasCurrencySign: Boolean(currencySign),
      before,
      after,
    };
    const measure = readMeasure(mention);
    if (!measure) return [];
    return {
      ...measure,
      start,
      end,
      cadence: measure.kind === 'amount' ? findCadence(before, after) : 'once',
      precedingText: before.split(CLAUSE_BOUNDARY).at(-1)?.trim() ?? '',
      followingText: after.split(CLAUSE_BOUNDARY)[0]?.replace(/^ ?%/, '').trim() ?? '',
    };
  });
}

function readMeasure(mention: NumberMention): Measure | null {
  if (!Number.isFinite(mention.value) || isIdentifier(mention)) return null;
  for (const readAs of MEASURE_READERS) {
    const measure = readAs(mention);
    if (measure) return measure;
  }
  return null;
}

/** True for a number that names something: a plan, a form, a rule, a rank, a ratio or a date. */
function isIdentifier({ digits, suffix, hasCurrencySign, before, after }: NumberMention): boolean {
  if (hasCurrencySign) return false;
  return (
    /^(?:101|401k?|403|457|529|1099|1040|1031|1098)$/.test(digits + suffix) ||
    /\b(?:rule of|top|form|chapter|section|every|ftse|fortune|score (?:of|is)|p\/?e (?:ratio )?(?:of|is)|beta of) $/.test(
      before,
    ) ||
    /^(?:-[kqf]\b|f\b|s\b|x\b|st\b|nd\b|rd\b|th\b|[/:]\d|[ -]for[ -]1\b| ?am\b| (?:credit score|fico))/.test(
      after,
    ) ||
    /\d[/:]$/.test(before) ||
    (digits === '52' && /^[ -]?w/.test(after))
  );
}

function readMoney({
  value,
  suffix,
  hasCurrencySign,
  before,
  after,
}: NumberMention): Measure | null {
  // "I'm 25m" gives an age and a sex.
  if (suffix === 'm' && !hasCurrencySign && /\b(?:i'?m|i am) $/.test(before)) {
    return { kind: 'age', value: value / 1e6 };
  }
  const isMoney =
    hasCurrencySign || suffix !== '' || /^ ?(?:\$(?!\d)|dollars?|bucks?|usd)/.test(after);
  return isMoney && !/^ shares/.test(after) ? { kind: 'amount', value } : null;
}

function readRate({ value, digits, before, after }: NumberMention): Measure | null {
  if (/^ ?(?:bps?|basis points?)\b/.test(after)) return { kind: 'rate', value: value / 100 };
  const hasPercentUnit = /^(?:(?:-| to | or )[\d.]+)? ?(?:%|per ?cent|pct\b)/.test(after);
  const hasRateContext =
    /^ (?:apr|apy|interest|expense ratio)\b/.test(after) ||
    /\b(?:apr|apy|rate|expense ratio|yield)(?: of| is|:)? $/.test(before) ||
    (digits.includes('.') && /\d.* (?:at|@) $/.test(before) && /^ (?:for|over) /.test(after));
  if (!hasPercentUnit && !(hasRateContext && value <= 40)) return null;
  return { kind: 'rate', value: /(?:^|\s)-$/.test(before) ? -value : value };
}

function readAge({ value, before, after }: NumberMention): Measure | null {
  if (/^[ -]?(?:(?:years?|yrs?)[ -]old|y\/?o\b)/.test(after) || /\baged? (?:of )?$/.test(before)) {
    return { kind: 'age', value };
  }
  const hasUnit = MONTHS_BY_UNIT.some(([pattern]) => pattern.test(after)) || /^ shares/.test(after);
  if (value < 14 || value > 100 || hasUnit || findCadence('', after.slice(0, 12)) !== 'once')
    return null;
  const isSelfDescription =
    /\b(?:i'?m|i am|we'?re|we are|turn(?:ed|ing|s)?|(?:wife|husband|partner|son|daughter|kid|mom|dad|she|he) is) (?:only |almost |already |now |both |about )?$/.test(
      before,
    );
  const isPrice =
    /\b(?:bought|sold|buy|sell|price|stock|shares?|trading|percent|percentage|goes|went)\b/.test(
      before,
    );
  const isLifeStage =
    /\bretir\w+ (?:early )?(?:at|by|around|before) $/.test(before) ||
    (!isPrice && value >= 30 && /\b(?:at|by|until|till|til|before) $/.test(before)) ||
    (!isPrice && /\b(?:start\w* at|from \d\d (?:to|until|till)) $/.test(before)) ||
    (!isPrice && /\bfrom $/.test(before) && /^ (?:to|until|till) \d\d\b/.test(after));
  return isSelfDescription || isLifeStage ? { kind: 'age', value } : null;
}

function readDuration({ value, after }: NumberMention): Measure | null {
  // In "15 or 30 years" both numbers take the unit.
  const unitText = value <= 50 ? after.replace(/^(?:-| to | or | vs )\d+/, '') : after;
  const [, monthsPerUnit] = MONTHS_BY_UNIT.find(([pattern]) => pattern.test(unitText)) ?? [];
  if (monthsPerUnit === undefined) return null;
  return { kind: 'duration', value: value * monthsPerUnit };
}

function readShares({ value, after }: NumberMention): Measure | null {
  return /^ (?:more |\{security\} )?shares?\b|^ \{security\}/.test(after)
    ? { kind: 'shares', value }
    : null;
}

function readYear({ value, digits, before, after }: NumberMention): Measure | null {
  if (!/^(?:19[2-9]|20\d)\d$/.test(digits) || findCadence('', after.slice(0, 12)) !== 'once')
    return null;
  const hasYearPreposition =
    /\b(?:(?<!put |putting )in|by|since|until|till|before|after|during|like|year) $/.test(before);
  // Round numbers such as 2000 and 2050 are as likely to be dollars.
  return hasYearPreposition || value % 50 !== 0 ? { kind: 'year', value } : null;
}

function readBareAmount({ value, before, after }: NumberMention): Measure | null {
  const isCount =
    /^ (?:different |more |good |best )?(?:stocks?|funds?|etfs?|holdings|positions|companies|cards|accounts|kids|times|points|things|ideas)\b/.test(
      after,
    );
  const isDayOfMonth =
    value <= 31 &&
    /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|tember|ober|ember)? $/.test(
      before,
    );
  const isPlausible =
    value >= 10 || /\b(?:at|now|to|from) $/.test(before) || findCadence('', after) !== 'once';
  return isPlausible && !isCount && !isDayOfMonth ? { kind: 'amount', value } : null;
}
