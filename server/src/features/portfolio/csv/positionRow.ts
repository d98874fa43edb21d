import type { SkipReason } from '@keelson/core/api/holdingImport';
import {
  costInputSchema,
  MAX_NOTE_LENGTH,
  QUANTITY_DECIMAL_PLACES,
  quantityInputSchema,
} from '@keelson/core/api/holdings';
import { Decimal } from '@keelson/core/math/decimal';
import { CURRENCY_CODES } from '@keelson/core/portfolio/currencies';
import { type Lot, roundAmount, UNKNOWN_COST } from '@keelson/core/portfolio/lots';

import type { ColumnRole } from './columnNames';
import { findAmountCurrency, findSignCurrency } from './csvCurrencies';
import type { NumberReader } from './csvNumbers';
import type { CsvRow } from './csvRows';
import { countFilledCells, type Section } from './csvSections';
import { unescapeFormula } from './holdingsExport';

const MISSING_VALUE_PATTERN = /^([-–—?]*|#?n\/?a|nan|none|null|unknown|incomplete|not available)$/i;
/** Excel's accounting format writes 0 as `$ -` or `- €`. */
const ACCOUNTING_ZERO_PATTERN = /^([$€£]\s*-|-\s*[$€£])$/;

/** Rows that are not a stock or ETF, by their symbol or by the broker's asset type. */
const NON_POSITION_PATTERNS: { reason: SkipReason; label: RegExp; assetType?: RegExp }[] = [
  { reason: 'total', label: /^((account|positions|grand|portfolio) )?(sub)?totals?\b/i },
  { reason: 'pending_activity', label: /^pending activity/i },
  { reason: 'cash', label: /\*\*$|^cash\W|^[A-Z]{3}XX$/i, assetType: /money market/i },
  {
    reason: 'option',
    label: /^-?[A-Z]+ *\d{6}[CP][\d.]+$|\d.* (call|put|[CP])$/i,
    assetType: /^options?$/i,
  },
  { reason: 'fixed_income', label: /^\d{3}[A-Z\d]{5}\d$| CD /i },
];

export type PositionRow = Lot & { lineNumber: number; symbol: string; note: string };

type RowContext = {
  section: Section;
  readNumber: NumberReader;
  defaultCurrency: string;
};

export function getRowLabel(row: CsvRow, section: Section): string {
  // In a data row, a cell with digits may be an account number.
  const isTextLine = countFilledCells(row) === 1;
  const firstText = row.cells.find((cell) => cell && (isTextLine || !/\d/.test(cell)));
  const label = getCell(row, section, 'symbol') || getCell(row, section, 'name') || firstText;
  return truncateText(label ?? '', 80);
}

export function readPosition(row: CsvRow, context: RowContext): PositionRow | SkipReason {
  const { section, readNumber } = context;
  const reason = findNonPositionReason(row, context);
  if (reason) return reason;

  const exactQuantity = new Decimal(readNumber(row, section.columns.quantity) ?? 0);
  if (exactQuantity.lt(0)) return 'short_position';
  const quantity = quantityInputSchema.safeParse(exactQuantity.toFixed(QUANTITY_DECIMAL_PLACES));
  if (!quantity.success) return 'invalid_quantity';
  const cost = costInputSchema.safeParse(readShareCost(row, context, exactQuantity));
  if (!cost.success) return 'invalid_cost';
  const currency = readCurrency(row, context);
  if (!CURRENCY_CODES.includes(currency)) return 'unsupported_currency';

  return {
    lineNumber: row.lineNumber,
    // Spreadsheet price formulas take a symbol with its exchange: NASDAQ:AAPL.
    symbol: getRowLabel(row, section)
      .normalize('NFKC')
      .replace(/^((NASDAQ|NYSE\w*|AMEX|BATS):|\$)/i, ''),
    quantity: quantity.data,
    avg_cost: cost.data,
    currency,
    note: truncateText(unescapeFormula(getCell(row, section, 'note')), MAX_NOTE_LENGTH),
  };
}

function findNonPositionReason(row: CsvRow, context: RowContext): SkipReason | undefined {
  const { section } = context;
  const symbol = getCell(row, section, 'symbol');
  const label = getRowLabel(row, section);
  const assetType = getCell(row, section, 'asset_type');
  const match = NON_POSITION_PATTERNS.find(
    (patterns) => patterns.label.test(label) || patterns.assetType?.test(assetType),
  );
  if (countFilledCells(row) === 1 && (!symbol || symbol.includes(' '))) return 'footer';
  if (match) return match.reason;
  if (!symbol) return 'missing_symbol';
  if (isCashBalance(row, context)) return 'cash';
  // An unquoted `1,200` shifts the cells after it into the wrong columns.
  const columnCount = section.headerCells.length;
  if (columnCount > 0 && row.cells.slice(columnCount).some(Boolean)) return 'extra_fields';
  return undefined;
}

/** CASH is also a real ticker, whose row has a price or a cost other than 1. */
function isCashBalance(row: CsvRow, { section, readNumber }: RowContext): boolean {
  if (getCell(row, section, 'symbol').toUpperCase() !== 'CASH') return false;
  const { price, share_cost } = section.columns;
  const unitValue = readNumber(row, price) ?? readNumber(row, share_cost) ?? '1';
  return Number(unitValue) <= 1;
}

/** A total is preferred, since brokers round the cost per share. Null if the cost is unreadable. */
function readShareCost(
  row: CsvRow,
  { section, readNumber }: RowContext,
  quantity: Decimal,
): string | null {
  const totalCost = readNumber(row, section.columns.total_cost);
  const shareCost = readNumber(row, section.columns.share_cost);
  if (totalCost === UNKNOWN_COST) return shareCost ?? UNKNOWN_COST;
  if (totalCost !== null) return roundAmount(new Decimal(totalCost).div(quantity));
  const isMissing = listCostCells(row.cells, section).every(
    (cell) => MISSING_VALUE_PATTERN.test(cell) || ACCOUNTING_ZERO_PATTERN.test(cell),
  );
  return isMissing ? UNKNOWN_COST : shareCost;
}

function readCurrency(row: CsvRow, { section, defaultCurrency }: RowContext): string {
  const stated = getCell(row, section, 'currency');
  // GBp means pence, which must not be read as pounds.
  if (stated === 'GBp') return stated;
  if (!MISSING_VALUE_PATTERN.test(stated) && stated !== '$') {
    return findAmountCurrency(stated) ?? stated.toUpperCase();
  }
  const costHeaders = listCostCells(section.headerCells, section);
  const headerWords = costHeaders.flatMap((header) => header.toUpperCase().split(/[^A-Z]+/));
  return (
    listCostCells(row.cells, section).map(findAmountCurrency).find(Boolean) ??
    headerWords.find((word) => CURRENCY_CODES.includes(word)) ??
    findSignCurrency(costHeaders.join(' ')) ??
    defaultCurrency
  );
}

function listCostCells(cells: string[], { columns }: Section): string[] {
  return [columns.total_cost, columns.share_cost].map((index) => cells[index ?? -1] ?? '');
}

function getCell({ cells }: CsvRow, { columns }: Section, role: ColumnRole): string {
  return cells[columns[role] ?? -1] ?? '';
}

/** Never ends in half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
