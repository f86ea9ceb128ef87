import { base64 } from '@scure/base';

import type { ChannelHandlers, ControlChannel } from '../../../protocol/controlChannel';
import { connectToCamera, type ConnectFailure } from '../../../protocol/controlConnector';
import type { CameraHello, CameraMessage, ViewerMessage } from '../../../protocol/controlMessage';
import type { SessionCredentials } from '../../../protocol/credentials';
import type { Unsubscribe } from '../../../services/observable';
import type { Services } from '../../../services/services';
import type { CleanupScope } from '../../cleanupScope';
import { createWatchdog } from '../../watchdog';

const ATTEMPT_INTERVAL_MS = 500;
/** A new attempt recovers sooner than TCP's retransmission backoff. */
const ATTEMPT_TIMEOUT_MS = 1_000;
const RESUME_TOKEN_LENGTH = 16;

interface ViewerConnectorOptions {
  host: string;
  port: number;
  credentials: SessionCredentials;
  getLastMomentSeq(): number;
  onConnected(channel: ControlChannel<ViewerMessage>, hello: CameraHello): ChannelHandlers<CameraMessage>;
  onFailure(reason: ConnectFailure): void;
}

interface ViewerConnector {
  /** Makes one attempt at a time until one succeeds. */
  start(): void;
  /** Starts no further attempt. One that is under way may still succeed. */
  stop(): void;
}

const NO_OP_HANDLERS: ChannelHandlers<CameraMessage> = {
  onMessage: () => undefined,
  onClose: () => undefined,
  onDecryptFailure: () => undefined,
};

export function createViewerConnector(
  services: Services,
  scope: CleanupScope,
  { host, port, credentials, getLastMomentSeq, onConnected, onFailure }: ViewerConnectorOptions,
): ViewerConnector {
  const { clock, crypto, localNetwork } = services;
  const resumeToken = base64.encode(crypto.randomBytes(RESUME_TOKEN_LENGTH));
  const attemptTimer = createWatchdog(clock, makeAttempt);
  let cancelAttempt: Unsubscribe | null = null;
  let attemptCount = 0;
  let nextAttemptAtMs = 0;
  let isRunning = false;

  function listLocalAddresses(): (string | null)[] {
    const interfaces = localNetwork.interfaces.getValue();
    return interfaces
      .filter(({ kind }) => kind === 'wifi' || kind === 'hotspot')
      .map(({ address }) => address);
  }

  function scheduleAttempt(): void {
    if (!isRunning || cancelAttempt !== null || scope.isDisposed()) return;
    const delayMs = nextAttemptAtMs - clock.getMonotonicMs();
    if (delayMs > 0) attemptTimer.restart(delayMs);
    else makeAttempt();
  }

  function handleFailure(reason: ConnectFailure): void {
    cancelAttempt = null;
    onFailure(reason);
    scheduleAttempt();
  }

  function handleConnection(channel: ControlChannel<ViewerMessage>, hello: CameraHello) {
    if (!listLocalAddresses().includes(channel.localAddress)) {
      // The OS routed the connection over a VPN or cellular interface.
      channel.close();
      handleFailure('refused');
      return NO_OP_HANDLERS;
    }
    cancelAttempt = null;
    isRunning = false;
    return onConnected(channel, hello);
  }

  function makeAttempt(): void {
    attemptTimer.stop();
    // Without Wi-Fi or a hotspot the next interface change starts the attempt.
    if (listLocalAddresses().length === 0) return;
    attemptCount += 1;
    nextAttemptAtMs = clock.getMonotonicMs() + ATTEMPT_INTERVAL_MS;
    cancelAttempt = connectToCamera(services, {
      host,
      port,
      credentials,
      hello: { t: 'hello', seq: attemptCount, body: { resumeToken, lastMomentSeq: getLastMomentSeq() } },
      timeoutMs: ATTEMPT_TIMEOUT_MS,
      onConnected: handleConnection,
      onFailure: handleFailure,
    });
  }

  scope.add(attemptTimer.stop);
  scope.add(() => cancelAttempt?.());
  scope.add(localNetwork.interfaces.subscribe(scheduleAttempt));

  return {
    start() {
      isRunning = true;
      scheduleAttempt();
    },
    stop() {
      isRunning = false;
      attemptTimer.stop();
    },
  };
}
