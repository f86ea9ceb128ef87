import { Linking, Platform } from 'react-native';

import { notificationPermissionBridge } from '../../test/native/bridges/notificationModules';
import { cameraBridge } from '../../test/native/bridges/cameraModule';
import { installLocalNetworkBridge } from '../../test/native/bridges/mediaModuleBridges';
import { createPermissionService } from './permissions';

const permissions = createPermissionService();

test.each([
  ['getStatus', 'camera', cameraBridge.getCameraPermissionsAsync],
  ['request', 'camera', cameraBridge.requestCameraPermissionsAsync],
  ['getStatus', 'microphone', cameraBridge.getMicrophonePermissionsAsync],
  ['request', 'microphone', cameraBridge.requestMicrophonePermissionsAsync],
  ['getStatus', 'notifications', notificationPermissionBridge.getPermissionsAsync],
  ['request', 'notifications', notificationPermissionBridge.requestPermissionsAsync],
] as const)('%s(%s) returns the status from the OS', async (methodName, kind, nativeFunction) => {
  nativeFunction.mockResolvedValueOnce({ status: 'denied', canAskAgain: false });

  expect(await permissions[methodName](kind)).toBe('denied');
  expect(await permissions[methodName](kind)).toBe('granted');
});

test('reports notifications as undetermined while the OS still allows a prompt', async () => {
  notificationPermissionBridge.getPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    canAskAgain: true,
  });

  expect(await permissions.getStatus('notifications')).toBe('undetermined');
});

test('reports a declined notification prompt as denied, even if another prompt is allowed', async () => {
  const response = { status: 'denied', canAskAgain: true };
  notificationPermissionBridge.requestPermissionsAsync.mockResolvedValueOnce(response);

  expect(await permissions.request('notifications')).toBe('denied');
});

test('probes the local network permission only on iOS', async () => {
  const { probeAccess } = installLocalNetworkBridge();

  expect(await permissions.request('localNetwork')).toBe('granted');
  expect(probeAccess).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test("opens Android's Wi-Fi settings, or the app's settings on iOS", () => {
  const openSettings = jest.mocked(Linking.openSettings).mockResolvedValue();
  const sendIntent = jest.mocked(Linking.sendIntent).mockResolvedValue();

  permissions.openWifiSettings();

  expect([openSettings.mock.calls, sendIntent.mock.calls]).toEqual(
    Platform.OS === 'ios' ? [[[]], []] : [[], [['android.settings.WIFI_SETTINGS']]],
  );
});
