import type { ChannelHandlers, ControlChannel } from '../../../protocol/controlChannel';
import type { ConnectFailure } from '../../../protocol/controlConnector';
import type {
  CameraHello,
  CameraMessage,
  SootheRequest,
  StatusUpdate,
  ViewerMessage,
} from '../../../protocol/controlMessage';
import { decodeCredentials } from '../../../protocol/credentials';
import type { PairingPayload } from '../../../protocol/pairingPayload';
import type { CleanupScope } from '../../cleanupScope';
import { selectIsUnlocked } from '../../entitlement/entitlementSlice';
import { selectSettings } from '../../settings/settingsSlice';
import { createWatchdog } from '../../watchdog';
import { cameraLibraryReceived, cameraStatusChanged, selectOppositeFacingMode } from '../cameraStatusSlice';
import { createLink } from '../link';
import { momentReceived } from '../momentsSlice';
import type { SessionContext } from '../sessionContext';
import { selectSessionState, sessionStarted, timeLimitApproached, type EndReason } from '../sessionSlice';
import { PING_INTERVAL_MS, SESSION_TIME_LIMIT_MS, TIME_LIMIT_NOTICE_MS } from '../timeouts';
import { observeAudioInterruptions } from './audioInterruptions';
import { startDetectionMonitor } from './detectionMonitor';
import { startSoundHistory, type SoundHistory } from './soundHistory';
import { createViewerConnector } from './viewerConnector';
import { sampleViewerDevice } from './viewerDevice';
import { createViewerStream } from './viewerStream';
import { createViewerTalk } from './viewerTalk';

/** A pong counts as missed 1 s after its ping. The Viewer then starts opening a new connection. */
const MISSED_PONG_TIMEOUT_MS = PING_INTERVAL_MS + 1_000;

interface ViewerSessionOptions {
  payload: PairingPayload;
  onConnectFailure(reason: ConnectFailure): void;
  /** Called for each control connection. */
  onCameraReached(): void;
  /** Called each time the media connects. */
  onMediaConnected(): void;
  onPairingLost(): void;
  onEnd(reason: EndReason): void;
}

/** The Viewer's side of the session that one scan opens. */
export interface ViewerSession {
  startMonitoring(): void;
  requestSoothe(request: SootheRequest): void;
  flipCamera(): void;
}

export function createViewerSession(
  context: SessionContext,
  scope: CleanupScope,
  {
    payload,
    onConnectFailure,
    onCameraReached,
    onMediaConnected,
    onPairingLost,
    onEnd,
  }: ViewerSessionOptions,
): ViewerSession {
  const { store, services } = context;
  const { clock } = services;
  const credentials = decodeCredentials(payload);
  scope.add(() => credentials.key.fill(0));
  let lastMomentSeq = 0;
  let soundHistory: SoundHistory | null = null;

  const connector = createViewerConnector(services, scope, {
    host: payload.host,
    port: payload.port,
    credentials,
    getLastMomentSeq: () => lastMomentSeq,
    onConnected: handleConnection,
    onFailure: onConnectFailure,
  });
  const link = createLink<ViewerMessage, CameraMessage>(context, scope, {
    onMessage: handleMessage,
    onChannelClosed: connector.start,
    onPairingLost,
    onEnd,
  });
  const onDecryptFailure = () => onEnd('decryptFail');
  const stream = createViewerStream(context, scope, {
    credentials,
    expectedFingerprint: payload.fp,
    link,
    onConnected: onMediaConnected,
    onDecryptFailure,
  });
  const talk = createViewerTalk(context, scope, { credentials, link, onDecryptFailure });
  const interruptions = observeAudioInterruptions(context, scope, { link, onResume: stream.awaitMedia });
  const detectionMonitor = startDetectionMonitor(context, scope);
  const missedPongWatchdog = createWatchdog(clock, connector.start);
  scope.add(missedPongWatchdog.stop);
  scope.add(clock.setInterval(() => link.send({ t: 'ping', body: {} }), PING_INTERVAL_MS));
  sampleViewerDevice(context, scope);
  connector.start();

  function handlePong(): void {
    connector.stop();
    missedPongWatchdog.restart(MISSED_PONG_TIMEOUT_MS);
    if (selectSessionState(store.getState()) === 'reconnecting') stream.awaitMedia();
    link.confirmLink();
    interruptions.notifyLinkConfirmed();
  }

  function sendStart(): void {
    const state = store.getState();
    const { startedAt, startedAtMs, detectors } = state.session;
    if (startedAt === null || startedAtMs === null) return;
    const elapsedMs = Math.round(clock.getMonotonicMs() - startedAtMs);
    const { sensitivity } = selectSettings(state);
    link.send({
      t: 'start',
      body: { startedAt, elapsedMs, detectors, sensitivity, unlocked: selectIsUnlocked(state) },
    });
  }

  /** Repeats every request that the previous connection may have lost. The Camera ignores a second `start`. */
  function handleConnection(
    channel: ControlChannel<ViewerMessage>,
    hello: CameraHello,
  ): ChannelHandlers<CameraMessage> {
    const handlers = link.attachChannel(channel);
    store.dispatch(cameraLibraryReceived(hello));
    onCameraReached();
    sendStart();
    link.send({ t: 'configure', body: { paused: store.getState().session.isPaused } });
    stream.handleConnection(channel);
    talk.handleConnection(channel);
    // Only a pong confirms a reconnection: connections that fail right after `hello` deliver no Moment.
    link.send({ t: 'ping', body: {} });
    missedPongWatchdog.restart(MISSED_PONG_TIMEOUT_MS);
    if (selectSessionState(store.getState()) === 'waiting') link.confirmLink();
    return handlers;
  }

  function applyStatus({ audioLevel, ...changes }: StatusUpdate): void {
    if (audioLevel !== undefined) {
      detectionMonitor.notifyLevelReceived();
      soundHistory?.addLevel(audioLevel);
    }
    if (Object.keys(changes).length > 0) store.dispatch(cameraStatusChanged(changes));
  }

  function handleMessage(message: CameraMessage): void {
    switch (message.t) {
      case 'pong':
        return handlePong();
      case 'status':
        return applyStatus(message.body);
      case 'moment':
        // The old connection may deliver a Moment after the `hello` of the new one has asked for it again.
        if (message.seq <= lastMomentSeq) return;
        lastMomentSeq = message.seq;
        store.dispatch(momentReceived(message.body));
        return;
      case 'signal':
        return (message.body.connection === 'stream' ? stream : talk).handleSignal(message.body);
      case 'hello':
      case 'end':
        return;
    }
  }

  return {
    startMonitoring() {
      const { state, detectors } = store.getState().session;
      if (state !== 'paired') return;
      const startedAt = new Date(clock.getWallTimeMs()).toISOString();
      store.dispatch(sessionStarted({ startedAt, startedAtMs: clock.getMonotonicMs(), detectors }));
      soundHistory = startSoundHistory(context, scope);
      const noticeDelayMs = SESSION_TIME_LIMIT_MS - TIME_LIMIT_NOTICE_MS;
      scope.add(clock.setTimeout(() => store.dispatch(timeLimitApproached()), noticeDelayMs));
      scope.add(clock.setTimeout(() => onEnd('timeLimit'), SESSION_TIME_LIMIT_MS));
      sendStart();
    },
    requestSoothe: (body) => link.send({ t: 'soothe', body }),
    flipCamera() {
      link.send({ t: 'configure', body: { facingMode: selectOppositeFacingMode(store.getState()) } });
    },
  };
}
