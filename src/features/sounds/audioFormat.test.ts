import fc from 'fast-check';

import { detectAudioExtension } from './audioFormat';

/** An ID3v2.4 header for a tag of 130 bytes, and that tag. */
const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'\0'.repeat(130)}`;

function detectExtension(content: Uint8Array): string | null {
  return detectAudioExtension((offset, byteCount) => content.subarray(offset, offset + byteCount));
}

test.each([
  ['MPEG-1 Layer III', '\xff\xfb\x90\0', 'mp3'],
  ['MPEG-2 Layer III', '\xff\xf3\x80\0', 'mp3'],
  ['MP3 with padding after its tag', `${ID3_TAG}\0\0\xff\xfb`, 'mp3'],
  ['ADTS', '\xff\xf1\x50\x80', 'aac'],
  ['tagged ADTS', `${ID3_TAG}\xff\xf1\x50\x80`, 'aac'],
  ['MPEG-4', '\0\0\0\x1cftypM4A ', 'm4a'],
  ['WAVE with a line feed in its size', 'RIFF\n\0\0\0WAVE', 'wav'],
  ['FLAC', 'fLaC\0\0\0\x22', 'flac'],
  ['tagged FLAC', `${ID3_TAG}fLaC`, 'flac'],
  ['WebP', 'RIFF\0\0\0\0WEBP', null],
  ['UTF-16 text', '\xff\xfeH\0i\0', null],
  ['an empty file', '', null],
])('detects %s', (_name, content, expectedExtension) => {
  expect(detectExtension(Buffer.from(content, 'latin1'))).toBe(expectedExtension);
});

test('returns an extension for any bytes after an ID3 marker', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40 }), (bytes) => {
      expect(detectExtension(Buffer.concat([Buffer.from('ID3'), bytes]))).not.toBeNull();
    }),
    { seed: 5 },
  );
});
