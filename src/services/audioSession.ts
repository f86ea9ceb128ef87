import type { ObservableValue } from './observable';

/** `viewerTalk` is `viewer` with the microphone open. */
export type AudioMode = 'idle' | 'sleepSounds' | 'viewer' | 'viewerTalk' | 'camera';

export type AudioRoute = 'speaker' | 'earpiece' | 'headphones' | 'bluetooth' | 'other';

export interface AudioOutput {
  /** The system's media volume, 0 to 1. */
  volume: number;
  route: AudioRoute;
}

export interface AudioSessionService {
  /** Configures and activates the OS audio session. Calls apply in order. */
  setMode(mode: AudioMode): Promise<void>;
  getOutput(): AudioOutput;
  /** True while a call or another app holds the audio. The service reactivates the session afterwards. */
  isInterrupted: ObservableValue<boolean>;
}
