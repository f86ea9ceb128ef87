import type { Clock } from '../../../services/clock';
import { createWatchdog } from '../../watchdog';
import type { Freshness } from '../viewerSlice';

/** Time without new media after which it is no longer fresh. */
const STALE_TIMEOUT_MS = 2_000;

interface FreshnessTracker {
  /** Enters `awaited`, and `failed` unless media arrives within the failure timeout. */
  awaitMedia(): void;
  /** Takes the total count of received frames or packets. Only an increase proves fresh media. */
  addSample(count: number): void;
  /** Restarts the failure timeout without claiming that media arrived. */
  postponeFailure(): void;
  /** Reports nothing until the next `awaitMedia`. */
  stop(): void;
}

/** Timers drive the decay, so statistics that stop arriving count as missing media. */
export function createFreshnessTracker(
  clock: Clock,
  failureTimeoutMs: number,
  onChange: (freshness: Freshness) => void,
): FreshnessTracker {
  const staleWatchdog = createWatchdog(clock, () => setFreshness('stale'));
  const failureWatchdog = createWatchdog(clock, () => setFreshness('failed'));
  let freshness: Freshness | null = null;
  let previousSample = { count: 0, atMs: -Infinity };

  function setFreshness(nextFreshness: Freshness): void {
    if (nextFreshness === freshness) return;
    freshness = nextFreshness;
    onChange(nextFreshness);
  }

  return {
    awaitMedia() {
      staleWatchdog.stop();
      failureWatchdog.restart(failureTimeoutMs);
      setFreshness('awaited');
    },
    addSample(count) {
      const atMs = clock.getMonotonicMs();
      // After a suspension an increase may consist of media that arrived long ago.
      const isNewMedia = count > previousSample.count && atMs - previousSample.atMs < STALE_TIMEOUT_MS;
      previousSample = { count, atMs };
      if (freshness === null || !isNewMedia) return;
      staleWatchdog.restart(STALE_TIMEOUT_MS);
      failureWatchdog.restart(failureTimeoutMs);
      setFreshness('fresh');
    },
    postponeFailure() {
      if (freshness !== null && freshness !== 'failed') failureWatchdog.restart(failureTimeoutMs);
    },
    stop() {
      staleWatchdog.stop();
      failureWatchdog.stop();
      freshness = null;
    },
  };
}
