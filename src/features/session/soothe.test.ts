import { createIdleDevices, createLiveSession, type TestSession } from '../../../test/support/sessions';
import type { SootheRequest } from '../../protocol/controlMessage';
import { unlockGranted } from '../entitlement/entitlementSlice';
import { playTrack } from '../sounds/playbackCommands';
import { selectCameraStatus } from './cameraStatusSlice';
import { endSession, pressTalk, requestSoothe } from './commands';
import { selectLiveStatus, selectSootheTracks } from './selectors';

async function sendSoothe({ viewer, clock }: TestSession, changes: Partial<SootheRequest> = {}) {
  viewer.dispatch(requestSoothe({ trackId: 'rain', visual: 'stars', play: true, volume: 1, ...changes }));
  await clock.advanceTime(3_000);
}

async function createSoothingSession() {
  const session = await createLiveSession();
  await sendSoothe(session);
  return session;
}

test('the Viewer shows the real playback state of the Camera', async () => {
  const { camera, viewer, clock } = await createSoothingSession();
  const playbackBeforePause = viewer.select(selectCameraStatus).playback;

  camera.services.soundPlayer.status.setValue('paused');
  await clock.advanceTime(0);

  expect(playbackBeforePause).toMatchObject({ trackId: 'rain', isPlaying: true, visual: 'stars' });
  expect(viewer.select(selectCameraStatus).playback.isPlaying).toBe(false);
});

test('a night light can be shown without a track', async () => {
  const session = await createLiveSession();

  await sendSoothe(session, { trackId: null, visual: 'nightLight' });

  expect(session.camera.select(selectCameraStatus).playback).toMatchObject({
    visual: 'nightLight',
    isPlaying: false,
  });
});

test('playing and stopping changes neither the audio mode nor the stream', async () => {
  const session = await createLiveSession();
  const setMode = jest.spyOn(session.camera.services.audioSession, 'setMode');

  await sendSoothe(session);
  await sendSoothe(session, { play: false });

  expect(setMode).not.toHaveBeenCalled();
  expect(session.viewer.select(selectLiveStatus)).toBe('live');
});

test('without an unlock only the five free tracks are listed', async () => {
  const { viewer } = await createLiveSession();

  expect(viewer.select(selectSootheTracks)).toHaveLength(5);
});

test('without an unlock a locked track is refused', async () => {
  const session = await createLiveSession();

  await sendSoothe(session, { trackId: 'forest' });

  expect(session.viewer.select(selectCameraStatus).playback).toMatchObject({
    isPlaying: false,
    hasFailed: true,
  });
});

test.each(['camera', 'viewer'] as const)('an unlocked %s unlocks the bundled tracks', async (role) => {
  const devices = createIdleDevices();
  devices[role].dispatch(unlockGranted());
  const session = await createLiveSession({}, devices);

  await sendSoothe(session, { trackId: 'forest' });

  expect(session.viewer.select(selectSootheTracks)).toHaveLength(20);
  expect(session.camera.services.soundPlayer.getPlayingSource()).toMatchObject({ trackId: 'forest' });
});

test('talk ducks the track', async () => {
  const { camera, viewer, clock } = await createSoothingSession();

  viewer.dispatch(pressTalk());
  await clock.advanceTime(1_000);

  expect(camera.services.soundPlayer.getGain()).toBeLessThan(0.3);
});

test('the track continues through an outage', async () => {
  const { camera, viewer, clock } = await createSoothingSession();

  viewer.host.setLinkUp(false);
  await clock.advanceTime(50_000);

  expect(camera.services.soundPlayer.getPlayingSource()).toMatchObject({ trackId: 'rain' });
});

test('the track fades out at the end of the session', async () => {
  const { camera, viewer, clock } = await createSoothingSession();
  const { soundPlayer } = camera.services;

  viewer.dispatch(endSession());
  await clock.advanceTime(1_500);
  const midFade = {
    isPlaying: soundPlayer.getPlayingSource() !== null,
    isQuieter: soundPlayer.getGain() < 1,
  };
  await clock.advanceTime(2_000);

  expect(midFade).toEqual({ isPlaying: true, isQuieter: true });
  expect(soundPlayer.getPlayingSource()).toBeNull();
});

describe('a sleep sound that played before pairing', () => {
  async function createSessionAfterSleepSound(role: 'camera' | 'viewer') {
    const devices = createIdleDevices();
    devices[role].dispatch(playTrack({ trackId: 'ocean', isUnlocked: false }));
    return createLiveSession({}, devices);
  }

  test('continues on the Camera', async () => {
    const { viewer } = await createSessionAfterSleepSound('camera');

    expect(viewer.select(selectCameraStatus).playback).toMatchObject({ trackId: 'ocean', isPlaying: true });
  });

  test('stops on the Viewer', async () => {
    const { viewer } = await createSessionAfterSleepSound('viewer');

    expect(viewer.services.soundPlayer.getPlayingSource()).toBeNull();
  });
});
