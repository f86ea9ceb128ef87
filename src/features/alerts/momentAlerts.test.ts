import { createIdleDevices, createLiveSession, type TestSession } from '../../../test/support/sessions';
import { MOMENT_TYPES, type MomentType } from '../../protocol/moment';
import { endSession } from '../session/commands';
import { momentReceived, selectMoments } from '../session/momentsSlice';
import { dimChanged, muteChanged, selectViewer } from '../session/viewerSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { selectBannerMoment } from './alertsSlice';

function receiveMoment({ viewer, clock }: TestSession, type: MomentType, id: string = type) {
  const at = new Date(clock.getWallTimeMs()).toISOString();
  viewer.dispatch(momentReceived({ id, sessionId: 'session', type, at, durationSec: 3, text: type }));
}

function startCrying({ camera, clock }: TestSession) {
  camera.services.classifiers.scheduleDetection('cry', clock.getMonotonicMs());
}

test.each(MOMENT_TYPES)('a %s Moment shows a banner, vibrates and notifies', async (type) => {
  const session = await createLiveSession();

  receiveMoment(session, type);

  expect(session.viewer.select(selectBannerMoment)?.type).toBe(type);
  expect(session.viewer.services.alertOutput.getVibrations()).toEqual(['alert']);
  expect(session.viewer.services.notifications.getShown()).toMatchObject([{ title: type }]);
});

test('only crying and loud sound play the alert sound', async () => {
  const session = await createLiveSession();

  const soundCounts = MOMENT_TYPES.map((type) => {
    receiveMoment(session, type);
    return session.viewer.services.alertOutput.getAlertSoundCount();
  });

  expect(soundCounts).toEqual([1, 2, 2, 2, 2, 2]);
});

test('alertSound off leaves vibration and notification', async () => {
  const session = await createLiveSession();
  session.viewer.dispatch(settingsChanged({ alertSound: false }));

  receiveMoment(session, 'cry');

  const { alertOutput } = session.viewer.services;
  expect([alertOutput.getAlertSoundCount(), alertOutput.getVibrations()]).toEqual([0, ['alert']]);
});

test('Mute keeps the alert sound', async () => {
  const session = await createLiveSession();
  session.viewer.dispatch(muteChanged(true));

  receiveMoment(session, 'cry');

  expect(session.viewer.services.alertOutput.getAlertSoundCount()).toBe(1);
});

test('an alert leaves Dim', async () => {
  const session = await createLiveSession();
  session.viewer.dispatch(dimChanged(true));

  receiveMoment(session, 'motion');

  expect(session.viewer.select(selectViewer).isDimmed).toBe(false);
});

test('continuous crying is one Moment that alerts again every 60 s', async () => {
  const session = await createLiveSession();

  startCrying(session);
  await session.clock.advanceTime(150_000);

  expect(session.viewer.select(selectMoments)).toMatchObject([{ type: 'cry' }]);
  expect(session.viewer.services.alertOutput.getAlertSoundCount()).toBe(3);
});

test('a Moment is stamped on the Viewer clock when the Camera clock is wrong', async () => {
  const devices = createIdleDevices();
  devices.camera.services.clock.setWallOffsetMs(5 * 3_600_000);
  const session = await createLiveSession({}, devices);
  const cryStartMs = session.clock.getWallTimeMs();

  startCrying(session);
  await session.clock.advanceTime(6_000);

  const [moment] = session.viewer.select(selectMoments);
  expect(Math.abs(Date.parse(moment?.at ?? '') - cryStartMs)).toBeLessThanOrEqual(1_500);
});

test('motion does not replace a crying banner', async () => {
  const session = await createLiveSession();
  receiveMoment(session, 'cry');

  receiveMoment(session, 'motion');
  await session.clock.advanceTime(20_000);

  expect(session.viewer.select(selectBannerMoment)?.type).toBe('cry');
});

test('a motion banner disappears after 8 s', async () => {
  const session = await createLiveSession();
  receiveMoment(session, 'motion');

  await session.clock.advanceTime(8_000);

  expect(session.viewer.select(selectBannerMoment)).toBeNull();
});

test('Moments of one type that arrive together vibrate once', async () => {
  const session = await createLiveSession();

  for (const id of ['1', '2', '3']) receiveMoment(session, 'motion', id);

  expect(session.viewer.services.alertOutput.getVibrations()).toEqual(['alert']);
});

test('Moment notifications are removed at the end of the session', async () => {
  const session = await createLiveSession();
  receiveMoment(session, 'cry');

  session.viewer.dispatch(endSession());

  expect(session.viewer.services.notifications.getShown()).toEqual([]);
});
