import { calculateLoan } from '@keelson/core/calculators/debt';
import { Decimal } from '@keelson/core/math/decimal';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';
import { partition } from 'es-toolkit';

import type { MentionContext, RoutedQuestion } from '../../../understanding/question';
import type { Turn } from '../../tool';
import { continuesTopic, listQuestionChain } from '../planningContext';
import { getMentionPhrase } from './mentionPhrase';
import { convertToRequest, listRequestedAmounts } from './moneyRequest';

const NAMED_KINDS = ['rent', 'home', 'car'] as const;

/** Has one named group for each of `NAMED_KINDS`. */
const KIND_PATTERN =
  /\b(?:(?<rent>rent|apartment|live alone)|(?<home>mortgage|house|(?<!(?:take|bring)[ -])home|condo)|(?<car>car|truck|suv|vehicle))\b/i;
/** A cash purchase, an increase or upkeep comes out of spare money, whatever it pays for. */
const SPARE_MONEY_PATTERN =
  /\b(?:in cash\W*$|outright|(?:going|goes|went) up(?! to)|\d+ (?:more|extra)|repairs?|renovat|remodel|(?:home|car) (?:internet|insurance))/i;
const LIMIT_QUESTION_PATTERN = /\b(?:how much|the most|max\w*|range|budget|what can i)\b/i;
const DOWN_PAYMENT_PATTERN = /# (?:down|deposit)|\b(?:put(?:ting)? down|down ?payment of) #/;
const FINANCING_PATTERN = /\bfinanc(?:e|ed|ing)\b|[\dk%] (?:down|deposit)\b|\bput down\b/i;
const LOAN_RATE_PATTERN = /\b(?:at|rates?(?: \w+){0,2}) #|# (?:apr|interest|rate|mortgage|loan)/;

/** What an affordability question is about. `cost` is absent when it asks for a limit. */
export type Expense = {
  kind: (typeof NAMED_KINDS)[number] | 'other';
  cost?: MoneyRequest;
  isFinanced?: boolean;
  downPayment?: Decimal;
  aprPct?: number;
};

export function parseExpense(question: RoutedQuestion, history: readonly Turn[]): Expense {
  const chain = listQuestionChain(question);
  // The terms of an earlier purchase do not apply to the one that was named last.
  const namingIndex = chain.findIndex(namesPurchase);
  const links = namingIndex === -1 ? chain : chain.slice(0, namingIndex + 1);
  const cost = findCost(question, history);
  const [[downPaymentRate], otherRates] = partition(
    links.flatMap(({ rates }) => rates),
    isDownPayment,
  );
  const typedDownPayment = links
    .flatMap(({ amounts }) => amounts)
    .find((amount) => isDownPayment(amount) && cost?.amount.gt(amount.value));
  return {
    kind: findKind(chain[namingIndex]?.text ?? ''),
    cost,
    isFinanced: links.some(({ text }) => FINANCING_PATTERN.test(text)),
    downPayment: typedDownPayment
      ? new Decimal(typedDownPayment.value)
      : downPaymentRate && cost?.amount.times(Math.min(downPaymentRate.valuePct, 100)).div(100),
    aprPct: otherRates.find((rate) => LOAN_RATE_PATTERN.test(getMentionPhrase(rate)))?.valuePct,
  };
}

/** Whether a message says what is being bought, unlike "what about 1,800?". */
function namesPurchase({ text, topic }: RoutedQuestion): boolean {
  return (
    topic !== 'situation_update' &&
    (KIND_PATTERN.test(text) || /\ban? (?!month|year|\S+ (?:down|deposit|rate))/i.test(text))
  );
}

/** In "my rent is high, can I afford a car?", the purchase follows "afford". */
function findKind(text: string): Expense['kind'] {
  if (SPARE_MONEY_PATTERN.test(text)) return 'other';
  const match = KIND_PATTERN.exec(text.replace(/^.*\bafford\b/i, '')) ?? KIND_PATTERN.exec(text);
  return NAMED_KINDS.find((kind) => match?.groups?.[kind]) ?? 'other';
}

function isDownPayment(mention: MentionContext): boolean {
  return DOWN_PAYMENT_PATTERN.test(getMentionPhrase(mention));
}

/** The amount typed now, or else the payment just calculated, or else the amount typed last. */
function findCost(question: RoutedQuestion, history: readonly Turn[]): MoneyRequest | undefined {
  const [typedCost, ...earlierCosts] = listQuestionChain(question).map(findTypedCost);
  const earlierCost = earlierCosts.find(Boolean);
  if (!typedCost) {
    if (LIMIT_QUESTION_PATTERN.test(question.text)) return undefined;
    const payment = findCalculatedPayment(history.at(-1));
    return payment?.gt(0) ? { amount: payment.round(), cadence: 'monthly' } : earlierCost;
  }
  // After "$550 a month?", "what about 400?" is monthly too.
  const keepsCadence =
    earlierCost?.cadence === 'monthly' &&
    continuesTopic(question) &&
    question.amounts[0]?.followingText === '' &&
    typedCost.amount.lte(earlierCost.amount.times(2));
  return keepsCadence ? { ...typedCost, cadence: 'monthly' } : typedCost;
}

/** A down payment is the cost only when no larger price is under discussion. */
function findTypedCost(question: RoutedQuestion): MoneyRequest | undefined {
  const chainAmounts = listQuestionChain(question).flatMap(listRequestedAmounts);
  const prices = listRequestedAmounts(question).filter(
    (amount) => !isDownPayment(amount) || chainAmounts.every(({ value }) => value <= amount.value),
  );
  const price = prices.find((amount) => /\bafford #/.test(getMentionPhrase(amount))) ?? prices[0];
  if (!price) return undefined;
  const context = prices.length > 1 ? getMentionPhrase(price) : question.text;
  const request = convertToRequest(price);
  return /(?<!down )\b(?:payment|rent|daycare|childcare)\b/i.test(context)
    ? { ...request, cadence: 'monthly' }
    : request;
}

/** The monthly amount that the answer of `turn` calls for: a loan payment or a larger contribution. */
function findCalculatedPayment(turn: Turn | undefined): Decimal | undefined {
  const card = turn?.cards[0];
  if (card?.type === 'goal_projection' && turn?.question.topic === 'required_contribution') {
    const { required_contribution, scenario } = card.projection;
    return new Decimal(required_contribution ?? 0).minus(scenario.monthly_contribution);
  }
  if (card?.type !== 'calculator' || card.calculator !== 'loan_payment') return undefined;
  const { amount = 0, apr_pct = 0, years = 1 } = card.inputs;
  return new Decimal(calculateLoan({ amount, apr_pct, years }).monthlyPayment);
}
