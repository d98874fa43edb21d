import { sumBy, uniq } from 'es-toolkit';

import { countOccurrences } from '../../../text/words';
import type { RetrievableLesson } from './lessonRetriever';
import { listKeywords, listQuestionTexts, listSubjectStems } from './lessonVocabulary';

export type ExpectedStemIndex = {
  /**
   * Sums the frequencies of the stems that questions for the lesson `slug` usually have and `stems`
   * lack. A question about dividends that never says "tax" is not for the lesson on dividend tax.
   */
  sumMissingFrequencies: (slug: string, stems: string[]) => number;
};

/** The share of a lesson's keywords and questions that must have a stem for it to be expected. */
const MIN_EXPECTED_FREQUENCY = 0.15;

export function createExpectedStemIndex(lessons: readonly RetrievableLesson[]): ExpectedStemIndex {
  const expectedStemsBySlug = new Map(
    lessons.map((lesson) => [lesson.slug, listExpectedStems(lesson)]),
  );
  return {
    sumMissingFrequencies: (slug, stems) =>
      sumBy(expectedStemsBySlug.get(slug) ?? [], ({ stem, frequency }) =>
        stems.includes(stem) ? 0 : frequency,
      ),
  };
}

function listExpectedStems(lesson: RetrievableLesson): { stem: string; frequency: number }[] {
  const texts = [...listKeywords(lesson), ...listQuestionTexts(lesson)];
  return [...countOccurrences(texts.flatMap((text) => uniq(listSubjectStems(text))))]
    .map(([stem, count]) => ({ stem, frequency: count / texts.length }))
    .filter(({ frequency }) => frequency > MIN_EXPECTED_FREQUENCY);
}
