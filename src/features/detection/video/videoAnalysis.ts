import type { CapturedFrame } from '../../../services/captureTap';
import type { DetectionContext } from '../detectionContext';
import { isFrameDark } from './darkness';
import { createFrameReader } from './frameReader';
import { createMotionDetector } from './motionDetector';
import { startObjectDetection } from './objectDetection';

export const FRAME_INTERVAL_MS = 500;
/** Longer side of the analyzed frame. Downscaling to it averages out most sensor noise. */
export const LUMA_FRAME_SIZE = 64;
/** Time for a screen transition and the auto-exposure that follows it. */
const SCENE_SETTLE_MS = 3_000;
/** Fraction of changed pixels from which the image classifier could give a different result. */
const RECLASSIFY_FRACTION = 0.01;

interface VideoAnalysis {
  notifySceneChanged(): void;
  dispose(): void;
}

/** Reads small luma frames for darkness and motion, and schedules the image classifier from them. */
export function startVideoAnalysis(context: DetectionContext): VideoAnalysis {
  const { services, detectors, thresholds, recordDetection, setCondition } = context;
  const { clock, captureTap } = services;
  const motionDetector = createMotionDetector(thresholds.motionFraction);
  const hasObjectDetector = detectors.person || detectors.empty || detectors.pet;
  const objectDetection = hasObjectDetector ? startObjectDetection(context) : null;
  let isDark = false;
  let settledAtMs = -Infinity;

  function analyzeFrame(frame: CapturedFrame, atMs: number): void {
    const wasDark = isDark;
    isDark = isFrameDark(frame, wasDark);
    setCondition('isDark', isDark);
    if (atMs < settledAtMs || isDark !== wasDark) {
      motionDetector.clearReference();
    }
    const changedFraction = motionDetector.measureChange(frame, atMs);
    if (detectors.motion && changedFraction > thresholds.motionFraction) {
      recordDetection('motion', { startMs: atMs, endMs: atMs });
    }
    if (isDark) {
      objectDetection?.processDarkFrame();
    } else {
      objectDetection?.processFrame(changedFraction >= RECLASSIFY_FRACTION, atMs);
    }
  }

  const frameReader = createFrameReader({
    clock,
    readFrame: () => captureTap.readLumaFrame(LUMA_FRAME_SIZE),
    onFrame: analyzeFrame,
    onAvailabilityChange: (isAvailable) => setCondition('isLumaFrameUnavailable', !isAvailable),
  });
  const cancelInterval = clock.setInterval(frameReader.requestFrame, FRAME_INTERVAL_MS);

  return {
    notifySceneChanged() {
      settledAtMs = clock.getMonotonicMs() + SCENE_SETTLE_MS;
      motionDetector.clearReference();
    },
    dispose() {
      cancelInterval();
      frameReader.dispose();
      objectDetection?.dispose();
    },
  };
}
