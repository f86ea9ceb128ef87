import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

import { KEY_LENGTH, TAG_LENGTH } from '../../src/protocol/primitives';
import type { CryptoService, GcmCipher, GcmDecipher, KeyObject } from '../../src/services/crypto';

interface RawKeyObject extends KeyObject {
  rawKey: Uint8Array;
}

/** Both DER encodings of an X25519 key end with the raw key. */
function importKey(type: KeyObject['type'], derKey: Uint8Array): RawKeyObject {
  return { type, rawKey: derKey.slice(-KEY_LENGTH) };
}

/** noble has no incremental GCM, so this collects the input for `final` to process. */
function createGcmInput() {
  const input: Record<'associatedData' | 'data', Uint8Array> = {
    associatedData: new Uint8Array(),
    data: new Uint8Array(),
  };
  const methods = {
    setAAD(associatedData: Uint8Array) {
      input.associatedData = associatedData;
    },
    update(data: Uint8Array) {
      input.data = concatBytes(input.data, data);
      return new Uint8Array();
    },
  };
  return { input, methods };
}

function createCipher(key: Uint8Array, nonce: Uint8Array): GcmCipher {
  const { input, methods } = createGcmInput();
  let sealed: Uint8Array = new Uint8Array();
  return {
    ...methods,
    final() {
      sealed = gcm(key, nonce, input.associatedData).encrypt(input.data);
      return sealed.subarray(0, -TAG_LENGTH);
    },
    getAuthTag: () => sealed.subarray(-TAG_LENGTH),
  };
}

function createDecipher(key: Uint8Array, nonce: Uint8Array): GcmDecipher {
  const { input, methods } = createGcmInput();
  let expectedTag: Uint8Array = new Uint8Array();
  return {
    ...methods,
    setAuthTag(tag) {
      expectedTag = tag;
    },
    final: () => gcm(key, nonce, input.associatedData).decrypt(concatBytes(input.data, expectedTag)),
  };
}

/** Real cryptography in JavaScript, for the browser, which has no synchronous crypto API. */
export function createPortableCrypto(): CryptoService {
  return {
    randomBytes,
    createHash: () => sha256.create(),
    hkdfSync: (_digest, inputKey, salt, info, byteCount) => hkdf(sha256, inputKey, salt, info, byteCount),
    createCipheriv: (_algorithm, key, nonce) => createCipher(key, nonce),
    createDecipheriv: (_algorithm, key, nonce) => createDecipher(key, nonce),
    createPrivateKey: ({ key }) => importKey('private', key),
    createPublicKey: ({ key }) => importKey('public', key),
    diffieHellman: ({ privateKey, publicKey }: Record<'privateKey' | 'publicKey', RawKeyObject>) =>
      x25519.getSharedSecret(privateKey.rawKey, publicKey.rawKey),
  };
}
