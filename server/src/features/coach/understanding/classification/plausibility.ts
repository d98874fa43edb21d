import { countOwnWords, hasConnective } from '../references';
import { isSecurityRoute } from '../routeSubjects';
import type { Label } from './examples';

/** A message with more words of its own than this does not depend on the last turn. */
const MAX_FOLLOW_UP_WORD_COUNT = 2;
const MAX_GREETING_WORD_COUNT = 4;
const MAX_UNMARKED_SUBSTITUTION_LENGTH = 4;

const SECURITY_WORDS = ['{security}', '{index}', 'bitcoin', 'crypto', 'gold', 'stocks', 'it'];
const FIGURE_PLACEHOLDERS = ['{amount}', '{payment}', '{rate}', '{shares}'];

/** False when `words` lack what an answer to `label` needs, such as a security for a quote. */
export function isPlausible(
  label: Label,
  words: string[],
  greetingWords: ReadonlySet<string>,
): boolean {
  const ownWordCount = countOwnWords(words);
  const hasAny = (candidates: string[]): boolean => candidates.some((word) => words.includes(word));
  const mayBeFollowUp = ownWordCount <= MAX_FOLLOW_UP_WORD_COUNT;
  switch (label.intent) {
    case 'continuation':
      return (
        ownWordCount === 0 ||
        (ownWordCount === 1 && (label.topic !== 'substitution' || isSubstitutionForm(words)))
      );
    case 'out_of_scope':
      return !hasAny(['{payment}', '{rate}']);
    case 'greeting':
      // Greetings are most of the very short examples, so any unfamiliar word resembles one.
      return (
        ownWordCount <= MAX_GREETING_WORD_COUNT &&
        words.slice(0, 1).every((word) => greetingWords.has(word))
      );
    case 'calculation':
      return hasAny([...FIGURE_PLACEHOLDERS, 'calculate', 'calculator', 'long']);
    default:
      if (label.topic === 'rationale') return mayBeFollowUp || hasAny(['you']);
      return mayBeFollowUp || !isSecurityRoute(label) || hasAny(SECURITY_WORDS);
  }
}

function isSubstitutionForm(words: string[]): boolean {
  return words.length <= MAX_UNMARKED_SUBSTITUTION_LENGTH || hasConnective(words.join(' '));
}
