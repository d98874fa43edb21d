import { formatExactUsd } from '@keelson/core/formatting/numbers';

import type { RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import type { AmountRole, ClassifiedAmount } from './amountRoles';
import { getMentionPhrase } from './mentionPhrase';
import { convertToMonthlyIncome, FULL_TIME_WEEKLY_HOURS } from './monthlyAmounts';

/** From this amount up, a raise with no stated period is yearly rather than monthly. */
const MIN_YEARLY_RAISE = 1000;
/** Up to this amount, it is hourly. */
const MAX_HOURLY_RAISE = 20;

const NEW_MONEY_TOPICS: readonly Topic[] = [
  'invest_amount',
  'next_step',
  'debt_or_invest',
  'situation_update',
];
const DIVISIBLE_ROLES: readonly AmountRole[] = ['subject', 'savings'];
const DEDUCTIBLE_ROLES: readonly AmountRole[] = [
  ...DIVISIBLE_ROLES,
  'goal_target',
  'expenses',
  'irrelevant',
];

const RAISE_PATTERN = /# (?:dollar |cent )?(?:(?:per )?hour )?(?:pay )?raise\b|\braise of #/;
const DEDUCTION_PATTERN =
  /\b(?:need|keep|hold back|set aside|reserve) #|# (?:\w+ )?bill\b|# (?:in|of) bills (?:due|to pay|coming)/;

/** Corrects the roles of the amounts that describe new money only in relation to something else. */
export function relateAmounts(
  amounts: ClassifiedAmount[],
  question: RoutedQuestion,
): ClassifiedAmount[] {
  if (!NEW_MONEY_TOPICS.includes(question.topic)) return amounts;
  return (
    readPayChange(amounts, question) ??
    amounts.map((amount) =>
      isDeduction(amount, amounts, question) ? { ...amount, role: 'deduction' } : readRaise(amount),
    )
  );
}

/** In "a raise from 90k to 100k", the new money is the monthly difference. */
function readPayChange(
  [oldPay, newPay, ...otherAmounts]: ClassifiedAmount[],
  { text }: RoutedQuestion,
): ClassifiedAmount[] | undefined {
  if (!oldPay || !newPay || !/\b(?:raise|salary|pay|income)\b.* from \S+ to /i.test(text))
    return undefined;
  const increase = convertToMonthlyIncome(newPay).minus(
    convertToMonthlyIncome({ ...oldPay, cadence: newPay.cadence }),
  );
  const role = increase.gt(0) ? 'subject' : 'irrelevant';
  return [
    { ...oldPay, role, value: increase.toNumber(), cadence: 'monthly' },
    { ...newPay, role: 'income' },
    ...otherAmounts,
  ];
}

/** "A 5k raise" recurs, although it states no period. */
function readRaise(amount: ClassifiedAmount): ClassifiedAmount {
  if (amount.cadence !== 'once' || !RAISE_PATTERN.test(getMentionPhrase(amount))) return amount;
  const value = amount.followingText.startsWith('cent') ? amount.value / 100 : amount.value;
  const raise = `a raise of ${formatExactUsd(value)}`;
  if (value <= MAX_HOURLY_RAISE) {
    return {
      ...amount,
      role: 'subject',
      value: value * FULL_TIME_WEEKLY_HOURS,
      cadence: 'weekly',
      interpretation: `${raise} an hour for ${FULL_TIME_WEEKLY_HOURS} hours a week, before tax`,
    };
  }
  return value >= MIN_YEARLY_RAISE
    ? { ...amount, role: 'subject', cadence: 'yearly', interpretation: `${raise} a year` }
    : { ...amount, role: 'subject', cadence: 'monthly', interpretation: `${raise} a month` };
}

/** "I have 15k but need 5k for taxes". With a date, the smaller amount is a goal instead. */
function isDeduction(
  amount: ClassifiedAmount,
  amounts: readonly ClassifiedAmount[],
  { durations, calendarYears }: RoutedQuestion,
): boolean {
  return (
    amount.cadence === 'once' &&
    durations.length + calendarYears.length === 0 &&
    DEDUCTIBLE_ROLES.includes(amount.role) &&
    DEDUCTION_PATTERN.test(getMentionPhrase(amount)) &&
    amounts.some(({ role, value }) => DIVISIBLE_ROLES.includes(role) && value > amount.value)
  );
}
