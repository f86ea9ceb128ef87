import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { ALARM_SOUND_NAME, ALERT_SOUND_NAME } from '../../src/native/alertSounds';
import { createTemporaryDirectory, findLinkedPackages, listLocalModules, runPrebuild } from './expoCli';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type ManifestElement = { $: { 'android:name': string; 'tools:node'?: string } };

const outputDirectory = createTemporaryDirectory();
const mainDirectory = path.join(outputDirectory, 'android/app/src/main');
let appManifest: Manifest;
let libraryManifests: Manifest[];
let linkedPackages: Map<string, string>;

const getName = (element: ManifestElement) => element.$['android:name'];
const isRemoved = (element: ManifestElement) => element.$['tools:node'] === 'remove';
const getPermissions = ({ manifest }: Manifest): ManifestElement[] => manifest['uses-permission'] ?? [];
const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
const readResource = (filePath: string) => fs.readFileSync(path.join(mainDirectory, 'res', filePath), 'utf8');

function getMetaData(name: string) {
  return AndroidConfig.Manifest.getMainApplicationMetaDataValue(appManifest, name);
}

beforeAll(async () => {
  runPrebuild('android', outputDirectory);
  linkedPackages = findLinkedPackages('android');
  const libraryManifestPaths = [...linkedPackages.values()]
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));

  const manifests = await Promise.all(
    [path.join(mainDirectory, 'AndroidManifest.xml'), ...libraryManifestPaths].map(async (manifestPath) => {
      // An empty manifest element parses as a string.
      const { manifest } = await XML.readXMLAsync({ path: manifestPath });
      return { manifest: typeof manifest === 'object' ? manifest : {} } as Manifest;
    }),
  );
  appManifest = manifests[0] as Manifest;
  libraryManifests = manifests.slice(1);
});

test('requests exactly these permissions after merging the manifests of the linked libraries', () => {
  const removedNames = getPermissions(appManifest).filter(isRemoved).map(getName);
  const declaredNames = new Set([appManifest, ...libraryManifests].flatMap(getPermissions).map(getName));

  expect([...declaredNames].filter((name) => !removedNames.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_CAMERA',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test('removes the push permission that Firebase Messaging merges from its Maven artifact', () => {
  const removedNames = getPermissions(appManifest).filter(isRemoved).map(getName);

  expect(removedNames).toContain('com.google.android.c2dm.permission.RECEIVE');
});

test.each([
  ['service', 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'],
  ['service', 'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService'],
  [
    'receiver',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ],
  ['provider', 'com.google.firebase.provider.FirebaseInitProvider'],
  ['receiver', 'com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  ['service', 'com.google.firebase.messaging.FirebaseMessagingService'],
  ['service', 'expo.modules.notifications.service.ExpoFirebaseMessagingService'],
  ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES'],
])('removes the %s %s', (elementName, componentName) => {
  expect(getApplication()).toHaveProperty(
    [elementName],
    expect.arrayContaining([{ $: { 'android:name': componentName, 'tools:node': 'remove' } }]),
  );
});

test.each([
  ['android:fullBackupContent', 1],
  ['android:dataExtractionRules', 2],
])('%s includes only the records directory', (attributeName, sectionCount) => {
  const resourceName = getApplication().$[attributeName]?.replace('@', '');

  const rules = readResource(`${resourceName}.xml`).match(/<(include|exclude) .*>/g);

  expect(rules).toEqual(Array(sectionCount).fill('<include domain="file" path="records" />'));
});

test('disables over-the-air updates', () => {
  expect(getMetaData('expo.modules.updates.ENABLED')).toBe('false');
  expect(linkedPackages.has('expo-updates')).toBe(false);
});

test('links every local module', () => {
  expect([...linkedPackages.keys()]).toEqual(expect.arrayContaining(listLocalModules('android')));
});

test.each([
  `raw/${ALARM_SOUND_NAME}.wav`,
  `raw/${ALERT_SOUND_NAME}.wav`,
  'drawable-xxhdpi/notification_icon.png',
])('contains %s, which native code loads by name', (resourcePath) => {
  expect(fs.existsSync(path.join(mainDirectory, 'res', resourcePath))).toBe(true);
});

test('allows picture-in-picture', () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(appManifest);

  expect(activity.$['android:supportsPictureInPicture']).toBe('true');
});

test('draws a dark splash screen and window background', () => {
  const colors = readResource('values/colors.xml');

  expect(colors).toContain('<color name="splashscreen_background">#080B16</color>');
  expect(colors).toContain('<color name="activityBackground">#080B16</color>');
});

test('builds edge-to-edge for Android 8 and later', () => {
  const properties = fs.readFileSync(path.join(outputDirectory, 'android/gradle.properties'), 'utf8');

  expect(properties.split('\n')).toEqual(
    expect.arrayContaining(['edgeToEdgeEnabled=true', 'android.minSdkVersion=26']),
  );
});
