interface BundledTrack {
  /** Also the base name of the track's file in `assets/sounds`. */
  id: string;
  title: string;
  free: boolean;
}

/** In display order. */
export const BUNDLED_TRACKS = [
  { id: 'rain', title: 'Rain', free: true },
  { id: 'white-noise', title: 'White Noise', free: true },
  { id: 'ocean', title: 'Ocean', free: true },
  { id: 'brown-noise', title: 'Brown Noise', free: true },
  { id: 'heartbeat', title: 'Heartbeat', free: true },
  { id: 'forest', title: 'Forest', free: false },
  { id: 'campfire', title: 'Campfire', free: false },
  { id: 'pink-noise', title: 'Pink Noise', free: false },
  { id: 'crickets', title: 'Crickets', free: false },
  { id: 'womb', title: 'Womb', free: false },
  { id: 'shush', title: 'Shush', free: false },
  { id: 'fan', title: 'Fan', free: false },
  { id: 'stream', title: 'Stream', free: false },
  { id: 'wind', title: 'Wind', free: false },
  { id: 'far-thunder', title: 'Far Thunder', free: false },
  { id: 'snowfall', title: 'Snowfall', free: false },
  { id: 'underwater', title: 'Underwater', free: false },
  { id: 'car-ride', title: 'Car Ride', free: false },
  { id: 'night-train', title: 'Night Train', free: false },
  { id: 'airplane', title: 'Airplane', free: false },
] as const satisfies readonly BundledTrack[];

export type BundledTrackId = (typeof BUNDLED_TRACKS)[number]['id'];

export interface ImportedTrack {
  id: string;
  title: string;
  /** The file's path in `SoundFileService`. */
  relativePath: string;
  durationSec: number | null;
  /** ISO 8601. Null for a file that was recovered without its stored record. */
  addedAt: string | null;
}

export type Track = BundledTrack | ImportedTrack;

export function findTrack(trackId: string | null, importedTracks: ImportedTrack[]): Track | undefined {
  return [...BUNDLED_TRACKS, ...importedTracks].find((track) => track.id === trackId);
}

export function isTrackLocked(track: Track, isUnlocked: boolean): boolean {
  return !isUnlocked && !('free' in track && track.free);
}
