import type { TimeSpan } from '../momentTracker';

/** Minimum time from the start of the first cry to the end of the latest. */
const MIN_SPAN_MS = 3_000;
/** The longest pause, such as a held breath, between two cries of one episode. */
const MAX_GAP_MS = 4_000;
/** Older windows add no evidence, so weak scores cannot accumulate over a long sound. */
const EVIDENCE_LIFETIME_MS = 7_000;
/** Confidence from which a window counts towards the span. */
const CANDIDATE_CONFIDENCE = 0.007;

/** `candidate` has cry-like windows that do not yet satisfy the rule. */
type CryState = 'idle' | 'candidate' | 'crying';

interface CryRule {
  /** Returns the span of the crying that this window confirms or extends, or null. */
  addWindow(confidence: number, soundSpan: TimeSpan): TimeSpan | null;
  getState(nowMs: number): CryState;
}

/**
 * Crying is a series of cry-like windows that spans at least 3 s and whose confidences sum to `minEvidence`.
 * The sum accepts both a few clear windows and the many weak ones that a cry in noise produces.
 */
export function createCryRule(minEvidence: number): CryRule {
  let windows: (TimeSpan & { confidence: number })[] = [];
  let lastCandidateEndMs = -Infinity;
  let lastCryEndMs = -Infinity;

  return {
    addWindow(confidence, { startMs, endMs }) {
      if (confidence < CANDIDATE_CONFIDENCE) {
        return null;
      }
      const isSameEpisode = startMs - lastCandidateEndMs <= MAX_GAP_MS;
      lastCandidateEndMs = endMs;
      windows = windows.filter((window) => isSameEpisode && endMs - window.endMs <= EVIDENCE_LIFETIME_MS);
      windows.push({ confidence, startMs, endMs });
      const span = { startMs: windows[0]!.startMs, endMs };
      const evidence = windows.reduce((sum, window) => sum + window.confidence, 0);
      if (span.endMs - span.startMs < MIN_SPAN_MS || evidence < minEvidence) {
        return null;
      }
      lastCryEndMs = endMs;
      return span;
    },
    getState(nowMs) {
      if (nowMs - lastCryEndMs <= MAX_GAP_MS) {
        return 'crying';
      }
      return nowMs - lastCandidateEndMs <= MAX_GAP_MS ? 'candidate' : 'idle';
    },
  };
}
