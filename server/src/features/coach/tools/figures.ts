import type { Figure } from './tool';

export type FigureEntry = readonly [
  label: string,
  unit: Figure['unit'],
  value: string | number | null,
];

/** Leaves out the entries whose value is unknown. */
export function createFigures(subject: string, entries: readonly FigureEntry[]): Figure[] {
  return entries.flatMap(([label, unit, value]) =>
    value === null ? [] : [{ subject, label, unit, value: Number(value) }],
  );
}

/** Like `createFigures`, for `values` of one unit by label. */
export function listFigures(
  subject: string,
  unit: Figure['unit'],
  values: Record<string, number | string | null | undefined>,
): Figure[] {
  return createFigures(
    subject,
    Object.entries(values).map(([label, value]) => [label, unit, value ?? null]),
  );
}
