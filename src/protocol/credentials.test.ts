import crypto from 'node:crypto';

import { createPortableCrypto } from '../../dev/fakes/portableCrypto';
import { transferAfterHandshake } from '../../test/support/handshake';
import { createControlHandshake, deriveMediaKey, generateCredentials } from './credentials';

function encodeHex(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('hex');
}

test('generates a new key and sessionId each time', () => {
  const first = generateCredentials(crypto);
  const second = generateCredentials(crypto);

  expect(second.key).not.toEqual(first.key);
  expect(second.sessionId).not.toBe(first.sessionId);
});

test('derives distinct 256-bit media keys per peer connection and session', () => {
  const credentials = generateCredentials(crypto);
  const keys = [
    credentials.key,
    deriveMediaKey(crypto, credentials, 'stream'),
    deriveMediaKey(crypto, credentials, 'talk'),
    deriveMediaKey(crypto, { ...credentials, sessionId: 'other' }, 'stream'),
  ];

  expect(new Set(keys.map(encodeHex)).size).toBe(4);
  expect(keys.map((key) => key.length)).toEqual([32, 32, 32, 32]);
});

test('derives the same media key with two independent crypto implementations', () => {
  const credentials = generateCredentials(crypto);

  expect(encodeHex(deriveMediaKey(createPortableCrypto(), credentials, 'talk'))).toBe(
    encodeHex(deriveMediaKey(crypto, credentials, 'talk')),
  );
});

test('completes a handshake between two independent crypto implementations', () => {
  const plaintext = Uint8Array.of(1, 2, 3);

  expect(transferAfterHandshake(createPortableCrypto(), crypto, plaintext)).toEqual(plaintext);
});

test('refuses a handshake reply with a low-order public key', () => {
  const initiator = createControlHandshake(crypto, generateCredentials(crypto), 'initiator');
  initiator.writeMessage();

  expect(initiator.readMessage(new Uint8Array(48))).toBeNull();
});
