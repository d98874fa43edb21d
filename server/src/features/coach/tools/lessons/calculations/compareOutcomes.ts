import type { CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { calculateDebtPayoff, calculateLoan } from '@keelson/core/calculators/debt';
import { calculateGrowth, calculateRequiredContribution } from '@keelson/core/calculators/growth';

import type { Calculation } from './calculation';

/** Two outcomes are comparable when their `measure` is equal. */
type Outcome = { amount: number; measure: string };

/** `$226,384 less in interest`; null when the results are equal or of different kinds. */
export function compareOutcomes(
  card: Calculation['card'],
  baseCard: Calculation['card'] | undefined,
): string | null {
  if (card.type !== 'calculator' || baseCard?.type !== 'calculator') return null;
  const outcome = calculateOutcome(card);
  const baseOutcome = calculateOutcome(baseCard);
  if (!outcome || outcome.measure !== baseOutcome?.measure) return null;
  const difference = Math.round(outcome.amount) - Math.round(baseOutcome.amount);
  if (difference === 0) return null;
  return `${formatAmount(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'} ${outcome.measure}`;
}

function calculateOutcome(card: CalculatorCard): Outcome | null {
  const inputs = resolveCalculatorInputs(card.calculator, card.inputs);
  switch (card.calculator) {
    case 'compound_growth':
      // With a target, the question was about the time or the starting amount.
      return inputs.target_amount > 0
        ? null
        : { amount: calculateGrowth(inputs).endingValue, measure: 'at the end' };
    case 'savings_target':
      return { amount: calculateRequiredContribution(inputs), measure: 'a month' };
    case 'loan_payment':
      return { amount: calculateLoan(inputs).totalInterest, measure: 'in interest' };
    case 'debt_payoff': {
      const payoff = calculateDebtPayoff(inputs);
      return payoff && { amount: payoff.totalInterest, measure: 'in interest' };
    }
    default:
      return null;
  }
}
