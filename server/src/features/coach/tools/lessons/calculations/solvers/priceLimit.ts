import { MIN_IMPLIED_YEARLY_AMOUNT } from '../../../planning/mentions/monthlyAmounts';
import { SALARY_PATTERN } from '../reading/statedRoles';
import type { TypedNumber } from '../reading/typedNumbers';

/** A question that asks what price or loan an income or a payment supports. */
export const PRICE_LIMIT_PATTERN =
  /\b(?:how (?:much|big|expensive)(?: of)?(?: a)?|what price) (?:house|home|car|mortgage|loan)\b(?! (?:interest|payment|insurance|debt|equity))/i;

/** In a question about a price limit, "on 150k" is the pay and a car payment is not the mortgage's. */
export function markBudgetAmounts(numbers: TypedNumber[], texts: string[]): TypedNumber[] {
  const [question] = PRICE_LIMIT_PATTERN.exec(texts.join(' ')) ?? [];
  if (!question) return numbers;
  return numbers.map((number, index) => {
    const { value, cadence, phrase } = number;
    const isPay =
      /\bon #$/.test(phrase) || (cadence === 'yearly' && /^(?:with |at )?#$/.test(phrase));
    if (isPay && value >= MIN_IMPLIED_YEARLY_AMOUNT) return { ...number, phrase: '# salary' };
    // "We make 95k and 60k"
    const followsPay = SALARY_PATTERN.test(numbers[index - 1]?.phrase ?? '');
    if (followsPay && value >= MIN_IMPLIED_YEARLY_AMOUNT && /^(?:(?:hers|his) is )?#$/.test(phrase))
      return { ...number, phrase: 'partner makes #' };
    const isOtherDebt =
      !/car|loan/.test(question) &&
      /# (?:\w+ )?(?:car|student|debt)\b|\bcar payment(?: \w+)? #/.test(phrase);
    return isOtherDebt ? { ...number, phrase: '# in other', role: 'loan payments' } : number;
  });
}
