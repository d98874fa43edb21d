import { sortBy } from 'es-toolkit';

import type { SpellingCorrector } from '../../../text/spellingCorrector';
import { countOccurrences, splitWords } from '../../../text/words';
import { rankLessons, type RetrievalIndexes } from './lessonRanking';
import type { LessonRetriever, RetrievableLesson } from './lessonRetriever';
import { isSubjectWord, listKeywords } from './lessonVocabulary';

const MIN_PROBABILITY = 0.002;

export function createLessonSearch(
  lessons: readonly RetrievableLesson[],
  indexes: RetrievalIndexes,
  correctSpelling: SpellingCorrector,
): LessonRetriever['searchLessons'] {
  const countByKeyword = countOccurrences(
    lessons.flatMap(listKeywords).flatMap(splitWords).filter(isSubjectWord),
  );
  const keywordsByFrequency = sortBy([...countByKeyword], [([, count]) => -count]).map(
    ([keyword]) => keyword,
  );

  function completeWord(prefix: string): string {
    if (countByKeyword.has(prefix)) return prefix;
    return keywordsByFrequency.find((keyword) => keyword.startsWith(prefix)) ?? prefix;
  }

  return (query) => {
    const typedWords = splitWords(query);
    const words = [...typedWords.slice(0, -1), ...typedWords.slice(-1).map(completeWord)];
    const { lessons, keywordScore } = rankLessons(words.map(correctSpelling), {}, indexes);
    // The model ranks every lesson, even for a query that it knows no word of.
    if (keywordScore === 0) return [];
    return lessons
      .filter(({ probability }) => probability >= MIN_PROBABILITY)
      .map(({ slug }) => slug);
  };
}
