import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import type { SoundSource } from '../../services/soundPlayer';
import { createCleanupScope } from '../cleanupScope';
import { createLevelRamp } from '../levelRamp';
import { observeState, type StoreApi } from '../store';
import type { Track } from './catalog';
import {
  fadeOutFinished,
  selectCurrentTrack,
  selectIsDucked,
  selectPlaybackRequest,
  selectVolume,
} from './soundsSlice';

const FADE_IN_MS = 1_500;
const DUCK_RAMP_MS = 150;
/** 18 dB down, after the squaring in `applyGain`. */
const DUCKED_LEVEL = 0.35;

function getSource(track: Track): SoundSource {
  return 'relativePath' in track
    ? { kind: 'imported', relativePath: track.relativePath }
    : { kind: 'bundled', trackId: track.id };
}

/** Makes the player follow the requested track, intent, volume and ducking. */
export function startPlayerDriver(store: StoreApi, { clock, soundPlayer }: Services): Unsubscribe {
  const fade = createLevelRamp(clock, applyGain);
  const ducking = createLevelRamp(clock, applyGain);
  let loadedTrackId: string | null = null;

  function applyGain() {
    // Squaring makes equal slider and fade steps sound roughly equal.
    soundPlayer.setGain((selectVolume(store.getState()) * fade.getLevel() * ducking.getLevel()) ** 2);
  }

  function isPlayerRunning() {
    const status = soundPlayer.status.getValue();
    return status === 'starting' || status === 'playing';
  }

  function playWithFadeIn(track: Track) {
    const isNewTrack = track.id !== loadedTrackId;
    loadedTrackId = track.id;
    if (isNewTrack || !isPlayerRunning()) fade.setLevel(0);
    fade.startRamp(1, FADE_IN_MS);
    if (isNewTrack) soundPlayer.play(getSource(track));
    else if (!isPlayerRunning()) soundPlayer.resume();
  }

  function pausePlayer() {
    if (isPlayerRunning()) soundPlayer.pause();
    // The lock screen resumes the player directly, so the gain must not depend on a later timer.
    fade.setLevel(1);
  }

  function stopPlayer() {
    fade.cancel();
    if (loadedTrackId === null) return;
    loadedTrackId = null;
    soundPlayer.stop();
  }

  function applyRequest({ intent, fadeOutMs }: ReturnType<typeof selectPlaybackRequest>) {
    const track = selectCurrentTrack(store.getState());
    if (track === undefined || intent === 'stopped') stopPlayer();
    else if (intent === 'playing') playWithFadeIn(track);
    else if (intent === 'fadingOut') fade.startRamp(0, fadeOutMs, () => store.dispatch(fadeOutFinished()));
    else pausePlayer();
  }

  function applyDucking(isDucked: boolean) {
    const level = isDucked ? DUCKED_LEVEL : 1;
    if (isPlayerRunning()) ducking.startRamp(level, DUCK_RAMP_MS);
    else ducking.setLevel(level);
  }

  const scope = createCleanupScope();
  scope.add(stopPlayer);
  scope.add(ducking.cancel);
  scope.add(observeState(store, selectVolume, applyGain));
  scope.add(observeState(store, selectIsDucked, applyDucking));
  scope.add(observeState(store, selectPlaybackRequest, applyRequest));
  return scope.dispose;
}
