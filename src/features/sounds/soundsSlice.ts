import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SoundPlayerStatus } from '../../services/soundPlayer';
import { findTrack, type ImportedTrack } from './catalog';

export const TIMER_OPTIONS_MINUTES = [15, 30, 60, 120] as const;
export type TimerMinutes = (typeof TIMER_OPTIONS_MINUTES)[number];

/** What the player should be doing. `interrupted` resumes by itself; `paused` waits for the user. */
type PlaybackIntent = 'stopped' | 'playing' | 'fadingOut' | 'paused' | 'interrupted';

interface SoundPreferences {
  trackId: string | null;
  /** The slider position, 0 to 1. */
  volume: number;
  timerMinutes: TimerMinutes | null;
}

interface SoundsState extends SoundPreferences {
  intent: PlaybackIntent;
  fadeOutMs: number;
  /** Whether the real player is producing sound. */
  isPlaying: boolean;
  hasFailed: boolean;
  isDucked: boolean;
  /** Monotonic time at which the timer's fade-out reaches silence. It keeps running through a pause. */
  timerEndsAtMs: number | null;
  importedTracks: ImportedTrack[];
  isImporting: boolean;
}

const initialState: SoundsState = {
  trackId: null,
  volume: 0.7,
  timerMinutes: null,
  intent: 'stopped',
  fadeOutMs: 0,
  isPlaying: false,
  hasFailed: false,
  isDucked: false,
  timerEndsAtMs: null,
  importedTracks: [],
  isImporting: false,
};

function setIntent(state: SoundsState, intent: PlaybackIntent) {
  // A timer whose fade-out has begun is cleared, whatever ends the fade-out.
  if (intent === 'stopped' || state.intent === 'fadingOut') state.timerEndsAtMs = null;
  state.intent = intent;
}

/** A fade-out is never resumed: the sound was about to end. */
function suspendPlayback(state: SoundsState, intent: 'paused' | 'interrupted') {
  if (state.intent === 'playing') setIntent(state, intent);
  else if (state.intent === 'fadingOut') setIntent(state, 'stopped');
}

function startTimer(state: SoundsState, nowMs: number) {
  state.timerEndsAtMs = state.timerMinutes === null ? null : nowMs + state.timerMinutes * 60_000;
}

export const soundsSlice = createSlice({
  name: 'sounds',
  initialState,
  reducers: {
    preferencesLoaded(state, { payload }: PayloadAction<SoundPreferences>) {
      Object.assign(state, payload);
    },
    playRequested(state, { payload }: PayloadAction<{ trackId: string; nowMs: number; hasTimer: boolean }>) {
      setIntent(state, 'playing');
      state.trackId = payload.trackId;
      state.hasFailed = false;
      if (!payload.hasTimer) state.timerEndsAtMs = null;
      else if ((state.timerEndsAtMs ?? -Infinity) <= payload.nowMs) startTimer(state, payload.nowMs);
    },
    pauseRequested(state) {
      // iOS resumes a merely paused player when the interruption ends.
      if (state.intent === 'interrupted') setIntent(state, 'stopped');
      else suspendPlayback(state, 'paused');
    },
    fadeOutRequested(state, { payload }: PayloadAction<{ durationMs: number }>) {
      if (state.intent === 'playing' || state.intent === 'fadingOut') {
        state.intent = 'fadingOut';
        state.fadeOutMs = payload.durationMs;
      } else {
        setIntent(state, 'stopped');
      }
    },
    fadeOutFinished(state) {
      setIntent(state, 'stopped');
    },
    interruptionChanged(state, { payload: isInterrupted }: PayloadAction<boolean>) {
      if (isInterrupted) suspendPlayback(state, 'interrupted');
      else if (state.intent === 'interrupted') setIntent(state, 'playing');
    },
    playerStatusChanged(state, { payload: status }: PayloadAction<SoundPlayerStatus>) {
      state.isPlaying = status === 'playing';
      if (status === 'failed') {
        state.hasFailed = true;
        setIntent(state, 'stopped');
      } else if (status === 'paused') {
        suspendPlayback(state, 'paused');
      }
    },
    volumeChanged(state, { payload: volume }: PayloadAction<number>) {
      state.volume = Math.min(1, Math.max(0, volume));
    },
    duckingChanged(state, { payload: isDucked }: PayloadAction<boolean>) {
      state.isDucked = isDucked;
    },
    timerSelected(state, { payload }: PayloadAction<{ minutes: TimerMinutes | null; nowMs: number }>) {
      state.timerMinutes = payload.minutes;
      if (state.intent === 'fadingOut') setIntent(state, 'playing');
      if (state.intent === 'playing' || state.intent === 'interrupted') startTimer(state, payload.nowMs);
      else state.timerEndsAtMs = null;
    },
    importActivityChanged(state, { payload: isImporting }: PayloadAction<boolean>) {
      state.isImporting = isImporting;
    },
    importedTracksChanged(state, { payload: importedTracks }: PayloadAction<ImportedTrack[]>) {
      state.importedTracks = importedTracks;
      if (findTrack(state.trackId, importedTracks) === undefined) {
        setIntent(state, 'stopped');
        state.trackId = null;
        state.hasFailed = false;
      }
    },
  },
  selectors: {
    selectPlayback: createSelector(
      [
        (state: SoundsState) => state.trackId,
        (state: SoundsState) => state.isPlaying,
        (state: SoundsState) => state.hasFailed,
        (state: SoundsState) => state.volume,
      ],
      (trackId, isPlaying, hasFailed, volume) => ({ trackId, isPlaying, hasFailed, volume }),
    ),
    selectPlaybackRequest: createSelector(
      [
        (state: SoundsState) => state.trackId,
        (state: SoundsState) => state.intent,
        (state: SoundsState) => state.fadeOutMs,
      ],
      (trackId, intent, fadeOutMs) => ({ trackId, intent, fadeOutMs }),
    ),
    /** Stays true through an interruption, so that the audio session reports its end. */
    selectIsPlaybackRequested: (state) => state.intent !== 'stopped' && state.intent !== 'paused',
    selectPlaybackIntent: (state) => state.intent,
    selectCurrentTrack: (state) => findTrack(state.trackId, state.importedTracks),
    selectVolume: (state) => state.volume,
    selectIsDucked: (state) => state.isDucked,
    selectTimerMinutes: (state) => state.timerMinutes,
    selectTimerEndsAtMs: (state) => state.timerEndsAtMs,
    selectImportedTracks: (state) => state.importedTracks,
    selectIsImporting: (state) => state.isImporting,
  },
});

export const {
  duckingChanged,
  fadeOutFinished,
  fadeOutRequested,
  importActivityChanged,
  importedTracksChanged,
  interruptionChanged,
  pauseRequested,
  playerStatusChanged,
  playRequested,
  preferencesLoaded,
  timerSelected,
  volumeChanged,
} = soundsSlice.actions;

export const {
  selectCurrentTrack,
  selectImportedTracks,
  selectIsDucked,
  selectIsImporting,
  selectIsPlaybackRequested,
  selectPlayback,
  selectPlaybackIntent,
  selectPlaybackRequest,
  selectTimerEndsAtMs,
  selectTimerMinutes,
  selectVolume,
} = soundsSlice.selectors;
