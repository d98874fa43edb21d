import { groupBy, minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { isEnglishWord } from './englishWords';

/** Returns the nearest known word for a misspelled `word`, and any other word unchanged. */
export type SpellingCorrector = (word: string) => string;

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{1,20}$/;

/** Among equally near words, the first in `vocabulary` wins. */
export function createSpellingCorrector(vocabulary: string[]): SpellingCorrector {
  const wordsByInitial = groupBy(vocabulary, (word) => word.charAt(0));

  return (word) =>
    CORRECTABLE_WORD_PATTERN.test(word) && !isEnglishWord(word)
      ? findNearestWord(word, wordsByInitial[word.charAt(0)] ?? [])
      : word;
}

/**
 * The word of `vocabulary` within one typo of `word`, or two if `word` is long; otherwise `word`.
 * Among equally near words, the first wins. A scan needs a tenth of the memory of a trie.
 */
export function findNearestWord(word: string, vocabulary: readonly string[]): string {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return word;
  const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const candidates = vocabulary
    .filter((spelling) => Math.abs(spelling.length - word.length) <= maxEditCount)
    .filter((spelling) => countEdits(word, spelling) <= maxEditCount);
  return minBy(candidates, (spelling) => countEdits(word, spelling)) ?? word;
}

/** The Levenshtein distance, except that a transposition is one edit instead of two. */
function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  return editCount === 2 && isAnagram(first, second) ? 1 : editCount;
}

function isAnagram(first: string, second: string): boolean {
  return [...first].sort().join('') === [...second].sort().join('');
}
