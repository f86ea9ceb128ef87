import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import { selectIsEndUnacknowledged, selectIsViewerStarted } from '../session/selectors';
import type { EndReason } from '../session/sessionSlice';
import { END_MESSAGES, INTERRUPTION_MESSAGES } from './messages';

export type FaultId =
  | 'sessionEnded'
  | 'connectionLost'
  | 'audioOutputFailed'
  | 'audioLost'
  | 'microphoneSilent'
  | 'videoLost'
  | 'cryDetectorUnavailable';

/** A condition in which the Viewer is not monitoring, or not fully. */
export interface Fault {
  id: FaultId;
  title: string;
  body: string;
}

const NO_FAULTS: Fault[] = [];

const CONNECTION_LOST: Fault[] = [
  { id: 'connectionLost', title: 'Connection lost.', body: 'You can’t see or hear the room.' },
];

const selectEndFaults = createSelector(
  [({ session }: RootState) => session.endReason ?? 'lost'],
  (endReason: EndReason): Fault[] => [
    { id: 'sessionEnded', title: 'Monitoring stopped', body: END_MESSAGES[endReason] },
  ],
);

function selectIsCryDetectorUnavailable({ session, viewer, camera }: RootState): boolean {
  if (!session.detectors.cry) return false;
  return viewer.isDetectionStalled || camera.status.unavailableDetectors.includes('cry');
}

const selectMediaFaults = createSelector(
  [
    ({ device, viewer }: RootState) => device.hasAudioModeFailed || viewer.isPauseOverdue,
    ({ viewer }: RootState) => viewer.audio === 'failed',
    ({ viewer }: RootState) => viewer.video === 'failed',
    ({ camera }: RootState) => camera.status,
    selectIsCryDetectorUnavailable,
  ],
  (isOutputUnavailable, isAudioLost, isVideoLost, status, isCryDetectorUnavailable): Fault[] => {
    const cause = status.interruption === null ? null : INTERRUPTION_MESSAGES[status.interruption];
    const faults: Fault[] = [];
    if (isOutputUnavailable) {
      faults.push({
        id: 'audioOutputFailed',
        title: 'No sound',
        body: 'This phone can’t play sound right now.',
      });
    }
    if (isAudioLost) {
      faults.push({
        id: 'audioLost',
        title: 'No sound',
        body: cause ?? 'Sound stopped arriving from the Camera.',
      });
    } else if (status.isMicrophoneSilent) {
      const body = cause ?? 'The Camera’s microphone is picking up nothing.';
      faults.push({ id: 'microphoneSilent', title: 'No sound', body });
    }
    if (isVideoLost) {
      faults.push({
        id: 'videoLost',
        title: 'No video',
        body: cause ?? 'Video stopped arriving from the Camera.',
      });
    }
    if (isCryDetectorUnavailable) {
      const body = 'The Camera can’t recognize crying right now. Keep listening.';
      faults.push({ id: 'cryDetectorUnavailable', title: 'Cry alerts are off', body });
    }
    return faults;
  },
);

/** The Viewer's current faults, most severe first. Always empty on the Camera. */
export function selectFaults(state: RootState): Fault[] {
  if (selectIsEndUnacknowledged(state)) return selectEndFaults(state);
  if (!selectIsViewerStarted(state)) return NO_FAULTS;
  return state.session.state === 'reconnecting' ? CONNECTION_LOST : selectMediaFaults(state);
}

/** The most severe fault that has not been silenced. */
export function selectAlarmingFault(state: RootState): Fault | null {
  return selectFaults(state).find(({ id }) => !state.alerts.silencedFaultIds.includes(id)) ?? null;
}
