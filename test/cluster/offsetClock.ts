import type { Clock } from '@keelson/server/clock';

type OffsetClock = Clock & { offsetMs: number };

/** A running clock. Processes with the same `offsetMs` agree on the time. */
export function createOffsetClock(offsetMs: number): OffsetClock {
  const clock = { offsetMs, now: () => new Date(Date.now() + clock.offsetMs) };
  return clock;
}
