import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';

import { edgarRateLimit } from '../../database/schema/filings';
import type { Runtime } from '../../dependencies';
import { FilingsAccessError } from './filingsProvider';

/** The SEC lifts a block after ten minutes under its limit. */
export const THROTTLE_PAUSE_MS = 10 * MINUTE_MS;
const MAX_QUEUED_REQUEST_COUNT = 100;

export type EdgarRateLimiter = {
  /** Resolves when the caller may send one request. Rejects during a pause. */
  acquirePermit: () => Promise<void>;
  pauseRequests: () => Promise<void>;
};

/** Keeps its state in PostgreSQL, since the SEC counts the requests of all our processes together. */
export function createEdgarRateLimiter(
  requestIntervalMs: number,
  { database, clock }: Pick<Runtime, 'database' | 'clock'>,
): EdgarRateLimiter {
  const interval = sql`make_interval(secs => ${requestIntervalMs / 1000})`;
  const { next_request_at } = edgarRateLimit;

  async function assertNotPaused(): Promise<void> {
    const [state] = await database.system.select().from(edgarRateLimit);
    if (state?.paused_until && state.paused_until > clock.now()) {
      throw new FilingsAccessError(
        `EDGAR requests are paused until ${state.paused_until.toISOString()} after a throttle reply`,
      );
    }
  }

  /** Returns the wait in milliseconds. The database's clock is the one that all processes share. */
  async function reserveSendTime(): Promise<number> {
    const [reservation] = await database.system
      .insert(edgarRateLimit)
      .values({ next_request_at: sql`clock_timestamp() + ${interval}` })
      .onConflictDoUpdate({
        target: edgarRateLimit.id,
        set: {
          next_request_at: sql`greatest(${next_request_at}, clock_timestamp()) + ${interval}`,
        },
        setWhere: sql`${next_request_at} <= clock_timestamp() + ${MAX_QUEUED_REQUEST_COUNT} * ${interval}`,
      })
      .returning({
        waitSeconds:
          sql`extract(epoch from ${next_request_at} - ${interval} - clock_timestamp())`.mapWith(
            Number,
          ),
      });
    if (!reservation) {
      throw new FilingsAccessError(`${MAX_QUEUED_REQUEST_COUNT} EDGAR requests are already queued`);
    }
    return 1000 * reservation.waitSeconds;
  }

  return {
    async acquirePermit() {
      await assertNotPaused();
      const waitMs = await reserveSendTime();
      if (waitMs <= 0) return;
      await delay(waitMs);
      await assertNotPaused();
    },

    async pauseRequests() {
      const paused_until = new Date(clock.now().getTime() + THROTTLE_PAUSE_MS);
      await database.system.update(edgarRateLimit).set({ paused_until });
    },
  };
}
