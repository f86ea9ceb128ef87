import { SOUND_WINDOW_SAMPLE_COUNT } from '../../../services/classifiers';
import { createClassifierSupervisor, getConfidence } from '../classifierSupervisor';
import type { DetectionContext } from '../detectionContext';
import { computePower, convertPowerToDb } from './signalLevel';

/** Runs the cry and loud-sound detectors on microphone samples. */
export function startSoundDetection(context: DetectionContext) {
  const { services, thresholds, recordDetection, setCondition } = context;
  const supervisor = createClassifierSupervisor({
    clock: services.clock,
    loadClassifier: () => services.classifiers.loadSoundClassifier(),
    onAvailabilityChange: (isAvailable) => setCondition('isSoundClassifierUnavailable', !isAvailable),
  });
  const window = new Float32Array(SOUND_WINDOW_SAMPLE_COUNT);
  let lastRequestMs = -Infinity;
  let cryTimesMs: number[] = [];
  let ambientDb: number | null = null;
  let loudTimesMs: number[] = [];

  return {
    processSamples(samples: Float32Array, nowMs: number) {
      const newSamples = samples.subarray(-window.length);
      window.copyWithin(0, newSamples.length);
      window.set(newSamples, window.length - newSamples.length);
      const power = computePower(samples);
      if (power === 0) {
        return;
      }
      const levelDb = convertPowerToDb(power);
      ambientDb = ambientDb === null ? levelDb : Math.min(levelDb, ambientDb + 0.1);
      if (
        levelDb > ambientDb + thresholds.loudSoundMarginDb &&
        cryTimesMs.every((ms) => nowMs - ms > 5_000)
      ) {
        loudTimesMs = [...loudTimesMs.filter((timeMs) => nowMs - timeMs <= 5_000), nowMs];
        if (loudTimesMs.length >= 20) {
          recordDetection('loudSound', { startMs: loudTimesMs[0]!, endMs: nowMs });
        }
      }
      if (nowMs - lastRequestMs < 1_000 || !supervisor.isReady()) {
        return;
      }
      lastRequestMs = nowMs;
      supervisor.submitRequest(
        (classifier) => classifier.classify(window.slice(), nowMs),
        (classifications) => {
          if (getConfidence(classifications, 'cry') >= thresholds.cryConfidence) {
            cryTimesMs = [...cryTimesMs.filter((timeMs) => nowMs - timeMs <= 5_000), nowMs];
            if (nowMs - cryTimesMs[0]! >= 3_000) {
              recordDetection('cry', { startMs: cryTimesMs[0]!, endMs: nowMs });
            }
          }
        },
      );
    },
    notifyPlaybackChanged() {
      ambientDb = null;
    },
    dispose: supervisor.dispose,
  };
}
