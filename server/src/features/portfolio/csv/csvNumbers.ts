import { type DecimalSeparator, parseNumberStrictly } from '@keelson/core/formatting/typedNumber';
import { Decimal } from '@keelson/core/math/decimal';
import { once } from 'es-toolkit';

import { removeCurrency } from './csvCurrencies';
import { CsvError } from './csvError';
import type { CsvRow, CsvTable } from './csvRows';

const MAX_NUMBER_LENGTH = 50;
const MAX_SAMPLE_COUNT = 500;

/** Returns the cell as a decimal string, or null if it is not a number. */
export type NumberReader = (row: CsvRow, columnIndex: number | undefined) => string | null;

/**
 * `1,200` and `15.250` are valid with either decimal separator. The other numbers in the column
 * decide, then those in the file. With no evidence, only a comma-delimited file is taken as US.
 */
export function createNumberReader(
  { rows, delimiter }: CsvTable,
  chosenSeparator: DecimalSeparator | undefined,
): NumberReader {
  const separatorsByColumn = new Map<number, DecimalSeparator | undefined>();
  const inferFileSeparator = once(() => inferSeparator(rows.flatMap(({ cells }) => cells)));

  function findSeparator(columnIndex: number): DecimalSeparator | undefined {
    const separator =
      chosenSeparator ??
      separatorsByColumn.get(columnIndex) ??
      inferSeparator(rows.map(({ cells }) => cells[columnIndex] ?? '')) ??
      inferFileSeparator() ??
      (delimiter === ',' ? '.' : undefined);
    separatorsByColumn.set(columnIndex, separator);
    return separator;
  }

  return ({ lineNumber, cells }, columnIndex) => {
    if (columnIndex === undefined) return null;
    const cell = cells[columnIndex] ?? '';
    const readings = { '.': parseCell(cell, '.'), ',': parseCell(cell, ',') };
    const isAmbiguous = readings['.'] && readings[','] && readings['.'] !== readings[','];
    if (!isAmbiguous) return readings['.'] ?? readings[','];
    const separator = findSeparator(columnIndex);
    if (separator) return readings[separator];
    throw new CsvError(
      'ambiguous_number',
      `On line ${lineNumber}, ${cell} could mean ${readings['.']} or ${readings[',']}. ` +
        'Choose how this file writes numbers.',
    );
  };
}

export function isNumber(cell: string): boolean {
  return (parseCell(cell, '.') ?? parseCell(cell, ',')) !== null;
}

function inferSeparator(cells: string[]): DecimalSeparator | undefined {
  let pointMajority = 0;
  for (const cell of cells.filter((text) => /[.,]\d/.test(text)).slice(0, MAX_SAMPLE_COUNT)) {
    if (parseCell(cell, '.') !== null) pointMajority += 1;
    if (parseCell(cell, ',') !== null) pointMajority -= 1;
  }
  if (pointMajority === 0) return undefined;
  return pointMajority > 0 ? '.' : ',';
}

/** Also reads what spreadsheets write: `(5)` for −5, and `1E-06`. */
function parseCell(cell: string, separator: DecimalSeparator): string | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = removeCurrency(cell).replace(/^\((.*)\)$/, '-$1');
  const [, mantissaText = text, exponent = '0'] = /^(.*\d)e([+-]?\d{1,2})$/i.exec(text) ?? [];
  const mantissa = parseNumberStrictly(mantissaText, separator);
  return mantissa === null ? null : new Decimal(`${mantissa}e${exponent}`).toFixed();
}
