import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';

/**
 * Returns the seconds since `originMs` on the monotonic clock, rounded down to a multiple of `stepSec`.
 * The result is negative before `originMs`, so its negation is a countdown. The caller re-renders once per
 * step, so call it in the smallest component that shows the value.
 */
export function useElapsedSeconds(originMs: number, stepSec = 1): number {
  const { clock } = useServices();
  const stepMs = stepSec * 1000;

  const subscribe = useCallback(
    (onStep: () => void) => {
      let cancelTimer = scheduleStep();
      function scheduleStep() {
        const elapsedMs = clock.getMonotonicMs() - originMs;
        const nextStepMs = (Math.floor(elapsedMs / stepMs) + 1) * stepMs;
        return clock.setTimeout(
          () => {
            cancelTimer = scheduleStep();
            onStep();
          },
          Math.ceil(nextStepMs - elapsedMs),
        );
      }
      return () => cancelTimer();
    },
    [clock, originMs, stepMs],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor((clock.getMonotonicMs() - originMs) / stepMs) * stepSec,
  );
}
