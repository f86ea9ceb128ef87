import { createLoopSource, generateNoise } from '../../../dev/fakes/captureSources';
import { createLiveSession, createPairedSession, NO_DETECTORS } from '../../../test/support/sessions';
import { selectFaults } from '../alerts/faults';
import { settingsChanged } from '../settings/settingsSlice';
import { selectCameraStatus } from './cameraStatusSlice';
import { endSession, flipCamera, startMonitoring } from './commands';
import { selectLiveStatus } from './selectors';
import { selectQuietSinceMs, selectSoundHistory } from './soundLevelSlice';
import { dimChanged, muteChanged } from './viewerSlice';

test('Start is live at once, because the media connected on Ready', async () => {
  const { viewer } = await createPairedSession();

  viewer.dispatch(startMonitoring());

  expect(viewer.select(selectLiveStatus)).toBe('live');
});

test('Start fades the audio in over 2 s', async () => {
  const { viewer, clock } = await createPairedSession();

  viewer.dispatch(startMonitoring());
  const initialVolume = viewer.services.webRtc.getPlayoutVolume();
  await clock.advanceTime(2_000);

  expect([initialVolume, viewer.services.webRtc.getPlayoutVolume()]).toEqual([0.1, 1]);
});

test('Mute sets the stream volume to 0', async () => {
  const { viewer } = await createLiveSession();

  viewer.dispatch(muteChanged(true));

  expect(viewer.services.webRtc.getPlayoutVolume()).toBe(0);
});

describe('a locked Viewer', () => {
  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with lockedAudio %s plays at volume %d and keeps receiving audio',
    async (lockedAudio, expectedVolume) => {
      const { viewer, clock } = await createLiveSession();
      viewer.dispatch(settingsChanged({ lockedAudio }));

      viewer.services.background.visibility.setValue('locked');
      await clock.advanceTime(30_000);

      expect(viewer.services.webRtc.getPlayoutVolume()).toBe(expectedVolume);
      expect(viewer.select(selectLiveStatus)).toBe('listening');
    },
  );

  test('receives no video, which is no fault', async () => {
    const { camera, viewer, clock } = await createLiveSession();

    viewer.services.background.visibility.setValue('locked');
    await clock.advanceTime(30_000);

    expect(camera.services.webRtc.isSending('video')).toBe(false);
    expect(viewer.select(selectFaults)).toEqual([]);
  });

  test('shows resumingVideo after unlocking until a new frame arrives', async () => {
    const { viewer, clock } = await createLiveSession();
    viewer.services.background.visibility.setValue('locked');
    await clock.advanceTime(30_000);

    viewer.services.background.visibility.setValue('foreground');
    const statusBeforeFrame = viewer.select(selectLiveStatus);
    await clock.advanceTime(300);

    expect([statusBeforeFrame, viewer.select(selectLiveStatus)]).toEqual(['resumingVideo', 'live']);
  });

  test('receives video again when the request to resume it was made during an outage', async () => {
    const { viewer, clock } = await createLiveSession();
    viewer.services.background.visibility.setValue('locked');
    await clock.advanceTime(5_000);
    viewer.host.setLinkUp(false);
    await clock.advanceTime(10_000);
    viewer.services.background.visibility.setValue('foreground');

    viewer.host.setLinkUp(true);
    await clock.advanceTime(2_000);

    expect(viewer.select(selectLiveStatus)).toBe('live');
  });
});

test('picture-in-picture keeps video enabled in the background', async () => {
  const { viewer, clock } = await createLiveSession();

  viewer.services.background.visibility.setValue('background');
  await clock.advanceTime(300);
  viewer.services.pictureInPicture.start();
  await clock.advanceTime(10_000);

  expect(viewer.select(selectLiveStatus)).toBe('live');
});

test('leaving the app may open picture-in-picture only between Start and the end', async () => {
  const { viewer } = await createPairedSession();
  const { isEnabled } = viewer.services.pictureInPicture;
  const wasEnabledOnReady = isEnabled();

  viewer.dispatch(startMonitoring());
  const wasEnabledAfterStart = isEnabled();
  viewer.dispatch(endSession());

  expect([wasEnabledOnReady, wasEnabledAfterStart, isEnabled()]).toEqual([false, true, false]);
});

test('Dim stops the video', async () => {
  const { camera, viewer, clock } = await createLiveSession();

  viewer.dispatch(dimChanged(true));
  await clock.advanceTime(2_000);

  expect([camera.services.webRtc.isSending('video'), viewer.select(selectLiveStatus)]).toEqual([
    false,
    'listening',
  ]);
});

test('the Viewer flips the Camera', async () => {
  const { camera, viewer, clock } = await createLiveSession();

  viewer.dispatch(flipCamera());
  await clock.advanceTime(0);

  expect(camera.services.webRtc.getVideoConstraints()?.facingMode).toBe('user');
  expect(viewer.select(selectCameraStatus).facingMode).toBe('user');
});

describe('the sound history', () => {
  test('holds the last 60 s', async () => {
    const { viewer, clock } = await createLiveSession(NO_DETECTORS);

    await clock.advanceTime(90_000);

    expect(viewer.select(selectSoundHistory).map(({ kind }) => kind)).toEqual(Array(60).fill('sound'));
  });

  test('counts steady background noise as quiet', async () => {
    const { camera, viewer, clock } = await createLiveSession(NO_DETECTORS);
    camera.services.captureTap.setAudioSource(createLoopSource(generateNoise(0.1)));
    await clock.advanceTime(30_000);
    const quietSinceMs = viewer.select(selectQuietSinceMs);

    await clock.advanceTime(60_000);

    expect(viewer.select(selectQuietSinceMs)).toBe(quietSinceMs);
  });

  test('ends a quiet period at a sound above the background', async () => {
    const { camera, viewer, clock } = await createLiveSession(NO_DETECTORS);
    await clock.advanceTime(60_000);

    camera.services.captureTap.setAudioSource(createLoopSource(generateNoise(0.3)));
    await clock.advanceTime(2_000);

    expect(viewer.select(selectQuietSinceMs)).toBe(clock.getMonotonicMs());
  });

  test('does not count an outage as quiet', async () => {
    const { viewer, clock } = await createLiveSession(NO_DETECTORS);

    viewer.host.setLinkUp(false);
    await clock.advanceTime(10_000);

    expect(viewer.select(selectSoundHistory).at(-1)?.kind).toBe('gap');
    expect(viewer.select(selectQuietSinceMs)).toBe(clock.getMonotonicMs());
  });
});
