import type { AnswerAuthor } from '@keelson/core/api/coach';

import type { CoachModel } from '../../../providers/coach-model/coachModel';
import type { AttemptKey } from '../threads/messageQueries';
import type { ThreadHistory } from '../threads/threadHistory';
import type { ToolResult } from '../tools/tool';
import type { RoutedQuestion } from '../understanding/question';

/** One attempt at answering a stored question. */
export type Attempt = {
  key: AttemptKey;
  userId: string;
  question: string;
  usePortfolio: boolean;
  history: ThreadHistory;
  /** Null unless one is configured and the user has consented to it. */
  languageModel: CoachModel | null;
};

/** The answer so far. The pipeline fills it in, so a stopped or failed attempt keeps what it had. */
export type AnswerDraft = {
  text: string;
  author: AnswerAuthor | null;
  questions: RoutedQuestion[];
  toolResults: ToolResult[];
};

/**
 * Yields the answer's text, and records in `draft` what the text is based on. The caller appends
 * each fragment to `draft.text` before it asks for the next.
 */
export type AnswerPipeline = (
  attempt: Attempt,
  draft: AnswerDraft,
  signal: AbortSignal,
) => AsyncIterable<string>;
