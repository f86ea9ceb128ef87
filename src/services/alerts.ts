export type VibrationPattern = 'warning' | 'alert' | 'alarm';

/** Sound and vibration that work while the app is in the background or the device is locked. */
export interface AlertOutputService {
  /** Plays the alert sound once, over the stream. */
  playAlertSound(): void;
  /** Loops the alarm until `stopAlarm`. Ignores the silent switch and uses Android's alarm stream. */
  startAlarm(): void;
  stopAlarm(): void;
  /** Plays `pattern` once. No pattern is longer than 2 s. */
  vibrate(pattern: VibrationPattern): void;
}

export interface LocalNotification {
  /** A notification replaces the shown or scheduled one with the same `id`. */
  id: string;
  /**
   * Both are time-sensitive. `alert` is silent because `AlertOutputService` provides the sound.
   * `alarm` carries the alarm sound itself, for when the app cannot play it.
   */
  channel: 'alert' | 'alarm';
  title: string;
  body: string;
}

/** Calls apply in order. Without notification permission they have no effect. */
export interface NotificationService {
  show(notification: LocalNotification): void;
  /** The OS delivers the notification after `delayMs`, even if the app was suspended or killed. */
  schedule(notification: LocalNotification, delayMs: number): void;
  /** Removes the notification, whether it is shown or scheduled. */
  cancel(id: string): void;
}
