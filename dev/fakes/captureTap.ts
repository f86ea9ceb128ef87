import {
  type CapturedFrame,
  type CaptureInterruption,
  type CaptureTapService,
  TAP_SAMPLE_RATE_HZ,
} from '../../src/services/captureTap';
import type { Clock } from '../../src/services/clock';
import { createObservableValue, type MutableObservableValue } from '../../src/services/observable';
import {
  type AudioSource,
  createRoomNoiseSource,
  createUniformFrameSource,
  type FrameSource,
} from './captureSources';

const MAX_BUFFERED_SAMPLE_COUNT = 2 * TAP_SAMPLE_RATE_HZ;
const FRAME_TIMEOUT_MS = 1_000;

interface FakeCaptureTap extends CaptureTapService {
  /** While it is not null, the tap delivers neither samples nor frames. */
  interruption: MutableObservableValue<CaptureInterruption | null>;
  /** Null restores the default, quiet room noise. */
  setAudioSource(source: AudioSource | null): void;
  /** Null restores the default, a lit still frame. */
  setFrameSource(source: FrameSource | null): void;
  isStarted(): boolean;
  isMicrophoneMuted(): boolean;
}

/** A tap that yields as many samples as `clock` has advanced. */
export function createFakeCaptureTap(clock: Clock): FakeCaptureTap {
  const defaultAudioSource = createRoomNoiseSource();
  const defaultFrameSource = createUniformFrameSource(128);
  const interruption = createObservableValue<CaptureInterruption | null>(null);
  let audioSource = defaultAudioSource;
  let frameSource = defaultFrameSource;
  /** The first unread sample, counted from the clock's origin. Null while the tap is stopped. */
  let nextSampleIndex: number | null = null;
  let isMicrophoneMuted = false;

  function getCurrentSampleIndex(): number {
    return Math.floor((clock.getMonotonicMs() * TAP_SAMPLE_RATE_HZ) / 1_000);
  }

  async function readFrame(channelCount: 1 | 3, size: number): Promise<CapturedFrame | null> {
    const frame = interruption.getValue() === null ? frameSource(channelCount, size) : null;
    if (frame === null) await new Promise<void>((resolve) => clock.setTimeout(resolve, FRAME_TIMEOUT_MS));
    return frame;
  }

  return {
    start() {
      nextSampleIndex = getCurrentSampleIndex();
    },
    stop() {
      nextSampleIndex = null;
    },
    readAudio() {
      if (nextSampleIndex === null) return new Float32Array(0);
      const endIndex = getCurrentSampleIndex();
      const sampleCount = Math.min(endIndex - nextSampleIndex, MAX_BUFFERED_SAMPLE_COUNT);
      nextSampleIndex = endIndex;
      if (interruption.getValue() !== null) return new Float32Array(0);
      return audioSource(sampleCount, endIndex - sampleCount);
    },
    readLumaFrame: (size) => readFrame(1, size),
    readRgbFrame: (size) => readFrame(3, size),
    setMicrophoneMuted(isMuted) {
      isMicrophoneMuted = isMuted;
    },
    interruption,
    setAudioSource(source) {
      audioSource = source ?? defaultAudioSource;
    },
    setFrameSource(source) {
      frameSource = source ?? defaultFrameSource;
    },
    isStarted: () => nextSampleIndex !== null,
    isMicrophoneMuted: () => isMicrophoneMuted,
  };
}
