/**
 * Logs an error from `callback` instead of propagating it. The app keeps running after an uncaught error in
 * a timer or a native event, so propagation would only skip the alarm or the cleanup that comes next.
 */
export function callIsolated(callback: () => void): void {
  try {
    callback();
  } catch (error) {
    // eslint-disable-next-line no-console -- No caller can handle the error.
    console.error('A store listener or cleanup failed', error);
  }
}
