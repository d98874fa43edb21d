import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import { compact } from 'es-toolkit';

import type { ThreadHistory } from '../threads/threadHistory';
import { findFeeQuestionSymbol } from '../tools/market/feeQuestionSymbol';
import type { RoutedQuestion } from '../understanding/question';
import type { QuestionRouter } from '../understanding/questionRouter';
import type { Topic } from '../understanding/topics';
import { getDirectAnswer } from './repeatedAnswers';

/** The question names no security, and the answer singles one out. */
const SELECTING_TOPICS: Topic[] = [
  'best_performer',
  'worst_performer',
  'riskiest_holding',
  'concentration',
  'movers',
  'dividends',
  'sell_security',
];

const ORDINALS = ['first', 'second', 'third'];
const SINGULAR_REFERENCE_PATTERN =
  /\b(?:it|that(?: one| company| stock)?\W*$|that (?:one|company|stock)|(?:first|second|third|top) one)\b/i;

/** Returns the earlier questions, so that "it" after "What is my worst performer?" is the answer. */
export async function createRoutingHistory(
  { turns, exchanges }: ThreadHistory,
  message: string,
  parseText: QuestionRouter['parseText'],
): Promise<RoutedQuestion[]> {
  const questions = turns.map((turn) => turn.question);
  const lastTurn = turns.at(-1);
  const feeSymbol = lastTurn && findFeeQuestionSymbol(lastTurn.question);
  if (feeSymbol) return questions.with(-1, { ...lastTurn.question, symbols: [feeSymbol] });
  if (lastTurn?.question.symbols.length !== 0) return questions;

  const listedSymbols = findListedSymbols(message, lastTurn.cards[0]);
  if (listedSymbols.length > 0)
    return questions.with(-1, { ...lastTurn.question, symbols: listedSymbols });
  const { topic } = lastTurn.question;
  const refersToSector = topic === 'sectors' && SINGULAR_REFERENCE_PATTERN.test(message);
  if (!refersToSector && !SELECTING_TOPICS.includes(topic)) return questions;

  const { symbols, proxySymbols } = await parseText(
    getDirectAnswer(exchanges.at(-1)?.answer ?? ''),
  );
  if (refersToSector) return questions.with(-1, { ...lastTurn.question, proxySymbols });
  return symbols.length === 1 ? questions.with(-1, { ...lastTurn.question, symbols }) : questions;
}

/** The rows of a ranking that "the second one", "that company" or "those" means. */
function findListedSymbols(message: string, card: CoachCard | undefined): string[] {
  const rows =
    (card?.type === 'quote_list' && card.items) ||
    (card?.type === 'fund_positions' && card.positions) ||
    (card?.type === 'fund_trends' && card.entries) ||
    [];
  const symbols = rows.map(({ symbol }) => symbol);
  if (/\b(?:those|these)\b/i.test(message)) return compact(symbols.slice(0, ORDINALS.length));
  if (!SINGULAR_REFERENCE_PATTERN.test(message)) return [];
  const index = ORDINALS.findIndex((ordinal) => message.toLowerCase().includes(ordinal));
  return compact([symbols[Math.max(index, 0)]]);
}
