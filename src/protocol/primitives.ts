import { hex } from '@scure/base';

import type { CryptoService } from '../services/crypto';
import { concatBytes } from './bytes';

/** The length in bytes of an AES-256 key, an X25519 key and a SHA-256 hash. */
export const KEY_LENGTH = 32;
export const TAG_LENGTH = 16;

// The DER headers that precede a raw X25519 key (RFC 8410). Node 20 cannot import raw keys.
const PKCS8_HEADER = hex.decode('302e020100300506032b656e04220420');
const SPKI_HEADER = hex.decode('302a300506032b656e032100');
const X25519_BASE_POINT = hex.decode('09'.padEnd(2 * KEY_LENGTH, '0'));

interface AeadParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

interface HkdfParameters {
  inputKey: Uint8Array;
  salt: Uint8Array;
  info: Uint8Array;
  byteCount: number;
}

/** Returns the AES-256-GCM ciphertext of `plaintext`, followed by its tag. */
export function encryptAesGcm(
  crypto: CryptoService,
  { key, nonce, associatedData }: AeadParameters,
  plaintext: Uint8Array,
): Uint8Array {
  const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
  if (associatedData.length > 0) cipher.setAAD(associatedData);
  return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
}

/** Returns the plaintext, or null when `ciphertext` fails authentication. */
export function decryptAesGcm(
  crypto: CryptoService,
  { key, nonce, associatedData }: AeadParameters,
  ciphertext: Uint8Array,
): Uint8Array | null {
  // OpenSSL accepts truncated tags, which are easier to forge.
  if (ciphertext.length < TAG_LENGTH) return null;

  const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
  if (associatedData.length > 0) decipher.setAAD(associatedData);
  decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
  const unverifiedPlaintext = decipher.update(ciphertext.subarray(0, -TAG_LENGTH));
  try {
    return concatBytes(unverifiedPlaintext, decipher.final());
  } catch {
    return null;
  }
}

/** HKDF-SHA256. Returns the library's own buffer, so zeroing the result leaves no copy in JavaScript. */
export function computeHkdf(
  crypto: CryptoService,
  { inputKey, salt, info, byteCount }: HkdfParameters,
): Uint8Array {
  const output = crypto.hkdfSync('sha256', inputKey, salt, info, byteCount);
  // A plain Uint8Array, because Buffer's `slice` does not copy.
  return ArrayBuffer.isView(output)
    ? new Uint8Array(output.buffer, output.byteOffset, output.byteLength)
    : new Uint8Array(output);
}

/** X25519. Returns null when `publicKey` has low order. */
export function computeSharedSecret(
  crypto: CryptoService,
  privateKey: Uint8Array,
  publicKey: Uint8Array,
): Uint8Array | null {
  try {
    return multiplyPoint(crypto, privateKey, publicKey);
  } catch {
    return null;
  }
}

export function computePublicKey(crypto: CryptoService, privateKey: Uint8Array): Uint8Array {
  return multiplyPoint(crypto, privateKey, X25519_BASE_POINT);
}

function multiplyPoint(crypto: CryptoService, scalar: Uint8Array, point: Uint8Array): Uint8Array {
  const derPrivateKey = concatBytes(PKCS8_HEADER, scalar) as Buffer;
  const derPublicKey = concatBytes(SPKI_HEADER, point) as Buffer;
  try {
    return crypto.diffieHellman({
      privateKey: crypto.createPrivateKey({ key: derPrivateKey, format: 'der', type: 'pkcs8' }),
      publicKey: crypto.createPublicKey({ key: derPublicKey, format: 'der', type: 'spki' }),
    });
  } finally {
    derPrivateKey.fill(0);
  }
}
