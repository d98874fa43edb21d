import type { ImportOptions, SkippedRow } from '@keelson/core/api/holdingImport';

import { resolveCostColumn } from './costColumn';
import { CsvError } from './csvError';
import { createNumberReader } from './csvNumbers';
import { parseCsv } from './csvRows';
import { findSections, hasTransactions } from './csvSections';
import { getRowLabel, type PositionRow, readPosition } from './positionRow';

export type PositionsFile = { positions: PositionRow[]; skippedRows: SkippedRow[] };

/** Reads one position for each line. Symbols are as the file spells them. */
export function readPositionsFile(fileText: string, options: ImportOptions): PositionsFile {
  const table = parseCsv(fileText);
  const sections = findSections(table.rows, options);
  if (sections.every(hasTransactions)) {
    throw new CsvError(
      'transaction_history',
      'This file is a transaction history, not a list of what you own now. ' +
        'Export your broker’s Positions or Holdings page instead.',
    );
  }
  if (sections.every(({ rows }) => rows.length === 0)) {
    throw new CsvError('no_rows', 'This file has column names but no holdings under them.');
  }

  const readNumber = createNumberReader(table, options.decimal_separator);
  const file: PositionsFile = { positions: [], skippedRows: [] };
  const hasChosenColumns = options.symbol_column !== undefined;
  for (const foundSection of sections) {
    const section = hasChosenColumns ? foundSection : resolveCostColumn(foundSection, readNumber);
    const context = { section, readNumber, defaultCurrency: options.currency ?? 'USD' };
    const isTransactionSection = hasTransactions(section);
    for (const row of section.rows) {
      const result = isTransactionSection ? 'transaction_section' : readPosition(row, context);
      if (typeof result === 'string') {
        const label = getRowLabel(row, section);
        file.skippedRows.push({ line_number: row.lineNumber, label, reason: result });
      } else {
        file.positions.push(result);
      }
    }
  }
  return file;
}
