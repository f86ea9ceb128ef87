import { base64 } from '@scure/base';

import type { CryptoService } from '../services/crypto';
import { encodeUtf8 } from './bytes';
import { createNoiseHandshake, type NoiseHandshake } from './noiseHandshake';
import { computeHkdf, KEY_LENGTH } from './primitives';

export const SESSION_ID_LENGTH = 16;

/** Separates these keys from those of any other protocol or version. */
const DOMAIN_LABEL = 'baby-monitor/1';

/** The secret of one pairing code. The caller owns `key` and zeroes it when the session ends. */
export interface SessionCredentials {
  /** Base64. */
  sessionId: string;
  key: Uint8Array;
}

export function generateCredentials(crypto: CryptoService): SessionCredentials {
  return {
    sessionId: base64.encode(crypto.randomBytes(SESSION_ID_LENGTH)),
    key: crypto.randomBytes(KEY_LENGTH),
  };
}

export function decodeCredentials(payload: { sessionId: string; key: string }): SessionCredentials {
  return { sessionId: payload.sessionId, key: base64.decode(payload.key) };
}

/** The frame key of one peer connection, which carries media in one direction. The caller zeroes it. */
export function deriveMediaKey(
  crypto: CryptoService,
  credentials: SessionCredentials,
  connection: 'stream' | 'talk',
): Uint8Array {
  return computeHkdf(crypto, {
    inputKey: credentials.key,
    salt: encodeUtf8(credentials.sessionId),
    info: encodeUtf8(`${DOMAIN_LABEL} media ${connection}`),
    byteCount: KEY_LENGTH,
  });
}

/** A handshake that succeeds only with a peer that has the same `key` and `sessionId`. */
export function createControlHandshake(
  crypto: CryptoService,
  credentials: SessionCredentials,
  role: 'initiator' | 'responder',
): NoiseHandshake {
  return createNoiseHandshake(crypto, {
    role,
    presharedKey: credentials.key,
    prologue: encodeUtf8(`${DOMAIN_LABEL} control ${credentials.sessionId}`),
  });
}
