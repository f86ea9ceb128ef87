// Import this file before the display adapter, whose libraries require their native modules at import.
import { installExpoModule } from './expoModule';

export const USER_BRIGHTNESS = 0.4;

export const displayState = {
  brightness: USER_BRIGHTNESS,
  keepAwakeTags: new Set<string>(),
  orientationLock: null as number | null,
  isSplashScreenHeld: false,
};

installExpoModule('ExpoBrightness', {
  getBrightnessAsync: async () => displayState.brightness,
  setBrightnessAsync: async (level: number) => void (displayState.brightness = level),
  restoreSystemBrightnessAsync: async () => void (displayState.brightness = USER_BRIGHTNESS),
});

installExpoModule('ExpoKeepAwake', {
  activate: async (tag: string) => void displayState.keepAwakeTags.add(tag),
  deactivate: async (tag: string) => void displayState.keepAwakeTags.delete(tag),
});

installExpoModule('ExpoScreenOrientation', {
  lockAsync: async (lock: number) => void (displayState.orientationLock = lock),
});

installExpoModule('ExpoSplashScreen', {
  preventAutoHideAsync: async () => void (displayState.isSplashScreenHeld = true),
  hide: () => void (displayState.isSplashScreenHeld = false),
});

export const hapticsBridge = installExpoModule('ExpoHaptics', {
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async (_style: string) => {}),
  notificationAsync: jest.fn(async (_type: string) => {}),
});
