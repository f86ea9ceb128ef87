// Import this file before expo-camera, which requires its native module at import.
import { installExpoModule } from './expoModule';

const createPermissionFunction = () => jest.fn(async () => ({ status: 'granted', canAskAgain: true }));

export const cameraBridge = installExpoModule('ExpoCamera', {
  getCameraPermissionsAsync: createPermissionFunction(),
  requestCameraPermissionsAsync: createPermissionFunction(),
  getMicrophonePermissionsAsync: createPermissionFunction(),
  requestMicrophonePermissionsAsync: createPermissionFunction(),
});
