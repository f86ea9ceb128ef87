import type { Route } from '../../../media/iceCandidateFilter';
import { createReceivingPeer } from '../../../media/receivingPeer';
import type { Signal } from '../../../protocol/controlMessage';
import { deriveMediaKey, type SessionCredentials } from '../../../protocol/credentials';
import type { MediaTrack } from '../../../services/webRtc';
import type { CleanupScope } from '../../cleanupScope';
import { createLevelRamp } from '../../levelRamp';
import type { RootState } from '../../rootReducer';
import { selectSettings } from '../../settings/settingsSlice';
import { observeState, runWhile } from '../../store';
import { createWatchdog } from '../../watchdog';
import type { ViewerLink } from '../link';
import type { SessionContext } from '../sessionContext';
import { selectIsStarted } from '../sessionSlice';
import { startMediaMonitor, type MediaMonitor } from './mediaMonitor';

/** Picture-in-picture is reported just after the app leaves the foreground. The delay spans that gap. */
const VIDEO_PAUSE_DELAY_MS = 1_000;
/** Both phones are in one room at Start, so the volume rises slowly enough for the user to mute feedback. */
const FADE_IN_DURATION_MS = 1_800;
const FADE_IN_START_VOLUME = 0.1;

interface ViewerStreamOptions {
  credentials: SessionCredentials;
  expectedFingerprint: string;
  link: ViewerLink;
  onConnected(): void;
  onDecryptFailure(): void;
}

interface ViewerStream {
  handleConnection(route: Route): void;
  /** Gives missing media its full timeouts. Call before an outage or a pause ends in the store. */
  awaitMedia(): void;
  handleSignal(signal: Signal): void;
}

function selectIsVideoVisible({ device, viewer }: RootState): boolean {
  if (device.visibility === 'locked') return false;
  return device.pictureInPicture !== 'inactive' || (device.visibility === 'foreground' && !viewer.isDimmed);
}

function selectIsStreamAudible(state: RootState): boolean {
  const isSilencedByLock = state.device.visibility === 'locked' && !selectSettings(state).lockedAudio;
  return selectIsStarted(state) && !state.viewer.isMuted && !isSilencedByLock;
}

/** Receives the Camera's audio and video, and requests video only while it is visible. */
export function createViewerStream(
  context: SessionContext,
  scope: CleanupScope,
  { credentials, expectedFingerprint, link, onConnected, onDecryptFailure }: ViewerStreamOptions,
): ViewerStream {
  const { store, services, controllers } = context;
  const { clock, crypto, webRtc } = services;
  const videoPauseTimer = createWatchdog(clock, () => setVideoEnabled(false));
  let monitor: MediaMonitor | null = null;
  let isVideoEnabled = true;

  const peer = createReceivingPeer({
    webRtc,
    name: 'stream',
    key: deriveMediaKey(crypto, credentials, 'stream'),
    expectedFingerprint,
    sendSignal: (body) => link.send({ t: 'signal', body }),
    onVideoTrack: publishVideoTrack,
    onConnected() {
      monitor ??= startMediaMonitor(context, scope, peer);
      monitor.setVideoExpected(isVideoEnabled);
      onConnected();
    },
    onDecryptFailure,
    // The connect timeout or the media monitor reports the missing media that any error causes.
    onError: () => undefined,
  });
  scope.add(peer.close);

  function publishVideoTrack(track: MediaTrack): void {
    const stream = webRtc.createMediaStream([track]);
    controllers.videoStream.setValue(stream);
    scope.add(() => {
      controllers.videoStream.setValue(null);
      webRtc.releaseStream(stream);
    });
  }

  function setVideoEnabled(isEnabled: boolean): void {
    videoPauseTimer.stop();
    if (isEnabled === isVideoEnabled) return;
    isVideoEnabled = isEnabled;
    link.send({ t: 'configure', body: { videoEnabled: isEnabled } });
    monitor?.setVideoExpected(isEnabled);
  }

  function fadeInAudio(audibleScope: CleanupScope): void {
    const fade = createLevelRamp(clock, () => peer.setVolume(fade.getLevel()));
    audibleScope.add(() => fade.setLevel(0));
    fade.setLevel(FADE_IN_START_VOLUME);
    fade.startRamp(1, FADE_IN_DURATION_MS);
  }

  scope.add(videoPauseTimer.stop);
  scope.add(
    observeState(store, selectIsVideoVisible, (isVisible) => {
      if (isVisible) setVideoEnabled(true);
      else videoPauseTimer.restart(VIDEO_PAUSE_DELAY_MS);
    }),
  );
  scope.add(runWhile(store, selectIsStreamAudible, fadeInAudio));

  return {
    handleConnection(route) {
      peer.setRoute(route);
      link.send({ t: 'configure', body: { videoEnabled: isVideoEnabled } });
    },
    awaitMedia: () => monitor?.awaitMedia(),
    handleSignal: peer.handleSignal,
  };
}
