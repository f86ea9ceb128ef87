import crypto from 'node:crypto';

import { createManualClock } from '../../dev/fakes/manualClock';
import { installTcpSocketsBridge } from '../../test/native/bridges/tcpSockets';
import {
  CAMERA_ADDRESS,
  openRecordingListener,
  PING,
  PONG,
  startRecordingAttempt,
  VIEWER_ADDRESS,
} from '../../test/support/controlLink';
import { generateCredentials } from '../protocol/credentials';

const bridge = installTcpSocketsBridge(VIEWER_ADDRESS);
const clock = createManualClock();
const tcp = jest.requireActual<typeof import('./tcp')>('./tcp').createTcpService();
const services = { tcp, crypto, clock };
let camera: Awaited<ReturnType<typeof openRecordingListener>>;

async function runAttempt(options?: Partial<Parameters<typeof startRecordingAttempt>[1]>) {
  const attempt = startRecordingAttempt(services, { ...camera.target, ...options });
  await clock.advanceTime(0);
  return attempt;
}

beforeEach(async () => {
  camera = await openRecordingListener(services, CAMERA_ADDRESS);
});

afterEach(async () => {
  camera.listener.close();
  await clock.advanceTime(0);
});

test('carries the handshake and messages in both directions', async () => {
  const viewerEnd = (await runAttempt()).getConnection();

  viewerEnd.channel.send(PING);
  camera.connections[0]?.channel.send(PONG);
  await clock.advanceTime(0);

  expect(camera.connections[0]?.events).toEqual([PING]);
  expect(viewerEnd.events).toEqual([PONG]);
});

test('reports the addresses of an accepted socket', async () => {
  await runAttempt();

  expect(camera.connections[0]?.channel).toMatchObject({
    localAddress: CAMERA_ADDRESS,
    remoteAddress: VIEWER_ADDRESS,
  });
});

test('flushes a final message, then releases both sockets and the linger timer', async () => {
  const viewerEnd = (await runAttempt()).getConnection();

  viewerEnd.channel.close(PING);
  await clock.advanceTime(0);

  expect(camera.connections[0]?.events).toEqual([PING, 'close']);
  expect(bridge.getOpenSocketCount()).toBe(0);
  expect(clock.getTimerCount()).toBe(0);
});

test('reports a connect error as refused and releases the socket', async () => {
  expect((await runAttempt({ port: 9 })).outcomes).toEqual(['refused']);
  expect(bridge.getOpenSocketCount()).toBe(0);
});

test('reports an expired code as rejected', async () => {
  camera.listener.setCredentials(generateCredentials(crypto));

  expect((await runAttempt()).outcomes).toEqual(['rejected']);
});

test('makes no native call for a connect event that arrives after cancellation', async () => {
  const attempt = startRecordingAttempt(services, camera.target);

  attempt.cancelAttempt();
  await clock.advanceTime(0);

  expect(attempt.outcomes).toEqual([]);
  expect(bridge.getOpenSocketCount()).toBe(0);
});

test('passes a timeout in whole seconds and no interface option', async () => {
  await runAttempt({ timeoutMs: 400 });

  expect(bridge.connectOptions.at(-1)).toEqual({
    host: CAMERA_ADDRESS,
    port: camera.target.port,
    connectTimeout: 1_000,
  });
});

test('listens again after an accept failure without closing the native server twice', async () => {
  await runAttempt();

  bridge.failServers();
  await clock.advanceTime(0);

  expect((await runAttempt()).outcomes).toEqual(['connected']);
});
