import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { attempt, isEqual } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { getMentionPhrase } from '../../planning/mentions/amountRoles';
import type { Calculation } from './calculation';
import { SALARY_CUE } from './typedFigures';

type Question = RoutedQuestion<'calculation'>;

/** The formatted amounts and rates of `question` that can change without changing its solution. */
export function listUnusedFigures(
  question: Question,
  solveQuestion: (question: Question) => Calculation,
): string[] {
  const { amounts, rates } = question;
  const solution = solveQuestion(question);
  const isSolutionUnchanged = (change: Partial<Question>): boolean => {
    const [, changedSolution] = attempt(() => solveQuestion({ ...question, ...change }));
    return isEqual(changedSolution, solution);
  };
  const unusedAmounts = amounts.filter(
    (amount, index) =>
      // A salary is often given as background.
      !SALARY_CUE.test(getMentionPhrase(amount)) &&
      isSolutionUnchanged({ amounts: amounts.with(index, { ...amount, value: amount.value + 1 }) }),
  );
  const unusedRates = rates.filter((rate, index) =>
    isSolutionUnchanged({ rates: rates.with(index, { ...rate, valuePct: rate.valuePct + 1 }) }),
  );
  return [
    ...unusedAmounts.map(({ value }) => formatAmount(value)),
    ...unusedRates.map(({ valuePct }) => formatExactPct(valuePct)),
  ];
}
