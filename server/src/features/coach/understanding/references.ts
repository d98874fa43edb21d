import { splitWords } from '../../../text/words';
import { isSubjectWord } from '../../lessons/retrieval/lessonVocabulary';

// A template is a lower-case question whose names and figures are masked.

const PRONOUN_PATTERN = new RegExp(
  `\\b(?:${[
    '(?:that|this|the) (?:one|stock|company|etf|fund)(?! market)',
    'the (?:(?:first|second|third) one|former|latter)',
    "it's|its|it|they're|they|them|their|both|either",
    // A demonstrative is a pronoun when no noun follows it: "is that a buy", but not "this year".
    '(?:that|this|those|these)(?= (?:an?|the|so|too|still|to|with|in|for)\\b|(?: \\w+)?\\W*$)' +
      '(?! (?:year|quarter|month|week|days|morning|afternoon))',
  ].join('|')})\\b`,
);

/** An "it" that refers to nothing: "is it better to rent", "how long does it take", "worth it". */
const DUMMY_PRONOUN_PATTERN = new RegExp(
  [
    "\\bit(?:'?s)? (?:(?!going|likely|compare|close)\\w+ ){1,3}(?:to (?!\\{|the\\b|my\\b)|that |when |if )",
    '\\bit (?:takes?|out there)\\b',
    '\\b(?:worth|make) it\\b',
  ].join('|'),
);

const UNIT_WORDS = new Set([
  'percent',
  'year',
  'years',
  'month',
  'months',
  'week',
  'instead',
  'one',
]);

/** A longer question has a subject of its own, which is what its pronouns refer to. */
const MAX_REFERRING_WORD_COUNT = 4;

/** Counts the words of a template that are neither function words, placeholders nor units. */
export function countOwnWords(words: string[]): number {
  return words.filter(
    (word) => isSubjectWord(word) && !word.startsWith('{') && !UNIT_WORDS.has(word),
  ).length;
}

/** True when `template` has a pronoun that may refer to the subject of the last turn. */
export function hasReference(template: string): boolean {
  const hasPronoun =
    PRONOUN_PATTERN.test(template.replace(DUMMY_PRONOUN_PATTERN, '')) || /\bone\W*$/.test(template);
  return hasPronoun && countOwnWords(splitWords(template)) <= MAX_REFERRING_WORD_COUNT;
}

export function namesPresentTime(text: string): boolean {
  return /\b(?:today|now)\b/i.test(text);
}
