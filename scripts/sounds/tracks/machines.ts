import { addReverb, applyFilters, createBandPass, createLowPass, createResonance } from '../dsp/filters';
import type { Random } from '../dsp/random';
import { addEvent, createSignal, mixLayers, multiplySignals, type Signal } from '../dsp/signal';
import {
  addGainDrift,
  createBrownNoise,
  createDrift,
  createHarmonicLoop,
  createNoiseBand,
  createNoiseBurst,
  createWhiteNoise,
  repeatEvents,
  scatterEvents,
} from '../dsp/sources';

const FAN_ROTATION_HZ = 19;
const FAN_BLADE_COUNT = 5;

/** Turbulence that pulses with each rotation, the blade-passing tone, and the motor's mains hum. */
export function synthesizeFan(random: Random): Signal {
  const air = applyFilters(
    createNoiseBand(random, 130, 2_500),
    createResonance(310, 20, 8),
    createResonance(850, 2.6, 2),
    createResonance(1_900, 7, 4),
  );
  const pulsation = createHarmonicLoop(FAN_ROTATION_HZ, [0.04, 0, 0, 0, 0.16]).map((sample) => 1 + sample);
  const bladeTone = createHarmonicLoop(FAN_ROTATION_HZ * FAN_BLADE_COUNT, [1, 0.8, 0.55, 0.35, 0.2, 0.12]);
  return mixLayers(
    [multiplySignals(air, pulsation), 0],
    [addGainDrift(random, bladeTone, 0.4, 0.25), 2],
    [createHarmonicLoop(120, [1, 0.4, 0.25]), -20],
  );
}

/** A wheel meets a joint and excites a resonance of the vehicle's body. */
function createWheelImpact(random: Random, resonanceHz: number, decaySec: number): Signal {
  return applyFilters(createNoiseBurst(random, 0.004, decaySec), createBandPass(resonanceHz, 1.6));
}

/** From the back seat: engine orders, tyre roar on a changing surface, and soft road joints. */
export function synthesizeCarRide(random: Random): Signal {
  // A four-cylinder engine at 2,100 rpm fires twice per revolution, so even harmonics dominate.
  const engine = createHarmonicLoop(35, [0, 1, 0.25, 0.7, 0.2, 0.45, 0.12, 0.3, 0.08, 0.18, 0.05, 0.1]);
  const road = applyFilters(createBrownNoise(random, 120), createResonance(220, 5, 7), createLowPass(700));
  const tyres = applyFilters(
    createWhiteNoise(random),
    createBandPass(createDrift(random, 7, 650, 900), 1.3),
    createLowPass(4_000),
  );
  const joints = repeatEvents(random, 13, 2.5, () => {
    const axles = createSignal(0.6);
    for (const startSec of [0, 0.12]) addEvent(axles, createWheelImpact(random, 150, 0.04), startSec);
    return axles;
  });
  return mixLayers(
    [addGainDrift(random, road, 0.25, 0.5), 0],
    [addGainDrift(random, addGainDrift(random, engine, 0.1, 0.25), 8, 0.35), 0],
    [addGainDrift(random, tyres, 5, 0.35), -3],
    [applyFilters(joints, createLowPass(500)), -17],
  );
}

const RAIL_JOINT_COUNT = 44;
/** When the four axles of two adjacent bogies cross one rail joint. */
const AXLE_HITS = [
  { startSec: 0, resonanceHz: 780, gain: 0.8 },
  { startSec: 0.14, resonanceHz: 600, gain: 1 },
  { startSec: 0.46, resonanceHz: 700, gain: 0.7 },
  { startSec: 0.6, resonanceHz: 510, gain: 0.95 },
];

/** From a sleeping car: wheels over rail joints, the rolling rumble, and faintly singing rails. */
export function synthesizeNightTrain(random: Random): Signal {
  const joints = repeatEvents(random, RAIL_JOINT_COUNT, 0.02, () => {
    const hits = createSignal(1.2);
    for (const { startSec, resonanceHz, gain } of AXLE_HITS) {
      addEvent(
        hits,
        createWheelImpact(random, resonanceHz, 0.021),
        startSec,
        gain * random.getUniform(0.8, 1),
      );
      addEvent(hits, createWheelImpact(random, 120, 0.05), startSec, gain);
    }
    return hits;
  });
  const rolling = applyFilters(
    createNoiseBand(random, 70, 4_000),
    createResonance(250, 4, 11),
    createResonance(700, 11, 5),
  );
  const rails = applyFilters(createWhiteNoise(random), createBandPass(1_700, 30), createLowPass(2_000));
  const rattles = scatterEvents(random, 9, 0.1, () =>
    createWheelImpact(random, random.getLogUniform(700, 2_000), 0.008),
  );
  return mixLayers(
    [addReverb(applyFilters(joints, createLowPass(2_200)), 0.6, 2_000, -15), -4],
    [addGainDrift(random, rolling, 0.7, 0.25), 0],
    [addGainDrift(random, rails, 3, 0.6), -17],
    [rattles, -19],
  );
}

/** A cabin at cruise: boundary-layer roar, two engines that beat slowly against each other, and air vents. */
export function synthesizeAirplane(random: Random): Signal {
  const boundaryLayer = applyFilters(
    createNoiseBand(random, 200, 790),
    createResonance(280, 2, 2),
    createResonance(350, 3.6, 6),
  );
  const shaftAmplitudes = [1, 0.5, 0.4, 0.2];
  const engines = mixLayers(
    [createHarmonicLoop(108, shaftAmplitudes), 0],
    [createHarmonicLoop(108.2, shaftAmplitudes), -6],
  );
  const whineHz = 4_300;
  const fanWhine = applyFilters(
    createWhiteNoise(random),
    createBandPass(whineHz, 60),
    createBandPass(whineHz, 60),
  );
  return mixLayers(
    [addGainDrift(random, boundaryLayer, 4, 0.1), 0],
    [engines, -5],
    [fanWhine, -24],
    [createNoiseBand(random, 2_000, 6_000), -12],
  );
}
