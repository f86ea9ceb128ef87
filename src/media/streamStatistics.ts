import type { PeerConnection } from '../services/webRtc';

/** Totals since the connection was opened. */
export interface ReceiveCounters {
  decodedFrameCount: number;
  /** Audio samples that arrived, decrypted and were taken for playout. Concealment does not count. */
  playedSampleCount: number;
}

export async function readReceiveCounters(connection: PeerConnection): Promise<ReceiveCounters> {
  const counters = { decodedFrameCount: 0, playedSampleCount: 0 };
  const report = await connection.getStats();
  report.forEach(({ type, kind, framesDecoded = 0, jitterBufferEmittedCount = 0 }) => {
    if (type !== 'inbound-rtp') return;
    if (kind === 'video') counters.decodedFrameCount += framesDecoded;
    else counters.playedSampleCount += jitterBufferEmittedCount;
  });
  return counters;
}
