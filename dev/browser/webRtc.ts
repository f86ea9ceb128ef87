import type { MediaTrack, WebRtcService } from '../../src/services/webRtc';
import type { SceneCamera } from '../scene/camera';
import type { SceneMicrophone } from '../scene/microphone';
import { type BrowserFrameCryptors, createBrowserFrameCryptors } from './frameCryptors';
import { type CandidateAddressTable, wrapPeerConnection } from './peerConnection';

interface BrowserWebRtcOptions {
  address: string;
  addressTable: CandidateAddressTable;
  camera: SceneCamera;
  microphone: SceneMicrophone;
  isLinkUp(): boolean;
}

interface BrowserWebRtc extends WebRtcService, BrowserFrameCryptors {
  /** Every connection created so far, oldest first, including closed ones. */
  connections: RTCPeerConnection[];
}

export function createBrowserWebRtc(options: BrowserWebRtcOptions): BrowserWebRtc {
  const connections: RTCPeerConnection[] = [];
  const playoutElements = new WeakMap<MediaTrack, HTMLAudioElement>();

  /** A phone plays remote audio by itself. A browser needs a media element. */
  function startPlayout({ track }: RTCTrackEvent): void {
    if (track.kind !== 'audio') return;
    playoutElements.set(
      track,
      Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) }),
    );
  }

  return {
    ...createBrowserFrameCryptors(options.isLinkUp),
    connections,
    async getUserMedia({ video }) {
      const { camera, microphone } = options;
      if (video === false) return new MediaStream([microphone.openTrack('speech')]);
      return new MediaStream([microphone.openTrack('room'), camera.openTrack(video)]);
    },
    releaseStream(stream) {
      for (const track of stream.getTracks()) track.stop();
    },
    createMediaStream: (tracks) => new MediaStream(tracks as MediaStreamTrack[]),
    createPeerConnection(configuration) {
      const chromiumConfiguration = { ...configuration, encodedInsertableStreams: true };
      const connection = new RTCPeerConnection(chromiumConfiguration);
      connection.addEventListener('track', startPlayout);
      connections.push(connection);
      return wrapPeerConnection(connection, options.address, options.addressTable);
    },
    getCodecs: (kind) => RTCRtpReceiver.getCapabilities(kind)!.codecs,
    setPlayoutVolume(track, volume) {
      const element = playoutElements.get(track);
      if (element === undefined) throw new Error(`track ${track.id} is not a remote audio track`);
      element.volume = volume;
    },
  };
}
