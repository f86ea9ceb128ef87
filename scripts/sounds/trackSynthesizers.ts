import type { BundledTrackId } from '../../src/features/sounds/catalog';
import type { Random } from './dsp/random';
import type { Signal } from './dsp/signal';
import { synthesizeHeartbeat, synthesizeShush, synthesizeWomb } from './tracks/body';
import {
  synthesizeAirplane,
  synthesizeCarRide,
  synthesizeFan,
  synthesizeNightTrain,
} from './tracks/machines';
import { synthesizeBrownNoise, synthesizePinkNoise, synthesizeWhiteNoise } from './tracks/noise';
import { synthesizeCampfire, synthesizeCrickets, synthesizeForest } from './tracks/outdoors';
import { synthesizeOcean, synthesizeRain, synthesizeStream, synthesizeUnderwater } from './tracks/water';
import { synthesizeFarThunder, synthesizeSnowfall, synthesizeWind } from './tracks/weather';

/** Each function returns one loop at an arbitrary level. */
export const TRACK_SYNTHESIZERS: Record<BundledTrackId, (random: Random) => Signal> = {
  rain: synthesizeRain,
  'white-noise': synthesizeWhiteNoise,
  ocean: synthesizeOcean,
  'brown-noise': synthesizeBrownNoise,
  heartbeat: synthesizeHeartbeat,
  forest: synthesizeForest,
  campfire: synthesizeCampfire,
  'pink-noise': synthesizePinkNoise,
  crickets: synthesizeCrickets,
  womb: synthesizeWomb,
  shush: synthesizeShush,
  fan: synthesizeFan,
  stream: synthesizeStream,
  wind: synthesizeWind,
  'far-thunder': synthesizeFarThunder,
  snowfall: synthesizeSnowfall,
  underwater: synthesizeUnderwater,
  'car-ride': synthesizeCarRide,
  'night-train': synthesizeNightTrain,
  airplane: synthesizeAirplane,
};
