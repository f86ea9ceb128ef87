import { subscribeToForeground } from '../../services/background';
import type { PermissionKind } from '../../services/permissions';
import type { CleanupScope } from '../cleanupScope';
import { observeState, type AppThunk } from '../store';
import { permissionChanged, selectPermissions, type DeviceState } from './deviceSlice';
import { pairingStepChanged } from './pairingSlice';
import type { SessionContext } from './sessionContext';
import type { SessionRole } from './sessionSlice';

const PERMISSION_KINDS: PermissionKind[] = ['camera', 'microphone', 'localNetwork', 'notifications'];

export const REQUIRED_PERMISSIONS: Record<SessionRole, PermissionKind[]> = {
  camera: ['camera', 'microphone', 'localNetwork'],
  viewer: ['camera', 'localNetwork'],
};

function updatePermission(kind: PermissionKind, method: 'getStatus' | 'request'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // A failed call is shown as a denial, whose screen leads to the system settings.
    const status = await services.permissions[method](kind).catch(() => 'denied' as const);
    dispatch(permissionChanged({ kind, status }));
  };
}

/** Shows the system prompt if the OS still allows one. */
export function requestPermission(kind: PermissionKind): AppThunk<Promise<void>> {
  return updatePermission(kind, 'request');
}

function hasRequiredPermissions(statuses: DeviceState['permissions'], role: SessionRole): boolean {
  // iOS cannot determine the local network permission while there is no Wi-Fi.
  return REQUIRED_PERMISSIONS[role].every((kind) =>
    kind === 'localNetwork' ? statuses[kind] !== 'denied' : statuses[kind] === 'granted',
  );
}

/**
 * Requests the permissions of `role`, and calls `onGranted` once, as soon as all are granted. Statuses are
 * read again on each return to the foreground, so a change in the system settings takes effect at once.
 */
export async function acquirePermissions(
  { store, services }: SessionContext,
  scope: CleanupScope,
  role: SessionRole,
  onGranted: () => void,
): Promise<void> {
  function refreshStatuses(kinds: PermissionKind[]): void {
    for (const kind of kinds) void store.dispatch(updatePermission(kind, 'getStatus'));
  }

  refreshStatuses(PERMISSION_KINDS.filter((kind) => !REQUIRED_PERMISSIONS[role].includes(kind)));
  for (const kind of REQUIRED_PERMISSIONS[role]) {
    await store.dispatch(requestPermission(kind));
    if (scope.isDisposed()) return;
  }

  scope.add(subscribeToForeground(services.background.visibility, () => refreshStatuses(PERMISSION_KINDS)));
  let wasGranted = false;
  scope.add(
    observeState(store, selectPermissions, (statuses) => {
      if (wasGranted) return;
      wasGranted = hasRequiredPermissions(statuses, role);
      if (wasGranted) onGranted();
      else store.dispatch(pairingStepChanged({ step: 'permissionDenied' }));
    }),
  );
}
