import {
  DETECTOR_NAMES,
  type DetectorName,
  type Detectors,
  type Moment,
  type Sensitivity,
} from '../../protocol/moment';
import { startAudioAnalysis } from './audio/audioAnalysis';
import type {
  DetectionCondition,
  DetectionContext,
  DetectionServices,
  DetectionStatus,
} from './detectionContext';
import { createMomentTracker } from './momentTracker';
import { THRESHOLDS } from './sensitivity';
import { startVideoAnalysis } from './video/videoAnalysis';

interface DetectionPipelineOptions {
  services: DetectionServices;
  sessionId: string;
  /** The Viewer's wall time at Start. */
  startedAtMs: number;
  /** Time since Start when the pipeline is created. */
  elapsedMs: number;
  detectors: Detectors;
  sensitivity: Sensitivity;
  /** Called for a new Moment and then at most once per second as it extends. Upsert by `id`. */
  onMoment(moment: Moment): void;
  /** Called on each change. The initial status is not dark, not silent and fully available. */
  onStatus(status: DetectionStatus): void;
  /** A perceptual level from 0 to 1, five times per second, also with every detector disabled. */
  onAudioLevel(level: number): void;
}

interface DetectionPipeline {
  /** Pauses the sound detectors and the silence check until 1 s after release. */
  setTalkActive(isActive: boolean): void;
  /** The Camera's screen or facing mode changed, which is not motion. */
  notifySceneChanged(): void;
  /** The Camera's own sound started or changed volume, which is not a loud sound. */
  notifyPlaybackChanged(): void;
  dispose(): void;
}

const IMAGE_FAULTS: DetectionCondition[] = [
  'isLumaFrameUnavailable',
  'isRgbFrameUnavailable',
  'isImageClassifierUnavailable',
];

/** The conditions that make each detector unavailable. */
const DETECTOR_FAULTS: Record<DetectorName, DetectionCondition[]> = {
  cry: ['isSoundClassifierUnavailable'],
  motion: ['isLumaFrameUnavailable'],
  person: IMAGE_FAULTS,
  empty: IMAGE_FAULTS,
  pet: IMAGE_FAULTS,
};

function deriveStatus(conditions: ReadonlySet<DetectionCondition>, detectors: Detectors): DetectionStatus {
  return {
    isDark: conditions.has('isDark'),
    isMicrophoneSilent: conditions.has('isMicrophoneSilent'),
    unavailableDetectors: DETECTOR_NAMES.filter(
      (name) => detectors[name] && DETECTOR_FAULTS[name].some((fault) => conditions.has(fault)),
    ),
  };
}

/** Starts the capture tap and the enabled detectors. No callback is called synchronously or after `dispose`. */
export function createDetectionPipeline(options: DetectionPipelineOptions): DetectionPipeline {
  const { services, detectors, sensitivity, onStatus, onAudioLevel } = options;
  const momentTracker = createMomentTracker({ ...options, clock: services.clock });
  const conditions = new Set<DetectionCondition>();
  let isDisposed = false;

  function setCondition(condition: DetectionCondition, value: boolean): void {
    if (isDisposed || conditions.has(condition) === value) {
      return;
    }
    const previousStatus = deriveStatus(conditions, detectors);
    if (value) {
      conditions.add(condition);
    } else {
      conditions.delete(condition);
    }
    const status = deriveStatus(conditions, detectors);
    if (JSON.stringify(status) !== JSON.stringify(previousStatus)) {
      onStatus(status);
    }
  }

  const context: DetectionContext = {
    services,
    detectors,
    thresholds: THRESHOLDS[sensitivity],
    setCondition,
    recordDetection(type, span) {
      if (!isDisposed) {
        momentTracker.recordDetection(type, span);
      }
    },
  };

  services.captureTap.start();
  const audioAnalysis = startAudioAnalysis(context, onAudioLevel);
  const hasVideoDetector = detectors.motion || detectors.person || detectors.empty || detectors.pet;
  const videoAnalysis = hasVideoDetector ? startVideoAnalysis(context) : null;

  return {
    setTalkActive: audioAnalysis.setTalkActive,
    notifyPlaybackChanged: audioAnalysis.notifyPlaybackChanged,
    notifySceneChanged: () => videoAnalysis?.notifySceneChanged(),
    dispose() {
      isDisposed = true;
      audioAnalysis.dispose();
      videoAnalysis?.dispose();
      momentTracker.dispose();
      services.captureTap.stop();
    },
  };
}
