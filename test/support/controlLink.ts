import nodeCrypto from 'node:crypto';

import { createLan, type LanWrite } from '../../dev/fakes/lan';
import { createManualClock } from '../../dev/fakes/manualClock';
import type { ChannelHandlers, ControlChannel, LinkServices } from '../../src/protocol/controlChannel';
import { type ConnectFailure, connectToCamera } from '../../src/protocol/controlConnector';
import { openControlListener } from '../../src/protocol/controlListener';
import type { CameraMessage, ViewerHello, ViewerMessage } from '../../src/protocol/controlMessage';
import { generateCredentials, type SessionCredentials } from '../../src/protocol/credentials';
import type { CryptoService } from '../../src/services/crypto';
import type { TcpService } from '../../src/services/tcp';

export const CAMERA_ADDRESS = '192.168.1.10';
export const VIEWER_ADDRESS = '192.168.1.20';
export const THIRD_ADDRESS = '192.168.1.30';
export const ATTEMPT_TIMEOUT_MS = 1_000;

const CAMERA_HELLO = {
  t: 'hello',
  seq: 1,
  body: { unlocked: false, importedTracks: [] },
} satisfies CameraMessage;
export const PING = { t: 'ping', seq: 1, body: {} } satisfies ViewerMessage;
export const PONG = { t: 'pong', seq: 1, body: {} } satisfies CameraMessage;

/** A channel, and every message and handler call that it has produced. */
interface RecordedChannel<Outgoing, Incoming> {
  channel: ControlChannel<Outgoing>;
  events: (Incoming | 'close' | 'decryptFailure')[];
}

function createRecordingHandlers<Incoming>(
  events: RecordedChannel<never, Incoming>['events'],
): ChannelHandlers<Incoming> {
  return {
    onMessage: (message) => events.push(message),
    onClose: () => events.push('close'),
    onDecryptFailure: () => events.push('decryptFailure'),
  };
}

/** A listener with new credentials that answers each Viewer with CAMERA_HELLO. */
export async function openRecordingListener(services: LinkServices, host: string) {
  const connections: (RecordedChannel<CameraMessage, ViewerMessage> & { hello: ViewerHello })[] = [];
  const listener = await openControlListener(services, {
    host,
    onViewer(channel, hello) {
      const connection = { channel, hello, events: [] };
      connections.push(connection);
      channel.send(CAMERA_HELLO);
      return createRecordingHandlers(connection.events);
    },
  });
  const credentials = generateCredentials(services.crypto);
  listener.setCredentials(credentials);
  return { listener, connections, target: { host, port: listener.port, credentials } };
}

interface AttemptOptions {
  host: string;
  port: number;
  credentials: SessionCredentials;
  resumeToken?: string;
  timeoutMs?: number;
  hello?: ViewerMessage;
}

export function startRecordingAttempt(
  services: LinkServices,
  { resumeToken = 'first-viewer', ...options }: AttemptOptions,
) {
  const outcomes: (ConnectFailure | 'connected')[] = [];
  const connections: RecordedChannel<ViewerMessage, CameraMessage>[] = [];
  const cancelAttempt = connectToCamera(services, {
    hello: { t: 'hello', seq: 1, body: { resumeToken, lastMomentSeq: 0 } },
    timeoutMs: ATTEMPT_TIMEOUT_MS,
    ...options,
    onConnected(channel) {
      const connection = { channel, events: [] };
      connections.push(connection);
      outcomes.push('connected');
      return createRecordingHandlers(connection.events);
    },
    onFailure: (reason) => outcomes.push(reason),
  });

  function getConnection() {
    if (!connections[0]) throw new Error(`the attempt has no connection; outcomes: [${outcomes}]`);
    return connections[0];
  }
  return { outcomes, getConnection, cancelAttempt };
}

export type LinkNetwork = Awaited<ReturnType<typeof createLinkNetwork>>;

/** A listening Camera, a Viewer and a third host on the in-memory LAN. */
export async function createLinkNetwork(crypto: CryptoService = nodeCrypto) {
  const clock = createManualClock();
  const lan = createLan(clock);
  const cameraHost = lan.addHost(CAMERA_ADDRESS);
  const viewerHost = lan.addHost(VIEWER_ADDRESS);
  const thirdHost = lan.addHost(THIRD_ADDRESS);
  const writes: LanWrite[] = [];
  lan.subscribeToTraffic((write) => writes.push(write));

  const opening = openRecordingListener({ tcp: cameraHost.tcp, crypto, clock }, CAMERA_ADDRESS);
  await clock.advanceTime(0);
  const camera = await opening;

  function startAttempt({
    tcp = viewerHost.tcp,
    ...options
  }: Partial<AttemptOptions & { tcp: TcpService }> = {}) {
    return startRecordingAttempt({ tcp, crypto, clock }, { ...camera.target, ...options });
  }

  return {
    clock,
    lan,
    cameraHost,
    viewerHost,
    thirdHost,
    writes,
    camera,
    startAttempt,
    /** Runs an attempt as far as it gets without time passing. */
    async runAttempt(options?: Parameters<typeof startAttempt>[0]) {
      const attempt = startAttempt(options);
      await clock.advanceTime(0);
      return attempt;
    },
    /** Connects a socket that sends `bytes`, or nothing. */
    openRawSocket(bytes?: Uint8Array, tcp = thirdHost.tcp) {
      const socket = tcp.createConnection({ ...camera.target, connectTimeout: ATTEMPT_TIMEOUT_MS }, () => {
        if (bytes) socket.write(bytes);
      });
      return socket;
    },
  };
}

/** The same network with an established channel. `viewerSocket` lets a test inject bytes into its stream. */
export async function createConnectedLink(crypto?: CryptoService) {
  const network = await createLinkNetwork(crypto);
  const createConnection = jest.spyOn(network.viewerHost.tcp, 'createConnection');
  const attempt = await network.runAttempt();
  return {
    ...network,
    viewerEnd: attempt.getConnection(),
    cameraEnd: network.camera.connections[0]!,
    viewerSocket: createConnection.mock.results[0]!.value as ReturnType<TcpService['createConnection']>,
  };
}
