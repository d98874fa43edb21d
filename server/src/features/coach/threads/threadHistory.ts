import { removeDisclaimer } from '@keelson/core/coach/disclaimer';
import { chunk } from 'es-toolkit';

import type { Executor } from '../../../database/database';
import type { Exchange } from '../../../providers/coach-model/coachModel';
import type { Turn } from '../tools/tool';
import type { RoutedQuestion } from '../understanding/question';
import { parseStoredCards, selectMessages, selectRoutedQuestions } from './messageQueries';

const RECENT_MESSAGE_COUNT = 16;
/** A fact typed further back than this many answers no longer applies to the thread. */
const OLDER_ANSWER_LIMIT = 200;

/** What precedes a question in its thread. Each list is oldest first. */
export type ThreadHistory = {
  /** The whole thread's questions, for the facts typed in them. */
  questions: RoutedQuestion[];
  /** The recent turns, for the tools. */
  turns: Turn[];
  /** The recent turns, for a language model. */
  exchanges: Exchange[];
};

/** With `usePortfolio` false, it leaves out every turn that was asked with the portfolio. */
export async function loadThreadHistory(
  executor: Executor,
  threadId: string,
  { questionPosition, usePortfolio }: { questionPosition: number; usePortfolio: boolean },
): Promise<ThreadHistory> {
  const start = questionPosition - RECENT_MESSAGE_COUNT;
  const rows = await selectMessages(executor, threadId, { start, end: questionPosition });
  const messages = rows.filter((row) => usePortfolio || !row.use_portfolio);
  const olderQuestions =
    usePortfolio && start > 0
      ? await selectRoutedQuestions(executor, threadId, { end: start, limit: OLDER_ANSWER_LIMIT })
      : [];

  const turns = messages.flatMap(({ routed_questions, cards }) =>
    routed_questions.map((question) => ({ question, cards: parseStoredCards(cards) })),
  );
  const exchanges = chunk(messages, 2).flatMap(([question, answer]) => {
    const answerText = answer?.status === 'done' ? removeDisclaimer(answer.content) : '';
    return question && answerText ? [{ question: question.content, answer: answerText }] : [];
  });
  return {
    questions: [...olderQuestions, ...turns.map((turn) => turn.question)],
    turns,
    exchanges,
  };
}
