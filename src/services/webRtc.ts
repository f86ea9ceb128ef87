/** The subset of W3C WebRTC that the app uses. Browsers and react-native-webrtc both implement it. */

export type MediaKind = 'audio' | 'video';
export type FacingMode = 'user' | 'environment';

export interface VideoConstraints {
  facingMode: FacingMode;
  width: number;
  height: number;
  frameRate: number;
}

interface AudioConstraints {
  echoCancellation: boolean;
  noiseSuppression: boolean;
  autoGainControl: boolean;
}

export interface MediaTrack {
  readonly id: string;
  readonly kind: string;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
  stop(): void;
}

export interface MediaStream {
  readonly id: string;
  getTracks(): MediaTrack[];
}

export interface RtpEncoding {
  active?: boolean;
  maxBitrate?: number;
  maxFramerate?: number;
}

interface RtpSendParameters {
  encodings: RtpEncoding[];
}

export interface RtpSender {
  readonly track: MediaTrack | null;
  getParameters(): RtpSendParameters;
  setParameters(parameters: RtpSendParameters): Promise<void>;
}

export interface RtpReceiver {
  readonly track: MediaTrack;
}

export interface RtpCodec {
  mimeType: string;
  clockRate: number;
}

export interface RtpTransceiver {
  readonly sender: RtpSender;
  readonly receiver: RtpReceiver;
  setCodecPreferences(codecs: RtpCodec[]): void;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

/** The fields of an `RTCStats` entry that the app reads. */
interface RtcStats {
  type: string;
  kind?: string;
  framesDecoded?: number;
  jitterBufferEmittedCount?: number;
}

export interface PeerConnectionConfiguration {
  iceServers: [];
  bundlePolicy: 'max-bundle';
}

export interface PeerConnection {
  readonly connectionState: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  addTransceiver(track: MediaTrack, init: { direction: 'sendonly'; streams: MediaStream[] }): RtpTransceiver;
  getTransceivers(): RtpTransceiver[];
  createOffer(): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  restartIce(): void;
  getStats(): Promise<{ forEach(callback: (stats: RtcStats) => void): void }>;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: IceCandidate | null }) => void): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

export interface FrameCryptorOptions {
  connection: PeerConnection;
  /** 32 bytes of key material. The service copies it before its promise resolves. */
  key: Uint8Array;
  /** Called when a frame fails to encrypt, decrypt or authenticate. That frame is dropped. */
  onFailure(): void;
}

export interface FrameCryptor {
  dispose(): void;
}

export interface WebRtcService {
  getUserMedia(constraints: {
    audio: AudioConstraints;
    video: VideoConstraints | false;
  }): Promise<MediaStream>;
  /** Stops the tracks of a stream from `getUserMedia` or `createMediaStream` and frees its resources. */
  releaseStream(stream: MediaStream): void;
  createMediaStream(tracks: MediaTrack[]): MediaStream;
  createPeerConnection(configuration: PeerConnectionConfiguration): PeerConnection;
  /** The codecs that a sending transceiver's `setCodecPreferences` accepts. */
  getCodecs(kind: MediaKind): RtpCodec[];
  /** Resolves once every frame of `sender` is sealed with AES-256-GCM. */
  attachEncryptor(sender: RtpSender, options: FrameCryptorOptions): Promise<FrameCryptor>;
  /** Resolves once every frame of `receiver` must authenticate before it is decoded. */
  attachDecryptor(receiver: RtpReceiver, options: FrameCryptorOptions): Promise<FrameCryptor>;
  /** Sets the gain, 0 to 1, of a remote audio track. Playout continues at 0. */
  setPlayoutVolume(track: MediaTrack, volume: number): void;
}
