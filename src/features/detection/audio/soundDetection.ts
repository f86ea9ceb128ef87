import { createClassifierSupervisor } from '../classifierSupervisor';
import { getConfidence } from '../confidence';
import type { DetectionContext } from '../detectionContext';
import type { TimeSpan } from '../momentTracker';
import { createBandLevelMeter } from './bandLevels';
import { createCryRule } from './cryRule';
import { createLoudSoundRule } from './loudSoundRule';
import { createSoundWindow } from './soundWindow';

/** Time between classifications. Each is 100 ms under a multiple of the read interval, to absorb timer jitter. */
const CLASSIFICATION_INTERVALS_MS = {
  /** The sound varies, or the last windows were cry-like. */
  active: 300,
  /** Crying is confirmed, so a result only extends it. */
  crying: 700,
  /** The sound is steady. These requests also show that the classifier still responds. */
  idle: 1_900,
};
/** A loud sound is reported after this delay, in which the cry rule can classify it as crying. */
const LOUD_SOUND_DELAY_MS = 1_000;
/** Loud blocks up to this long after crying belong to it. */
const CRY_HOLD_MS = 10_000;

interface SoundDetection {
  /** `samples` end at `nowMs`. */
  processSamples(samples: Float32Array, nowMs: number): void;
  notifyPlaybackChanged(): void;
  dispose(): void;
}

/** Runs the cry and loud-sound detectors on microphone samples. */
export function startSoundDetection(context: DetectionContext): SoundDetection {
  const { services, thresholds, recordDetection, setCondition } = context;
  const supervisor = createClassifierSupervisor({
    clock: services.clock,
    loadClassifier: () => services.classifiers.loadSoundClassifier(),
    onAvailabilityChange: (isAvailable) => setCondition('isSoundClassifierUnavailable', !isAvailable),
  });
  const measureBlocks = createBandLevelMeter();
  const soundWindow = createSoundWindow();
  const cryRule = createCryRule(thresholds.cryEvidence);
  const loudSoundRule = createLoudSoundRule(thresholds.loudSoundMarginDb);
  const pendingLoudSpans: TimeSpan[] = [];
  let lastRequestMs = -Infinity;
  let lastCryEndMs = -Infinity;

  function getClassificationInterval(nowMs: number): number {
    const cryState = cryRule.getState(nowMs);
    if (cryState === 'crying') {
      return CLASSIFICATION_INTERVALS_MS.crying;
    }
    return CLASSIFICATION_INTERVALS_MS[cryState === 'idle' && soundWindow.isSteady() ? 'idle' : 'active'];
  }

  function classifyWindow(nowMs: number): void {
    lastRequestMs = nowMs;
    const soundSpan = soundWindow.findSoundSpan();
    supervisor.submitRequest(
      (classifier) => classifier.classify(soundWindow.createNormalizedSamples(), nowMs),
      (classifications) => {
        const crySpan = cryRule.addWindow(getConfidence(classifications, 'cry'), soundSpan);
        if (crySpan) {
          lastCryEndMs = crySpan.endMs;
          recordDetection('cry', crySpan);
        }
      },
    );
  }

  function reportLoudSounds(nowMs: number): void {
    while (pendingLoudSpans[0] && nowMs - pendingLoudSpans[0].endMs >= LOUD_SOUND_DELAY_MS) {
      const span = pendingLoudSpans.shift()!;
      if (span.endMs - lastCryEndMs > CRY_HOLD_MS) {
        recordDetection('loudSound', span);
      }
    }
  }

  return {
    processSamples(samples, nowMs) {
      const blocks = measureBlocks(samples, nowMs);
      soundWindow.append(samples, blocks);
      pendingLoudSpans.push(...blocks.flatMap((block) => loudSoundRule.addBlock(block) ?? []));
      reportLoudSounds(nowMs);
      const isDue = nowMs - lastRequestMs >= getClassificationInterval(nowMs);
      if (isDue && blocks.length > 0 && supervisor.isReady()) {
        classifyWindow(nowMs);
      }
    },
    notifyPlaybackChanged: loudSoundRule.relearnAmbientLevel,
    dispose: supervisor.dispose,
  };
}
