import { Platform } from 'react-native';

import { requireLocalNetworkModule, type InterfaceAddress } from '../../modules/local-network';
import type { LocalNetworkService, NetworkInterface } from '../services/localNetwork';
import { createObservableValue, type Unsubscribe } from '../services/observable';

/** An interface has such an address even when it has joined no network. */
const IPV6_LINK_LOCAL_PATTERN = /^fe[89ab].:/i;

/** Returns one entry per IPv4 address, and one without an address per interface that has only IPv6. */
function listInterfaces(addresses: InterfaceAddress[]): NetworkInterface[] {
  const interfaces: NetworkInterface[] = addresses.filter(({ address }) => !address.includes(':'));
  for (const entry of addresses) {
    const isListed = interfaces.some(({ name }) => name === entry.name);
    if (isListed || IPV6_LINK_LOCAL_PATTERN.test(entry.address)) continue;
    interfaces.push({ ...entry, address: null, prefixLength: 0 });
  }
  return interfaces;
}

function isActiveHotspot({ kind, address }: NetworkInterface): boolean {
  return kind === 'hotspot' && address !== null;
}

export function isHostingHotspot(): boolean {
  return listInterfaces(requireLocalNetworkModule().getAddresses()).some(isActiveHotspot);
}

export function createLocalNetworkService(): LocalNetworkService {
  const nativeModule = requireLocalNetworkModule();
  const interfaces = createObservableValue<NetworkInterface[]>([]);
  const subscriptions = new Set<Unsubscribe>();
  let nativeSubscription: { remove(): void } | null = null;
  let isBindingRequested = false;

  function refreshInterfaces(): void {
    const nextInterfaces = listInterfaces(nativeModule.getAddresses());
    // Rejoining Wi-Fi invalidates the binding. It is renewed before any subscriber can open a socket.
    // A process that is bound to Wi-Fi cannot reach the clients of its own hotspot.
    if (isBindingRequested) nativeModule.setWifiBinding(!nextInterfaces.some(isActiveHotspot));
    if (JSON.stringify(nextInterfaces) !== JSON.stringify(interfaces.getValue())) {
      interfaces.setValue(nextInterfaces);
    }
  }

  /** Native monitoring polls, so it runs only while a subscriber or the binding needs it. */
  function updateMonitoring(): void {
    if (subscriptions.size > 0 || isBindingRequested) {
      nativeSubscription ??= nativeModule.addListener('onAddressesChange', refreshInterfaces);
    } else {
      nativeSubscription?.remove();
      nativeSubscription = null;
    }
  }

  return {
    interfaces: {
      getValue() {
        if (nativeSubscription === null) refreshInterfaces();
        return interfaces.getValue();
      },
      subscribe(listener) {
        if (nativeSubscription === null) refreshInterfaces();
        const unsubscribe = interfaces.subscribe(listener);
        subscriptions.add(unsubscribe);
        updateMonitoring();
        return () => {
          unsubscribe();
          subscriptions.delete(unsubscribe);
          updateMonitoring();
        };
      },
    },
    setWifiBinding(isBound) {
      if (Platform.OS !== 'android') return;
      isBindingRequested = isBound;
      updateMonitoring();
      if (isBound) refreshInterfaces();
      else nativeModule.setWifiBinding(false);
    },
  };
}
