import type {
  AmountMention,
  MentionContext,
  RoutedQuestion,
} from '../../../understanding/question';
import { selectSolver } from './selectSolver';
import { solveFeeDrag } from './solveFeeDrag';

type Question = RoutedQuestion<'calculation'>;

const CONTRAST_PATTERN =
  /\b(?:vs|versus|or|instead of|compared (?:to|with))\.?(?: an?| at| for| over)?$|\bfrom \S+ ?(?:%|percent) to$/;

/** Splits "30 years vs 15 years" into a question for each figure. Any other is returned alone. */
export function splitAlternatives(question: Question): [Question, Question?] {
  // The fee calculation compares two rates by itself.
  const kinds =
    selectSolver(question.topic, question.text.toLowerCase()) === solveFeeDrag
      ? (['durations', 'amounts'] as const)
      : (['durations', 'amounts', 'rates'] as const);
  for (const kind of kinds) {
    const mentions = kind === 'amounts' ? shareCadence(question.amounts) : question[kind];
    const index = mentions.findIndex(isSecondAlternative);
    if (index > 0) {
      return [
        { ...question, [kind]: mentions.toSpliced(index, 1) },
        { ...question, [kind]: mentions.toSpliced(index - 1, 1) },
      ];
    }
  }
  return [question];
}

function isSecondAlternative({ precedingText }: MentionContext): boolean {
  return CONTRAST_PATTERN.test(precedingText.trim());
}

/** In "200 vs 300 a month", the cadence of the second amount applies to the first. */
function shareCadence(amounts: readonly AmountMention[]): AmountMention[] {
  return amounts.map((amount, index) => {
    const next = amounts[index + 1];
    return amount.cadence === 'once' && next && isSecondAlternative(next)
      ? { ...amount, cadence: next.cadence }
      : amount;
  });
}
