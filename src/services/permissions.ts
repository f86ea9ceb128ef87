export type PermissionKind = 'camera' | 'microphone' | 'localNetwork' | 'notifications';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  /** Reads the status without showing a prompt. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt if the OS still allows one, and resolves after the user has answered. */
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openAppSettings(): void;
  openWifiSettings(): void;
}
