import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `isSatisfied` in real time. `timeoutMs` only ends a hung test, so it is generous. */
export async function waitUntil(isSatisfied: () => boolean, timeoutMs = 30_000): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!isSatisfied()) {
    if (performance.now() > deadlineMs) throw new Error(`still false after ${timeoutMs} ms: ${isSatisfied}`);
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}
