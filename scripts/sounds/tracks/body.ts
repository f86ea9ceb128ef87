import { addReverb, applyFilters, createHighPass, createLowPass, createResonance } from '../dsp/filters';
import type { Random } from '../dsp/random';
import {
  addEvent,
  createSignal,
  getDecayEnvelope,
  getSustainEnvelope,
  mixLayers,
  multiplySignals,
  type Signal,
} from '../dsp/signal';
import {
  addGainDrift,
  createBubble,
  createDrift,
  createNoiseBand,
  createTone,
  createWhiteNoise,
  repeatEvents,
  scatterEvents,
} from '../dsp/sources';

/** 64 beats a minute, an adult at rest. */
const BEAT_COUNT = 68;
const SYSTOLE_SEC = 0.31;

/** Modes of the chest wall. The upper ones are stronger than in life, so that a phone speaker carries them. */
const CHEST_MODES = [
  { ratio: 1, amplitude: 0.9, decaySec: 0.045 },
  { ratio: 1.9, amplitude: 0.75, decaySec: 0.034 },
  { ratio: 3.1, amplitude: 0.7, decaySec: 0.028 },
  { ratio: 4.6, amplitude: 0.75, decaySec: 0.022 },
  { ratio: 6.4, amplitude: 0.55, decaySec: 0.018 },
];

/** A closing valve strikes the chest wall. The pitch falls as the tissue relaxes. */
function createValveSound(random: Random, frequencyHz: number): Signal {
  const sound = createSignal(0.35);
  for (const { ratio, amplitude, decaySec } of CHEST_MODES) {
    const modeHz = frequencyHz * ratio * random.getUniform(0.97, 1.03);
    const mode = createTone(
      0.35,
      (timeSec) => modeHz * (0.85 + 0.35 * Math.exp(-timeSec / 0.04)),
      (timeSec) => getDecayEnvelope(timeSec, 0.018, decaySec),
    );
    addEvent(sound, mode, 0, amplitude);
  }
  return sound;
}

/** The first heart sound, and the higher, softer second one at the end of systole. */
function createHeartbeat(random: Random): Signal {
  const beat = createSignal(0.7);
  addEvent(beat, createValveSound(random, 66), 0, random.getUniform(0.92, 1));
  addEvent(beat, createValveSound(random, 82), SYSTOLE_SEC, random.getUniform(0.6, 0.7));
  return beat;
}

export function synthesizeHeartbeat(random: Random): Signal {
  const beats = repeatEvents(random, BEAT_COUNT, 0.015, () => createHeartbeat(random));
  return mixLayers([beats, 0], [createNoiseBand(random, 60, 400), -20]);
}

/** Blood surges through the uterine arteries after each beat, heard through fluid. */
export function synthesizeWomb(random: Random): Signal {
  const pulse = repeatEvents(random, BEAT_COUNT, 0, () =>
    createSignal(
      2,
      (timeSec) =>
        getDecayEnvelope(timeSec - 0.05, 0.11, 0.13) +
        0.3 * getDecayEnvelope(timeSec - SYSTOLE_SEC - 0.1, 0.1, 0.2),
    ),
  );
  const cutoffsHz = pulse.map((level) => 220 + 220 * level);
  const flow = applyFilters(createNoiseBand(random, 90, cutoffsHz), createLowPass(cutoffsHz, 3));
  const beats = repeatEvents(random, BEAT_COUNT, 0, () => createHeartbeat(random));
  const fluid = scatterEvents(random, 2, 0.2, () => createBubble(random.getLogUniform(160, 380), 0.1));
  return mixLayers(
    [
      multiplySignals(
        flow,
        pulse.map((level) => 0.18 + level),
      ),
      0,
    ],
    [applyFilters(beats, createLowPass(260)), 0],
    [addReverb(fluid, 1, 600, 0), -18],
  );
}

const BREATH_COUNT = 26;

/** Turbulence at the teeth, shaped by the cavity in front of the tongue: one long "shh" per breath. */
export function synthesizeShush(random: Random): Signal {
  const airflow = repeatEvents(random, BREATH_COUNT, 0.15, () => {
    const durationSec = random.getUniform(1.85, 2.15);
    const strength = random.getUniform(0.85, 1);
    return createSignal(
      durationSec,
      (timeSec) => strength * (1 - 0.12 * timeSec) * getSustainEnvelope(timeSec, 0.3, 0.55, durationSec),
    );
  });
  // The lips open slightly as the airflow rises, which raises the cavity's resonance.
  const formantsHz = multiplySignals(
    airflow.map((flow) => 2_050 + 450 * flow),
    createDrift(random, 2, 0.95, 1.05),
  );
  const friction = applyFilters(
    createWhiteNoise(random),
    createHighPass(1_400),
    createResonance(formantsHz, 4, 12),
    createResonance(
      formantsHz.map((frequencyHz) => frequencyHz * 1.55),
      4,
      7,
    ),
    createLowPass(5_000),
  );
  const voice = addGainDrift(random, multiplySignals(friction, airflow), 0.08, 0.12);
  return mixLayers([addReverb(voice, 0.5, 4_000, -12), 0], [createNoiseBand(random, 150, 1_500), -9]);
}
