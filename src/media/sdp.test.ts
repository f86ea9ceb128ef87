import { readFingerprint, removeCandidates, setStartBitrate } from './sdp';

const createFingerprintLine = (byte: string) => `a=fingerprint:sha-256 ${Array(32).fill(byte).join(':')}\r\n`;

describe('readFingerprint', () => {
  test('returns the digest that every media section states, in base64', () => {
    const sdp = `v=0\r\n${createFingerprintLine('AB')}m=video\r\n${createFingerprintLine('AB')}`;

    expect(readFingerprint(sdp)).toBe(Buffer.alloc(32, 0xab).toString('base64'));
  });

  test.each([
    ['no fingerprint', 'v=0\r\n'],
    ['two different fingerprints', createFingerprintLine('AB') + createFingerprintLine('CD')],
    ['a second algorithm', `${createFingerprintLine('AB')}a=fingerprint:sha-1 AB:CD\r\n`],
    ['a short digest', 'a=fingerprint:sha-256 AB:CD\r\n'],
  ])('returns null for %s', (_description, sdp) => {
    expect(readFingerprint(sdp)).toBeNull();
  });
});

test('removeCandidates removes candidate lines and nothing else', () => {
  const sdp = 'v=0\r\na=candidate:1 1 udp 1 10.0.0.1 9 typ host\r\na=end-of-candidates\r\na=mid:0\r\n';

  expect(removeCandidates(sdp)).toBe('v=0\r\na=mid:0\r\n');
});

test('setStartBitrate adds a format line for the VP8 payload type only', () => {
  const sdp = 'a=rtpmap:111 opus/48000/2\r\na=rtpmap:96 VP8/90000\r\n';

  expect(setStartBitrate(sdp, 1200)).toBe(`${sdp}a=fmtp:96 x-google-start-bitrate=1200\r\n`);
});
