import { once, uniq } from 'es-toolkit';
import * as z from 'zod';

import { commaListSchema, readContentYaml } from '../../../text/contentFiles';
import { splitWords, stemWord } from '../../../text/words';
import { isSubjectWord } from './lessonVocabulary';

/** A term is a stem, or this mark and the name of a synonym group. */
const SYNONYM_MARK = '#';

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
    'coach/synonyms.yaml',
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

/** Returns the terms that say what `allWords` ask about. */
export function listContentTerms(allWords: string[]): string[] {
  const words = allWords.filter((word) => !IGNORED_WORDS.has(word));
  const terms: string[] = [];
  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const synonym = findLeadingSynonym(words.slice(index, index + MAX_PHRASE_WORD_COUNT));
    if (synonym) terms.push(SYNONYM_MARK + synonym.group);
    else if (isContentWord(word)) terms.push(stemWord(word));
    nextIndex = index + (synonym?.wordCount ?? 1);
  }
  return uniq(terms);
}

/** The synonym groups that `words` use: "catch" and "drawback" both give the same one. */
export function listSynonymGroups(words: string[]): string[] {
  return listContentTerms(words).filter((term) => term.startsWith(SYNONYM_MARK));
}

/** Matches the longest phrase at the start of `words`. */
function findLeadingSynonym(words: string[]): { group: string; wordCount: number } | null {
  if (words.length === 0) return null;
  const group = loadVocabulary().groupByPhrase.get(joinStems(words));
  return group ? { group, wordCount: words.length } : findLeadingSynonym(words.slice(0, -1));
}

function isContentWord(word: string): boolean {
  const isLight = AGE_OR_RATE_PATTERN.test(word) || loadVocabulary().lightStems.has(stemWord(word));
  return isSubjectWord(word) && !isLight;
}

function joinStems(words: string[]): string {
  return words.map(stemWord).join(' ');
}
