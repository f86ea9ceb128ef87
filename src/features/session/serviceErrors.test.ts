import type { ManualClock } from '../../../dev/fakes/manualClock';
import { createLiveSession, createPairedSession, NO_DETECTORS } from '../../../test/support/sessions';
import { selectFaults } from '../alerts/faults';
import { selectSummary } from '../summary/summarySlice';
import { endSession, pressTalk, startMonitoring } from './commands';
import { selectSession } from './sessionSlice';
import { talkReleased } from './viewerSlice';

function throwNativeError(): never {
  throw new Error('native call failed');
}

/** Expo reports an error from a timer or a native event and keeps the app running. */
async function advanceThroughErrors(clock: ManualClock, durationMs: number) {
  const endMs = clock.getMonotonicMs() + durationMs;
  while (clock.getMonotonicMs() < endMs) {
    await clock.advanceTime(endMs - clock.getMonotonicMs()).catch(console.error);
  }
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('a service that throws in an effect', () => {
  async function createSessionWithFailingEffect() {
    const session = await createLiveSession(NO_DETECTORS);
    jest.spyOn(session.viewer.services.pictureInPicture, 'setEnabled').mockImplementation(throwNativeError);
    session.camera.services.webRtc.corruptNextFrame();
    await session.clock.advanceTime(1_000);
    return session;
  }

  test('does not prevent the end alarm', async () => {
    const { viewer } = await createSessionWithFailingEffect();

    expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
  });

  test('does not prevent the Summary', async () => {
    const { viewer } = await createSessionWithFailingEffect();

    expect(viewer.select(selectSummary)?.endReason).toBe('decryptFail');
  });

  test('is logged', async () => {
    await createSessionWithFailingEffect();

    expect(console.error).toHaveBeenCalledWith(expect.any(String), new Error('native call failed'));
  });
});

test('the alarm notification repeats after its first call has thrown', async () => {
  const { camera, viewer, clock } = await createLiveSession(NO_DETECTORS);
  jest.spyOn(viewer.services.notifications, 'show').mockImplementationOnce(throwNativeError);

  camera.services.webRtc.setCaptureFrozen('audio', true);
  await clock.advanceTime(40_000);

  expect(viewer.services.notifications.getShown()).toMatchObject([{ title: 'No sound' }]);
});

test.each(['camera', 'viewer'] as const)('the %s ends although the end message throws', async (role) => {
  const { network, [role]: app } = await createLiveSession(NO_DETECTORS);
  network.lan.subscribeToTraffic(throwNativeError);

  app.dispatch(endSession());

  expect(app.select(selectSession).endReason).toBe('user');
  expect(app.services.webRtc.getOpenConnections()).toEqual([]);
});

test('frame keys are zeroed although closing the peer connection throws', async () => {
  const { viewer } = await createLiveSession(NO_DETECTORS);
  for (const connection of viewer.services.webRtc.getOpenConnections()) connection.close = throwNativeError;

  viewer.dispatch(endSession());

  expect(viewer.services.webRtc.getKeyBuffers().map((key) => [...key])).toEqual(
    Array(2).fill(Array(32).fill(0)),
  );
});

test('a lost pairing leaves Ready although closing the peer connection throws', async () => {
  const { viewer, clock } = await createPairedSession();
  for (const connection of viewer.services.webRtc.getOpenConnections()) connection.close = throwNativeError;

  viewer.host.setLinkUp(false);
  await advanceThroughErrors(clock, 6_000);

  expect(viewer.select(selectSession).state).toBe('waiting');
});

test('the Camera unmutes its microphone although the start of a press throws', async () => {
  const { camera, viewer, clock } = await createLiveSession(NO_DETECTORS);
  viewer.dispatch(pressTalk());
  await clock.advanceTime(1_000);
  viewer.dispatch(talkReleased());
  await clock.advanceTime(1_000);
  jest.spyOn(camera.services.webRtc, 'setPlayoutVolume').mockImplementation(throwNativeError);

  viewer.dispatch(pressTalk());
  viewer.dispatch(talkReleased());
  await advanceThroughErrors(clock, 3_000);

  expect(camera.services.captureTap.isMicrophoneMuted()).toBe(false);
});

describe('detection that does not run on the Camera', () => {
  test('is a fault when the pipeline fails to start', async () => {
    const { camera, viewer, clock } = await createPairedSession();
    jest.spyOn(camera.services.captureTap, 'start').mockImplementation(throwNativeError);

    viewer.dispatch(startMonitoring());
    await advanceThroughErrors(clock, 11_000);

    expect(viewer.select(selectFaults)).toMatchObject([{ id: 'cryDetectorUnavailable' }]);
  });

  async function createStalledSession(detectors = {}) {
    const session = await createLiveSession(detectors);
    const readAudio = jest
      .spyOn(session.camera.services.captureTap, 'readAudio')
      .mockImplementation(throwNativeError);
    await advanceThroughErrors(session.clock, 11_000);
    return { ...session, readAudio };
  }

  test('is a fault when audio analysis stops', async () => {
    const { viewer } = await createStalledSession();

    expect(viewer.select(selectFaults)).toMatchObject([{ id: 'cryDetectorUnavailable' }]);
  });

  test('stops being a fault when audio analysis resumes', async () => {
    const { viewer, clock, readAudio } = await createStalledSession();

    readAudio.mockRestore();
    await clock.advanceTime(1_000);

    expect(viewer.select(selectFaults)).toEqual([]);
  });

  test('is no fault with the cry detector switched off', async () => {
    const { viewer } = await createStalledSession({ cry: false });

    expect(viewer.select(selectFaults)).toEqual([]);
  });
});
