import nodeCrypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { hex } from '@scure/base';

import { createPortableCrypto } from '../../dev/fakes/portableCrypto';
import { createNoiseHandshake } from '../../src/protocol/noiseHandshake';
import {
  computeHkdf,
  computeSharedSecret,
  decryptAesGcm,
  encryptAesGcm,
} from '../../src/protocol/primitives';
import type { CryptoService } from '../../src/services/crypto';

type WycheproofCase<Field extends string> = Record<Field, string> & {
  tcId: number;
  size: number;
  result: 'valid' | 'acceptable' | 'invalid';
};

interface WycheproofGroup<Field extends string> {
  keySize?: number;
  ivSize?: number;
  tests: WycheproofCase<Field>[];
}

type NoiseVector = Record<`${'init' | 'resp'}_${'prologue' | 'ephemeral'}`, string> &
  Record<`${'init' | 'resp'}_psks`, [string]> & { messages: { payload: string; ciphertext: string }[] };

function readVectorFile(fileName: string) {
  const vectorDirectory = process.env.VECTOR_DIRECTORY;
  if (!vectorDirectory) throw new Error(`VECTOR_DIRECTORY must name the directory that contains ${fileName}`);
  return JSON.parse(readFileSync(path.join(vectorDirectory, fileName), 'utf8'));
}

function readCases<Field extends string>(
  fileName: string,
  isApplicable: (group: WycheproofGroup<Field>) => boolean = () => true,
) {
  const groups: WycheproofGroup<Field>[] = readVectorFile(fileName).testGroups;
  return groups.filter(isApplicable).flatMap((group) => group.tests);
}

function encodeResult(bytes: Uint8Array | null) {
  return bytes && Buffer.from(bytes).toString('hex');
}

describe.each([
  ["Node's crypto", nodeCrypto],
  ['the portable crypto', createPortableCrypto()],
])('with %s', (_name, crypto: CryptoService) => {
  describe('AES-GCM with a 256-bit key and a 96-bit nonce', () => {
    const cases = readCases<'key' | 'iv' | 'aad' | 'msg' | 'ct' | 'tag'>(
      'aes_gcm_test.json',
      (group) => group.keySize === 256 && group.ivSize === 96,
    ).map((entry) => ({
      ...entry,
      parameters: {
        key: hex.decode(entry.key),
        nonce: hex.decode(entry.iv),
        associatedData: hex.decode(entry.aad),
      },
    }));

    test.each(cases.filter(({ result }) => result === 'valid'))(
      'encrypts case $tcId',
      ({ parameters, msg, ct, tag }) => {
        expect(encodeResult(encryptAesGcm(crypto, parameters, hex.decode(msg)))).toBe(ct + tag);
      },
    );

    test.each(cases)('decrypts $result case $tcId', ({ parameters, msg, ct, tag, result }) => {
      const plaintext = decryptAesGcm(crypto, parameters, hex.decode(ct + tag));

      expect(encodeResult(plaintext)).toBe(result === 'valid' ? msg : null);
    });
  });

  describe('HKDF-SHA256', () => {
    const cases = readCases<'ikm' | 'salt' | 'info' | 'okm'>('hkdf_sha256_test.json');

    function deriveOutput({ ikm, salt, info, size }: (typeof cases)[number]) {
      const parameters = { inputKey: hex.decode(ikm), salt: hex.decode(salt), info: hex.decode(info) };
      return encodeResult(computeHkdf(crypto, { ...parameters, byteCount: size }));
    }

    test.each(cases.filter(({ result }) => result === 'valid'))('derives case $tcId', (entry) => {
      expect(deriveOutput(entry)).toBe(entry.okm);
    });

    test.each(cases.filter(({ result }) => result === 'invalid'))('refuses case $tcId', (entry) => {
      expect(() => deriveOutput(entry)).toThrow();
    });
  });

  describe('X25519', () => {
    const cases = readCases<'private' | 'public' | 'shared'>('x25519_test.json');

    test.each(cases)('matches case $tcId, or refuses it if the secret is zero', (entry) => {
      const secret = computeSharedSecret(crypto, hex.decode(entry.private), hex.decode(entry.public));

      expect(encodeResult(secret)).toBe(/^0+$/.test(entry.shared) ? null : entry.shared);
    });
  });

  test('Noise_NNpsk0_25519_AESGCM_SHA256 produces and accepts every message of the vector', () => {
    const vector: NoiseVector = readVectorFile('noise_nnpsk0.json').vectors[0];
    const [initiator, responder] = (['init', 'resp'] as const).map((side) =>
      createNoiseHandshake(
        { ...crypto, randomBytes: () => hex.decode(vector[`${side}_ephemeral`]) },
        {
          role: side === 'init' ? 'initiator' : 'responder',
          presharedKey: hex.decode(vector[`${side}_psks`][0]),
          prologue: hex.decode(vector[`${side}_prologue`]),
        },
      ),
    );
    const handshakes = [initiator!, responder!];
    const payloads = vector.messages.map(({ payload }) => hex.decode(payload));

    // The two sides take turns, from the handshake through the transport messages.
    const handshakeMessages = payloads.slice(0, 2).map((payload, index) => {
      const ciphertext = handshakes[index]!.writeMessage(payload);
      return { ciphertext, payload: handshakes[1 - index]!.readMessage(ciphertext) };
    });
    const ciphers = handshakes.map((handshake) => handshake.splitCiphers());
    const transportMessages = payloads.slice(2).map((payload, index) => {
      const ciphertext = ciphers[index % 2]!.sendCipher.encryptMessage(payload);
      return { ciphertext, payload: ciphers[1 - (index % 2)]!.receiveCipher.decryptMessage(ciphertext) };
    });

    expect(
      [...handshakeMessages, ...transportMessages].map(({ payload, ciphertext }) => ({
        payload: encodeResult(payload),
        ciphertext: encodeResult(ciphertext),
      })),
    ).toEqual(vector.messages);
  });
});
