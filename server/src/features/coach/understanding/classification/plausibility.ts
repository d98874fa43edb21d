import { isSubjectWord } from '../../../lessons/retrieval/lessonVocabulary';
import { isSecurityRoute } from '../routeSubjects';
import type { Label } from './examples';

/** A message with more words of its own than this does not depend on the last turn. */
const MAX_FOLLOW_UP_WORD_COUNT = 2;
const MAX_CONTINUATION_WORD_COUNT = 1;
const MAX_GREETING_WORD_COUNT = 4;

const UNIT_WORDS = new Set(['percent', 'year', 'years', 'month', 'months', 'week', 'instead']);
const SECURITY_WORDS = ['{security}', '{index}', 'bitcoin', 'crypto', 'gold', 'stock', 'stocks'];
const FIGURE_PLACEHOLDERS = ['{amount}', '{payment}', '{rate}', '{shares}'];

/** False when `words` lack what an answer to `label` needs, such as a security for a quote. */
export function isPlausible(label: Label, words: string[]): boolean {
  const ownWordCount = words.filter(
    (word) => isSubjectWord(word) && !word.startsWith('{') && !UNIT_WORDS.has(word),
  ).length;
  if (label.intent === 'continuation') return ownWordCount <= MAX_CONTINUATION_WORD_COUNT;
  if (label.intent === 'out_of_scope')
    return !words.includes('{payment}') && !words.includes('{rate}');
  if (label.intent === 'greeting') return ownWordCount <= MAX_GREETING_WORD_COUNT;
  if (ownWordCount <= MAX_FOLLOW_UP_WORD_COUNT) return true;
  if (label.intent === 'calculation')
    return FIGURE_PLACEHOLDERS.some((word) => words.includes(word));
  if (isSecurityRoute(label)) return SECURITY_WORDS.some((word) => words.includes(word));
  return label.topic !== 'rationale' || words.includes('you');
}
