import type { CleanupScope } from '../../cleanupScope';
import type { RootState } from '../../rootReducer';
import { runWhile } from '../../store';
import { createWatchdog } from '../../watchdog';
import type { SessionContext } from '../sessionContext';
import { detectionStallChanged, selectViewer } from '../viewerSlice';

/** Longer than `LINK_TIMEOUT_MS`, so that an outage is reported as an outage. */
const STALL_TIMEOUT_MS = 10_000;

interface DetectionMonitor {
  notifyLevelReceived(): void;
}

function selectAreLevelsExpected({ session }: RootState): boolean {
  return session.state === 'live' && !session.isPaused;
}

/**
 * The Camera's audio analysis sends a level five times a second. Missing levels are the only sign that it
 * failed to start or stopped, since pongs and media continue and a Camera without detection reports no fault.
 */
export function startDetectionMonitor(
  { store, services }: SessionContext,
  scope: CleanupScope,
): DetectionMonitor {
  const stallWatchdog = createWatchdog(services.clock, () => store.dispatch(detectionStallChanged(true)));

  function clearStall(): void {
    if (selectViewer(store.getState()).isDetectionStalled) store.dispatch(detectionStallChanged(false));
  }

  scope.add(
    runWhile(store, selectAreLevelsExpected, (expectedScope) => {
      expectedScope.add(clearStall);
      expectedScope.add(stallWatchdog.stop);
      stallWatchdog.restart(STALL_TIMEOUT_MS);
    }),
  );

  return {
    notifyLevelReceived() {
      if (!selectAreLevelsExpected(store.getState())) return;
      stallWatchdog.restart(STALL_TIMEOUT_MS);
      clearStall();
    },
  };
}
