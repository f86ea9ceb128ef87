import type { CryptoService } from '../services/crypto';
import { EMPTY_BYTES } from './bytes';
import { decryptAesGcm, encryptAesGcm } from './primitives';

const NONCE_LENGTH = 12;
const NONCE_COUNTER_OFFSET = 4;

/**
 * A Noise CipherState: one key and a message counter. The nonce is never transmitted, so a repeated,
 * reordered or omitted message fails authentication.
 */
export interface CipherState {
  encryptMessage(plaintext: Uint8Array, associatedData?: Uint8Array): Uint8Array;
  /** Returns null when `ciphertext` fails authentication. */
  decryptMessage(ciphertext: Uint8Array, associatedData?: Uint8Array): Uint8Array | null;
  /** Zeroes the key. Any later use throws. */
  dispose(): void;
}

/** Takes ownership of `key`. */
export function createCipherState(crypto: CryptoService, key: Uint8Array): CipherState {
  let messageCount = 0;
  let isDisposed = false;

  function getNextParameters(associatedData: Uint8Array) {
    if (isDisposed) throw new Error('CipherState was used after dispose zeroed its key');
    const nonce = new Uint8Array(NONCE_LENGTH);
    new DataView(nonce.buffer).setBigUint64(NONCE_COUNTER_OFFSET, BigInt(messageCount));
    messageCount += 1;
    return { key, nonce, associatedData };
  }

  return {
    encryptMessage: (plaintext, associatedData = EMPTY_BYTES) =>
      encryptAesGcm(crypto, getNextParameters(associatedData), plaintext),
    decryptMessage: (ciphertext, associatedData = EMPTY_BYTES) =>
      decryptAesGcm(crypto, getNextParameters(associatedData), ciphertext),
    dispose() {
      isDisposed = true;
      key.fill(0);
    },
  };
}
