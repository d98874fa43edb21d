import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 30;

/** Polls until `condition` is truthy. The timeout only bounds a failure. */
export async function waitUntil(condition: () => unknown, timeoutMs = 50_000): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`condition is still false after ${timeoutMs} ms: ${condition}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
