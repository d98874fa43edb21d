import type { Concept, ConceptIndex } from './conceptIndex';
import { isSubjectWord } from './lessonVocabulary';

const SEPARATORS = ['versus', 'or', 'than'];

/** These separate two sides only after a word such as "difference" or "compare". */
const WEAK_SEPARATORS = ['from', 'and', 'to', 'with', 'as'];
const COMPARISON_WORD_PATTERN = /^(?:differ\w*|compar\w+|same)$/;

/** The most words that may stand between a side and the separator: "bonds [any safer] than". */
const MAX_GAP_WORD_COUNT = 2;

/** In so short a question, "or" can only be a comparison. */
const MAX_TERSE_WORD_COUNT = 5;

/** With more words besides its sides, a question asks something that two definitions do not answer. */
const MAX_OTHER_WORD_COUNT = 3;

/** Returns the two sides of "X vs Y", "X or Y" and "how is X different from Y". */
export function findComparedConcepts(
  words: string[],
  { findConceptMentions }: ConceptIndex,
): [Concept, Concept] | null {
  const isExplicit = words.some((word) => word === 'versus' || COMPARISON_WORD_PATTERN.test(word));
  for (const separator of isExplicit ? [...SEPARATORS, ...WEAK_SEPARATORS] : SEPARATORS) {
    const index = words.lastIndexOf(separator);
    // "Why does X matter more than Y" asks for a reason, not for the two sides.
    if (index === -1 || ['more', 'other'].includes(words[index - 1] ?? '')) continue;
    const left = findConceptMentions(words.slice(0, index)).at(-1);
    const right = findConceptMentions(words.slice(index + 1)).at(0);
    if (!left || !right) continue;
    const areAdjacent = Math.max(index - left.endIndex, right.startIndex) <= MAX_GAP_WORD_COUNT;
    const isTerse = words.length <= MAX_TERSE_WORD_COUNT;
    const areDefined = left.definition !== null && right.definition !== null;
    const otherWordCount =
      words.filter(isSubjectWord).length - left.stems.length - right.stems.length;
    if (otherWordCount > MAX_OTHER_WORD_COUNT) continue;
    if (areAdjacent && (isExplicit || isTerse || areDefined)) return [left, right];
  }
  return null;
}
