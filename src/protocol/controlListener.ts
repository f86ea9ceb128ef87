import type { TcpSocket } from '../services/tcp';
import {
  type ChannelHandlers,
  type ControlChannel,
  type ControlConnection,
  createControlConnection,
  type LinkServices,
} from './controlChannel';
import {
  type CameraMessage,
  type ViewerHello,
  type ViewerMessage,
  viewerMessageSchema,
} from './controlMessage';
import { createControlHandshake, type SessionCredentials } from './credentials';
import { createFrameSocket } from './frameSocket';
import { type ListeningPort, openListeningPort } from './listeningPort';
import { HANDSHAKE_MESSAGE_LENGTH, type TransportCiphers } from './noiseHandshake';
import { createPendingConnectionPool, type PendingConnectionPool } from './pendingConnections';

/** With HANDSHAKE_MESSAGE_LENGTH, this bounds the bytes that an unauthenticated peer can have buffered. */
const MAX_HELLO_FRAME_LENGTH = 1_024;

type CameraConnection = ControlConnection<CameraMessage, ViewerMessage>;

export interface ControlListener extends ListeningPort {
  /**
   * Starts a new pairing: closes every connection and forgets the paired Viewer. The listener keeps its own
   * copy of the key. Every connection is refused before the first call.
   */
  setCredentials(credentials: SessionCredentials): void;
  /** Closes the port and every connection, and zeroes the listener's keys. */
  close(): void;
}

interface ControlListenerOptions {
  host: string;
  /** Called for the first Viewer and for each of its reconnections, after its previous channel is closed. */
  onViewer(channel: ControlChannel<CameraMessage>, hello: ViewerHello): ChannelHandlers<ViewerMessage>;
}

interface PairedViewer {
  resumeToken: string;
  connectionIndex: number;
  channel: ControlChannel<CameraMessage>;
}

interface AuthenticationOptions {
  socket: TcpSocket;
  credentials: SessionCredentials;
  pendingConnections: PendingConnectionPool;
  onHello(connection: CameraConnection, hello: ViewerHello): void;
}

/**
 * Runs the responder's handshake and waits for `hello`. The first handshake message can be replayed, so only
 * `hello` proves that the peer has the key. Any failure before it closes this socket and nothing else.
 */
function authenticateSocket(
  { crypto, clock }: LinkServices,
  { socket, credentials, pendingConnections, onHello }: AuthenticationOptions,
) {
  let connection: CameraConnection | undefined;

  const frameSocket = createFrameSocket(clock, socket, {
    maxFrameLength: HANDSHAKE_MESSAGE_LENGTH,
    onFrame: answerHandshake,
    onClose: abortConnection,
  });
  const removeFromPool = pendingConnections.addConnection({
    remoteAddress: socket.remoteAddress ?? '',
    abort: abortConnection,
  });

  function abortConnection() {
    removeFromPool();
    connection?.channel.close();
    frameSocket.close();
  }

  function answerHandshake(message: Uint8Array) {
    const handshake = createControlHandshake(crypto, credentials, 'responder');
    if (handshake.readMessage(message) === null) {
      handshake.dispose();
      return abortConnection();
    }
    socket.setNoDelay(true);
    frameSocket.sendFrame(handshake.writeMessage());
    connection = waitForHello(handshake.splitCiphers());
  }

  function waitForHello(ciphers: TransportCiphers): CameraConnection {
    const newConnection: CameraConnection = createControlConnection({
      socket,
      frameSocket,
      ciphers,
      incomingSchema: viewerMessageSchema,
    });
    function handleFirstMessage(message: ViewerMessage) {
      if (message.t !== 'hello') return abortConnection();
      removeFromPool();
      onHello(newConnection, message.body);
    }
    newConnection.setHandlers(
      { onMessage: handleFirstMessage, onClose: abortConnection, onDecryptFailure: abortConnection },
      MAX_HELLO_FRAME_LENGTH,
    );
    return newConnection;
  }
}

/** The Camera's end of the control channel. It admits one Viewer per set of credentials. */
export async function openControlListener(
  services: LinkServices,
  { host, onViewer }: ControlListenerOptions,
): Promise<ControlListener> {
  const pendingConnections = createPendingConnectionPool(services.clock);
  let credentials: SessionCredentials | null = null;
  let pairedViewer: PairedViewer | null = null;
  let connectionCount = 0;

  function admitViewer(
    { channel, setHandlers }: CameraConnection,
    hello: ViewerHello,
    connectionIndex: number,
  ) {
    if (pairedViewer !== null) {
      if (hello.resumeToken !== pairedViewer.resumeToken) {
        return channel.close({ t: 'end', seq: 1, body: { reason: 'alreadyPaired' } });
      }
      // The Viewer makes one attempt at a time, so an earlier connection is one that it has abandoned.
      if (connectionIndex < pairedViewer.connectionIndex) return channel.close();
      pairedViewer.channel.close();
    }
    pairedViewer = { resumeToken: hello.resumeToken, connectionIndex, channel };
    setHandlers(onViewer(channel, hello));
  }

  function acceptSocket(socket: TcpSocket) {
    if (credentials === null) return socket.destroy();
    const connectionIndex = connectionCount++;
    authenticateSocket(services, {
      socket,
      credentials,
      pendingConnections,
      onHello: (connection, hello) => admitViewer(connection, hello, connectionIndex),
    });
  }

  function resetPairing() {
    pendingConnections.abortAll();
    pairedViewer?.channel.close();
    pairedViewer = null;
    credentials?.key.fill(0);
    credentials = null;
  }

  const listeningPort = await openListeningPort(services, host, acceptSocket);
  return {
    ...listeningPort,
    setCredentials({ sessionId, key }) {
      resetPairing();
      // A copy, because a listener whose key the caller had zeroed would accept the all-zero key.
      credentials = { sessionId, key: Uint8Array.from(key) };
    },
    close() {
      resetPairing();
      listeningPort.close();
    },
  };
}
