import type { RoutedQuestion } from '../understanding/question';
import type { PreparedAnswer } from './prepareAnswer';

/** A lesson's calculator answers "what if I save 150 a month?", so later turns continue a calculation. */
export function applyAnsweredRoute(
  question: RoutedQuestion,
  { answeredQuestions }: PreparedAnswer,
): RoutedQuestion {
  const card = answeredQuestions.find((answered) => answered.question === question)?.result
    .cards[0];
  return question.intent === 'lesson' && card?.type === 'calculator'
    ? { ...question, intent: 'calculation', topic: card.calculator }
    : question;
}
