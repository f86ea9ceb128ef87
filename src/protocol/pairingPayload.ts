import { base64 } from '@scure/base';
import * as v from 'valibot';

import { isLocalAddress } from './address';
import { SESSION_ID_LENGTH, type SessionCredentials } from './credentials';
import { parseJson } from './json';
import { KEY_LENGTH } from './primitives';

export const PAIRING_CODE_LIFETIME_MS = 300_000;

const PAIRING_VERSION = 1;
const FINGERPRINT_LENGTH = 32;
/** A version 1 code has about 210 characters. The rest is reserved for later versions. */
const MAX_CODE_LENGTH = 1_024;

function isBase64OfLength(text: string, byteCount: number): boolean {
  try {
    return base64.decode(text).fill(0).length === byteCount;
  } catch {
    return false;
  }
}

function createBase64Schema(byteCount: number) {
  return v.pipe(
    v.string(),
    v.base64(),
    v.check((text) => isBase64OfLength(text, byteCount)),
  );
}

const newerVersionSchema = v.object({ v: v.pipe(v.number(), v.integer(), v.gtValue(PAIRING_VERSION)) });

const pairingPayloadSchema = v.object({
  v: v.literal(PAIRING_VERSION),
  host: v.string(),
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65_535)),
  sessionId: createBase64Schema(SESSION_ID_LENGTH),
  key: createBase64Schema(KEY_LENGTH),
  /** The SHA-256 fingerprint of the Camera's DTLS certificate. */
  fp: createBase64Schema(FINGERPRINT_LENGTH),
  /** Seconds since the Unix epoch on the Camera's clock. Only the Camera enforces expiry. */
  exp: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});

export type PairingPayload = v.InferOutput<typeof pairingPayloadSchema>;

type PairingParseResult =
  | { ok: true; payload: PairingPayload }
  | { ok: false; reason: 'invalid' | 'unsupportedVersion' | 'nonLocalHost' };

/** Validates scanned text. Never throws. */
export function parsePairingPayload(text: string): PairingParseResult {
  if (text.length > MAX_CODE_LENGTH) return { ok: false, reason: 'invalid' };

  const value = parseJson(text);
  if (v.is(newerVersionSchema, value)) return { ok: false, reason: 'unsupportedVersion' };

  const result = v.safeParse(pairingPayloadSchema, value);
  if (!result.success) return { ok: false, reason: 'invalid' };
  if (!isLocalAddress(result.output.host)) return { ok: false, reason: 'nonLocalHost' };
  return { ok: true, payload: result.output };
}

interface PairingCodeOptions {
  host: string;
  port: number;
  credentials: SessionCredentials;
  /** The base64 of the 32-byte SHA-256 DTLS fingerprint. */
  fingerprint: string;
  wallTimeMs: number;
}

/** Returns the text of the QR code. */
export function createPairingCode({
  host,
  port,
  credentials,
  fingerprint,
  wallTimeMs,
}: PairingCodeOptions): string {
  const payload: PairingPayload = {
    v: PAIRING_VERSION,
    host,
    port,
    sessionId: credentials.sessionId,
    key: base64.encode(credentials.key),
    fp: fingerprint,
    exp: Math.floor((wallTimeMs + PAIRING_CODE_LIFETIME_MS) / 1_000),
  };
  return JSON.stringify(payload);
}
