import type { ImportColumns, ImportOptions } from '@keelson/core/api/holdingImport';

import { type Columns, matchColumns } from './columnNames';
import { CsvError } from './csvError';
import { isNumber } from './csvNumbers';
import { type CsvRow, isHeader } from './csvRows';

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 20;
const TRADE_PATTERN = /^(market |limit )?(buy|sell|bought|sold)$/i;

/** One table in a file. A file can hold one for each account, and others that list trades. */
export type Section = {
  headerCells: string[];
  columns: Columns;
  rows: CsvRow[];
};

export function findSections(rows: CsvRow[], options: ImportOptions): Section[] {
  const sections = splitAtHeaders(rows);
  if (options.symbol_column !== undefined) {
    const tables = sections.length > 0 ? sections : [findUnnamedSection(rows)];
    return tables.map((section) => applyChosenColumns(section, options));
  }
  if (sections.length > 0) return sections;
  throw new CsvError(
    'unknown_layout',
    'We couldn’t find the ticker and quantity columns in this file. Choose them yourself.',
  );
}

export function hasTransactions({ columns, rows }: Section): boolean {
  const { transaction, asset_type: typeColumn = -1 } = columns;
  return (
    transaction !== undefined ||
    rows.some(({ cells }) => TRADE_PATTERN.test(cells[typeColumn] ?? ''))
  );
}

/** The first table's columns, for the user to choose from. */
export function describeColumns(rows: CsvRow[]): ImportColumns {
  const section = splitAtHeaders(rows)[0] ?? findUnnamedSection(rows);
  const sampledRows = section.rows.slice(0, SAMPLED_ROW_COUNT).filter(hasNumber);
  const columnCount = Math.max(0, ...sampledRows.map(({ cells }) => cells.length));
  const { symbol, quantity, total_cost, share_cost } = section.columns;
  return {
    columns: Array.from({ length: columnCount }, (_, index) => ({
      index,
      name: section.headerCells[index] || `Column ${index + 1}`,
      samples: sampledRows.flatMap(({ cells }) => cells[index] || []).slice(0, SAMPLE_COUNT),
    })).filter(({ samples }) => samples.length > 0),
    recognized: {
      symbol_column: symbol,
      quantity_column: quantity,
      cost_column: total_cost ?? share_cost,
      cost_type: total_cost === undefined ? 'per_share' : 'total',
    },
  };
}

export function countFilledCells({ cells }: CsvRow): number {
  return cells.filter(Boolean).length;
}

function splitAtHeaders(rows: CsvRow[]): Section[] {
  const sections: Section[] = [];
  for (const row of rows) {
    const columns = matchColumns(row.cells);
    const currentRows = sections.at(-1)?.rows ?? [];
    if (!isHeader(columns) || hasQuantity(row, sections.at(-1))) {
      currentRows.push(row);
      continue;
    }
    const previousRow = currentRows.at(-1);
    const isBelowTitle = previousRow !== undefined && countFilledCells(previousRow) === 1;
    if (isBelowTitle) currentRows.pop();
    sections.push({ headerCells: row.cells, columns, rows: [] });
  }
  return sections;
}

/** Tells a data row whose cells happen to be column names, such as `Stock` and `Shares`. */
function hasQuantity({ cells }: CsvRow, section: Section | undefined): boolean {
  return isNumber(cells[section?.columns.quantity ?? -1] ?? '');
}

/** With no known header, the table starts at the first row that has a number beside other cells. */
function findUnnamedSection(rows: CsvRow[]): Section {
  const startIndex = rows.findIndex((row) => countFilledCells(row) > 1 && hasNumber(row));
  if (startIndex === -1) {
    throw new CsvError('no_table', 'We couldn’t find a table of holdings in this file.');
  }
  const header = rows[startIndex - 1];
  const headerCells = header && countFilledCells(header) > 1 ? header.cells : [];
  return { headerCells, columns: matchColumns(headerCells), rows: rows.slice(startIndex) };
}

function applyChosenColumns(section: Section, options: ImportOptions): Section {
  const isTotalCost = options.cost_type === 'total';
  const columns: Columns = {
    ...section.columns,
    symbol: options.symbol_column,
    quantity: options.quantity_column,
    total_cost: isTotalCost ? options.cost_column : undefined,
    share_cost: isTotalCost ? undefined : options.cost_column,
  };
  return { ...section, columns };
}

function hasNumber({ cells }: CsvRow): boolean {
  return cells.some(isNumber);
}
