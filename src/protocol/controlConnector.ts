import type { Unsubscribe } from '../services/observable';
import {
  type ChannelHandlers,
  type ControlChannel,
  type ControlConnection,
  createControlConnection,
  type LinkServices,
} from './controlChannel';
import {
  type CameraHello,
  type CameraMessage,
  cameraMessageSchema,
  type ViewerMessage,
} from './controlMessage';
import { createControlHandshake, type SessionCredentials } from './credentials';
import { createFrameSocket } from './frameSocket';
import { HANDSHAKE_MESSAGE_LENGTH } from './noiseHandshake';

/**
 * `refused` is any error before TCP connected. `rejected` means that TCP connected, and the Camera then
 * closed the socket or failed the handshake.
 */
export type ConnectFailure = 'timeout' | 'refused' | 'rejected' | 'alreadyPaired';

type ViewerConnection = ControlConnection<ViewerMessage, CameraMessage>;

interface ConnectOptions {
  host: string;
  port: number;
  /** Read during the call only. */
  credentials: SessionCredentials;
  hello: ViewerMessage;
  /** Applies to each of the three round trips: the TCP connection, the handshake and `hello`. */
  timeoutMs: number;
  onConnected(channel: ControlChannel<ViewerMessage>, hello: CameraHello): ChannelHandlers<CameraMessage>;
  onFailure(reason: ConnectFailure): void;
}

/**
 * Makes one connection attempt, and calls `onConnected` or `onFailure` once, asynchronously. The returned
 * function cancels the attempt. It has no effect after either callback: the caller then owns the channel.
 */
export function connectToCamera(
  { tcp, crypto, clock }: LinkServices,
  { host, port, credentials, hello, timeoutMs, onConnected, onFailure }: ConnectOptions,
): Unsubscribe {
  const handshake = createControlHandshake(crypto, credentials, 'initiator');
  let state: 'connecting' | 'authenticating' | 'settled' = 'connecting';
  let connection: ViewerConnection | undefined;
  let cancelTimer: Unsubscribe | undefined;

  restartTimer();
  const socket = tcp.createConnection({ host, port, connectTimeout: timeoutMs }, startHandshake);
  const frameSocket = createFrameSocket(clock, socket, {
    maxFrameLength: HANDSHAKE_MESSAGE_LENGTH,
    onFrame: finishHandshake,
    onClose: () => failAttempt(state === 'connecting' ? 'refused' : 'rejected'),
  });

  function restartTimer() {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(() => failAttempt('timeout'), timeoutMs);
  }

  function settleAttempt() {
    state = 'settled';
    cancelTimer?.();
    handshake.dispose();
  }

  function cancelAttempt() {
    if (state === 'settled') return;
    settleAttempt();
    connection?.channel.close();
    frameSocket.close();
  }

  function failAttempt(reason: ConnectFailure) {
    cancelAttempt();
    onFailure(reason);
  }

  function startHandshake() {
    // A native `connect` event can already be queued when the attempt is cancelled.
    if (state === 'settled') return;
    state = 'authenticating';
    restartTimer();
    socket.setNoDelay(true);
    frameSocket.sendFrame(handshake.writeMessage());
  }

  function finishHandshake(message: Uint8Array) {
    if (handshake.readMessage(message) === null) return failAttempt('rejected');
    restartTimer();

    const newConnection: ViewerConnection = createControlConnection({
      socket,
      frameSocket,
      ciphers: handshake.splitCiphers(),
      incomingSchema: cameraMessageSchema,
    });
    connection = newConnection;
    newConnection.setHandlers({
      onMessage: (firstMessage) => handleFirstMessage(newConnection, firstMessage),
      onClose: () => failAttempt('rejected'),
      onDecryptFailure: () => failAttempt('rejected'),
    });
    newConnection.channel.send(hello);
  }

  function handleFirstMessage({ channel, setHandlers }: ViewerConnection, message: CameraMessage) {
    if (message.t === 'hello') {
      settleAttempt();
      setHandlers(onConnected(channel, message.body));
    } else {
      failAttempt(
        message.t === 'end' && message.body.reason === 'alreadyPaired' ? 'alreadyPaired' : 'rejected',
      );
    }
  }

  return cancelAttempt;
}
