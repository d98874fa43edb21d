import type { TrackedFund } from '@keelson/core/api/funds';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { dropRightWhile } from 'es-toolkit';

import { isEnglishWord, isStopWord } from '../../../../text/englishWords';
import {
  createSpellingCorrector,
  type SpellingCorrector,
} from '../../../../text/spellingCorrector';
import type { ListedInstrument } from '../../../market/marketReader';
import type { Evidence } from './contextEvidence';
import { loadNameLists } from './nameLists';
import { createNameKey } from './tokens';

export type Entity =
  | { kind: 'security' | 'unknown_security' | 'index' | 'sector' | 'asset'; symbol: string }
  /** `symbol` is set for a fund that is also a listed company, such as Berkshire Hathaway. */
  | { kind: 'fund'; fundId: string; symbol: string | null }
  | { kind: 'untracked_fund'; name: string };

export type NameEntry = { entity: Entity; requiredEvidence: Evidence };

export type EntityIndex = {
  entryByNameKey: ReadonlyMap<string, NameEntry>;
  tickerByKey: ReadonlyMap<string, { symbol: string; isWellKnown: boolean }>;
  /** Corrects toward the name keys of well-known entities. */
  correctNameKey: SpellingCorrector;
  /** True for a lower-case word that the lessons use. */
  isLessonWord: (word: string) => boolean;
};

export type EntitySources = Pick<EntityIndex, 'isLessonWord'> & {
  /** Best known first. */
  instruments: readonly Pick<ListedInstrument, 'symbol' | 'name' | 'short_name' | 'type'>[];
  funds: readonly Pick<TrackedFund, 'id' | 'name' | 'manager'>[];
};

type NamedEntry = NameEntry & { key: string };

const WELL_KNOWN_INSTRUMENT_COUNT = 600;
const MIN_NAME_KEY_LENGTH = 3;
const MIN_CORRECTABLE_KEY_LENGTH = 5;

/** Words at the end of a company's or a fund's name that people leave out. */
const OMITTED_ENDINGS = new Set(
  `ag associates automotive brands capital co com communications companies company corp corporation
  enterprises entertainment family financial fund global group holding holdings inc incorporated
  industries interactive international investment investors limited llc lp ltd management markets
  motor motors networks nv office partners pharmaceuticals platforms plc sa se software systems
  technologies technology therapeutics wholesale worldwide`.split(/\s+/),
);

export function createEntityIndex(sources: EntitySources): EntityIndex {
  const { instruments, funds, isLessonWord } = sources;
  const rankedInstruments = instruments.map((instrument, index) => ({
    ...instrument,
    isWellKnown: index < WELL_KNOWN_INSTRUMENT_COUNT || Boolean(findCatalogEtf(instrument.symbol)),
  }));
  const tickerByKey = new Map(
    rankedInstruments.map(({ symbol, isWellKnown }) => [
      createNameKey(symbol),
      { symbol, isWellKnown },
    ]),
  );
  const wellKnownEntries = [
    ...listNicknameEntries((symbol) => tickerByKey.has(createNameKey(symbol))),
    ...rankedInstruments.filter(({ isWellKnown }) => isWellKnown).flatMap(listWellKnownEntries),
  ];
  const preferredEntries = [
    ...listProxyEntries(),
    ...funds.flatMap((fund) => listFundEntries(fund, wellKnownEntries)),
    ...listInvestorEntries(funds),
    ...wellKnownEntries,
  ];
  const obscureEntries = rankedInstruments
    .filter(({ isWellKnown }) => !isWellKnown)
    .flatMap((instrument) => listObscureEntries(instrument, isLessonWord));

  return {
    // Reversed, so that the first entry of a key is the one that the map keeps.
    entryByNameKey: new Map(
      [...preferredEntries, ...obscureEntries].reverse().map((entry) => [entry.key, entry]),
    ),
    tickerByKey,
    correctNameKey: createSpellingCorrector(
      preferredEntries
        .filter(({ key }) => key.length >= MIN_CORRECTABLE_KEY_LENGTH)
        .map(({ key }) => key),
    ),
    isLessonWord,
  };
}

function createEntry(name: string, entity: Entity, evidence: Evidence = 'none'): NamedEntry {
  const key = createNameKey(name);
  const { abbreviations, ambiguous_names } = loadNameLists();
  if (abbreviations.has(key)) return { key, entity, requiredEvidence: 'security_term' };
  return { key, entity, requiredEvidence: ambiguous_names.has(key) ? 'name_position' : evidence };
}

function listProxyEntries(): NamedEntry[] {
  const { indexes, sectors, assets } = loadNameLists();
  const namesByKind = [
    ['index', indexes],
    ['sector', sectors],
    ['asset', assets],
  ] as const;
  return namesByKind.flatMap(([kind, namesBySymbol]) =>
    Object.entries(namesBySymbol).flatMap(([symbol, names]) =>
      names.map((name) => createEntry(name, { kind, symbol })),
    ),
  );
}

function listNicknameEntries(isListed: (symbol: string) => boolean): NamedEntry[] {
  return Object.entries(loadNameLists().nicknames).flatMap(([symbol, names]) =>
    names.map((name) =>
      createEntry(name, { kind: isListed(symbol) ? 'security' : 'unknown_security', symbol }),
    ),
  );
}

function listWellKnownEntries(instrument: EntitySources['instruments'][number]): NamedEntry[] {
  const entity: Entity = { kind: 'security', symbol: instrument.symbol };
  // Without its issuer, an ETF's name ("S&P 500 ETF") is a kind of fund and not one fund.
  if (instrument.type === 'etf') {
    return [instrument.name, instrument.name.replace(/ ETF$/, '')].map((name) =>
      createEntry(name, entity),
    );
  }
  const words = listDistinctiveWords(instrument.short_name);
  const [firstWord = ''] = words;
  const isOrdinaryPhrase = words.every(isEnglishWord);
  const entries = [
    createEntry(instrument.short_name, entity, isOrdinaryPhrase ? 'name_position' : 'none'),
    // "General Motors" less its ending is the word "general".
    createEntry(words.join(''), entity, isOrdinaryPhrase ? 'proper_noun' : 'none'),
  ];
  if (!isEnglishWord(firstWord)) {
    entries.push(createEntry(firstWord, entity, 'name_position'));
  }
  return entries.filter(isUsableEntry);
}

function listObscureEntries(
  instrument: EntitySources['instruments'][number],
  isLessonWord: EntityIndex['isLessonWord'],
): NamedEntry[] {
  const words = listDistinctiveWords(instrument.short_name);
  const isOrdinaryPhrase = words.every((word) => isEnglishWord(word) || isLessonWord(word));
  const entity: Entity = { kind: 'security', symbol: instrument.symbol };
  const evidence = isOrdinaryPhrase ? 'proper_noun' : 'name_position';
  return [createEntry(words.join(''), entity, evidence)].filter(isUsableEntry);
}

function listFundEntries(
  { id, name, manager }: EntitySources['funds'][number],
  securityEntries: NamedEntry[],
): NamedEntry[] {
  const firmWords = listDistinctiveWords(name);
  const listing = securityEntries.find(({ key }) => key === firmWords.join(''))?.entity;
  const person: Entity = { kind: 'fund', fundId: id, symbol: null };
  const firm: Entity = { ...person, symbol: listing?.kind === 'security' ? listing.symbol : null };
  const managerWords = listDistinctiveWords(manager ?? '');
  const names: [string | undefined, Entity][] = [
    [managerWords.join(''), person],
    [managerWords.at(-1), person],
    [createNameKey(name), firm],
    [firmWords.join(''), firm],
    [createNameKey(name.split(' ').slice(0, 2).join('')), firm],
    [firmWords[0], firm],
  ];
  return names
    .map(([key = '', entity]) =>
      createEntry(key, entity, isEnglishWord(key) ? 'name_position' : 'none'),
    )
    .filter(isUsableEntry);
}

function listInvestorEntries(funds: EntitySources['funds']): NamedEntry[] {
  return loadNameLists().investors.flatMap((names) => {
    const [name] = names;
    const fund = funds.find((candidate) => [candidate.manager, candidate.name].includes(name));
    const entity: Entity = fund
      ? { kind: 'fund', fundId: fund.id, symbol: null }
      : { kind: 'untracked_fund', name };
    return names.map((alias) => createEntry(alias, entity));
  });
}

/** "The Goldman Sachs Group" gives `goldman` and `sachs`. */
function listDistinctiveWords(name: string): string[] {
  const words = name
    .replace(/^the /i, '')
    .split(/\s+|\.(?=com)/)
    .map(createNameKey);
  return dropRightWhile(words, (word) => word === '' || OMITTED_ENDINGS.has(word));
}

function isUsableEntry({ key }: NamedEntry): boolean {
  return key.length >= MIN_NAME_KEY_LENGTH && /[a-z]/.test(key) && !isStopWord(key);
}
