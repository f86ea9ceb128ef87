import type { Signal } from '../protocol/controlMessage';
import { createSerialQueue } from '../services/serialQueue';
import type {
  FrameCryptor,
  FrameCryptorOptions,
  IceCandidate,
  PeerConnection,
  SessionDescription,
  WebRtcService,
} from '../services/webRtc';
import { isHostCandidateOnAddress, type Route } from './iceCandidateFilter';
import { removeCandidates } from './sdp';

export interface PeerOptions {
  webRtc: WebRtcService;
  name: Signal['connection'];
  /** The frame key. The peer owns it and zeroes it on close. */
  key: Uint8Array;
  sendSignal(signal: Signal): void;
  /** A frame failed to encrypt or authenticate, or the offer's fingerprint is not the expected one. */
  onDecryptFailure(): void;
  /** A negotiation step or ICE failed. An ICE restart may still recover the connection. */
  onError(): void;
}

/** What the sending and the receiving end of a peer connection share. No callback runs after `close`. */
interface Peer {
  connection: PeerConnection;
  setRoute(route: Route): void;
  /** Runs `operation` after the earlier ones, because negotiation steps must not interleave. */
  enqueueOperation(operation: () => Promise<void>): void;
  attachCryptor(attach: (options: FrameCryptorOptions) => Promise<FrameCryptor>): Promise<void>;
  /** Applies `description` and holds its candidates back until `sendDescription`. */
  setLocalDescription(description: SessionDescription): Promise<void>;
  sendDescription(description: SessionDescription, generation: number): void;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addRemoteCandidate(candidate: IceCandidate): Promise<void>;
  isClosed(): boolean;
  close(): void;
}

export function createPeer({ webRtc, name, key, sendSignal, onDecryptFailure, onError }: PeerOptions): Peer {
  const connection = webRtc.createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const enqueueTask = createSerialQueue();
  const cryptors: FrameCryptor[] = [];
  const unsentCandidates: IceCandidate[] = [];
  let route: Route | null = null;
  /** The generation of the current local description, or null until that has been sent. */
  let sentGeneration: number | null = null;
  let isClosed = false;

  function sendCandidates(): void {
    if (isClosed || route === null || sentGeneration === null) return;
    for (const { candidate, sdpMid, sdpMLineIndex } of unsentCandidates.splice(0)) {
      if (!isHostCandidateOnAddress(candidate, route.localAddress)) continue;
      sendSignal({
        connection: name,
        generation: sentGeneration,
        kind: 'candidate',
        candidate,
        sdpMid,
        sdpMLineIndex,
      });
    }
  }

  function reportError(): void {
    if (!isClosed) onError();
  }

  function reportDecryptFailure(): void {
    if (!isClosed) onDecryptFailure();
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate !== null) unsentCandidates.push(candidate);
    sendCandidates();
  });
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'failed') reportError();
  });

  return {
    connection,
    setRoute(newRoute) {
      route = newRoute;
    },
    enqueueOperation(operation) {
      void enqueueTask(async () => {
        if (!isClosed) await operation().catch(reportError);
      });
    },
    async attachCryptor(attach) {
      if (isClosed) throw new Error(`Peer connection ${name} is closed and its key is zeroed`);
      const cryptor = await attach({ connection, key, onFailure: reportDecryptFailure });
      if (isClosed) cryptor.dispose();
      else cryptors.push(cryptor);
    },
    async setLocalDescription(description) {
      sentGeneration = null;
      unsentCandidates.length = 0;
      await connection.setLocalDescription(description);
    },
    sendDescription({ type, sdp }, generation) {
      if (isClosed) return;
      sendSignal({ connection: name, generation, kind: type, sdp: removeCandidates(sdp) });
      sentGeneration = generation;
      sendCandidates();
    },
    setRemoteDescription: ({ type, sdp }) =>
      connection.setRemoteDescription({ type, sdp: removeCandidates(sdp) }),
    async addRemoteCandidate({ candidate, sdpMid, sdpMLineIndex }) {
      if (route === null || !isHostCandidateOnAddress(candidate, route.remoteAddress)) return;
      await connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex });
    },
    isClosed: () => isClosed,
    close() {
      isClosed = true;
      key.fill(0);
      // The connection closes before its cryptors: a sender without one would transmit plaintext frames.
      connection.close();
      for (const cryptor of cryptors.splice(0)) cryptor.dispose();
    },
  };
}
