import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Sensitivity } from '../../protocol/moment';

export interface Settings {
  lockedAudio: boolean;
  sensitivity: Sensitivity;
  petsDefault: boolean;
  alertSound: boolean;
}

interface SettingsState {
  values: Settings;
  /** True while `values` applies in memory but could not be stored. */
  hasSaveFailed: boolean;
}

const initialState: SettingsState = {
  values: { lockedAudio: true, sensitivity: 'medium', petsDefault: false, alertSound: true },
  hasSaveFailed: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, payload);
    },
    settingsSaveFinished(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.hasSaveFailed = !payload.isSaved;
    },
  },
  selectors: {
    selectSettings: (state) => state.values,
    selectHasSettingsSaveFailed: (state) => state.hasSaveFailed,
  },
});

export const { settingsChanged, settingsSaveFinished } = settingsSlice.actions;
export const { selectSettings, selectHasSettingsSaveFailed } = settingsSlice.selectors;
