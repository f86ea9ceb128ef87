import type { ObservableValue } from './observable';

export const TAP_SAMPLE_RATE_HZ = 16_000;

/** An upright frame in row-major order, with one byte per channel and no row padding. */
export interface CapturedFrame {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export type CaptureInterruption = 'call' | 'background' | 'cameraInUse' | 'systemPressure';

/** Reads the capture that WebRTC uses. The caller pulls, so a slow caller causes drops and never a queue. */
export interface CaptureTapService {
  /** Starts buffering microphone samples. */
  start(): void;
  stop(): void;
  /**
   * Returns and clears the samples captured since the last call: mono, -1 to 1, at
   * `TAP_SAMPLE_RATE_HZ`. Only the newest 2 s are kept.
   */
  readAudio(): Float32Array;
  /** The next frame as luma, scaled so that its longer side is `size`. Null if none arrives within 1 s. */
  readLumaFrame(size: number): Promise<CapturedFrame | null>;
  /** The next frame as RGB, letterboxed in black to `size` x `size`. Null if none arrives within 1 s. */
  readRgbFrame(size: number): Promise<CapturedFrame | null>;
  /** Replaces the samples that WebRTC sends with silence. Recording continues. */
  setMicrophoneMuted(isMuted: boolean): void;
  /** Why the OS has suspended the camera or the microphone, or null. */
  interruption: ObservableValue<CaptureInterruption | null>;
}
