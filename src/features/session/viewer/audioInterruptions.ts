import type { CleanupScope } from '../../cleanupScope';
import { runWhile } from '../../store';
import { createWatchdog } from '../../watchdog';
import type { ViewerLink } from '../link';
import type { SessionContext } from '../sessionContext';
import { pauseChanged, selectIsStarted } from '../sessionSlice';
import { LINK_TIMEOUT_MS, PAUSED_OUTAGE_TIMEOUT_MS } from '../timeouts';
import { pauseOverdueChanged } from '../viewerSlice';

interface InterruptionOptions {
  link: ViewerLink;
  /** Called just before a pause ends in the store. */
  onResume(): void;
}

interface InterruptionObserver {
  notifyLinkConfirmed(): void;
}

/**
 * Pauses the session while a call holds the Viewer's audio. iOS suspends the app during a call, so afterwards
 * the pause lasts until the link is confirmed: a reconnection within `LINK_TIMEOUT_MS` raises no alarm.
 */
export function observeAudioInterruptions(
  { store, services }: SessionContext,
  scope: CleanupScope,
  { link, onResume }: InterruptionOptions,
): InterruptionObserver {
  const { isInterrupted } = services.audioSession;
  const resumeWatchdog = createWatchdog(services.clock, () => setPaused(false));
  scope.add(resumeWatchdog.stop);

  function setPaused(isPaused: boolean): void {
    resumeWatchdog.stop();
    if (isPaused === store.getState().session.isPaused) return;
    link.send({ t: 'configure', body: { paused: isPaused } });
    if (!isPaused) onResume();
    store.dispatch(pauseChanged(isPaused));
  }

  function handleInterruptionChange(): void {
    if (isInterrupted.getValue()) return setPaused(true);
    resumeWatchdog.restart(LINK_TIMEOUT_MS);
    link.send({ t: 'ping', body: {} });
  }

  scope.add(
    runWhile(store, selectIsStarted, (startedScope) => {
      setPaused(isInterrupted.getValue());
      startedScope.add(isInterrupted.subscribe(handleInterruptionChange));
    }),
  );

  scope.add(
    runWhile(
      store,
      ({ session }) => session.isPaused,
      (pauseScope) => {
        const setOverdue = (isOverdue: boolean) => store.dispatch(pauseOverdueChanged(isOverdue));
        pauseScope.add(() => setOverdue(false));
        pauseScope.add(services.clock.setTimeout(() => setOverdue(true), PAUSED_OUTAGE_TIMEOUT_MS));
      },
    ),
  );

  return {
    notifyLinkConfirmed() {
      if (!isInterrupted.getValue()) setPaused(false);
    },
  };
}
