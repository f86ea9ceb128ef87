import { AppState, Platform } from 'react-native';

import { requireLocalNetworkModule } from '../../modules/local-network';
import type { PermissionStatus } from '../services/permissions';

/** Long enough for the system prompt to appear and make the app inactive. */
const PROBE_TIMEOUT_MS = 1_500;

/** Returns another host in this phone's subnet. Only such an address needs the permission. */
function selectProbeHost(): string | null {
  const localEntry = requireLocalNetworkModule()
    .getAddresses()
    .find(({ kind, address }) => (kind === 'wifi' || kind === 'hotspot') && !address.includes(':'));
  if (localEntry === undefined) return null;

  // Changing only the last two bits stays inside any subnet, and 01 and 10 are never its reserved addresses.
  return localEntry.address.replace(/\d+$/, (lastOctet) => {
    const lowBits = Number(lastOctet) % 4;
    return String(Number(lastOctet) - lowBits + (lowBits === 1 ? 2 : 1));
  });
}

function waitUntilAppIsActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** On iOS, `undetermined` until this launch's first request, because reading the status shows the prompt. */
export async function getLocalNetworkPermission(): Promise<PermissionStatus> {
  if (Platform.OS === 'ios' && !requireLocalNetworkModule().hasProbedAccess()) return 'undetermined';
  return requestLocalNetworkPermission();
}

/** On iOS, `undetermined` when the phone has no local network to test the permission on. */
export async function requestLocalNetworkPermission(): Promise<PermissionStatus> {
  if (Platform.OS !== 'ios') return 'granted';
  const host = selectProbeHost();
  if (host === null) return 'undetermined';

  const status = await requireLocalNetworkModule().probeAccess(host, PROBE_TIMEOUT_MS);
  // iOS also denies access while its prompt is showing, during which the app is inactive.
  if (status === 'granted' || AppState.currentState === 'active') return status;
  await waitUntilAppIsActive();
  return requestLocalNetworkPermission();
}
