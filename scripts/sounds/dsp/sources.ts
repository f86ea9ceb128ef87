import { applyFilters, createHighPass, createLowPass, createOnePoleLowPass } from './filters';
import type { Random } from './random';
import {
  addEvent,
  createLoop,
  createSignal,
  getDecayEnvelope,
  getSmoothStep,
  LOOP_DURATION_SEC,
  mixLayers,
  multiplySignals,
  SAMPLE_RATE_HZ,
  type Signal,
} from './signal';

export function createWhiteNoise(random: Random, durationSec = LOOP_DURATION_SEC): Signal {
  return createSignal(durationSec, () => random.getUniform(-1, 1) + random.getUniform(-1, 1));
}

/** Equal-power layers with corners two octaves apart sum to a slope of 3 dB per octave. */
export function createPinkNoise(random: Random): Signal {
  const cornersHz = [12, 48, 192, 768, 3_072, 12_288];
  return mixLayers(
    ...cornersHz.map((cornerHz): [Signal, number] => [
      applyFilters(createWhiteNoise(random), createOnePoleLowPass(cornerHz)),
      0,
    ]),
  );
}

/** Falls by 6 dB per octave above `cornerHz`. */
export function createBrownNoise(random: Random, cornerHz: number): Signal {
  return applyFilters(createWhiteNoise(random), createOnePoleLowPass(cornerHz));
}

/** Pink noise between two frequencies. `highHz` may change over time. */
export function createNoiseBand(random: Random, lowHz: number, highHz: number | Signal): Signal {
  return applyFilters(createPinkNoise(random), createHighPass(lowHz), createLowPass(highHz));
}

/** A loop that moves smoothly to a new random value between `min` and `max` about every `stepSec`. */
export function createDrift(random: Random, stepSec: number, min: number, max: number): Signal {
  const values = Array.from({ length: Math.round(LOOP_DURATION_SEC / stepSec) }, () =>
    random.getUniform(min, max),
  );
  return createLoop((timeSec) => {
    const position = (timeSec / LOOP_DURATION_SEC) * values.length;
    const value = values[Math.floor(position)]!;
    return value + (values[Math.ceil(position) % values.length]! - value) * getSmoothStep(position % 1);
  });
}

/** Varies the gain of `loop` randomly between `1 - depth` and 1. */
export function addGainDrift(random: Random, loop: Signal, stepSec: number, depth: number): Signal {
  return multiplySignals(loop, createDrift(random, stepSec, 1 - depth, 1));
}

/** Harmonics of `frequencyHz`, which is rounded to a whole number of cycles per loop. */
export function createHarmonicLoop(frequencyHz: number, amplitudes: number[]): Signal {
  const angularFrequency = (2 * Math.PI * Math.round(frequencyHz * LOOP_DURATION_SEC)) / LOOP_DURATION_SEC;
  return createLoop((timeSec) =>
    amplitudes.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin((index + 1) * (angularFrequency * timeSec + index)),
      0,
    ),
  );
}

/** A sine whose frequency and amplitude are functions of time. */
export function createTone(
  durationSec: number,
  getFrequencyHz: (timeSec: number) => number,
  getAmplitude: (timeSec: number) => number,
): Signal {
  let phase = 0;
  return createSignal(durationSec, (timeSec) => {
    phase += (2 * Math.PI * getFrequencyHz(timeSec)) / SAMPLE_RATE_HZ;
    return Math.sin(phase) * getAmplitude(timeSec);
  });
}

/**
 * An air bubble in water: a damped sine whose pitch rises as the bubble nears the surface. Smaller
 * bubbles ring higher and decay faster. `rise` is the relative pitch change per time constant.
 */
export function createBubble(frequencyHz: number, rise: number): Signal {
  const decaySec = 1 / (0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5);
  return createTone(
    7 * decaySec,
    (timeSec) => frequencyHz * (1 + (rise * timeSec) / decaySec),
    (timeSec) => getDecayEnvelope(timeSec, 1 / frequencyHz, decaySec),
  );
}

/** Decaying white noise, the excitation of an impact. */
export function createNoiseBurst(random: Random, attackSec: number, decaySec: number): Signal {
  const durationSec = attackSec + 7 * decaySec + 0.005;
  const envelope = createSignal(durationSec, (timeSec) => getDecayEnvelope(timeSec, attackSec, decaySec));
  return multiplySignals(createWhiteNoise(random, durationSec), envelope);
}

/**
 * A loop of events at random times. Each has a random gain between `minGain` and 1, and quiet ones are
 * the more numerous, like sources at many distances.
 */
export function scatterEvents(
  random: Random,
  eventsPerSec: number,
  minGain: number,
  createEvent: () => Signal,
): Signal {
  const loop = createLoop();
  for (let index = 0; index < eventsPerSec * LOOP_DURATION_SEC; index++) {
    addEvent(loop, createEvent(), random.getUniform(0, LOOP_DURATION_SEC), random.getLogUniform(minGain, 1));
  }
  return loop;
}

/** A loop of `eventCount` evenly spaced events, each delayed by up to `jitterSec`. */
export function repeatEvents(
  random: Random,
  eventCount: number,
  jitterSec: number,
  createEvent: (index: number) => Signal,
): Signal {
  const loop = createLoop();
  for (let index = 0; index < eventCount; index++) {
    addEvent(
      loop,
      createEvent(index),
      (index * LOOP_DURATION_SEC) / eventCount + random.getUniform(0, jitterSec),
    );
  }
  return loop;
}
