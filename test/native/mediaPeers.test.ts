import { base64 } from '@scure/base';

import { configureRoomCapture, openRoomCapture } from '../../src/media/capture';
import { createReceivingPeer } from '../../src/media/receivingPeer';
import { createSendingPeer } from '../../src/media/sendingPeer';
import type { Signal } from '../../src/protocol/controlMessage';
import { flushPromises } from './flushPromises';
import { createWebRtcFixture } from './webRtcFixture';

const CAMERA_ROUTE = { localAddress: '192.168.1.10', remoteAddress: '192.168.1.20' };
const VIEWER_ROUTE = { localAddress: '192.168.1.20', remoteAddress: '192.168.1.10' };
const createKey = () => new Uint8Array(32).fill(7);
const createCandidate = (address: string) => `candidate:1 1 udp 2122260223 ${address} 50000 typ host`;

/** Negotiates the production sending and receiving peers with each other, through the phone's adapter. */
async function createConnectedPeers() {
  const fixture = createWebRtcFixture();
  const { webRtc, bridge } = fixture;
  const stream = await openRoomCapture(webRtc, 'environment');
  const callbacks = { onDecryptFailure: jest.fn(), onError: jest.fn() };
  const enabledCryptorCounts: Partial<Record<Signal['kind'], number>> = {};

  function recordSignal(signal: Signal): Signal {
    enabledCryptorCounts[signal.kind] = [...bridge.cryptorsById.values()].filter(
      ({ isEnabled }) => isEnabled,
    ).length;
    return signal;
  }

  const sendingPeer = createSendingPeer({
    ...callbacks,
    webRtc,
    stream,
    name: 'stream',
    key: createKey(),
    sendSignal: (signal) => receivingPeer.handleSignal(recordSignal(signal)),
  });
  const receivingPeer = createReceivingPeer({
    ...callbacks,
    webRtc,
    name: 'stream',
    key: createKey(),
    sendSignal: (signal) => sendingPeer.handleSignal(recordSignal(signal)),
  });
  receivingPeer.setRoute(VIEWER_ROUTE);
  sendingPeer.connect(CAMERA_ROUTE);
  await flushPromises();

  const [cameraConnection, viewerConnection] = [...bridge.connectionsById.values()];
  return {
    ...fixture,
    ...callbacks,
    stream,
    sendingPeer,
    receivingPeer,
    enabledCryptorCounts,
    cameraConnectionId: [...bridge.connectionsById.keys()][0]!,
    cameraConnection: cameraConnection!,
    viewerConnection: viewerConnection!,
  };
}

test('completes the offer and answer without an error', async () => {
  const { cameraConnection, onError } = await createConnectedPeers();

  expect(cameraConnection.remoteDescription?.type).toBe('answer');
  expect(onError).not.toHaveBeenCalled();
});

test("enables each side's two cryptors before it sends a description", async () => {
  const { enabledCryptorCounts } = await createConnectedPeers();

  expect(enabledCryptorCounts).toEqual({ offer: 2, answer: 4 });
});

test('gives every cryptor the media key', async () => {
  const { bridge } = await createConnectedPeers();

  const keys = [...bridge.cryptorsById.values()].map(
    ({ keyProviderId }) => bridge.keyProvidersById.get(keyProviderId)?.key,
  );
  expect(keys).toEqual(Array(4).fill(base64.encode(createKey())));
});

test('offers only Opus, VP8 and retransmission', async () => {
  const { viewerConnection } = await createConnectedPeers();

  const codecNames = viewerConnection.remoteDescription?.sdp.match(/(?<=a=rtpmap:\d+ )\w+/g);
  expect(codecNames).toEqual(['opus', 'VP8', 'rtx']);
});

test('passes only the candidate on the control address to the other side', async () => {
  const { bridge, cameraConnectionId, viewerConnection } = await createConnectedPeers();

  bridge.emitIceCandidate(cameraConnectionId, createCandidate('10.64.0.3'));
  bridge.emitIceCandidate(cameraConnectionId, createCandidate(CAMERA_ROUTE.localAddress));
  await flushPromises();

  expect(viewerConnection.remoteCandidates).toEqual([
    { candidate: createCandidate(CAMERA_ROUTE.localAddress), sdpMid: '0', sdpMLineIndex: 0 },
  ]);
});

test('pauses video sending and keeps its bitrate limit', async () => {
  const { sendingPeer, cameraConnection } = await createConnectedPeers();

  sendingPeer.configureEncoding('video', { active: false });
  await flushPromises();

  expect(cameraConnection.transceivers).toMatchObject([
    { kind: 'audio', encodings: [{ active: true }] },
    { kind: 'video', encodings: [{ active: false, maxBitrate: expect.any(Number) }] },
  ]);
});

test('restarts ICE with the existing cryptors', async () => {
  const { sendingPeer, cameraConnection, bridge } = await createConnectedPeers();

  sendingPeer.connect(CAMERA_ROUTE);
  await flushPromises();

  expect([cameraConnection.iceRestartCount, bridge.cryptorsById.size]).toEqual([1, 4]);
});

test('flips the camera on the existing track', async () => {
  const { stream, bridge } = await createConnectedPeers();

  await configureRoomCapture(stream, 'user', 'nominal');

  expect([...bridge.tracksById.values()]).toMatchObject([
    { kind: 'audio' },
    { kind: 'video', constraints: { facingMode: 'user' } },
  ]);
});

test('sets the gain of the remote audio track', async () => {
  const { receivingPeer, bridge } = await createConnectedPeers();

  receivingPeer.setVolume(0.5);

  expect([...bridge.volumesByTrackId.values()]).toEqual([0.5]);
});

test('reads the receive counters from native statistics', async () => {
  const { receivingPeer, viewerConnection } = await createConnectedPeers();
  viewerConnection.stats = [
    { type: 'inbound-rtp', kind: 'video', framesDecoded: 30, jitterBufferEmittedCount: 31 },
    { type: 'inbound-rtp', kind: 'audio', packetsReceived: 5, jitterBufferEmittedCount: 4_800 },
  ];

  expect(await receivingPeer.readCounters()).toMatchObject({
    decodedFrameCount: 30,
    playedSampleCount: 4_800,
  });
});

test('reports a frame that fails authentication', async () => {
  const { bridge, onDecryptFailure } = await createConnectedPeers();

  bridge.emitCryptorState([...bridge.cryptorsById.keys()].at(-1)!, 'decryptionFailed');

  expect(onDecryptFailure).toHaveBeenCalledTimes(1);
});

test('leaves no native connection, cryptor or key after close', async () => {
  const { sendingPeer, receivingPeer, bridge, cameraConnection, viewerConnection } =
    await createConnectedPeers();

  sendingPeer.close();
  receivingPeer.close();
  await flushPromises();

  expect([cameraConnection.state, viewerConnection.state]).toEqual(['disposed', 'disposed']);
  expect([bridge.cryptorsById.size, bridge.keyProvidersById.size]).toEqual([0, 0]);
  expect(bridge.violations).toEqual([]);
});
