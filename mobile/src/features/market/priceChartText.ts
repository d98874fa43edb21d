import type { PricePoint } from '@keelson/core/api/ticker';
import type { DateStyle } from '@keelson/core/formatting/dates';
import { downsampleSeries } from '@keelson/core/market/performance';
import { countDaysBetween } from '@keelson/core/math/calendarDate';
import { Decimal } from '@keelson/core/math/decimal';
import { calculateChangePct } from '@keelson/core/math/percent';

import { formatTime, isTimestamp } from '@/formatting/timeText';

type PointChange = { amount: string; pct: number };

export function getPointChange(start: PricePoint, end: PricePoint): PointChange {
  return {
    amount: new Decimal(end.price).minus(start.price).toFixed(),
    pct: calculateChangePct(start.price, end.price),
  };
}

/** Three labels, as precise as the span of `times` needs. */
export function listAxisLabels(times: readonly string[]): string[] {
  const sessionTimes = times.filter(isTimestamp);
  const labeledTimes = downsampleSeries(sessionTimes.length > 0 ? sessionTimes : times, 3);
  const style = getAxisStyle(countDaysBetween(labeledTimes[0] ?? '', labeledTimes.at(-1) ?? ''));
  return labeledTimes.map((time) => formatTime(time, style));
}

function getAxisStyle(dayCount: number): DateStyle {
  if (dayCount < 1) return 'time';
  return dayCount < 200 ? 'monthDay' : 'monthYear';
}
