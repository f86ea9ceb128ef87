import type { TimeSpan } from '../momentTracker';

/** Time without a detection after which the subject is absent. */
const ABSENCE_TIMEOUT_MS = 10_000;
/** A subject that is present stays so at this fraction of the threshold. */
const HOLD_THRESHOLD_RATIO = 0.75;

/** `seen` is a detection of a subject that was already present. */
interface PresenceEvent {
  kind: 'appeared' | 'seen' | 'left';
  span: TimeSpan;
}

interface PresenceTracker {
  addObservation(confidence: number, atMs: number): PresenceEvent | null;
  /** Whether an appearance or an absence awaits confirmation. */
  isTransitionPending(): boolean;
  /** Discards a pending transition, because the frames since then could not be classified. */
  cancelTransition(): void;
}

/**
 * Turns per-frame confidences for one class into appearances and absences. The subject starts absent.
 * An appearance takes two consecutive detections, because a person half in the frame can score as a pet.
 */
export function createPresenceTracker(threshold: number): PresenceTracker {
  let isPresent = false;
  /** The time of the first of the consecutive observations that contradict `isPresent`. */
  let transitionStartMs: number | null = null;

  return {
    addObservation(confidence, atMs) {
      const isSeen = confidence >= (isPresent ? threshold * HOLD_THRESHOLD_RATIO : threshold);
      if (isSeen === isPresent) {
        transitionStartMs = null;
        return isSeen ? { kind: 'seen', span: { startMs: atMs, endMs: atMs } } : null;
      }
      const span = { startMs: transitionStartMs ?? atMs, endMs: atMs };
      const isConfirmed = isSeen
        ? transitionStartMs !== null
        : span.endMs - span.startMs >= ABSENCE_TIMEOUT_MS;
      if (!isConfirmed) {
        transitionStartMs = span.startMs;
        return null;
      }
      transitionStartMs = null;
      isPresent = isSeen;
      return { kind: isSeen ? 'appeared' : 'left', span };
    },
    isTransitionPending: () => transitionStartMs !== null,
    cancelTransition() {
      transitionStartMs = null;
    },
  };
}
