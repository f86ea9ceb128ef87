import { AppRegistry, Platform } from 'react-native';

import { requireForegroundServiceModule } from '../../modules/foreground-service';
import type { BackgroundActivity, BackgroundService } from '../services/background';
import { createSerialQueue } from '../services/serialQueue';

const HEADLESS_TASK_KEY = 'KeepTimersRunning';

/** The service also runs before Start and after a fault, so no text says that the app is monitoring. */
const NOTIFICATION_TEXTS = {
  sleepSounds: { title: 'Sleep Sounds is on', text: 'Tap to open.' },
  viewer: { title: 'This device is the Viewer', text: 'Tap to check on the session.' },
  camera: { title: 'This device is the Camera', text: 'Tap to check on the session.' },
};

function createForegroundServiceSetter(): BackgroundService['setActivity'] {
  const nativeModule = requireForegroundServiceModule();
  const enqueueTask = createSerialQueue();
  // The task never settles: the native module finishes it when the service stops.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));

  function applyActivity(activity: BackgroundActivity) {
    if (activity === 'none') return nativeModule.stop();
    return nativeModule.start({
      ...NOTIFICATION_TEXTS[activity],
      channelName: 'Running in the background',
      headlessTaskKey: HEADLESS_TASK_KEY,
      isCapturing: activity === 'camera',
      isWifiLocked: activity !== 'sleepSounds',
    });
  }

  return (activity) => enqueueTask(() => applyActivity(activity));
}

export function createBackgroundService(visibility: BackgroundService['visibility']): BackgroundService {
  return {
    // iOS has no such service: the app runs while its audio session plays or records.
    setActivity: Platform.OS === 'android' ? createForegroundServiceSetter() : () => Promise.resolve(),
    visibility,
  };
}
