import { createIdleDevices, createLiveSession } from '../../../test/support/sessions';
import { pressTalk } from './commands';
import { selectTalkStatus } from './selectors';
import { talkReleased } from './viewerSlice';

async function createTalkingSession(devices = createIdleDevices()) {
  const session = await createLiveSession({}, devices);
  session.viewer.dispatch(pressTalk());
  await session.clock.advanceTime(1_000);
  return session;
}

test('a press plays the speech on the Camera and mutes its microphone', async () => {
  const { camera, viewer } = await createTalkingSession();

  expect(camera.services.webRtc.getPlayoutVolume()).toBe(1);
  expect(camera.services.captureTap.isMicrophoneMuted()).toBe(true);
  expect(viewer.select(selectTalkStatus)).toBe('talking');
});

test('a release stops sending and unmutes the microphone', async () => {
  const { camera, viewer, clock } = await createTalkingSession();

  viewer.dispatch(talkReleased());
  await clock.advanceTime(300);

  expect(viewer.services.webRtc.isSending('audio')).toBe(false);
  expect(camera.services.captureTap.isMicrophoneMuted()).toBe(false);
});

test('a release before the microphone has opened sends nothing', async () => {
  const { viewer, clock } = await createLiveSession();

  viewer.dispatch(pressTalk());
  viewer.dispatch(talkReleased());
  await clock.advanceTime(1_000);

  expect(viewer.services.webRtc.isSending('audio')).toBe(false);
});

test('a second press reuses the peer connection', async () => {
  const { viewer, clock } = await createTalkingSession();
  viewer.dispatch(talkReleased());
  await clock.advanceTime(1_000);

  viewer.dispatch(pressTalk());
  await clock.advanceTime(500);

  expect(viewer.services.webRtc.getOpenConnections()).toHaveLength(2);
  expect(viewer.select(selectTalkStatus)).toBe('talking');
});

test('the Camera unmutes by itself when the release message is lost', async () => {
  const { camera, viewer, clock } = await createTalkingSession();

  viewer.host.setLinkUp(false);
  await clock.advanceTime(1_500);

  expect(camera.services.captureTap.isMicrophoneMuted()).toBe(false);
});

test('the talk status is connecting while its packets do not arrive', async () => {
  const { viewer, clock } = await createTalkingSession();

  viewer.services.webRtc.setCaptureFrozen('audio', true);
  await clock.advanceTime(1_000);

  expect(viewer.select(selectTalkStatus)).toBe('connecting');
});

test('talk works again after an outage', async () => {
  const { viewer, clock } = await createTalkingSession();
  viewer.host.setLinkUp(false);
  await clock.advanceTime(30_000);
  viewer.host.setLinkUp(true);
  await clock.advanceTime(2_000);

  viewer.dispatch(pressTalk());
  await clock.advanceTime(500);

  expect(viewer.select(selectTalkStatus)).toBe('talking');
});

test('a press that is never released ends after 60 s', async () => {
  const { camera, clock } = await createTalkingSession();

  await clock.advanceTime(60_000);

  expect(camera.services.captureTap.isMicrophoneMuted()).toBe(false);
});

test('leaving the app releases a press', async () => {
  const { viewer } = await createTalkingSession();

  viewer.services.background.visibility.setValue('background');

  expect(viewer.select(selectTalkStatus)).toBe('idle');
});

test('a denied microphone prompt disables talk', async () => {
  const devices = createIdleDevices();
  devices.viewer.services.permissions.setPromptAnswer('microphone', 'denied');

  const { camera, viewer } = await createTalkingSession(devices);

  expect(viewer.select(selectTalkStatus)).toBe('noPermission');
  expect(camera.services.captureTap.isMicrophoneMuted()).toBe(false);
});

test('a microphone that fails to open is reported', async () => {
  const devices = createIdleDevices();
  devices.viewer.services.webRtc.setCaptureFailing(true);

  const { viewer } = await createTalkingSession(devices);

  expect(viewer.select(selectTalkStatus)).toBe('failed');
});
