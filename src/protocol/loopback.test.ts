import nodeCrypto from 'node:crypto';
import net from 'node:net';

import { createManualClock } from '../../dev/fakes/manualClock';
import { openRecordingListener, PING, PONG, startRecordingAttempt } from '../../test/support/controlLink';
import { waitUntil } from '../../test/support/waitUntil';
import type { CryptoService } from '../services/crypto';
import { generateCredentials } from './credentials';

const HOST = '127.0.0.1';
const RESUME_TOKEN = 'resume-token-in-plaintext';
const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));

/** Forwards connections to `targetPort`, and records the bytes of both directions. */
async function openCapturingProxy(targetPort: number) {
  const chunks: Buffer[] = [];
  const server = net.createServer((client) => {
    const upstream = net.createConnection({ host: HOST, port: targetPort });
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      socket.on('data', (chunk) => chunks.push(chunk));
      socket.on('error', () => [client, upstream].forEach((end) => end.destroy()));
      cleanups.push(() => socket.destroy());
    }
  });
  await new Promise<void>((resolve) => server.listen({ host: HOST, port: 0 }, resolve));
  cleanups.push(() => server.close());
  return { port: (server.address() as net.AddressInfo).port, chunks };
}

/** Real sockets and Node's crypto. The clock never advances, so no timeout depends on machine load. */
async function openLoopbackCamera() {
  const keyNoncePairs: string[] = [];
  const crypto: CryptoService = {
    ...nodeCrypto,
    createCipheriv(algorithm, key, nonce) {
      keyNoncePairs.push(`${key.join()}/${nonce.join()}`);
      return nodeCrypto.createCipheriv(algorithm, key, nonce);
    },
  };
  const services = { tcp: net, crypto, clock: createManualClock() };
  const camera = await openRecordingListener(services, HOST);
  cleanups.push(camera.listener.close);

  async function runAttempt(options?: Partial<Parameters<typeof startRecordingAttempt>[1]>) {
    const attempt = startRecordingAttempt(services, {
      ...camera.target,
      resumeToken: RESUME_TOKEN,
      ...options,
    });
    await waitUntil(() => attempt.outcomes.length > 0);
    return attempt;
  }
  return { camera, keyNoncePairs, runAttempt };
}

/** Two successive connections under one code, each with 50 identical messages in both directions. */
async function captureSession() {
  const { camera, keyNoncePairs, runAttempt } = await openLoopbackCamera();
  const proxy = await openCapturingProxy(camera.target.port);
  for (const connectionIndex of [0, 1]) {
    const viewerEnd = (await runAttempt({ port: proxy.port })).getConnection();
    const cameraEnd = camera.connections[connectionIndex]!;
    for (let index = 0; index < 50; index += 1) {
      viewerEnd.channel.send(PING);
      cameraEnd.channel.send(PONG);
    }
    await waitUntil(() => viewerEnd.events.length === 50 && cameraEnd.events.length === 50);
  }
  return { capture: Buffer.concat(proxy.chunks), keyNoncePairs, credentials: camera.target.credentials };
}

test('pairs and delivers a final message before the socket closes', async () => {
  const { camera, runAttempt } = await openLoopbackCamera();
  const viewerEnd = (await runAttempt()).getConnection();

  viewerEnd.channel.close(PING);
  await waitUntil(() => camera.connections[0]!.events.includes('close'));

  expect(camera.connections[0]!.events).toEqual([PING, 'close']);
});

test('sends no plaintext, key or session identifier', async () => {
  const { capture, credentials } = await captureSession();
  const forbiddenValues = ['"ping"', '"pong"', '"hello"', '"body"', RESUME_TOKEN, credentials.sessionId];

  expect(capture.length).toBeGreaterThan(200 * JSON.stringify(PING).length);
  expect(
    [...forbiddenValues, Buffer.from(credentials.key)].filter((value) => capture.includes(value)),
  ).toEqual([]);
});

test('never repeats a nonce under one key', async () => {
  const { keyNoncePairs } = await captureSession();

  // Per connection: 2 handshake messages, 2 hellos and 100 messages.
  expect(keyNoncePairs).toHaveLength(2 * 104);
  expect(new Set(keyNoncePairs).size).toBe(keyNoncePairs.length);
});

test('repeats no 16-byte sequence on the wire although the messages are identical', async () => {
  const { capture } = await captureSession();

  const sequences = Array.from({ length: capture.length - 15 }, (_, offset) =>
    capture.toString('hex', offset, offset + 16),
  );

  expect(new Set(sequences).size).toBe(sequences.length);
});

test('rejects an expired code', async () => {
  const { camera, runAttempt } = await openLoopbackCamera();

  camera.listener.setCredentials(generateCredentials(nodeCrypto));

  expect((await runAttempt()).outcomes).toEqual(['rejected']);
});

test('refuses a second Viewer as already paired', async () => {
  const { runAttempt } = await openLoopbackCamera();
  await runAttempt();

  expect((await runAttempt({ resumeToken: 'second-viewer' })).outcomes).toEqual(['alreadyPaired']);
});

test('accepts a connection on the same port after reopen', async () => {
  const { camera, runAttempt } = await openLoopbackCamera();
  await runAttempt();

  await camera.listener.reopen();

  expect((await runAttempt()).outcomes).toEqual(['connected']);
});

test('pairs after connections that reset at once', async () => {
  const { camera, runAttempt } = await openLoopbackCamera();
  for (let index = 0; index < 30; index += 1) {
    await new Promise((resolve) => {
      const socket = net.createConnection(camera.target, () => socket.resetAndDestroy());
      socket.on('close', resolve);
    });
  }

  expect((await runAttempt()).outcomes).toEqual(['connected']);
});
