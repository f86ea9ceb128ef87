import * as fc from 'fast-check';

import { concatBytes } from './bytes';
import { createFrameDecoder, encodeFrame, MAX_FRAME_LENGTH } from './framing';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 300 };

/** Feeds `stream` to a decoder in chunks of `chunkLengths`, repeated, until it ends or is refused. */
function decodeStream(stream: Uint8Array, chunkLengths: number[], maxFrameLength: number) {
  const decoder = createFrameDecoder();
  const frames: Uint8Array[] = [];
  for (let offset = 0, index = 0; offset < stream.length; index += 1) {
    const chunk = stream.subarray(offset, offset + chunkLengths[index % chunkLengths.length]!);
    offset += chunk.length;
    decoder.appendChunk(chunk);
    let result = decoder.readFrame(maxFrameLength);
    for (; result.status === 'complete'; result = decoder.readFrame(maxFrameLength))
      frames.push(result.frame);
    if (result.status === 'oversized') return { frames, isOversized: true };
  }
  return { frames, isOversized: false };
}

const chunkLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1 });

test('prefixes a frame with its big-endian length', () => {
  expect([...encodeFrame(new Uint8Array(258)).subarray(0, 2)]).toEqual([1, 2]);
});

test('encodes and decodes a frame of the maximum length', () => {
  const { frames } = decodeStream(encodeFrame(new Uint8Array(MAX_FRAME_LENGTH)), [1_460], MAX_FRAME_LENGTH);

  expect(frames.map((frame) => frame.length)).toEqual([MAX_FRAME_LENGTH]);
});

test('refuses to encode a longer frame', () => {
  expect(() => encodeFrame(new Uint8Array(MAX_FRAME_LENGTH + 1))).toThrow('frame.length 65536 exceeds');
});

test('reports an oversized frame from its header alone', () => {
  expect(decodeStream(Uint8Array.of(0, 49), [2], 48).isOversized).toBe(true);
});

test('decodes the same frames however the stream is split', () => {
  const framesArbitrary = fc.array(fc.uint8Array({ maxLength: 300, size: 'max' }), { maxLength: 5 });

  fc.assert(
    fc.property(framesArbitrary, chunkLengthsArbitrary, (frames, chunkLengths) => {
      const stream = concatBytes(...frames.map(encodeFrame));
      expect(decodeStream(stream, chunkLengths, 300)).toEqual({ frames, isOversized: false });
    }),
    PROPERTY_OPTIONS,
  );
});

test('decodes arbitrary bytes into frames within the limit that form a prefix of the input', () => {
  const streamArbitrary = fc.uint8Array({ max: 2, maxLength: 1_000, size: 'max' });

  fc.assert(
    fc.property(streamArbitrary, chunkLengthsArbitrary, (stream, chunkLengths) => {
      const { frames } = decodeStream(stream, chunkLengths, 257);
      const reencoded = concatBytes(...frames.map(encodeFrame));
      expect(frames.filter((frame) => frame.length > 257)).toEqual([]);
      expect(reencoded).toEqual(stream.slice(0, reencoded.length));
    }),
    PROPERTY_OPTIONS,
  );
});
