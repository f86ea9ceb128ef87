import type { Clock } from '../../src/services/clock';

export interface ManualClock extends Clock {
  /** Runs every timer that is due within `durationMs` in order, and all microtasks after each one. */
  advanceTime(durationMs: number): Promise<void>;
  /** Changes wall time only, as a user does in the system settings. */
  setWallTimeMs(wallTimeMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback: () => void;
}

const INITIAL_WALL_TIME_MS = Date.UTC(2027, 0, 10, 13, 0, 0);

// Captured at import, so that fake timers installed later cannot block `advanceTime`.
const { setImmediate: scheduleImmediate } = globalThis;

/** A browser, which lacks `setImmediate`, must pass `scheduleMacrotask`. */
export function createManualClock(
  scheduleMacrotask: (callback: () => void) => void = scheduleImmediate,
): ManualClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let wallOffsetMs = INITIAL_WALL_TIME_MS;

  function flushMicrotasks(): Promise<void> {
    return new Promise((resolve) => scheduleMacrotask(resolve));
  }

  function addTimer(timer: Timer) {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  /** Timers with equal `dueMs` run in the order in which they were scheduled. */
  function findNextTimer(limitMs: number): Timer | null {
    let nextTimer: Timer | null = null;
    for (const timer of timers) {
      if (timer.dueMs <= limitMs && (nextTimer === null || timer.dueMs < nextTimer.dueMs)) nextTimer = timer;
    }
    return nextTimer;
  }

  function runTimer(timer: Timer) {
    monotonicMs = Math.max(monotonicMs, timer.dueMs);
    timers.delete(timer);
    if (timer.intervalMs !== null) {
      timer.dueMs += timer.intervalMs;
      timers.add(timer);
    }
    timer.callback();
  }

  return {
    getMonotonicMs: () => monotonicMs,
    getWallTimeMs: () => monotonicMs + wallOffsetMs,
    setTimeout: (callback, delayMs) =>
      addTimer({ dueMs: monotonicMs + Math.max(0, delayMs), intervalMs: null, callback }),
    setInterval(callback, intervalMs) {
      if (!(intervalMs > 0)) throw new RangeError(`intervalMs ${intervalMs} must be greater than 0`);
      return addTimer({ dueMs: monotonicMs + intervalMs, intervalMs, callback });
    },
    async advanceTime(durationMs) {
      const limitMs = monotonicMs + durationMs;
      await flushMicrotasks();
      for (let timer = findNextTimer(limitMs); timer !== null; timer = findNextTimer(limitMs)) {
        runTimer(timer);
        await flushMicrotasks();
      }
      monotonicMs = Math.max(monotonicMs, limitMs);
    },
    setWallTimeMs(wallTimeMs) {
      wallOffsetMs = wallTimeMs - monotonicMs;
    },
    getTimerCount: () => timers.size,
  };
}
