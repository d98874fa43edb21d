import { listYieldPoints } from '@keelson/core/market/marketSummary';
import { round } from 'es-toolkit';

import type { RateMention, RoutedQuestion } from '../../../understanding/question';
import { selectYieldPoint } from '../../market/describeEconomy';
import { findThreadFocus } from '../../threadFocus';
import type { ToolContext, Turn } from '../../tool';

type Question = RoutedQuestion<'calculation'>;

/** A Treasury yield is what savings earn. It is not a rate at which the user can borrow. */
const YIELD_TOPICS: Question['topic'][] = ['compound_growth', 'savings_target', 'doubling_time'];

const CASH_LESSON_SLUGS = ['savings-accounts', 'cds-and-money-market-funds', 'treasuries'];
const MIN_CASH_SALIENCE = 0.45;
const CASH_ACCOUNT_PATTERN = /\b(?:hysa|cds?|savings account|high.yield savings|t[ -]?bills?)\b/i;
const INVESTING_PATTERN = /\b(?:stocks?|invest\w*|index|etfs?|401k|ira)\b/i;

/** True when `question` names a cash account, or names no investment while the thread is about one. */
export function isAboutCashAccount(
  { text, symbols, proxySymbols }: Question,
  { history, lessons }: ToolContext,
): boolean {
  if (INVESTING_PATTERN.test(text) || symbols.length > 0) return false;
  if (CASH_ACCOUNT_PATTERN.test(text)) return true;
  const salienceBySlug = findThreadFocus(history, lessons)?.salienceBySlug ?? {};
  return (
    proxySymbols.length === 0 &&
    CASH_LESSON_SLUGS.some((slug) => (salienceBySlug[slug] ?? 0) >= MIN_CASH_SALIENCE)
  );
}

/** Gives "what would 50k earn at that rate?" the yield or inflation rate that `turn` quoted. */
export function resolveQuotedRate(question: Question, turn: Turn): Question {
  if (question.rates.length + question.symbols.length > 0) return question;
  const rate = findQuotedRate(question.topic, turn);
  // The "10 year" of a yield names the bond, not the length of the calculation.
  const previous = { ...turn.question, durations: [] };
  return rate ? { ...question, rates: [rate], previous } : question;
}

function findQuotedRate(
  topic: Question['topic'],
  { question, cards }: Turn,
): RateMention | undefined {
  const [card] = cards;
  if (card?.type === 'treasury_yields' && YIELD_TOPICS.includes(topic)) {
    const point = selectYieldPoint(listYieldPoints(card.yields), question);
    return point && { valuePct: round(point.yieldPct, 2), precedingText: '', followingText: '' };
  }
  if (card?.type === 'inflation_rate' && topic === 'inflation') {
    const reading = card.readings.at(-1);
    return (
      reading && {
        valuePct: round(reading.annual_pct, 1),
        precedingText: '',
        followingText: 'inflation',
      }
    );
  }
  return undefined;
}
