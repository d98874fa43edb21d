import { sortBy, uniq } from 'es-toolkit';

import { createSpellingCorrector } from '../../../text/spellingCorrector';
import { countOccurrences, splitWords } from '../../../text/words';
import { rankLessons, type RetrievalIndexes } from './lessonRanking';
import type { LessonRetriever, RetrievableLesson } from './lessonRetriever';
import { isSubjectWord, listKeywords, listSubjectStems } from './lessonVocabulary';

const MIN_SCORE_RATIO = 0.3;

export function createLessonSearch(
  lessons: readonly RetrievableLesson[],
  indexes: RetrievalIndexes,
): LessonRetriever['searchLessons'] {
  const countByKeyword = countOccurrences(
    lessons.flatMap(listKeywords).flatMap(splitWords).filter(isSubjectWord),
  );
  const keywordsByFrequency = sortBy([...countByKeyword], [([, count]) => -count]).map(
    ([keyword]) => keyword,
  );
  const correctSpelling = createSpellingCorrector(keywordsByFrequency);

  function completeWord(prefix: string): string {
    if (countByKeyword.has(prefix)) return prefix;
    return keywordsByFrequency.find((keyword) => keyword.startsWith(prefix)) ?? prefix;
  }

  return (query) => {
    const typedWords = splitWords(query);
    const words = [...typedWords.slice(0, -1), ...typedWords.slice(-1).map(completeWord)].map(
      correctSpelling,
    );
    const scores = sortBy(
      [...indexes.scoreLessons(listSubjectStems(words.join(' ')))],
      [([, score]) => -score],
    );
    const bestScore = scores[0]?.[1];
    if (bestScore === undefined) return [];

    // The model picks the first lesson, but gives related ones almost no probability.
    const modelSlugs = rankLessons(words, {}, indexes).lessons.map(({ slug }) => slug);
    // The cap keeps related lessons in the list when the query is the exact name of one.
    const minScore = MIN_SCORE_RATIO * Math.min(1, bestScore);
    const keywordSlugs = scores.filter(([, score]) => score >= minScore).map(([slug]) => slug);
    return uniq([...modelSlugs.slice(0, 1), ...keywordSlugs]);
  };
}
