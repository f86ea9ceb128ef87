export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 7;

export interface Trial {
  trialStartedAt: string;
  /** The current time as the trial counts it, in epoch milliseconds. It never decreases. */
  trialTimeMs: number;
  /** The wall time at which `trialTimeMs` was computed. It is lower after the clock was moved back. */
  wallTimeMs: number;
}

export function createTrial(wallTimeMs: number): Trial {
  return { trialStartedAt: new Date(wallTimeMs).toISOString(), trialTimeMs: wallTimeMs, wallTimeMs };
}

/**
 * Advances the trial to `wallTimeMs`, or by the elapsed time if the clock is behind.
 * `monotonicElapsedMs` is null after a launch, because monotonic time has no origin across processes.
 */
export function advanceTrial(trial: Trial, wallTimeMs: number, monotonicElapsedMs: number | null): Trial {
  // A clock that has passed `trialTimeMs` may have been corrected, so its jump is not elapsed time.
  const wallElapsedMs = wallTimeMs < trial.trialTimeMs ? Math.max(0, wallTimeMs - trial.wallTimeMs) : 0;
  const trialTimeMs = Math.max(wallTimeMs, trial.trialTimeMs + (monotonicElapsedMs ?? wallElapsedMs));
  return { ...trial, trialTimeMs, wallTimeMs };
}

export function getRemainingTrialMs(trial: Trial): number {
  return Math.max(0, Date.parse(trial.trialStartedAt) + TRIAL_DAY_COUNT * DAY_MS - trial.trialTimeMs);
}
