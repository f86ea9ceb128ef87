import { notificationCenter } from './bridges/notificationModules';

import { createAlertOutputService } from '../../src/native/alertOutput';
import { createClock } from '../../src/native/clock';
import { createNotificationService } from '../../src/native/notifications';
import { createTestNetwork, type TestNetwork } from '../support/devices';
import { createLiveSession, launchApp } from '../support/sessions';
import { installAlertOutputBridge, installMonotonicClockBridge } from './bridges/deviceModules';

/** A device whose clock, alarm and notifications are the production adapters. */
function launchWithNativeAdapters(network: TestNetwork) {
  const device = network.addDevice();
  installMonotonicClockBridge(network.clock);
  const { alarmPlayer } = installAlertOutputBridge();
  const clock = createClock();
  Object.assign(device.services, {
    clock,
    alertOutput: createAlertOutputService(clock),
    notifications: createNotificationService(),
  });
  return { app: launchApp(device), alarmPlayer };
}

async function createLockedSession() {
  const network = createTestNetwork();
  const camera = launchWithNativeAdapters(network).app;
  const { app: viewer, alarmPlayer } = launchWithNativeAdapters(network);
  const session = await createLiveSession({}, { network, clock: network.clock, camera, viewer });
  viewer.services.background.visibility.setValue('locked');
  return { ...session, alarmPlayer };
}

// As on Android after onPause: timers and animation frames never fire, while microtasks do.
// React Native implements setImmediate as a microtask.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  notificationCenter.shown.clear();
});

afterEach(() => jest.useRealTimers());

test("the heartbeat keeps the session live while React Native's timers are paused", async () => {
  const { clock, camera, viewer, alarmPlayer } = await createLockedSession();

  await clock.advanceTime(90_000);

  expect([camera, viewer].map((app) => app.store.getState().session.state)).toEqual(['live', 'live']);
  expect(alarmPlayer.soundName).toBeNull();
});

test("the alarm starts within 6 s of packet loss while React Native's timers are paused", async () => {
  const { clock, viewer, alarmPlayer } = await createLockedSession();

  viewer.host.setLinkUp(false);
  await clock.advanceTime(6_000);

  expect(alarmPlayer.soundName).toBe('alarm');
  expect([...notificationCenter.shown.values()].map(({ content }) => content.title)).toContainEqual(
    expect.stringContaining('Connection lost'),
  );
});

test("the watchdog is rescheduled every 5 s while React Native's timers are paused", async () => {
  const { clock } = await createLockedSession();
  const setRequest = jest.spyOn(notificationCenter.scheduled, 'set');

  await clock.advanceTime(20_000);

  expect(setRequest.mock.calls.map(([, { trigger }]) => trigger?.seconds)).toEqual([15, 15, 15, 15]);
});
