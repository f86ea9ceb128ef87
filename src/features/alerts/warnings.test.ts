import { createIdleDevices, createLiveSession, type TestSession } from '../../../test/support/sessions';
import { warningDismissed } from './alertsSlice';
import { selectVisibleWarning } from './warnings';

async function setCameraBattery({ camera, clock }: TestSession, level: number, isCharging = false) {
  camera.services.power.setBatteryState({ level, isCharging });
  await clock.advanceTime(5_000);
}

function listNotificationTitles({ viewer }: TestSession) {
  return viewer.services.notifications.getDeliveries().map(({ title }) => title);
}

describe('the Camera battery', () => {
  test('is announced once below 15% and again at 5%', async () => {
    const session = await createLiveSession();

    for (const level of [Math.fround(0.15), 0.14, 0.1, 0.06, Math.fround(0.05), 0.04]) {
      await setCameraBattery(session, level);
    }

    expect(listNotificationTitles(session)).toEqual(['Camera battery is at 14%', 'Camera battery is at 5%']);
  });

  test('is not announced while charging', async () => {
    const session = await createLiveSession();

    await setCameraBattery(session, 0.04, true);

    expect(listNotificationTitles(session)).toEqual([]);
  });

  test('is shown again after a dismissal once the condition recurs', async () => {
    const session = await createLiveSession();
    await setCameraBattery(session, 0.14);
    session.viewer.dispatch(warningDismissed('cameraBatteryLow'));
    const warningAfterDismissal = session.viewer.select(selectVisibleWarning);

    await setCameraBattery(session, 0.14, true);
    await setCameraBattery(session, 0.13);

    expect(warningAfterDismissal).toBeNull();
    expect(session.viewer.select(selectVisibleWarning)?.title).toBe('Camera battery is at 13%');
  });
});

describe('a high thermal state on the Camera', () => {
  async function createHotSession() {
    const session = await createLiveSession();
    session.camera.services.power.setThermalState('high');
    await session.clock.advanceTime(5_000);
    return session;
  }

  test('is announced', async () => {
    expect(listNotificationTitles(await createHotSession())).toEqual(['The Camera is getting hot']);
  });

  test('lowers the capture and encoder frame rates', async () => {
    const { webRtc } = (await createHotSession()).camera.services;

    const [, videoTransceiver] = webRtc.getOpenConnections()[0]?.getTransceivers() ?? [];
    expect(webRtc.getVideoConstraints()?.frameRate).toBe(8);
    expect(videoTransceiver?.encoding.maxFramerate).toBe(8);
  });
});

test('a further unavailable detector is shown after the first warning was dismissed', async () => {
  const devices = createIdleDevices();
  devices.camera.services.classifiers.setFault('image', 'loadError');
  const { camera, viewer, clock } = await createLiveSession({}, devices);
  viewer.dispatch(warningDismissed(viewer.select(selectVisibleWarning)!.id));

  camera.services.captureTap.setFrameSource(() => null);
  await clock.advanceTime(20_000);

  expect(viewer.select(selectVisibleWarning)?.body).toMatch(/^Motion, People, Empty frame\./);
});

test('a low Viewer battery is announced', async () => {
  const session = await createLiveSession();

  session.viewer.services.power.setBatteryState({ level: 0.1 });
  await session.clock.advanceTime(5_000);

  expect(listNotificationTitles(session)).toEqual(['This phone’s battery is at 10%']);
});

test('a volume below 20% is a vibrating warning', async () => {
  const { viewer, clock } = await createLiveSession();

  viewer.services.audioSession.setOutput({ volume: 0.19 });
  await clock.advanceTime(1_000);

  expect(viewer.select(selectVisibleWarning)?.title).toBe('Volume is low');
  expect(viewer.services.alertOutput.getVibrations()).toEqual(['warning']);
});

test('each audio route change is a vibrating warning', async () => {
  const session = await createLiveSession();

  for (const route of ['bluetooth', 'speaker'] as const) {
    session.viewer.services.audioSession.setOutput({ route });
    await session.clock.advanceTime(1_000);
  }

  expect(listNotificationTitles(session)).toEqual(['Sound moved to Bluetooth', 'Sound moved to speaker']);
  expect(session.viewer.services.alertOutput.getVibrations()).toEqual(['warning', 'warning']);
});

test('headphones that were connected before Start are no warning', async () => {
  const devices = createIdleDevices();
  devices.viewer.services.audioSession.setOutput({ route: 'headphones' });

  const session = await createLiveSession({}, devices);

  expect(listNotificationTitles(session)).toEqual([]);
});

test('a refused background service is announced', async () => {
  const devices = createIdleDevices();
  devices.viewer.services.background.setActivityRefused(true);

  const session = await createLiveSession({}, devices);

  expect(listNotificationTitles(session)).toEqual(['Keep this screen open']);
});
