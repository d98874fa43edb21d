import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import {
  parseHeadlines,
  parseHolidays,
  parseInflation,
  parseIsMarketOpen,
  parseTreasuryYields,
} from '@keelson/server/providers/market-data/marketParsers';
import {
  parseDailyCloses,
  parseGroupedBars,
  parsePreviousClose,
  parseSnapshots,
} from '@keelson/server/providers/market-data/priceParsers';
import {
  parseDividends,
  parseListings,
  parseProfile,
  parseSplits,
} from '@keelson/server/providers/market-data/referenceParsers';
import { get } from 'es-toolkit/compat';

import type { Score } from './score';

/** `fields` maps a path in a parsed row to the path in the sample's row that it must equal. */
type SampleCheck = {
  parseRows: (sample: unknown) => unknown[];
  fields: Record<string, string>;
  /** Defaults to the sample's `results`. */
  getSampleRows?: (sample: unknown) => unknown[];
};

const SNAPSHOT_CHECK: SampleCheck = {
  parseRows: (sample) =>
    parseSnapshots(sample, new Date(0)).map(({ quote }) => ({
      ...quote,
      second: Math.floor(Date.parse(quote?.as_of ?? '') / 1000),
    })),
  getSampleRows: (sample) =>
    listRows(sample, 'tickers').map((row) => ({
      row,
      second: Math.floor(Number(get(row, 'updated')) / 1e9),
    })),
  fields: {
    symbol: 'row.ticker',
    price: 'row.day.c',
    prev_close: 'row.prevDay.c',
    second: 'second',
  },
};
const RANGE_CHECK: SampleCheck = { parseRows: parseDailyCloses, fields: { close: 'c' } };
const PREVIOUS_CHECK: SampleCheck = {
  parseRows: (sample) => [{ close: parsePreviousClose(sample) }],
  fields: { close: 'c' },
};
const GROUPED_CHECK: SampleCheck = {
  parseRows: (sample) => [...parseGroupedBars(sample)],
  fields: { '0': 'T', '1.close': 'c' },
};

/** By file name. The adapter calls neither ticker events nor ticker types. */
const CHECKS: Record<string, SampleCheck> = {
  'aggregates-grouped': GROUPED_CHECK,
  'aggregates-previous': PREVIOUS_CHECK,
  'aggregates-range': RANGE_CHECK,
  'fx-grouped': GROUPED_CHECK,
  'fx-previous': PREVIOUS_CHECK,
  'fx-range': RANGE_CHECK,
  'snapshot-movers': SNAPSHOT_CHECK,
  'snapshot-tickers': SNAPSHOT_CHECK,
  'ticker-search': {
    parseRows: parseListings,
    fields: { symbol: 'ticker', name: 'name', cik: 'cik', exchange: 'primary_exchange' },
  },
  'ticker-details': {
    parseRows: (sample) => [parseProfile(sample)],
    fields: {
      symbol: 'ticker',
      cik: 'cik',
      list_date: 'list_date',
      class_share_count: 'share_class_shares_outstanding',
      total_share_count: 'weighted_shares_outstanding',
    },
  },
  splits: {
    parseRows: parseSplits,
    fields: {
      symbol: 'ticker',
      execution_date: 'execution_date',
      split_from: 'split_from',
      split_to: 'split_to',
    },
  },
  dividends: {
    parseRows: parseDividends,
    fields: {
      symbol: 'ticker',
      ex_dividend_date: 'ex_dividend_date',
      amount: 'split_adjusted_cash_amount',
    },
  },
  news: {
    parseRows: parseHeadlines,
    fields: { title: 'title', publisher: 'publisher.name', url: 'article_url' },
  },
  'treasury-yields': {
    parseRows: parseTreasuryYields,
    fields: { date: 'date', one_year_pct: 'yield_1_year', ten_year_pct: 'yield_10_year' },
  },
  inflation: {
    parseRows: parseInflation,
    fields: { date: 'date', annual_pct: 'cpi_year_over_year' },
  },
  'market-status': {
    parseRows: (sample) => [{ isOpen: parseIsMarketOpen(sample) }],
    getSampleRows: (sample) => [{ isOpen: get(sample, 'exchanges.nyse') === 'open' }],
    fields: { isOpen: 'isOpen' },
  },
  'market-holidays': {
    parseRows: parseHolidays,
    getSampleRows: (sample) => [sample].flat().filter((row) => get(row, 'exchange') === 'NYSE'),
    fields: { date: 'date', name: 'name' },
  },
};

export async function evaluateMarketData(dataDirectory: string): Promise<Score[]> {
  return ['examples', 'fixtures']
    .map((name) => path.join(dataDirectory, 'market-data', name))
    .filter((directory) => existsSync(directory))
    .map((directory) => {
      const samples = readdirSync(directory).flatMap((fileName) => {
        const check = CHECKS[path.basename(fileName, '.json')];
        return check ? { filePath: path.join(directory, fileName), check } : [];
      });
      return {
        name: `published ${path.basename(directory)} parse to the values that they hold`,
        caseCount: samples.length,
        failures: samples.flatMap(({ filePath, check }) => findMismatch(filePath, check) ?? []),
        requiredRatio: 1,
      };
    });
}

function findMismatch(
  filePath: string,
  { parseRows, fields, getSampleRows = listRows }: SampleCheck,
): string | null {
  const sample: unknown = JSON.parse(readFileSync(filePath, 'utf8'));
  const pickValues = (rows: unknown[], paths: string[]) =>
    rows.map((row) => paths.map((fieldPath) => get(row, fieldPath) ?? null));
  const expected = pickValues(getSampleRows(sample), Object.values(fields));
  const received = pickValues(parseRows(sample), Object.keys(fields));
  if (expected.length > 0 && isDeepStrictEqual(received, expected)) return null;
  return `${path.basename(filePath)}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(received)}`;
}

function listRows(sample: unknown, key = 'results'): unknown[] {
  return [get(sample, key) ?? []].flat();
}
