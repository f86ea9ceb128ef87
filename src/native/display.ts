import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { Dimensions, Platform } from 'react-native';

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

function setRotationAllowed(isAllowed: boolean) {
  const lock = isAllowed || isTablet() ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
  logRejection('lockAsync', lockAsync(lock));
}

/** Holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createDisplayService(): DisplayService {
  logRejection('preventAutoHideAsync', SplashScreen.preventAutoHideAsync());
  setRotationAllowed(false);

  return {
    setKeepAwake(isKeptAwake) {
      const setTagState = isKeptAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
      logRejection('setKeepAwake', setTagState(KEEP_AWAKE_TAG));
    },
    setBrightness: createBrightnessSetter(),
    setRotationAllowed,
    hideSplashScreen: () => SplashScreen.hide(),
    playHaptic: (kind) => logRejection('playHaptic', HAPTIC_PLAYERS[kind]()),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  };
}
