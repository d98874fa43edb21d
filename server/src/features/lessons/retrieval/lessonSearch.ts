import { sortBy } from 'es-toolkit';

import type { SpellingCorrector } from '../../../text/spellingCorrector';
import { countOccurrences, splitWords } from '../../../text/words';
import { rankLessons, type RetrievalIndexes } from './lessonRanking';
import type { LessonRetriever, RetrievableLesson } from './lessonRetriever';
import { isSubjectWord, listKeywords } from './lessonVocabulary';

const MIN_SCORE_RATIO = 0.3;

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
    const { matches } = rankLessons(words.map(correctSpelling), new Map(), indexes);
    // The cap keeps related lessons in the list when the query is the exact name of one.
    const minScore = MIN_SCORE_RATIO * Math.min(1, matches[0]?.score ?? 0);
    return matches.filter(({ score }) => score >= minScore).map(({ slug }) => slug);
  };
}
