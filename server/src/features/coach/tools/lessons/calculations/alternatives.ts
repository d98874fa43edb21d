import type { RoutedQuestion } from '../../../understanding/question';
import { selectSolver } from './selectSolver';
import { solveFeeDrag } from './solveCosts';

type Question = RoutedQuestion<'calculation'>;

const CONTRAST_PATTERN =
  /\b(?:vs|versus|or|instead of|compared (?:to|with))\.?(?: an?| at| for| over)?$/;

/** Splits "30 years vs 15 years" into a question for each figure. Any other is returned alone. */
export function splitAlternatives(question: Question): [Question, Question?] {
  // The fee calculation compares two rates by itself.
  const kinds =
    selectSolver(question.topic, question.text.toLowerCase()) === solveFeeDrag
      ? (['durations', 'amounts'] as const)
      : (['durations', 'amounts', 'rates'] as const);
  for (const kind of kinds) {
    const mentions = question[kind];
    const index = mentions.findIndex(({ precedingText }) =>
      CONTRAST_PATTERN.test(precedingText.trim()),
    );
    if (index > 0) {
      return [
        { ...question, [kind]: mentions.toSpliced(index, 1) },
        { ...question, [kind]: mentions.toSpliced(index - 1, 1) },
      ];
    }
  }
  return [question];
}
