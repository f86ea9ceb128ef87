import type { TimeSpan } from '../momentTracker';
import { createAmbientLevel } from './ambientLevel';
import { BAND_CENTERS_HZ, BLOCK_MS, type BlockLevels } from './bandLevels';

/** Audio at the start that only sets the ambient level. */
const INITIAL_LEARNING_MS = 4_000;
/** The same after a playback change. It covers the fade-in and several seconds at the final volume. */
const PLAYBACK_LEARNING_MS = 12_000;
/** Nothing quieter is loud, even in a silent room. */
const MIN_LEVEL_DB = -62;
/** A sound is sustained when its loud blocks within `LOOKBACK_MS` meet both minimums. */
const LOOKBACK_MS = 7_000;
const MIN_SPAN_MS = 2_500;
const MIN_LOUD_DURATION_MS = 1_000;

interface LoudSoundRule {
  /** Returns the span of the sustained sound that this block confirms or extends, or null. */
  addBlock(block: BlockLevels): TimeSpan | null;
  /** Takes the next seconds as the new ambient sound. */
  relearnAmbientLevel(): void;
}

/** A block is loud when any band exceeds its ambient level by `marginDb`. */
export function createLoudSoundRule(marginDb: number): LoudSoundRule {
  const ambientLevels = BAND_CENTERS_HZ.map(createAmbientLevel);
  let remainingLearningMs = INITIAL_LEARNING_MS;
  let loudBlockEndsMs: number[] = [];

  return {
    addBlock({ endMs, bandsDb }) {
      if (remainingLearningMs > 0) {
        remainingLearningMs -= BLOCK_MS;
        bandsDb.forEach((levelDb, band) => ambientLevels[band]!.learnLevel(levelDb));
        return null;
      }
      const excessesDb = bandsDb.map((levelDb, band) => ambientLevels[band]!.measureExcess(levelDb));
      if (!excessesDb.some((excessDb, band) => excessDb >= marginDb && bandsDb[band]! >= MIN_LEVEL_DB)) {
        return null;
      }
      loudBlockEndsMs = [...loudBlockEndsMs.filter((blockEndMs) => endMs - blockEndMs < LOOKBACK_MS), endMs];
      const startMs = loudBlockEndsMs[0]! - BLOCK_MS;
      const isSustained =
        endMs - startMs >= MIN_SPAN_MS && loudBlockEndsMs.length * BLOCK_MS >= MIN_LOUD_DURATION_MS;
      return isSustained ? { startMs, endMs } : null;
    },
    relearnAmbientLevel() {
      remainingLearningMs = PLAYBACK_LEARNING_MS;
      loudBlockEndsMs = [];
    },
  };
}
