import type { Clock } from '../../src/services/clock';

/** One device's view of the shared clock. */
interface DeviceClock extends Clock {
  /** Makes this device's wall time differ from the other devices'. */
  setWallOffsetMs(offsetMs: number): void;
  /** While suspended no timer fires. Overdue ones fire once on resumption, as when the OS resumes an app. */
  setSuspended(isSuspended: boolean): void;
}

export function createDeviceClock(clock: Clock): DeviceClock {
  const overdueCallbacks = new Set<() => void>();
  let wallOffsetMs = 0;
  let isSuspended = false;

  function addTimer(method: 'setTimeout' | 'setInterval', callback: () => void, delayMs: number) {
    const runCallback = () => callback();
    const cancelTimer = clock[method](
      () => (isSuspended ? overdueCallbacks.add(runCallback) : callback()),
      delayMs,
    );
    return () => {
      cancelTimer();
      overdueCallbacks.delete(runCallback);
    };
  }

  return {
    getMonotonicMs: () => clock.getMonotonicMs(),
    getWallTimeMs: () => clock.getWallTimeMs() + wallOffsetMs,
    setTimeout: (callback, delayMs) => addTimer('setTimeout', callback, delayMs),
    setInterval: (callback, intervalMs) => addTimer('setInterval', callback, intervalMs),
    setWallOffsetMs: (offsetMs) => void (wallOffsetMs = offsetMs),
    setSuspended(shouldSuspend) {
      isSuspended = shouldSuspend;
      if (isSuspended) return;
      for (const callback of overdueCallbacks) {
        overdueCallbacks.delete(callback);
        callback();
      }
    },
  };
}
