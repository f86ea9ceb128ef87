import { createSelector } from '@reduxjs/toolkit';

import { selectIsUnlocked } from '../entitlement/entitlementSlice';
import type { RootState } from '../rootReducer';
import { BUNDLED_TRACKS } from '../sounds/catalog';
import { selectCameraLibrary } from './cameraStatusSlice';
import { selectIsStarted } from './sessionSlice';

type SessionRoute = 'CameraSetup' | 'CameraActive' | 'ViewerScan' | 'Ready' | 'ViewerLive' | 'Summary';

export function selectSessionRoute({ session, summary }: RootState): SessionRoute | null {
  const isCamera = session.role === 'camera';
  switch (session.state) {
    case 'idle':
      return summary.isStoredSummaryOpen ? 'Summary' : null;
    case 'waiting':
      return isCamera ? 'CameraSetup' : 'ViewerScan';
    case 'paired':
      return isCamera ? 'CameraActive' : 'Ready';
    case 'live':
    case 'reconnecting':
      return isCamera ? 'CameraActive' : 'ViewerLive';
    case 'ended':
      return 'Summary';
  }
}

/** True from Camera Setup or Viewer Scan until the session ends. */
export function selectIsSessionOpen({ session }: RootState): boolean {
  return session.state !== 'idle' && session.state !== 'ended';
}

export function selectIsViewerStarted(state: RootState): boolean {
  return state.session.role === 'viewer' && selectIsStarted(state);
}

/** True on a Viewer whose started session ended without its user's request, until the user responds. */
export function selectIsEndUnacknowledged({ session }: RootState): boolean {
  return (
    session.role === 'viewer' &&
    session.state === 'ended' &&
    session.startedAt !== null &&
    session.endReason !== 'user' &&
    !session.isEndAcknowledged
  );
}

/** True when the Viewer cannot hear the room, whatever the cause. */
export function selectIsAudioFailed({ viewer, camera, device }: RootState): boolean {
  return viewer.audio === 'failed' || camera.status.isMicrophoneSilent || device.hasAudioModeFailed;
}

/** What the Viewer's status pill shows. Only `live` and `listening` mean that monitoring works. */
export type LiveStatus =
  | 'live'
  /** Fresh audio, with video paused by Dim or by the background. */
  | 'listening'
  | 'resumingVideo'
  /** Fresh audio without fresh video. */
  | 'noVideo'
  | 'noAudio'
  /** Neither audio nor video is fresh, and the link has not timed out yet. */
  | 'noSignal'
  | 'reconnecting'
  | 'paused';

export function selectLiveStatus(state: RootState): LiveStatus {
  const { session, viewer } = state;
  if (session.state !== 'live') return 'reconnecting';
  if (session.isPaused) return 'paused';
  if (selectIsAudioFailed(state)) return 'noAudio';
  if (viewer.audio !== 'fresh' && viewer.video === 'awaited') return 'resumingVideo';
  if (viewer.audio !== 'fresh') return viewer.video === 'fresh' ? 'noAudio' : 'noSignal';
  if (viewer.video === 'fresh') return 'live';
  if (viewer.video === 'paused') return 'listening';
  return viewer.video === 'awaited' ? 'resumingVideo' : 'noVideo';
}

/** False whenever the picture must be covered, on Ready and in picture-in-picture too. */
export function selectIsVideoFresh({ session, viewer }: RootState): boolean {
  return viewer.video === 'fresh' && session.state !== 'reconnecting';
}

export type TalkStatus = 'idle' | 'connecting' | 'talking' | 'failed' | 'noPermission' | 'unavailable';

export function selectTalkStatus({ session, viewer, camera, device }: RootState): TalkStatus {
  if (device.permissions.microphone === 'denied') return 'noPermission';
  if (session.state !== 'live' || session.isPaused) return 'unavailable';
  if (!viewer.isTalkPressed) return viewer.hasTalkFailed ? 'failed' : 'idle';
  // Without fresh audio the link is down, so the Camera's last report may be outdated.
  return camera.status.isTalkAudible && viewer.audio === 'fresh' ? 'talking' : 'connecting';
}

interface SootheTrack {
  id: string;
  title: string;
  source: 'bundled' | 'imported';
}

/** The tracks that the Camera can play. Bundled tracks are unlocked if either device is. */
export const selectSootheTracks = createSelector(
  [selectCameraLibrary, selectIsUnlocked],
  (library, isViewerUnlocked): SootheTrack[] => [
    ...BUNDLED_TRACKS.filter(({ free }) => free || library.unlocked || isViewerUnlocked).map(
      ({ id, title }) => ({ id, title, source: 'bundled' as const }),
    ),
    ...library.importedTracks.map((track) => ({ ...track, source: 'imported' as const })),
  ],
);
