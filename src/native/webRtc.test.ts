import { Platform } from 'react-native';

import { createInterfaceAddress } from '../../test/native/bridges/mediaModuleBridges';
import { flushPromises } from '../../test/native/flushPromises';
import { createWebRtcFixture } from '../../test/native/webRtcFixture';
import { openRoomCapture, openTalkCapture } from '../media/capture';
import type { PeerConnection } from '../services/webRtc';

const DESCRIPTION = { type: 'offer', sdp: 'v=0\r\nm=video 9\r\n' } as const;

async function createSenderFixture() {
  const fixture = createWebRtcFixture();
  const stream = await openTalkCapture(fixture.webRtc);
  const connection = fixture.webRtc.createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const { sender } = connection.addTransceiver(stream.getTracks()[0]!, {
    direction: 'sendonly',
    streams: [stream],
  });
  const onFailure = jest.fn();
  const attachEncryptor = (key = new Uint8Array(32)) =>
    fixture.webRtc.attachEncryptor(sender, { connection, key, onFailure });
  const emitCryptorState = (state: string) =>
    fixture.bridge.emitCryptorState([...fixture.bridge.cryptorsById.keys()][0]!, state);
  return { ...fixture, connection, onFailure, attachEncryptor, emitCryptorState };
}

describe('capture', () => {
  test.each([
    ['camera', 'video'],
    ['microphone', 'audio'],
  ])('rejects and releases the other track when %s permission is denied', async (permission, kind) => {
    const { webRtc, bridge } = createWebRtcFixture();
    bridge.deniedPermissions.add(permission);

    await expect(openRoomCapture(webRtc, 'user')).rejects.toThrow(`no ${kind} track`);

    expect(bridge.tracksById.size).toBe(0);
  });

  test('opens no camera for an audio-only request', async () => {
    const { webRtc, bridge } = createWebRtcFixture();

    await openTalkCapture(webRtc);

    expect([...bridge.tracksById.values()].map(({ kind }) => kind)).toEqual(['audio']);
  });

  test('frees the tracks, the stream and the poll timer on release', async () => {
    const { webRtc, bridge, clock } = createWebRtcFixture();

    webRtc.releaseStream(await openRoomCapture(webRtc, 'user'));

    expect([bridge.tracksById.size, bridge.streamsById.size, clock.getTimerCount()]).toEqual([0, 0, 0]);
  });
});

describe('peer connection', () => {
  test('has no ICE server and no TCP candidates', async () => {
    const { bridge } = await createSenderFixture();

    expect([...bridge.connectionsById.values()][0]?.configuration).toMatchObject({
      iceServers: [],
      bundlePolicy: 'max-bundle',
      tcpCandidatePolicy: 'disabled',
    });
  });

  test.each([
    ['wifi', { candidateNetworkPolicy: 'low_cost' }],
    ['hotspot', { enableIceGatheringOnAnyAddressPorts: true }],
  ] as const)('on a %s interface, passes %j to iOS only', (kind, iosOptions) => {
    const { webRtc, bridge, localNetworkBridge } = createWebRtcFixture();
    localNetworkBridge.setAddresses([createInterfaceAddress({ kind })]);

    webRtc.createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });

    expect([...bridge.connectionsById.values()][0]?.configuration).toEqual({
      iceServers: [],
      bundlePolicy: 'max-bundle',
      tcpCandidatePolicy: 'disabled',
      ...(Platform.OS === 'ios' && iosOptions),
    });
  });

  test.each<[string, (connection: PeerConnection) => Promise<unknown>]>([
    ['createOffer', (connection) => connection.createOffer()],
    ['createAnswer', (connection) => connection.createAnswer()],
    ['setLocalDescription', (connection) => connection.setLocalDescription(DESCRIPTION)],
    ['setRemoteDescription', (connection) => connection.setRemoteDescription(DESCRIPTION)],
    [
      'addIceCandidate',
      (connection) => connection.addIceCandidate({ candidate: 'c', sdpMid: '0', sdpMLineIndex: 0 }),
    ],
  ])('rejects %s after close without a native call', async (operationName, runOperation) => {
    const { connection, bridge } = await createSenderFixture();
    connection.close();
    await flushPromises();

    await expect(runOperation(connection)).rejects.toThrow(`${operationName} was called on a closed`);

    expect(bridge.violations).toEqual([]);
  });

  test('releases a stream of remote tracks before their connection is disposed', async () => {
    const { webRtc, bridge } = createWebRtcFixture();
    const connection = webRtc.createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
    await connection.setRemoteDescription(DESCRIPTION);
    const stream = webRtc.createMediaStream(
      connection.getTransceivers().map(({ receiver }) => receiver.track),
    );

    connection.close();
    await flushPromises();
    webRtc.releaseStream(stream);

    expect(bridge.violations).toEqual([]);
    expect(bridge.streamsById.size).toBe(0);
  });
});

describe('frame cryptor', () => {
  test('is enabled when the promise resolves', async () => {
    const { attachEncryptor, bridge } = await createSenderFixture();

    await attachEncryptor();

    expect([...bridge.cryptorsById.values()]).toMatchObject([{ type: 'sender', isEnabled: true }]);
  });

  test('uses HKDF, tolerates no failure and exempts no frame', async () => {
    const { attachEncryptor, bridge } = await createSenderFixture();

    await attachEncryptor();

    const options = [...bridge.keyProvidersById.values()][0]?.options;
    expect(options).toMatchObject({ keyDerivationAlgorithm: 1, failureTolerance: 0, ratchetWindowSize: 0 });
    expect(options).not.toHaveProperty('uncryptedMagicBytes');
  });

  test('rejects a key that is not 32 bytes', async () => {
    const { attachEncryptor } = await createSenderFixture();

    await expect(attachEncryptor(new Uint8Array(16))).rejects.toThrow('key has 16 bytes');
  });

  test.each([
    ['decryptionFailed', 1],
    ['encryptionFailed', 1],
    ['missingKey', 1],
    ['internalError', 0],
    ['ok', 0],
  ])('state %s causes %i failure callbacks', async (state, expectedCallCount) => {
    const { attachEncryptor, emitCryptorState, onFailure } = await createSenderFixture();
    await attachEncryptor();

    emitCryptorState(state);

    expect(onFailure).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('reports no failure after dispose', async () => {
    const { attachEncryptor, emitCryptorState, onFailure } = await createSenderFixture();

    (await attachEncryptor()).dispose();
    emitCryptorState('encryptionFailed');

    expect(onFailure).not.toHaveBeenCalled();
  });

  test('keeps encrypting after dispose while the connection is open', async () => {
    const { attachEncryptor, bridge } = await createSenderFixture();

    (await attachEncryptor()).dispose();
    await flushPromises();

    expect([...bridge.cryptorsById.values()]).toMatchObject([{ isEnabled: true }]);
  });

  test('rejects and leaves no key when the connection closes during attachment', async () => {
    const { attachEncryptor, connection, bridge } = await createSenderFixture();

    const attachment = attachEncryptor();
    connection.close();

    await expect(attachment).rejects.toThrow('closed peer connection');
    expect([bridge.keyProvidersById.size, bridge.cryptorsById.size]).toEqual([0, 0]);
  });
});
