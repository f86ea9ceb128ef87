import type { CryptoService } from '../services/crypto';
import { concatBytes, EMPTY_BYTES, encodeUtf8 } from './bytes';
import { type CipherState, createCipherState } from './cipherState';
import { computeHkdf, computePublicKey, computeSharedSecret, KEY_LENGTH, TAG_LENGTH } from './primitives';

/** The name is exactly as long as a SHA-256 hash, so Noise uses it unhashed as the initial hash. */
const PROTOCOL_NAME = 'Noise_NNpsk0_25519_AESGCM_SHA256';

/** The length of either handshake message with an empty payload. */
export const HANDSHAKE_MESSAGE_LENGTH = KEY_LENGTH + TAG_LENGTH;

export interface TransportCiphers {
  sendCipher: CipherState;
  receiveCipher: CipherState;
}

/**
 * One side of the pattern `-> psk, e` `<- e, ee`. The initiator writes and then reads, the responder reads
 * and then writes, and both call `splitCiphers`.
 */
export interface NoiseHandshake {
  writeMessage(payload?: Uint8Array): Uint8Array;
  /** Returns the payload, or null when `message` is malformed or fails authentication. */
  readMessage(message: Uint8Array): Uint8Array | null;
  /** Returns the transport ciphers and disposes the handshake. */
  splitCiphers(): TransportCiphers;
  /** Zeroes the handshake's secrets. */
  dispose(): void;
}

interface HandshakeOptions {
  role: 'initiator' | 'responder';
  /** Read during this call only. */
  presharedKey: Uint8Array;
  prologue: Uint8Array;
}

/** The Noise SymmetricState. Each message of this pattern is encrypted under a new key. */
function createSymmetricState(crypto: CryptoService) {
  const chainingKey = encodeUtf8(PROTOCOL_NAME);
  let handshakeHash: Uint8Array = encodeUtf8(PROTOCOL_NAME);
  let cipher: CipherState | null = null;

  /** Returns `keyCount` keys, each in its own buffer. */
  function deriveKeys(inputKey: Uint8Array, keyCount: 2 | 3) {
    const byteCount = keyCount * KEY_LENGTH;
    const output = computeHkdf(crypto, { inputKey, salt: chainingKey, info: EMPTY_BYTES, byteCount });
    const copyKey = (index: number) => output.slice(index * KEY_LENGTH, (index + 1) * KEY_LENGTH);
    const keys = [copyKey(0), copyKey(1), copyKey(2)] as const;
    output.fill(0);
    return keys;
  }

  function replaceKeys(nextChainingKey: Uint8Array, cipherKey: Uint8Array) {
    chainingKey.set(nextChainingKey);
    nextChainingKey.fill(0);
    cipher?.dispose();
    cipher = createCipherState(crypto, cipherKey);
  }

  function getCipher(): CipherState {
    if (cipher === null) throw new Error('SymmetricState has no cipher before mixKey');
    return cipher;
  }

  function mixHash(data: Uint8Array) {
    handshakeHash = crypto.createHash('sha256').update(concatBytes(handshakeHash, data)).digest();
  }

  return {
    mixHash,
    mixKey(inputKey: Uint8Array) {
      const [nextChainingKey, cipherKey] = deriveKeys(inputKey, 2);
      replaceKeys(nextChainingKey, cipherKey);
    },
    mixKeyAndHash(inputKey: Uint8Array) {
      const [nextChainingKey, hashInput, cipherKey] = deriveKeys(inputKey, 3);
      mixHash(hashInput);
      replaceKeys(nextChainingKey, cipherKey);
    },
    encryptAndHash(plaintext: Uint8Array): Uint8Array {
      const ciphertext = getCipher().encryptMessage(plaintext, handshakeHash);
      mixHash(ciphertext);
      return ciphertext;
    },
    decryptAndHash(ciphertext: Uint8Array): Uint8Array | null {
      const plaintext = getCipher().decryptMessage(ciphertext, handshakeHash);
      mixHash(ciphertext);
      return plaintext;
    },
    deriveTransportKeys: () => deriveKeys(EMPTY_BYTES, 2),
    dispose() {
      chainingKey.fill(0);
      cipher?.dispose();
    },
  };
}

export function createNoiseHandshake(
  crypto: CryptoService,
  { role, presharedKey, prologue }: HandshakeOptions,
): NoiseHandshake {
  const state = createSymmetricState(crypto);
  const privateKey = crypto.randomBytes(KEY_LENGTH);
  let sharedSecret: Uint8Array | null = null;

  state.mixHash(prologue);
  state.mixKeyAndHash(presharedKey);

  function mixEphemeralKey(publicKey: Uint8Array) {
    state.mixHash(publicKey);
    state.mixKey(publicKey);
  }

  function readFirstMessage(remoteKey: Uint8Array, ciphertext: Uint8Array) {
    // Decrypting first means that a peer without the preshared key causes no X25519 operation.
    const payload = state.decryptAndHash(ciphertext);
    if (payload === null) return null;
    sharedSecret = computeSharedSecret(crypto, privateKey, remoteKey);
    return sharedSecret === null ? null : payload;
  }

  function readSecondMessage(remoteKey: Uint8Array, ciphertext: Uint8Array) {
    sharedSecret = computeSharedSecret(crypto, privateKey, remoteKey);
    if (sharedSecret === null) return null;
    state.mixKey(sharedSecret);
    return state.decryptAndHash(ciphertext);
  }

  function disposeHandshake() {
    state.dispose();
    privateKey.fill(0);
    sharedSecret?.fill(0);
  }

  return {
    writeMessage(payload = EMPTY_BYTES) {
      const publicKey = computePublicKey(crypto, privateKey);
      mixEphemeralKey(publicKey);
      // Only the responder has the secret when it writes.
      if (sharedSecret !== null) state.mixKey(sharedSecret);
      return concatBytes(publicKey, state.encryptAndHash(payload));
    },
    readMessage(message) {
      if (message.length < HANDSHAKE_MESSAGE_LENGTH) return null;
      const remoteKey = message.subarray(0, KEY_LENGTH);
      const ciphertext = message.subarray(KEY_LENGTH);
      mixEphemeralKey(remoteKey);
      return role === 'responder'
        ? readFirstMessage(remoteKey, ciphertext)
        : readSecondMessage(remoteKey, ciphertext);
    },
    splitCiphers() {
      const [initiatorKey, responderKey] = state.deriveTransportKeys();
      disposeHandshake();
      return {
        sendCipher: createCipherState(crypto, role === 'initiator' ? initiatorKey : responderKey),
        receiveCipher: createCipherState(crypto, role === 'initiator' ? responderKey : initiatorKey),
      };
    },
    dispose: disposeHandshake,
  };
}
