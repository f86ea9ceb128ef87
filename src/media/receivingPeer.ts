import type { Signal } from '../protocol/controlMessage';
import type { MediaTrack } from '../services/webRtc';
import type { Route } from './iceCandidateFilter';
import { createPeer, type PeerOptions } from './peer';
import { readFingerprint } from './sdp';
import { readReceiveCounters, type ReceiveCounters } from './streamStatistics';

interface ReceivingPeerOptions extends PeerOptions {
  /** The DTLS fingerprint that every offer must state. */
  expectedFingerprint?: string;
  /** Called once the track's decryptor is attached. */
  onVideoTrack?(track: MediaTrack): void;
  /** Called each time ICE and DTLS become connected. */
  onConnected?(): void;
}

/** The end of a one-way peer connection that answers and decrypts. It is silent until `setVolume`. */
export interface ReceivingPeer {
  setRoute(route: Route): void;
  handleSignal(signal: Signal): void;
  /** Asks the sending end to restart ICE. */
  requestRestart(): void;
  requestKeyFrame(): void;
  setVolume(volume: number): void;
  readCounters(): Promise<ReceiveCounters>;
  close(): void;
}

export function createReceivingPeer(options: ReceivingPeerOptions): ReceivingPeer {
  const { webRtc, name, expectedFingerprint, sendSignal, onDecryptFailure, onVideoTrack, onConnected } =
    options;
  const peer = createPeer(options);
  const { connection } = peer;
  const tracksById = new Map<string, MediaTrack>();
  let generation = 0;
  let volume = 0;

  function applyVolume(): void {
    for (const track of tracksById.values()) {
      if (track.kind === 'audio' && !peer.isClosed()) webRtc.setPlayoutVolume(track, volume);
    }
  }

  async function attachDecryptors(): Promise<void> {
    for (const { receiver } of connection.getTransceivers()) {
      const { track } = receiver;
      if (tracksById.has(track.id)) continue;
      await peer.attachCryptor((cryptorOptions) => webRtc.attachDecryptor(receiver, cryptorOptions));
      tracksById.set(track.id, track);
      if (track.kind === 'video' && !peer.isClosed()) onVideoTrack?.(track);
    }
  }

  async function answerOffer(sdp: string): Promise<void> {
    if (expectedFingerprint !== undefined && readFingerprint(sdp) !== expectedFingerprint) {
      return onDecryptFailure();
    }
    await peer.setRemoteDescription({ type: 'offer', sdp });
    // No media flows before the answer is sent, so no frame can bypass a decryptor.
    await attachDecryptors();
    applyVolume();
    const answer = await connection.createAnswer();
    await peer.setLocalDescription(answer);
    peer.sendDescription(answer, generation);
  }

  async function applySignal(signal: Signal): Promise<void> {
    if (signal.kind === 'offer') {
      generation = signal.generation;
      await answerOffer(signal.sdp);
    } else if (signal.kind === 'candidate' && signal.generation === generation) {
      await peer.addRemoteCandidate(signal);
    }
  }

  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'connected' && !peer.isClosed()) onConnected?.();
  });

  return {
    setRoute: peer.setRoute,
    handleSignal: (signal) => peer.enqueueOperation(() => applySignal(signal)),
    requestRestart: () => sendSignal({ connection: name, generation, kind: 'restartRequest' }),
    requestKeyFrame: () => sendSignal({ connection: name, generation, kind: 'keyFrameRequest' }),
    setVolume(newVolume) {
      volume = newVolume;
      applyVolume();
    },
    readCounters: () => readReceiveCounters(connection),
    close: peer.close,
  };
}
