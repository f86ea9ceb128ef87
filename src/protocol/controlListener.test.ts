import crypto from 'node:crypto';

import {
  CAMERA_ADDRESS,
  createConnectedLink,
  createLinkNetwork,
  type LinkNetwork,
  PING,
  THIRD_ADDRESS,
} from '../../test/support/controlLink';
import { concatBytes, encodeUtf8 } from './bytes';
import { openControlListener } from './controlListener';
import { generateCredentials } from './credentials';
import { encodeFrame } from './framing';
import { MAX_PENDING_CONNECTION_COUNT, PENDING_TIMEOUT_MS } from './pendingConnections';

/** Starts an attempt from the third host whose handshake completes and whose `hello` stays in transit. */
async function startAttemptWithDelayedHello(network: LinkNetwork, resumeToken?: string) {
  const { lan, thirdHost } = network;
  const unsubscribe = lan.subscribeToTraffic(({ to }) => {
    if (to === THIRD_ADDRESS) lan.setDirectionBlocked(THIRD_ADDRESS, CAMERA_ADDRESS, true);
  });
  const attempt = await network.runAttempt({ tcp: thirdHost.tcp, resumeToken });
  unsubscribe();

  async function deliverHello() {
    lan.setDirectionBlocked(THIRD_ADDRESS, CAMERA_ADDRESS, false);
    await network.clock.advanceTime(0);
  }
  return { attempt, deliverHello };
}

describe('pairing', () => {
  test("passes the Viewer's hello to onViewer", async () => {
    const { cameraEnd } = await createConnectedLink();

    expect(cameraEnd.hello).toEqual({ resumeToken: 'first-viewer', lastMomentSeq: 0 });
  });

  test('refuses a second Viewer as already paired and keeps the first', async () => {
    const { clock, thirdHost, runAttempt, viewerEnd, cameraEnd } = await createConnectedLink();

    const second = await runAttempt({ tcp: thirdHost.tcp, resumeToken: 'second-viewer' });
    viewerEnd.channel.send(PING);
    await clock.advanceTime(0);

    expect(second.outcomes).toEqual(['alreadyPaired']);
    expect(cameraEnd.events).toEqual([PING]);
  });

  test('refuses a second Viewer while the first is disconnected', async () => {
    const { runAttempt, viewerEnd } = await createConnectedLink();
    viewerEnd.channel.close();

    expect((await runAttempt({ resumeToken: 'second-viewer' })).outcomes).toEqual(['alreadyPaired']);
  });

  test('refuses the slower of two simultaneous Viewers as already paired', async () => {
    const network = await createLinkNetwork();
    const slower = await startAttemptWithDelayedHello(network, 'second-viewer');

    await network.runAttempt();
    await slower.deliverHello();

    expect(slower.attempt.outcomes).toEqual(['alreadyPaired']);
  });

  test('refuses connections before setCredentials', async () => {
    const { clock, cameraHost, runAttempt } = await createLinkNetwork();
    const services = { tcp: cameraHost.tcp, crypto, clock };
    const opening = openControlListener(services, { host: CAMERA_ADDRESS, onViewer: jest.fn() });
    await clock.advanceTime(0);

    expect((await runAttempt({ port: (await opening).port })).outcomes).toEqual(['rejected']);
  });

  test('refuses the all-zero key after the caller has zeroed its credentials', async () => {
    const { camera, runAttempt } = await createLinkNetwork();

    camera.target.credentials.key.fill(0);

    expect((await runAttempt()).outcomes).toEqual(['rejected']);
  });
});

describe('renewal', () => {
  test('rejects an expired code without waiting for a timeout', async () => {
    const { camera, runAttempt } = await createLinkNetwork();

    camera.listener.setCredentials(generateCredentials(crypto));

    expect((await runAttempt()).outcomes).toEqual(['rejected']);
  });

  test('admits another Viewer with the new code on the same port', async () => {
    const { camera, runAttempt } = await createConnectedLink();
    const credentials = generateCredentials(crypto);

    camera.listener.setCredentials(credentials);

    expect((await runAttempt({ credentials, resumeToken: 'second-viewer' })).outcomes).toEqual(['connected']);
  });

  test('ignores the hello of a handshake made with the expired code', async () => {
    const network = await createLinkNetwork();
    const { deliverHello } = await startAttemptWithDelayedHello(network);

    network.camera.listener.setCredentials(generateCredentials(crypto));
    await deliverHello();

    expect(network.camera.connections).toEqual([]);
  });
});

describe('resumption', () => {
  test('replaces the channel when the same resumeToken returns', async () => {
    const { runAttempt, viewerEnd } = await createConnectedLink();

    const resumed = await runAttempt();

    expect(resumed.outcomes).toEqual(['connected']);
    expect(viewerEnd.events).toEqual(['close']);
  });

  test('ignores data that a replaced socket delivers late', async () => {
    const { clock, viewerHost, thirdHost, runAttempt, viewerEnd, cameraEnd } = await createConnectedLink();
    viewerHost.setLinkUp(false);
    viewerEnd.channel.send(PING);
    await runAttempt({ tcp: thirdHost.tcp });

    viewerHost.setLinkUp(true);
    await clock.advanceTime(0);

    expect(cameraEnd.events).toEqual([]);
  });

  test('keeps the newer connection when the hello of an abandoned attempt arrives after it', async () => {
    const network = await createLinkNetwork();
    const abandoned = await startAttemptWithDelayedHello(network);
    abandoned.attempt.cancelAttempt();
    const newer = await network.runAttempt();

    await abandoned.deliverHello();

    expect(network.camera.connections).toHaveLength(1);
    expect(newer.getConnection().events).toEqual([]);
  });
});

describe('unauthenticated connections', () => {
  test.each([
    ['an HTTP request', encodeUtf8('GET / HTTP/1.1\r\n\r\n')],
    ['an empty frame', encodeFrame(new Uint8Array())],
    ['a forged handshake message', encodeFrame(new Uint8Array(48).fill(7))],
    ['the header of an oversized frame', Uint8Array.of(0xff, 0xff)],
    ['1 MB of zeros', new Uint8Array(1_000_000)],
  ])('closes only the socket that sends %s', async (_name, bytes) => {
    const { clock, thirdHost, openRawSocket, viewerEnd, cameraEnd } = await createConnectedLink();

    openRawSocket(bytes);
    await clock.advanceTime(0);
    viewerEnd.channel.send(PING);
    await clock.advanceTime(0);

    expect(thirdHost.getOpenSocketCount()).toBe(0);
    expect(cameraEnd.events).toEqual([PING]);
  });

  test('closes only the socket that replays a recorded handshake and hello', async () => {
    const { clock, camera, writes, thirdHost, openRawSocket, cameraEnd } = await createConnectedLink();
    const recording = writes.filter(({ to }) => to === CAMERA_ADDRESS).map(({ bytes }) => bytes);

    openRawSocket(concatBytes(...recording));
    await clock.advanceTime(0);

    expect(thirdHost.getOpenSocketCount()).toBe(0);
    expect(camera.connections).toHaveLength(1);
    expect(cameraEnd.events).toEqual([]);
  });

  test('closes a socket that announces an oversized hello', async () => {
    const { clock, writes, thirdHost, openRawSocket } = await createConnectedLink();

    openRawSocket(concatBytes(writes[0]!.bytes, Uint8Array.of(0x04, 0x01)));
    await clock.advanceTime(0);

    expect(thirdHost.getOpenSocketCount()).toBe(0);
  });

  test('rejects a first message that is not hello', async () => {
    const { camera, runAttempt } = await createLinkNetwork();

    expect((await runAttempt({ hello: PING })).outcomes).toEqual(['rejected']);
    expect(camera.connections).toEqual([]);
  });

  test('closes a slow socket at the timeout although it keeps sending', async () => {
    const { clock, cameraHost, openRawSocket } = await createLinkNetwork();
    const socket = openRawSocket(Uint8Array.of(0, 48));
    await clock.advanceTime(PENDING_TIMEOUT_MS - 1);

    socket.write(Uint8Array.of(1));
    await clock.advanceTime(1);

    expect(cameraHost.getOpenSocketCount()).toBe(0);
  });

  test('keeps an authenticated connection past the timeout', async () => {
    const { clock, viewerEnd } = await createConnectedLink();

    await clock.advanceTime(2 * PENDING_TIMEOUT_MS);

    expect(viewerEnd.events).toEqual([]);
  });

  test('bounds the number of idle sockets', async () => {
    const { clock, cameraHost, openRawSocket } = await createLinkNetwork();

    for (let index = 0; index < 200; index += 1) openRawSocket();
    await clock.advanceTime(0);

    expect(cameraHost.getOpenSocketCount()).toBe(MAX_PENDING_CONNECTION_COUNT);
  });

  test('pairs while one host opens idle sockets before and during the handshake', async () => {
    const { clock, openRawSocket, startAttempt } = await createLinkNetwork();

    for (let index = 0; index < 100; index += 1) openRawSocket();
    const attempt = startAttempt();
    for (let index = 0; index < 100; index += 1) openRawSocket();
    await clock.advanceTime(0);

    expect(attempt.outcomes).toEqual(['connected']);
  });

  test('pairs while idle sockets from many hosts fill every slot', async () => {
    const { lan, openRawSocket, runAttempt } = await createLinkNetwork();
    for (let index = 100; index < 150; index += 1)
      openRawSocket(undefined, lan.addHost(`192.168.1.${index}`).tcp);

    expect((await runAttempt()).outcomes).toEqual(['connected']);
  });

  test('resumes while replayed handshakes fill every slot', async () => {
    const { clock, writes, openRawSocket, runAttempt } = await createConnectedLink();
    for (let index = 0; index < 20; index += 1) openRawSocket(writes[0]!.bytes);
    await clock.advanceTime(0);

    expect((await runAttempt()).outcomes).toEqual(['connected']);
  });
});

test('leaves no socket or timer after close', async () => {
  const { clock, camera, cameraHost, openRawSocket } = await createConnectedLink();
  openRawSocket();
  await clock.advanceTime(0);

  camera.listener.close();
  await clock.advanceTime(0);

  expect(cameraHost.getOpenSocketCount()).toBe(0);
  expect(clock.getTimerCount()).toBe(0);
});
