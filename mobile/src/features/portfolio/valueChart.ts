import type {
  ReturnPoint,
  ValueHistory,
  ValuePoint,
  ValueRange,
} from '@keelson/core/api/portfolio';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatUsd } from '@keelson/core/formatting/numbers';

import type { LineSeries } from '@/components/charts/LinePlot';
import { colors } from '@/theme/tokens';

/** An estimated point has no return. */
export type ChartPoint = ValuePoint | ReturnPoint;

const RANGE_NAMES: Record<ValueRange, string> = {
  '1W': 'Past week',
  '1M': 'Past month',
  '1Y': 'Past year',
  All: 'All time',
};

export function listChartPoints(history: ValueHistory): ChartPoint[] {
  return [...history.estimated_points, ...history.points];
}

export function hasReturn(point: ChartPoint): point is ReturnPoint {
  return 'return_pct' in point;
}

export function buildChartSeries(history: ValueHistory): LineSeries[] {
  const values = listChartPoints(history).map(({ value }) => value);
  const firstRecordedIndex = history.estimated_points.length;
  const recorded: LineSeries = {
    values: values.map((value, index) => (index >= firstRecordedIndex ? value : null)),
    color: (history.points.at(-1)?.return_pct ?? 0) < 0 ? colors.loss : colors.gain,
  };
  if (firstRecordedIndex === 0) return [recorded];
  // An earlier snapshot may have had other holdings, and joining it would draw a false jump.
  const estimatedCount = firstRecordedIndex + (history.points.length === 1 ? 1 : 0);
  const estimated: LineSeries = {
    values: values.map((value, index) => (index < estimatedCount ? value : null)),
    color: colors.textSecondary,
    variant: 'dashed',
  };
  return [estimated, recorded];
}

/** The period that the return covers, which is shorter than the range for a new portfolio. */
export function describeReturnPeriod({ range, points, estimated_points }: ValueHistory): string {
  const [first] = points;
  if (!first || estimated_points.length === 0) return RANGE_NAMES[range];
  return `Since ${formatCalendarDate(first.date, 'monthDay')}`;
}

export function summarizeChart(history: ValueHistory): string {
  const points = listChartPoints(history);
  const descriptions = [...points.slice(0, 1), ...points.slice(-1)].map(
    ({ date, value }) => `${formatUsd(value)} on ${formatCalendarDate(date, 'monthDayYear')}`,
  );
  return `Portfolio value, from ${descriptions.join(' to ')}`;
}
