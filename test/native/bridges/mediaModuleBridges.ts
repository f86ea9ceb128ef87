import type { CaptureStatus, ScaledFrame } from '../../../modules/capture-tap';
import type { InterfaceAddress } from '../../../modules/local-network';
import type { PermissionStatus } from '../../../src/services/permissions';
import { installExpoModule } from './expoModule';

export function installCaptureTapBridge() {
  const status: CaptureStatus = {
    frameCount: 0,
    nonZeroBufferCount: 0,
    isCallActive: false,
    cameraInterruption: null,
  };
  const readFrame = async (_size: number, _timeoutMs: number): Promise<ScaledFrame | null> => null;
  const bridge = installExpoModule('CaptureTap', {
    setAudioBuffering: jest.fn((_isBuffering: boolean) => {}),
    readAudio: jest.fn(() => new Uint8Array()),
    setMicrophoneMuted: jest.fn((_isMuted: boolean) => {}),
    readLumaFrame: jest.fn(readFrame),
    readRgbFrame: jest.fn(readFrame),
    getStatus: () => ({ ...status }),
  });
  return { ...bridge, status };
}

export function createInterfaceAddress(overrides: Partial<InterfaceAddress> = {}): InterfaceAddress {
  return {
    name: 'wlan0',
    kind: 'wifi',
    address: '192.168.1.20',
    prefixLength: 24,
    networkName: null,
    ...overrides,
  };
}

export function installLocalNetworkBridge(initialAddresses = [createInterfaceAddress()]) {
  let addresses = initialAddresses;
  const probeAccess = jest.fn(
    async (_host: string, _timeoutMs: number): Promise<PermissionStatus> => 'granted',
  );
  const getAddresses = jest.fn(() => addresses.map((address) => ({ ...address })));
  const bridge = installExpoModule('LocalNetwork', {
    getAddresses,
    setWifiBinding: jest.fn((_isBound: boolean) => {}),
    hasProbedAccess: () => probeAccess.mock.calls.length > 0,
    probeAccess,
  });

  function setAddresses(nextAddresses: InterfaceAddress[]) {
    addresses = nextAddresses;
    bridge.emit('onAddressesChange');
  }

  return { ...bridge, setAddresses };
}

export function installPictureInPictureBridge(isSupported = true) {
  return installExpoModule('PictureInPicture', {
    isSupported: () => isSupported,
    setEnabled: jest.fn(async (_isEnabled: boolean) => {}),
    setContentSize: jest.fn(async (_width: number, _height: number) => {}),
    start: jest.fn(async () => {}),
  });
}

export function installOsClassifiersBridge() {
  const detectSubject = async (_pixels: Uint8Array, _width: number, _height: number) => 0;
  return installExpoModule('OsClassifiers', {
    classifySound: jest.fn(async (_sampleBytes: Uint8Array, _sampleRateHz: number, _label: string) => 0),
    detectPerson: jest.fn(detectSubject),
    detectPet: jest.fn(detectSubject),
  });
}
