import { formatUsd } from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import { uniq } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { PlanningContext } from '../planningContext';
import { applyThreadFacts } from './threadFacts';

const CURRENCY_PATTERNS = {
  EUR: /€|\beur(?:os?)?\b/i,
  GBP: /£|\b(?:gbp|pounds?|quid)\b/i,
  CAD: /\bca?\$|\b(?:cad|canadian dollars?)\b/i,
  AUD: /\bau?\$|\b(?:aud|australian dollars?)\b/i,
  CHF: /\b(?:chf|francs?)\b/i,
  JPY: /¥|\b(?:jpy|yen)\b/i,
  INR: /₹|\b(?:inr|rupees?)\b/i,
};
type ForeignCurrency = keyof typeof CURRENCY_PATTERNS;

type ConvertedThread<Question> = {
  question: Question;
  context: PlanningContext;
  currencyNote: OptionalSentence;
};

/** Converts the amounts of each message that names another currency, at the latest rate. */
export async function convertThreadToUsd<Question extends RoutedQuestion>(
  question: Question,
  context: PlanningContext,
): Promise<ConvertedThread<Question>> {
  const questions = [...context.history.map((turn) => turn.question), question];
  const currencies = uniq(questions.flatMap((message) => findCurrency(message) ?? []));
  if (currencies.length === 0) return { question, context, currencyNote: null };

  const usdRates = await context.market.getUsdRates(currencies);
  // An amount carries no currency of its own, so a message that also names dollars is left as is.
  const findUsdRate = (message: RoutedQuestion): string | undefined => {
    const currency = findCurrency(message);
    return currency && !/(?<![a-z])\$/i.test(message.text) ? usdRates.get(currency) : undefined;
  };
  const convertQuestion = <Message extends RoutedQuestion>(message: Message): Message => ({
    ...message,
    previous: message.previous && convertQuestion(message.previous),
    amounts: message.amounts.map((amount) => ({
      ...amount,
      value: new Decimal(amount.value)
        .times(findUsdRate(message) ?? 1)
        .toDecimalPlaces(2)
        .toNumber(),
    })),
  });
  const currency = findCurrency(question);
  return {
    question: convertQuestion(question),
    context: {
      ...context,
      investor: applyThreadFacts(context.investor, questions.map(convertQuestion)),
      history: context.history.map((turn) => ({
        ...turn,
        question: convertQuestion(turn.question),
      })),
    },
    currencyNote: currency && describeConversion(currency, findUsdRate(question)),
  };
}

function findCurrency({ text, amounts }: RoutedQuestion): ForeignCurrency | undefined {
  if (amounts.length === 0) return undefined;
  return (Object.keys(CURRENCY_PATTERNS) as ForeignCurrency[]).find((currency) =>
    CURRENCY_PATTERNS[currency].test(text),
  );
}

function describeConversion(currency: ForeignCurrency, usdRate: string | undefined): string {
  return usdRate
    ? `I plan in US dollars, so I converted at ${formatUsd(usdRate, 4)} per ${currency}.`
    : `I couldn’t convert ${currency}, so I read every amount as US dollars.`;
}
