export type ChartValues = readonly (number | null)[];
export type ValueDomain = [min: number, max: number];
export type PlotScale = { getX: (index: number) => number; getY: (value: number) => number };

export type PlotLabelLayout = { edge: 'left' | 'right'; side: 'above' | 'below' };

/** In order of preference. */
const LABEL_PLACEMENTS = [
  { edge: 'left', side: 'above' },
  { edge: 'left', side: 'below' },
  { edge: 'right', side: 'above' },
  { edge: 'right', side: 'below' },
] as const satisfies PlotLabelLayout[];
/** At the largest text size, with its margin. */
const MAX_LABEL_HEIGHT = 26;
const MAX_LABEL_WIDTH = 104;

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

/**
 * Places the label of the horizontal line at `lineY` between `minY` and `maxY`, where it covers
 * the fewest of the plotted `values`.
 */
export function findLabelPlacement(
  values: ChartValues,
  scale: PlotScale,
  lineY: number,
  [minY, maxY]: [minY: number, maxY: number],
): PlotLabelLayout {
  const width = scale.getX(values.length - 1);

  function countCoveredValues({ edge, side }: PlotLabelLayout): number {
    return values.filter((value, index) => {
      if (value === null) return false;
      const edgeDistance = edge === 'left' ? scale.getX(index) : width - scale.getX(index);
      const lineDistance = side === 'above' ? lineY - scale.getY(value) : scale.getY(value) - lineY;
      return (
        edgeDistance <= MAX_LABEL_WIDTH && lineDistance >= 0 && lineDistance <= MAX_LABEL_HEIGHT
      );
    }).length;
  }

  const placementsInBounds = LABEL_PLACEMENTS.filter(
    ({ side }) => (side === 'above' ? lineY - minY : maxY - lineY) >= MAX_LABEL_HEIGHT,
  );
  const coveredCounts = placementsInBounds.map(countCoveredValues);
  return (
    placementsInBounds[coveredCounts.indexOf(Math.min(...coveredCounts))] ?? LABEL_PLACEMENTS[0]
  );
}

export function clampIndex(index: number, itemCount: number): number {
  return Math.max(0, Math.min(index, itemCount - 1));
}
