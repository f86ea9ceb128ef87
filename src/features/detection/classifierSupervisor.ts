import type { Classification } from '../../services/classifiers';
import type { Clock } from '../../services/clock';
import type { Unsubscribe } from '../../services/observable';

export const LOAD_TIMEOUT_MS = 15_000;
export const REQUEST_TIMEOUT_MS = 5_000;
export const RELOAD_DELAY_MS = 10_000;
/** Consecutive rejected requests after which the classifier is unavailable. */
const MAX_REJECTION_COUNT = 3;

interface ClassifierSupervisorOptions<Classifier> {
  clock: Clock;
  loadClassifier(): Promise<Classifier>;
  onAvailabilityChange(isAvailable: boolean): void;
}

interface ClassifierSupervisor<Classifier> {
  /** Whether the classifier is loaded and has no request in progress. */
  isReady(): boolean;
  /** Runs `request` if the classifier is ready. `onResult` is not called for a failed or late request. */
  submitRequest(
    request: (classifier: Classifier) => Promise<Classification[]>,
    onResult: (classifications: Classification[]) => void,
  ): void;
  dispose(): void;
}

/**
 * Loads a classifier and runs one request at a time. A classifier that fails to load, times out or keeps
 * rejecting is reported as unavailable and reloaded. It is available again after its next result.
 */
export function createClassifierSupervisor<Classifier extends { dispose(): void }>({
  clock,
  loadClassifier,
  onAvailabilityChange,
}: ClassifierSupervisorOptions<Classifier>): ClassifierSupervisor<Classifier> {
  let classifier: Classifier | null = null;
  /** Identifies the current load, so that a replaced classifier cannot affect its successor. */
  let attemptId = 0;
  let isBusy = false;
  let rejectionCount = 0;
  let cancelTimer: Unsubscribe;

  function unloadClassifier(): void {
    attemptId += 1;
    cancelTimer();
    classifier?.dispose();
    classifier = null;
    isBusy = false;
    rejectionCount = 0;
  }

  function handleFailure(): void {
    unloadClassifier();
    cancelTimer = clock.setTimeout(startLoad, RELOAD_DELAY_MS);
    onAvailabilityChange(false);
  }

  function startLoad(): void {
    const loadAttemptId = attemptId;
    cancelTimer = clock.setTimeout(handleFailure, LOAD_TIMEOUT_MS);
    loadClassifier().then(
      (loadedClassifier) => {
        if (loadAttemptId !== attemptId) {
          loadedClassifier.dispose();
          return;
        }
        cancelTimer();
        classifier = loadedClassifier;
      },
      () => {
        if (loadAttemptId === attemptId) {
          handleFailure();
        }
      },
    );
  }

  /** `classifications` is null for a rejected request. */
  function finishRequest(
    classifications: Classification[] | null,
    onResult: (classifications: Classification[]) => void,
  ): void {
    cancelTimer();
    isBusy = false;
    rejectionCount = classifications ? 0 : rejectionCount + 1;
    if (classifications) {
      onAvailabilityChange(true);
      onResult(classifications);
    } else if (rejectionCount >= MAX_REJECTION_COUNT) {
      handleFailure();
    }
  }

  startLoad();

  return {
    isReady: () => classifier !== null && !isBusy,
    submitRequest(request, onResult) {
      if (!classifier || isBusy) {
        return;
      }
      const requestAttemptId = attemptId;
      const handleOutcome = (classifications: Classification[] | null) => {
        if (requestAttemptId === attemptId) {
          finishRequest(classifications, onResult);
        }
      };
      isBusy = true;
      cancelTimer = clock.setTimeout(handleFailure, REQUEST_TIMEOUT_MS);
      request(classifier).then(handleOutcome, () => handleOutcome(null));
    },
    dispose: unloadClassifier,
  };
}
