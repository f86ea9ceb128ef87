import type { Services } from '../../services/services';
import type { CleanupScope } from '../cleanupScope';
import type { RootState } from '../rootReducer';
import { selectIsEndUnacknowledged, selectIsViewerStarted } from '../session/selectors';
import { PAUSED_OUTAGE_TIMEOUT_MS } from '../session/timeouts';
import { observeState, runWhile, type StoreApi } from '../store';
import { CHECK_ON_BABY } from './messages';

const NOTIFICATION_ID = 'watchdog';
const DELAY_MS = 15_000;
const POSTPONE_INTERVAL_MS = 5_000;

function selectIsProcessRequired(state: RootState): boolean {
  return selectIsViewerStarted(state) || selectIsEndUnacknowledged(state);
}

/** Keeps postponing a notification, which the OS therefore delivers only if it suspends or kills the app. */
export function startWatchdogNotification(store: StoreApi, services: Services, scope: CleanupScope): void {
  const { clock, notifications } = services;

  function postponeNotification(): void {
    const { isPaused, endReason } = store.getState().session;
    notifications.schedule(
      {
        id: NOTIFICATION_ID,
        channel: endReason === 'peerEnded' ? 'alert' : 'alarm',
        title: 'Monitoring stopped',
        body: `This phone closed or paused Baby Monitor. ${CHECK_ON_BABY}`,
      },
      // iOS suspends the app during a call, which the pause warning has already reported.
      isPaused ? PAUSED_OUTAGE_TIMEOUT_MS : DELAY_MS,
    );
  }

  // A launch shortly after a kill shows the Summary, which replaces the pending notification.
  notifications.cancel(NOTIFICATION_ID);
  scope.add(
    runWhile(store, selectIsProcessRequired, (requiredScope) => {
      requiredScope.add(() => {
        // The condition still holds when the app itself is disposed, which is what the notification reports.
        if (!selectIsProcessRequired(store.getState())) notifications.cancel(NOTIFICATION_ID);
      });
      requiredScope.add(observeState(store, ({ session }) => session.isPaused, postponeNotification));
      requiredScope.add(clock.setInterval(postponeNotification, POSTPONE_INTERVAL_MS));
    }),
  );
}
