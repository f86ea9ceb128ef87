/** Mono samples at `SAMPLE_RATE_HZ`. A loop is a signal of `LOOP_DURATION_SEC` whose end joins its start. */
export type Signal = Float32Array;

export const SAMPLE_RATE_HZ = 48_000;
/** Exactly 3,000 AAC frames, so the encoder adds no padding at the loop point. */
export const LOOP_DURATION_SEC = 64;

export function convertToSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Silent without `getSample`. */
export function createSignal(durationSec: number, getSample?: (timeSec: number) => number): Signal {
  const signal = new Float32Array(convertToSampleCount(durationSec));
  if (getSample === undefined) return signal;
  for (let index = 0; index < signal.length; index++) signal[index] = getSample(index / SAMPLE_RATE_HZ);
  return signal;
}

export function createLoop(getSample?: (timeSec: number) => number): Signal {
  return createSignal(LOOP_DURATION_SEC, getSample);
}

export function multiplySignals(signal: Signal, gains: Signal): Signal {
  const product = signal.slice();
  for (let index = 0; index < product.length; index++) product[index]! *= gains[index]!;
  return product;
}

/** Adds `event` to `target` in place. What passes the end of `target` wraps to its start. */
export function addEvent(target: Signal, event: Signal, startSec: number, gain = 1): void {
  const startIndex = convertToSampleCount(startSec) + target.length;
  for (let index = 0; index < event.length; index++) {
    target[(startIndex + index) % target.length]! += event[index]! * gain;
  }
}

export function getRms(signal: Signal): number {
  let energy = 0;
  for (let index = 0; index < signal.length; index++) energy += signal[index]! ** 2;
  return Math.sqrt(energy / signal.length);
}

export function getPeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Sums layers of one length, each scaled to its RMS level in dB. */
export function mixLayers(...layers: [signal: Signal, levelDb: number][]): Signal {
  const mix = new Float32Array(layers[0]![0].length);
  for (const [signal, levelDb] of layers) addEvent(mix, signal, 0, convertDbToGain(levelDb) / getRms(signal));
  return mix;
}

/** Soft-clips `signal` at `crestDb` above its RMS level. */
export function limitCrest(signal: Signal, crestDb: number): Signal {
  const ceiling = getRms(signal) * convertDbToGain(crestDb);
  return signal.map((sample) => ceiling * Math.tanh(sample / ceiling));
}

/** Rises from 0 to 1 along a half cosine as `position` goes from 0 to 1. */
export function getSmoothStep(position: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, position)))) / 2;
}

/** A smooth attack followed by an exponential decay with time constant `decaySec`. */
export function getDecayEnvelope(timeSec: number, attackSec: number, decaySec: number): number {
  return getSmoothStep(timeSec / attackSec) * Math.exp(-Math.max(0, timeSec - attackSec) / decaySec);
}

/** A smooth attack, a plateau, and a smooth release that ends at `durationSec`. */
export function getSustainEnvelope(
  timeSec: number,
  attackSec: number,
  releaseSec: number,
  durationSec: number,
): number {
  return getSmoothStep(timeSec / attackSec) * getSmoothStep((durationSec - timeSec) / releaseSec);
}
