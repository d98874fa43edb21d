import type { AmountMention, RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { listQuestionChain } from '../planningContext';
import type { ClassifiedAmount } from './amountRoles';

const AMOUNT_TOPICS: readonly Topic[] = [
  'invest_amount',
  'starter_portfolio',
  'buy_security',
  'raise_cash',
  'affordability',
];
const CURRENCY_PATTERN = /[$€£]|\b(?:dollars?|bucks|usd|euros?|pounds)\b/i;
const MAX_BARE_NUMBER = 100;
const MAX_BARE_RATE_PCT = 40;
const MIN_ABBREVIATED_AMOUNT = 5000;

/** "A 9k card at 24" gives a rate without its percent sign. */
export function isBareRate({ value, cadence, precedingText }: AmountMention): boolean {
  return (
    cadence === 'once' &&
    value < MAX_BARE_RATE_PCT &&
    /\b(?:at|(?:apr|rate) (?:is|was|of))$/.test(precedingText)
  );
}

/**
 * A small number with no currency is money only where an amount is expected, so "20 minutes" is
 * not $20. After "25k", "what about 15?" means thousands.
 */
export function readBareNumber(
  amount: ClassifiedAmount,
  question: RoutedQuestion,
): ClassifiedAmount {
  const { role, cadence, value } = amount;
  const isBareNumber =
    question.intent === 'suggestion' &&
    role !== 'age' &&
    cadence === 'once' &&
    value < MAX_BARE_NUMBER &&
    value > 0 &&
    !CURRENCY_PATTERN.test(question.text);
  if (!isBareNumber) return amount;
  if (role !== 'subject' || isBareRate(amount) || !AMOUNT_TOPICS.includes(question.topic))
    return { ...amount, role: 'irrelevant' };
  const earlierAmount = listQuestionChain(question)
    .flatMap(({ amounts }) => amounts)
    .find((candidate) => candidate.value >= MAX_BARE_NUMBER);
  const meansThousands = Number(earlierAmount?.value) >= MIN_ABBREVIATED_AMOUNT;
  return meansThousands ? { ...amount, value: 1000 * value } : amount;
}
