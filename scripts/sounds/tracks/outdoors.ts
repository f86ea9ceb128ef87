import { addReverb, applyFilters, createBandPass, createHighPass, createLowPass } from '../dsp/filters';
import type { Random } from '../dsp/random';
import {
  addEvent,
  createSignal,
  getSustainEnvelope,
  limitCrest,
  mixLayers,
  multiplySignals,
  type Signal,
} from '../dsp/signal';
import {
  addGainDrift,
  createNoiseBand,
  createNoiseBurst,
  createTone,
  repeatEvents,
  scatterEvents,
} from '../dsp/sources';
import { createLeafRustle, createWindSpeed } from './weather';

interface BirdSpecies {
  pitchHz: number;
  /** The pitch change within one syllable, as a fraction of `pitchHz`. */
  sweep: number;
  syllableSec: number;
  restSec: number;
  maxSyllableCount: number;
  /** The largest pitch ratio between a syllable and `pitchHz`. */
  pitchRange: number;
  songCount: number;
  levelDb: number;
}

const BIRD_SPECIES: BirdSpecies[] = [
  {
    pitchHz: 2_700,
    sweep: 0.22,
    syllableSec: 0.15,
    restSec: 0.07,
    maxSyllableCount: 7,
    pitchRange: 1.25,
    songCount: 16,
    levelDb: 0,
  },
  {
    pitchHz: 4_300,
    sweep: -0.3,
    syllableSec: 0.05,
    restSec: 0.04,
    maxSyllableCount: 13,
    pitchRange: 1.03,
    songCount: 13,
    levelDb: -6,
  },
  {
    pitchHz: 3_600,
    sweep: -0.25,
    syllableSec: 0.1,
    restSec: 0.2,
    maxSyllableCount: 5,
    pitchRange: 1.12,
    songCount: 21,
    levelDb: -4,
  },
  {
    pitchHz: 5_200,
    sweep: 0.15,
    syllableSec: 0.06,
    restSec: 0.3,
    maxSyllableCount: 4,
    pitchRange: 1.1,
    songCount: 29,
    levelDb: -10,
  },
];

/** A songbird's syrinx makes a nearly pure tone that sweeps and warbles. */
function createBirdSong(random: Random, species: BirdSpecies): Signal {
  const syllableCount = Math.round(species.maxSyllableCount * random.getUniform(0.5, 1));
  const song = createSignal(syllableCount * (species.syllableSec * 1.3 + species.restSec));
  let startSec = 0;
  for (let index = 0; index < syllableCount; index++) {
    const durationSec = species.syllableSec * random.getUniform(0.7, 1.3);
    const pitchHz = species.pitchHz * random.getLogUniform(1 / species.pitchRange, species.pitchRange);
    const arch = random.getUniform(0, 0.15);
    const warbleHz = random.getUniform(25, 70);
    const syllable = createTone(
      durationSec,
      (timeSec) => {
        const position = timeSec / durationSec;
        const warble = 0.02 * Math.sin(2 * Math.PI * warbleHz * timeSec);
        return (
          pitchHz * (1 + species.sweep * (position - 0.5) + arch * Math.sin(Math.PI * position) + warble)
        );
      },
      (timeSec) => getSustainEnvelope(timeSec, durationSec * 0.35, durationSec * 0.5, durationSec),
    );
    addEvent(song, syllable, startSec, random.getUniform(0.5, 1));
    startSec += durationSec + species.restSec;
  }
  return song;
}

/** A breeze in the canopy, and four kinds of bird at a distance. */
export function synthesizeForest(random: Random): Signal {
  const windSpeed = createWindSpeed(random, 6);
  const birds = mixLayers(
    ...BIRD_SPECIES.map((species): [Signal, number] => [
      repeatEvents(random, species.songCount, 3, () => createBirdSong(random, species)),
      species.levelDb,
    ]),
  );
  return mixLayers(
    [multiplySignals(createNoiseBand(random, 160, 890), windSpeed), 0],
    [createLeafRustle(random, windSpeed), -16],
    [addReverb(birds, 1.2, 5_000, -4), -5],
  );
}

const WING_STROKE_SEC = 0.016;

/** Each wing stroke draws a file over a scraper and rings the wing at its one resonance. */
function createChirp(frequencyHz: number, strokeCount: number, strokeIntervalSec: number): Signal {
  const chirp = createSignal(strokeCount * strokeIntervalSec);
  const stroke = createTone(
    WING_STROKE_SEC,
    (timeSec) => frequencyHz * (1.02 - (0.04 * timeSec) / WING_STROKE_SEC),
    (timeSec) => getSustainEnvelope(timeSec, 0.006, 0.01, WING_STROKE_SEC),
  );
  for (let index = 0; index < strokeCount; index++) {
    addEvent(chirp, stroke, index * strokeIntervalSec, index === 0 ? 0.6 : 1);
  }
  return chirp;
}

/** Two near crickets in a chorus of distant ones, each at its own pitch and rate. */
export function synthesizeCrickets(random: Random): Signal {
  function createCricket(frequencyHz: number, strokeCount: number): Signal {
    const chirp = createChirp(frequencyHz, strokeCount, random.getUniform(0.027, 0.033));
    const chirps = repeatEvents(random, Math.round(random.getUniform(95, 160)), 0.04, () => chirp);
    return addGainDrift(random, chirps, 5, 0.5);
  }

  const chorus = mixLayers(
    ...Array.from({ length: 10 }, (): [Signal, number] => [
      createCricket(random.getLogUniform(3_000, 3_600), Math.round(random.getUniform(7, 12))),
      random.getUniform(-8, 0),
    ]),
  );
  return mixLayers(
    [addReverb(mixLayers([createCricket(4_800, 4), 0], [createCricket(3_500, 4), -14]), 0.7, 6_000, -22), 0],
    [addReverb(chorus, 1.2, 6_000, 0), -7],
    [addGainDrift(random, createNoiseBand(random, 120, 2_000), 6, 0.25), -10],
  );
}

/** A pocket of steam bursts and rings the wood, often setting off a few more. */
function createCrackle(random: Random): Signal {
  const crackle = createSignal(0.2);
  const burstCount = Math.floor(random.getLogUniform(1, 6));
  for (let index = 0; index < burstCount; index++) {
    const burst = createNoiseBurst(random, 0.0001, random.getLogUniform(0.0001, 0.0012));
    const ring = applyFilters(burst, createBandPass(random.getLogUniform(1_400, 7_000), 1.5));
    addEvent(crackle, ring, random.getUniform(0, 0.12), random.getLogUniform(0.25, 1));
  }
  return crackle;
}

/** The low flutter of the flames, the hiss of escaping gas, and crackles. */
export function synthesizeCampfire(random: Random): Signal {
  const flames = addGainDrift(
    random,
    addGainDrift(random, createNoiseBand(random, 55, 200), 0.09, 0.7),
    1.3,
    0.3,
  );
  const hiss = addGainDrift(random, createNoiseBand(random, 1_500, 7_000), 0.3, 0.7);
  const crackles = scatterEvents(random, 20, 0.03, () => createCrackle(random));
  const embers = scatterEvents(random, 13, 0.05, () => createNoiseBurst(random, 0.0001, 0.0003));
  return mixLayers(
    [flames, 0],
    [hiss, -24],
    [applyFilters(limitCrest(crackles, 19), createLowPass(7_000)), -6],
    [applyFilters(embers, createHighPass(1_500), createLowPass(8_000)), -22],
  );
}
