import { SOUND_WINDOW_SAMPLE_COUNT } from '../../../services/classifiers';
import type { TimeSpan } from '../momentTracker';
import { BLOCK_MS, type BlockLevels } from './bandLevels';
import { computePower } from './signalLevel';

/** -40 dBFS. Classifier scores depend on level, and are best in noise at about this one. */
const TARGET_RMS = 0.01;
/** 30 dB. */
const MAX_GAIN = 31.6;
/** The blocks that one window covers. */
const BLOCK_COUNT = 10;
/** After a longer gap, such as push-to-talk, the window's older samples are discarded. */
const MAX_BLOCK_GAP_MS = 1_000;
/** A window whose blocks differ by less than this holds a steady sound. */
const STEADY_RANGE_DB = 4;
/** A block this far below the loudest is a pause, however quiet the rest of the window is. */
const PAUSE_DEPTH_DB = 25;

/** The newest samples, as many as the sound classifier takes. */
interface SoundWindow {
  append(samples: Float32Array, blocks: BlockLevels[]): void;
  isSteady(): boolean;
  /** The window without its leading and trailing pauses. */
  findSoundSpan(): TimeSpan;
  /** A copy at the classifier's input level. */
  createNormalizedSamples(): Float32Array;
}

export function createSoundWindow(): SoundWindow {
  const windowSamples = new Float32Array(SOUND_WINDOW_SAMPLE_COUNT);
  let windowBlocks: BlockLevels[] = [];

  function getLevelRange() {
    const levelsDb = windowBlocks.map((block) => block.totalDb);
    return { minDb: Math.min(...levelsDb), maxDb: Math.max(...levelsDb) };
  }

  function isSteady(): boolean {
    const { minDb, maxDb } = getLevelRange();
    return maxDb - minDb < STEADY_RANGE_DB;
  }

  return {
    append(samples, blocks) {
      if (blocks[0] && windowBlocks.every(({ endMs }) => blocks[0]!.endMs - endMs > MAX_BLOCK_GAP_MS)) {
        windowSamples.fill(0);
        windowBlocks = [];
      }
      const newSamples = samples.subarray(-SOUND_WINDOW_SAMPLE_COUNT);
      windowSamples.copyWithin(0, newSamples.length);
      windowSamples.set(newSamples, SOUND_WINDOW_SAMPLE_COUNT - newSamples.length);
      windowBlocks = [...windowBlocks, ...blocks].slice(-BLOCK_COUNT);
    },
    isSteady,
    findSoundSpan() {
      const { minDb, maxDb } = getLevelRange();
      const pauseDb = isSteady() ? minDb : Math.max(minDb + STEADY_RANGE_DB / 2, maxDb - PAUSE_DEPTH_DB);
      const soundBlocks = windowBlocks.filter((block) => block.totalDb >= pauseDb);
      return { startMs: soundBlocks[0]!.endMs - BLOCK_MS, endMs: soundBlocks[soundBlocks.length - 1]!.endMs };
    },
    createNormalizedSamples() {
      const gain = Math.min(MAX_GAIN, TARGET_RMS / Math.sqrt(computePower(windowSamples)));
      const sampleCount = windowSamples.length;
      const samples = windowSamples.slice();
      for (let index = 0; index < sampleCount; index++) {
        samples[index]! *= gain;
      }
      return samples;
    },
  };
}
