import type { Signal } from '../protocol/controlMessage';
import type { MediaKind, MediaStream, RtpEncoding, RtpSender, SessionDescription } from '../services/webRtc';
import type { Route } from './iceCandidateFilter';
import { createPeer, type PeerOptions } from './peer';
import { readFingerprint, setStartBitrate } from './sdp';

/** H.264 is excluded because the frame cryptor sometimes rejects its intact frames. */
const MIME_TYPES = ['audio/opus', 'video/vp8', 'video/rtx'];
/** A local link carries this at once, which skips the low-resolution ramp from the default of 300. */
const VIDEO_START_BITRATE_KBPS = 1_200;
const VIDEO_MAX_BITRATE_KBPS = 1_500;

interface SendingPeerOptions extends PeerOptions {
  stream: MediaStream;
  /** Called once the offer exists, with its DTLS fingerprint. */
  onPrepared?(fingerprint: string): void;
}

/** The end of a one-way peer connection that makes the offers and encrypts. */
export interface SendingPeer {
  /** Sends the prepared offer. Every later call restarts ICE on the same connection. */
  connect(route: Route): void;
  handleSignal(signal: Signal): void;
  configureEncoding(kind: MediaKind, changes: RtpEncoding): void;
  isConnected(): boolean;
  close(): void;
}

export function createSendingPeer(options: SendingPeerOptions): SendingPeer {
  const { webRtc, stream, onPrepared } = options;
  const peer = createPeer(options);
  const { connection } = peer;
  const sendersByKind = new Map<string, RtpSender>();
  /** Null until every sender has its encryptor, so that a failed preparation sends nothing. */
  let initialOffer: SessionDescription | null = null;
  let generation = 0;

  async function createOffer(): Promise<SessionDescription> {
    const offer = await connection.createOffer();
    await peer.setLocalDescription(offer);
    return offer;
  }

  async function prepareOffer(): Promise<void> {
    for (const track of stream.getTracks()) {
      const transceiver = connection.addTransceiver(track, { direction: 'sendonly', streams: [stream] });
      const codecs = webRtc.getCodecs(track.kind === 'video' ? 'video' : 'audio');
      transceiver.setCodecPreferences(
        codecs.filter(({ mimeType }) => MIME_TYPES.includes(mimeType.toLowerCase())),
      );
      await peer.attachCryptor((cryptorOptions) =>
        webRtc.attachEncryptor(transceiver.sender, cryptorOptions),
      );
      sendersByKind.set(track.kind, transceiver.sender);
    }
    await updateEncoding('video', { maxBitrate: VIDEO_MAX_BITRATE_KBPS * 1_000 });

    initialOffer = await createOffer();
    const fingerprint = readFingerprint(initialOffer.sdp);
    if (fingerprint === null) throw new Error('The local offer has no single SHA-256 fingerprint');
    if (!peer.isClosed()) onPrepared?.(fingerprint);
  }

  async function sendOffer(): Promise<void> {
    if (initialOffer === null) throw new Error(`Peer connection ${options.name} has no encrypted offer`);
    generation += 1;
    if (generation > 1) connection.restartIce();
    peer.sendDescription(generation > 1 ? await createOffer() : initialOffer, generation);
  }

  async function applySignal(signal: Signal): Promise<void> {
    if (signal.kind === 'restartRequest') return sendOffer();
    if (signal.kind === 'keyFrameRequest') return restartVideoEncoder();
    if (signal.generation !== generation) return;
    if (signal.kind === 'candidate') return peer.addRemoteCandidate(signal);
    await peer.setRemoteDescription({
      type: 'answer',
      sdp: setStartBitrate(signal.sdp, VIDEO_START_BITRATE_KBPS),
    });
    if (generation > 1) await restartVideoEncoder();
  }

  /**
   * Forces a key frame, for which WebRTC has no call. After packet loss the receiver cannot decode the
   * following frames, and waits seconds for retransmissions before it requests one.
   */
  async function restartVideoEncoder(): Promise<void> {
    const isSendingVideo = sendersByKind.get('video')?.getParameters().encodings[0]?.active;
    if (!isSendingVideo) return;
    await updateEncoding('video', { active: false });
    await updateEncoding('video', { active: true });
  }

  async function updateEncoding(kind: MediaKind, changes: RtpEncoding): Promise<void> {
    const sender = sendersByKind.get(kind);
    if (sender === undefined || peer.isClosed()) return;
    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) Object.assign(encoding, changes);
    await sender.setParameters(parameters);
  }

  peer.enqueueOperation(prepareOffer);

  return {
    connect(route) {
      peer.setRoute(route);
      peer.enqueueOperation(sendOffer);
    },
    handleSignal: (signal) => peer.enqueueOperation(() => applySignal(signal)),
    configureEncoding: (kind, changes) => peer.enqueueOperation(() => updateEncoding(kind, changes)),
    isConnected: () => connection.connectionState === 'connected',
    close: peer.close,
  };
}
