import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Dimensions, Platform } from 'react-native';

import type { DisplayService, HapticKind } from '../services/display';
import { createBrightnessSetter } from './brightness';
import { logRejection } from './logRejection';

const KEEP_AWAKE_TAG = 'session';
/** Android's own threshold for a large screen. */
const TABLET_MIN_WIDTH_DP = 600;

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function isTablet(): boolean {
  if (Platform.OS === 'ios') return Platform.isPad;
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_WIDTH_DP;
}

function applyRotation(isAllowed: boolean) {
  const lock = isAllowed || isTablet() ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
  logRejection('lockAsync', lockAsync(lock));
}

function applyKeepAwake(isKeptAwake: boolean) {
  // Android sets the window flag only for a tag that is not yet active.
  logRejection('deactivateKeepAwake', deactivateKeepAwake(KEEP_AWAKE_TAG));
  if (isKeptAwake) logRejection('activateKeepAwakeAsync', activateKeepAwakeAsync(KEEP_AWAKE_TAG));
}

/** Holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createDisplayService(): DisplayService {
  let isKeptAwake = false;
  let isRotationAllowed = false;

  logRejection('preventAutoHideAsync', SplashScreen.preventAutoHideAsync());
  applyRotation(isRotationAllowed);

  // A session outlives an activity that is removed from Recents. The next one has a new window.
  AppState.addEventListener('change', (state) => {
    if (Platform.OS !== 'android' || state !== 'active') return;
    applyKeepAwake(isKeptAwake);
    applyRotation(isRotationAllowed);
  });

  return {
    setKeepAwake(value) {
      isKeptAwake = value;
      applyKeepAwake(value);
    },
    setBrightness: createBrightnessSetter(),
    setRotationAllowed(value) {
      isRotationAllowed = value;
      applyRotation(value);
    },
    hideSplashScreen: () => SplashScreen.hide(),
    playHaptic: (kind) => logRejection('playHaptic', HAPTIC_PLAYERS[kind]()),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  };
}
