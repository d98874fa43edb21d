import type { ChatMessage, ChatThread } from '@keelson/core/api/coach';
import { getDisclaimerSuffix } from '@keelson/core/coach/disclaimer';
import { compact, isEqual, uniq, uniqWith, zip } from 'es-toolkit';

import type { Executor } from '../../../database/database';
import { createAnswerPreview, createExcerpt } from '../threads/excerpts';
import { serializeMessage, updateAttempt } from '../threads/messageQueries';
import { serializeThread, updateThread } from '../threads/threadQueries';
import { createThreadTitle } from '../threads/threadTitle';
import type { RoutedQuestion } from '../understanding/question';
import type { AnswerDraft, Attempt } from './attempt';

const MAX_FOLLOW_UP_COUNT = 3;
const MIN_FOLLOW_UP_COUNT = 2;
/** Each follow-up embeds the question that it continues, so an unbounded chain grows quadratically. */
const MAX_PREVIOUS_DEPTH = 8;

export type AnswerOutcome = 'completed' | 'stopped' | 'failed';

/** Stores the final state of an attempt. Returns undefined if the attempt was deleted or replaced. */
export async function storeAnswer(
  executor: Executor,
  attempt: Attempt,
  draft: AnswerDraft,
  outcome: AnswerOutcome,
): Promise<{ message: ChatMessage; thread: ChatThread } | undefined> {
  // The thread is locked before its message, in the same order as a cascading delete.
  const thread = await updateThread(executor, attempt.key.thread_id, {
    preview: createAnswerPreview(draft.text) || createExcerpt(attempt.question),
  });
  const isCompleted = outcome === 'completed';
  const cards = draft.toolResults.flatMap((result) => result.cards);
  const sources = draft.toolResults.flatMap((result) => result.sources);
  const message = await updateAttempt(executor, attempt.key, {
    content: draft.text + getDisclaimerSuffix(draft.text),
    status: outcome === 'failed' ? 'failed' : 'done',
    is_stopped: outcome === 'stopped',
    author: draft.author,
    routed_questions: draft.questions.map((question) => limitChain(question, MAX_PREVIOUS_DEPTH)),
    cards: isCompleted ? uniqWith(cards, isEqual) : [],
    sources: draft.text ? uniqWith(sources, isEqual) : [],
    follow_ups: isCompleted ? selectFollowUps(attempt, draft) : [],
  });
  if (!thread || !message) return undefined;

  const title = createThreadTitle(attempt.question, draft.questions[0], cards);
  const isFirstAnswer = message.position === 1;
  const needsTitle = !thread.is_title_final && (title.is_title_final || isFirstAnswer);
  const titledThread = needsTitle ? await updateThread(executor, thread.id, title) : undefined;
  return { message: serializeMessage(message), thread: serializeThread(titledThread ?? thread) };
}

/** Takes from each tool in turn, and prefers questions that were not asked recently. */
function selectFollowUps({ question, history }: Attempt, draft: AnswerDraft): string[] {
  const offered = uniq(
    compact(zip(...draft.toolResults.map((result) => result.followUps)).flat()).map(
      (followUp) => followUp.text,
    ),
  ).filter((text) => normalizeQuestion(text) !== normalizeQuestion(question));
  // A question that continues another, such as "Quiz me", means something new each time.
  const standaloneTurns = history.turns.filter((turn) => turn.question.previous === null);
  const askedQuestions = new Set(
    standaloneTurns.map((turn) => normalizeQuestion(turn.question.text)),
  );
  const unasked = offered.filter((text) => !askedQuestions.has(normalizeQuestion(text)));
  return unasked.length >= MIN_FOLLOW_UP_COUNT
    ? unasked.slice(0, MAX_FOLLOW_UP_COUNT)
    : uniq([...unasked, ...offered]).slice(0, MIN_FOLLOW_UP_COUNT);
}

function normalizeQuestion(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function limitChain(question: RoutedQuestion, depth: number): RoutedQuestion {
  const { previous } = question;
  return { ...question, previous: previous && depth > 0 ? limitChain(previous, depth - 1) : null };
}
