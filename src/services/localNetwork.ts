import type { ObservableValue } from './observable';

export type InterfaceKind = 'wifi' | 'hotspot' | 'cellular' | 'vpn' | 'other';

/** One address of an active network interface. */
export interface NetworkInterface {
  name: string;
  kind: InterfaceKind;
  /** Dotted IPv4 address, or null when the interface has only IPv6 addresses. */
  address: string | null;
  prefixLength: number;
  /** The SSID, when the OS provides it without a location prompt. */
  networkName: string | null;
}

export interface LocalNetworkService {
  interfaces: ObservableValue<NetworkInterface[]>;
  /**
   * Routes new sockets over Wi-Fi even when it has no internet access, and follows Wi-Fi across
   * reconnections until called with false. Has no effect on iOS.
   */
  setWifiBinding(isBound: boolean): void;
}
