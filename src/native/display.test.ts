import { Dimensions, Platform } from 'react-native';

import { emitAppStateChange } from '../../test/native/bridges/appState';
import { displayState, hapticsBridge, USER_BRIGHTNESS } from '../../test/native/bridges/displayModules';
import { flushPromises } from '../../test/native/flushPromises';
import { createDisplayService } from './display';

const LOCK_DEFAULT = 0;
const LOCK_PORTRAIT_UP = 3;

function setDeviceType(deviceType: 'phone' | 'tablet') {
  const size = deviceType === 'phone' ? { width: 390, height: 844 } : { width: 820, height: 1_180 };
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...size, scale: 2, fontScale: 1 });
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(deviceType === 'tablet');
}

beforeEach(() => {
  jest.clearAllMocks();
  displayState.brightness = USER_BRIGHTNESS;
  setDeviceType('phone');
});

test('holds the splash screen until hideSplashScreen', () => {
  const display = createDisplayService();
  expect(displayState.isSplashScreenHeld).toBe(true);

  display.hideSplashScreen();

  expect(displayState.isSplashScreenHeld).toBe(false);
});

test('keeps a phone in portrait until rotation is allowed', () => {
  const display = createDisplayService();
  expect(displayState.orientationLock).toBe(LOCK_PORTRAIT_UP);

  display.setRotationAllowed(true);

  expect(displayState.orientationLock).toBe(LOCK_DEFAULT);
});

test('never locks a tablet', () => {
  setDeviceType('tablet');

  createDisplayService().setRotationAllowed(false);

  expect(displayState.orientationLock).toBe(LOCK_DEFAULT);
});

test('holds and releases the keep-awake tag', () => {
  const display = createDisplayService();

  display.setKeepAwake(true);
  expect(displayState.keepAwakeTags.size).toBe(1);

  display.setKeepAwake(false);
  expect(displayState.keepAwakeTags.size).toBe(0);
});

test("restores the user's brightness after several overrides", async () => {
  const display = createDisplayService();
  display.setBrightness(1);
  await flushPromises();
  display.setBrightness(0.05);
  await flushPromises();
  expect(displayState.brightness).toBe(0.05);

  display.setBrightness(null);
  await flushPromises();

  expect(displayState.brightness).toBe(USER_BRIGHTNESS);
});

test('plays the error haptic as an error notification', () => {
  createDisplayService().playHaptic('error');

  expect(hapticsBridge.notificationAsync).toHaveBeenCalledWith('error');
});

if (Platform.OS === 'ios') {
  test("restores the user's brightness while the app is inactive", async () => {
    createDisplayService().setBrightness(0.05);
    await flushPromises();

    emitAppStateChange('inactive');
    await flushPromises();
    expect(displayState.brightness).toBe(USER_BRIGHTNESS);

    emitAppStateChange('active');
    await flushPromises();
    expect(displayState.brightness).toBe(0.05);
  });
} else {
  test('applies keep-awake and the orientation lock to a recreated activity', () => {
    createDisplayService().setKeepAwake(true);
    displayState.keepAwakeTags.clear();
    displayState.orientationLock = null;

    emitAppStateChange('active');

    expect(displayState.keepAwakeTags.size).toBe(1);
    expect(displayState.orientationLock).toBe(LOCK_PORTRAIT_UP);
  });
}
