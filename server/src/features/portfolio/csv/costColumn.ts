import { sumBy } from 'es-toolkit';

import { normalizeColumnName } from './columnNames';
import type { NumberReader } from './csvNumbers';
import type { Section } from './csvSections';

/**
 * A column named just `Cost` is read as the cost per share, unless the section also has market
 * prices and its amounts are nearer to quantity × price than to the price.
 */
export function resolveCostColumn(section: Section, readNumber: NumberReader): Section {
  const { share_cost, total_cost, quantity, price } = section.columns;
  const isAmbiguous = normalizeColumnName(section.headerCells[share_cost ?? -1] ?? '') === 'cost';
  if (!isAmbiguous || total_cost !== undefined || price === undefined) return section;

  const samples = section.rows
    .map((row) => ({
      cost: Number(readNumber(row, share_cost)),
      quantity: Number(readNumber(row, quantity)),
      price: Number(readNumber(row, price)),
    }))
    .filter((sample) => Object.values(sample).every((amount) => amount > 0));
  const perShareError = sumBy(samples, (row) => calculateLogDistance(row.cost, row.price));
  const totalError = sumBy(samples, (row) =>
    calculateLogDistance(row.cost, row.quantity * row.price),
  );
  if (totalError >= perShareError) return section;
  return {
    ...section,
    columns: { ...section.columns, total_cost: share_cost, share_cost: undefined },
  };
}

function calculateLogDistance(first: number, second: number): number {
  return Math.abs(Math.log(first / second));
}
