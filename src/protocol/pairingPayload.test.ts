import crypto from 'node:crypto';

import * as fc from 'fast-check';

import { decodeCredentials, generateCredentials } from './credentials';
import { createPairingCode, parsePairingPayload } from './pairingPayload';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 500 };
const INVALID = { ok: false, reason: 'invalid' };

function createBase64(byteCount: number) {
  return Buffer.alloc(byteCount, 0xfb).toString('base64');
}

const VALID_PAYLOAD = {
  v: 1,
  host: '192.168.1.10',
  port: 49_152,
  sessionId: createBase64(16),
  key: createBase64(32),
  fp: createBase64(32),
  exp: 1_800_000_300,
};

function parseWithFields(fields: object) {
  return parsePairingPayload(JSON.stringify({ ...VALID_PAYLOAD, ...fields }));
}

test('creates a code with the specified fields that expires after 300 s', () => {
  const code = createPairingCode({
    host: VALID_PAYLOAD.host,
    port: VALID_PAYLOAD.port,
    credentials: decodeCredentials(VALID_PAYLOAD),
    fingerprint: VALID_PAYLOAD.fp,
    wallTimeMs: 1_800_000_000_999,
  });

  expect(JSON.parse(code)).toEqual(VALID_PAYLOAD);
});

test('carries generated credentials through a code unchanged', () => {
  const credentials = generateCredentials(crypto);
  const code = createPairingCode({
    ...VALID_PAYLOAD,
    credentials,
    fingerprint: VALID_PAYLOAD.fp,
    wallTimeMs: 0,
  });

  const result = parsePairingPayload(code);

  expect(result.ok && decodeCredentials(result.payload)).toEqual({
    sessionId: credentials.sessionId,
    key: Uint8Array.from(credentials.key),
  });
});

test('accepts an exp in the past, because only the Camera decides expiry', () => {
  expect(parseWithFields({ exp: 1 })).toEqual({ ok: true, payload: { ...VALID_PAYLOAD, exp: 1 } });
});

test('drops unknown fields', () => {
  expect(parseWithFields({ relay: 'example.com' })).toEqual({ ok: true, payload: VALID_PAYLOAD });
});

test.each([
  ['empty text', ''],
  ['a URL', 'https://example.com/menu'],
  ['a Wi-Fi code', 'WIFI:T:WPA;S:Hotel;P:secret;;'],
  ['a number', '4006381333931'],
  ['null', 'null'],
  ['an array', JSON.stringify([VALID_PAYLOAD])],
  ['a truncated code', JSON.stringify(VALID_PAYLOAD).slice(0, -1)],
  ['deeply nested JSON', '['.repeat(500) + ']'.repeat(500)],
  ['4 kB of text', 'x7{"'.repeat(1_024)],
  ['a valid code padded beyond the length limit', JSON.stringify(VALID_PAYLOAD).padEnd(4_096)],
])('refuses %s', (_name, text) => {
  expect(parsePairingPayload(text)).toEqual(INVALID);
});

test.each(Object.keys(VALID_PAYLOAD))('refuses a code without %s', (field) => {
  expect(parseWithFields({ [field]: undefined })).toEqual(INVALID);
});

test.each([
  { v: 0 },
  { v: '1' },
  { v: 1.5 },
  { host: 167_772_161 },
  { port: 0 },
  { port: 65_536 },
  { port: 80.5 },
  { port: '80' },
  { sessionId: createBase64(15) },
  { sessionId: createBase64(17) },
  { key: createBase64(16) },
  { key: createBase64(31) },
  { key: createBase64(33) },
  { key: createBase64(32).replace('=', '') },
  { key: Buffer.alloc(32, 0xfb).toString('base64url') + '=' },
  { key: `${'A'.repeat(42)}B=` },
  { key: ` ${createBase64(32)}` },
  { fp: createBase64(20) },
  { exp: -1 },
  { exp: 1e300 },
])('refuses the field %j', (fields) => {
  expect(parseWithFields(fields)).toEqual(INVALID);
});

test.each(['203.0.113.5', '127.0.0.1', '100.64.0.1', '010.0.0.1', '0x0a.0.0.1', 'example.com'])(
  'refuses the host %s as not local',
  (host) => {
    expect(parseWithFields({ host })).toEqual({ ok: false, reason: 'nonLocalHost' });
  },
);

test('reports a newer version whatever its other fields are', () => {
  expect(parseWithFields({ v: 2, key: undefined })).toEqual({ ok: false, reason: 'unsupportedVersion' });
});

test('refuses arbitrary text and JSON without throwing', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary', maxLength: 4_096, size: 'medium' }), fc.json());

  fc.assert(
    fc.property(textArbitrary, (text) => !parsePairingPayload(text).ok),
    PROPERTY_OPTIONS,
  );
});

test('accepts an edited code only if its key decodes to 32 bytes and its host is local', () => {
  const code = JSON.stringify(VALID_PAYLOAD);
  const editArbitrary = fc.tuple(fc.nat(code.length), fc.nat(2), fc.string({ maxLength: 2 }));

  fc.assert(
    fc.property(editArbitrary, ([index, deleteCount, insertedText]) => {
      const result = parsePairingPayload(
        code.slice(0, index) + insertedText + code.slice(index + deleteCount),
      );
      if (!result.ok) return;
      expect(decodeCredentials(result.payload).key).toHaveLength(32);
      expect(result.payload.host).toMatch(/^192\.168\.\d+\.\d+$/);
    }),
    PROPERTY_OPTIONS,
  );
});
