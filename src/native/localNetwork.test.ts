import { Platform } from 'react-native';

import {
  createInterfaceAddress,
  installLocalNetworkBridge,
} from '../../test/native/bridges/mediaModuleBridges';
import { createLocalNetworkService } from './localNetwork';

const WIFI = createInterfaceAddress();
const HOTSPOT = createInterfaceAddress({ name: 'ap0', kind: 'hotspot', address: '192.168.43.1' });

function createFixture(addresses = [WIFI]) {
  const bridge = installLocalNetworkBridge(addresses);
  return { bridge, ...createLocalNetworkService() };
}

test('lists only the IPv4 address of a dual-stack interface', () => {
  const { interfaces } = createFixture([createInterfaceAddress({ address: '2001:db8::1' }), WIFI]);

  expect(interfaces.getValue()).toEqual([WIFI]);
});

test('lists an IPv6-only interface once, without an address', () => {
  const addresses = ['2001:db8::1', '2001:db8::2'].map((address) => createInterfaceAddress({ address }));

  expect(createFixture(addresses).interfaces.getValue()).toMatchObject([{ kind: 'wifi', address: null }]);
});

test('omits an interface that has only a link-local IPv6 address', () => {
  const { interfaces } = createFixture([createInterfaceAddress({ address: 'fe80::1%en0' })]);

  expect(interfaces.getValue()).toEqual([]);
});

test('returns the current interfaces without a subscriber', () => {
  const { bridge, interfaces } = createFixture();
  interfaces.getValue();

  bridge.setAddresses([HOTSPOT]);

  expect(interfaces.getValue()).toEqual([HOTSPOT]);
});

test('notifies a subscriber only of a change in the list', () => {
  const { bridge, interfaces } = createFixture();
  const listener = jest.fn();
  interfaces.subscribe(listener);

  bridge.setAddresses([WIFI, createInterfaceAddress({ address: '2001:db8::1' })]);
  bridge.setAddresses([HOTSPOT]);

  expect(listener.mock.calls).toEqual([[[HOTSPOT]]]);
});

test('stops native monitoring after the last subscriber', () => {
  const { bridge, interfaces } = createFixture();
  interfaces.subscribe(() => {})();
  bridge.getAddresses.mockClear();

  bridge.setAddresses([]);

  expect(bridge.getAddresses).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('binds to Wi-Fi until the binding is cleared', () => {
    const { bridge, setWifiBinding } = createFixture();

    setWifiBinding(true);
    setWifiBinding(false);
    bridge.setAddresses([]);

    expect(bridge.setWifiBinding.mock.calls).toEqual([[true], [false]]);
  });

  test('renews the binding before it notifies a subscriber', () => {
    const { bridge, interfaces, setWifiBinding } = createFixture([]);
    setWifiBinding(true);
    bridge.setWifiBinding.mockClear();
    let bindingCount = 0;
    interfaces.subscribe(() => (bindingCount = bridge.setWifiBinding.mock.calls.length));

    bridge.setAddresses([WIFI]);

    expect(bindingCount).toBe(1);
  });

  test('clears the binding while the phone hosts a hotspot', () => {
    const { bridge, setWifiBinding } = createFixture();
    setWifiBinding(true);

    bridge.setAddresses([WIFI, HOTSPOT]);

    expect(bridge.setWifiBinding).toHaveBeenLastCalledWith(false);
  });
} else {
  test('never calls the Android-only binding', () => {
    const { bridge, setWifiBinding } = createFixture();

    setWifiBinding(true);

    expect(bridge.setWifiBinding).not.toHaveBeenCalled();
  });
}
