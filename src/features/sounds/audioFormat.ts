const HEADER_BYTE_COUNT = 12;
const ID3_HEADER_BYTE_COUNT = 10;

/** Each pattern matches the first bytes of a file, read as Latin-1. */
const SIGNATURES = [
  { extension: 'wav', pattern: /^(RIFF|RF64)[^]{4}WAVE/ },
  { extension: 'm4a', pattern: /^[^]{4}ftyp/ },
  { extension: 'flac', pattern: /^fLaC/ },
  { extension: 'ogg', pattern: /^OggS/ },
  { extension: 'aiff', pattern: /^FORM[^]{4}AIF[FC]/ },
  { extension: 'caf', pattern: /^caff/ },
  { extension: 'amr', pattern: /^#!AMR/ },
  // ADTS and MPEG audio share a sync word. ADTS has layer bits 00.
  { extension: 'aac', pattern: /^\xff[\xf0\xf1\xf8\xf9]/ },
  { extension: 'mp3', pattern: /^\xff[\xe2\xe3\xf2-\xf5\xfa-\xfd]/ },
];

/** The tag's size is in bytes 6 to 9, with 7 bits in each. */
function getId3TagByteCount(header: Uint8Array): number {
  return ID3_HEADER_BYTE_COUNT + header.subarray(6, 10).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
}

/**
 * Returns the file extension that matches a file's content, or null for an unknown format. iOS selects
 * its decoder by extension, and a picked file's own extension may be missing or wrong.
 */
export function detectAudioExtension(
  readBytes: (offset: number, byteCount: number) => Uint8Array,
): string | null {
  const header = readBytes(0, HEADER_BYTE_COUNT);
  const hasId3Tag = String.fromCharCode(...header).startsWith('ID3');
  const content = hasId3Tag ? readBytes(getId3TagByteCount(header), HEADER_BYTE_COUNT) : header;
  const signature = SIGNATURES.find(({ pattern }) => pattern.test(String.fromCharCode(...content)));
  return signature?.extension ?? (hasId3Tag ? 'mp3' : null);
}
