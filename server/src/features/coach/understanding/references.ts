import { splitWords } from '../../../text/words';
import { extractTerms, listNamingTerms } from '../../lessons/retrieval/followUpTerms';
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

const CONNECTIVE_PATTERN =
  /^(?:(?:ok|okay|hmm|so|now)\W+)?(?:and|but|what if|what about|how about|also|then|suppose|say)\b|\binstead\b/;

/** What precedes a property whose owner is left out: "what's the [p/e]", "any [news]". */
const ELLIPSIS_OPENER_PATTERN =
  /^(?:and |ok |so )?(?:(?:what|how|when)(?:'?s| is| are| was| about) the |what about |how much |any |the |show (?:me )?)?/;
const PROPERTY_PATTERN = /^(?!(?:what|an?|my|explain|define)\b)[\w/-]+(?: [\w/-]+)?\W*$/;

const BARE_SUBJECT_PATTERN =
  /^(?:at |in |for |over |with )?\{\w+\}(?:%| (?:years?|months?|(?:a|per) \w+))?\W*$/;

const DEFINITION_REQUEST_PATTERN = /\b(?:explain|define|how do(?:es)? \w+ work)\b/;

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
const MAX_ELLIPTICAL_WORD_COUNT = 3;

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

/** Returns `template` with `subject` where one is implied, or null when it implies none. */
export function insertImpliedSubject(template: string, subject: string): string | null {
  if (hasReference(template)) return template.replace(PRONOUN_PATTERN, subject);
  const property = template.replace(ELLIPSIS_OPENER_PATTERN, '');
  return PROPERTY_PATTERN.test(property) ? `${subject} ${property}` : null;
}

/** Returns `template` with "he" or "they" written out as a fund manager, or null without one. */
export function insertImpliedManager(template: string): string | null {
  const resolvedTemplate = template.replace(/\b(?:he|she|they|his|her|their)\b/, '{manager}');
  return resolvedTemplate === template ? null : resolvedTemplate;
}

/** True when `template` is worded as a change to the last question: "and if I add $50?". */
export function hasConnective(template: string): boolean {
  return CONNECTIVE_PATTERN.test(template);
}

/** True when `template` refers back, or asks for a property and names no owner: "any fees?". */
export function isElliptical(template: string): boolean {
  if (hasReference(template) || hasConnective(template)) return true;
  const words = splitWords(template);
  return (
    countOwnWords(words) <= MAX_ELLIPTICAL_WORD_COUNT &&
    listNamingTerms(extractTerms(words)).length === 0 &&
    !DEFINITION_REQUEST_PATTERN.test(template)
  );
}

/** True when `template` is one name or figure and nothing else: "microsoft?", "10k?". */
export function isBareSubject(template: string): boolean {
  return BARE_SUBJECT_PATTERN.test(template);
}

export function namesPresentTime(text: string): boolean {
  return /\b(?:today|now)\b/i.test(text);
}

/** True for a change to the user's own facts: "actually I need it in a year", "what if I add 5k". */
export function isPersonalCorrection(template: string): boolean {
  return /^(?:(?:ok|so|and|but)\W+)?(?:actually|wait|no|what if)\W+(?:i|we)\b.*\{(?:amount|payment|duration|age)\}/.test(
    template,
  );
}
