import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/observable';

const STEP_INTERVAL_MS = 50;

interface LevelRamp {
  getLevel(): number;
  /** Cancels a running ramp. */
  setLevel(level: number): void;
  /** Moves linearly from the current level. Replaces a running ramp, whose `onFinish` is never called. */
  startRamp(targetLevel: number, durationMs: number, onFinish?: () => void): void;
  cancel(): void;
}

/** A level that starts at 1. It follows elapsed time, so a late timer does not lengthen a ramp. */
export function createLevelRamp(clock: Clock, onChange: () => void): LevelRamp {
  let currentLevel = 1;
  let cancelInterval: Unsubscribe | undefined;

  function setLevel(level: number) {
    cancelInterval?.();
    currentLevel = level;
    onChange();
  }

  return {
    getLevel: () => currentLevel,
    setLevel,
    startRamp(targetLevel, durationMs, onFinish) {
      cancelInterval?.();
      const startLevel = currentLevel;
      const startMs = clock.getMonotonicMs();
      cancelInterval = clock.setInterval(() => {
        const elapsedMs = clock.getMonotonicMs() - startMs;
        if (elapsedMs >= durationMs) {
          setLevel(targetLevel);
          onFinish?.();
        } else {
          currentLevel = startLevel + ((targetLevel - startLevel) * elapsedMs) / durationMs;
          onChange();
        }
      }, STEP_INTERVAL_MS);
    },
    cancel: () => cancelInterval?.(),
  };
}
