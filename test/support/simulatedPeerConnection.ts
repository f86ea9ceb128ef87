import { randomBytes, randomUUID } from 'node:crypto';

import type { Clock } from '../../src/services/clock';
import type { Unsubscribe } from '../../src/services/observable';
import type {
  IceCandidate,
  MediaTrack,
  PeerConnection,
  RtpEncoding,
  RtpTransceiver,
  SessionDescription,
} from '../../src/services/webRtc';

const PACKET_INTERVAL_MS = 100;
/** Like libwebrtc, ICE fails after this time without a packet, and only an ICE restart recovers it. */
const ICE_FAILURE_TIMEOUT_MS = 15_000;
/** Gathered beside the LAN address, as on a phone with mobile data. */
export const CELLULAR_ADDRESS = '10.200.0.9';

export interface MediaFrame {
  kind: string;
  /** Models the ciphertext: it decrypts only with an equal key. Null for a plaintext frame. */
  key: string | null;
}

/** Plain JSON, so that it can also cross a UDP socket. */
export interface MediaPacket {
  usernameFragment: string;
  frames: MediaFrame[];
}

export interface MediaPort {
  address: string;
  send(toAddress: string, packet: MediaPacket): void;
  subscribe(listener: (packet: MediaPacket) => void): Unsubscribe;
}

export interface SimulatedTransceiver extends RtpTransceiver {
  kind: string;
  encoding: RtpEncoding;
  cryptor: { key: string; onFailure(): void } | null;
  receivedCount: number;
  /** Times that the encoding went from inactive to active. A real encoder then sends a key frame. */
  encoderRestartCount: number;
}

export interface SimulatedPeerConnection extends PeerConnection {
  getTransceivers(): SimulatedTransceiver[];
  remoteCandidates: string[];
}

export function createSimulatedTrack(kind: string): MediaTrack {
  return { id: randomUUID(), kind, applyConstraints: async () => {}, stop: () => {} };
}

function createTransceiver(kind: string, senderTrack: MediaTrack | null): SimulatedTransceiver {
  const transceiver: SimulatedTransceiver = {
    kind,
    encoding: { active: true },
    cryptor: null,
    receivedCount: 0,
    encoderRestartCount: 0,
    sender: {
      track: senderTrack,
      getParameters: () => ({ encodings: [{ ...transceiver.encoding }] }),
      async setParameters({ encodings: [encoding] }) {
        if (encoding?.active && !transceiver.encoding.active) transceiver.encoderRestartCount += 1;
        Object.assign(transceiver.encoding, encoding);
      },
    },
    receiver: { track: createSimulatedTrack(kind) },
    setCodecPreferences: () => {},
  };
  return transceiver;
}

/** Models signalling, ICE liveness and frame counters. `transformFrame` returns null to drop a frame. */
export function createSimulatedPeerConnection(
  clock: Clock,
  port: MediaPort,
  transformFrame: (frame: MediaFrame) => MediaFrame | null,
): SimulatedPeerConnection {
  const fingerprint = randomBytes(32).toString('hex').toUpperCase().match(/../g)?.join(':');
  const transceivers: SimulatedTransceiver[] = [];
  const remoteCandidates: string[] = [];
  const localFragments = new Set<string>();
  const events = new EventTarget();
  let state: PeerConnection['connectionState'] = 'new';
  let remoteFragment: string | null = null;
  let lastPacketAtMs = 0;

  function setState(nextState: typeof state) {
    if (nextState === state) return;
    state = nextState;
    events.dispatchEvent(new Event('connectionstatechange'));
  }

  function sendPacket() {
    const remoteAddress = remoteCandidates.at(-1)?.split(' ')[4];
    if (remoteAddress === undefined || remoteFragment === null || localFragments.size === 0) return;
    const frames = transceivers
      .filter(({ sender, encoding }) => state === 'connected' && sender.track !== null && encoding.active)
      .flatMap(({ kind, cryptor }) => transformFrame({ kind, key: cryptor?.key ?? null }) ?? []);
    port.send(remoteAddress, { usernameFragment: remoteFragment, frames });
  }

  function receivePacket({ usernameFragment, frames }: MediaPacket) {
    if (!localFragments.has(usernameFragment)) return;
    lastPacketAtMs = clock.getMonotonicMs();
    setState('connected');
    for (const frame of frames) {
      const transceiver = transceivers.find(({ kind }) => kind === frame.kind);
      if (transceiver === undefined || state === 'closed') continue;
      if (frame.key === (transceiver.cryptor?.key ?? null)) transceiver.receivedCount += 1;
      else transceiver.cryptor?.onFailure();
    }
  }

  const unsubscribe = port.subscribe(receivePacket);
  const stopSending = clock.setInterval(() => {
    if (state === 'connected' && clock.getMonotonicMs() - lastPacketAtMs > ICE_FAILURE_TIMEOUT_MS) {
      localFragments.clear();
      setState('failed');
    }
    sendPacket();
  }, PACKET_INTERVAL_MS);

  async function createDescription(type: SessionDescription['type']): Promise<SessionDescription> {
    const lines = [`a=ice-ufrag:${randomUUID()}`, `a=fingerprint:sha-256 ${fingerprint}`];
    return {
      type,
      sdp: ['v=0', ...lines, ...transceivers.map(({ kind }) => `m=${kind} 9`), ''].join('\r\n'),
    };
  }

  function readUsernameFragment({ sdp }: SessionDescription): string {
    if (state === 'closed') throw new Error('The peer connection is closed');
    return /a=ice-ufrag:(.*)/.exec(sdp)?.[1] ?? '';
  }

  return {
    get connectionState() {
      return state;
    },
    remoteCandidates,
    addTransceiver(track) {
      const transceiver = createTransceiver(track.kind, track);
      transceivers.push(transceiver);
      return transceiver;
    },
    getTransceivers: () => transceivers,
    createOffer: () => createDescription('offer'),
    createAnswer: () => createDescription('answer'),
    async setLocalDescription(description) {
      localFragments.add(readUsernameFragment(description));
      for (const address of [port.address, CELLULAR_ADDRESS]) {
        const candidate = `candidate:1 1 udp 2122260223 ${address} 50000 typ host`;
        const iceCandidate: IceCandidate = { candidate, sdpMid: '0', sdpMLineIndex: 0 };
        events.dispatchEvent(Object.assign(new Event('icecandidate'), { candidate: iceCandidate }));
      }
    },
    async setRemoteDescription(description) {
      remoteFragment = readUsernameFragment(description);
      if (transceivers.length > 0) return;
      for (const [, kind = ''] of description.sdp.matchAll(/^m=(\w+)/gm)) {
        transceivers.push(createTransceiver(kind, null));
      }
    },
    async addIceCandidate({ candidate }) {
      remoteCandidates.push(candidate);
      sendPacket();
    },
    restartIce: () => {},
    getStats: async () =>
      transceivers
        .filter(({ sender }) => sender.track === null)
        .map(({ kind, receivedCount }) => ({
          type: 'inbound-rtp',
          kind,
          ...(kind === 'video'
            ? { framesDecoded: receivedCount }
            : { jitterBufferEmittedCount: receivedCount }),
        })),
    addEventListener: (type: string, listener: (event: never) => void) =>
      events.addEventListener(type, listener as () => void),
    close() {
      state = 'closed';
      unsubscribe();
      stopSending();
    },
  };
}
