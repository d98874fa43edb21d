import type { PricedHolding } from '@keelson/core/api/portfolio';
import { hasKnownCost } from '@keelson/core/portfolio/lots';
import Papa from 'papaparse';

const EXPORT_COLUMNS = [
  'Symbol',
  'Name',
  'Quantity',
  'Average Cost',
  'Cost Currency',
  'Price (USD)',
  'Value (USD)',
  'Note',
];

// Text that already starts with apostrophes gets one more, so that the escape is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function formatHoldingsCsv(holdings: PricedHolding[]): string {
  const rows = holdings.map((holding) => [
    holding.symbol,
    holding.name,
    holding.quantity,
    hasKnownCost(holding) ? holding.avg_cost : '',
    holding.currency,
    holding.price,
    holding.value,
    holding.note,
  ]);
  return `${Papa.unparse([EXPORT_COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
