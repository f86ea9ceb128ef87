import { base64, hex } from '@scure/base';

/** Removes every ICE candidate, so that candidates pass only through the address filter. */
export function removeCandidates(sdp: string): string {
  return sdp.replace(/^a=(candidate:.*|end-of-candidates)\r?\n?/gm, '');
}

/** The SHA-256 DTLS fingerprint in base64, or null unless every fingerprint line states that one value. */
export function readFingerprint(sdp: string): string | null {
  const lines = new Set(sdp.match(/^a=fingerprint:.*/gim)?.map((line) => line.toLowerCase()));
  const digest = /^a=fingerprint:sha-256 ((?:[0-9a-f]{2}:){31}[0-9a-f]{2})$/.exec([...lines].join())?.[1];
  return digest === undefined ? null : base64.encode(hex.decode(digest.replaceAll(':', '')));
}

/** Makes the sender that applies this remote description start VP8 at `bitrateKbps` instead of 300 kbit/s. */
export function setStartBitrate(sdp: string, bitrateKbps: number): string {
  return sdp.replace(
    /^a=rtpmap:(\d+) VP8\/90000\r\n/gm,
    (line, payloadType: string) => `${line}a=fmtp:${payloadType} x-google-start-bitrate=${bitrateKbps}\r\n`,
  );
}
