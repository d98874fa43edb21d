import type { InstrumentSummary } from '@keelson/core/api/market';
import { getShortName } from '@keelson/core/market/instrumentNames';
import { once } from 'es-toolkit';

import type { InstrumentProfile } from '../../../providers/market-data/marketDataProvider';
import type { ListedInstrument } from '../marketReader';
import { createInstrumentSearch, type InstrumentSearch } from './instrumentSearch';
import { WELL_KNOWN_SYMBOLS } from './wellKnownInstruments';

type SummaryFields = Pick<InstrumentProfile, 'symbol' | 'name' | 'type'> & {
  logo_path?: string | null;
};

/** The active instruments, indexed in memory. */
export type InstrumentDirectory = {
  instruments: readonly ListedInstrument[];
  findByTypedSymbol: (typedSymbol: string) => ListedInstrument | undefined;
  getSearch: () => InstrumentSearch;
};

const WELL_KNOWN_INDEXES = new Map(WELL_KNOWN_SYMBOLS.map((symbol, index) => [symbol, index]));

/** `rows` are ordered most traded first. */
export function buildDirectory(rows: readonly SummaryFields[]): InstrumentDirectory {
  const getPopularityIndex = ({ symbol }: SummaryFields): number =>
    WELL_KNOWN_INDEXES.get(symbol) ?? WELL_KNOWN_INDEXES.size;
  const instruments = rows
    .toSorted((first, second) => getPopularityIndex(first) - getPopularityIndex(second))
    // With a key added after the spread, V8 would give each object a hidden class of its own.
    .map((row, index) => ({ popularity_rank: index + 1, ...summarizeInstrument(row) }));
  const bySymbol = new Map(instruments.map((instrument) => [instrument.symbol, instrument]));
  // Only symbols with a separator or a lowercase letter, since a typed "AB.C" is not the company ABC.
  // Reversed, so that the best-known instrument keeps a contested key.
  const byCompactSymbol = new Map(
    instruments
      .filter(({ symbol }) => getCompactSymbol(symbol) !== symbol)
      .toReversed()
      .map((instrument) => [getCompactSymbol(instrument.symbol), instrument]),
  );

  return {
    instruments,
    getSearch: once(() => createInstrumentSearch(instruments)),
    findByTypedSymbol: (typedSymbol) =>
      bySymbol.get(typedSymbol) ??
      bySymbol.get(getCanonicalSymbol(typedSymbol)) ??
      byCompactSymbol.get(getCompactSymbol(typedSymbol)),
  };
}

export function summarizeInstrument(fields: SummaryFields): InstrumentSummary {
  const { symbol, name, type, logo_path } = fields;
  const logo_url = logo_path ? `/logos/${encodeURIComponent(symbol)}` : null;
  return { symbol, name, short_name: getShortName(fields), type, logo_url };
}

/** The upstream's form: `BRK.B` for `brk-b`. A preferred share keeps its lowercase `p`. */
export function getCanonicalSymbol(typedSymbol: string): string {
  const symbol = typedSymbol.trim();
  return /^([A-Z]+p[A-Z]|[A-Z]{2,}p)$/.test(symbol)
    ? symbol
    : symbol.toUpperCase().replace(/[\s./-]+/g, '.');
}

function getCompactSymbol(symbol: string): string {
  return symbol.toUpperCase().replace(/[\s./-]/g, '');
}
