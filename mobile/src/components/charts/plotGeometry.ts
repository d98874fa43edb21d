export type ChartValues = readonly (number | null)[];
export type ValueDomain = [min: number, max: number];
export type PlotScale = { getX: (index: number) => number; getY: (value: number) => number };

/** The range of `values`, widened when they are all equal so that a flat line is centred. */
export function getValueDomain(values: ChartValues): ValueDomain {
  const numbers = values.filter((value) => value !== null);
  if (numbers.length === 0) return [0, 1];
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  return min === max ? [min - 1, max + 1] : [min, max];
}

/** Spaces `pointCount` points evenly over `width`, and maps `domain` onto `height`. */
export function createPlotScale(
  pointCount: number,
  [min, max]: ValueDomain,
  width: number,
  height: number,
): PlotScale {
  return {
    getX: (index) => (pointCount > 1 ? (index / (pointCount - 1)) * width : width),
    getY: (value) => height - ((value - min) / (max - min)) * height,
  };
}

/** The SVG `x,y` pair of each value that is not null. */
export function projectPoints(values: ChartValues, scale: PlotScale): string[] {
  return values.flatMap((value, index) =>
    value === null ? [] : `${scale.getX(index).toFixed(1)},${scale.getY(value).toFixed(1)}`,
  );
}

export function clampIndex(index: number, itemCount: number): number {
  return Math.max(0, Math.min(index, itemCount - 1));
}
