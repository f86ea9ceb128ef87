import { createUniformGenerator } from '../../dev/fakes/captureSources';
import { type CapturedFrame, TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';

const FRAME_WIDTH = 64;
const FRAME_HEIGHT = 36;

/** A seeded generator of approximately normal values with mean 0 and standard deviation 1. */
export function createNormalGenerator(seed: number): () => number {
  const drawUniform = createUniformGenerator(seed);
  return () => drawUniform() + drawUniform() + drawUniform();
}

/** White noise whose RMS level in dBFS follows `getLevelDb`, evaluated every 10 ms. */
export function generateShapedNoise(
  durationSec: number,
  getLevelDb: (timeSec: number) => number,
): Float32Array {
  const drawNormal = createNormalGenerator(1);
  const samples = new Float32Array(durationSec * TAP_SAMPLE_RATE_HZ);
  const stepSampleCount = TAP_SAMPLE_RATE_HZ / 100;
  let amplitude = 0;
  for (let index = 0; index < samples.length; index++) {
    if (index % stepSampleCount === 0) amplitude = 10 ** (getLevelDb(index / TAP_SAMPLE_RATE_HZ) / 20);
    samples[index] = amplitude * drawNormal();
  }
  return samples;
}

/** A lit luma frame with gradients and texture. */
export function createRoomFrame(): CapturedFrame {
  const pixels = Uint8Array.from({ length: FRAME_WIDTH * FRAME_HEIGHT }, (_, index) => {
    const [column, row] = [index % FRAME_WIDTH, Math.floor(index / FRAME_WIDTH)];
    return 60 + column + row + 30 * Math.sin(column / 3) * Math.cos(row / 4);
  });
  return { width: FRAME_WIDTH, height: FRAME_HEIGHT, pixels };
}

/** Shifts a square of `fraction` of the pixels by `contrast` towards mid-gray. `position` is 0 to 1. */
export function addObject(
  frame: CapturedFrame,
  { fraction, position = 0, contrast = 60 }: { fraction: number; position?: number; contrast?: number },
): CapturedFrame {
  const pixels = frame.pixels.slice();
  const pixelCount = Math.round(fraction * pixels.length);
  const side = Math.ceil(Math.sqrt(pixelCount));
  const origin =
    Math.round(position * (frame.height - side)) * frame.width + Math.round(position * (frame.width - side));
  for (let count = 0; count < pixelCount; count++) {
    const index = origin + Math.floor(count / side) * frame.width + (count % side);
    pixels[index]! += pixels[index]! < 128 ? contrast : -contrast;
  }
  return { ...frame, pixels };
}

interface SensorResponse {
  gain?: number;
  offset?: number;
  gamma?: number;
  /** Standard deviation of the noise, in luma levels. */
  noise?: number;
}

/** The frame as a sensor with this exposure and noise delivers it, clipped to 0..255. */
export function applySensor(
  frame: CapturedFrame,
  { gain = 1, offset = 0, gamma = 1, noise = 0 }: SensorResponse,
  drawNormal: () => number,
): CapturedFrame {
  const curve = Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** gamma * gain + offset);
  const clipped = Uint8ClampedArray.from(frame.pixels, (level) => curve[level]! + noise * drawNormal());
  return { ...frame, pixels: new Uint8Array(clipped.buffer) };
}
