import { AppState } from 'react-native';

import { requireMonotonicClockModule } from '../../modules/monotonic-clock';
import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/observable';

interface Timer {
  callback(): void;
  dueMs: number;
  /** Null for a timer that fires once. */
  intervalMs: number | null;
}

/**
 * Keeps every timer in JavaScript and asks the native module for one wake-up at the earliest due time.
 * React Native's own timers are tied to display frames and stop with the activity on Android.
 */
export function createClock(): Clock {
  const nativeModule = requireMonotonicClockModule();
  const timers = new Set<Timer>();
  let wakeUpAtMs = Infinity;

  function requestWakeUp(dueMs: number) {
    if (dueMs >= wakeUpAtMs) return;
    wakeUpAtMs = dueMs;
    nativeModule.scheduleWakeUp(Math.max(0, Math.ceil(dueMs - nativeModule.getMonotonicMs())));
  }

  function runTimer(timer: Timer, nowMs: number) {
    if (timer.intervalMs === null) {
      timers.delete(timer);
    } else {
      // Periods that were missed during a suspension are skipped.
      const nextDueMs = timer.dueMs + timer.intervalMs;
      timer.dueMs = nextDueMs > nowMs ? nextDueMs : nowMs + timer.intervalMs;
    }
    timer.callback();
  }

  function runDueTimers() {
    const nowMs = nativeModule.getMonotonicMs();
    const dueTimers = [...timers].filter(({ dueMs }) => dueMs <= nowMs).sort((a, b) => a.dueMs - b.dueMs);
    try {
      for (const timer of dueTimers) {
        if (timers.has(timer)) runTimer(timer, nowMs);
      }
    } finally {
      // After a callback has thrown, the remaining due timers run at the next wake-up.
      wakeUpAtMs = Infinity;
      requestWakeUp(Math.min(...[...timers].map(({ dueMs }) => dueMs)));
    }
  }

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null): Unsubscribe {
    const timer = { callback, dueMs: nativeModule.getMonotonicMs() + delayMs, intervalMs };
    timers.add(timer);
    requestWakeUp(timer.dueMs);
    return () => void timers.delete(timer);
  }

  nativeModule.addListener('onClockWakeUp', runDueTimers);
  // The native timer excludes the time that the device slept, so timers can be overdue on return.
  AppState.addEventListener('change', runDueTimers);

  return {
    getMonotonicMs: () => nativeModule.getMonotonicMs(),
    getWallTimeMs: () => Date.now(),
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
  };
}
