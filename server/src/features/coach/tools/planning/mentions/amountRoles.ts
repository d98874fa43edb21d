import { Decimal } from '@keelson/core/math/decimal';

import type {
  AmountMention,
  MentionContext,
  RoutedQuestion,
} from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { predictAmountRole, type PredictedRole } from './amountRoleModel';
import { ROLE_PATTERNS, ROLES_BY_SUBJECT } from './amountRolePatterns';
import { readBareNumber } from './bareNumbers';

/** What a dollar amount in a message measures. `subject` is the amount that is asked about. */
export type AmountRole = PredictedRole | 'contribution' | 'goal_target' | 'age';

export type ClassifiedAmount = AmountMention & { role: AmountRole };

/** In "I spend 48k", an amount this large with no stated period is yearly rather than monthly. */
export const MIN_IMPLIED_YEARLY_AMOUNT = 20_000;

const PRICE_ROLES: readonly AmountRole[] = ['goal_target', 'irrelevant'];

const FACT_TOPICS: readonly Topic[] = [
  'situation_update',
  'next_step',
  'debt_or_invest',
  'emergency_fund',
  'account_type',
];

const ADULT_AGES = { min: 18, max: 90 };

const PAYMENTS_PER_YEAR: Record<AmountMention['cadence'], number> = {
  once: 12,
  daily: 365,
  weekly: 52,
  biweekly: 26,
  monthly: 12,
  yearly: 1,
};

const PHRASE_BOUNDARY = /\b(?:and|but|or|plus|so|what|where|how|when)\b|[,;?]\s/;
const FILLER_WORDS =
  /\b(?:about|around|roughly|like|only|just|maybe|almost|nearly|already|still|currently|also|dollars|bucks|usd|a|an|the|my|our)\b/g;
const LEADING_UNIT = /^(?:per |each |every )?(?:(?:month|mo|year|yr|week)(?:s|ly)?|percent)\b ?/;

export function classifyAmounts(question: RoutedQuestion): ClassifiedAmount[] {
  return question.amounts.map((amount) => {
    const role = findRole(amount) ?? guessRole(amount, question);
    // In "can I spend $6,000 on a trip?", the amount is a price rather than a fact about the user.
    const isPrice =
      isAboutSpending(question) &&
      ((question.amounts.length === 1 && role !== 'income') || PRICE_ROLES.includes(role));
    return readBareNumber({ ...amount, role: isPrice ? 'subject' : role }, question);
  });
}

export function isAboutSpending({ topic }: RoutedQuestion): boolean {
  return topic === 'affordability' || topic === 'raise_cash';
}

/** The age in an opening such as "29M, …" or "34F here", where the letter gives the writer's sex. */
export function findLeadingAge(text: string): number | undefined {
  const digits = /^(\d\d) ?[mf](?:,|\.| here)/i.exec(text)?.[1];
  return digits ? Number(digits) : undefined;
}

/** The phrase around a figure, with `#` in its place: "i owe # on card". */
export function getMentionPhrase({ precedingText, followingText }: MentionContext): string {
  const preceding = removeFillerWords(precedingText.split(PHRASE_BOUNDARY).at(-1) ?? '');
  const following = removeFillerWords(followingText.split(PHRASE_BOUNDARY)[0] ?? '');
  return `${preceding} # ${following.replace(LEADING_UNIT, '')}`.trim();
}

/** A single amount is returned as it is. Any other becomes the same amount a month, in cents. */
export function convertToMonthlyAmount({ value, cadence }: AmountMention): Decimal {
  return new Decimal(value).times(PAYMENTS_PER_YEAR[cadence]).div(12).toDecimalPlaces(2);
}

/** For income or spending, where a large amount with no period is a year's. */
export function convertToMonthlyIncome(amount: AmountMention): Decimal {
  const isYearly = amount.cadence === 'once' && amount.value >= MIN_IMPLIED_YEARLY_AMOUNT;
  return convertToMonthlyAmount(isYearly ? { ...amount, cadence: 'yearly' } : amount);
}

function findRole(amount: AmountMention): AmountRole | undefined {
  const phrase = getMentionPhrase(amount);
  const match = ROLE_PATTERNS.find(
    ([role, pattern]) => isPossibleRole(role, amount) && pattern.test(phrase),
  );
  return match?.[0];
}

/** The role of an amount that no pattern matches, from the trained model or the rest of the message. */
function guessRole(amount: AmountMention, question: RoutedQuestion): AmountRole {
  const { text, amounts } = question;
  const { value, cadence } = amount;
  const phrase = getMentionPhrase(amount);
  if (value === 1e6 * (findLeadingAge(text) ?? NaN) && amounts.length > 1) return 'irrelevant';
  // "Three cards: 2k at 25%, 4k at 18%"
  if (/# at [\d.]+ ?%/.test(phrase) && /\b(?:owe|debts?|cards?|loans?)\b/i.test(text))
    return 'debt';
  // Outside the topics that state facts, a sole amount is the one asked about.
  if (amounts.length === 1 && !FACT_TOPICS.includes(question.topic)) return 'subject';
  const predictedRole = predictAmountRole(amount);
  if (predictedRole && predictedRole !== 'subject' && isPossibleRole(predictedRole, amount))
    return predictedRole;
  const correctedRole = findCorrectedRole(question);
  if (correctedRole) return correctedRole;
  if (!predictedRole && cadence === 'yearly' && value >= MIN_IMPLIED_YEARLY_AMOUNT) return 'income';

  // "I'm a nurse, 41, with 15k saved"
  const isBareNumber = phrase === '#' && cadence === 'once' && !text.includes(`$${value}`);
  const isAdultAge = value >= ADULT_AGES.min && value <= ADULT_AGES.max;
  return isBareNumber && isAdultAge && amounts.length > 1 ? 'age' : 'subject';
}

/** "It's 6,100 now" corrects whichever figure the last question was about. */
function findCorrectedRole({ topic, amounts, previous }: RoutedQuestion): AmountRole | undefined {
  if (
    topic !== 'situation_update' ||
    amounts.length > 1 ||
    !previous ||
    previous.amounts.length > 0
  )
    return undefined;
  return ROLES_BY_SUBJECT.find(([, pattern]) => pattern.test(previous.text))?.[0];
}

function isPossibleRole(role: AmountRole, { cadence }: AmountMention): boolean {
  return cadence === 'once'
    ? role !== 'contribution'
    : role !== 'goal_target' && role !== 'savings';
}

function removeFillerWords(text: string): string {
  return text.replace(/’/g, "'").replace(FILLER_WORDS, '').replace(/\s+/g, ' ').trim();
}
