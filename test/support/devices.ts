import * as crypto from 'node:crypto';

import { createDeviceFakes } from '../../dev/fakes/deviceFakes';
import { createLan } from '../../dev/fakes/lan';
import { createWifiInterface } from '../../dev/fakes/localNetwork';
import { createManualClock } from '../../dev/fakes/manualClock';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { createFakePurchases } from '../../dev/fakes/purchases';
import { createFakeSoundFiles } from '../../dev/fakes/soundFiles';
import { createFakeSoundPlayer } from '../../dev/fakes/soundPlayer';
import { createMemoryStorage } from '../../dev/fakes/storage';
import type { Clock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import type { TcpService } from '../../src/services/tcp';
import type { ViewComponents } from '../../src/services/views';
import { createDeviceClock } from './deviceClock';
import { createScriptedClassifier } from './scriptedClassifier';
import type { MediaPacket, MediaPort } from './simulatedPeerConnection';
import { createSimulatedWebRtc } from './simulatedWebRtc';

const EMPTY_VIEWS: ViewComponents = { VideoView: () => null, ScannerView: () => null };

/** Every service as a fake, on the given clock and network. Scheduled notifications outlive a suspension. */
export function createTestServices(sharedClock: Clock, tcp: TcpService, mediaPort: MediaPort) {
  const clock = createDeviceClock(sharedClock);
  const fakes = createDeviceFakes(clock);
  fakes.localNetwork.interfaces.setValue([createWifiInterface(mediaPort.address)]);
  return {
    ...fakes,
    clock,
    tcp,
    crypto,
    notifications: createFakeNotifications(
      sharedClock,
      () => fakes.permissions.readStatus('notifications') === 'granted',
    ),
    classifiers: createScriptedClassifier(),
    purchases: createFakePurchases(),
    soundFiles: createFakeSoundFiles(),
    soundPlayer: createFakeSoundPlayer(),
    storage: createMemoryStorage(),
    views: EMPTY_VIEWS,
    webRtc: createSimulatedWebRtc(clock, mediaPort),
  } satisfies Services;
}

export type TestNetwork = ReturnType<typeof createTestNetwork>;
export type TestDevice = ReturnType<TestNetwork['addDevice']>;

export function createTestNetwork() {
  const clock = createManualClock();
  const lan = createLan(clock);
  const mediaListeners = new Set<{ address: string; listener(packet: MediaPacket): void }>();
  let deviceCount = 0;
  let isMediaBlocked = false;

  function createMediaPort(address: string): MediaPort {
    return {
      address,
      send(toAddress, packet) {
        if (isMediaBlocked || !lan.canReach(address, toAddress)) return;
        queueMicrotask(() => {
          for (const entry of mediaListeners) if (entry.address === toAddress) entry.listener(packet);
        });
      },
      subscribe(listener) {
        const entry = { address, listener };
        mediaListeners.add(entry);
        return () => void mediaListeners.delete(entry);
      },
    };
  }

  function addDevice() {
    deviceCount += 1;
    const address = `192.168.1.${10 + deviceCount}`;
    const host = lan.addHost(address);
    const services = createTestServices(clock, host.tcp, createMediaPort(address));
    return {
      address,
      host,
      services,
      /** Also removes the interface. `host.setLinkUp` drops packets without the OS noticing. */
      setWifiEnabled(isEnabled: boolean) {
        host.setLinkUp(isEnabled);
        services.localNetwork.interfaces.setValue(isEnabled ? [createWifiInterface(address)] : []);
      },
    };
  }

  return {
    clock,
    lan,
    addDevice,
    /** Drops media packets while TCP still works. */
    setMediaBlocked: (isBlocked: boolean) => void (isMediaBlocked = isBlocked),
  };
}
