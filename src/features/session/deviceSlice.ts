import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AudioOutput } from '../../services/audioSession';
import type { AppVisibility } from '../../services/background';
import type { PermissionKind, PermissionStatus } from '../../services/permissions';
import type { PictureInPictureState } from '../../services/pictureInPicture';
import { type BatteryState, UNKNOWN_BATTERY } from '../../services/power';
import { sessionStarted } from './sessionSlice';

/** The state of this device, as far as a session depends on it. */
export interface DeviceState {
  visibility: AppVisibility;
  pictureInPicture: PictureInPictureState;
  permissions: Record<PermissionKind, PermissionStatus>;
  /** Sampled on the Viewer only, like `battery`. */
  output: AudioOutput;
  /** Audio route changes since Start. */
  routeChangeCount: number;
  battery: BatteryState;
  hasAudioModeFailed: boolean;
  hasBackgroundActivityFailed: boolean;
}

const initialState: DeviceState = {
  visibility: 'foreground',
  pictureInPicture: 'inactive',
  permissions: {
    camera: 'undetermined',
    microphone: 'undetermined',
    localNetwork: 'undetermined',
    notifications: 'undetermined',
  },
  output: { volume: 1, route: 'speaker' },
  routeChangeCount: 0,
  battery: UNKNOWN_BATTERY,
  hasAudioModeFailed: false,
  hasBackgroundActivityFailed: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(device, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(device, payload);
    },
    permissionChanged(
      device,
      { payload }: PayloadAction<{ kind: PermissionKind; status: PermissionStatus }>,
    ) {
      device.permissions[payload.kind] = payload.status;
    },
    audioOutputSampled(device, { payload }: PayloadAction<AudioOutput>) {
      if (payload.route !== device.output.route) device.routeChangeCount += 1;
      Object.assign(device.output, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (device) => {
      device.routeChangeCount = 0;
    }),
  selectors: {
    selectDevice: (device) => device,
    selectPermissions: (device) => device.permissions,
    selectIsForeground: (device) => device.visibility === 'foreground',
  },
});

export const { deviceChanged, permissionChanged, audioOutputSampled } = deviceSlice.actions;
export const { selectDevice, selectPermissions, selectIsForeground } = deviceSlice.selectors;
