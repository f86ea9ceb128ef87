import { FRAME_RATE_BY_THERMAL_STATE } from '../../../media/capture';
import { createSendingPeer } from '../../../media/sendingPeer';
import type { ChannelHandlers, ControlChannel } from '../../../protocol/controlChannel';
import type {
  CameraHello,
  CameraMessage,
  ConfigureRequest,
  StartRequest,
  ViewerHello,
  ViewerMessage,
} from '../../../protocol/controlMessage';
import { deriveMediaKey, type SessionCredentials } from '../../../protocol/credentials';
import type { MediaStream } from '../../../services/webRtc';
import type { CleanupScope } from '../../cleanupScope';
import { selectIsUnlocked } from '../../entitlement/entitlementSlice';
import type { RootState } from '../../rootReducer';
import { selectImportedTracks } from '../../sounds/soundsSlice';
import { observeState } from '../../store';
import { createLink } from '../link';
import type { SessionContext } from '../sessionContext';
import {
  pauseChanged,
  selectIsStarted,
  selectSessionState,
  sessionStarted,
  type EndReason,
} from '../sessionSlice';
import { SESSION_TIME_LIMIT_MS } from '../timeouts';
import { startCameraDetection, type CameraDetection } from './cameraDetection';
import { createCameraTalk } from './cameraTalk';
import type { CaptureControl } from './captureControl';
import { createSoothePlayer } from './soothePlayer';
import { createStatusPublisher } from './statusPublisher';

interface CameraSessionOptions {
  capture: MediaStream;
  captureControl: CaptureControl;
  credentials: SessionCredentials;
  onPrepared(fingerprint: string): void;
  /** Called at the first `hello`. */
  onPaired(): void;
  /** The media could not be prepared, or the pairing failed or was cancelled before Start. */
  onPairingLost(): void;
  onEnd(reason: EndReason): void;
}

/** The Camera's side of the session that one QR code offers. */
export interface CameraSession {
  acceptViewer(channel: ControlChannel<CameraMessage>, hello: ViewerHello): ChannelHandlers<ViewerMessage>;
}

function selectLibrary(state: RootState): CameraHello {
  const unlocked = selectIsUnlocked(state);
  const importedTracks = unlocked ? selectImportedTracks(state).map(({ id, title }) => ({ id, title })) : [];
  return { unlocked, importedTracks };
}

export function createCameraSession(
  context: SessionContext,
  scope: CleanupScope,
  { capture, captureControl, credentials, onPrepared, onPaired, onPairingLost, onEnd }: CameraSessionOptions,
): CameraSession {
  const { store, services } = context;
  const { clock, crypto, webRtc } = services;
  let detection: CameraDetection | null = null;
  let isViewerUnlocked = false;

  const link = createLink<CameraMessage, ViewerMessage>(context, scope, {
    onMessage: handleMessage,
    onPairingLost,
    onEnd,
  });
  const streamPeer = createSendingPeer({
    webRtc,
    name: 'stream',
    key: deriveMediaKey(crypto, credentials, 'stream'),
    stream: capture,
    sendSignal: (body) => link.send({ t: 'signal', body }),
    onPrepared,
    onDecryptFailure: () => onEnd('decryptFail'),
    // After Start the Viewer detects missing media, raises the fault and requests ICE restarts.
    onError() {
      if (!selectIsStarted(store.getState())) onPairingLost();
    },
  });
  scope.add(streamPeer.close);
  // An Android camera may not support the lower capture rate, so the encoder is limited too.
  scope.add(
    observeState(
      store,
      ({ camera }) => camera.status.thermal,
      (thermal) =>
        streamPeer.configureEncoding('video', { maxFramerate: FRAME_RATE_BY_THERMAL_STATE[thermal] }),
    ),
  );
  const talk = createCameraTalk(context, scope, {
    credentials,
    link,
    onActiveChange: (isActive) => detection?.setTalkActive(isActive),
    onDecryptFailure: () => onEnd('decryptFail'),
  });
  const soothePlayer = createSoothePlayer(context, scope);
  const statusPublisher = createStatusPublisher(context, scope, link);

  function startSession(request: StartRequest): void {
    if (selectSessionState(store.getState()) !== 'paired') return;
    const { startedAt, elapsedMs, detectors } = request;
    isViewerUnlocked = request.unlocked;
    store.dispatch(sessionStarted({ startedAt, startedAtMs: clock.getMonotonicMs() - elapsedMs, detectors }));
    scope.add(clock.setTimeout(() => onEnd('timeLimit'), SESSION_TIME_LIMIT_MS - elapsedMs));
    detection = startCameraDetection(context, scope, { sessionId: credentials.sessionId, request, link });
  }

  function configureSession({ videoEnabled, facingMode, paused }: ConfigureRequest): void {
    if (videoEnabled !== undefined) streamPeer.configureEncoding('video', { active: videoEnabled });
    if (facingMode !== undefined) captureControl.setFacingMode(facingMode);
    if (paused !== undefined) store.dispatch(pauseChanged(paused));
  }

  function handleMessage(message: ViewerMessage): void {
    link.confirmLink();
    switch (message.t) {
      case 'ping':
        return link.send({ t: 'pong', body: {} });
      case 'start':
        return startSession(message.body);
      case 'configure':
        return configureSession(message.body);
      case 'ptt':
        return talk.setPressed(message.body.active);
      case 'soothe':
        return soothePlayer.applyRequest(message.body, isViewerUnlocked);
      case 'signal':
        return (message.body.connection === 'stream' ? streamPeer : talk).handleSignal(message.body);
      case 'hello':
      case 'end':
        return;
    }
  }

  return {
    acceptViewer(channel, hello) {
      const handlers = link.attachChannel(channel);
      link.send({ t: 'hello', body: selectLibrary(store.getState()) });
      link.confirmLink();
      if (selectSessionState(store.getState()) === 'waiting') onPaired();
      statusPublisher.sendFullStatus();
      detection?.resendMoments(hello.lastMomentSeq);
      streamPeer.connect(channel);
      talk.setRoute(channel);
      return handlers;
    },
  };
}
