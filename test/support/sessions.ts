import { createStore } from '../../src/app/createStore';
import { startEffects } from '../../src/app/startEffects';
import type { RootState } from '../../src/features/rootReducer';
import {
  openCameraSetup,
  openViewerScan,
  scanCode,
  startMonitoring,
} from '../../src/features/session/commands';
import { detectorsChanged } from '../../src/features/session/sessionSlice';
import type { AppDispatch } from '../../src/features/store';
import type { Detectors } from '../../src/protocol/moment';
import { createTestNetwork, type TestDevice, type TestNetwork } from './devices';

export const NO_DETECTORS: Detectors = { cry: false, motion: false, person: false, empty: false, pet: false };

export type TestApp = ReturnType<typeof launchApp>;

/** The production store and effects on `device`, without screens. */
export function launchApp(device: TestDevice) {
  const store = createStore(device.services);
  const dispose = startEffects(store, device.services);
  return {
    ...device,
    store,
    dispose,
    dispatch: store.dispatch,
    select: <Value>(selectValue: (state: RootState) => Value) => selectValue(store.getState()),
  };
}

/** The text of the QR code that the Camera shows now. */
export function readPairingCode({ dispatch }: { dispatch: AppDispatch }): string {
  const code = dispatch((_dispatch, _getState, { controllers }) => controllers.pairingCode.getValue());
  if (code === null) throw new Error('The Camera shows no pairing code');
  return code;
}

export interface TestSession {
  network: TestNetwork;
  clock: TestNetwork['clock'];
  camera: TestApp;
  viewer: TestApp;
}

/** Two launched apps on Home. */
export function createIdleDevices(): TestSession {
  const network = createTestNetwork();
  const camera = launchApp(network.addDevice());
  const viewer = launchApp(network.addDevice());
  return { network, clock: network.clock, camera, viewer };
}

/** The Camera shows its code and the Viewer its scanner. */
export async function createWaitingSession(session = createIdleDevices()): Promise<TestSession> {
  session.camera.dispatch(openCameraSetup());
  session.viewer.dispatch(openViewerScan());
  await session.clock.advanceTime(0);
  return session;
}

/** The Viewer is on Ready, with fresh media. */
export async function createPairedSession(devices = createIdleDevices()): Promise<TestSession> {
  const session = await createWaitingSession(devices);
  session.viewer.dispatch(scanCode(readPairingCode(session.camera)));
  await session.clock.advanceTime(1_000);
  return session;
}

/** Monitoring has run for 3 s. */
export async function createLiveSession(
  detectors: Partial<Detectors> = {},
  devices = createIdleDevices(),
): Promise<TestSession> {
  const session = await createPairedSession(devices);
  session.viewer.dispatch(detectorsChanged(detectors));
  session.viewer.dispatch(startMonitoring());
  await session.clock.advanceTime(3_000);
  return session;
}

/** Drops every packet of the Viewer for `durationMs`. */
export async function simulateOutage({ viewer, clock }: TestSession, durationMs: number) {
  viewer.host.setLinkUp(false);
  await clock.advanceTime(durationMs);
  viewer.host.setLinkUp(true);
}

/** Makes the Camera's classifier report 6 s of crying after `delayMs`. */
export function scheduleCry({ camera, clock }: TestSession, delayMs: number) {
  camera.services.classifiers.scheduleDetection('cry', clock.getMonotonicMs() + delayMs, 6_000);
}
