/** Keeps opening malformed and idle connections to the test's Camera. Usage: thirdHostProcess.ts PORT */
import net from 'node:net';

import { encodeFrame } from '../../src/protocol/framing';
import { MAX_PENDING_CONNECTION_COUNT } from '../../src/protocol/pendingConnections';
import type { ThirdHostSnapshot } from './deviceProtocol';
import { HOST_ADDRESSES } from './namespaceNetwork';

const RECONNECT_DELAY_MS = 250;
const IDLE_CONNECTION_COUNT = 3 * MAX_PENDING_CONNECTION_COUNT;

const MALFORMED_INPUTS = [
  Buffer.from('GET / HTTP/1.1\r\n\r\n'),
  encodeFrame(new Uint8Array()),
  encodeFrame(new Uint8Array(48).fill(7)),
  encodeFrame(new Uint8Array(48)).subarray(0, 20),
  Buffer.alloc(200_000, 0xff),
];

const snapshot: ThirdHostSnapshot = { closedMalformedCount: 0, closedIdleCount: 0 };

/** Never closes a connection itself, so each counted close is the Camera's. */
function connectRepeatedly(input: Uint8Array | null) {
  const socket = net.createConnection({ host: HOST_ADDRESSES.camera, port: Number(process.argv[2]) }, () => {
    if (input !== null) socket.write(input);
    socket.on('close', () => {
      snapshot[input === null ? 'closedIdleCount' : 'closedMalformedCount'] += 1;
      process.send?.(snapshot);
    });
  });
  // A reset is one of the ways in which the Camera closes a connection. `close` follows it.
  socket.on('error', () => {});
  socket.on('close', () => setTimeout(() => connectRepeatedly(input), RECONNECT_DELAY_MS));
  socket.resume();
}

for (const input of MALFORMED_INPUTS) connectRepeatedly(input);
for (let index = 0; index < IDLE_CONNECTION_COUNT; index += 1) connectRepeatedly(null);

process.on('disconnect', () => process.exit());
