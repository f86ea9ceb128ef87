import type { PeerConnection } from '../services/webRtc';

/** Totals since the connection was opened. */
export interface ReceiveCounters {
  decodedFrameCount: number;
  audioPacketCount: number;
}

export async function readReceiveCounters(connection: PeerConnection): Promise<ReceiveCounters> {
  const counters = { decodedFrameCount: 0, audioPacketCount: 0 };
  const report = await connection.getStats();
  report.forEach(({ type, kind, framesDecoded = 0, packetsReceived = 0 }) => {
    if (type !== 'inbound-rtp') return;
    if (kind === 'video') counters.decodedFrameCount += framesDecoded;
    else counters.audioPacketCount += packetsReceived;
  });
  return counters;
}
