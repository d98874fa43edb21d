import type { Clock } from '@keelson/server/clock';

/** Friday 8 January 2027, 11:40 in New York: the market is open. */
export const DEFAULT_TEST_TIME = '2027-01-08T16:40:00.000Z';

type FakeClock = Clock & {
  setTime: (timestamp: string) => void;
  advanceTime: (durationMs: number) => void;
};

/** A clock that moves only when told to. */
export function createFakeClock(initialTime = DEFAULT_TEST_TIME): FakeClock {
  let timeMs = Date.parse(initialTime);
  return {
    now: () => new Date(timeMs),
    setTime(timestamp) {
      timeMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
