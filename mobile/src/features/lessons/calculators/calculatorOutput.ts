import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';

/** A calculator's figures at one point in time. `amounts` has one value for each series. */
export type CalculatorReading = { headline: string; caption: string; amounts: number[] };

export type CalculatorOutput = {
  result: CalculatorReading;
  isWarning?: boolean;
  series: { label: string; color: string }[];
  /** A bar's reading replaces `result` while it is scrubbed. */
  bars: (CalculatorReading & { label: string })[];
  assumptions: string;
};

const MAX_STEP_COUNT = 7;
const STEP_MONTH_COUNTS = [1, 2, 3, 6, 12, 24, 36, 48, 60, 120];
const LARGEST_STEP_MONTH_COUNT = 240;

/** Bars at round intervals, the last one at `totalMonthCount`. */
export function createTimelineBars(
  totalMonthCount: number,
  getReading: (monthCount: number) => CalculatorReading,
  { includesStart = false } = {},
): CalculatorOutput['bars'] {
  const step = selectStep(totalMonthCount);
  const stepCount = Math.round(totalMonthCount / step);
  const monthCounts = Array.from({ length: stepCount }, (_, index) =>
    index === stepCount - 1 ? totalMonthCount : (index + 1) * step,
  );
  return (includesStart ? [0, ...monthCounts] : monthCounts).map((monthCount) => ({
    ...getReading(monthCount),
    label: formatBarLabel(monthCount, step),
  }));
}

/** Of the two smallest steps that fit, prefers one that divides `totalMonthCount` evenly. */
function selectStep(totalMonthCount: number): number {
  const steps = STEP_MONTH_COUNTS.filter((step) => totalMonthCount / step <= MAX_STEP_COUNT).slice(
    0,
    2,
  );
  return steps.find((step) => totalMonthCount % step === 0) ?? steps[0] ?? LARGEST_STEP_MONTH_COUNT;
}

function formatBarLabel(monthCount: number, step: number): string {
  if (monthCount === 0) return 'Now';
  if (step < MONTHS_PER_YEAR) return `${monthCount}m`;
  return `${Number((monthCount / MONTHS_PER_YEAR).toFixed(1))}y`;
}
