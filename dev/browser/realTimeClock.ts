import type { Clock } from '../../src/services/clock';
import { createSerialQueue } from '../../src/services/serialQueue';
import { createManualClock } from '../fakes/manualClock';

const TICK_INTERVAL_MS = 4;
/** A longer stall of the page is not caught up, because media and statistics stalled with it. */
const MAX_TICK_MS = 500;

interface RealTimeClock extends Clock {
  /** Fires every timer of the next `durationMs` in order. Media keeps running in real time. */
  advanceTime(durationMs: number): Promise<void>;
  setWallTimeMs(wallTimeMs: number): void;
  /** While paused, only `advanceTime` moves the clock. */
  setPaused(isPaused: boolean): void;
}

/** Unlike a nested `setTimeout`, a message is not delayed by 4 ms. */
function createMacrotaskScheduler(): (callback: () => void) => void {
  const callbacks: (() => void)[] = [];
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => callbacks.shift()!();
  return (callback) => {
    callbacks.push(callback);
    port2.postMessage(null);
  };
}

/** A manual clock that real time advances. */
export function createRealTimeClock(): RealTimeClock {
  const clock = createManualClock(createMacrotaskScheduler());
  clock.setWallTimeMs(Date.now());
  const enqueueTask = createSerialQueue();
  let lastTickMs = performance.now();
  let isPaused = false;

  function advanceTime(durationMs: number): Promise<void> {
    return enqueueTask(() => clock.advanceTime(durationMs)).catch(reportError);
  }

  async function runTick(): Promise<void> {
    const elapsedMs = Math.floor(performance.now() - lastTickMs);
    lastTickMs += elapsedMs;
    if (!isPaused) await advanceTime(Math.min(elapsedMs, MAX_TICK_MS));
    setTimeout(() => void runTick(), TICK_INTERVAL_MS);
  }

  void runTick();
  return {
    ...clock,
    advanceTime,
    setPaused(value) {
      isPaused = value;
    },
  };
}
