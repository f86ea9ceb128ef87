// Import this file before expo-notifications, which requires its native modules at import.
import { installExpoModule } from './expoModule';

interface NativeRequest {
  content: Record<string, unknown>;
  trigger: { type: string; seconds?: number; channelId?: string } | null;
}

/** What the OS holds, by identifier. */
export const notificationCenter = {
  channels: new Map<string, Record<string, unknown>>(),
  scheduled: new Map<string, NativeRequest>(),
  shown: new Map<string, NativeRequest>(),
};

installExpoModule('ExpoNotificationChannelManager', {
  async setNotificationChannelAsync(channelId: string, channel: Record<string, unknown>) {
    notificationCenter.channels.set(channelId, channel);
  },
});

installExpoModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(
    id: string,
    content: NativeRequest['content'],
    trigger: NativeRequest['trigger'],
  ) {
    const requests =
      trigger?.type === 'timeInterval' ? notificationCenter.scheduled : notificationCenter.shown;
    requests.set(id, { content, trigger });
    return id;
  },
  cancelScheduledNotificationAsync: async (id: string) => void notificationCenter.scheduled.delete(id),
});

export const notificationPresenterBridge = installExpoModule('ExpoNotificationPresenter', {
  dismissNotificationAsync: jest.fn(async (id: string) => void notificationCenter.shown.delete(id)),
});

export const notificationHandlerBridge = installExpoModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(async (_id: string, _behavior: object) => {}),
});

export const notificationPermissionBridge = installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async (_options?: object) => ({ status: 'granted', canAskAgain: true })),
});

installExpoModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
installExpoModule('ExpoNotificationChannelGroupManager', {});
installExpoModule('ExpoTopicSubscriptionModule', {});

// jest-expo fakes the module by which libraries detect Expo Go, where expo-notifications logs warnings.
delete jest.requireActual('expo-modules-core').NativeModulesProxy.ExpoGo;
