/** AES-256-GCM on encoded frames. A sealed frame is: header, ciphertext with tag, nonce. */

import { concatBytes } from '../../src/protocol/bytes';
import { KEY_LENGTH } from '../../src/protocol/primitives';

export type EncodedFrame = RTCEncodedAudioFrame | RTCEncodedVideoFrame;

const NONCE_LENGTH = 12;

export function importFrameKey(key: Uint8Array): Promise<CryptoKey> {
  if (key.length !== KEY_LENGTH) throw new RangeError(`key.length is ${key.length}, expected ${KEY_LENGTH}`);
  return crypto.subtle.importKey('raw', Uint8Array.from(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** The packetizer reads the Opus and VP8 headers, so they are authenticated but not encrypted. */
function getHeaderLength(frame: EncodedFrame): number {
  if (!('type' in frame)) return 1;
  return frame.type === 'key' ? 10 : 3;
}

function concatBuffers(...buffers: ArrayBuffer[]): ArrayBuffer {
  return concatBytes(...buffers.map((buffer) => new Uint8Array(buffer))).buffer as ArrayBuffer;
}

export async function sealFrame(key: CryptoKey, frame: EncodedFrame): Promise<ArrayBuffer> {
  const header = frame.data.slice(0, getHeaderLength(frame));
  const nonce = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH)).buffer;
  const algorithm = { name: 'AES-GCM', iv: nonce, additionalData: header };
  const ciphertext = await crypto.subtle.encrypt(algorithm, key, frame.data.slice(header.byteLength));
  return concatBuffers(header, ciphertext, nonce);
}

/** Rejects when the frame does not authenticate. */
export async function openFrame(key: CryptoKey, frame: EncodedFrame): Promise<ArrayBuffer> {
  const header = frame.data.slice(0, getHeaderLength(frame));
  const algorithm = { name: 'AES-GCM', iv: frame.data.slice(-NONCE_LENGTH), additionalData: header };
  const ciphertext = frame.data.slice(header.byteLength, -NONCE_LENGTH);
  return concatBuffers(header, await crypto.subtle.decrypt(algorithm, key, ciphertext));
}

/** Inverts the last byte of the authentication tag. */
export function corruptSealedFrame(sealedFrame: ArrayBuffer): void {
  const bytes = new Uint8Array(sealedFrame);
  bytes[bytes.length - NONCE_LENGTH - 1]! ^= 0xff;
}
