import { setAudioModeAsync } from 'expo-audio';

import type { AudioMode, AudioSessionService } from '../../services/audioSession';

export type ModeController = Pick<AudioSessionService, 'setMode' | 'isInterrupted'>;

/** Outside these modes expo-audio handles interruptions: it pauses its player and resumes it afterwards. */
export function isSessionMode(mode: AudioMode): boolean {
  return mode !== 'idle' && mode !== 'sleepSounds';
}

export function configureExpoAudio(interruptionMode: 'doNotMix' | 'mixWithOthers'): Promise<void> {
  return setAudioModeAsync({ interruptionMode, playsInSilentMode: true, shouldPlayInBackground: true });
}
