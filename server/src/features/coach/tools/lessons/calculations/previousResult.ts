import type { CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { calculateDebtPayoff, calculateLoan } from '@keelson/core/calculators/debt';
import { calculateGrowth, calculateRequiredContribution } from '@keelson/core/calculators/growth';

import type { Turn } from '../../tool';
import type { Calculation } from './calculation';

/** `suffix` completes "$500 more …"; two outcomes are comparable when theirs are equal. */
type Outcome = { amount: number; suffix: string };

/** Says what a follow-up changed: "That is $226,384 less interest than before." */
export function compareWithPreviousResult(
  { card }: Calculation,
  history: readonly Turn[],
): string | null {
  const previousCard = history.at(-1)?.cards.find((candidate) => candidate.type === 'calculator');
  if (card.type !== 'calculator' || !previousCard) return null;
  const outcome = calculateOutcome(card);
  const previousOutcome = calculateOutcome(previousCard);
  if (!outcome || outcome.suffix !== previousOutcome?.suffix) return null;
  const difference = Math.round(outcome.amount) - Math.round(previousOutcome.amount);
  if (difference === 0) return null;
  return `That is ${formatAmount(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'} ${outcome.suffix}.`;
}

function calculateOutcome(card: CalculatorCard): Outcome | null {
  const inputs = resolveCalculatorInputs(card.calculator, card.inputs);
  switch (card.calculator) {
    case 'compound_growth':
      // With a target, the question was about the time or the starting amount.
      return inputs.target_amount > 0
        ? null
        : { amount: calculateGrowth(inputs).endingValue, suffix: 'than before' };
    case 'savings_target':
      return { amount: calculateRequiredContribution(inputs), suffix: 'a month than before' };
    case 'loan_payment':
      return { amount: calculateLoan(inputs).totalInterest, suffix: 'interest than before' };
    case 'debt_payoff': {
      const payoff = calculateDebtPayoff(inputs);
      return payoff && { amount: payoff.totalInterest, suffix: 'interest than before' };
    }
    default:
      return null;
  }
}
