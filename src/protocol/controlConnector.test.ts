import crypto from 'node:crypto';

import {
  ATTEMPT_TIMEOUT_MS,
  CAMERA_ADDRESS,
  createLinkNetwork,
  PING,
  PONG,
  THIRD_ADDRESS,
  VIEWER_ADDRESS,
} from '../../test/support/controlLink';
import type { TcpSocket } from '../services/tcp';
import { generateCredentials } from './credentials';
import { encodeFrame } from './framing';

/** Runs an attempt against a server on the third host that is not a Camera. */
async function runAttemptAgainst(onConnection: (socket: TcpSocket) => void) {
  const { clock, thirdHost, runAttempt } = await createLinkNetwork();
  const target = { host: THIRD_ADDRESS, port: 8_080 };
  thirdHost.tcp.createServer(onConnection).listen(target, () => {});
  const attempt = await runAttempt(target);
  await clock.advanceTime(ATTEMPT_TIMEOUT_MS);
  return attempt;
}

test('reports one outcome for a successful attempt', async () => {
  const { clock, runAttempt } = await createLinkNetwork();

  const attempt = await runAttempt();
  await clock.advanceTime(2 * ATTEMPT_TIMEOUT_MS);

  expect(attempt.outcomes).toEqual(['connected']);
});

test('reports refused when nothing listens on the port', async () => {
  const { runAttempt } = await createLinkNetwork();

  expect((await runAttempt({ port: 9 })).outcomes).toEqual(['refused']);
});

test('reports timeout and closes its socket when packets are dropped', async () => {
  const { clock, lan, viewerHost, startAttempt } = await createLinkNetwork();
  lan.setDirectionBlocked(CAMERA_ADDRESS, VIEWER_ADDRESS, true);

  const attempt = startAttempt();
  await clock.advanceTime(ATTEMPT_TIMEOUT_MS);

  expect(attempt.outcomes).toEqual(['timeout']);
  expect(viewerHost.getOpenSocketCount()).toBe(0);
});

test('connects when each round trip is just within the timeout', async () => {
  const { clock, lan, startAttempt } = await createLinkNetwork();
  function delayCameraPackets() {
    lan.setDirectionBlocked(CAMERA_ADDRESS, VIEWER_ADDRESS, true);
    clock.setTimeout(
      () => lan.setDirectionBlocked(CAMERA_ADDRESS, VIEWER_ADDRESS, false),
      ATTEMPT_TIMEOUT_MS - 1,
    );
  }
  delayCameraPackets();
  lan.subscribeToTraffic(({ from }) => from === VIEWER_ADDRESS && delayCameraPackets());

  const attempt = startAttempt();
  await clock.advanceTime(3 * ATTEMPT_TIMEOUT_MS);

  expect(attempt.outcomes).toEqual(['connected']);
});

test('reports timeout when the server accepts and stays silent', async () => {
  expect((await runAttemptAgainst(() => {})).outcomes).toEqual(['timeout']);
});

test.each([
  ['a forged handshake reply', encodeFrame(new Uint8Array(48).fill(7))],
  ['an oversized frame', Uint8Array.of(0xff, 0xff)],
])('reports rejected when the server sends %s', async (_name, bytes) => {
  expect((await runAttemptAgainst((socket) => socket.write(bytes))).outcomes).toEqual(['rejected']);
});

test('reports rejected when the server echoes the handshake', async () => {
  const attempt = await runAttemptAgainst((socket) => socket.on('data', (chunk) => socket.write(chunk)));

  expect(attempt.outcomes).toEqual(['rejected']);
});

test.each(['key', 'sessionId'] as const)('reports rejected for a wrong %s', async (field) => {
  const { camera, runAttempt } = await createLinkNetwork();
  const credentials = { ...camera.target.credentials, [field]: generateCredentials(crypto)[field] };

  expect((await runAttempt({ credentials })).outcomes).toEqual(['rejected']);
});

test('reports nothing and leaves no socket or timer after cancellation', async () => {
  const { clock, viewerHost, startAttempt } = await createLinkNetwork();

  const attempt = startAttempt();
  attempt.cancelAttempt();
  await clock.advanceTime(0);

  expect(attempt.outcomes).toEqual([]);
  expect(viewerHost.getOpenSocketCount()).toBe(0);
  expect(clock.getTimerCount()).toBe(0);
});

test('keeps the channel when cancelled after onConnected', async () => {
  const { clock, camera, runAttempt } = await createLinkNetwork();
  const attempt = await runAttempt();

  attempt.cancelAttempt();
  attempt.getConnection().channel.send(PING);
  await clock.advanceTime(0);

  expect(camera.connections[0]?.events).toEqual([PING]);
});

test("delivers a message that arrives in the same chunk as the Camera's hello", async () => {
  const { clock, camera, cameraHost, runAttempt } = await createLinkNetwork();
  const { createServer } = cameraHost.tcp;
  const delayedWrites: Uint8Array[] = [];
  let flushWrites = () => {};
  jest.spyOn(cameraHost.tcp, 'createServer').mockImplementation((onConnection) =>
    createServer((socket) => {
      const { write } = socket;
      jest
        .spyOn(socket, 'write')
        .mockImplementationOnce(write)
        .mockImplementation((data) => delayedWrites.push(data));
      flushWrites = () => write(Buffer.concat(delayedWrites));
      onConnection(socket);
    }),
  );
  await Promise.all([camera.listener.reopen(), clock.advanceTime(0)]);
  const attempt = await runAttempt();

  camera.connections[0]?.channel.send(PONG);
  flushWrites();
  await clock.advanceTime(0);

  expect(attempt.getConnection().events).toEqual([PONG]);
});
