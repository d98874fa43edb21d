import { Decimal } from '@keelson/core/math/decimal';
import { calculateMonthlySurplus } from '@keelson/core/planning/affordability';
import {
  calculateExcessSavings,
  getEmergencyFundMonthCount,
} from '@keelson/core/planning/fundingNeeds';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';
import { sumBy, takeWhile } from 'es-toolkit';

import type { AmountMention, RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { listQuestionChain } from '../planningContext';
import { type AmountRole, classifyAmounts, isAboutSpending } from './amountRoles';
import { convertToMonthlyAmount } from './monthlyAmounts';
import { findHorizonYears, findNamedGoal } from './goalMentions';
import { asksAboutSavings } from './threadFacts';

const EXAMPLE_AMOUNT = 1000;
const MIN_AMOUNT = 0.01;
const TOPICS_WITHOUT_AMOUNT: readonly Topic[] = ['situation_update', 'next_step'];
const REMAINDER_PATTERN = /\bthe (?:other|rest|remainder|extra|surplus|leftover)\b/i;
const ALTERNATIVE_PATTERN =
  /\b(?:or|not|instead|between|of (?:it|that|my|the))\b|\dk?(?:-| to )\$?\d/i;

export type ParsedMoneyRequest = MoneyRequest & {
  /** `contribution` is the stored monthly one, and `surplus` is income less expenses. */
  origin: 'question' | 'contribution' | 'surplus' | 'example';
};

export function parseMoneyRequest(
  question: RoutedQuestion,
  investor: Investor,
): ParsedMoneyRequest {
  const chain = listMoneyQuestions(question);
  const typedRequest = chain.reduceRight<MoneyRequest | undefined>(
    (earlier, link) => findTypedRequest(link) ?? (earlier && scaleRequest(earlier, link.text)),
    undefined,
  );
  const request = typedRequest ?? findSpareSavingsRequest(question, investor);
  // "The other $4,500" is not for the goal that the rest was for.
  const remainderIndex = chain.findIndex(({ text }) => REMAINDER_PATTERN.test(text));
  const sameMoneyChain = remainderIndex === -1 ? chain : chain.slice(0, remainderIndex + 1);
  return {
    ...(request ? { ...request, origin: 'question' } : getDefaultRequest(investor)),
    // "A baby is due in six months" dates no money.
    earmark:
      sameMoneyChain
        .filter((link) => typedRequest || !TOPICS_WITHOUT_AMOUNT.includes(link.topic))
        .map((link) => findEarmark(link, investor))
        .find(Boolean) ?? (remainderIndex === -1 ? findSavingsGoal(question, investor) : undefined),
    preferredSymbol: [...question.symbols, ...question.proxySymbols][0],
  };
}

/** The goal of the projection or calculation that `question` continues: "40k for a house in 5 years". */
function findSavingsGoal(question: RoutedQuestion, investor: Investor): MoneyRequest['earmark'] {
  const link = listQuestionChain(question).find(findNamedGoal);
  const isSavingsGoal = link?.intent === 'goal_projection' || link?.topic === 'savings_target';
  return isSavingsGoal && findNamedGoal(link) !== 'retirement'
    ? findEarmark(link, investor)
    : undefined;
}

/** After a turn about savings, "what do I do with it?" means what exceeds the emergency fund. */
function findSpareSavingsRequest(
  { text, previous }: RoutedQuestion,
  { situation }: Investor,
): MoneyRequest | undefined {
  const followsSavings =
    previous &&
    (previous.topic === 'emergency_fund' ||
      classifyAmounts(previous).some(({ role }) => role === 'savings'));
  const refersToSavings =
    followsSavings && (REMAINDER_PATTERN.test(text) || /\bwith (?:it|that)\b/i.test(text));
  const amount = calculateExcessSavings(situation, getEmergencyFundMonthCount(situation));
  return refersToSavings && amount.gt(0) ? { amount, cadence: 'once' } : undefined;
}

/** The suggestions in the chain of `question` that are about the same money, newest first. */
function listMoneyQuestions(question: RoutedQuestion): RoutedQuestion[] {
  // Only "where do I keep it until then?" plans money that is meant to be spent.
  const keepsExpense =
    question.topic === 'invest_amount' &&
    !findTypedRequest(question) &&
    !/\binvest/i.test(question.text);
  return takeWhile(
    listQuestionChain(question).filter(({ intent }) => intent === 'suggestion'),
    (link) =>
      link === question || (isAboutSpending(link) ? keepsExpense : link.topic !== 'sell_security'),
  ).filter((link) => link === question || !isInstallmentQuestion(link));
}

/** "$2,000 a month, then?" names an installment of the money under discussion, not a new amount. */
function isInstallmentQuestion({ topic, previous }: RoutedQuestion): boolean {
  return (
    topic === 'purchase_timing' &&
    previous !== null &&
    listQuestionChain(previous).some(findTypedRequest)
  );
}

/** The amount that this message alone asks about. */
export function findTypedRequest(question: RoutedQuestion): MoneyRequest | undefined {
  return listRequestedAmounts(question).map(convertToRequest)[0];
}

/** Both parts of "$1,000 now and $200 a month"; null unless the message adds one amount to another. */
export function parseCombinedRequests(
  question: RoutedQuestion,
  investor: Investor,
): [ParsedMoneyRequest, ParsedMoneyRequest] | null {
  const [first, second] = listRequestedAmounts(question).map((amount): ParsedMoneyRequest => ({
    ...convertToRequest(amount),
    origin: 'question',
    earmark: findEarmark(narrowToClause(question, amount), investor),
  }));
  if (!first || !second || ALTERNATIVE_PATTERN.test(question.text)) return null;
  return first.cadence === 'monthly' && second.cadence === 'once'
    ? [second, first]
    : [first, second];
}

/** In "$5,000 for the house and $2,000 for retirement", each amount has the goal that follows it. */
function narrowToClause(
  question: RoutedQuestion,
  { followingText }: AmountMention,
): RoutedQuestion {
  const clause = { ...question, text: followingText };
  return findNamedGoal(clause) ? clause : question;
}

/** The amounts that `question` asks about. The first is net of the message's deductions. */
export function listRequestedAmounts(question: RoutedQuestion): AmountMention[] {
  const amounts = classifyAmounts(question).filter((amount) => amount.value >= MIN_AMOUNT);
  const roles: AmountRole[] = asksAboutSavings(question)
    ? ['savings']
    : ['subject', 'contribution'];
  const deduction = sumDeductions(question);
  return roles
    .flatMap((role) => amounts.filter((candidate) => candidate.role === role))
    .map((amount, index) =>
      index === 0 && amount.value > deduction
        ? { ...amount, value: amount.value - deduction }
        : amount,
    );
}

export function sumDeductions(question: RoutedQuestion): number {
  return sumBy(classifyAmounts(question), ({ role, value }) => (role === 'deduction' ? value : 0));
}

export function convertToRequest(amount: AmountMention): MoneyRequest {
  const cadence = amount.cadence === 'once' ? 'once' : 'monthly';
  return { amount: convertToMonthlyAmount(amount), cadence };
}

/** Money for the sole goal needs no earmark, since the holdings serve that goal too. */
function findEarmark(question: RoutedQuestion, investor: Investor): MoneyRequest['earmark'] {
  if (isAboutSpending(question)) return { goal: 'other', horizonYears: 1 };
  const datedGoals = listDatedGoals(investor);
  const namedGoal = findNamedGoal(question);
  const matchingGoal = datedGoals.find(({ goal }) => goal === namedGoal);
  if (matchingGoal) return datedGoals.length > 1 ? matchingGoal : undefined;
  const horizonYears = findHorizonYears(question, investor.currentYear);
  const goal = namedGoal ?? findNamedGoal(question.previous ?? question) ?? 'other';
  return horizonYears ? { goal, horizonYears } : undefined;
}

/** Applies "what about half?" or "and double that?" to the earlier amount. */
function scaleRequest(request: MoneyRequest, text: string): MoneyRequest {
  const { amount } = request;
  if (/(?<!and )\bhalf\b(?! and)/i.test(text))
    return { ...request, amount: amount.div(2).toDecimalPlaces(2) };
  return /\b(?:double|twice) (?:that|as much)\b/i.test(text)
    ? { ...request, amount: amount.times(2) }
    : request;
}

export function isExampleRequest(request: MoneyRequest): boolean {
  return 'origin' in request && request.origin === 'example';
}

export function getDefaultRequest({ situation }: Investor): ParsedMoneyRequest {
  const contribution = new Decimal(situation.monthly_contribution ?? 0);
  if (contribution.gt(0))
    return { amount: contribution, cadence: 'monthly', origin: 'contribution' };
  const surplus = calculateMonthlySurplus(situation)?.floor();
  return surplus?.gt(0)
    ? { amount: surplus, cadence: 'monthly', origin: 'surplus' }
    : { amount: new Decimal(EXAMPLE_AMOUNT), cadence: 'once', origin: 'example' };
}
