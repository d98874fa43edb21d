import { dropWhile, uniq } from 'es-toolkit';
import * as z from 'zod';

import { readContentYaml } from '../../../../text/contentFiles';
import { isEnglishWord, isStopWord } from '../../../../text/englishWords';
import { countOccurrences, splitWords, stemWord } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import { countLessonWords, listKeywords } from '../../../lessons/retrieval/lessonVocabulary';

export type FeatureExtractor = (words: string[]) => string[];

export type Subject = 'manager' | 'security' | 'securities' | 'personal' | 'general';

const MIN_EXAMPLE_COUNT = 3;
const MIN_LESSON_WORD_COUNT = 3;
const FIRST_PERSON_WORDS = new Set(['i', 'my', 'me', 'mine', 'we', 'our']);
const FIGURE_PLACEHOLDERS = ['{amount}', '{payment}', '{rate}', '{duration}', '{age}', '{year}'];

/** Pleasantries before a request: "hey coach, quick question". */
const OPENING_FILLERS = new Set(
  'also btw coach cool hello hey hi hmm oh ok okay please question quick so thanks um well yo'.split(
    ' ',
  ),
);
const MIN_REQUEST_WORD_COUNT = 3;

/** `exampleWords` are all the words of the labelled examples. */
export function createFeatureExtractor(
  lessons: readonly RetrievableLesson[],
  exampleWords: string[],
): FeatureExtractor {
  const generalizeWord = createWordGeneralizer(lessons, exampleWords);

  return (allWords) => {
    const requestWords = dropWhile(allWords, (word) => OPENING_FILLERS.has(word));
    const words = requestWords.length >= MIN_REQUEST_WORD_COUNT ? requestWords : allWords;
    const classes = words.map(generalizeWord);
    const subject = getSubject(words);
    const figures = words.filter((word) => FIGURE_PLACEHOLDERS.includes(word));
    return uniq([
      ...[...allWords.map(stemWord), ...classes].map((stem) => `word:${stem}`),
      ...[...classes, '$'].map((stem, index) => `pair:${classes[index - 1] ?? '^'} ${stem}`),
      ...classes.filter((stem) => !isStopWord(stem)).map((stem) => `${subject}:${stem}`),
      `opening:${classes.slice(0, 3).join(' ')}`,
      `subject:${subject}`,
      `figures:${Math.min(figures.length, 3)}`,
      `length:${Math.ceil(Math.log2(words.length + 1))}`,
    ]);
  };
}

/** The same word asks for different things about a security, about the user and in general. */
export function getSubject(words: string[]): Subject {
  const securityCount = words.filter((word) => word === '{security}').length;
  if (words.includes('{manager}')) return 'manager';
  if (securityCount > 0) return securityCount === 1 ? 'security' : 'securities';
  return words.some((word) => FIRST_PERSON_WORDS.has(word)) ? 'personal' : 'general';
}

/**
 * A word that is rare among the examples is reduced to a class, so that "what is a {jargon}" and
 * "how do i {other} a {other}" cover words that no example has.
 */
function createWordGeneralizer(
  lessons: readonly RetrievableLesson[],
  exampleWords: string[],
): (word: string) => string {
  const wordsByClass = readContentYaml('coach/word-classes.yaml', z.record(z.string(), z.string()));
  const classByStem = new Map(
    Object.entries(wordsByClass).flatMap(([name, words]) =>
      splitWords(words).map((word) => [stemWord(word), `{${name}}`]),
    ),
  );
  const exampleCountByStem = countOccurrences(exampleWords.map(stemWord));
  const keywordStems = new Set(lessons.flatMap(listKeywords).flatMap(splitWords).map(stemWord));
  const lessonCountByWord = countLessonWords(lessons);

  return (word) => {
    if (isStopWord(word)) return word;
    const stem = stemWord(word);
    const wordClass = classByStem.get(stem);
    if (wordClass) return wordClass;
    if ((exampleCountByStem.get(stem) ?? 0) >= MIN_EXAMPLE_COUNT) return stem;
    if (keywordStems.has(stem)) return '{jargon}';
    if ((lessonCountByWord.get(word) ?? 0) >= MIN_LESSON_WORD_COUNT) return '{familiar}';
    return isEnglishWord(word) ? '{other}' : '{name}';
  };
}
