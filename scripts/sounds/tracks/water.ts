import { addReverb, applyFilters, createBandPass, createLowPass, createResonance } from '../dsp/filters';
import type { Random } from '../dsp/random';
import {
  addEvent,
  createSignal,
  getDecayEnvelope,
  getSmoothStep,
  limitCrest,
  mixLayers,
  multiplySignals,
  type Signal,
} from '../dsp/signal';
import {
  addGainDrift,
  createBubble,
  createDrift,
  createNoiseBand,
  createNoiseBurst,
  repeatEvents,
  scatterEvents,
} from '../dsp/sources';

/** A drop that hits a leaf or the ground and briefly excites it at a random pitch. */
function createDropImpact(random: Random, lowHz: number, highHz: number): Signal {
  const burst = createNoiseBurst(random, 0.0002, random.getLogUniform(0.0005, 0.003));
  return applyFilters(burst, createBandPass(random.getLogUniform(lowHz, highHz), random.getUniform(1, 3)));
}

/** Distant drops merge into a hiss. Nearer ones tick on leaves, and a few ring as bubbles in puddles. */
export function synthesizeRain(random: Random): Signal {
  const distantRain = createNoiseBand(random, 120, 6_000);
  const drizzle = scatterEvents(random, 500, 0.1, () => createDropImpact(random, 1_200, 8_000));
  const nearDrops = scatterEvents(random, 45, 0.1, () => createDropImpact(random, 350, 5_000));
  const puddleDrops = scatterEvents(random, 14, 0.1, () =>
    createBubble(random.getLogUniform(900, 4_000), 0.06),
  );
  const rain = mixLayers(
    [distantRain, 0],
    [drizzle, -4],
    [limitCrest(nearDrops, 20), -2],
    [puddleDrops, -13],
  );
  // Hearing is most sensitive from 1 to 4 kHz, so a dip there softens the patter.
  const softRain = applyFilters(rain, createResonance(2_200, 0.6, -8), createLowPass(8_000));
  return addGainDrift(random, addReverb(softRain, 0.5, 5_000, -12), 7, 0.18);
}

const WAVE_COUNT = 7;
const WAVE_DURATION_SEC = 16;

/** The envelope of `WAVE_COUNT` waves: each rises for `riseSec` and then decays. */
function createWaveEnvelope(
  waves: { delaySec: number; height: number }[],
  offsetSec: number,
  riseSec: number,
  decaySec: number,
  random: Random,
): Signal {
  return repeatEvents(random, WAVE_COUNT, 0, (index) => {
    const { delaySec, height } = waves[index]!;
    return createSignal(WAVE_DURATION_SEC, (timeSec) => {
      const fadeOut = getSmoothStep((WAVE_DURATION_SEC - timeSec) / 3);
      return height * fadeOut * getDecayEnvelope(timeSec - delaySec - offsetSec, riseSec, decaySec);
    });
  });
}

/** Each wave swells, breaks with a brightening roar, and runs up the sand as fizzing foam. */
export function synthesizeOcean(random: Random): Signal {
  const waves = Array.from({ length: WAVE_COUNT }, () => ({
    delaySec: random.getUniform(0, 2),
    height: random.getUniform(0.7, 1),
  }));
  const breaking = createWaveEnvelope(waves, 0, 3, 2.2, random);
  const runUp = createWaveEnvelope(waves, 1.8, 2.6, 2.4, random);

  const roar = createNoiseBand(
    random,
    120,
    breaking.map((level) => 600 + 2_400 * level),
  );
  const foam = scatterEvents(random, 900, 0.05, () => createBubble(random.getLogUniform(1_200, 7_000), 0.02));
  const splashes = scatterEvents(random, 60, 0.05, () =>
    createBubble(random.getLogUniform(350, 1_600), 0.05),
  );
  const wash = mixLayers([createNoiseBand(random, 900, 6_000), 0], [foam, -3], [splashes, -9]);
  return mixLayers(
    [addGainDrift(random, multiplySignals(roar, breaking), 0.12, 0.3), 0],
    [addGainDrift(random, multiplySignals(wash, runUp), 0.2, 0.3), -6],
    [addGainDrift(random, createNoiseBand(random, 100, 1_400), 3, 0.25), -3.5],
  );
}

/** A burst of bubbles of similar size, as from one eddy. */
function createGurgle(random: Random, centerHz: number, bubbleCount: number, durationSec: number): Signal {
  const gurgle = createSignal(durationSec + 0.6);
  for (let index = 0; index < bubbleCount; index++) {
    const bubble = createBubble(centerHz * random.getLogUniform(0.7, 1.45), random.getUniform(0.03, 0.14));
    addEvent(gurgle, bubble, random.getUniform(0, durationSec), random.getLogUniform(0.2, 1));
  }
  return gurgle;
}

/** Running water is almost entirely bubbles: a spray of small ones, and gurgles behind stones. */
export function synthesizeStream(random: Random): Signal {
  const spray = scatterEvents(random, 500, 0.05, () =>
    createBubble(random.getLogUniform(1_000, 7_000), 0.04),
  );
  const gurgles = scatterEvents(random, 18, 0.15, () =>
    createGurgle(random, random.getLogUniform(450, 1_800), 7, 0.2),
  );
  const stream = mixLayers(
    [addGainDrift(random, spray, 0.15, 0.5), -3],
    [gurgles, 0],
    [createNoiseBand(random, 300, 5_000), -5],
  );
  return addReverb(stream, 0.4, 4_000, -14);
}

/** Strings of large bubbles rise through a slow, muffled current. */
export function synthesizeUnderwater(random: Random): Signal {
  const current = applyFilters(
    createNoiseBand(random, 90, createDrift(random, 3, 450, 750)),
    createResonance(createDrift(random, 1.5, 280, 480), 3, 6),
  );
  const strings = scatterEvents(random, 3, 0.3, () =>
    createGurgle(random, random.getLogUniform(280, 700), 16, 1.1),
  );
  const fineBubbles = scatterEvents(random, 25, 0.1, () =>
    createBubble(random.getLogUniform(500, 1_400), 0.1),
  );
  const bubbles = applyFilters(mixLayers([strings, 0], [fineBubbles, -9]), createLowPass(1_500));
  return mixLayers([current, -2], [addReverb(bubbles, 1.2, 1_500, -8), 0]);
}
