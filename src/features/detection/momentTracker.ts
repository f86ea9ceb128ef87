import type { Moment, MomentType } from '../../protocol/moment';
import type { Clock } from '../../services/clock';
import type { Unsubscribe } from '../../services/observable';

/** A detection that starts within this time of the last one of its type extends the same Moment. */
export const MERGE_WINDOW_MS = 30_000;
const UPDATE_INTERVAL_MS = 1_000;

export const MOMENT_TEXTS: Record<MomentType, string> = {
  cry: 'Crying',
  loudSound: 'Loud sound',
  motion: 'Motion',
  person: 'Person',
  empty: 'Empty frame',
  pet: 'Pet',
};

/** An interval on the monotonic clock. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export type DetectionListener = (type: MomentType, span: TimeSpan) => void;

interface MomentTrackerOptions {
  clock: Clock;
  sessionId: string;
  /** The Viewer's wall time at Start. */
  startedAtMs: number;
  /** Time since Start when the tracker is created. */
  elapsedMs: number;
  onMoment(moment: Moment): void;
}

interface OpenMoment {
  type: MomentType;
  span: TimeSpan;
  reportedDurationSec: number | null;
  /** Set for `UPDATE_INTERVAL_MS` after each report. */
  cancelThrottle: Unsubscribe | null;
}

/** Merges detections into Moments, and reports each at once and then at most once per second. */
export function createMomentTracker({
  clock,
  sessionId,
  startedAtMs,
  elapsedMs,
  onMoment,
}: MomentTrackerOptions): { recordDetection: DetectionListener; dispose(): void } {
  const sessionStartMs = clock.getMonotonicMs() - elapsedMs;
  const openMoments = new Map<MomentType, OpenMoment>();

  function reportMoment(openMoment: OpenMoment): void {
    const { type, span } = openMoment;
    const durationSec = Math.round((span.endMs - span.startMs) / 1_000);
    if (openMoment.cancelThrottle || durationSec === openMoment.reportedDurationSec) {
      return;
    }
    openMoment.reportedDurationSec = durationSec;
    openMoment.cancelThrottle = clock.setTimeout(() => {
      openMoment.cancelThrottle = null;
      reportMoment(openMoment);
    }, UPDATE_INTERVAL_MS);
    const offsetMs = Math.max(0, Math.round(span.startMs - sessionStartMs));
    onMoment({
      id: `${type}-${offsetMs}`,
      sessionId,
      type,
      at: new Date(startedAtMs + offsetMs).toISOString(),
      durationSec,
      text: MOMENT_TEXTS[type],
    });
  }

  return {
    recordDetection(type, span) {
      let openMoment = openMoments.get(type);
      if (!openMoment || span.startMs - openMoment.span.endMs > MERGE_WINDOW_MS) {
        openMoment = { type, span: { ...span }, reportedDurationSec: null, cancelThrottle: null };
        openMoments.set(type, openMoment);
      }
      openMoment.span.endMs = Math.max(openMoment.span.endMs, span.endMs);
      reportMoment(openMoment);
    },
    dispose() {
      openMoments.forEach((openMoment) => openMoment.cancelThrottle?.());
    },
  };
}
