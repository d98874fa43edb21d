import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { sumBy, without } from 'es-toolkit';

import { FULL_TIME_WEEKLY_HOURS } from '../../../planning/mentions/monthlyAmounts';
import { convertToMonthly, formatInCadence, inferCadence } from './cadences';
import { isAmount, type TypedNumber } from './typedNumbers';

const TOTAL_SPENDING_PATTERN = /\b(?:spend|expenses(?: are| of)?) #(?! on)|# (?:\w+ )?expenses/;

/** Replaces "20% down on a 400k house" with a goal of $80,000. */
export function deriveDownPayment(numbers: TypedNumber[]): TypedNumber[] {
  const share = numbers.find(({ unit, phrase }) => unit === 'pct' && /# down\b/.test(phrase));
  const price = numbers.find(
    (number) => isAmount(number) && /\b(?:on|for) #|# (?:house|home|condo|car)/.test(number.phrase),
  );
  return share && price ? replaceWithShare(numbers, share, price, { phrase: 'need #' }) : numbers;
}

/** Replaces "80% of my 90k salary" with spending of $72,000 a year. */
export function deriveReplacedIncome(numbers: TypedNumber[]): TypedNumber[] {
  const share = numbers.find(
    ({ unit, phrase }) => unit === 'pct' && /# of (?:\S+ )?(?:salary|income|pay)\b/.test(phrase),
  );
  const pay = numbers.find(
    (number) =>
      isAmount(number) && (number.role === 'income' || /# (?:salary|income)/.test(number.phrase)),
  );
  if (!share || !pay) return numbers;
  const cadence = pay.cadence ?? inferCadence(pay.value);
  return replaceWithShare(numbers, share, pay, { phrase: 'spend #', cadence });
}

/** Replaces "I make 4,000 and spend 3,200" with a contribution of $800, unless one is typed. */
export function deriveSurplus(numbers: TypedNumber[]): TypedNumber[] {
  const incomes = numbers.filter(({ role }) => role === 'income');
  const spending = numbers.find(({ phrase }) => TOTAL_SPENDING_PATTERN.test(phrase));
  const hasContribution = numbers.some(
    ({ role, cadence, unit, phrase }) =>
      (!role && cadence) || (unit === 'pct' && /\b(?:sav|invest)\w* #/.test(phrase)),
  );
  if (!spending || hasContribution) return numbers;
  const surplus = sumBy(incomes, getMonthlyValue) - getMonthlyValue(spending);
  if (surplus <= 0) return numbers;
  return [
    ...without(numbers, spending, ...incomes),
    {
      ...spending,
      value: surplus,
      cadence: 'monthly',
      role: undefined,
      phrase: 'add #',
      interpretation: `that you save all ${formatInCadence(surplus)} left after your spending`,
    },
  ];
}

/** In "10 shares at 150, sold for 1,800 total", converts the total to a price per share. */
export function derivePricesPerShare(numbers: TypedNumber[]): TypedNumber[] {
  const shareCount = numbers.find(({ unit }) => unit === 'count')?.value;
  return numbers.map((number) =>
    shareCount && /# (?:in )?(?:total|all)\b|\btotal of #/.test(number.phrase)
      ? { ...number, value: number.value / shareCount }
      : number,
  );
}

/** Replaces "25 an hour" with the weekly pay of a full-time job. */
export function deriveWeeklyPay(numbers: TypedNumber[]): TypedNumber[] {
  return numbers.map((number) =>
    number.unit !== 'count' && /# (?:per |\/)?h(?:ou)?r\b/.test(number.phrase)
      ? {
          ...number,
          value: number.value * FULL_TIME_WEEKLY_HOURS,
          unit: 'usd',
          isUnitStated: true,
          cadence: 'weekly',
          interpretation: `${FULL_TIME_WEEKLY_HOURS} hours of work a week`,
        }
      : number,
  );
}

/** In "I have 10k in VOO and 5k in QQQ", the second amount is a balance like the first. */
export function markFurtherBalances(numbers: TypedNumber[]): TypedNumber[] {
  if (!numbers.some(({ phrase }) => /\b(?:have|got) # in [a-z]/.test(phrase))) return numbers;
  return numbers.map((number) =>
    isAmount(number) && !number.role && !number.cadence && /^# in [a-z]/.test(number.phrase)
      ? { ...number, phrase: '# in savings', role: 'savings' }
      : number,
  );
}

function replaceWithShare(
  numbers: TypedNumber[],
  share: TypedNumber,
  whole: TypedNumber,
  reading: Pick<TypedNumber, 'phrase' | 'cadence'>,
): TypedNumber[] {
  return [
    ...without(numbers, share, whole),
    {
      ...whole,
      value: calculatePercentageOf(share.value, whole.value),
      role: undefined,
      ...reading,
      interpretation: `that you need ${formatExactPct(share.value)} of ${formatAmount(whole.value)}`,
    },
  ];
}

function getMonthlyValue({ value, cadence }: TypedNumber): number {
  return convertToMonthly(value, cadence ?? inferCadence(value));
}
