import type { ImageSourcePropType } from 'react-native';

export const ILLUSTRATIONS = {
  'app-icon': require('../../assets/illustrations/app-icon.webp'),
  'card-camera': require('../../assets/illustrations/card-camera.webp'),
  'card-sleep-sounds': require('../../assets/illustrations/card-sleep-sounds.webp'),
  'card-viewer': require('../../assets/illustrations/card-viewer.webp'),
  disconnected: require('../../assets/illustrations/disconnected.webp'),
  'hotspot-guide': require('../../assets/illustrations/hotspot-guide.webp'),
  'night-sky': require('../../assets/illustrations/night-sky.webp'),
  permission: require('../../assets/illustrations/permission.webp'),
  'placement-guide': require('../../assets/illustrations/placement-guide.webp'),
  'starry-sky': require('../../assets/illustrations/starry-sky.webp'),
  welcome: require('../../assets/illustrations/welcome.webp'),
} satisfies Record<string, ImageSourcePropType>;
export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** The artwork of each bundled track, by track id. */
export const TRACK_ARTWORK: Record<string, ImageSourcePropType> = {
  airplane: require('../../assets/illustrations/sound-airplane.webp'),
  'brown-noise': require('../../assets/illustrations/sound-brown-noise.webp'),
  campfire: require('../../assets/illustrations/sound-campfire.webp'),
  'car-ride': require('../../assets/illustrations/sound-car-ride.webp'),
  crickets: require('../../assets/illustrations/sound-crickets.webp'),
  fan: require('../../assets/illustrations/sound-fan.webp'),
  'far-thunder': require('../../assets/illustrations/sound-far-thunder.webp'),
  forest: require('../../assets/illustrations/sound-forest.webp'),
  heartbeat: require('../../assets/illustrations/sound-heartbeat.webp'),
  'night-train': require('../../assets/illustrations/sound-night-train.webp'),
  ocean: require('../../assets/illustrations/sound-ocean.webp'),
  'pink-noise': require('../../assets/illustrations/sound-pink-noise.webp'),
  rain: require('../../assets/illustrations/sound-rain.webp'),
  shush: require('../../assets/illustrations/sound-shush.webp'),
  snowfall: require('../../assets/illustrations/sound-snowfall.webp'),
  stream: require('../../assets/illustrations/sound-stream.webp'),
  underwater: require('../../assets/illustrations/sound-underwater.webp'),
  'white-noise': require('../../assets/illustrations/sound-white-noise.webp'),
  wind: require('../../assets/illustrations/sound-wind.webp'),
  womb: require('../../assets/illustrations/sound-womb.webp'),
};
