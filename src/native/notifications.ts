import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationService } from '../services/alerts';
import { createSerialQueue } from '../services/serialQueue';
import { ALARM_SOUND_NAME } from './alertSounds';
import { logRejection } from './logRejection';

const ALARM_SOUND_FILE_NAME = `${ALARM_SOUND_NAME}.wav`;

/** Android fixes a channel's sound and importance at creation. Changing either needs a new channel id. */
const ANDROID_CHANNELS: Record<LocalNotification['channel'], Notifications.NotificationChannelInput> = {
  alert: {
    name: 'Alerts',
    description: 'Crying, motion and other moments during a session',
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
  },
  alarm: {
    name: 'Alarms',
    description: 'The connection is lost or monitoring has stopped',
    importance: Notifications.AndroidImportance.HIGH,
    sound: ALARM_SOUND_FILE_NAME,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, 400, 130, 400, 130, 400, 130, 400],
  },
};

async function createAndroidChannels() {
  for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

/** In the foreground the screens show each alert. An alarm is also listed, in case the user locks the phone. */
function getForegroundBehavior({ request }: Notifications.Notification): Notifications.NotificationBehavior {
  return {
    shouldShowList: request.content.data?.channel === 'alarm',
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  };
}

function createContent({ title, body, channel }: LocalNotification): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data: { channel },
    sound: channel === 'alarm' ? ALARM_SOUND_FILE_NAME : false,
    interruptionLevel: 'timeSensitive',
    // Android's channel decides the vibration, but content with no sound and no pattern gets no banner.
    vibrate: [0],
  };
}

export function createNotificationService(): NotificationService {
  const enqueueTask = createSerialQueue();

  if (Platform.OS === 'android') logRejection('createAndroidChannels', enqueueTask(createAndroidChannels));
  Notifications.setNotificationHandler({
    handleNotification: (notification) => Promise.resolve(getForegroundBehavior(notification)),
  });

  // Each native call is its own task, so that a failed removal cannot prevent a delivery.
  function removeScheduled(id: string) {
    const result = enqueueTask(() => Notifications.cancelScheduledNotificationAsync(id));
    logRejection('cancelScheduledNotificationAsync', result);
  }

  function removeShown(id: string) {
    const result = enqueueTask(() => Notifications.dismissNotificationAsync(id));
    logRejection('dismissNotificationAsync', result);
  }

  function addRequest(notification: LocalNotification, trigger: Notifications.NotificationTriggerInput) {
    const request = { identifier: notification.id, content: createContent(notification), trigger };
    const result = enqueueTask(() => Notifications.scheduleNotificationAsync(request));
    logRejection('scheduleNotificationAsync', result);
  }

  return {
    show(notification) {
      removeScheduled(notification.id);
      addRequest(notification, { channelId: notification.channel });
    },
    schedule(notification, delayMs) {
      // The new request replaces the pending one atomically, so a kill never finds none scheduled.
      addRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // Android reads whole seconds, and iOS rejects 0.
        seconds: Math.max(1, Math.ceil(delayMs / 1_000)),
        channelId: notification.channel,
      });
      removeShown(notification.id);
    },
    cancel(id) {
      removeScheduled(id);
      removeShown(id);
    },
  };
}
