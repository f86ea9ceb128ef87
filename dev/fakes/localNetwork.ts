import type { LocalNetworkService, NetworkInterface } from '../../src/services/localNetwork';
import { createObservableValue, type MutableObservableValue } from '../../src/services/observable';

interface FakeLocalNetwork extends LocalNetworkService {
  /** Empty at first. */
  interfaces: MutableObservableValue<NetworkInterface[]>;
  isWifiBound(): boolean;
}

export function createWifiInterface(address: string): NetworkInterface {
  return { name: 'wlan0', kind: 'wifi', address, prefixLength: 24, networkName: 'Home Wi-Fi' };
}

export function createFakeLocalNetwork(): FakeLocalNetwork {
  let isWifiBound = false;

  return {
    interfaces: createObservableValue<NetworkInterface[]>([]),
    setWifiBinding(isBound) {
      isWifiBound = isBound;
    },
    isWifiBound: () => isWifiBound,
  };
}
