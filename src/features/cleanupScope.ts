import type { Unsubscribe } from '../services/observable';
import { callIsolated } from './isolatedCall';

/** Collects the timers, listeners and resources of one object, so that one call releases them all. */
export interface CleanupScope {
  /** On a disposed scope `cleanup` runs at once, which releases the result of late asynchronous work. */
  add(cleanup: Unsubscribe): void;
  /** Runs the cleanups in reverse order. One that throws stops neither the others nor the caller. */
  dispose(): void;
  isDisposed(): boolean;
}

export function createCleanupScope(): CleanupScope {
  const cleanups: Unsubscribe[] = [];
  let isDisposed = false;

  function runCleanups(): void {
    isDisposed = true;
    for (const cleanup of cleanups.splice(0).reverse()) callIsolated(cleanup);
  }

  return {
    add(cleanup) {
      if (isDisposed) cleanup();
      else cleanups.push(cleanup);
    },
    dispose: runCleanups,
    isDisposed: () => isDisposed,
  };
}
