import type { Figure } from '../tools/tool';

export type Direction = 'up' | 'down' | null;

/** A figure as a text states it. */
export type StatedFigure = {
  unit: Figure['unit'];
  /** Never negative. NaN for a figure that is spelled out, which therefore matches nothing. */
  magnitude: number;
  /** How far the exact value may lie from `magnitude`, given how it is rounded. */
  tolerance: number;
  direction: Direction;
};

const MULTIPLIERS: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  grand: 1e3,
  m: 1e6,
  million: 1e6,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
  t: 1e12,
  trillion: 1e12,
};
/** "About $1,200" may stand for $1,234, but "about $1,000" may not. */
const MAX_APPROXIMATION_RATIO = 0.05;
const MAX_PLAIN_COUNT = 99;

const FIGURE_PATTERN = new RegExp(
  String.raw`(?<sign>(?<![\w%])[-+−])?(?<currency>[$€£¥]\s?|\busd\s?|(?<![\w.]))` +
    String.raw`(?<digits>\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d*\.?\d+)` +
    String.raw`(?:\s?(?<multiplier>${Object.keys(MULTIPLIERS).join('|')})\b(?!-))?` +
    String.raw`(?:\s?(?<percent>%|per\s?cent|pct\b)|[\s-]?(?<dollars>dollars?|usd|bucks)\b)?`,
  'gi',
);
const SPELLED_OUT_PATTERN =
  /\b(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|(?<!\d\s?)(?:thousand|[mb]illion|trillion))[\s-](?:dollars|bucks|per\s?cent\b)/i;
/** Numbers that are part of a name, a time of day or a duration. */
const LABEL_PATTERN =
  /\b(?:s&p|nasdaq|russell|fortune|ftse)[\s-]?\d+\b(?![.,]?\d|%)|(?<![$\d,.])\b(?:40[13]|457)\(?[kb]\b\)?|(?<![$\d,.])\b529\b(?![.,]\d)|\b\d{1,2}:\d\d\b|\b\d{4}-\d\d-\d\d\b|(?<![$\d,.])\b\d+(?:\.\d+)?[\s-](?:day|week|month|year)s?\b/gi;
const PRICE_PREFIX_PATTERN = /\b(?:(?:trad|clos|pric|open)\w* (?:at|is|of)|costs?|worth) $/i;
const COUNTED_NOUN_PATTERN = /^(?: [\w.]+){0,2} (?:companies|stocks|bonds|payments)\b/i;
const APPROXIMATION_PATTERN =
  /(?:\b(?:about|around|roughly|approximately|nearly|almost|over|under|than|close to) |~)$/i;
const DIRECTION_PATTERN =
  /\b(?:(?<up>up|rose|risen|gained|gain of|climbed|jumped)|down|fell|fallen|lost|loss of|dropped|slipped)(?: (?:by|about|around|roughly|nearly|almost|just|only|over))* $/i;

/** Finds the amounts, percentages and other measurements in plain `text`. */
export function findStatedFigures(text: string): StatedFigure[] {
  const figures = [...text.replace(LABEL_PATTERN, 'label').matchAll(FIGURE_PATTERN)]
    .filter(isMeasurement)
    .map(parseFigure);
  if (!SPELLED_OUT_PATTERN.test(text)) return figures;
  return [...figures, { unit: 'number', magnitude: NaN, tolerance: 0, direction: null }];
}

/** A year, an age or a count such as "500 large companies" is no claim about money. */
function isMeasurement(match: RegExpExecArray): boolean {
  const { digits = '', multiplier } = match.groups ?? {};
  if (getUnit(match) !== 'number' || PRICE_PREFIX_PATTERN.test(getPrecedingText(match)))
    return true;
  if (COUNTED_NOUN_PATTERN.test(match.input.slice(match.index + match[0].length))) return false;
  if (multiplier || /[.,]/.test(digits)) return true;
  return Number(digits) > MAX_PLAIN_COUNT && !/^(19|20)\d\d$/.test(digits);
}

function parseFigure(match: RegExpExecArray): StatedFigure {
  const digits = match.groups?.digits?.replaceAll(',', '') ?? '';
  const multiplier = MULTIPLIERS[match.groups?.multiplier?.toLowerCase() ?? ''] ?? 1;
  const isApproximate = APPROXIMATION_PATTERN.test(getPrecedingText(match));
  return {
    unit: getUnit(match),
    magnitude: Number(digits) * multiplier,
    tolerance: getTolerance(digits, isApproximate) * multiplier,
    direction: getDirection(match),
  };
}

function getUnit({ groups = {} }: RegExpExecArray): Figure['unit'] {
  if (groups.percent) return 'pct';
  return groups.currency || groups.dollars ? 'usd' : 'number';
}

/** Half of the last stated digit. After a word such as "about", trailing zeros are not digits. */
function getTolerance(digits: string, isApproximate: boolean): number {
  const fractionDigitCount = digits.split('.')[1]?.length ?? 0;
  const roundingTolerance = 0.5 / 10 ** fractionDigitCount;
  if (!isApproximate || fractionDigitCount > 0) return roundingTolerance;
  const trailingZeroCount = digits.length - digits.replace(/0+$/, '').length;
  return Math.max(
    roundingTolerance,
    Math.min(0.5 * 10 ** trailingZeroCount, Number(digits) * MAX_APPROXIMATION_RATIO),
  );
}

function getDirection(match: RegExpExecArray): Direction {
  const sign = match.groups?.sign;
  if (sign) return sign === '+' ? 'up' : 'down';
  const verb = DIRECTION_PATTERN.exec(getPrecedingText(match));
  if (!verb) return null;
  return verb.groups?.up ? 'up' : 'down';
}

function getPrecedingText(match: RegExpExecArray): string {
  return match.input.slice(0, match.index);
}
