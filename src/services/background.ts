import type { ObservableValue, Unsubscribe } from './observable';

export type BackgroundActivity = 'none' | 'sleepSounds' | 'viewer' | 'camera';

export type AppVisibility = 'foreground' | 'background' | 'locked';

export interface BackgroundService {
  /**
   * Keeps the process, the `Clock` and, during a session, Wi-Fi running while the app is not visible.
   * Rejects when the OS refuses. Calls apply in order.
   */
  setActivity(activity: BackgroundActivity): Promise<void>;
  /** A system prompt or the notification shade over the app counts as `foreground`. */
  visibility: ObservableValue<AppVisibility>;
}

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForeground(
  visibility: BackgroundService['visibility'],
  listener: () => void,
): Unsubscribe {
  return visibility.subscribe((value) => {
    if (value === 'foreground') listener();
  });
}
