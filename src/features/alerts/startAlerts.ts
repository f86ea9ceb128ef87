import type { LocalNotification } from '../../services/alerts';
import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import { createCleanupScope, type CleanupScope } from '../cleanupScope';
import type { RootState } from '../rootReducer';
import { selectIsViewerStarted } from '../session/selectors';
import { dimChanged } from '../session/viewerSlice';
import { runWhile, type StoreApi } from '../store';
import { warningCleared } from './alertsSlice';
import { startFaultAlarm } from './faultAlarm';
import { startMomentAlerts } from './momentAlerts';
import { runPerOccurrence } from './occurrences';
import { selectWarnings, type Warning } from './warnings';
import { startWatchdogNotification } from './watchdogNotification';

const NOT_MONITORING_WARNING: Warning = {
  id: 'notMonitoring',
  title: 'Not monitoring yet',
  body: 'Open Baby Monitor and tap Start Monitoring.',
};

function selectHasLeftBeforeStart({ session, device }: RootState): boolean {
  return session.role === 'viewer' && session.startedAt === null && device.visibility !== 'foreground';
}

/** Turns the Viewer's faults, warnings and Moments into sound, vibration and notifications. */
export function startAlerts(store: StoreApi, services: Services): Unsubscribe {
  const { alertOutput, notifications } = services;
  const scope = createCleanupScope();

  function announceWarning({ id, title, body }: Warning, warningScope: CleanupScope): void {
    const notification: LocalNotification = { id: `warning-${id}`, channel: 'alert', title, body };
    alertOutput.vibrate('warning');
    notifications.show(notification);
    store.dispatch(dimChanged(false));
    warningScope.add(() => notifications.cancel(notification.id));
    warningScope.add(() => store.dispatch(warningCleared(id)));
  }

  startFaultAlarm(store, services, scope);
  startWatchdogNotification(store, services, scope);
  scope.add(runPerOccurrence(store, selectWarnings, announceWarning));
  scope.add(
    runWhile(store, selectIsViewerStarted, (sessionScope) =>
      startMomentAlerts(store, services, sessionScope),
    ),
  );
  // The warning outlives a pairing that is lost in the background, because it is still true then.
  scope.add(
    runWhile(store, selectHasLeftBeforeStart, (backgroundScope) => {
      const hasScanned =
        store.getState().session.state === 'paired' || store.getState().pairing.step === 'connecting';
      if (hasScanned) announceWarning(NOT_MONITORING_WARNING, backgroundScope);
    }),
  );
  return scope.dispose;
}
