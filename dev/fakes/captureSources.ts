import { type CapturedFrame, TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';

/** Returns `sampleCount` samples. `startIndex` counts samples from the clock's origin. */
export type AudioSource = (sampleCount: number, startIndex: number) => Float32Array;

/** Returns a luma (1 channel) or RGB (3 channels) frame, or null when the camera delivers none. */
export type FrameSource = (channelCount: 1 | 3, size: number) => CapturedFrame | null;

/** Gives an RMS level of about -59 dBFS. */
const ROOM_NOISE_AMPLITUDE = 0.002;

export function createLoopSource(loop: Float32Array): AudioSource {
  return (sampleCount, startIndex) => {
    const samples = new Float32Array(sampleCount);
    for (let offset = 0; offset < sampleCount;) {
      const loopIndex = (startIndex + offset) % loop.length;
      const chunk = loop.subarray(loopIndex, loopIndex + sampleCount - offset);
      samples.set(chunk, offset);
      offset += chunk.length;
    }
    return samples;
  };
}

/** A seeded linear congruential generator of uniform values from -1 to 1. */
export function createUniformGenerator(seed: number): () => number {
  const { imul } = Math;
  let state = seed;
  return () => (state = (imul(state, 1_664_525) + 1_013_904_223) | 0) / 2 ** 31;
}

/** One second of uniform white noise, the same on every call. */
export function generateNoise(amplitude: number): Float32Array {
  const drawUniform = createUniformGenerator(1);
  return new Float32Array(TAP_SAMPLE_RATE_HZ).map(() => drawUniform() * amplitude);
}

export function createRoomNoiseSource(): AudioSource {
  return createLoopSource(generateNoise(ROOM_NOISE_AMPLITUDE));
}

/** Square frames in which every byte is `level`. Frames of equal shape share one buffer. */
export function createUniformFrameSource(level: number): FrameSource {
  const pixelsByLength = new Map<number, Uint8Array>();

  return (channelCount, size) => {
    const byteCount = size * size * channelCount;
    const pixels = pixelsByLength.get(byteCount) ?? new Uint8Array(byteCount).fill(level);
    pixelsByLength.set(byteCount, pixels);
    return { width: size, height: size, pixels };
  };
}
