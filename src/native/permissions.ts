import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionKind, PermissionService, PermissionStatus } from '../services/permissions';
import { getLocalNetworkPermission, requestLocalNetworkPermission } from './localNetworkPermission';
import { logRejection } from './logRejection';

type PermissionReader = () => Promise<PermissionStatus>;

async function readStatus(response: Promise<PermissionResponse>): Promise<PermissionStatus> {
  return (await response).status;
}

/** From Android 13, expo-notifications reports `denied` before the first prompt. */
async function getNotificationStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

const PERMISSIONS: Record<PermissionKind, { getStatus: PermissionReader; request: PermissionReader }> = {
  camera: {
    getStatus: () => readStatus(Camera.getCameraPermissionsAsync()),
    request: () => readStatus(Camera.requestCameraPermissionsAsync()),
  },
  microphone: {
    getStatus: () => readStatus(Camera.getMicrophonePermissionsAsync()),
    request: () => readStatus(Camera.requestMicrophonePermissionsAsync()),
  },
  localNetwork: {
    getStatus: getLocalNetworkPermission,
    request: requestLocalNetworkPermission,
  },
  notifications: {
    getStatus: getNotificationStatus,
    request: () =>
      readStatus(Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
  },
};

export function createPermissionService(): PermissionService {
  const openAppSettings = () => logRejection('openSettings', Linking.openSettings());

  return {
    getStatus: (kind) => PERMISSIONS[kind].getStatus(),
    request: (kind) => PERMISSIONS[kind].request(),
    openAppSettings,
    openWifiSettings() {
      // iOS has no public link to its Wi-Fi page.
      if (Platform.OS === 'ios') openAppSettings();
      else logRejection('sendIntent', Linking.sendIntent('android.settings.WIFI_SETTINGS'));
    },
  };
}
