import { createObservableValue, type MutableObservableValue } from '../../src/services/observable';
import type {
  AudioFileInfo,
  SoundPlayerService,
  SoundPlayerStatus,
  SoundSource,
} from '../../src/services/soundPlayer';

interface FakeSoundPlayer extends SoundPlayerService {
  /** Set it to act as the OS or the lock screen does. */
  status: MutableObservableValue<SoundPlayerStatus>;
  /** The source that is playing, or null while the player is silent. */
  getPlayingSource(): SoundSource | null;
  getGain(): number;
  getLockScreenTitle(): string | null;
  /** While true, `play` and `resume` fail. */
  setPlaybackFailing(isFailing: boolean): void;
  /** Sets what `probeFile` resolves with. By default every file is 90 s of audio. */
  setProbeResult(result: AudioFileInfo | null): void;
}

/** A player that starts synchronously and makes no sound. */
export function createFakeSoundPlayer(): FakeSoundPlayer {
  const status = createObservableValue<SoundPlayerStatus>('stopped');
  let currentSource: SoundSource | null = null;
  let currentGain = 1;
  let lockScreenTitle: string | null = null;
  let isPlaybackFailing = false;
  let probeResult: AudioFileInfo | null = { durationSec: 90 };

  function startPlayback() {
    status.setValue('starting');
    status.setValue(isPlaybackFailing ? 'failed' : 'playing');
  }

  return {
    play(source) {
      currentSource = source;
      startPlayback();
    },
    pause: () => status.setValue('paused'),
    resume: startPlayback,
    stop: () => status.setValue('stopped'),
    setGain(gain) {
      currentGain = gain;
    },
    setLockScreenTitle(title) {
      lockScreenTitle = title;
    },
    status,
    probeFile: async () => probeResult,
    getPlayingSource: () => (status.getValue() === 'playing' ? currentSource : null),
    getGain: () => currentGain,
    getLockScreenTitle: () => lockScreenTitle,
    setPlaybackFailing(isFailing) {
      isPlaybackFailing = isFailing;
    },
    setProbeResult(result) {
      probeResult = result;
    },
  };
}
