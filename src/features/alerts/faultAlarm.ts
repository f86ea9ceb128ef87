import type { Services } from '../../services/services';
import type { CleanupScope } from '../cleanupScope';
import type { RootState } from '../rootReducer';
import { dimChanged } from '../session/viewerSlice';
import { runWhile, type StoreApi } from '../store';
import { alarmTestChanged, faultSilenceEnded, selectIsAlarmTestPlaying } from './alertsSlice';
import { selectAlarmingFault, selectFaults, type Fault } from './faults';
import { CHECK_ON_BABY } from './messages';
import { runPerOccurrence } from './occurrences';

const VIBRATION_INTERVAL_MS = 3_000;
const NOTIFICATION_INTERVAL_MS = 30_000;
/** A silenced fault that is still unresolved after this time sounds again. */
const SILENCE_DURATION_MS = 5 * 60_000;
const ALARM_TEST_DURATION_MS = 2_500;

/** `peerEnded` is silent because the parent may be beside the cot, and a pause because they are on a call. */
function selectIsAlarmAudible(state: RootState): boolean {
  if (selectIsAlarmTestPlaying(state)) return true;
  const { endReason, isPaused } = state.session;
  const isOnCall = isPaused && !state.viewer.isPauseOverdue;
  return selectAlarmingFault(state) !== null && endReason !== 'peerEnded' && !isOnCall;
}

/** Sounds, vibrates and notifies for the Viewer's faults until each is silenced or resolved. */
export function startFaultAlarm(store: StoreApi, services: Services, scope: CleanupScope): void {
  const { alertOutput, clock, notifications } = services;

  function repeatAction(actionScope: CleanupScope, intervalMs: number, action: () => void): void {
    actionScope.add(clock.setInterval(action, intervalMs));
    action();
  }

  function announceFault({ id, title, body }: Fault, faultScope: CleanupScope): void {
    const notification = {
      id: `fault-${id}`,
      channel: 'alert' as const,
      title,
      body: `${body} ${CHECK_ON_BABY}`,
    };
    const selectIsSilenced = ({ alerts }: RootState) => alerts.silencedFaultIds.includes(id);
    const endSilence = () => store.dispatch(faultSilenceEnded(id));

    faultScope.add(endSilence);
    faultScope.add(() => notifications.cancel(notification.id));
    faultScope.add(
      runWhile(store, selectIsSilenced, (silenceScope) =>
        silenceScope.add(clock.setTimeout(endSilence, SILENCE_DURATION_MS)),
      ),
    );
    faultScope.add(
      runWhile(
        store,
        (state) => !selectIsSilenced(state),
        (alarmScope) => {
          store.dispatch(dimChanged(false));
          repeatAction(alarmScope, NOTIFICATION_INTERVAL_MS, () => notifications.show(notification));
        },
      ),
    );
  }

  scope.add(
    runWhile(store, selectIsAlarmAudible, (alarmScope) => {
      alarmScope.add(() => alertOutput.stopAlarm());
      alertOutput.startAlarm();
    }),
  );
  scope.add(
    runWhile(
      store,
      (state) => selectIsAlarmTestPlaying(state) || selectAlarmingFault(state) !== null,
      (alarmScope) => repeatAction(alarmScope, VIBRATION_INTERVAL_MS, () => alertOutput.vibrate('alarm')),
    ),
  );
  scope.add(runPerOccurrence(store, selectFaults, announceFault));
  scope.add(
    runWhile(store, selectIsAlarmTestPlaying, (testScope) =>
      testScope.add(clock.setTimeout(() => store.dispatch(alarmTestChanged(false)), ALARM_TEST_DURATION_MS)),
    ),
  );
}
