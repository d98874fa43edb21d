import { once } from 'es-toolkit';

import { createFeatures, type Features } from '../../../text/classifier/network';
import { loadTextClassifier } from '../../../text/classifier/textClassifier';
import { listAdjacentPairs, stemWord } from '../../../text/words';
import { listSynonymGroups } from './terms';
import { isSubjectWord } from './lessonVocabulary';

/** How strongly each recently discussed lesson bears on the next message, from 0 to 1. */
export type SalienceBySlug = Record<string, number>;

/** The label of the `lesson` output for a money question that no lesson answers. */
export const UNCOVERED_LABEL = 'uncovered';

/** An amount or an age, unlike the numbers that name an account, a form or a rule. */
const FIGURE_PATTERN = /^(?!(?:401k|10k|457|529|1040|1099|72)$)\d+k?$/;

export const loadLessonModel = once(() => loadTextClassifier<'lesson' | 'passage'>('lessons'));

export function extractLessonFeatures(
  typedWords: string[],
  salienceBySlug: SalienceBySlug,
): Features {
  const words = typedWords.map((word) => word.replace(FIGURE_PATTERN, '{figure}'));
  const stems = words.map(stemWord);
  const subjectStems = words.filter(isSubjectWord).map(stemWord);
  return createFeatures([
    [stems, 0.4],
    [listAdjacentPairs(['^', ...stems]), 0.4],
    [listAdjacentPairs(subjectStems), 0.6],
    [subjectStems, 1],
    [listSynonymGroups(words), 0.7],
    [[`length:${Math.min(subjectStems.length, 4)}`], 0.3],
    ...Object.entries(salienceBySlug).map(([slug, salience]): [string[], number] => [
      [`lesson:${slug}`],
      salience,
    ]),
  ]);
}
