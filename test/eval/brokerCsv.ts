import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ImportPreview } from '@keelson/core/api/holdingImport';
import { Decimal, sumDecimals } from '@keelson/core/math/decimal';
import { groupBy } from 'es-toolkit';
import Papa from 'papaparse';

import { startTestServer } from '../support/testServer';
import type { Score } from './score';

type ExpectedRow = { symbol: string; quantity: string; avg_cost: string | null };
type ExpectedFile =
  { rows: ExpectedRow[]; skipped_rows: ImportPreview['skipped_rows'] } | { error: string };

type Variant = { rewrite: (text: string) => string; addedLineCount?: number };

const VARIANTS: Record<string, Variant> = {
  'as exported': { rewrite: (text) => text },
  'with semicolons': { rewrite: (text) => rewriteWithSemicolons(text, (cell) => cell) },
  'with decimal commas': { rewrite: (text) => rewriteWithSemicolons(text, swapSeparators) },
  'with a byte-order mark': { rewrite: (text) => `\uFEFF${text.trimStart()}` },
  'in lower case': { rewrite: (text) => text.toLowerCase() },
  'in upper case': { rewrite: (text) => text.toUpperCase() },
  'with title and empty rows': {
    rewrite: (text) => `My positions,,\n,,\n${text.trimStart()}\n,,\n`,
    addedLineCount: 2,
  },
};

export async function evaluateBrokerCsv(dataDirectory: string): Promise<Score[]> {
  const readDataFile = (name: string) =>
    readFile(path.join(dataDirectory, 'broker-csv', name), 'utf8');
  const files = Object.entries<ExpectedFile>(JSON.parse(await readDataFile('expected.json')).files);
  const server = await startTestServer();
  try {
    const user = await server.createUser();
    const scores: Score[] = [];
    for (const [variantName, { rewrite, addedLineCount = 0 }] of Object.entries(VARIANTS)) {
      const failures: string[] = [];
      for (const [fileName, expectedFile] of files) {
        const text = rewrite(await readDataFile(fileName));
        const { body } = await user.post('/holdings/import/preview', text, {
          'content-type': 'text/csv',
        });
        const actual = body.code ?? summarizeResult(body.rows, body.skipped_rows, 0);
        const expected = summarizeExpected(expectedFile, addedLineCount);
        if (actual !== expected) failures.push(`${fileName}: expected ${expected}, got ${actual}`);
      }
      scores.push({
        name: `files ${variantName}`,
        caseCount: files.length,
        failures,
        requiredRatio: 1,
      });
    }
    return scores;
  } finally {
    await server.stop();
  }
}

function summarizeExpected(expectedFile: ExpectedFile, addedLineCount: number): string {
  if ('error' in expectedFile) return 'transaction_history';
  const rows = Object.values(groupBy(expectedFile.rows, ({ symbol }) => symbol)).map(mergeAccounts);
  return summarizeResult(rows, expectedFile.skipped_rows, addedLineCount);
}

/** Independent of the product's merge, which is what the suite checks. */
function mergeAccounts(rows: ExpectedRow[]): ExpectedRow {
  const quantity = sumDecimals(rows.map((row) => row.quantity));
  const cost = sumDecimals(rows.map((row) => new Decimal(row.quantity).times(row.avg_cost ?? 0)));
  return {
    symbol: rows[0]?.symbol ?? '',
    quantity: quantity.toFixed(),
    avg_cost: rows.every((row) => row.avg_cost) ? cost.div(quantity).toFixed() : null,
  };
}

function summarizeResult(
  rows: ExpectedRow[],
  skippedRows: ImportPreview['skipped_rows'],
  lineOffset: number,
): string {
  const formatAmount = (amount: string | null) => new Decimal(amount ?? 0).toFixed(6);
  return [
    ...rows.map(
      (row) => `${row.symbol} ${formatAmount(row.quantity)} at ${formatAmount(row.avg_cost)}`,
    ),
    ...skippedRows.map((row) => `line ${row.line_number + lineOffset} ${row.reason}`),
  ].join('; ');
}

function rewriteWithSemicolons(text: string, rewriteCell: (cell: string) => string): string {
  const rows = Papa.parse<string[]>(text, { delimiter: ',' }).data;
  return rows.map((cells) => Papa.unparse([cells.map(rewriteCell)], { delimiter: ';' })).join('\n');
}

function swapSeparators(cell: string): string {
  if (!/^[-+$\d.,%]+$/.test(cell)) return cell;
  return cell.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}
