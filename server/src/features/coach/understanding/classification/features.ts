import { dropWhile, uniq } from 'es-toolkit';
import * as z from 'zod';

import { readContentYaml } from '../../../../text/contentFiles';
import { isEnglishWord, isStopWord } from '../../../../text/englishWords';
import type { Features } from '../../../../text/softmaxClassifier';
import { countOccurrences, splitWords, stemWord } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import {
  countLessonWords,
  isSubjectWord,
  listKeywords,
  listSubjectStems,
} from '../../../lessons/retrieval/lessonVocabulary';

export type FeatureExtractor = (words: string[]) => Features;

type Subject = 'manager' | 'security' | 'securities' | 'personal' | 'general';

const MIN_EXAMPLE_COUNT = 3;
const MIN_LESSON_WORD_COUNT = 3;
const MIN_FINANCE_KEYWORD_COUNT = 5;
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
  const keywordCountByStem = countOccurrences(
    lessons.flatMap(listKeywords).flatMap(listSubjectStems),
  );
  const lessonCountByWord = countLessonWords(lessons);
  const generalizeWord = createWordGeneralizer(exampleWords, keywordCountByStem, lessonCountByWord);

  /** Counts the words that are plainly about money and those that no lesson uses. */
  function describeDomain(words: string[]): string {
    const financeWords = words.filter(
      (word) =>
        word.startsWith('{') ||
        (keywordCountByStem.get(stemWord(word)) ?? 0) >= MIN_FINANCE_KEYWORD_COUNT,
    );
    const foreignWords = words.filter(
      (word) =>
        isSubjectWord(word) && !word.startsWith('{') && (lessonCountByWord.get(word) ?? 0) <= 1,
    );
    return `${Math.min(financeWords.length, 3)} ${Math.min(foreignWords.length, 2)}`;
  }

  return (allWords) => {
    const requestWords = dropWhile(allWords, (word) => OPENING_FILLERS.has(word));
    const words = requestWords.length >= MIN_REQUEST_WORD_COUNT ? requestWords : allWords;
    const classes = words.map(generalizeWord);
    const subject = getSubject(words);
    const figures = words.filter((word) => FIGURE_PLACEHOLDERS.includes(word));
    return {
      primary: uniq([...allWords.map(stemWord), ...classes, `domain:${describeDomain(words)}`]),
      secondary: uniq([
        ...[...classes, '$'].map((stem, index) => `${classes[index - 1] ?? '^'} ${stem}`),
        ...classes.filter((stem) => !isStopWord(stem)).map((stem) => `${subject}:${stem}`),
        `opening:${classes.slice(0, 3).join(' ')}`,
        `subject:${subject}`,
        `figures:${Math.min(figures.length, 3)}`,
        `length:${Math.ceil(Math.log2(words.length + 1))}`,
      ]),
    };
  };
}

/** The same word asks for different things about a security, about the user and in general. */
function getSubject(words: string[]): Subject {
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
  exampleWords: string[],
  keywordCountByStem: ReadonlyMap<string, number>,
  lessonCountByWord: ReadonlyMap<string, number>,
): (word: string) => string {
  const classByStem = loadWordClasses('coach/word-classes.yaml');
  const exampleCountByStem = countOccurrences(exampleWords.map(stemWord));

  return (word) => {
    if (isStopWord(word)) return word;
    const stem = stemWord(word);
    const wordClass = classByStem.get(stem);
    if (wordClass) return wordClass;
    if ((exampleCountByStem.get(stem) ?? 0) >= MIN_EXAMPLE_COUNT) return stem;
    if (keywordCountByStem.has(stem)) return '{jargon}';
    if ((lessonCountByWord.get(word) ?? 0) >= MIN_LESSON_WORD_COUNT) return '{familiar}';
    return isEnglishWord(word) ? '{other}' : '{name}';
  };
}

/** Returns the `{class}` of each stem in a YAML file of word lists. */
export function loadWordClasses(relativePath: string): Map<string, string> {
  const wordsByClass = readContentYaml(relativePath, z.record(z.string(), z.string()));
  return new Map(
    Object.entries(wordsByClass).flatMap(([name, words]) =>
      splitWords(words).map((word) => [stemWord(word), `{${name}}`]),
    ),
  );
}
