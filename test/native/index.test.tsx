import './bridges/notificationModules';
import './bridges/audio';
import './bridges/batteryModule';
import './bridges/cameraModule';
import './bridges/documentPicker';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createManualClock } from '../../dev/fakes/manualClock';
import { parsePairingPayload } from '../../src/protocol/pairingPayload';
import * as deviceModules from './bridges/deviceModules';
import { displayState } from './bridges/displayModules';
import { resetFileSystem } from './bridges/fileSystem';
import { installIapBridge } from './bridges/iap';
import * as mediaModules from './bridges/mediaModuleBridges';
import { installQuickCryptoBridge } from './bridges/quickCrypto';
import { installTcpSocketsBridge } from './bridges/tcpSockets';
import { installWebRtcAudioBridge } from './bridges/webRtcAudioBridge';
import { installWebRtcBridge } from './bridges/webRtcBridge';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const WIFI_ADDRESS = '192.168.1.20';
/** The first run transforms the whole app and its libraries. */
const BOOT_TIMEOUT_MS = 300_000;

/** Installs only the modules that this platform's build links, so that requiring another one fails. */
function installPlatformBridges() {
  if (Platform.OS === 'android') return { foregroundService: deviceModules.installForegroundServiceBridge() };
  mediaModules.installOsClassifiersBridge();
  installWebRtcAudioBridge();
  return { backupExclusion: deviceModules.installBackupExclusionBridge() };
}

function installBridges() {
  const hardwareClock = createManualClock();
  resetFileSystem();
  installIapBridge();
  installQuickCryptoBridge();
  installTcpSocketsBridge();
  deviceModules.installAlertOutputBridge();
  deviceModules.installAppVisibilityBridge();
  deviceModules.installMonotonicClockBridge(hardwareClock);
  deviceModules.installThermalStateBridge();
  mediaModules.installCaptureTapBridge();
  mediaModules.installLocalNetworkBridge([mediaModules.createInterfaceAddress({ address: WIFI_ADDRESS })]);
  mediaModules.installPictureInPictureBridge();
  return {
    hardwareClock,
    audioSession: deviceModules.installAudioSessionBridge(),
    webRtc: installWebRtcBridge(),
    ...installPlatformBridges(),
  };
}

/** Runs index.ts and returns the component that it registers for the native root view. */
function loadEntryPoint(): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const getComponent = registerComponent.mock.lastCall?.[1];
  if (getComponent === undefined) throw new Error('index.ts did not call AppRegistry.registerComponent');
  return getComponent();
}

describe('index.ts, from launch to Camera Setup', () => {
  const logError = jest.spyOn(console, 'error');
  const bridges = installBridges();
  let pairingCode: string;

  const advanceTime = () => act(() => bridges.hardwareClock.advanceTime(100));

  beforeAll(async () => {
    const RootComponent = loadEntryPoint();
    render(<RootComponent />);
    await advanceTime();
    for (const buttonName of [/Get Started/, /Set up Camera/]) {
      fireEvent.press(screen.getByRole('button', { name: buttonName }));
      await advanceTime();
    }
    pairingCode = screen.UNSAFE_getByType(QRCode).props.value;
  }, BOOT_TIMEOUT_MS);

  test("shows a valid pairing code for the device's Wi-Fi address", () => {
    expect(parsePairingPayload(pairingCode)).toMatchObject({ ok: true, payload: { host: WIFI_ADDRESS } });
  });

  test('hides the splash screen', () => {
    expect(displayState.isSplashScreenHeld).toBe(false);
  });

  test('keeps the display awake', () => {
    expect(displayState.keepAwakeTags.size).toBe(1);
  });

  test('makes no failing or invalid native call', () => {
    expect(logError).not.toHaveBeenCalled();
    expect(bridges.webRtc.violations).toEqual([]);
  });

  if (Platform.OS === 'ios') {
    test('excludes the private directory from backups', () => {
      expect(bridges.backupExclusion?.excludeDirectory.mock.lastCall?.[0]).toMatch(/\/no-backup\/?$/);
    });

    test('configures the audio session for recording', () => {
      expect(bridges.audioSession.setCategory.mock.lastCall?.[0].audioCategory).toBe('playAndRecord');
    });
  } else {
    test('starts the foreground service with the capture types', () => {
      expect(bridges.foregroundService?.start.mock.lastCall?.[0].isCapturing).toBe(true);
    });
  }
});
