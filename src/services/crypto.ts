/** An opaque handle to an imported X25519 key. */
export interface KeyObject {
  readonly type: 'secret' | 'public' | 'private';
}

interface Hash {
  update(data: Uint8Array): Hash;
  digest(): Uint8Array;
}

export interface GcmCipher {
  setAAD(associatedData: Uint8Array): void;
  update(plaintext: Uint8Array): Uint8Array;
  final(): Uint8Array;
  getAuthTag(): Uint8Array;
}

export interface GcmDecipher {
  setAAD(associatedData: Uint8Array): void;
  setAuthTag(tag: Uint8Array): void;
  update(ciphertext: Uint8Array): Uint8Array;
  /** Throws when authentication fails. */
  final(): Uint8Array;
}

interface DerKey<Type extends 'pkcs8' | 'spki'> {
  /** Any Uint8Array is accepted at run time. Node's type declarations name only Buffer. */
  key: Buffer;
  format: 'der';
  type: Type;
}

/** The subset of Node's `crypto` module that react-native-quick-crypto mirrors. */
export interface CryptoService {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: 'sha256'): Hash;
  /** Node returns an ArrayBuffer, and react-native-quick-crypto returns a Buffer. */
  hkdfSync(
    digest: 'sha256',
    inputKey: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  createCipheriv(algorithm: 'aes-256-gcm', key: Uint8Array, nonce: Uint8Array): GcmCipher;
  createDecipheriv(algorithm: 'aes-256-gcm', key: Uint8Array, nonce: Uint8Array): GcmDecipher;
  createPrivateKey(input: DerKey<'pkcs8'>): KeyObject;
  createPublicKey(input: DerKey<'spki'>): KeyObject;
  /** Throws when `publicKey` has low order, which would give an all-zero secret. */
  diffieHellman(keys: { privateKey: KeyObject; publicKey: KeyObject }): Uint8Array;
}
