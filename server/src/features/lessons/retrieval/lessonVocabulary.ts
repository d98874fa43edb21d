import { memoize } from 'es-toolkit';

import { isStopWord } from '../../../text/englishWords';
import { splitWords, stemWord } from '../../../text/words';
import type { RetrievableLesson } from './lessonRetriever';

/** Words that ask for an explanation and say nothing about its subject. */
const REQUEST_WORDS = new Set(
  `basically bro concept confused confusing curious define definition describe dude dumb eli5 explain
  explained explanation hmm honestly mean meaning means meant plain question silly simply sorry
  stupid tbh teach tell um understand understanding wondering yo`.split(/\s+/),
);

/** The names of a lesson's subject: its title, aliases and terms. */
export function listKeywords({ title, aliases, terms }: RetrievableLesson): string[] {
  return [title, ...aliases, ...terms.flatMap((term) => [term.term, ...term.aliases])];
}

export function listQuestionTexts({ questions }: RetrievableLesson): string[] {
  return questions.map(({ question }) => question);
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

export function isSubjectWord(word: string): boolean {
  // "One" is a function word, but "one bank" and "one stock" are subjects.
  return word === 'one' || (!isStopWord(word) && !REQUEST_WORDS.has(word));
}

/** Returns the stems of the words that say what `text` is about. */
export function listSubjectStems(text: string): string[] {
  return splitWords(text).filter(isSubjectWord).map(stemWord);
}

export const collectLessonWords = memoize(
  (lessons: readonly RetrievableLesson[]): ReadonlySet<string> =>
    new Set(
      [listKeywords, listQuestionTexts, listBodyTexts]
        .flatMap((listTexts) => lessons.flatMap(listTexts))
        .flatMap(splitWords),
    ),
);
