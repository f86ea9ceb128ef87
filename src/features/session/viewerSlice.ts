import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { linkLost, sessionClosed, sessionEnded } from './sessionSlice';

/** `awaited` is the time before the first media after a start, an outage or a requested pause. */
export type Freshness = 'awaited' | 'fresh' | 'stale' | 'failed';

interface ViewerState {
  /** `paused` while the Viewer has asked the Camera not to send video. */
  video: Freshness | 'paused';
  audio: Freshness;
  /** True while the link works and the Camera's audio analysis reports nothing. */
  isDetectionStalled: boolean;
  isMuted: boolean;
  isDimmed: boolean;
  isTalkPressed: boolean;
  hasTalkFailed: boolean;
  /** True once a pause has lasted longer than `PAUSED_OUTAGE_TIMEOUT_MS`. */
  isPauseOverdue: boolean;
}

const initialState: ViewerState = {
  video: 'awaited',
  audio: 'awaited',
  isDetectionStalled: false,
  isMuted: false,
  isDimmed: false,
  isTalkPressed: false,
  hasTalkFailed: false,
  isPauseOverdue: false,
};

export const viewerSlice = createSlice({
  name: 'viewer',
  initialState,
  reducers: {
    videoFreshnessChanged(viewer, { payload }: PayloadAction<ViewerState['video']>) {
      viewer.video = payload;
    },
    audioFreshnessChanged(viewer, { payload }: PayloadAction<Freshness>) {
      viewer.audio = payload;
    },
    detectionStallChanged(viewer, { payload }: PayloadAction<boolean>) {
      viewer.isDetectionStalled = payload;
    },
    pauseOverdueChanged(viewer, { payload }: PayloadAction<boolean>) {
      viewer.isPauseOverdue = payload;
    },
    muteChanged(viewer, { payload }: PayloadAction<boolean>) {
      viewer.isMuted = payload;
    },
    dimChanged(viewer, { payload }: PayloadAction<boolean>) {
      viewer.isDimmed = payload;
    },
    talkPressed(viewer) {
      viewer.isTalkPressed = true;
      viewer.hasTalkFailed = false;
    },
    talkReleased(viewer) {
      viewer.isTalkPressed = false;
    },
    talkFailed(viewer) {
      viewer.isTalkPressed = false;
      viewer.hasTalkFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(linkLost, (viewer) => {
        viewer.isTalkPressed = false;
      })
      .addCase(sessionEnded, () => initialState)
      .addCase(sessionClosed, () => initialState),
  selectors: { selectViewer: (viewer) => viewer },
});

export const {
  videoFreshnessChanged,
  audioFreshnessChanged,
  detectionStallChanged,
  pauseOverdueChanged,
  muteChanged,
  dimChanged,
  talkPressed,
  talkReleased,
  talkFailed,
} = viewerSlice.actions;
export const { selectViewer } = viewerSlice.selectors;
