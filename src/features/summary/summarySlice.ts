import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionClosed, sessionStarted } from '../session/sessionSlice';
import type { SessionSummary } from './sessionSummary';

interface SummaryState {
  /** The Summary of the last started session. */
  summary: SessionSummary | null;
  hasSaveFailed: boolean;
  /** True while the Summary is shown outside a session. */
  isStoredSummaryOpen: boolean;
}

const initialState: SummaryState = { summary: null, hasSaveFailed: false, isStoredSummaryOpen: false };

export const summarySlice = createSlice({
  name: 'summary',
  initialState,
  reducers: {
    summaryRecorded(state, { payload }: PayloadAction<{ summary: SessionSummary; hasSaveFailed: boolean }>) {
      Object.assign(state, payload);
    },
    storedSummaryOpened(state) {
      state.isStoredSummaryOpen = state.summary !== null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, () => initialState)
      .addCase(sessionClosed, (state) => {
        state.isStoredSummaryOpen = false;
      }),
  selectors: {
    selectSummary: (state) => state.summary,
    selectHasSummarySaveFailed: (state) => state.hasSaveFailed,
  },
});

export const { summaryRecorded, storedSummaryOpened } = summarySlice.actions;
export const { selectSummary, selectHasSummarySaveFailed } = summarySlice.selectors;
