import { once, uniq } from 'es-toolkit';
import * as z from 'zod';

import { commaListSchema, readContentYaml } from '../../../text/contentFiles';
import { splitWords, stemWord } from '../../../text/words';
import { isSubjectWord } from './lessonVocabulary';

// A term is a stem or the name of a synonym group. Its first character gives its kind.
const MARKS = { synonym: '#', light: '-', function: '~' };
const WEIGHT_BY_MARK = { [MARKS.light]: 0.35, [MARKS.function]: 0.08 };

const MAX_PHRASE_WORD_COUNT = 3;
const AGE_OR_RATE_PATTERN = /^\d{1,2}$/;

/** Dropped first, so that "take it out" matches the phrase "take out". */
const IGNORED_WORDS = new Set(
  'a an he him i it its my one our please she some that the their them these they this those we your'.split(
    ' ',
  ),
);

const loadVocabulary = once(() => {
  const { synonyms, light_words } = readContentYaml(
    'coach/follow-ups/words.yaml',
    z.object({ synonyms: z.record(z.string(), commaListSchema), light_words: z.string() }),
  );
  return {
    lightStems: new Set(splitWords(light_words).map(stemWord)),
    groupByPhrase: new Map(
      Object.entries(synonyms).flatMap(([group, phrases]) =>
        phrases.map((phrase) => [joinStems(splitWords(phrase)), group]),
      ),
    ),
  };
});

export function extractTerms(allWords: string[]): string[] {
  const words = allWords
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => word.replace(AGE_OR_RATE_PATTERN, 'number'));
  const terms: string[] = [];
  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const synonym = findLeadingSynonym(words.slice(index, index + MAX_PHRASE_WORD_COUNT));
    terms.push(synonym ? MARKS.synonym + synonym.group : markStem(word));
    nextIndex = index + (synonym?.wordCount ?? 1);
  }
  return uniq(terms);
}

export function getTermWeight(term: string): number {
  return WEIGHT_BY_MARK[term.charAt(0)] ?? 1;
}

/** The terms that say what is asked. */
export function listContentTerms(terms: string[]): string[] {
  return terms.filter((term) => getTermWeight(term) === 1);
}

/** The synonym groups that `words` use: "catch" and "drawback" both give the same one. */
export function listSynonymGroups(words: string[]): string[] {
  return extractTerms(words).filter((term) => term.startsWith(MARKS.synonym));
}

/** Matches the longest phrase at the start of `words`. */
function findLeadingSynonym(words: string[]): { group: string; wordCount: number } | null {
  if (words.length === 0) return null;
  const group = loadVocabulary().groupByPhrase.get(joinStems(words));
  return group ? { group, wordCount: words.length } : findLeadingSynonym(words.slice(0, -1));
}

function markStem(word: string): string {
  const stem = stemWord(word);
  if (loadVocabulary().lightStems.has(stem)) return MARKS.light + stem;
  return isSubjectWord(word) ? stem : MARKS.function + stem;
}

function joinStems(words: string[]): string {
  return words.map(stemWord).join(' ');
}
