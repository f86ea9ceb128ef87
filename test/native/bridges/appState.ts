import { AppState, type AppStateStatus } from 'react-native';

/** Sends a change to the listeners of the `AppState` mock that React Native's Jest preset installs. */
export function emitAppStateChange(state: AppStateStatus): void {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(state);
  }
}
