import { countBy, uniq } from 'es-toolkit';

import { isEnglishWord, isStopWord } from '../../../../text/englishWords';
import { splitWords, stemWord } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import { countLessonWords, listKeywords } from '../../../lessons/retrieval/lessonVocabulary';

export type FeatureExtractor = (words: string[]) => string[];

const MIN_EXAMPLE_COUNT = 3;
const MIN_LESSON_WORD_COUNT = 3;
const FIRST_PERSON_WORDS = new Set(['i', 'my', 'me', 'mine', 'we', 'our']);
const FIGURE_PLACEHOLDERS = ['{amount}', '{payment}', '{rate}', '{duration}', '{age}', '{year}'];

/**
 * `exampleWords` are the words of the labelled examples. A stem that is rare among them is reduced
 * to its class, so that "what is a {jargon}" and "how do i {other} a {other}" cover unseen words.
 */
export function createFeatureExtractor(
  lessons: readonly RetrievableLesson[],
  exampleWords: string[],
): FeatureExtractor {
  const exampleCountByStem = new Map(Object.entries(countBy(exampleWords, stemWord)));
  const keywordStems = new Set(splitWords(lessons.flatMap(listKeywords).join('\n')).map(stemWord));
  const lessonCountByWord = countLessonWords(lessons);

  function generalizeWord(word: string): string {
    const stem = stemWord(word);
    if (isStopWord(word) || (exampleCountByStem.get(stem) ?? 0) >= MIN_EXAMPLE_COUNT) return stem;
    if (keywordStems.has(stem)) return '{jargon}';
    if ((lessonCountByWord.get(word) ?? 0) >= MIN_LESSON_WORD_COUNT) return '{familiar}';
    return isEnglishWord(word) ? '{other}' : '{name}';
  }

  return (words) => {
    const stems = words.map(stemWord);
    const sequence = ['^', ...words.map(generalizeWord), '$'];
    const subject = describeSubject(words);
    return uniq([
      ...[...stems, ...sequence.slice(1, -1)].map((stem) => `word:${stem}`),
      ...sequence.slice(1).map((stem, index) => `pair:${sequence[index]} ${stem}`),
      ...words
        .filter((word) => !isStopWord(word))
        .map((word) => `${subject}:${generalizeWord(word)}`),
      `opening:${sequence.slice(1, 4).join(' ')}`,
      `subject:${subject}`,
      `figures:${FIGURE_PLACEHOLDERS.filter((placeholder) => words.includes(placeholder)).join('')}`,
      `length:${Math.ceil(Math.log2(words.length + 1))}`,
    ]);
  };
}

/** The same word asks for different things about a security, about the user and in general. */
function describeSubject(words: string[]): string {
  const securityCount = words.filter((word) => word === '{security}').length;
  if (words.includes('{manager}')) return 'manager';
  if (securityCount > 0) return securityCount === 1 ? 'security' : 'securities';
  return words.some((word) => FIRST_PERSON_WORDS.has(word)) ? 'personal' : 'general';
}
