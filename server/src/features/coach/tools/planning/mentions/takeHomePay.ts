import { Decimal } from '@keelson/core/math/decimal';
import type { Investor } from '@keelson/core/planning/investor';
import { ASSUMED_TAKE_HOME_PCT } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import { classifyAmounts } from './amountRoles';
import { isYearlyIncome } from './monthlyAmounts';
import { extractFacts, listFactQuestions } from './threadFacts';

const NET_PAY_PATTERN = /\b(?:(?:take|taking|bring\w*)[ -]home|after[ -]tax\w*|net|clear)\b/i;

/**
 * The monthly take-home pay for the income last typed in `questions`, if that is a yearly salary
 * before tax. Any other income is take-home pay already, and gives undefined.
 */
export function estimateTakeHomePay(
  questions: readonly RoutedQuestion[],
  investor: Investor,
): Decimal | undefined {
  const getIncome = (question: RoutedQuestion): string | null | undefined =>
    extractFacts(question, investor).monthly_income;
  const statement = listFactQuestions(questions).findLast(getIncome);
  if (!statement || !statesGrossSalary(statement)) return undefined;
  return new Decimal(getIncome(statement) ?? 0).times(ASSUMED_TAKE_HOME_PCT).div(100).round();
}

function statesGrossSalary(question: RoutedQuestion): boolean {
  return (
    !NET_PAY_PATTERN.test(question.text) &&
    classifyAmounts(question).some((amount) => amount.role === 'income' && isYearlyIncome(amount))
  );
}
