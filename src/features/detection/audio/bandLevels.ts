import { TAP_SAMPLE_RATE_HZ } from '../../../services/captureTap';
import { convertPowerToDb } from './signalLevel';

export const BLOCK_MS = 100;
const BLOCK_SAMPLE_COUNT = (BLOCK_MS * TAP_SAMPLE_RATE_HZ) / 1_000;

/** Three bands that cover a cry's fundamental and its strongest harmonics, and exclude rumble and hiss. */
export const BAND_CENTERS_HZ = [500, 1_150, 2_700];
const BAND_QUALITY_FACTOR = 1.4;

export interface BlockLevels {
  /** Monotonic time of the block's last sample. */
  endMs: number;
  /** One level for each of `BAND_CENTERS_HZ`, in dBFS. */
  bandsDb: number[];
  /** The level of all bands together. */
  totalDb: number;
}

/** Returns a function that filters consecutive samples with a band-pass biquad and sums the squared output. */
function createBandEnergyFilter(centerHz: number): (samples: Float32Array) => number {
  const omega = (2 * Math.PI * centerHz) / TAP_SAMPLE_RATE_HZ;
  const alpha = Math.sin(omega) / (2 * BAND_QUALITY_FACTOR);
  const coefficients = [alpha, -2 * Math.cos(omega), 1 - alpha].map((value) => value / (1 + alpha));
  let state = [0, 0];

  return (samples) => {
    // Local copies keep the loop in registers, which matters because Hermes interprets it.
    const [gain, feedback1, feedback2] = coefficients as [number, number, number];
    let [delayed1, delayed2] = state as [number, number];
    const sampleCount = samples.length;
    let energy = 0;
    for (let index = 0; index < sampleCount; index++) {
      const current = samples[index]! - feedback1 * delayed1 - feedback2 * delayed2;
      const output = current - delayed2;
      energy += output * output;
      delayed2 = delayed1;
      delayed1 = current;
    }
    state = [delayed1, delayed2];
    return energy * gain * gain;
  };
}

/** Returns a function that takes the samples up to `endMs` and returns the blocks that they complete. */
export function createBandLevelMeter(): (samples: Float32Array, endMs: number) => BlockLevels[] {
  const filters = BAND_CENTERS_HZ.map(createBandEnergyFilter);
  const block = new Float32Array(BLOCK_SAMPLE_COUNT);
  let filledCount = 0;

  return (samples, endMs) => {
    const blocks: BlockLevels[] = [];
    for (let offset = 0; offset < samples.length;) {
      const part = samples.subarray(offset, offset + BLOCK_SAMPLE_COUNT - filledCount);
      block.set(part, filledCount);
      offset += part.length;
      filledCount = (filledCount + part.length) % BLOCK_SAMPLE_COUNT;
      if (filledCount === 0) {
        const powers = filters.map((filter) => filter(block) / BLOCK_SAMPLE_COUNT);
        blocks.push({
          endMs: endMs - ((samples.length - offset) * 1_000) / TAP_SAMPLE_RATE_HZ,
          bandsDb: powers.map(convertPowerToDb),
          totalDb: convertPowerToDb(powers.reduce((sum, power) => sum + power)),
        });
      }
    }
    return blocks;
  };
}
