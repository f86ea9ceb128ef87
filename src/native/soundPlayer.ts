import { createAudioPlayer, type AudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';

import { createObservableValue } from '../services/observable';
import type {
  AudioFileInfo,
  SoundPlayerService,
  SoundPlayerStatus,
  SoundSource,
} from '../services/soundPlayer';
import { getBundledSoundAsset } from './bundledSounds';
import { getSoundFile } from './soundDirectory';

/** Without `keepAudioSessionActive`, a pause deactivates the iOS audio session and stops capture with it. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true, updateInterval: 1_000 };
const LOCK_SCREEN_ARTIST = 'Sleep Sounds';
/** `isLiveStream` hides the position bar, which means nothing for a loop. */
const LOCK_SCREEN_OPTIONS = { isLiveStream: true, showSeekBackward: false, showSeekForward: false };
const PROBE_TIMEOUT_MS = 10_000;

function getAudioSource(source: SoundSource): AudioSource {
  return source.kind === 'bundled'
    ? getBundledSoundAsset(source.trackId)
    : getSoundFile(source.relativePath).uri;
}

function probeFile(relativePath: string): Promise<AudioFileInfo | null> {
  const player = createAudioPlayer(null, PLAYER_OPTIONS);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return new Promise<AudioFileInfo | null>((resolve) => {
    timeoutId = setTimeout(() => resolve(null), PROBE_TIMEOUT_MS);
    player.addListener('playbackStatusUpdate', ({ error, isLoaded, duration }) => {
      if (error) resolve(null);
      else if (isLoaded) resolve({ durationSec: duration > 0 ? duration : null });
    });
    // The source is set after the listener, because the library reports a failure only once.
    player.replace(getAudioSource({ kind: 'imported', relativePath }));
  }).finally(() => {
    clearTimeout(timeoutId);
    player.remove();
    player.release();
  });
}

export function createSoundPlayerService(): SoundPlayerService {
  const status = createObservableValue<SoundPlayerStatus>('stopped');
  let player: AudioPlayer | undefined;
  let currentGain = 1;
  let lockScreenTitle: string | null = null;

  /** Reads the player and not the event, because an event can predate the latest command. */
  function handleStatusUpdate(updatedPlayer: AudioPlayer, { error }: AudioStatus) {
    const currentStatus = status.getValue();
    if (currentStatus === 'stopped' || currentStatus === 'failed') {
      // After a call the library resumes every player that the call paused, even one stopped since.
      if (updatedPlayer.playing) updatedPlayer.pause();
    } else if (error) {
      status.setValue('failed');
    } else if (updatedPlayer.playing) {
      status.setValue('playing');
    } else if (updatedPlayer.paused && updatedPlayer.isLoaded && !updatedPlayer.isBuffering) {
      status.setValue('paused');
    }
  }

  /** One player lives as long as the app, so the lock-screen controls survive a change of track. */
  function getPlayer(): AudioPlayer {
    if (player !== undefined) return player;
    const newPlayer = createAudioPlayer(null, PLAYER_OPTIONS);
    newPlayer.loop = true;
    newPlayer.volume = currentGain;
    newPlayer.addListener('playbackStatusUpdate', (update) => handleStatusUpdate(newPlayer, update));
    player = newPlayer;
    return newPlayer;
  }

  function startPlayback(newSource?: SoundSource) {
    status.setValue('starting');
    try {
      if (newSource !== undefined) {
        // On iOS, replacing the source of a playing player schedules a start that `pause` does not cancel.
        getPlayer().pause();
        getPlayer().replace(getAudioSource(newSource));
      }
      getPlayer().play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      status.setValue('failed');
    }
  }

  function pausePlayer(nextStatus: SoundPlayerStatus) {
    player?.pause();
    status.setValue(nextStatus);
  }

  return {
    play: startPlayback,
    pause: () => pausePlayer('paused'),
    resume: () => startPlayback(),
    stop: () => pausePlayer('stopped'),
    setGain(gain) {
      currentGain = gain;
      if (player !== undefined) player.volume = gain;
    },
    setLockScreenTitle(title) {
      if (title === lockScreenTitle) return;
      if (title === null) {
        getPlayer().setActiveForLockScreen(false);
      } else if (lockScreenTitle === null) {
        getPlayer().setActiveForLockScreen(true, { title, artist: LOCK_SCREEN_ARTIST }, LOCK_SCREEN_OPTIONS);
      } else {
        getPlayer().updateLockScreenMetadata({ title, artist: LOCK_SCREEN_ARTIST });
      }
      lockScreenTitle = title;
    },
    status,
    probeFile,
  };
}
