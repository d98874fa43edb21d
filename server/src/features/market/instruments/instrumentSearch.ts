import { uniq } from 'es-toolkit';

import { findNearestWord } from '../../../text/spellingCorrector';
import type { ListedInstrument } from '../marketReader';
import { SEARCH_ALIASES } from './wellKnownInstruments';

export const MAX_SEARCH_RESULT_COUNT = 20;

/** A match costs its weight times its popularity rank, and the cheapest comes first. */
const MATCH_WEIGHTS = { wholeName: 0.01, symbolPrefix: 1, namePrefix: 1.5, wordPrefixes: 8 };

/** Keeps the very top ranks from outweighing the kind of match. */
const RANK_OFFSET = 25;

/** Nearly every name has one of these, so they would make "co" match everything. */
const IGNORED_WORDS = new Set(
  'and class co com common company corp corporation inc incorporated limited ltd plc shares stock the'.split(
    ' ',
  ),
);

type SearchEntry = {
  instrument: ListedInstrument;
  symbol: string;
  /** The short name without spaces, so that "jp morgan" and "cocacola" match. */
  compactName: string;
  /** Every searchable word, each after a space. */
  text: string;
};

export type InstrumentSearch = {
  /** By the start of a symbol, a name or a name's words. */
  findPrefixMatches: (query: string) => ListedInstrument[];
  /** The same, after correcting one typo a word, or two in a long word. */
  findCorrectedMatches: (query: string) => ListedInstrument[];
};

/** `instruments` are ordered best known first. */
export function createInstrumentSearch(instruments: readonly ListedInstrument[]): InstrumentSearch {
  const entries = instruments.map(buildEntry);
  const vocabulary = uniq(entries.flatMap(({ text }) => text.split(' ')));

  function findMatches(words: string[]): ListedInstrument[] {
    if (words.length === 0) return [];
    const compactQuery = words.join('');
    const keywords = words.filter((word) => !IGNORED_WORDS.has(word));
    const wordPrefixes = (keywords.length > 0 ? keywords : words).map((word) => ` ${word}`);
    const matches: { instrument: ListedInstrument; cost: number }[] = [];
    for (const entry of entries) {
      const weight = getMatchWeight(entry, compactQuery, wordPrefixes);
      if (weight)
        matches.push({
          instrument: entry.instrument,
          cost: weight * (entry.instrument.popularity_rank + RANK_OFFSET),
        });
    }
    return matches
      .sort((first, second) => first.cost - second.cost)
      .slice(0, MAX_SEARCH_RESULT_COUNT)
      .map(({ instrument }) => instrument);
  }

  function correctWord(word: string): string {
    return IGNORED_WORDS.has(word) ? word : findNearestWord(word, vocabulary);
  }

  return {
    findPrefixMatches: (query) => findMatches(splitWords(query)),
    findCorrectedMatches: (query) => findMatches(splitWords(query).map(correctWord)),
  };
}

function buildEntry(instrument: ListedInstrument): SearchEntry {
  const { symbol, name, short_name, type } = instrument;
  const words = splitWords(`${symbol} ${name} ${short_name} ${SEARCH_ALIASES.get(symbol) ?? ''}`);
  return {
    instrument,
    symbol: splitWords(symbol).join(''),
    compactName: splitWords(short_name).join(''),
    text: ['', ...new Set(words.filter((word) => type === 'etf' || !IGNORED_WORDS.has(word)))].join(
      ' ',
    ),
  };
}

function getMatchWeight(
  entry: SearchEntry,
  compactQuery: string,
  wordPrefixes: string[],
): number | null {
  if (entry.compactName === compactQuery) return MATCH_WEIGHTS.wholeName;
  if (entry.symbol.startsWith(compactQuery)) return MATCH_WEIGHTS.symbolPrefix;
  if (entry.compactName.startsWith(compactQuery)) return MATCH_WEIGHTS.namePrefix;
  return wordPrefixes.every((prefix) => entry.text.includes(prefix))
    ? MATCH_WEIGHTS.wordPrefixes
    : null;
}

/** "McDonald’s" gives "mcdonalds"; "S&P500" gives "sp" and "500". */
function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{Diacritic}'’&]/gu, '')
    .replaceAll(' and ', ' ');
  return plainText.match(/[a-z]+|\d+/g) ?? [];
}
