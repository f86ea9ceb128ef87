import type { CapturedFrame } from '../../../services/captureTap';
import { type Classification, IMAGE_INPUT_SIZE, type ImageClass } from '../../../services/classifiers';
import { createClassifierSupervisor } from '../classifierSupervisor';
import { getConfidence } from '../confidence';
import type { DetectionContext } from '../detectionContext';
import { createFrameReader } from './frameReader';
import { createPresenceTracker } from './presenceTracker';

/** Time between classifications while the picture changes or a transition awaits confirmation. */
const ACTIVE_INTERVAL_MS = 900;
/** Time between classifications of a static picture. */
const IDLE_INTERVAL_MS = 3_900;
/** A longer gap between two classified frames (darkness, no capture, a reload) is no evidence of absence. */
const MAX_OBSERVATION_GAP_MS = 6_000;

interface ObjectDetection {
  /** Called for each lit frame. Classifies the picture if a result is due. */
  processFrame(hasChanged: boolean, atMs: number): void;
  /** Called for each dark frame, in which nothing is classified. */
  processDarkFrame(): void;
  dispose(): void;
}

/** Runs the person, empty-frame and pet detectors on the image classifier. */
export function startObjectDetection(context: DetectionContext): ObjectDetection {
  const { services, detectors, thresholds, recordDetection, setCondition } = context;
  const imageClasses: ImageClass[] = [
    ...(detectors.person || detectors.empty ? (['person'] as const) : []),
    ...(detectors.pet ? (['pet'] as const) : []),
  ];
  const trackers = new Map(
    imageClasses.map((imageClass) => [imageClass, createPresenceTracker(thresholds.imageConfidence)]),
  );
  let lastRequestMs = -Infinity;
  let lastObservationMs = -Infinity;
  let lastDarkFrameMs = -Infinity;
  let hasChangedSinceRequest = false;

  const supervisor = createClassifierSupervisor({
    clock: services.clock,
    loadClassifier: () => services.classifiers.loadImageClassifier(),
    onAvailabilityChange: (isAvailable) => setCondition('isImageClassifierUnavailable', !isAvailable),
  });
  const frameReader = createFrameReader({
    clock: services.clock,
    readFrame: () => services.captureTap.readRgbFrame(IMAGE_INPUT_SIZE),
    onFrame: classifyFrame,
    onAvailabilityChange: (isAvailable) => setCondition('isRgbFrameUnavailable', !isAvailable),
  });

  function classifyFrame(frame: CapturedFrame, atMs: number): void {
    supervisor.submitRequest(
      (classifier) => classifier.classify(frame, imageClasses, atMs),
      (classifications) => processClassifications(classifications, atMs),
    );
  }

  function processClassifications(classifications: Classification[], atMs: number): void {
    if (lastDarkFrameMs >= atMs) {
      return;
    }
    if (lastDarkFrameMs > lastObservationMs || atMs - lastObservationMs > MAX_OBSERVATION_GAP_MS) {
      trackers.forEach((tracker) => tracker.cancelTransition());
    }
    lastObservationMs = atMs;

    const personEvent = trackers
      .get('person')
      ?.addObservation(getConfidence(classifications, 'person'), atMs);
    if (personEvent?.kind === 'appeared' && detectors.person) {
      recordDetection('person', personEvent.span);
    } else if (personEvent?.kind === 'left' && detectors.empty) {
      recordDetection('empty', personEvent.span);
    }
    const petEvent = trackers.get('pet')?.addObservation(getConfidence(classifications, 'pet'), atMs);
    if (petEvent && petEvent.kind !== 'left') {
      recordDetection('pet', petEvent.span);
    }
  }

  return {
    processFrame(hasChanged, atMs) {
      hasChangedSinceRequest ||= hasChanged;
      const isActive =
        hasChangedSinceRequest || [...trackers.values()].some((tracker) => tracker.isTransitionPending());
      if (
        atMs - lastRequestMs >= (isActive ? ACTIVE_INTERVAL_MS : IDLE_INTERVAL_MS) &&
        supervisor.isReady()
      ) {
        lastRequestMs = atMs;
        hasChangedSinceRequest = false;
        frameReader.requestFrame();
      }
    },
    processDarkFrame() {
      lastDarkFrameMs = services.clock.getMonotonicMs();
    },
    dispose() {
      frameReader.dispose();
      supervisor.dispose();
    },
  };
}
