import { AppState, Platform } from 'react-native';

import { emitAppStateChange } from '../../test/native/bridges/appState';
import {
  createInterfaceAddress,
  installLocalNetworkBridge,
} from '../../test/native/bridges/mediaModuleBridges';
import { flushPromises } from '../../test/native/flushPromises';
import { getLocalNetworkPermission, requestLocalNetworkPermission } from './localNetworkPermission';

beforeEach(() => {
  AppState.currentState = 'active';
});

if (Platform.OS === 'android') {
  test('is granted without a probe', async () => {
    const bridge = installLocalNetworkBridge();

    expect(await getLocalNetworkPermission()).toBe('granted');
    expect(bridge.probeAccess).not.toHaveBeenCalled();
  });
} else {
  test('shows no prompt when the status is read before any request', async () => {
    const bridge = installLocalNetworkBridge();

    expect(await getLocalNetworkPermission()).toBe('undetermined');
    expect(bridge.probeAccess).not.toHaveBeenCalled();
  });

  test('reads a status that changed in Settings after a request', async () => {
    const bridge = installLocalNetworkBridge();
    bridge.probeAccess.mockResolvedValueOnce('denied');

    const statuses = [await requestLocalNetworkPermission(), await getLocalNetworkPermission()];

    expect(statuses).toEqual(['denied', 'granted']);
  });

  test("waits for the user's answer while the prompt is showing", async () => {
    const bridge = installLocalNetworkBridge();
    bridge.probeAccess.mockResolvedValueOnce('denied');
    AppState.currentState = 'inactive';

    const status = requestLocalNetworkPermission();
    await flushPromises();
    AppState.currentState = 'active';
    emitAppStateChange('active');

    expect(await status).toBe('granted');
  });

  test('is undetermined without a local network', async () => {
    installLocalNetworkBridge([createInterfaceAddress({ kind: 'cellular', address: '10.64.0.3' })]);

    expect(await requestLocalNetworkPermission()).toBe('undetermined');
  });

  test.each([
    ['172.20.10.1', '172.20.10.2'],
    ['172.20.10.14', '172.20.10.13'],
    ['192.168.1.254', '192.168.1.253'],
    ['10.0.0.20', '10.0.0.21'],
  ])('from %s probes the on-link host %s', async (address, expectedHost) => {
    const bridge = installLocalNetworkBridge([createInterfaceAddress({ address })]);

    await requestLocalNetworkPermission();

    expect(bridge.probeAccess.mock.calls[0]?.[0]).toBe(expectedHost);
  });
}
