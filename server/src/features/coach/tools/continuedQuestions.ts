import type { RoutedQuestion } from '../understanding/question';

/** `question` and the questions that it continues, oldest first. */
export function listContinuedQuestions(question: RoutedQuestion): RoutedQuestion[] {
  return question.previous ? [...listContinuedQuestions(question.previous), question] : [question];
}
