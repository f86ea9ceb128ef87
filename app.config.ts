import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.babymonitor.local';
const BACKGROUND_COLOR = '#080B16';
const ACCENT_COLOR = '#FFBF6B';

const CAMERA_USAGE = 'The camera shows your child to your other device, and scans the pairing code.';
const MICROPHONE_USAGE = 'The microphone lets you hear your child, and talk to them from your other device.';
const MOTION_USAGE = 'The motion sensor keeps the picture upright however this device stands.';
const LOCAL_NETWORK_USAGE = 'Your two devices connect directly over Wi-Fi. Nothing is sent to the internet.';

/** Permissions that the Expo template or a library adds and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  // From react-native-tcp-socket. With it, WebRTC would also ask Android to bring up the cellular network.
  'android.permission.CHANGE_NETWORK_STATE',
  // Firebase Messaging and the install referrer, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Apple's reason codes for the restricted APIs that the app and its libraries call. */
const ACCESSED_API_REASONS = {
  // Checks for free space before a write.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // Files in the app's container, and files that the user picked.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Elapsed time and timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // The app's own defaults.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Baby Monitor',
  slug: 'baby-monitor',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The display service locks phones to portrait on the screens that need it.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icons/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: CAMERA_USAGE,
      NSMicrophoneUsageDescription: MICROPHONE_USAGE,
      NSMotionUsageDescription: MOTION_USAGE,
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_USAGE,
      UIBackgroundModes: ['audio'],
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // The local modules and the libraries declare their other permissions in their own manifests.
    permissions: [
      'android.permission.CAMERA',
      // Android requires it for every socket, also on the local network.
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      // Delivers the watchdog notification on time. Android 14 and later leave it off until the user allows it.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutRemoteServices',
    './plugins/withBackupRules',
    './plugins/withDetectionModels',
    './plugins/withWebRtc',
    'expo-audio',
    [
      'expo-build-properties',
      {
        // Notification channels and VibrationEffect need Android 8.
        android: { minSdkVersion: 26 },
        // An app that is built with Xcode 27 crashes at launch without the scene lifecycle. It also starts
        // React Native after the app delegate subscribers, which set WebRTC's options.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-iap',
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: ACCENT_COLOR,
        sounds: ['./assets/alerts/alarm.wav', './assets/alerts/alert.wav'],
      },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    'react-native-quick-crypto',
  ],
};

export default config;
