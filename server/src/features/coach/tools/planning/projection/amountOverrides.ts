import { MAX_AMOUNT } from '@keelson/core/api/situation';

import type { RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { type ClassifiedAmount } from '../mentions/amountRoles';
import { getMentionPhrase } from '../mentions/mentionPhrase';
import { convertToMonthlyAmount, convertToMonthlyIncome } from '../mentions/monthlyAmounts';
import type { ProjectionOverrides } from './projectionOverrides';

/** Up to this, "what if I save $200 more?" means a month. Above it, the amount is a single one. */
const MAX_IMPLIED_MONTHLY_AMOUNT = 4999;
/** From this amount up, a figure in a question about spending is the balance, not a year's spending. */
const MIN_IMPLIED_BALANCE = 200_000;
const MIN_TARGET_AGE = 36;
const MAX_TARGET_AGE = 100;

const TARGET_TOPICS: readonly Topic[] = ['on_track', 'time_to_goal'];

const INCREASE_PATTERN =
  /# (?:more|extra)|\b(?:extra|another|additional|add|added|adding|plus|(?:increas|rais|bump|boost|up).* by) #/;
const DECREASE_PATTERN = /# less|\b(?:cut|reduce|lower|drop)\b(?:.* by)? #/;
const SAVING_PATTERN = /\b(?:sav\w+|invest\w*|contribut\w+|put\w*(?: in| away)?) #/;
const LUMP_SUM_PATTERN =
  /# (?:now|today|bonus|lump|once|inheritance)|\b(?:inherit\w*|lump sum(?: of)?|one[- ]time) #/;
const SPENDING_PATTERN =
  /\b(?:on|want|need|have|get|for|withdraw|draw|take(?: out)?) #|# (?:in retirement|(?:of |in )?income)/;
const WITHDRAWAL_PATTERN = /\b(?:take|took|pull) out #|\bwithdraw #/;
const BALANCE_PATTERN =
  /(?<!\b(?:will|can|could|would|to|till|until|before) )\b(?:i|we) (?:have|got) #/;

/** What one amount in `question` changes. `earlier` holds the overrides of the questions before it. */
export function parseAmountOverride(
  amount: ClassifiedAmount,
  question: RoutedQuestion,
  earlier: ProjectionOverrides,
): ProjectionOverrides {
  const isSoleContribution =
    question.topic === 'contribution_change' && question.amounts.length === 1;
  const isWithdrawal = question.topic === 'retirement_income' && amount.role === 'expenses';
  const isOverride =
    isSoleContribution ||
    isWithdrawal ||
    ['subject', 'contribution', 'goal_target'].includes(amount.role);
  if (!isOverride || amount.value > MAX_AMOUNT) return {};
  const phrase = getMentionPhrase(amount);
  const value = convertToMonthlyAmount(amount).toNumber();
  const isChange = INCREASE_PATTERN.test(phrase) || DECREASE_PATTERN.test(phrase);

  const isSpending =
    question.topic === 'retirement_income'
      ? amount.role !== 'contribution' && !isChange
      : amount.cadence !== 'once' && SPENDING_PATTERN.test(phrase) && !isSoleContribution;
  const override =
    (!isChange && !isSoleContribution && parseSmallNumber(amount, question, earlier)) ||
    (isSpending && parseSpending(amount)) ||
    (amount.cadence === 'once' && parseSingleAmount(amount, question, isChange));
  if (override) return override;

  if (DECREASE_PATTERN.test(phrase)) return replaceContribution({ contributionChange: -value });
  // "What about $300?" after "$200 more" is still an increase.
  const continuesIncrease =
    earlier.contributionChange !== undefined && !SAVING_PATTERN.test(phrase);
  return replaceContribution(
    isChange || continuesIncrease ? { contributionChange: value } : { contribution: value },
  );
}

/** A bare number continues what the last question named: an age, a horizon or a target in thousands. */
function parseSmallNumber(
  { value, cadence, precedingText }: ClassifiedAmount,
  { text, topic }: RoutedQuestion,
  earlier: ProjectionOverrides,
): ProjectionOverrides | null {
  if (cadence !== 'once' || text.includes('$') || value >= 1000 || value < 1) return null;

  const isTarget =
    earlier.targetAmount && TARGET_TOPICS.includes(topic) && !/\b(?:in|at|by)$/.test(precedingText);
  if (isTarget)
    return {
      targetAmount: value * (value < 10 && Number(earlier.targetAmount) >= 500_000 ? 1e6 : 1000),
    };
  if (value >= MAX_TARGET_AGE) return null;
  if (!Number.isInteger(value)) return {};
  return value >= MIN_TARGET_AGE && !/\bin$/.test(precedingText)
    ? { targetAge: value }
    : { horizonYears: value, targetAge: undefined };
}

function parseSpending(amount: ClassifiedAmount): ProjectionOverrides {
  return amount.cadence === 'once' && amount.value >= MIN_IMPLIED_BALANCE
    ? { targetAmount: amount.value }
    : { monthlySpending: convertToMonthlyIncome(amount).toNumber(), targetAmount: undefined };
}

/** Null when the amount, although it has no period, is a monthly contribution. */
function parseSingleAmount(
  amount: ClassifiedAmount,
  { topic, previous }: RoutedQuestion,
  isChange: boolean,
): ProjectionOverrides | null {
  const { value, role } = amount;
  const phrase = getMentionPhrase(amount);
  if (WITHDRAWAL_PATTERN.test(phrase)) return { lumpSum: -value };
  if (LUMP_SUM_PATTERN.test(phrase)) return { lumpSum: value };
  if (BALANCE_PATTERN.test(phrase)) return { assets: value };
  // Nobody's goal is the $900 in "what if I do 900?".
  const isSmallBareAmount =
    previous !== null && role === 'subject' && value <= MAX_IMPLIED_MONTHLY_AMOUNT;
  if (isChange || isSmallBareAmount || topic === 'contribution_change')
    return value > MAX_IMPLIED_MONTHLY_AMOUNT ? { lumpSum: value } : null;
  if (topic === 'future_value') return { lumpSum: value };
  return value > 0 ? { targetAmount: value } : {};
}

/** The three contribution overrides exclude one another. */
export function replaceContribution(override: ProjectionOverrides): ProjectionOverrides {
  return {
    contribution: undefined,
    contributionChange: undefined,
    contributionFactor: undefined,
    ...override,
  };
}
