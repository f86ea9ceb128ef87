import crypto from 'node:crypto';

import { NativeModules } from 'react-native';

import { installHybridObjects } from './nitro';

// The values of the library's KeyType, KFormatType and KeyEncoding enums.
const PRIVATE_KEY_TYPE = 2;
const DER_FORMAT = 0;
const PKCS8_ENCODING = 1;
const SPKI_ENCODING = 2;

/** Nitro converts only a real ArrayBuffer, and throws on a view of one. */
function readBuffer(value: ArrayBuffer): Buffer {
  if (Object.prototype.toString.call(value) !== '[object ArrayBuffer]') {
    throw new TypeError(`expected an ArrayBuffer, received ${Object.prototype.toString.call(value)}`);
  }
  return Buffer.from(value);
}

function createArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  const buffer = new ArrayBuffer(bytes.length);
  new Uint8Array(buffer).set(bytes);
  return buffer;
}

function createHash() {
  let hash: crypto.Hash;
  return {
    createHash: (algorithm: string) => void (hash = crypto.createHash(algorithm)),
    update: (data: ArrayBuffer) => void hash.update(readBuffer(data)),
    digest: () => createArrayBuffer(hash.digest()),
  };
}

interface CipherArguments {
  isCipher: boolean;
  cipherType: crypto.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
  authTagLen: number;
}

function createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }: CipherArguments) {
  const parameters = [
    cipherType,
    readBuffer(cipherKey),
    readBuffer(iv),
    { authTagLength: authTagLen },
  ] as const;
  const cipher = isCipher ? crypto.createCipheriv(...parameters) : crypto.createDecipheriv(...parameters);
  return {
    setAAD: (data: ArrayBuffer) => Boolean(cipher.setAAD(readBuffer(data))),
    setAuthTag: (tag: ArrayBuffer) => Boolean((cipher as crypto.DecipherGCM).setAuthTag(readBuffer(tag))),
    update: (data: ArrayBuffer) => createArrayBuffer(cipher.update(readBuffer(data))),
    final: () => createArrayBuffer(cipher.final()),
    getAuthTag: () => createArrayBuffer((cipher as crypto.CipherGCM).getAuthTag()),
  };
}

function createKeyObjectHandle() {
  let keyObject: crypto.KeyObject;
  return {
    init(keyType: number, data: ArrayBuffer, format: number, encoding: number) {
      const isPrivate = keyType === PRIVATE_KEY_TYPE;
      if (format !== DER_FORMAT || encoding !== (isPrivate ? PKCS8_ENCODING : SPKI_ENCODING)) {
        throw new Error(`unsupported format ${format} and encoding ${encoding} for keyType ${keyType}`);
      }
      const key = readBuffer(data);
      keyObject = isPrivate
        ? crypto.createPrivateKey({ key, format: 'der', type: 'pkcs8' })
        : crypto.createPublicKey({ key, format: 'der', type: 'spki' });
      return true;
    },
    getAsymmetricKeyType: () => keyObject.asymmetricKeyType,
    /** Without arguments the native handle exports the raw curve key. */
    exportKey() {
      const { d, x } = keyObject.export({ format: 'jwk' });
      return createArrayBuffer(Buffer.from(d ?? x ?? '', 'base64url'));
    },
  };
}

function computeX25519(rawPrivateKey: ArrayBuffer, rawPublicKey: ArrayBuffer): ArrayBuffer {
  const publicJwk = { kty: 'OKP', crv: 'X25519', x: readBuffer(rawPublicKey).toString('base64url') };
  // Node requires `x` in a private JWK, and ignores its value.
  const privateJwk = { ...publicJwk, d: readBuffer(rawPrivateKey).toString('base64url') };
  return createArrayBuffer(
    crypto.diffieHellman({
      privateKey: crypto.createPrivateKey({ key: privateJwk, format: 'jwk' }),
      publicKey: crypto.createPublicKey({ key: publicJwk, format: 'jwk' }),
    }),
  );
}

function deriveKeySync(
  digest: string,
  key: ArrayBuffer,
  salt: ArrayBuffer,
  info: ArrayBuffer,
  length: number,
) {
  const output = crypto.hkdfSync(digest, readBuffer(key), readBuffer(salt), readBuffer(info), length);
  return createArrayBuffer(new Uint8Array(output));
}

/** Replaces the C++ layer of react-native-quick-crypto with Node's OpenSSL. Call it before requiring it. */
export function installQuickCryptoBridge(): void {
  // Both are loaded at import, and the app calls neither.
  NativeModules.QuickBase64 = {};
  installHybridObjects({ Utils: () => ({}) });

  installHybridObjects({
    Random: () => ({
      randomFillSync: (buffer: ArrayBuffer, offset: number, size: number) =>
        void crypto.randomFillSync(readBuffer(buffer), offset, size),
    }),
    Hash: createHash,
    Hkdf: () => ({ deriveKeySync }),
    Cipher: () => ({ getCipherInfo: (name: string) => crypto.getCipherInfo(name) }),
    CipherFactory: () => ({ createCipher }),
    KeyObjectHandle: createKeyObjectHandle,
    EdKeyPair: () => ({ setCurve() {}, diffieHellman: computeX25519 }),
  });
}
