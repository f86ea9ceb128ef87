import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

import { createConnectionMethods } from './webRtcConnections';

interface NativeTrack {
  kind: string;
  constraints: object;
  effectNames: string[];
  /** How often the capturer has been started. */
  startCount: number;
}

interface CryptorParameters {
  peerConnectionId: number;
  keyProviderId: string;
  participantId: string;
  rtpSenderId?: string;
  rtpReceiverId?: string;
}

// The library keeps the object that it finds on import, so import this file before the library.
NativeModules.WebRTCModule ??= { addListener() {}, removeListeners() {} };

/** Replaces the media methods of react-native-webrtc's native module, and resets their state. */
export function installWebRtcBridge() {
  const tracksById = new Map<string, NativeTrack>();
  /** The peer connection id of each track in each stream; -1 for a local track. */
  const streamsById = new Map<string, Map<string, number>>();
  const volumesByTrackId = new Map<string, number>();
  const keyProvidersById = new Map<string, { options: object; key: string | null }>();
  const cryptorsById = new Map<string, CryptorParameters & { isEnabled: boolean }>();
  const deniedPermissions = new Set<string>();
  /** Calls that would crash Android or make iOS send plaintext. */
  const violations: string[] = [];
  let nextId = 0;

  const createId = (prefix: string) => `${prefix}-${nextId++}`;

  function getEntry<Value>(entriesById: Map<string, Value>, id: string): Value {
    const entry = entriesById.get(id);
    if (entry === undefined) throw new Error(`Native object ${id} does not exist`);
    return entry;
  }

  const { methods: connectionMethods, connectionsById } = createConnectionMethods(
    (trackId) => getEntry(tracksById, trackId).kind,
    (description) => violations.push(description),
  );

  const streamMethods = {
    requestPermission: async (name: string) => !deniedPermissions.has(name),
    getUserMedia(
      constraintsByKind: Record<string, object>,
      onSuccess: (id: string, tracks: object[]) => void,
    ) {
      const tracks = Object.entries(constraintsByKind).map(([kind, constraints]) => {
        const id = createId(kind);
        tracksById.set(id, { kind, constraints, effectNames: [], startCount: 1 });
        return { id, kind, enabled: true, readyState: 'live', remote: false };
      });
      const streamId = createId('stream');
      streamsById.set(streamId, new Map(tracks.map(({ id }) => [id, -1])));
      onSuccess(streamId, tracks);
    },
    mediaStreamCreate: (id: string) => void streamsById.set(id, new Map()),
    mediaStreamAddTrack: (id: string, connectionId: number, trackId: string) =>
      void getEntry(streamsById, id).set(trackId, connectionId),
    mediaStreamRemoveTrack(id: string, connectionId: number, trackId: string) {
      if (connectionsById.get(connectionId)?.state !== 'disposed') getEntry(streamsById, id).delete(trackId);
    },
    mediaStreamRelease(id: string) {
      if (getEntry(streamsById, id).size > 0) violations.push(`Stream ${id} held a disposed track`);
      streamsById.delete(id);
    },
    mediaStreamTrackRelease: (id: string) => void tracksById.delete(id),
    mediaStreamTrackSetEnabled(_connectionId: number, id: string, isEnabled: boolean) {
      if (isEnabled) getEntry(tracksById, id).startCount += 1;
    },
    mediaStreamTrackApplyConstraints: async (id: string, constraints: object) =>
      (getEntry(tracksById, id).constraints = constraints),
    mediaStreamTrackSetVideoEffects: (id: string, names: string[]) =>
      void (getEntry(tracksById, id).effectNames = names),
    mediaStreamTrackSetVolume: (_connectionId: number, id: string, volume: number) =>
      void volumesByTrackId.set(id, volume),
  };

  const cryptorMethods = {
    frameCryptorFactoryCreateKeyProvider(options: object) {
      const id = createId('keyProvider');
      keyProvidersById.set(id, { options, key: null });
      return id;
    },
    async keyProviderSetSharedKey({ keyProviderId, key }: { keyProviderId: string; key: string }) {
      getEntry(keyProvidersById, keyProviderId).key = key;
      return { result: true };
    },
    keyProviderDispose: async ({ keyProviderId }: { keyProviderId: string }) =>
      keyProvidersById.delete(keyProviderId),
    frameCryptorFactoryCreateFrameCryptor(parameters: CryptorParameters) {
      if (connectionsById.get(parameters.peerConnectionId)?.state !== 'open') {
        violations.push('A cryptor was created on a closed connection');
      }
      const id = createId('cryptor');
      cryptorsById.set(id, { ...parameters, isEnabled: false });
      return id;
    },
    async frameCryptorSetEnabled({ frameCryptorId, enabled }: { frameCryptorId: string; enabled: boolean }) {
      await Promise.resolve();
      getEntry(cryptorsById, frameCryptorId).isEnabled = enabled;
      return { result: enabled };
    },
    async frameCryptorDispose({ frameCryptorId }: { frameCryptorId: string }) {
      if (connectionsById.get(getEntry(cryptorsById, frameCryptorId).peerConnectionId)?.state === 'open') {
        violations.push(`Cryptor ${frameCryptorId} was disposed on an open connection`);
      }
      await Promise.resolve();
      cryptorsById.delete(frameCryptorId);
    },
  };

  Object.assign(NativeModules.WebRTCModule, connectionMethods, streamMethods, cryptorMethods);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (permission) => {
    const name = permission === PermissionsAndroid.PERMISSIONS.CAMERA ? 'camera' : 'microphone';
    return deniedPermissions.has(name) ? 'denied' : 'granted';
  });

  return {
    tracksById,
    streamsById,
    volumesByTrackId,
    connectionsById,
    keyProvidersById,
    cryptorsById,
    deniedPermissions,
    violations,
    emitCryptorState(frameCryptorId: string, state: string) {
      const { participantId } = getEntry(cryptorsById, frameCryptorId);
      DeviceEventEmitter.emit('frameCryptionStateChanged', { frameCryptorId, participantId, state });
    },
    emitIceCandidate(connectionId: number, candidate: string) {
      const event = { pcId: connectionId, sdp: {}, candidate: { candidate, sdpMid: '0', sdpMLineIndex: 0 } };
      DeviceEventEmitter.emit('peerConnectionGotICECandidate', event);
    },
  };
}
