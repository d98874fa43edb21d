import { isEnglishWord } from '../../../../text/englishWords';
import { countOccurrences, stemWord } from '../../../../text/words';
import { countOwnWords, hasConnective } from '../references';
import { isSecurityRoute } from '../routeSubjects';
import type { Category, Label } from './examples';
import type { TrainingCorpus } from './intentModels';

/** False when `words` lack what an answer to `label` needs, such as a security for a quote. */
export type PlausibilityCheck = (label: Label, words: string[]) => boolean;

/** A message with more words of its own than this does not depend on the last turn. */
const MAX_FOLLOW_UP_WORD_COUNT = 2;
const MAX_GREETING_WORD_COUNT = 4;
const MAX_UNMARKED_SUBSTITUTION_LENGTH = 4;

/** A request longer than this says whose money it is about, or that it is about the present. */
const MAX_TERSE_WORD_COUNT = 4;

/** How many times more often than off-topic examples the lessons' keywords use a finance word. */
const MIN_FINANCE_WORD_RATIO = 5;

const SECURITY_WORDS = ['{security}', '{index}', 'bitcoin', 'crypto', 'gold', 'stocks', 'it'];
const CALCULATION_WORDS = [
  '{amount}',
  '{payment}',
  '{rate}',
  '{shares}',
  'calculate',
  'calculator',
  'long',
];
const PERSONAL_WORDS = [
  'i',
  'my',
  'me',
  'mine',
  'we',
  'our',
  'you',
  '{amount}',
  '{payment}',
  '{security}',
];
const PRESENT_TIME_WORDS = [
  'today',
  'now',
  'this',
  'yesterday',
  'lately',
  'latest',
  'current',
  'currently',
  'moment',
];

export function createPlausibilityCheck({
  examples,
  lessonKeywords,
}: TrainingCorpus): PlausibilityCheck {
  const listWords = (intent: Category): string[] =>
    examples.flatMap(({ label, words }) => (label.intent === intent ? words : []));
  const greetingWords = new Set(listWords('greeting'));
  const offTopicCountByStem = countOccurrences(listWords('out_of_scope').map(stemWord));
  const keywordCountByStem = countOccurrences(lessonKeywords.flat().map(stemWord));

  function isFinanceWord(word: string): boolean {
    const keywordCount = keywordCountByStem.get(stemWord(word)) ?? 0;
    const offTopicCount = offTopicCountByStem.get(stemWord(word)) ?? 0;
    const isJargon =
      keywordCount > offTopicCount && /^[a-z]{3,}$/.test(word) && !isEnglishWord(word);
    return isJargon || keywordCount >= MIN_FINANCE_WORD_RATIO * (offTopicCount + 1);
  }

  return (label, words) => {
    if (label.intent === 'out_of_scope')
      return !words.some(isFinanceWord) && !words.includes('{payment}');
    if (label.intent !== 'greeting') return isPlausibleRequest(label, words);
    // Greetings are most of the very short examples, so any unfamiliar word resembles one.
    return (
      countOwnWords(words) <= MAX_GREETING_WORD_COUNT &&
      words.slice(0, 1).every((word) => greetingWords.has(word))
    );
  };
}

function isPlausibleRequest(label: Label, words: string[]): boolean {
  const ownWordCount = countOwnWords(words);
  const hasAny = (candidates: string[]): boolean => candidates.some((word) => words.includes(word));
  if (label.intent === 'continuation') {
    const hasExpectedForm = label.topic !== 'substitution' || isSubstitutionForm(words);
    return ownWordCount === 0 || (ownWordCount === 1 && hasExpectedForm);
  }
  if (label.intent === 'calculation') return hasAny(CALCULATION_WORDS);
  if (ownWordCount <= MAX_FOLLOW_UP_WORD_COUNT) return true;
  if (label.topic === 'rationale') return hasAny(['you', 'but', 'i']);
  if (isSecurityRoute(label)) return hasAny(SECURITY_WORDS);
  if (ownWordCount <= MAX_TERSE_WORD_COUNT) return true;
  if (label.intent === 'market_overview') return hasAny(PRESENT_TIME_WORDS);
  return ['fund_activity', 'privacy_refusal'].includes(label.intent) || hasAny(PERSONAL_WORDS);
}

function isSubstitutionForm(words: string[]): boolean {
  return words.length <= MAX_UNMARKED_SUBSTITUTION_LENGTH || hasConnective(words.join(' '));
}
