import { selectIsSessionOpen } from '../session/selectors';
import type { AppThunk } from '../store';
import { findTrack, isTrackLocked } from './catalog';
import {
  duckingChanged,
  fadeOutRequested,
  pauseRequested,
  playRequested,
  selectImportedTracks,
  timerSelected,
  volumeChanged,
  type TimerMinutes,
} from './soundsSlice';

const FADE_OUT_MS = 3_000;

/** Fades the track in. Returns false, and changes nothing, for a locked or unknown `trackId`. */
export function playTrack({
  trackId,
  isUnlocked,
}: {
  trackId: string;
  isUnlocked: boolean;
}): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const track = findTrack(trackId, selectImportedTracks(getState()));
    if (track === undefined || isTrackLocked(track, isUnlocked)) return false;
    // The timer belongs to Sleep Sounds. Soothe plays until the Viewer stops it.
    const hasTimer = !selectIsSessionOpen(getState());
    dispatch(playRequested({ trackId, nowMs: services.clock.getMonotonicMs(), hasTimer }));
    return true;
  };
}

export function pausePlayback() {
  return pauseRequested();
}

export function fadeOutPlayback() {
  return fadeOutRequested({ durationMs: FADE_OUT_MS });
}

/** `volume` is the slider position, 0 to 1. */
export function setPlaybackVolume(volume: number) {
  return volumeChanged(volume);
}

export function setPlaybackDucked(isDucked: boolean) {
  return duckingChanged(isDucked);
}

/** The countdown starts now during playback, and otherwise at the next play. */
export function setSleepTimer(minutes: TimerMinutes | null): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(timerSelected({ minutes, nowMs: services.clock.getMonotonicMs() }));
  };
}
