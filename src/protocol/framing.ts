import { concatBytes, EMPTY_BYTES } from './bytes';

/** Each frame is preceded by its length as a big-endian 16-bit integer. */
const HEADER_LENGTH = 2;
export const MAX_FRAME_LENGTH = 65_535;

type FrameReadResult =
  { status: 'complete'; frame: Uint8Array } | { status: 'incomplete' } | { status: 'oversized' };

interface FrameDecoder {
  appendChunk(chunk: Uint8Array): void;
  /** Removes the next frame. Reports `oversized` as soon as a header exceeds `maxFrameLength`. */
  readFrame(maxFrameLength: number): FrameReadResult;
}

export function encodeFrame(frame: Uint8Array): Uint8Array {
  if (frame.length > MAX_FRAME_LENGTH) {
    throw new RangeError(`frame.length ${frame.length} exceeds MAX_FRAME_LENGTH ${MAX_FRAME_LENGTH}`);
  }
  const header = new Uint8Array(HEADER_LENGTH);
  new DataView(header.buffer).setUint16(0, frame.length);
  return concatBytes(header, frame);
}

export function createFrameDecoder(): FrameDecoder {
  let unreadBytes: Uint8Array = EMPTY_BYTES;

  return {
    appendChunk(chunk) {
      unreadBytes = concatBytes(unreadBytes, chunk);
    },
    readFrame(maxFrameLength) {
      if (unreadBytes.length < HEADER_LENGTH) return { status: 'incomplete' };
      const frameLength = new DataView(unreadBytes.buffer, unreadBytes.byteOffset).getUint16(0);
      if (frameLength > maxFrameLength) return { status: 'oversized' };

      const endOffset = HEADER_LENGTH + frameLength;
      if (unreadBytes.length < endOffset) return { status: 'incomplete' };
      const frame = unreadBytes.subarray(HEADER_LENGTH, endOffset);
      unreadBytes = unreadBytes.subarray(endOffset);
      return { status: 'complete', frame };
    },
  };
}
