import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CameraHello, CameraStatus } from '../../protocol/controlMessage';
import { UNKNOWN_BATTERY } from '../../services/power';
import { sessionClosed } from './sessionSlice';

/** On the Camera this is its own state. On the Viewer it is the state that the Camera last reported. */
interface CameraState {
  status: CameraStatus;
  library: CameraHello;
}

const initialState: CameraState = {
  status: {
    battery: UNKNOWN_BATTERY,
    thermal: 'nominal',
    facingMode: 'environment',
    interruption: null,
    isMicrophoneSilent: false,
    isDark: false,
    unavailableDetectors: [],
    isTalkAudible: false,
    playback: { trackId: null, isPlaying: false, hasFailed: false, volume: 0.5, visual: 'off' },
  },
  library: { unlocked: false, importedTracks: [] },
};

export const cameraStatusSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    cameraStatusChanged(camera, { payload }: PayloadAction<Partial<CameraStatus>>) {
      Object.assign(camera.status, payload);
    },
    cameraPlaybackChanged(camera, { payload }: PayloadAction<Partial<CameraStatus['playback']>>) {
      Object.assign(camera.status.playback, payload);
    },
    cameraLibraryReceived(camera, { payload }: PayloadAction<CameraHello>) {
      camera.library = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
  selectors: {
    selectCameraStatus: (camera) => camera.status,
    selectCameraLibrary: (camera) => camera.library,
    selectOppositeFacingMode: (camera) => (camera.status.facingMode === 'user' ? 'environment' : 'user'),
  },
});

export const { cameraStatusChanged, cameraPlaybackChanged, cameraLibraryReceived } =
  cameraStatusSlice.actions;
export const { selectCameraStatus, selectCameraLibrary, selectOppositeFacingMode } =
  cameraStatusSlice.selectors;
