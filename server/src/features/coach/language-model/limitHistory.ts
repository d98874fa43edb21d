import { takeRightWhile } from 'es-toolkit';

import type { Exchange } from '../../../providers/coach-model/coachModel';

/** About 1,500 tokens. */
export const HISTORY_CHARACTER_BUDGET = 6000;
const MAX_ANSWER_LENGTH = 1500;

/** Returns the latest `exchanges` that fit the budget. The last one always does. */
export function limitHistory(exchanges: Exchange[]): Exchange[] {
  let characterCount = 0;
  return takeRightWhile(
    exchanges.map(({ question, answer }) => ({
      question,
      answer: [...answer].slice(0, MAX_ANSWER_LENGTH).join(''),
    })),
    ({ question, answer }) => {
      characterCount += question.length + answer.length;
      return characterCount <= HISTORY_CHARACTER_BUDGET;
    },
  );
}
