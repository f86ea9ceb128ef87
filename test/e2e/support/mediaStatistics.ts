import { expect } from '@playwright/test';

import type { PhoneDriver } from './phoneDriver';

/** Longer than one cry and its pause. */
const ENERGY_WINDOW_SEC = 1.5;
const ADVANCING_FRAME_COUNT = 10;

/** Energies of one window. The room's noise lies between the two. */
const MIN_VOICE_ENERGY = 1e-3;
const MAX_SILENCE_ENERGY = 1e-7;

/** Chromium's own statistics of what `phone` receives, or an empty object before the first packet. */
function readInboundStatistics(phone: PhoneDriver, kind: 'audio' | 'video') {
  return phone.handle.evaluate(
    async ({ services }, expectedKind): Promise<Partial<RTCInboundRtpStreamStats>> => {
      const reports = await Promise.all(
        services.webRtc.connections.map((connection) => connection.getStats()),
      );
      const entries = reports.flatMap((report) => [...report.values()]);
      return entries.find((entry) => entry.type === 'inbound-rtp' && entry.kind === expectedKind) ?? {};
    },
    kind,
  );
}

async function readDecodedFrameCount(phone: PhoneDriver): Promise<number> {
  return (await readInboundStatistics(phone, 'video')).framesDecoded ?? 0;
}

export async function expectVideoToAdvance(phone: PhoneDriver): Promise<void> {
  const frameCount = await readDecodedFrameCount(phone);
  await expect.poll(() => readDecodedFrameCount(phone)).toBeGreaterThan(frameCount + ADVANCING_FRAME_COUNT);
}

/** The energy of the next `ENERGY_WINDOW_SEC` of audio that `phone` plays, after its playout volume. */
async function measureAudioEnergy(phone: PhoneDriver): Promise<number> {
  async function readTotals() {
    const { totalAudioEnergy = 0, totalSamplesDuration = 0 } = await readInboundStatistics(phone, 'audio');
    return { energy: totalAudioEnergy, durationSec: totalSamplesDuration };
  }

  const start = await readTotals();
  await expect
    .poll(async () => (await readTotals()).durationSec, { intervals: [100] })
    .toBeGreaterThan(start.durationSec + ENERGY_WINDOW_SEC);
  return (await readTotals()).energy - start.energy;
}

export async function expectVoiceAudio(phone: PhoneDriver): Promise<void> {
  await expect.poll(() => measureAudioEnergy(phone)).toBeGreaterThan(MIN_VOICE_ENERGY);
}

export async function expectSilentAudio(phone: PhoneDriver): Promise<void> {
  await expect.poll(() => measureAudioEnergy(phone)).toBeLessThan(MAX_SILENCE_ENERGY);
}

/** Returns a function that reports whether a video element of `phone` has received a frame since this call. */
export async function observeVideoFrames(phone: PhoneDriver): Promise<() => Promise<boolean>> {
  const observation = await phone.screen.locator('body').evaluateHandle((body) => {
    const result = { hasFrame: false };
    body.addEventListener('loadeddata', () => (result.hasFrame = true), { capture: true });
    return result;
  });
  return () => observation.evaluate(({ hasFrame }) => hasFrame);
}
