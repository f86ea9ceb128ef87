import crypto from 'node:crypto';

import {
  CAMERA_ADDRESS,
  createConnectedLink,
  createLinkNetwork,
  type LinkNetwork,
  openRecordingListener,
} from '../../test/support/controlLink';

function occupyPort({ cameraHost, camera }: LinkNetwork) {
  const server = cameraHost.tcp.createServer((socket) => socket.destroy());
  const createServer = cameraHost.tcp.createServer;
  // Binds between the listener's `close` and its first `listen`.
  jest.spyOn(cameraHost.tcp, 'createServer').mockImplementationOnce((onConnection) => {
    server.listen(camera.target, () => {});
    return createServer(onConnection);
  });
  return server;
}

test('keeps the current channel and the port across reopen', async () => {
  const { clock, camera, runAttempt, viewerEnd } = await createConnectedLink();

  await Promise.all([camera.listener.reopen(), camera.listener.reopen(), clock.advanceTime(0)]);

  expect(viewerEnd.events).toEqual([]);
  expect((await runAttempt()).outcomes).toEqual(['connected']);
});

test('retries reopen until the port is free', async () => {
  const network = await createLinkNetwork();
  const otherServer = occupyPort(network);
  const reopening = network.camera.listener.reopen();
  await network.clock.advanceTime(3_000);

  otherServer.close();
  await Promise.all([reopening, network.clock.advanceTime(250)]);

  expect((await network.runAttempt()).outcomes).toEqual(['connected']);
});

test('stops retrying on close', async () => {
  const network = await createLinkNetwork();
  occupyPort(network);
  const reopening = network.camera.listener.reopen();
  await network.clock.advanceTime(0);

  network.camera.listener.close();
  await reopening;

  expect(network.clock.getTimerCount()).toBe(0);
});

test('releases a port that is bound after close', async () => {
  const { clock, camera, runAttempt } = await createLinkNetwork();

  const reopening = camera.listener.reopen();
  camera.listener.close();
  await Promise.all([reopening, clock.advanceTime(0)]);

  expect((await runAttempt()).outcomes).toEqual(['refused']);
});

test('listens again after the listening socket fails', async () => {
  const { clock, cameraHost, runAttempt } = await createLinkNetwork();
  const { createServer } = cameraHost.tcp;
  let failServer = () => {};
  jest.spyOn(cameraHost.tcp, 'createServer').mockImplementationOnce((onConnection) => {
    const server = createServer(onConnection);
    server.on = (_event, listener) => {
      failServer = () => {
        server.close();
        listener(new Error('accept failed'));
      };
    };
    return server;
  });
  const opening = openRecordingListener({ tcp: cameraHost.tcp, crypto, clock }, CAMERA_ADDRESS);
  await clock.advanceTime(0);
  const { target } = await opening;

  failServer();

  expect((await runAttempt(target)).outcomes).toEqual(['connected']);
});
