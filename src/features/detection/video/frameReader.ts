import type { CapturedFrame } from '../../../services/captureTap';
import type { Clock } from '../../../services/clock';
import type { Unsubscribe } from '../../../services/observable';

/** Time for which reads may fail before frames are reported as unavailable. */
export const FRAME_TIMEOUT_MS = 10_000;

interface FrameReaderOptions {
  clock: Clock;
  readFrame(): Promise<CapturedFrame | null>;
  onFrame(frame: CapturedFrame, atMs: number): void;
  onAvailabilityChange(isAvailable: boolean): void;
}

interface FrameReader {
  /** Starts a read, unless one is in progress. */
  requestFrame(): void;
  dispose(): void;
}

/** Reads one frame at a time, and reports when reads keep returning nothing, rejecting or hanging. */
export function createFrameReader({
  clock,
  readFrame,
  onFrame,
  onAvailabilityChange,
}: FrameReaderOptions): FrameReader {
  let isReading = false;
  let isDisposed = false;
  let cancelTimeout: Unsubscribe | null = null;

  function finishRead(frame: CapturedFrame | null): void {
    isReading = false;
    if (frame && !isDisposed) {
      cancelTimeout?.();
      cancelTimeout = null;
      onAvailabilityChange(true);
      onFrame(frame, clock.getMonotonicMs());
    }
  }

  return {
    requestFrame() {
      if (isReading || isDisposed) {
        return;
      }
      isReading = true;
      cancelTimeout ??= clock.setTimeout(() => onAvailabilityChange(false), FRAME_TIMEOUT_MS);
      readFrame().then(finishRead, () => finishRead(null));
    },
    dispose() {
      isDisposed = true;
      cancelTimeout?.();
    },
  };
}
