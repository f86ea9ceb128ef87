import type { PermissionKind, PermissionStatus } from '../../src/services/permissions';
import type { PhoneDriver } from '../../test/e2e/support/phoneDriver';
import type { PreviewDriver } from '../../test/e2e/support/previewDriver';

/** The wall time at which every scenario starts. */
export const START_TIME_MS = Date.parse('2027-01-10T20:12:00Z');

export async function tapButtons(phone: PhoneDriver, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await phone.tapButton(label);
}

export function selectOption({ screen }: PhoneDriver, name: string): Promise<void> {
  return screen.getByRole('radio', { name }).click();
}

export function setPermission({ handle }: PhoneDriver, kind: PermissionKind, status: PermissionStatus) {
  return handle.evaluate(({ services }, args) => services.permissions.setStatus(args.kind, args.status), {
    kind,
    status,
  });
}

/** Makes the next request for the camera permission stay unanswered. */
export function keepCameraPromptOpen({ handle }: PhoneDriver): Promise<void> {
  return handle.evaluate(({ services }) =>
    services.permissions.setPromptAnswer('camera', new Promise(() => {})),
  );
}

/** Leaves the app and returns to it, as a visit to the system settings does. */
export function reenterApp({ handle }: PhoneDriver): Promise<void> {
  return handle.evaluate(({ services }) => {
    services.background.visibility.setValue('background');
    services.background.visibility.setValue('foreground');
  });
}

export function setWifiConnected({ handle }: PhoneDriver, isConnected: boolean): Promise<void> {
  return handle.evaluate((phone, value) => phone.setWifiConnected(value), isConnected);
}

/** Keeps a short-lived state from ending before it is seen. Its capture resumes the clock. */
export function pauseClock({ handle }: PreviewDriver): Promise<void> {
  return handle.evaluate(({ clock }) => clock.setPaused(true));
}

export function setVideoFrozen({ handle }: PreviewDriver, isFrozen: boolean): Promise<void> {
  return handle.evaluate(({ scene }, value) => scene.isVideoFrozen.setValue(value), isFrozen);
}

/** Goes from Welcome to Viewer Live with the image detectors off, so that no banner appears by itself. */
export async function startQuietSession(preview: PreviewDriver): Promise<void> {
  await preview.startTrials();
  await preview.pairPhones();
  for (const name of ['Motion', 'People', 'Empty frame']) {
    await preview.viewer.screen.getByRole('switch', { name }).click();
  }
  await preview.startMonitoring();
}
