import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/observable';

interface Watchdog {
  /** Moves the deadline to `timeoutMs` from now, and arms a stopped or expired watchdog. */
  restart(timeoutMs: number): void;
  stop(): void;
}

/** A one-shot timer that is cheap to postpone: a later deadline reuses the pending clock timer. */
export function createWatchdog(clock: Clock, onExpire: () => void): Watchdog {
  let deadlineMs = 0;
  let cancelTimer: Unsubscribe | null = null;

  function stopTimer(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function checkDeadline(): void {
    const remainingMs = deadlineMs - clock.getMonotonicMs();
    cancelTimer = remainingMs > 0 ? clock.setTimeout(checkDeadline, remainingMs) : null;
    if (remainingMs <= 0) onExpire();
  }

  return {
    restart(timeoutMs) {
      const nextDeadlineMs = clock.getMonotonicMs() + timeoutMs;
      if (nextDeadlineMs < deadlineMs) stopTimer();
      deadlineMs = nextDeadlineMs;
      cancelTimer ??= clock.setTimeout(checkDeadline, timeoutMs);
    },
    stop: stopTimer,
  };
}
