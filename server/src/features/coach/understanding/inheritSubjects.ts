import type { Intent } from '@keelson/core/coach/intents';
import { difference, intersection, pick, uniq } from 'es-toolkit';

import { countSubjects } from './continuedQuestion';
import { getPrecedingYear } from './parsing/lookback';
import type { LookbackPeriod, ParsedQuestion, RoutedQuestion } from './question';
import { hasReference, namesPresentTime } from './references';
import { countFunds, countSecurities, isSecurityRoute } from './routeSubjects';
import type { Route } from './topics';

const MAX_COMPARED_SYMBOL_COUNT = 4;
const RETIREMENT_AGE_RANGE = { min: 30, max: 80 };

const ORDINAL_PATTERNS = [
  /\b(?:first one|former)\b/i,
  /\b(?:second one|latter)\b/i,
  /\bthird one\b/i,
];
const PERIOD_INTENTS: Intent[] = [
  'market_overview',
  'quote',
  'news',
  'comparison',
  'portfolio_analysis',
];

/** Returns `question` with the securities, funds and period that it leaves to `previous`. */
export function inheritSubjects(
  question: ParsedQuestion,
  route: Route,
  previous: RoutedQuestion,
): ParsedQuestion {
  // "Who else owns it?" asks about every fund, whereas "and Apple?" keeps the last one.
  const inheritsFunds =
    route.intent === 'fund_activity' &&
    countFunds(question) === 0 &&
    !/\b(?:who|funds|investors)\b/i.test(question.text);
  const inheritsPeriod =
    PERIOD_INTENTS.includes(route.intent) &&
    route.topic !== 'price' &&
    !namesPresentTime(question.text);
  return {
    ...question,
    ...inheritSecurities(question, route, previous),
    ...(inheritsFunds && pick(previous, ['fundIds', 'untrackedFundNames'])),
    ...readBareAge(question, route),
    lookback:
      question.lookback ?? (inheritsPeriod ? inheritLookback(question.text, previous) : null),
  };
}

function inheritLookback(text: string, { lookback }: RoutedQuestion): LookbackPeriod | null {
  if (!lookback || /\b(?:longer|longest|long (?:term|run)|zoom out|further back)\b/i.test(text))
    return null;
  return /\b(?:year before|previous year)\b/i.test(text) ? getPrecedingYear(lookback) : lookback;
}

function inheritSecurities(
  question: ParsedQuestion,
  route: Route,
  previous: RoutedQuestion,
): Partial<ParsedQuestion> {
  if (route.intent === 'comparison' && countSecurities(question) < 2) {
    return {
      symbols: uniq([...listRecentSymbols(previous, question), ...question.symbols]).slice(
        -MAX_COMPARED_SYMBOL_COUNT,
      ),
      proxySymbols: uniq([...previous.proxySymbols, ...question.proxySymbols]),
    };
  }
  // In "are the financials getting worse?", the word is not the sector.
  const proxyCount = route.topic === 'financials' ? 0 : question.proxySymbols.length;
  const hasOwnSubject = countSecurities(question) + proxyCount > 0;
  const isSameRequest =
    route.intent === previous.intent && route.topic === previous.topic && route.intent !== 'lesson';
  const takesSubject =
    isSecurityRoute(route) ||
    isSameRequest ||
    // "What is it at today?" after a lesson on gold.
    (route.topic === 'summary' && previous.intent === 'lesson') ||
    // "Do I have any of that?" after a sector's move.
    (route.topic === 'sectors' &&
      previous.topic === 'sectors' &&
      hasReference(question.text.toLowerCase())) ||
    ['rationale', 'dividend_income', 'concentration'].includes(route.topic);
  // The symbol of an earlier movers question is only the stock that led its answer.
  if (!takesSubject || hasOwnSubject || route.topic === 'movers') return {};
  const source = findSubjectQuestion(previous);
  return {
    ...pick(source, ['unknownSymbols', 'proxySymbols']),
    symbols: selectByOrdinal(question.text, listReferredSymbols(question.text, source)),
  };
}

/** A teaching follow-up inherits no security, so its subject is that of the lesson's first question. */
function findSubjectQuestion(question: RoutedQuestion): RoutedQuestion {
  const { intent, previous } = question;
  return intent === 'lesson' && previous?.intent === 'lesson' && countSubjects(question) === 0
    ? findSubjectQuestion(previous)
    : question;
}

/** "Compare them" reaches back past "and AMD?" for the security before it. */
function listRecentSymbols(
  { symbols, previous }: RoutedQuestion,
  question: ParsedQuestion,
): string[] {
  const subjectCount = symbols.length + countSubjects(question);
  const requiredCount = /\b(?:the|these|those|all) (?:three|3)\b/i.test(question.text) ? 3 : 2;
  if (subjectCount >= requiredCount || !previous) return symbols;
  return listRecentSymbols(
    { ...previous, symbols: uniq([...previous.symbols, ...symbols]) },
    question,
  );
}

/**
 * After "how is Intel doing?" and "vs AMD?", "it" is still Intel, and "which" means both.
 * After "VOO or VTI?" and "what about QQQ?", "it" is QQQ.
 */
function listReferredSymbols(
  text: string,
  { intent, symbols, previous }: RoutedQuestion,
): string[] {
  const wasNarrowed = symbols.length === 1 && previous?.symbols.includes(symbols[0] ?? '');
  if (wasNarrowed && previous && /\bwhich\b/i.test(text)) return previous.symbols;
  const isSingular = /\bits?\b/i.test(text) && !/\b(?:which|both|either|them|they)\b/i.test(text);
  if (!isSingular || intent !== 'comparison' || !previous) return symbols;
  const keptSymbols = intersection(symbols, previous.symbols);
  const addedSymbols = difference(symbols, previous.symbols);
  return [keptSymbols, addedSymbols].find(({ length }) => length === 1) ?? symbols;
}

/** "The first one" narrows the last question's symbols to one. */
function selectByOrdinal(text: string, symbols: string[]): string[] {
  if (/\blast one\b/i.test(text)) return symbols.slice(-1);
  const index = ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(text));
  return index === -1 || index >= symbols.length ? symbols : symbols.slice(index, index + 1);
}

/** After "can I retire at 60?", the number in "what about 55?" is an age. */
function readBareAge({ text, amounts }: ParsedQuestion, route: Route): Partial<ParsedQuestion> {
  const [amount] = amounts;
  if (route.topic !== 'retirement_age' || amount?.cadence !== 'once' || text.includes('$'))
    return {};
  const { value, precedingText, followingText } = amount;
  const isAge = value >= RETIREMENT_AGE_RANGE.min && value <= RETIREMENT_AGE_RANGE.max;
  return isAge
    ? { amounts: amounts.slice(1), ages: [{ age: value, precedingText, followingText }] }
    : {};
}
