import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { sessionClosed, sessionStarted } from './sessionSlice';

export const SOUND_HISTORY_LENGTH = 60;

/** How far a second's peak level must exceed the history's median to end a quiet period. */
const QUIET_LEVEL_MARGIN = 0.2;

/** One second of the sound history. */
export interface SoundSample {
  /** Peak level, 0 to 1. */
  level: number;
  /** `alert` during crying or a loud sound, `talk` during push-to-talk, `gap` when no level arrived. */
  kind: 'sound' | 'alert' | 'talk' | 'gap';
}

interface SoundLevelState {
  level: number;
  /** Oldest first. */
  history: SoundSample[];
  /** Monotonic time since which the room was monitored without a break and without a sound. */
  quietSinceMs: number;
}

const initialState: SoundLevelState = { level: 0, history: [], quietSinceMs: 0 };

function isQuiet(sample: SoundSample, history: SoundSample[]): boolean {
  const levels = history.filter(({ kind }) => kind === 'sound').map(({ level }) => level);
  const medianLevel = levels.sort((left, right) => left - right)[levels.length >> 1] ?? sample.level;
  return sample.kind === 'sound' && sample.level <= medianLevel + QUIET_LEVEL_MARGIN;
}

export const soundLevelSlice = createSlice({
  name: 'soundLevel',
  initialState,
  reducers: {
    soundLevelReceived(soundLevel, { payload }: PayloadAction<number>) {
      soundLevel.level = payload;
    },
    soundSampled(draft, { payload }: PayloadAction<{ sample: SoundSample; nowMs: number }>) {
      const { level, history, quietSinceMs } = original(draft) ?? initialState;
      return {
        level: payload.sample.kind === 'gap' ? 0 : level,
        history: [...history.slice(1 - SOUND_HISTORY_LENGTH), payload.sample],
        quietSinceMs: isQuiet(payload.sample, history) ? quietSinceMs : payload.nowMs,
      };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_soundLevel, { payload }) => ({
        ...initialState,
        quietSinceMs: payload.startedAtMs,
      }))
      .addCase(sessionClosed, () => initialState),
  selectors: {
    selectSoundLevel: (soundLevel) => soundLevel.level,
    selectSoundHistory: (soundLevel) => soundLevel.history,
    selectQuietSinceMs: (soundLevel) => soundLevel.quietSinceMs,
  },
});

export const { soundLevelReceived, soundSampled } = soundLevelSlice.actions;
export const { selectSoundLevel, selectSoundHistory, selectQuietSinceMs } = soundLevelSlice.selectors;
