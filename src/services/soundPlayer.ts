import type { ObservableValue } from './observable';

/** `relativePath` names a file of `SoundFileService`. */
export type SoundSource = { kind: 'bundled'; trackId: string } | { kind: 'imported'; relativePath: string };

/** `starting` lasts from `play` or `resume` until the first sample plays. */
export type SoundPlayerStatus = 'stopped' | 'starting' | 'playing' | 'paused' | 'failed';

export interface AudioFileInfo {
  /** Null when the container does not state it, as in a raw AAC stream. */
  durationSec: number | null;
}

/** The device's one looping player. It never configures or deactivates the audio session. */
export interface SoundPlayerService {
  /** Replaces the current source and loops `source` from its beginning. */
  play(source: SoundSource): void;
  pause(): void;
  resume(): void;
  /** Unlike after `pause`, the OS cannot restart playback. */
  stop(): void;
  /** Sets the linear gain, 0 to 1. */
  setGain(gain: number): void;
  /** Shows play and pause on the lock screen under `title`. Null removes the controls. */
  setLockScreenTitle(title: string | null): void;
  /** Also changes when the OS or the lock screen pauses or resumes playback. */
  status: ObservableValue<SoundPlayerStatus>;
  /** Loads the file without playing it or disturbing playback. Resolves with null if it cannot be played. */
  probeFile(relativePath: string): Promise<AudioFileInfo | null>;
}
