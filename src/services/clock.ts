import type { Unsubscribe } from './observable';

/** The source of time and timers. Its timers fire in the background while a `BackgroundActivity` is set. */
export interface Clock {
  /** Milliseconds from an arbitrary origin. Never decreases, and advances while the device sleeps. */
  getMonotonicMs(): number;
  /** Milliseconds since the Unix epoch. The user can change it, so it never measures a duration. */
  getWallTimeMs(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
