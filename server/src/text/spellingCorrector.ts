import { sortBy } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import { isEnglishWord } from './englishWords';

/** Returns the nearest known word for a misspelled `word`, and any other word unchanged. */
export type SpellingCorrector = (word: string) => string;

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const CORRECTABLE_WORD_PATTERN = new RegExp(`^[a-z]{${MIN_LENGTH_FOR_ONE_EDIT},20}$`);

/** Among equally near words, the one with the greatest weight in `weightByWord` wins. */
export function createSpellingCorrector(
  weightByWord: Iterable<[string, number]>,
): SpellingCorrector {
  const vocabulary: SearchableMap<number> = SearchableMap.from(weightByWord);

  return (word) => {
    if (!CORRECTABLE_WORD_PATTERN.test(word) || isEnglishWord(word) || vocabulary.has(word)) {
      return word;
    }
    const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
    const candidates = [...vocabulary.fuzzyGet(word, 2)]
      .map(([spelling, [weight, distance]]) => ({
        spelling,
        weight,
        // Levenshtein distance counts a transposition as two edits.
        editCount: isAnagram(word, spelling) ? 1 : distance,
      }))
      .filter(({ spelling, editCount }) => editCount <= maxEditCount && spelling[0] === word[0]);
    return sortBy(candidates, ['editCount', ({ weight }) => -weight])[0]?.spelling ?? word;
  };
}

export function isAnagram(first: string, second: string): boolean {
  return [...first].sort().join('') === [...second].sort().join('');
}
