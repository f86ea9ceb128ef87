import type { CapturedFrame } from '../../../services/captureTap';
import { measureChangedFraction } from './frameDifference';

/** Frames are compared with a reference up to this old, so that slow movement accumulates. */
const REFERENCE_LIFETIME_MS = 2_000;

interface MotionDetector {
  /** The fraction of pixels that changed since the reference frame. 0 when there is no reference. */
  measureChange(frame: CapturedFrame, atMs: number): number;
  clearReference(): void;
}

export function createMotionDetector(motionFraction: number): MotionDetector {
  let reference: { frame: CapturedFrame; atMs: number } | null = null;

  return {
    measureChange(frame, atMs) {
      // The dimensions change when the Camera is rotated.
      if (reference?.frame.width !== frame.width || reference.frame.height !== frame.height) {
        reference = { frame, atMs };
        return 0;
      }
      const changedFraction = measureChangedFraction(reference.frame.pixels, frame.pixels);
      if (changedFraction > motionFraction || atMs - reference.atMs >= REFERENCE_LIFETIME_MS) {
        reference = { frame, atMs };
      }
      return changedFraction;
    },
    clearReference() {
      reference = null;
    },
  };
}
