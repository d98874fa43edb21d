import { findCadence } from './cadence';
import { createEndPattern, createStartPattern } from './phrasePatterns';

export type Measure = {
  kind: 'amount' | 'rate' | 'duration' | 'age' | 'year' | 'shares';
  /** Dollars, percent, months, years of age, a calendar year or shares. */
  value: number;
};

/** A number with the lower-case text on either side of it. `value` includes the `suffix`. */
type NumberMention = {
  digits: string;
  suffix: string;
  value: number;
  hasCurrencySign: boolean;
  before: string;
  after: string;
};

const NUMBERED_NAMES = ['101', '401', '401k', '403', '457', '529', '1031', '1040', '1098', '1099'];
const BEFORE_IDENTIFIER = createEndPattern(`rule of, top, form, chapter, section, every, ftse,
  fortune, (?:score|beta|p/?e|p/?e ratio) (?:of|is), \\d+[/:]`);
const AFTER_IDENTIFIER =
  /^(?:(?:-[kqf]|[fsx]|st|nd|rd|th| ?am|[ -]for[ -]1| credit score| fico)\b|[/:]\d)/;

const AFTER_MONEY = createStartPattern('\\$(?!\\d), dollars?, bucks?, usd');
const BEFORE_MONEY = createEndPattern(
  'have, owe, make, earn, spend, save, pay, invest, put in, is, with',
);
const PRICE_CONTEXT =
  /\b(?:bought|sold|buy|sell|price|stock|shares?|trading|percent|percentage|goes|went|got in|it'?s at|is at|now at)\b/;

// The optional part is the end of a range, as in "5 to 7%".
const AFTER_PERCENTAGE = createStartPattern(
  '(?:(?:-|to |or )[\\d.]+ ?)?(?:%|per ?cent(?! change)|pct)',
);
const AFTER_BASIS_POINTS = createStartPattern('bps?, basis points?');
const AFTER_BARE_RATE = createStartPattern('apr, apy, interest, expense ratio');
const BEFORE_BARE_RATE = createEndPattern('(?:apr|apy|rate|expense ratio|yield)(?: of| is|:)?');
const SUM_THEN_AT = /(?:\d{3}|\dk)\b.* (?:at|@) $/;
const MAX_BARE_RATE_PCT = 29.99;

const AFTER_AGE = createStartPattern('-?(?:years?|yrs?)[ -]old, y/?o');
const BEFORE_AGE = createEndPattern('aged?(?: of)?');
const PERSON_IS =
  "(?:i'?m|i am|we'?re|we are|turn(?:ed|ing|s)?|(?:wife|husband|partner|son|daughter|mom|dad|s?he) is)";
const BEFORE_OWN_AGE = createEndPattern(
  `${PERSON_IS}(?: only| almost| already| now| both| about)?`,
);
const BEFORE_RETIREMENT_AGE = createEndPattern('retir\\w+ (?:early )?(?:at|by|around|before)');
const BEFORE_DEADLINE_AGE = createEndPattern('at, by, until, till?, before');
const BEFORE_AGE_RANGE_END = createEndPattern(
  'start\\w* at, (?:from|age) \\d\\d (?:to|until|till)',
);
const AFTER_AGE_RANGE_START = createStartPattern('(?:to|until|till) \\d\\d');
const AGE_WITH_SEX = /^\d\d[mf]\b/;
const OPENING_AGE_WITH_SEX = /^\d\d[mf](?:[,.]| here)/;
const AGE_RANGE = { min: 14, max: 100 };
const MIN_DEADLINE_AGE = 30;

const MONTHS_BY_UNIT: [pattern: RegExp, monthCount: number][] = [
  [/^[ -]?(?:more )?(?:years?|yrs?|y)\b/, 12],
  [/^[ -]?(?:more )?(?:months?|mos?|mths?)\b/, 1],
  [/^[ -]?(?:weeks?|wks?)\b/, 12 / 52],
  [/^[ -]?days?\b/, 12 / 365],
  [/^ decades?\b/, 120],
];
const MAX_DURATION_RANGE_START = 50;

const AFTER_SHARE_COUNT = createStartPattern('(?:more )?shares?, \\{security\\}');

const YEAR_PATTERN = /^(?:19[2-9]|20\d)\d$/;
const BEFORE_YEAR = createEndPattern(
  'in, by, since, until, till, before, after, during, like, year',
);

const AFTER_ITEM_COUNT = createStartPattern(`(?:different |more |good |best )?(?:stock|fund|etf)s?,
  holdings, positions, companies, cards, accounts, kids, times, points, things, ideas`);
const BEFORE_DAY_OF_MONTH = createEndPattern(`jan(?:uary)?, feb(?:ruary)?, march, april, may, june,
  july, aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);
const BEFORE_PRICE = createEndPattern('at, now, to, from, eps (?:is|of)');
const CENTS_PATTERN = /\.\d\d$/;
const MIN_BARE_AMOUNT = 10;
const ADJACENT_CADENCE_LENGTH = 12;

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

/** Returns null for a number that measures nothing, such as the 401 of "401k". */
export function readMeasure(mention: NumberMention): Measure | null {
  if (isAgeWithSex(mention)) return { kind: 'age', value: Number(mention.digits) };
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
    NUMBERED_NAMES.includes(digits + suffix) ||
    BEFORE_IDENTIFIER.test(before) ||
    AFTER_IDENTIFIER.test(after)
  );
}

/** True for an age followed by the writer's sex: "I'm 25m", "29M, 85k salary", "34F here". */
function isAgeWithSex({ digits, suffix, hasCurrencySign, before, after }: NumberMention): boolean {
  const text = digits + suffix + after;
  if (hasCurrencySign || !AGE_WITH_SEX.test(text)) return false;
  return BEFORE_OWN_AGE.test(before) || (before === '' && OPENING_AGE_WITH_SEX.test(text));
}

function readMoney({ value, suffix, hasCurrencySign, after }: NumberMention): Measure | null {
  const isMoney = hasCurrencySign || suffix !== '' || AFTER_MONEY.test(after);
  return isMoney && !after.startsWith(' shares') ? { kind: 'amount', value } : null;
}

function readRate(mention: NumberMention): Measure | null {
  const { value, before, after } = mention;
  if (AFTER_BASIS_POINTS.test(after)) return { kind: 'rate', value: value / 100 };
  if (!AFTER_PERCENTAGE.test(after) && !isBareRate(mention)) return null;
  return { kind: 'rate', value: /(?:^|\s)-$/.test(before) ? -value : value };
}

/** True for a rate without its unit: "24.99 apr", "350k at 6.75". */
function isBareRate({ value, before, after }: NumberMention): boolean {
  if (AFTER_BARE_RATE.test(after) || BEFORE_BARE_RATE.test(before)) return value < 100;
  const isAppliedToSum =
    SUM_THEN_AT.test(before) && !PRICE_CONTEXT.test(before) && !BEFORE_AGE_RANGE_END.test(before);
  // A whole number in this position may be an age: "10k at 23".
  return (
    isAppliedToSum &&
    !hasUnit(after) &&
    value <= (Number.isInteger(value) ? AGE_RANGE.min : MAX_BARE_RATE_PCT)
  );
}

function readAge({ value, before, after }: NumberMention): Measure | null {
  if (AFTER_AGE.test(after) || BEFORE_AGE.test(before)) return { kind: 'age', value };
  if (value < AGE_RANGE.min || value > AGE_RANGE.max || hasUnit(after)) return null;
  if (BEFORE_OWN_AGE.test(before) || BEFORE_RETIREMENT_AGE.test(before))
    return { kind: 'age', value };

  const isDeadline = value >= MIN_DEADLINE_AGE && BEFORE_DEADLINE_AGE.test(before);
  const isInRange =
    BEFORE_AGE_RANGE_END.test(before) ||
    (before.endsWith('from ') && AFTER_AGE_RANGE_START.test(after));
  return (isDeadline || isInRange) && !PRICE_CONTEXT.test(before) ? { kind: 'age', value } : null;
}

function readDuration({ value, after }: NumberMention): Measure | null {
  // In "15 or 30 years" both numbers take the unit.
  const unitText =
    value <= MAX_DURATION_RANGE_START ? after.replace(/^(?:-| to | or | vs )\d+/, '') : after;
  const [, monthsPerUnit] = MONTHS_BY_UNIT.find(([pattern]) => pattern.test(unitText)) ?? [];
  return monthsPerUnit === undefined ? null : { kind: 'duration', value: value * monthsPerUnit };
}

function readShares({ value, after }: NumberMention): Measure | null {
  return AFTER_SHARE_COUNT.test(after) ? { kind: 'shares', value } : null;
}

function readYear({ value, digits, before, after }: NumberMention): Measure | null {
  if (!YEAR_PATTERN.test(digits) || hasUnit(after) || BEFORE_MONEY.test(before)) return null;
  // Without a preposition, a round number such as 2000 or 2050 is more often dollars.
  return BEFORE_YEAR.test(before) || value % 50 !== 0 ? { kind: 'year', value } : null;
}

function readBareAmount({ value, digits, before, after }: NumberMention): Measure | null {
  if (AFTER_ITEM_COUNT.test(after) || (value <= 31 && BEFORE_DAY_OF_MONTH.test(before)))
    return null;
  const isAmount =
    value >= MIN_BARE_AMOUNT ||
    CENTS_PATTERN.test(digits) ||
    BEFORE_PRICE.test(before) ||
    findCadence('', after) !== 'once';
  return isAmount ? { kind: 'amount', value } : null;
}

/** True when a unit of time, "shares" or a cadence directly follows a number. */
function hasUnit(after: string): boolean {
  return (
    MONTHS_BY_UNIT.some(([pattern]) => pattern.test(after)) ||
    after.startsWith(' shares') ||
    findCadence('', after.slice(0, ADJACENT_CADENCE_LENGTH)) !== 'once'
  );
}
