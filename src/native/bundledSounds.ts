const SOUND_ASSETS: Record<string, number> = {
  rain: require('../../assets/sounds/rain.m4a'),
  'white-noise': require('../../assets/sounds/white-noise.m4a'),
  ocean: require('../../assets/sounds/ocean.m4a'),
  'brown-noise': require('../../assets/sounds/brown-noise.m4a'),
  heartbeat: require('../../assets/sounds/heartbeat.m4a'),
  forest: require('../../assets/sounds/forest.m4a'),
  campfire: require('../../assets/sounds/campfire.m4a'),
  'pink-noise': require('../../assets/sounds/pink-noise.m4a'),
  crickets: require('../../assets/sounds/crickets.m4a'),
  womb: require('../../assets/sounds/womb.m4a'),
  shush: require('../../assets/sounds/shush.m4a'),
  fan: require('../../assets/sounds/fan.m4a'),
  stream: require('../../assets/sounds/stream.m4a'),
  wind: require('../../assets/sounds/wind.m4a'),
  'far-thunder': require('../../assets/sounds/far-thunder.m4a'),
  snowfall: require('../../assets/sounds/snowfall.m4a'),
  underwater: require('../../assets/sounds/underwater.m4a'),
  'car-ride': require('../../assets/sounds/car-ride.m4a'),
  'night-train': require('../../assets/sounds/night-train.m4a'),
  airplane: require('../../assets/sounds/airplane.m4a'),
};

/** Returns the Metro asset of a bundled track. */
export function getBundledSoundAsset(trackId: string): number {
  const asset = SOUND_ASSETS[trackId];
  if (asset === undefined) throw new RangeError(`trackId ${trackId} has no bundled sound`);
  return asset;
}
