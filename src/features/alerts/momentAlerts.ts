import type { Moment, MomentType } from '../../protocol/moment';
import type { Services } from '../../services/services';
import type { CleanupScope } from '../cleanupScope';
import { isSoundMoment } from '../session/momentsSlice';
import { dimChanged } from '../session/viewerSlice';
import { selectSettings } from '../settings/settingsSlice';
import { subscribeToState, type StoreApi } from '../store';
import { createWatchdog } from '../watchdog';
import { bannerDismissed, momentAnnounced, selectBannerMoment, selectUpdatedMoment } from './alertsSlice';
import { MOMENT_MESSAGES } from './messages';

/** Crying or a loud sound that continues is announced again at this interval. */
const REPEAT_INTERVAL_MS = 60_000;
/** Moments that arrive together after an outage share one sound and vibration. */
const BURST_INTERVAL_MS = 1_000;
/** Counted from the Moment's last update, so the banner stays while the crying continues. */
const SOUND_BANNER_DURATION_MS = 30_000;
const OTHER_BANNER_DURATION_MS = 8_000;

/** Announces the Moments of one started session on the Viewer. */
export function startMomentAlerts(store: StoreApi, services: Services, scope: CleanupScope): void {
  const { alertOutput, clock, notifications } = services;
  const bannerWatchdog = createWatchdog(clock, () => store.dispatch(bannerDismissed()));
  /** Only the newest Moment of a type can still be extended. */
  const announcementsByType = new Map<MomentType, { momentId: string; atMs: number }>();

  function announceMoment(moment: Moment, isInBurst: boolean): void {
    store.dispatch(momentAnnounced(moment));
    store.dispatch(dimChanged(false));
    const { type, text } = moment;
    notifications.show({ id: `moment-${type}`, channel: 'alert', title: text, body: MOMENT_MESSAGES[type] });
    if (isInBurst) return;
    alertOutput.vibrate('alert');
    if (isSoundMoment(moment) && selectSettings(store.getState()).alertSound) alertOutput.playAlertSound();
  }

  function handleMomentUpdate(moment: Moment | null): void {
    if (moment === null) return;
    const previous = announcementsByType.get(moment.type);
    const elapsedMs = clock.getMonotonicMs() - (previous?.atMs ?? -Infinity);
    const isDue =
      previous?.momentId !== moment.id || (isSoundMoment(moment) && elapsedMs >= REPEAT_INTERVAL_MS);
    if (isDue) {
      announcementsByType.set(moment.type, { momentId: moment.id, atMs: clock.getMonotonicMs() });
      announceMoment(moment, elapsedMs < BURST_INTERVAL_MS);
    }

    if (selectBannerMoment(store.getState())?.id !== moment.id) return;
    if (isSoundMoment(moment)) bannerWatchdog.restart(SOUND_BANNER_DURATION_MS);
    else if (isDue) bannerWatchdog.restart(OTHER_BANNER_DURATION_MS);
  }

  scope.add(bannerWatchdog.stop);
  scope.add(subscribeToState(store, selectUpdatedMoment, handleMomentUpdate));
  // The Summary is the only history that the app keeps.
  scope.add(() =>
    announcementsByType.forEach((_announcement, type) => notifications.cancel(`moment-${type}`)),
  );
}
