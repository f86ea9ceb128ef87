import type { LocalNotification, NotificationService } from '../../src/services/alerts';
import type { Clock } from '../../src/services/clock';
import type { Unsubscribe } from '../../src/services/observable';

interface FakeNotifications extends NotificationService {
  /** The notifications that are in the shade now. */
  getShown(): LocalNotification[];
  /** Every delivery so far, oldest first, including replaced and cancelled notifications. */
  getDeliveries(): LocalNotification[];
}

/** Each scheduled notification holds one timer of `clock` until it is delivered or cancelled. */
export function createFakeNotifications(clock: Clock, isPermitted: () => boolean): FakeNotifications {
  const shownById = new Map<string, LocalNotification>();
  const cancelTimerById = new Map<string, Unsubscribe>();
  const deliveries: LocalNotification[] = [];

  function cancelNotification(id: string): void {
    cancelTimerById.get(id)?.();
    cancelTimerById.delete(id);
    shownById.delete(id);
  }

  function showNotification(notification: LocalNotification): void {
    cancelNotification(notification.id);
    if (!isPermitted()) return;
    shownById.set(notification.id, notification);
    deliveries.push(notification);
  }

  return {
    show: showNotification,
    schedule(notification, delayMs) {
      cancelNotification(notification.id);
      const cancelTimer = clock.setTimeout(() => showNotification(notification), delayMs);
      cancelTimerById.set(notification.id, cancelTimer);
    },
    cancel: cancelNotification,
    getShown: () => [...shownById.values()],
    getDeliveries: () => [...deliveries],
  };
}
