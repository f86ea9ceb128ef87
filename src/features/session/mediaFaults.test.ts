import { createIdleDevices, createLiveSession, type TestApp } from '../../../test/support/sessions';
import { selectFaults } from '../alerts/faults';
import { selectWarnings } from '../alerts/warnings';
import { selectCameraStatus } from './cameraStatusSlice';
import { pressTalk } from './commands';
import { selectIsVideoFresh, selectLiveStatus } from './selectors';
import { talkReleased } from './viewerSlice';

const createSilence = (sampleCount: number) => new Float32Array(sampleCount);

describe('a key frame', () => {
  function getEncoderRestartCount(camera: TestApp): number | undefined {
    const transceivers = camera.services.webRtc.getOpenConnections()[0]?.getTransceivers();
    return transceivers?.find(({ kind }) => kind === 'video')?.encoderRestartCount;
  }

  test('is requested once when audio returns from a short outage without video', async () => {
    const { camera, network, clock } = await createLiveSession();
    camera.services.webRtc.setCaptureFrozen('video', true);
    network.setMediaBlocked(true);
    await clock.advanceTime(3_000);

    network.setMediaBlocked(false);
    await clock.advanceTime(3_000);

    expect(getEncoderRestartCount(camera)).toBe(1);
  });

  test('is not requested for frozen video while audio continues', async () => {
    const { camera, clock } = await createLiveSession();

    camera.services.webRtc.setCaptureFrozen('video', true);
    await clock.advanceTime(6_000);

    expect(getEncoderRestartCount(camera)).toBe(0);
  });
});

describe('frozen video while pongs continue', () => {
  test('is covered and no longer labelled live within 2.5 s, and audio continues', async () => {
    const { camera, viewer, clock } = await createLiveSession();

    camera.services.webRtc.setCaptureFrozen('video', true);
    await clock.advanceTime(2_500);

    expect([viewer.select(selectLiveStatus), viewer.select(selectIsVideoFresh)]).toEqual(['noVideo', false]);
    expect(viewer.services.webRtc.getPlayoutVolume()).toBe(1);
  });

  test('becomes a fault alarm after 10 s', async () => {
    const { camera, viewer, clock } = await createLiveSession();
    camera.services.webRtc.setCaptureFrozen('video', true);

    await clock.advanceTime(9_500);
    const faultsBeforeTimeout = viewer.select(selectFaults);
    await clock.advanceTime(1_000);

    expect(faultsBeforeTimeout).toEqual([]);
    expect(viewer.select(selectFaults)).toMatchObject([{ id: 'videoLost' }]);
  });

  test('is live again with the next frame', async () => {
    const { camera, viewer, clock } = await createLiveSession();
    camera.services.webRtc.setCaptureFrozen('video', true);
    await clock.advanceTime(12_000);

    camera.services.webRtc.setCaptureFrozen('video', false);
    await clock.advanceTime(500);

    expect([viewer.select(selectLiveStatus), viewer.services.alertOutput.isAlarmPlaying()]).toEqual([
      'live',
      false,
    ]);
  });
});

test('statistics that never resolve count as missing media', async () => {
  const { viewer, clock } = await createLiveSession();

  for (const connection of viewer.services.webRtc.getOpenConnections()) {
    connection.getStats = () => new Promise(() => {});
  }
  await clock.advanceTime(6_500);

  expect(viewer.select(selectFaults)).toMatchObject([{ id: 'audioLost' }]);
});

test('frames that arrived during a suspension do not count as fresh afterwards', async () => {
  const { camera, viewer, clock } = await createLiveSession();
  viewer.services.clock.setSuspended(true);
  await clock.advanceTime(1_000);
  camera.services.webRtc.setCaptureFrozen('video', true);
  await clock.advanceTime(3_000);

  viewer.services.clock.setSuspended(false);
  await clock.advanceTime(0);

  expect(viewer.select(selectIsVideoFresh)).toBe(false);
});

describe('missing sound', () => {
  test('is a fault after 6 s without audio packets', async () => {
    const { camera, viewer, clock } = await createLiveSession();

    camera.services.webRtc.setCaptureFrozen('audio', true);
    await clock.advanceTime(6_500);

    expect(viewer.select(selectFaults)).toMatchObject([{ body: 'Sound stopped arriving from the Camera.' }]);
  });

  test('is a fault when packets arrive and playout has stopped', async () => {
    const { viewer, clock } = await createLiveSession();

    for (const connection of viewer.services.webRtc.getOpenConnections()) {
      connection.getStats = async () => [
        {
          type: 'inbound-rtp',
          kind: 'audio',
          packetsReceived: clock.getMonotonicMs(),
          jitterBufferEmittedCount: 0,
        },
      ];
    }
    await clock.advanceTime(6_500);

    expect(viewer.select(selectFaults)).toMatchObject([{ id: 'audioLost' }]);
  });

  test('is a fault when the microphone delivers only zeros', async () => {
    const { camera, viewer, clock } = await createLiveSession();

    camera.services.captureTap.setAudioSource(createSilence);
    await clock.advanceTime(6_500);

    expect(viewer.select(selectFaults)).toMatchObject([{ id: 'microphoneSilent' }]);
    expect(viewer.select(selectLiveStatus)).toBe('noAudio');
  });

  test('is not a fault during push-to-talk or for 1 s after it', async () => {
    const { camera, viewer, clock } = await createLiveSession();
    viewer.dispatch(pressTalk());
    camera.services.webRtc.setCaptureFrozen('audio', true);
    camera.services.captureTap.setAudioSource(createSilence);
    await clock.advanceTime(10_000);

    viewer.dispatch(talkReleased());
    await clock.advanceTime(1_000);

    expect(viewer.select(selectFaults)).toEqual([]);
  });

  test('is a fault when the Viewer audio session cannot be activated, until a retry succeeds', async () => {
    const devices = createIdleDevices();
    const setMode = jest
      .spyOn(devices.viewer.services.audioSession, 'setMode')
      .mockRejectedValue(new Error('busy'));
    const { viewer, clock } = await createLiveSession({}, devices);
    const faultsWhileFailing = viewer.select(selectFaults);

    setMode.mockRestore();
    await clock.advanceTime(3_000);

    expect(faultsWhileFailing).toMatchObject([{ id: 'audioOutputFailed' }]);
    expect(viewer.select(selectFaults)).toEqual([]);
  });
});

describe('an interrupted capture', () => {
  test('is explained on the Viewer at once', async () => {
    const { camera, viewer, clock } = await createLiveSession();

    camera.services.captureTap.interruption.setValue('background');
    await clock.advanceTime(0);

    expect(viewer.select(selectWarnings)).toMatchObject([
      { body: 'The Camera was locked or switched to another app.' },
    ]);
  });

  test('is named as the cause of the fault that follows', async () => {
    const { camera, viewer, clock } = await createLiveSession();

    camera.services.captureTap.interruption.setValue('call');
    await clock.advanceTime(7_000);

    expect(viewer.select(selectFaults)).toMatchObject([{ body: 'A call interrupted the Camera.' }]);
  });

  test('clears by itself when capture resumes', async () => {
    const { camera, viewer, clock } = await createLiveSession();
    camera.services.captureTap.interruption.setValue('call');
    await clock.advanceTime(7_000);

    camera.services.captureTap.interruption.setValue(null);
    await clock.advanceTime(1_000);

    expect([viewer.select(selectFaults), viewer.select(selectWarnings)]).toEqual([[], []]);
  });
});

describe('a classifier that fails', () => {
  test('is a fault alarm for the cry detector', async () => {
    const devices = createIdleDevices();
    devices.camera.services.classifiers.setFault('sound', 'loadError');
    const { viewer, clock } = await createLiveSession({}, devices);

    await clock.advanceTime(20_000);

    expect(viewer.select(selectFaults)).toMatchObject([{ id: 'cryDetectorUnavailable' }]);
  });

  test('is a warning that names the detectors for the image classifier', async () => {
    const devices = createIdleDevices();
    devices.camera.services.classifiers.setFault('image', 'loadError');
    const { viewer, clock } = await createLiveSession({}, devices);

    await clock.advanceTime(20_000);

    expect(viewer.select(selectWarnings)).toMatchObject([
      { body: expect.stringMatching(/^People, Empty frame\./) },
    ]);
    expect(viewer.select(selectFaults)).toEqual([]);
  });
});

test('a status change during an outage reaches the Viewer after it', async () => {
  const { camera, viewer, clock } = await createLiveSession();
  viewer.host.setLinkUp(false);
  await clock.advanceTime(10_000);
  camera.services.power.setBatteryState({ level: 0.5 });
  await clock.advanceTime(10_000);

  viewer.host.setLinkUp(true);
  await clock.advanceTime(2_000);

  expect(viewer.select(selectCameraStatus).battery.level).toBe(0.5);
});
