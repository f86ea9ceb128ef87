import { combineSlices } from '@reduxjs/toolkit';

import { alertsSlice } from './alerts/alertsSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { cameraStatusSlice } from './session/cameraStatusSlice';
import { deviceSlice } from './session/deviceSlice';
import { momentsSlice } from './session/momentsSlice';
import { pairingSlice } from './session/pairingSlice';
import { sessionSlice } from './session/sessionSlice';
import { soundLevelSlice } from './session/soundLevelSlice';
import { viewerSlice } from './session/viewerSlice';
import { settingsSlice } from './settings/settingsSlice';
import { soundsSlice } from './sounds/soundsSlice';
import { summarySlice } from './summary/summarySlice';

export const rootReducer = combineSlices(
  alertsSlice,
  cameraStatusSlice,
  deviceSlice,
  entitlementSlice,
  momentsSlice,
  pairingSlice,
  sessionSlice,
  settingsSlice,
  soundLevelSlice,
  soundsSlice,
  summarySlice,
  viewerSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
