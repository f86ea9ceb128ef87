import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import type { DisplayService } from '../services/display';
import { createSerialQueue } from '../services/serialQueue';
import { logRejection } from './logRejection';

type BrightnessSetter = DisplayService['setBrightness'];

/** Android overrides the brightness of the app's window only. */
function createAndroidBrightnessSetter(): BrightnessSetter {
  return (level) => {
    const result =
      level === null ? Brightness.restoreSystemBrightnessAsync() : Brightness.setBrightnessAsync(level);
    logRejection('setBrightness', result);
  };
}

/** iOS changes the brightness of the whole device, so the user's level returns when the app is inactive. */
function createIosBrightnessSetter(): BrightnessSetter {
  const enqueueTask = createSerialQueue();
  let requestedLevel: number | null = null;
  let userLevel: number | null = null;
  let isAppActive = true;

  async function applyLevel() {
    const level = isAppActive ? requestedLevel : null;
    if (level !== null) {
      userLevel ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(level);
    } else if (userLevel !== null) {
      await Brightness.setBrightnessAsync(userLevel);
      userLevel = null;
    }
  }

  const updateBrightness = () => logRejection('setBrightness', enqueueTask(applyLevel));

  // `inactive` comes before `background`, in which iOS ignores brightness changes.
  AppState.addEventListener('change', (state) => {
    isAppActive = state === 'active';
    updateBrightness();
  });

  return (level) => {
    requestedLevel = level;
    updateBrightness();
  };
}

export function createBrightnessSetter(): BrightnessSetter {
  return Platform.OS === 'ios' ? createIosBrightnessSetter() : createAndroidBrightnessSetter();
}
