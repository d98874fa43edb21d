import { Decimal } from '@keelson/core/math/decimal';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';

import type { RoutedQuestion } from '../../understanding/question';
import { type AmountRole, classifyAmounts, convertToMonthlyAmount } from './amountRoles';
import { listQuestionChain } from './answerParts';
import { findHorizonYears, findNamedGoal } from './goalMentions';
import { asksAboutSavings } from './threadFacts';

const EXAMPLE_AMOUNT = 1000;
const MIN_AMOUNT = 0.01;

export type ParsedMoneyRequest = MoneyRequest & {
  /** Whether the amount was typed, is the stored monthly contribution, or is only an example. */
  origin: 'question' | 'situation' | 'example';
};

export function parseMoneyRequest(
  question: RoutedQuestion,
  investor: Investor,
): ParsedMoneyRequest {
  const chain = listQuestionChain(question).filter(({ intent }) => intent === 'suggestion');
  const typedRequest = chain.map(findTypedRequest).find(Boolean);
  const earmark = chain.map((link) => findEarmark(link, investor)).find(Boolean);
  const options = { earmark, preferredSymbol: [...question.symbols, ...question.proxySymbols][0] };
  if (typedRequest) return { ...typedRequest, ...options, origin: 'question' };
  const contribution = new Decimal(investor.situation.monthly_contribution ?? 0);
  return contribution.gt(0)
    ? { ...options, amount: contribution, cadence: 'monthly', origin: 'situation' }
    : { ...options, amount: new Decimal(EXAMPLE_AMOUNT), cadence: 'once', origin: 'example' };
}

/** The amount that this message alone asks about. */
export function findTypedRequest(question: RoutedQuestion): MoneyRequest | undefined {
  const amounts = classifyAmounts(question).filter((amount) => amount.value >= MIN_AMOUNT);
  const roles: AmountRole[] = asksAboutSavings(question)
    ? ['savings']
    : ['subject', 'contribution'];
  const [amount] = roles.flatMap((role) => amounts.filter((candidate) => candidate.role === role));
  if (!amount) return undefined;
  const cadence = amount.cadence === 'once' ? 'once' : 'monthly';
  return { amount: convertToMonthlyAmount(amount), cadence };
}

/** Money for the sole goal needs no earmark, since the holdings serve that goal too. */
function findEarmark(question: RoutedQuestion, investor: Investor): MoneyRequest['earmark'] {
  const datedGoals = listDatedGoals(investor);
  const namedGoal = findNamedGoal(question);
  const matchingGoal = datedGoals.find(({ goal }) => goal === namedGoal);
  if (matchingGoal) return datedGoals.length > 1 ? matchingGoal : undefined;
  const horizonYears = findHorizonYears(question, investor.currentYear);
  return horizonYears ? { goal: namedGoal ?? 'other', horizonYears } : undefined;
}
