import type { QuizQuestion } from '../api/lessons';

/** `answers` holds the index of the selected choice of each question. */
export function countCorrectAnswers(
  quiz: readonly QuizQuestion[],
  answers: readonly (number | null)[],
): number {
  return quiz.filter(({ answer_index }, index) => answers[index] === answer_index).length;
}
