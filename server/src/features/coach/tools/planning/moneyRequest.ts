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
  /** `contribution` is the stored monthly one, and `surplus` is income less expenses. */
  origin: 'question' | 'contribution' | 'surplus' | 'example';
};

export function parseMoneyRequest(
  question: RoutedQuestion,
  investor: Investor,
): ParsedMoneyRequest {
  const chain = listQuestionChain(question).filter(({ intent }) => intent === 'suggestion');
  const typedRequest = chain.reduceRight<MoneyRequest | undefined>(
    (earlier, link) => findTypedRequest(link) ?? (earlier && scaleRequest(earlier, link.text)),
    undefined,
  );
  return {
    ...(typedRequest ? { ...typedRequest, origin: 'question' } : getDefaultRequest(investor)),
    earmark: chain.map((link) => findEarmark(link, investor)).find(Boolean),
    preferredSymbol: [...question.symbols, ...question.proxySymbols][0],
  };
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

/** Applies "what about half?" or "and double that?" to the earlier amount. */
function scaleRequest(request: MoneyRequest, text: string): MoneyRequest {
  const { amount } = request;
  if (/\bhalf\b/i.test(text)) return { ...request, amount: amount.div(2).toDecimalPlaces(2) };
  return /\b(?:double|twice) (?:that|as much)\b/i.test(text)
    ? { ...request, amount: amount.times(2) }
    : request;
}

function getDefaultRequest({ situation }: Investor): ParsedMoneyRequest {
  const { monthly_contribution, monthly_income, monthly_expenses } = situation;
  const contribution = new Decimal(monthly_contribution ?? 0);
  if (contribution.gt(0))
    return { amount: contribution, cadence: 'monthly', origin: 'contribution' };
  const surplus =
    monthly_income && monthly_expenses ? new Decimal(monthly_income).minus(monthly_expenses) : null;
  return surplus?.gt(0)
    ? { amount: surplus, cadence: 'monthly', origin: 'surplus' }
    : { amount: new Decimal(EXAMPLE_AMOUNT), cadence: 'once', origin: 'example' };
}
