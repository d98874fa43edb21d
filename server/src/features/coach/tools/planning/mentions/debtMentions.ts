import type { Debt, DebtType, Situation } from '@keelson/core/api/situation';
import { Decimal } from '@keelson/core/math/decimal';
import { listOpenDebts } from '@keelson/core/planning/fundingNeeds';
import { ASSUMED_APR_PCT } from '@keelson/core/planning/thresholds';
import { findMatchingDebt } from '@keelson/core/planning/typedFacts';

import type { RoutedQuestion } from '../../../understanding/question';
import { classifyAmounts } from './amountRoles';
import { getMentionPhrase } from './mentionPhrase';
import { isBareRate } from './bareNumbers';

const DEBT_TYPE_PATTERNS: [DebtType, RegExp][] = [
  ['credit_card', /\b(?:cards?|cc|visa|amex|mastercard)\b/i],
  ['student_loan', /\b(?:student|college|school) (?:loans?|debt)/i],
  ['car_loan', /\b(?:car|auto|truck)\b/i],
  ['mortgage', /\b(?:mortgage|home loan|(?:on|off) (?:my |the )?house|(?:house|home) is worth)\b/i],
];

const NON_DEBT_RATE_PATTERN =
  /\b(?:drop\w*|fell|falls?|down|earns?|get|returns?|match(?:es)?|pays|yields?)(?: of| up to)? #|# (?:returns?|match|raise|bonus|yield|apy|in stocks|savings)/;
const NO_DEBT_PATTERN =
  /\b(?:no|zero|(?:don['’]?t|do not) have(?: any)?) debts?\b|\b(?:am|i?m|are) debt[- ]free\b/i;
const FURTHER_DEBT_PATTERN = /\b(?:also|too|another|owe my|loan|bill)\b/i;
const PAID_OFF_PATTERN = /\b(?:paid off|cleared) (?:my|the|our) ((?:\w+ ?){1,2})/i;

export function findDebtType(text: string): DebtType | undefined {
  return DEBT_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** The rates of a message that may be a debt's APR, in order. */
export function listDebtRatesPct({ text, rates, amounts }: RoutedQuestion): number[] {
  const ratesPct = rates
    .filter((rate) => !NON_DEBT_RATE_PATTERN.test(getMentionPhrase(rate)))
    .map((rate) => rate.valuePct);
  if (/%|\bpercent\b/i.test(text)) return ratesPct;
  // With no percent sign, the parser reads some of the rates as amounts.
  const findIndex = (ratePct: number): number => text.search(new RegExp(` ${ratePct}\\b`));
  return [...ratesPct, ...amounts.filter(isBareRate).map(({ value }) => value)].sort(
    (first, second) => findIndex(first) - findIndex(second),
  );
}

/** The debts that a message states; empty for "no debt", and undefined when it states nothing. */
export function extractDebts(question: RoutedQuestion, situation: Situation): Debt[] | undefined {
  const balances = classifyAmounts(question).filter(
    ({ role, cadence }) => role === 'debt' && cadence === 'once',
  );
  const ratesPct = listDebtRatesPct(question);
  if (balances.length === 0) {
    return extractRepaidDebts(question.text) ?? extractCorrectedRate(question, situation);
  }

  return balances.map((balance, index) => {
    const phrase = getMentionPhrase(balance);
    const type =
      findDebtType(phrase) ??
      findSharedDebtType(question.text, balances.length) ??
      findDiscussedDebtType(question) ??
      findCorrectedDebt(question, situation)?.type ??
      'other';
    const typedRatePct =
      ratesPct.length >= balances.length
        ? ratesPct[index]
        : ratesPct.find((ratePct) => phrase.includes(`${ratePct}%`));
    const storedRatePct = findMatchingDebt(situation.debts ?? [], { type })?.apr_pct;
    return {
      type,
      balance: new Decimal(balance.value).toFixed(),
      apr_pct: typedRatePct ?? storedRatePct ?? ASSUMED_APR_PCT[type],
    };
  });
}

/** In "should I overpay my mortgage?", then "it's at 5.75%", the figures are the mortgage's. */
function findDiscussedDebtType({ topic, text, previous }: RoutedQuestion): DebtType | undefined {
  const isAboutSameDebt = topic === 'situation_update' && !FURTHER_DEBT_PATTERN.test(text);
  return isAboutSameDebt ? findDebtType(previous?.text ?? '') : undefined;
}

/** "No, it's 4,500 now" corrects the costliest debt instead of adding one. */
function findCorrectedDebt(
  { topic, text }: RoutedQuestion,
  situation: Situation,
): Debt | undefined {
  const isCorrection =
    topic === 'situation_update' &&
    /\b(?:now|down to|up to|only)\b/i.test(text) &&
    !FURTHER_DEBT_PATTERN.test(text);
  return isCorrection ? listOpenDebts(situation)[0] : undefined;
}

/** A type named away from the amounts applies to a sole balance, or as a plural to all of them. */
function findSharedDebtType(text: string, balanceCount: number): DebtType | undefined {
  return balanceCount === 1 || /\b(?:cards|loans):/i.test(text) ? findDebtType(text) : undefined;
}

/** The debt that `text` reports as paid off; empty when it reports no debt at all. */
export function extractRepaidDebts(text: string): Debt[] | undefined {
  const repaidText = PAID_OFF_PATTERN.exec(text)?.[1] ?? '';
  const type = findDebtType(repaidText);
  if (type) return [{ type, balance: '0', apr_pct: 0 }];
  return NO_DEBT_PATTERN.test(text) || /^debts?\b/i.test(repaidText) ? [] : undefined;
}

/** "It's actually 6%" corrects the debt that it names, or else the one that was added last. */
function extractCorrectedRate(question: RoutedQuestion, { debts }: Situation): Debt[] | undefined {
  const [ratePct] = listDebtRatesPct(question);
  const namedType = findDebtType(question.text) ?? findDiscussedDebtType(question);
  const debt = debts?.findLast(({ type }) => type === (namedType ?? type));
  const isCorrection = question.topic === 'situation_update' && ratePct !== undefined;
  return isCorrection && debt ? [{ ...debt, apr_pct: ratePct }] : undefined;
}
