import type { AmountMention, RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { findTotalAmount } from './amountMultiples';
import { predictAmountRole, type PredictedRole } from './amountRoleModel';
import { ROLE_PATTERNS, ROLE_PATTERNS_BY_TOPIC, ROLES_BY_SUBJECT } from './amountRolePatterns';
import { readBareNumber } from './bareNumbers';
import { getMentionPhrase } from './mentionPhrase';
import { MIN_IMPLIED_YEARLY_AMOUNT } from './monthlyAmounts';
import { relateAmounts } from './relatedAmounts';

/**
 * What a dollar amount in a message measures. `subject` is the amount that is asked about, and a
 * `deduction` is subtracted from it.
 */
export type AmountRole =
  | PredictedRole
  | 'contribution'
  | 'goal_target'
  | 'age'
  | 'deduction'
  | 'partner_income'
  | 'share_price';

export type ClassifiedAmount = AmountMention & {
  role: AmountRole;
  /** How `value` was derived from the typed number. It completes "I assumed …". */
  interpretation?: string;
};

const INCOME_ROLES: readonly AmountRole[] = ['income', 'partner_income'];
const NON_RECURRING_ROLES: readonly AmountRole[] = ['goal_target', 'savings', 'share_price'];
const PRICE_ROLES: readonly AmountRole[] = ['goal_target', 'irrelevant'];

const FACT_TOPICS: readonly Topic[] = [
  'situation_update',
  'next_step',
  'debt_or_invest',
  'emergency_fund',
  'account_type',
];

/** Beside another amount, a smaller number is a count, as in "two trips at 6,000". */
const MIN_PRICE = 10;

const ADULT_AGES = { min: 18, max: 90 };

export function classifyAmounts(question: RoutedQuestion): ClassifiedAmount[] {
  const amounts = question.amounts.map((amount) => {
    const role = findRole(amount, question) ?? guessRole(amount, question);
    // In "can I spend $6,000 on a trip?", the amount is a price rather than a fact about the user.
    const isPrice =
      isAboutSpending(question) &&
      (question.amounts.length === 1
        ? !INCOME_ROLES.includes(role)
        : PRICE_ROLES.includes(role) && amount.value >= MIN_PRICE);
    const totalAmount = findTotalAmount(amount, question.text);
    return readBareNumber(
      { ...amount, ...totalAmount, role: isPrice ? 'subject' : role },
      question,
    );
  });
  return relateAmounts(amounts, question);
}

export function isAboutSpending({ topic }: RoutedQuestion): boolean {
  return topic === 'affordability' || topic === 'raise_cash';
}

/** The age in an opening such as "29M, …" or "34F here", where the letter gives the writer's sex. */
export function findLeadingAge(text: string): number | undefined {
  const digits = /^(\d\d) ?[mf](?:,|\.| here)/i.exec(text)?.[1];
  return digits ? Number(digits) : undefined;
}

function findRole(amount: AmountMention, { topic }: RoutedQuestion): AmountRole | undefined {
  const phrase = getMentionPhrase(amount);
  const match = [...(ROLE_PATTERNS_BY_TOPIC[topic] ?? []), ...ROLE_PATTERNS].find(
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
  const isSolePrice = amounts.every((other) => other === amount || other.value < MIN_PRICE);
  if (isAboutSpending(question) && isSolePrice) return 'subject';
  const isYearlyAmount = cadence === 'yearly' && value >= MIN_IMPLIED_YEARLY_AMOUNT;
  // In "I got a new job, 72k a year", the amount's own clause gives the model no evidence.
  if (
    isYearlyAmount &&
    amounts.length === 1 &&
    phrase === '#' &&
    /\b(?:job|promotion|promoted)\b/i.test(text)
  )
    return 'income';
  const predictedRole = predictAmountRole(amount);
  if (predictedRole && predictedRole !== 'subject' && isPossibleRole(predictedRole, amount))
    return predictedRole;
  const correctedRole = findCorrectedRole(question);
  if (correctedRole) return correctedRole;
  if (!predictedRole && isYearlyAmount) return 'income';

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
  return cadence === 'once' ? role !== 'contribution' : !NON_RECURRING_ROLES.includes(role);
}
