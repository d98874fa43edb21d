import { isEnglishWord } from '../../../../text/englishWords';
import { countOccurrences, stemWord } from '../../../../text/words';
import { isSubjectWord } from '../../../lessons/retrieval/lessonVocabulary';
import { countOwnWords, hasConnective } from '../references';
import { isSecurityRoute } from '../routeSubjects';
import { CATEGORIES, type Category, type Label } from './examples';
import type { TrainingCorpus } from './intentModels';

/** Returns the factor, from 0 to 1, by which the wording of `words` lowers the score of `label`. */
export type PlausibilityModel = (label: Label, words: string[]) => number;

type Vocabulary = {
  greetingWords: ReadonlySet<string>;
  stemsByIntent: ReadonlyMap<Category, ReadonlySet<string>>;
  offTopicCountByStem: ReadonlyMap<string, number>;
  keywordCountByStem: ReadonlyMap<string, number>;
};

/** For words that lack what an answer needs, such as a security for a quote. */
const MISSING_INPUT_FACTOR = 0.4;

/** For each keyword of the lessons that no example of the intent has. */
const FOREIGN_KEYWORD_FACTOR = 0.75;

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

export function createPlausibilityModel(corpus: TrainingCorpus): PlausibilityModel {
  const { greetingWords, stemsByIntent, offTopicCountByStem, keywordCountByStem } =
    buildVocabulary(corpus);

  function isFinanceWord(word: string): boolean {
    const keywordCount = keywordCountByStem.get(stemWord(word)) ?? 0;
    const offTopicCount = offTopicCountByStem.get(stemWord(word)) ?? 0;
    const isJargon =
      keywordCount > offTopicCount && /^[a-z]{3,}$/.test(word) && !isEnglishWord(word);
    return isJargon || keywordCount >= MIN_FINANCE_WORD_RATIO * (offTopicCount + 1);
  }

  function hasRequiredInput(label: Label, words: string[]): boolean {
    if (label.intent === 'out_of_scope')
      return !words.some(isFinanceWord) && !words.includes('{payment}');
    if (label.intent !== 'greeting') return isPlausibleRequest(label, words);
    // Greetings are most of the very short examples, so any unfamiliar word resembles one.
    return (
      countOwnWords(words) <= MAX_GREETING_WORD_COUNT &&
      words.slice(0, 1).every((word) => greetingWords.has(word))
    );
  }

  function countForeignKeywords(intent: Category, words: string[]): number {
    const stems = words.filter(isSubjectWord).map(stemWord);
    return stems.filter(
      (stem) => keywordCountByStem.has(stem) && !stemsByIntent.get(intent)?.has(stem),
    ).length;
  }

  return (label, words) => {
    if (label.intent === 'lesson') return 1;
    const inputFactor = hasRequiredInput(label, words) ? 1 : MISSING_INPUT_FACTOR;
    return inputFactor * FOREIGN_KEYWORD_FACTOR ** countForeignKeywords(label.intent, words);
  };
}

/** Separate from the model, whose closures would otherwise keep the corpus in memory. */
function buildVocabulary({ examples, lessonKeywords }: TrainingCorpus): Vocabulary {
  const listWords = (intent: Category): string[] =>
    examples.flatMap(({ label, words }) => (label.intent === intent ? words : []));
  return {
    greetingWords: new Set(listWords('greeting')),
    stemsByIntent: new Map(
      CATEGORIES.map((intent) => [intent, new Set(listWords(intent).map(stemWord))]),
    ),
    offTopicCountByStem: countOccurrences(listWords('out_of_scope').map(stemWord)),
    keywordCountByStem: countOccurrences(lessonKeywords.flat().map(stemWord)),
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
