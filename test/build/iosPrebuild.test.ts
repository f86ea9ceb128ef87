import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { ALARM_SOUND_NAME, ALERT_SOUND_NAME } from '../../src/native/alertSounds';
import { createTemporaryDirectory, findLinkedPackages, listLocalModules, runPrebuild } from './expoCli';

const outputDirectory = createTemporaryDirectory();
let linkedPackages: Map<string, string>;

const readProjectFile = (filePath: string) =>
  fs.readFileSync(path.join(outputDirectory, 'ios', filePath), 'utf8');
const parsePlist = (text: string) => ({ ...plist.parse(text) });
const readPlist = (filePath: string) => parsePlist(readProjectFile(`BabyMonitor/${filePath}`));

function listApiTypes(privacyManifest: {
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
}): string[] {
  return privacyManifest.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType);
}

beforeAll(() => {
  runPrebuild('ios', outputDirectory);
  linkedPackages = findLinkedPackages('ios');
});

test('explains exactly the camera, local network, microphone and motion permissions', () => {
  const usageEntries = Object.entries(readPlist('Info.plist')).filter(([key]) => key.includes('Usage'));

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('shows your child'),
    NSLocalNetworkUsageDescription: expect.stringContaining('connect directly'),
    NSMicrophoneUsageDescription: expect.stringContaining('hear your child'),
    NSMotionUsageDescription: expect.stringContaining('picture upright'),
  });
});

test('has audio as its only background mode', () => {
  expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
});

test('starts React Native from a scene delegate', () => {
  expect(readPlist('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  expect(readProjectFile('BabyMonitor/AppDelegate.swift')).not.toContain('startReactNative');
});

test('has the time-sensitive entitlement and no push entitlement', () => {
  expect(readPlist('BabyMonitor.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('does not expose the document directory to the Files app', () => {
  expect(readPlist('Info.plist')).not.toHaveProperty('UIFileSharingEnabled');
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('gives a reason for each restricted API that a linked library declares', () => {
  const libraryApiTypes = [...linkedPackages.values()]
    .map((directory) => path.join(directory, 'ios/PrivacyInfo.xcprivacy'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => listApiTypes(parsePlist(fs.readFileSync(manifestPath, 'utf8'))));

  expect(libraryApiTypes.length).toBeGreaterThan(0);
  expect(listApiTypes(readPlist('PrivacyInfo.xcprivacy'))).toEqual(expect.arrayContaining(libraryApiTypes));
});

test('disables over-the-air updates', () => {
  expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  expect(linkedPackages.has('expo-updates')).toBe(false);
});

test('links every local module', () => {
  expect([...linkedPackages.keys()]).toEqual(expect.arrayContaining(listLocalModules('ios')));
});

test('does not link TensorFlow Lite', () => {
  expect(linkedPackages.has('react-native-quick-crypto')).toBe(true);
  expect(linkedPackages.has('react-native-fast-tflite')).toBe(false);
});

test.each([ALARM_SOUND_NAME, ALERT_SOUND_NAME])('copies %s.wav into the app bundle', (soundName) => {
  expect(readProjectFile('BabyMonitor.xcodeproj/project.pbxproj')).toContain(`${soundName}.wav in Resources`);
});

test('targets iPhone and iPad', () => {
  expect(readProjectFile('BabyMonitor.xcodeproj/project.pbxproj')).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
});

test('launches in the dark style on a dark root view', () => {
  expect(readPlist('Info.plist')).toMatchObject({
    UIUserInterfaceStyle: 'Dark',
    RCTRootViewBackgroundColor: 0xff080b16,
  });
});
