import { applyFilters, createHighPass, createLowPass } from '../dsp/filters';
import type { Random } from '../dsp/random';
import type { Signal } from '../dsp/signal';
import { createBrownNoise, createPinkNoise, createWhiteNoise } from '../dsp/sources';

/** The top octave is softened, because it is tiring over a whole evening. */
export function synthesizeWhiteNoise(random: Random): Signal {
  return applyFilters(createWhiteNoise(random), createLowPass(9_000));
}

export function synthesizePinkNoise(random: Random): Signal {
  return applyFilters(createPinkNoise(random), createLowPass(12_000));
}

/** The slope starts high enough that a phone speaker can reproduce it. */
export function synthesizeBrownNoise(random: Random): Signal {
  return applyFilters(createBrownNoise(random, 220), createHighPass(70), createLowPass(5_000));
}
