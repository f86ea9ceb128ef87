/** The level of digital silence. */
const SILENCE_DB = -120;
const METER_FLOOR_DB = -70;
const METER_CEILING_DB = -15;

/** The mean square of `samples`, or 0 when there are none. */
export function computePower(samples: Float32Array): number {
  const sampleCount = samples.length;
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index]!;
    sum += sample * sample;
  }
  return sampleCount === 0 ? 0 : sum / sampleCount;
}

export function convertPowerToDb(power: number): number {
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
}

/** Maps `power` to 0..1, linearly in decibels: a quiet room is near 0 and a nearby cry near 1. */
export function computeMeterLevel(power: number): number {
  const level = (convertPowerToDb(power) - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
  return Math.min(1, Math.max(0, level));
}
