import nodeCrypto from 'node:crypto';

import { createPortableCrypto } from '../../dev/fakes/portableCrypto';
import {
  CAMERA_ADDRESS,
  createConnectedLink,
  PING,
  PONG,
  VIEWER_ADDRESS,
} from '../../test/support/controlLink';
import type { CryptoService } from '../services/crypto';
import type { CameraMessage, ViewerMessage } from './controlMessage';
import { encodeFrame } from './framing';

const DECRYPT_FAIL_END = { t: 'end', seq: 1, body: { reason: 'decryptFail' } } satisfies CameraMessage;

function createOffer(sdpLength: number): ViewerMessage {
  const sdp = 'x'.repeat(sdpLength);
  return { t: 'signal', seq: 1, body: { kind: 'offer', connection: 'talk', generation: 1, sdp } };
}

describe.each([
  ["Node's crypto", nodeCrypto],
  ['the portable crypto', createPortableCrypto()],
])('with %s', (_name, crypto: CryptoService) => {
  test('delivers messages in both directions', async () => {
    const { clock, viewerEnd, cameraEnd } = await createConnectedLink(crypto);

    viewerEnd.channel.send(PING);
    cameraEnd.channel.send(PONG);
    await clock.advanceTime(0);

    expect(cameraEnd.events).toEqual([PING]);
    expect(viewerEnd.events).toEqual([PONG]);
  });

  test('reports a corrupted frame as a decryption failure and delivers nothing after it', async () => {
    const { clock, viewerHost, viewerEnd, cameraEnd } = await createConnectedLink(crypto);

    viewerHost.corruptNextWrite();
    viewerEnd.channel.send(PING);
    viewerEnd.channel.send(PING);
    await clock.advanceTime(0);

    expect(cameraEnd.events).toEqual(['decryptFailure']);
  });
});

test('exposes the addresses of the connection', async () => {
  const { viewerEnd } = await createConnectedLink();

  expect(viewerEnd.channel).toMatchObject({ localAddress: VIEWER_ADDRESS, remoteAddress: CAMERA_ADDRESS });
});

test('preserves non-ASCII text', async () => {
  const { clock, viewerEnd, cameraEnd } = await createConnectedLink();
  const importedTracks = [{ id: 'a', title: 'Berceuse d’été 🌙 "#%"' }];
  const message: CameraMessage = { t: 'hello', seq: 2, body: { unlocked: true, importedTracks } };

  cameraEnd.channel.send(message);
  await clock.advanceTime(0);

  expect(viewerEnd.events).toEqual([message]);
});

test('sends a sealed final message after a decryption failure', async () => {
  const { clock, viewerHost, viewerEnd, cameraEnd } = await createConnectedLink();
  viewerHost.corruptNextWrite();
  viewerEnd.channel.send(PING);
  await clock.advanceTime(0);

  cameraEnd.channel.close(DECRYPT_FAIL_END);
  await clock.advanceTime(0);

  expect(viewerEnd.events).toEqual([DECRYPT_FAIL_END, 'close']);
});

test('reports a repeated frame as a decryption failure', async () => {
  const { clock, writes, viewerSocket, viewerEnd, cameraEnd } = await createConnectedLink();

  viewerEnd.channel.send(PING);
  viewerSocket.write(writes.at(-1)!.bytes);
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual([PING, 'decryptFailure']);
});

test('reports a frame reflected to its sender as a decryption failure', async () => {
  const { clock, writes, viewerSocket, cameraEnd } = await createConnectedLink();

  cameraEnd.channel.send(PONG);
  viewerSocket.write(writes.at(-1)!.bytes);
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual(['decryptFailure']);
});

test.each([0, 4, 15, 16, 65_535])(
  'reports a forged frame of %i bytes as a decryption failure',
  async (length) => {
    const { clock, viewerSocket, cameraEnd } = await createConnectedLink();

    viewerSocket.write(encodeFrame(new Uint8Array(length)));
    await clock.advanceTime(0);

    expect(cameraEnd.events).toEqual(['decryptFailure']);
  },
);

test('reports a truncated frame as an outage', async () => {
  const { clock, viewerSocket, cameraEnd } = await createConnectedLink();

  viewerSocket.end(encodeFrame(new Uint8Array(100)).subarray(0, 50));
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual(['close']);
});

test('closes as an outage on an authentic message that fails validation', async () => {
  const { clock, viewerEnd, cameraEnd } = await createConnectedLink();

  viewerEnd.channel.send({ ...PING, seq: -1 });
  viewerEnd.channel.send(PING);
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual(['close']);
});

test('delivers a message close to the frame limit', async () => {
  const { clock, viewerEnd, cameraEnd } = await createConnectedLink();

  viewerEnd.channel.send(createOffer(65_400));
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual([createOffer(65_400)]);
});

test('throws on an oversized outgoing message and stays usable', async () => {
  const { clock, viewerEnd, cameraEnd } = await createConnectedLink();

  expect(() => viewerEnd.channel.send(createOffer(65_500))).toThrow(RangeError);
  viewerEnd.channel.send(PING);
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual([PING]);
});

test('calls no handler after close', async () => {
  const { clock, viewerEnd, cameraEnd } = await createConnectedLink();

  cameraEnd.channel.send(PONG);
  viewerEnd.channel.close();
  await clock.advanceTime(0);

  expect(viewerEnd.events).toEqual([]);
});

test('ignores send and close on a closed channel', async () => {
  const { clock, viewerEnd, cameraEnd } = await createConnectedLink();

  viewerEnd.channel.close();
  viewerEnd.channel.send(PING);
  viewerEnd.channel.close(PING);
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual(['close']);
});

test('leaves no socket or timer after close with a final message', async () => {
  const { clock, viewerHost, cameraHost, cameraEnd } = await createConnectedLink();

  cameraEnd.channel.close(DECRYPT_FAIL_END);
  await clock.advanceTime(0);

  expect(viewerHost.getOpenSocketCount() + cameraHost.getOpenSocketCount()).toBe(0);
  expect(clock.getTimerCount()).toBe(0);
});

test('destroys a socket that never flushes its final message', async () => {
  const { clock, viewerHost, viewerSocket, viewerEnd } = await createConnectedLink();
  jest.spyOn(viewerSocket, 'end').mockImplementation(() => {});

  viewerEnd.channel.close(PING);
  await clock.advanceTime(5_000);

  expect(viewerHost.getOpenSocketCount()).toBe(0);
});
