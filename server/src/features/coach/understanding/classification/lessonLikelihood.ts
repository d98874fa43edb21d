import { sumBy } from 'es-toolkit';

import { countOccurrences, listAdjacentPairs, stemWord } from '../../../../text/words';

/** Returns how much `words` read like a question for a lesson, from 0 to 1. */
export type LessonLikelihood = (words: string[]) => number;

const PSEUDO_COUNT = 0.5;

// Naive Bayes is overconfident, so its log odds are shifted and flattened.
const LOG_ODDS_OFFSET = 2;
const LOG_ODDS_SCALE = 3;

/**
 * Naive Bayes over stems and stem pairs. It only counts, so it can afford every alias and phrasing
 * of the lessons, which the linear model cannot.
 */
export function trainLessonLikelihood(
  lessonTexts: string[][],
  otherTexts: string[][],
): LessonLikelihood {
  const logOddsByTerm = computeLogOdds(
    lessonTexts.flatMap(listTerms),
    otherTexts.flatMap(listTerms),
  );
  return (words) => {
    const logOdds = sumBy(listTerms(words), (term) => logOddsByTerm.get(term) ?? 0);
    return 1 / (1 + Math.exp((LOG_ODDS_OFFSET - logOdds) / LOG_ODDS_SCALE));
  };
}

function computeLogOdds(lessonTerms: string[], otherTerms: string[]): Map<string, number> {
  const sizeRatio = otherTerms.length / lessonTerms.length;
  const lessonCountByTerm = countOccurrences(lessonTerms);
  const otherCountByTerm = countOccurrences(otherTerms);
  return new Map(
    [...lessonCountByTerm.keys(), ...otherCountByTerm.keys()].map((term) => {
      const lessonCount = sizeRatio * (lessonCountByTerm.get(term) ?? 0) + PSEUDO_COUNT;
      return [term, Math.log(lessonCount / ((otherCountByTerm.get(term) ?? 0) + PSEUDO_COUNT))];
    }),
  );
}

function listTerms(words: string[]): string[] {
  const stems = words.map(stemWord);
  return [...stems, ...listAdjacentPairs(stems)];
}
