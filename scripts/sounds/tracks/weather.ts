import { addReverb, applyFilters, createBandPass, createHighPass, createLowPass } from '../dsp/filters';
import type { Random } from '../dsp/random';
import {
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
  createDrift,
  createNoiseBand,
  createNoiseBurst,
  createWhiteNoise,
  repeatEvents,
  scatterEvents,
} from '../dsp/sources';
import { synthesizeRain } from './water';

/** Wind speed from about 0.5 to 1: slow gusts with a faster flutter. */
export function createWindSpeed(random: Random, gustSec: number): Signal {
  return addGainDrift(random, createDrift(random, gustSec, 0.55, 1), gustSec / 5, 0.12);
}

/** Air that sheds vortices behind a branch or a wire. The pitch is proportional to the wind speed. */
function createAeolianTone(random: Random, windSpeed: Signal, maxFrequencyHz: number, q: number): Signal {
  const frequenciesHz = windSpeed.map((speed) => speed * maxFrequencyHz);
  const tone = applyFilters(
    createWhiteNoise(random),
    createBandPass(frequenciesHz, q),
    createBandPass(frequenciesHz, q),
  );
  return multiplySignals(tone, windSpeed);
}

/** Thousands of leaves that brush each other, more as the wind rises. */
export function createLeafRustle(random: Random, windSpeed: Signal): Signal {
  const contacts = scatterEvents(random, 220, 0.1, () =>
    createNoiseBurst(random, 0.004, random.getLogUniform(0.002, 0.02)),
  );
  const rustle = applyFilters(contacts, createHighPass(1_200), createLowPass(5_500));
  return multiplySignals(
    rustle,
    windSpeed.map((speed) => speed ** 2),
  );
}

export function synthesizeWind(random: Random): Signal {
  const windSpeed = createWindSpeed(random, 2.8);
  const rush = createNoiseBand(
    random,
    210,
    windSpeed.map((speed) => 1_400 * speed),
  );
  return mixLayers(
    [addGainDrift(random, multiplySignals(rush, windSpeed), 0.1, 0.55), 0],
    [createAeolianTone(random, windSpeed, 530, 3), -8],
    [createAeolianTone(random, windSpeed, 700, 14), -16],
    [createLeafRustle(random, windSpeed), -30],
  );
}

/** A slow, hollow draught beyond the window, and dry flakes that settle on the glass. */
export function synthesizeSnowfall(random: Random): Signal {
  const windSpeed = createWindSpeed(random, 8);
  const flakes = scatterEvents(random, 70, 0.1, () =>
    createNoiseBurst(random, 0.001, random.getLogUniform(0.0005, 0.002)),
  );
  const powder = multiplySignals(createNoiseBand(random, 2_500, 6_000), windSpeed);
  return mixLayers(
    [addGainDrift(random, createNoiseBand(random, 240, 900), 4, 0.3), 0],
    [addReverb(createAeolianTone(random, windSpeed, 520, 6), 2.5, 1_500, -6), -4],
    [applyFilters(flakes, createBandPass(3_800, 1), createLowPass(7_000)), -25],
    [powder, -19],
  );
}

const THUNDER_ROLL_SEC = 14;

/** Kilometres of air have absorbed the crack. What arrives is a slow roll, from each bend of the channel. */
export function synthesizeFarThunder(random: Random): Signal {
  const rolls = repeatEvents(random, 4, 4, () => {
    const riseSec = random.getUniform(1.2, 2);
    const strength = random.getUniform(0.7, 1);
    return createSignal(
      THUNDER_ROLL_SEC,
      (timeSec) =>
        strength * getDecayEnvelope(timeSec, riseSec, 3.6) * getSmoothStep((THUNDER_ROLL_SEC - timeSec) / 4),
    );
  });
  const rumble = createNoiseBand(
    random,
    140,
    rolls.map((level) => 250 + 350 * level),
  );
  const arrivals = multiplySignals(createDrift(random, 0.1, 0.65, 1), createDrift(random, 0.6, 0.7, 1));
  const thunder = multiplySignals(
    multiplySignals(rumble, arrivals),
    rolls.map((level) => 0.5 + level),
  );
  return mixLayers([limitCrest(thunder, 12), 0], [synthesizeRain(random), 0]);
}
