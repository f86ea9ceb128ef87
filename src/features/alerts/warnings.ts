import { createSelector } from '@reduxjs/toolkit';

import type { CameraStatus } from '../../protocol/controlMessage';
import type { BatteryState } from '../../services/power';
import type { RootState } from '../rootReducer';
import type { DeviceState } from '../session/deviceSlice';
import { selectIsViewerStarted } from '../session/selectors';
import { DETECTOR_LABELS, INTERRUPTION_MESSAGES, ROUTE_LABELS } from './messages';

const LOW_BATTERY_LEVEL = 0.15;
const CRITICAL_BATTERY_LEVEL = 0.05;
const LOW_VOLUME = 0.2;

/** A condition that needs attention while monitoring continues. Each `id` is announced once. */
export interface Warning {
  id: string;
  title: string;
  body: string;
}

/** Rounds to whole percent, because the OS reports 15% as a 32-bit float near 0.15. */
function convertToPercent(fraction: number): number {
  return Math.round(fraction * 100);
}

export function isBatteryLow({ level, isCharging }: BatteryState): boolean {
  return level !== null && !isCharging && convertToPercent(level) < convertToPercent(LOW_BATTERY_LEVEL);
}

export function isVolumeLow(volume: number): boolean {
  return convertToPercent(volume) < convertToPercent(LOW_VOLUME);
}

function listBatteryWarnings(id: string, battery: BatteryState, name: string, body: string): Warning[] {
  if (battery.level === null || !isBatteryLow(battery)) return [];
  const percent = convertToPercent(battery.level);
  const severity = percent <= convertToPercent(CRITICAL_BATTERY_LEVEL) ? 'Critical' : 'Low';
  return [{ id: `${id}${severity}`, title: `${name} battery is at ${percent}%`, body }];
}

function listCameraWarnings({
  interruption,
  battery,
  thermal,
  unavailableDetectors,
}: CameraStatus): Warning[] {
  const warnings = listBatteryWarnings('cameraBattery', battery, 'Camera', 'Plug it in, away from the cot.');
  if (interruption !== null) {
    const body = INTERRUPTION_MESSAGES[interruption];
    warnings.unshift({ id: `interruption-${interruption}`, title: 'Camera interrupted', body });
  }
  if (thermal !== 'nominal') {
    const title = thermal === 'high' ? 'The Camera is getting hot' : 'The Camera is overheating';
    warnings.push({ id: `thermal-${thermal}`, title, body: 'Take off its case and keep it out of the sun.' });
  }
  const labels = unavailableDetectors.filter((name) => name !== 'cry').map((name) => DETECTOR_LABELS[name]);
  if (labels.length > 0) {
    const body = `${labels.join(', ')}. The other alerts still work.`;
    warnings.push({
      id: `detectorsUnavailable-${labels.join()}`,
      title: 'Some alerts are unavailable',
      body,
    });
  }
  return warnings;
}

function listViewerWarnings({ output, routeChangeCount, battery, hasBackgroundActivityFailed }: DeviceState) {
  const warnings = listBatteryWarnings(
    'viewerBattery',
    battery,
    'This phone’s',
    'Plug it in to keep monitoring.',
  );
  if (isVolumeLow(output.volume)) {
    warnings.unshift({
      id: 'volumeLow',
      title: 'Volume is low',
      body: 'Turn it up so you can hear the room.',
    });
  }
  if (routeChangeCount > 0) {
    const title = `Sound moved to ${ROUTE_LABELS[output.route]}`;
    warnings.push({
      id: `routeChanged-${routeChangeCount}`,
      title,
      body: 'Check that you can still hear the room.',
    });
  }
  if (hasBackgroundActivityFailed) {
    const body = 'This phone may stop monitoring if you lock it or switch apps.';
    warnings.push({ id: 'backgroundUnavailable', title: 'Keep this screen open', body });
  }
  return warnings;
}

const PAUSED_WARNING: Warning = {
  id: 'paused',
  title: 'Monitoring paused',
  body: 'You can’t hear the room. A call or an app has the sound.',
};

const TIME_LIMIT_WARNING: Warning = {
  id: 'timeLimitNear',
  title: 'Session ends in 10 minutes',
  body: 'The limit is 12 hours. Start a new one to keep monitoring.',
};

/** The Viewer's current warnings, dismissed ones included. Always empty on the Camera. */
export const selectWarnings = createSelector(
  [
    selectIsViewerStarted,
    ({ session }: RootState) => session,
    ({ camera }: RootState) => camera.status,
    ({ device }: RootState) => device,
  ],
  (isViewerStarted, session, cameraStatus, device): Warning[] =>
    isViewerStarted
      ? [
          ...(session.isPaused ? [PAUSED_WARNING] : []),
          ...(session.isTimeLimitNear ? [TIME_LIMIT_WARNING] : []),
          ...listCameraWarnings(cameraStatus),
          ...listViewerWarnings(device),
        ]
      : [],
);

/** The warning to show: the first one that has not been dismissed. */
export function selectVisibleWarning(state: RootState): Warning | null {
  return selectWarnings(state).find(({ id }) => !state.alerts.dismissedWarningIds.includes(id)) ?? null;
}
