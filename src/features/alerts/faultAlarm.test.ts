import { createLiveSession, createPairedSession, NO_DETECTORS } from '../../../test/support/sessions';
import { dimChanged, muteChanged, selectViewer } from '../session/viewerSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { alarmTestChanged } from './alertsSlice';
import { silenceAlarm } from './commands';
import { selectFaults } from './faults';

const MINUTE_MS = 60_000;

async function createAlarmingSession(session?: Awaited<ReturnType<typeof createLiveSession>>) {
  session ??= await createLiveSession(NO_DETECTORS);
  session.camera.services.webRtc.setCaptureFrozen('audio', true);
  await session.clock.advanceTime(7_000);
  return { ...session, ...session.viewer.services, clock: session.clock };
}

test('repeats sound, vibration and notification while the fault lasts', async () => {
  const { alertOutput, notifications, clock } = await createAlarmingSession();

  await clock.advanceTime(MINUTE_MS);

  expect(alertOutput.isAlarmPlaying()).toBe(true);
  expect(alertOutput.getVibrations()).toEqual(Array(21).fill('alarm'));
  expect(notifications.getDeliveries().map(({ title }) => title)).toEqual(Array(3).fill('No sound'));
});

test('ignores alertSound and Mute', async () => {
  const session = await createLiveSession();
  session.viewer.dispatch(settingsChanged({ alertSound: false }));
  session.viewer.dispatch(muteChanged(true));

  const { alertOutput } = await createAlarmingSession(session);

  expect(alertOutput.isAlarmPlaying()).toBe(true);
});

test('leaves Dim', async () => {
  const session = await createLiveSession();
  session.viewer.dispatch(dimChanged(true));

  const { viewer } = await createAlarmingSession(session);

  expect(viewer.select(selectViewer).isDimmed).toBe(false);
});

test('stops and removes its notification when the fault is resolved', async () => {
  const { camera, alertOutput, notifications, clock } = await createAlarmingSession();

  camera.services.webRtc.setCaptureFrozen('audio', false);
  await clock.advanceTime(500);

  expect([alertOutput.isAlarmPlaying(), notifications.getShown()]).toEqual([false, []]);
});

describe('silence', () => {
  test('stops the alarm and keeps the fault visible', async () => {
    const { viewer, alertOutput } = await createAlarmingSession();

    viewer.dispatch(silenceAlarm());

    expect(alertOutput.isAlarmPlaying()).toBe(false);
    expect(viewer.select(selectFaults)).toHaveLength(1);
  });

  test('does not cover a different fault', async () => {
    const { camera, viewer, alertOutput, clock } = await createAlarmingSession();
    viewer.dispatch(silenceAlarm());

    camera.services.webRtc.setCaptureFrozen('video', true);
    await clock.advanceTime(11_000);

    expect(alertOutput.isAlarmPlaying()).toBe(true);
  });

  test('does not cover a new occurrence of the same fault', async () => {
    const session = await createAlarmingSession();
    session.viewer.dispatch(silenceAlarm());
    session.camera.services.webRtc.setCaptureFrozen('audio', false);
    await session.clock.advanceTime(1_000);

    const { alertOutput } = await createAlarmingSession(session);

    expect(alertOutput.isAlarmPlaying()).toBe(true);
  });

  test('does not cover the end that follows an outage', async () => {
    const { viewer, clock } = await createLiveSession();
    viewer.host.setLinkUp(false);
    await clock.advanceTime(10_000);
    viewer.dispatch(silenceAlarm());

    await clock.advanceTime(MINUTE_MS);

    expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
  });

  test('ends after 5 minutes if the fault is unresolved', async () => {
    const { viewer, alertOutput, clock } = await createAlarmingSession();
    viewer.dispatch(silenceAlarm());

    await clock.advanceTime(5 * MINUTE_MS - 1);
    const wasPlayingEarly = alertOutput.isAlarmPlaying();
    await clock.advanceTime(1);

    expect([wasPlayingEarly, alertOutput.isAlarmPlaying()]).toEqual([false, true]);
  });
});

test('the alarm test plays the alarm and stops by itself', async () => {
  const { viewer, clock } = await createPairedSession();

  viewer.dispatch(alarmTestChanged(true));
  const wasPlaying = viewer.services.alertOutput.isAlarmPlaying();
  await clock.advanceTime(3_000);

  expect([wasPlaying, viewer.services.alertOutput.isAlarmPlaying()]).toEqual([true, false]);
});

describe('the watchdog notification', () => {
  test('is never delivered while the app runs', async () => {
    const { viewer, clock } = await createLiveSession(NO_DETECTORS);

    await clock.advanceTime(MINUTE_MS);

    expect(viewer.services.notifications.getDeliveries()).toEqual([]);
  });

  test('is delivered with the alarm sound within 15 s of a suspension', async () => {
    const { viewer, clock } = await createLiveSession(NO_DETECTORS);

    viewer.services.clock.setSuspended(true);
    await clock.advanceTime(15_000);

    expect(viewer.services.notifications.getShown()).toMatchObject([
      { title: 'Monitoring stopped', channel: 'alarm' },
    ]);
  });

  test('is not delivered when a call causes the suspension', async () => {
    const { viewer, clock } = await createLiveSession(NO_DETECTORS);
    viewer.services.audioSession.isInterrupted.setValue(true);

    viewer.services.clock.setSuspended(true);
    await clock.advanceTime(MINUTE_MS);

    expect(viewer.services.notifications.getShown()).toMatchObject([{ title: 'Monitoring paused' }]);
  });
});
