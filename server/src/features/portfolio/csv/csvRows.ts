import { formatDecimal } from '@keelson/core/formatting/numbers';
import { maxBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';

import { type Columns, matchColumns } from './columnNames';
import { CsvError, NotCsvTextError } from './csvError';

// The comma is last so that it loses a tie, which decimal commas cause.
const DELIMITERS = ['\t', ';', '|', ','];
const DETECTION_LENGTH = 20_000;
const MAX_LINE_COUNT = 20_000;
const MAX_COLUMN_COUNT = 200;
const MAX_CELL_LENGTH = 500;

export type CsvRow = { lineNumber: number; cells: string[] };
export type CsvTable = { rows: CsvRow[]; delimiter: string };

/** Rejects invalid UTF-8, since a lost currency sign would turn a cost into US dollars. */
export function decodeCsv(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new NotCsvTextError();
  }
}

/** The rows that are not blank, with trimmed cells. */
export function parseCsv(fileText: string): CsvTable {
  if (fileText.includes('\0')) throw new NotCsvTextError();
  const text = fileText.replace(/\r{1,2}\n|\r/g, '\n').trimEnd();
  if (countLineBreaks(text) >= MAX_LINE_COUNT) {
    const limit = formatDecimal(MAX_LINE_COUNT);
    throw new CsvError('too_many_lines', `This file is too long. The limit is ${limit} lines.`);
  }

  const delimiter = detectDelimiter(text.slice(0, DETECTION_LENGTH));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const unclosedQuote = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosedQuote) {
    const lineNumber = countLineBreaks(text.slice(0, unclosedQuote.index)) + 1;
    throw new CsvError(
      'unclosed_quote',
      `Line ${lineNumber} has a quote (") that is never closed.`,
    );
  }
  const rows = numberRows(data).filter(({ cells }) => cells.some(Boolean));
  if (rows.length === 0) throw new CsvError('empty_file', 'This file is empty.');
  return { rows, delimiter };
}

export function isHeader({ symbol, quantity }: Columns): boolean {
  return symbol !== undefined && quantity !== undefined;
}

/** Papa Parse's own guess assumes one table, so titles and footers mislead it. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter }).data,
  }));
  const best =
    candidates.find(({ rows }) => rows.some((cells) => isHeader(matchColumns(cells)))) ??
    maxBy(candidates, ({ rows }) => sumBy(rows, (cells) => Number(cells.length > 1)));
  return best?.delimiter ?? ',';
}

function numberRows(data: string[][]): CsvRow[] {
  let nextLineNumber = 1;
  return data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += 1 + sumBy(cells, countLineBreaks);
    return { lineNumber, cells: cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell) };
  });
}

/** Spreadsheets write `="00123"` to keep a cell as text. */
function cleanCell(cell: string): string {
  return cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/^="(.*)"$/, '$1');
}

function countLineBreaks(text: string): number {
  return text.match(/\n/g)?.length ?? 0;
}
