import { memoize } from 'es-toolkit';

import { isStopWord } from '../../../text/englishWords';
import { splitWords, stemWord } from '../../../text/words';
import type { RetrievableLesson } from './lessonRetriever';

/** The names of a lesson's subject: its title, aliases and terms. */
export function listKeywords({ title, aliases, terms }: RetrievableLesson): string[] {
  return [title, ...aliases, ...terms.flatMap((term) => [term.term, ...term.aliases])];
}

export function listQuestionTexts({ questions }: RetrievableLesson): string[] {
  return questions.flatMap(({ question, phrasings }) => [question, ...phrasings]);
}

export function listBodyTexts(lesson: RetrievableLesson): string[] {
  return [
    lesson.summary,
    lesson.explanation,
    lesson.common_mistake,
    ...lesson.questions.map(({ answer }) => answer),
    ...lesson.terms.map(({ definition }) => definition),
  ];
}

/** Returns the stems of `words`, without stop words. */
export function listContentStems(words: readonly string[]): string[] {
  return words.filter((word) => !isStopWord(word)).map(stemWord);
}

/** Returns how often each word occurs in `lessons`. */
export const countLessonWords = memoize(
  (lessons: readonly RetrievableLesson[]): ReadonlyMap<string, number> => {
    const countByWord = new Map<string, number>();
    for (const lesson of lessons) {
      const texts = [listKeywords(lesson), listQuestionTexts(lesson), listBodyTexts(lesson)];
      for (const word of splitWords(texts.flat().join('\n'))) {
        countByWord.set(word, (countByWord.get(word) ?? 0) + 1);
      }
    }
    return countByWord;
  },
);
