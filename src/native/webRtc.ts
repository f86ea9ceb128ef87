import {
  mediaDevices,
  MediaStream,
  MediaStreamTrack,
  RTCRtpReceiver,
  RTCRtpSender,
} from '@livekit/react-native-webrtc';

import type { Unsubscribe } from '../services/observable';
import type { PeerConnection, RtpCodec, WebRtcService } from '../services/webRtc';
import type { CameraSupervisor } from './cameraSupervisor';
import { GuardedPeerConnection } from './webRtcConnection';
import { attachFrameCryptor } from './webRtcFrameCryptor';

/** The service returns the library's own objects. This recovers their type in an argument. */
function castInstance<Instance>(value: unknown, constructor: new (...args: never[]) => Instance): Instance {
  if (value instanceof constructor) return value;
  throw new TypeError(`Expected an instance of ${constructor.name} from this WebRTC service`);
}

export function createWebRtcService(cameraSupervisor: CameraSupervisor): WebRtcService {
  /** The streams that have not been released, each with the end of its camera's supervision. */
  const openStreams = new Map<MediaStream, Unsubscribe | null>();

  function releaseStream(stream: MediaStream): void {
    if (!openStreams.has(stream)) return;
    openStreams.get(stream)?.();
    openStreams.delete(stream);
    stream.release();
  }

  /** Android crashes on releasing a stream whose tracks were disposed with their connection. */
  function releaseRemoteStreams(connection: GuardedPeerConnection): void {
    const remoteTracks = connection.getTransceivers().map(({ receiver }) => receiver.track);
    for (const stream of [...openStreams.keys()]) {
      if (stream.getTracks().some((track) => remoteTracks.includes(track))) releaseStream(stream);
    }
  }

  return {
    async getUserMedia({ audio, video }) {
      // The library's constraint type omits the audio options that its native layers read.
      const stream = await mediaDevices.getUserMedia({ audio: audio as object, video });
      const [videoTrack] = stream.getVideoTracks();

      // The library leaves out a track that is denied or unavailable, where a browser rejects.
      const isAudioMissing = stream.getAudioTracks().length === 0;
      if (isAudioMissing || (video !== false && videoTrack === undefined)) {
        stream.release();
        throw new Error(`getUserMedia returned no ${isAudioMissing ? 'audio' : 'video'} track`);
      }

      openStreams.set(stream, videoTrack === undefined ? null : cameraSupervisor.superviseTrack(videoTrack));
      return stream;
    },
    releaseStream: (stream) => releaseStream(castInstance(stream, MediaStream)),
    createMediaStream(tracks) {
      const stream = new MediaStream(tracks.map((track) => castInstance(track, MediaStreamTrack)));
      openStreams.set(stream, null);
      return stream;
    },
    createPeerConnection(configuration) {
      const connection = new GuardedPeerConnection(configuration);
      connection.runAfterClose(() => releaseRemoteStreams(connection));
      // The library declares looser types than it implements, such as a receiver without a track.
      return connection as unknown as PeerConnection;
    },
    // Native code matches each preference to a sender capability field by field, and skips any other.
    getCodecs: (kind) => RTCRtpSender.getCapabilities(kind).codecs as unknown as RtpCodec[],
    async attachEncryptor(sender, { connection, key, onFailure }) {
      const guardedConnection = castInstance(connection, GuardedPeerConnection);
      return attachFrameCryptor(castInstance(sender, RTCRtpSender), guardedConnection, key, onFailure);
    },
    async attachDecryptor(receiver, { connection, key, onFailure }) {
      const guardedConnection = castInstance(connection, GuardedPeerConnection);
      return attachFrameCryptor(castInstance(receiver, RTCRtpReceiver), guardedConnection, key, onFailure);
    },
    setPlayoutVolume: (track, volume) => castInstance(track, MediaStreamTrack)._setVolume(volume),
  };
}
