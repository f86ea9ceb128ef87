import { randomUUID } from 'node:crypto';

import type { Clock } from '../../src/services/clock';
import type {
  FrameCryptorOptions,
  MediaKind,
  MediaStream,
  MediaTrack,
  VideoConstraints,
  WebRtcService,
} from '../../src/services/webRtc';
import {
  createSimulatedPeerConnection,
  createSimulatedTrack,
  type MediaFrame,
  type MediaPort,
  type SimulatedPeerConnection,
  type SimulatedTransceiver,
} from './simulatedPeerConnection';

interface SimulatedWebRtc extends WebRtcService {
  /** Stops this device's frames of `kind` while the connection stays up. */
  setCaptureFrozen(kind: MediaKind, isFrozen: boolean): void;
  setCaptureFailing(isFailing: boolean): void;
  /** Corrupts the next sealed frame that this device sends. */
  corruptNextFrame(): void;
  /** The gain of the remote audio track, or null before there is one. */
  getPlayoutVolume(): number | null;
  getVideoConstraints(): VideoConstraints | null;
  isSending(kind: MediaKind): boolean;
  getReceivedCount(kind: MediaKind): number;
  getSentPlaintextFrameCount(): number;
  getOpenConnections(): SimulatedPeerConnection[];
  /** Streams and cryptors that have not been released. */
  getOpenResourceCount(): number;
  /** The buffers that the app passed as frame keys, not copies of them. */
  getKeyBuffers(): Uint8Array[];
}

/** WebRTC without codecs, for tests that run on the manual clock. */
export function createSimulatedWebRtc(clock: Clock, port: MediaPort): SimulatedWebRtc {
  const connections = new Set<SimulatedPeerConnection>();
  const openResources = new Set<unknown>();
  const frozenKinds = new Set<string>();
  const keyBuffers: Uint8Array[] = [];
  let videoConstraints: VideoConstraints | null = null;
  let playoutVolume: number | null = null;
  let isCaptureFailing = false;
  let corruptsNextFrame = false;
  let sentPlaintextFrameCount = 0;

  function transformFrame(frame: MediaFrame): MediaFrame | null {
    if (frozenKinds.has(frame.kind)) return null;
    if (frame.key === null) sentPlaintextFrameCount += 1;
    if (!corruptsNextFrame) return frame;
    corruptsNextFrame = false;
    return { ...frame, key: 'corrupted' };
  }

  function getOpenConnections(): SimulatedPeerConnection[] {
    for (const connection of connections) {
      if (connection.connectionState === 'closed') connections.delete(connection);
    }
    return [...connections];
  }

  function listTransceivers(): SimulatedTransceiver[] {
    return getOpenConnections().flatMap((connection) => connection.getTransceivers());
  }

  function createMediaStream(tracks: MediaTrack[]): MediaStream {
    const stream = { id: randomUUID(), getTracks: () => tracks };
    openResources.add(stream);
    return stream;
  }

  async function attachCryptor(target: unknown, { key, onFailure }: FrameCryptorOptions) {
    const transceiver = listTransceivers().find(
      ({ sender, receiver }) => sender === target || receiver === target,
    );
    if (transceiver === undefined) throw new Error('The cryptor target belongs to no open peer connection');
    const cryptor = { key: Buffer.from(key).toString('hex'), onFailure };
    transceiver.cryptor = cryptor;
    keyBuffers.push(key);
    openResources.add(cryptor);
    return {
      dispose() {
        transceiver.cryptor = null;
        openResources.delete(cryptor);
      },
    };
  }

  return {
    async getUserMedia({ video }) {
      if (isCaptureFailing) throw new Error('The capture device is unavailable');
      if (video === false) return createMediaStream([createSimulatedTrack('audio')]);
      videoConstraints = video;
      const videoTrack = createSimulatedTrack('video');
      videoTrack.applyConstraints = async (constraints) => void (videoConstraints = constraints);
      return createMediaStream([createSimulatedTrack('audio'), videoTrack]);
    },
    releaseStream: (stream) => void openResources.delete(stream),
    createMediaStream,
    createPeerConnection() {
      const connection = createSimulatedPeerConnection(clock, port, transformFrame);
      connections.add(connection);
      return connection;
    },
    getCodecs: (kind) => [{ mimeType: kind === 'video' ? 'video/VP8' : 'audio/opus', clockRate: 90_000 }],
    attachEncryptor: attachCryptor,
    attachDecryptor: attachCryptor,
    setPlayoutVolume: (_track, volume) => void (playoutVolume = volume),

    setCaptureFrozen: (kind, isFrozen) => void (isFrozen ? frozenKinds.add(kind) : frozenKinds.delete(kind)),
    setCaptureFailing: (isFailing) => void (isCaptureFailing = isFailing),
    corruptNextFrame: () => void (corruptsNextFrame = true),
    getPlayoutVolume: () => playoutVolume,
    getVideoConstraints: () => videoConstraints,
    isSending: (kind) =>
      listTransceivers().some(({ sender, encoding }) => sender.track?.kind === kind && encoding.active),
    getReceivedCount: (kind) =>
      listTransceivers().find((transceiver) => transceiver.kind === kind && transceiver.sender.track === null)
        ?.receivedCount ?? 0,
    getSentPlaintextFrameCount: () => sentPlaintextFrameCount,
    getOpenConnections,
    getOpenResourceCount: () => openResources.size,
    getKeyBuffers: () => keyBuffers,
  };
}
