import { DeviceEventEmitter } from 'react-native';

interface Codec {
  payloadType: number;
  mimeType: string;
  clockRate: number;
}

interface NativeTransceiver {
  id: string;
  kind: string;
  codecs: Codec[];
  encodings: object[];
}

interface NativeConnection {
  configuration: object;
  state: 'open' | 'closed' | 'disposed';
  transceivers: NativeTransceiver[];
  remoteDescription: Description | null;
  remoteCandidates: object[];
  iceRestartCount: number;
  /** The `RTCStats` entries that `getStats` returns. */
  stats: object[];
}

interface Description {
  type: string;
  sdp: string;
}

const FINGERPRINT = Array(32).fill('AB').join(':');

/** As on a phone whose encoders and decoders differ, a format's payload type depends on the direction. */
function listCodecs(kind: string, firstPayloadType: number): Codec[] {
  const names = kind === 'video' ? ['H264', 'VP8', 'VP9', 'rtx'] : ['opus', 'red', 'PCMU'];
  return names.map((name, index) => ({
    payloadType: firstPayloadType + index,
    mimeType: `${kind}/${name}`,
    clockRate: kind === 'video' ? 90_000 : 48_000,
  }));
}

const listSenderCodecs = (kind: string) => listCodecs(kind, 96);

function serializeParameters({ encodings }: NativeTransceiver) {
  return { transactionId: '', codecs: [], headerExtensions: [], rtcp: {}, encodings };
}

function serializeTransceiver(peerConnectionId: number, transceiver: NativeTransceiver) {
  const { id, kind } = transceiver;
  const rtpParameters = serializeParameters(transceiver);
  const track = {
    id: `${id}-track`,
    kind,
    peerConnectionId,
    enabled: true,
    readyState: 'live',
    remote: true,
  };
  return {
    peerConnectionId,
    sender: { id, peerConnectionId, rtpParameters },
    receiver: { id: `${id}-receiver`, peerConnectionId, rtpParameters, track },
  };
}

function createSdp({ transceivers }: NativeConnection): string {
  const lines = transceivers.flatMap(({ kind, codecs }) => [
    `m=${kind} 9 UDP/TLS/RTP/SAVPF`,
    `a=fingerprint:sha-256 ${FINGERPRINT}`,
    ...codecs.map(
      (codec) => `a=rtpmap:${codec.payloadType} ${codec.mimeType.split('/')[1]}/${codec.clockRate}`,
    ),
  ]);
  return ['v=0', ...lines, ''].join('\r\n');
}

/** The peer connection methods of WebRTCModule. `recordCrash` receives each call that would crash Android. */
export function createConnectionMethods(
  getTrackKind: (trackId: string) => string,
  recordCrash: (description: string) => void,
) {
  const connectionsById = new Map<number, NativeConnection>();

  function getConnection(id: number): NativeConnection {
    const connection = connectionsById.get(id);
    if (connection === undefined) throw new Error(`Peer connection ${id} does not exist`);
    if (connection.state === 'disposed') recordCrash(`Peer connection ${id} was used after its disposal`);
    return connection;
  }

  function getTransceiver(id: number, senderId: string): NativeTransceiver {
    const transceiver = getConnection(id).transceivers.find((candidate) => candidate.id === senderId);
    if (transceiver === undefined) throw new Error(`Sender ${senderId} does not exist`);
    return transceiver;
  }

  function addTransceiver(id: number, kind: string) {
    const { transceivers } = getConnection(id);
    const transceiver = {
      id: `${id}-${kind}`,
      kind,
      codecs: listSenderCodecs(kind),
      encodings: [{ active: true }],
    };
    return {
      transceiverOrder: transceivers.push(transceiver),
      transceiver: serializeTransceiver(id, transceiver),
    };
  }

  function createResult(id: number, sdpInfo: Description) {
    const transceiversInfo = getConnection(id).transceivers.map((transceiver, index) => ({
      transceiverId: transceiver.id,
      mid: String(index),
      senderRtpParameters: serializeParameters(transceiver),
      receiverRtpParameters: serializeParameters(transceiver),
    }));
    return { sdpInfo, transceiversInfo };
  }

  const methods = {
    senderGetCapabilities: (kind: string) => ({ codecs: listSenderCodecs(kind) }),
    receiverGetCapabilities: (kind: string) => ({ codecs: listCodecs(kind, 110) }),
    peerConnectionInit(configuration: object, id: number) {
      connectionsById.set(id, {
        configuration,
        state: 'open',
        transceivers: [],
        remoteDescription: null,
        remoteCandidates: [],
        iceRestartCount: 0,
        stats: [],
      });
      return true;
    },
    peerConnectionAddTransceiver: (id: number, { trackId }: { trackId: string }) =>
      addTransceiver(id, getTrackKind(trackId)),
    /** Skips a codec that equals no sender capability. An empty list restores the defaults. */
    transceiverSetCodecPreferences(id: number, senderId: string, preferences: Codec[]) {
      const transceiver = getTransceiver(id, senderId);
      const capabilities = listSenderCodecs(transceiver.kind);
      const codecs = preferences.filter((codec) =>
        JSON.stringify(capabilities).includes(JSON.stringify(codec)),
      );
      transceiver.codecs = codecs.length > 0 ? codecs : capabilities;
    },
    async senderSetParameters(id: number, senderId: string, { encodings }: { encodings: object[] }) {
      return serializeParameters(Object.assign(getTransceiver(id, senderId), { encodings }));
    },
    peerConnectionCreateOffer: async (id: number) =>
      createResult(id, { type: 'offer', sdp: createSdp(getConnection(id)) }),
    peerConnectionCreateAnswer: async (id: number) =>
      createResult(id, { type: 'answer', sdp: createSdp(getConnection(id)) }),
    peerConnectionSetLocalDescription: async (id: number, description: Description) =>
      createResult(id, description),
    async peerConnectionSetRemoteDescription(id: number, description: Description) {
      const connection = getConnection(id);
      connection.remoteDescription = description;
      const kinds = description.sdp.match(/(?<=^m=)\w+/gm) ?? [];
      const newTransceivers = kinds
        .slice(connection.transceivers.length)
        .map((kind) => addTransceiver(id, kind));
      return { ...createResult(id, description), newTransceivers };
    },
    async peerConnectionAddICECandidate(id: number, candidate: object) {
      const connection = getConnection(id);
      connection.remoteCandidates.push(candidate);
      return connection.remoteDescription;
    },
    peerConnectionRestartIce: (id: number) => void (getConnection(id).iceRestartCount += 1),
    peerConnectionGetStats: async (id: number) =>
      JSON.stringify(getConnection(id).stats.map((stats, index) => [String(index), stats])),
    peerConnectionClose(id: number) {
      getConnection(id).state = 'closed';
      const event = { pcId: id, connectionState: 'closed' };
      void Promise.resolve().then(() => DeviceEventEmitter.emit('peerConnectionStateChanged', event));
    },
    peerConnectionDispose: (id: number) => void (getConnection(id).state = 'disposed'),
  };

  return { methods, connectionsById };
}
