import nodeCrypto from 'node:crypto';

import { installQuickCryptoBridge } from '../../test/native/bridges/quickCrypto';
import { createConnectedLink, PING } from '../../test/support/controlLink';
import { transferAfterHandshake } from '../../test/support/handshake';
import { deriveMediaKey, generateCredentials } from '../protocol/credentials';

installQuickCryptoBridge();
const crypto = jest.requireActual<typeof import('./crypto')>('./crypto').createCryptoService();

test('generates distinct 256-bit keys', () => {
  const [first, second] = [generateCredentials(crypto), generateCredentials(crypto)];

  expect(first.key).toHaveLength(32);
  expect([...first.key]).not.toEqual([...second.key]);
});

test("derives the same media key as Node's crypto", () => {
  const credentials = generateCredentials(crypto);

  expect([...deriveMediaKey(crypto, credentials, 'stream')]).toEqual([
    ...deriveMediaKey(nodeCrypto, credentials, 'stream'),
  ]);
});

test.each([
  ['initiator', crypto, nodeCrypto],
  ['responder', nodeCrypto, crypto],
])("completes the handshake as the %s with Node's crypto", (_role, initiatorCrypto, responderCrypto) => {
  const plaintext = Uint8Array.of(1, 2, 3);

  expect(transferAfterHandshake(initiatorCrypto, responderCrypto, plaintext)).toEqual(plaintext);
});

test('delivers an intact control message and refuses a corrupted one', async () => {
  const { clock, viewerHost, viewerEnd, cameraEnd } = await createConnectedLink(crypto);

  viewerEnd.channel.send(PING);
  viewerHost.corruptNextWrite();
  viewerEnd.channel.send(PING);
  await clock.advanceTime(0);

  expect(cameraEnd.events).toEqual([PING, 'decryptFailure']);
});
