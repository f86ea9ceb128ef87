import { BLOCK_MS } from './bandLevels';

const BLOCKS_PER_SECOND = 1_000 / BLOCK_MS;
/** The ratio of these two rates makes the peak level settle near the 90th percentile. */
const PEAK_RISE_DB_PER_BLOCK = 0.5 / BLOCKS_PER_SECOND;
const PEAK_FALL_DB_PER_BLOCK = 0.05 / BLOCKS_PER_SECOND;
/** The peak level never exceeds the loudest block of this time, so it drops after a sound stops. */
const PEAK_HISTORY_BLOCK_COUNT = 30 * BLOCKS_PER_SECOND;
const FLOOR_RISE_DB_PER_BLOCK = 2 / BLOCKS_PER_SECOND;
/** A swell rises by at least `SWELL_STEP_DB` in each of `SWELL_STEP_COUNT` consecutive steps. */
const SWELL_STEP_COUNT = 4;
const SWELL_STEP_BLOCK_COUNT = 3;
const SWELL_STEP_DB = 0.5;

interface AmbientLevel {
  /** Adds a block and returns its excess over the ambient level, in decibels. */
  measureExcess(levelDb: number): number;
  /** Adds a block that is ambient by definition. */
  learnLevel(levelDb: number): void;
}

/**
 * Tracks the ambient level of one band as the higher of two estimates. The peak level covers sounds that
 * recur, such as a heartbeat track or music. The floor covers sounds that swell, such as waves or a fan
 * that spins up, and drops at once in a pause, so that each new cry stands out again.
 */
export function createAmbientLevel(): AmbientLevel {
  const historyDb: number[] = [];
  let peakDb = -Infinity;
  let floorDb = -Infinity;

  function appendLevel(levelDb: number): void {
    historyDb.push(levelDb);
    if (historyDb.length > PEAK_HISTORY_BLOCK_COUNT) {
      historyDb.shift();
    }
  }

  function isSwelling(): boolean {
    for (let step = 0; step < SWELL_STEP_COUNT; step++) {
      const index = historyDb.length - 1 - step * SWELL_STEP_BLOCK_COUNT;
      const earlierDb = historyDb[index - SWELL_STEP_BLOCK_COUNT];
      if (earlierDb === undefined || historyDb[index]! - earlierDb < SWELL_STEP_DB) {
        return false;
      }
    }
    return true;
  }

  return {
    measureExcess(levelDb) {
      appendLevel(levelDb);
      floorDb = isSwelling() ? levelDb : Math.min(levelDb, floorDb + FLOOR_RISE_DB_PER_BLOCK);
      peakDb += levelDb > peakDb ? PEAK_RISE_DB_PER_BLOCK : -PEAK_FALL_DB_PER_BLOCK;
      peakDb = Math.min(peakDb, Math.max(...historyDb));
      return levelDb - Math.max(peakDb, floorDb);
    },
    learnLevel(levelDb) {
      appendLevel(levelDb);
      floorDb = levelDb;
      peakDb = Math.max(peakDb, levelDb);
    },
  };
}
