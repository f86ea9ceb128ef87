import type { DisplayService } from '../../src/services/display';

interface DisplayState {
  isKeptAwake: boolean;
  brightness: number | null;
  isRotationAllowed: boolean;
  isSplashScreenVisible: boolean;
}

interface FakeDisplay extends DisplayService {
  getState(): DisplayState;
  set24HourClock(isEnabled: boolean): void;
}

export function createFakeDisplay(): FakeDisplay {
  const state: DisplayState = {
    isKeptAwake: false,
    brightness: null,
    isRotationAllowed: false,
    isSplashScreenVisible: true,
  };
  let is24HourClockEnabled = false;

  return {
    setKeepAwake(isKeptAwake) {
      state.isKeptAwake = isKeptAwake;
    },
    setBrightness(level) {
      state.brightness = level;
    },
    setRotationAllowed(isAllowed) {
      state.isRotationAllowed = isAllowed;
    },
    hideSplashScreen() {
      state.isSplashScreenVisible = false;
    },
    playHaptic() {},
    uses24HourClock: () => is24HourClockEnabled,
    getState: () => ({ ...state }),
    set24HourClock(isEnabled) {
      is24HourClockEnabled = isEnabled;
    },
  };
}
