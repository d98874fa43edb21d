import type { ReturnPoint } from '../api/portfolio';
import type { Period } from '../market/performance';
import { findDateIndex } from '../market/priceHistory';

/** The part of `points` inside `period`, rebased to start at zero; null unless they span it. */
export function sliceReturnPoints(
  points: readonly ReturnPoint[],
  { baseDate, endDate }: Period,
): ReturnPoint[] | null {
  const baseIndex = findDateIndex(
    points.map(({ date }) => date),
    baseDate,
  );
  const base = points[baseIndex];
  if (!base) return null;
  return points
    .slice(baseIndex)
    .filter(({ date }) => endDate === null || date <= endDate)
    .map((point) => ({
      ...point,
      gain: point.gain - base.gain,
      return_pct: rebaseReturnPct(point.return_pct, base.return_pct),
      benchmark_return_pct:
        point.benchmark_return_pct === null || base.benchmark_return_pct === null
          ? null
          : rebaseReturnPct(point.benchmark_return_pct, base.benchmark_return_pct),
    }));
}

function rebaseReturnPct(returnPct: number, baseReturnPct: number): number {
  return 100 * ((100 + returnPct) / (100 + baseReturnPct) - 1);
}
