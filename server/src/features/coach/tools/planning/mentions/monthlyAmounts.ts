import { Decimal } from '@keelson/core/math/decimal';

import type { AmountMention } from '../../../understanding/question';

/** In "I spend 48k", an amount this large with no stated period is yearly rather than monthly. */
export const MIN_IMPLIED_YEARLY_AMOUNT = 20_000;

export const FULL_TIME_WEEKLY_HOURS = 40;

const PAYMENTS_PER_YEAR: Record<AmountMention['cadence'], number> = {
  once: 12,
  daily: 365,
  weekly: 52,
  biweekly: 26,
  monthly: 12,
  yearly: 1,
};

/** A single amount is returned as it is. Any other becomes the same amount a month, in cents. */
export function convertToMonthlyAmount({ value, cadence }: AmountMention): Decimal {
  return new Decimal(value).times(PAYMENTS_PER_YEAR[cadence]).div(12).toDecimalPlaces(2);
}

/** For income or spending, where a large amount with no period is a year's. */
export function convertToMonthlyIncome(amount: AmountMention): Decimal {
  return convertToMonthlyAmount(isYearlyIncome(amount) ? { ...amount, cadence: 'yearly' } : amount);
}

export function isYearlyIncome({ value, cadence }: AmountMention): boolean {
  return cadence === 'yearly' || (cadence === 'once' && value >= MIN_IMPLIED_YEARLY_AMOUNT);
}
