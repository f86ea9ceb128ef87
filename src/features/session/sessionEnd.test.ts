import {
  createIdleDevices,
  createLiveSession,
  createPairedSession,
  createWaitingSession,
  NO_DETECTORS,
  readPairingCode,
  type TestApp,
  type TestSession,
} from '../../../test/support/sessions';
import { silenceAlarm } from '../alerts/commands';
import { selectWarnings } from '../alerts/warnings';
import { refreshTrial, startTrial } from '../entitlement/trialCommands';
import { closeSession, endSession, openViewerScan, pressTalk, scanCode, startMonitoring } from './commands';
import { selectSessionRoute } from './selectors';
import { selectSession, selectSessionState } from './sessionSlice';

const MINUTE_MS = 60_000;

function getEndReasons({ camera, viewer }: TestSession) {
  return { camera: camera.select(selectSession).endReason, viewer: viewer.select(selectSession).endReason };
}

describe('decryption failure', () => {
  const corruptions: [string, (session: TestSession) => void][] = [
    ['a control frame from the Camera', ({ camera }) => camera.host.corruptNextWrite()],
    ['a control frame from the Viewer', ({ viewer }) => viewer.host.corruptNextWrite()],
    ['a stream frame', ({ camera }) => camera.services.webRtc.corruptNextFrame()],
    [
      'a talk frame',
      ({ viewer }) => {
        viewer.services.webRtc.corruptNextFrame();
        viewer.dispatch(pressTalk());
      },
    ],
  ];

  test.each(corruptions)(
    'in %s ends both sides with decryptFail and an alarm',
    async (_name, corruptFrame) => {
      const session = await createLiveSession();

      corruptFrame(session);
      await session.clock.advanceTime(2_500);

      expect(getEndReasons(session)).toEqual({ camera: 'decryptFail', viewer: 'decryptFail' });
      expect(session.viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
    },
  );

  test('ends both sides when the offer has another fingerprint', async () => {
    const session = await createWaitingSession();
    const payload = JSON.parse(readPairingCode(session.camera));

    session.viewer.dispatch(
      scanCode(JSON.stringify({ ...payload, fp: Buffer.alloc(32, 7).toString('base64') })),
    );
    await session.clock.advanceTime(1_000);

    expect(getEndReasons(session)).toEqual({ camera: 'decryptFail', viewer: 'decryptFail' });
  });

  test('raises no alarm before Start', async () => {
    const { camera, viewer, clock } = await createPairedSession();

    camera.services.webRtc.corruptNextFrame();
    await clock.advanceTime(1_000);

    expect(viewer.select(selectSession).endReason).toBe('decryptFail');
    expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(false);
  });
});

describe('an end by the user', () => {
  test('is silent on the Viewer that requested it', async () => {
    const session = await createLiveSession();
    const { alertOutput, notifications } = session.viewer.services;

    session.viewer.dispatch(endSession());
    await session.clock.advanceTime(MINUTE_MS);

    expect(getEndReasons(session)).toEqual({ camera: 'peerEnded', viewer: 'user' });
    expect([
      alertOutput.isAlarmPlaying(),
      alertOutput.getVibrations(),
      notifications.getDeliveries(),
    ]).toEqual([false, [], []]);
  });

  test('on the Camera makes the Viewer vibrate and notify repeatedly, without sound', async () => {
    const { camera, viewer, clock } = await createLiveSession();
    const { alertOutput, notifications } = viewer.services;
    const startAlarm = jest.spyOn(alertOutput, 'startAlarm');

    camera.dispatch(endSession());
    await clock.advanceTime(MINUTE_MS);

    expect(startAlarm).not.toHaveBeenCalled();
    expect(alertOutput.getVibrations().length).toBeGreaterThan(10);
    expect(notifications.getDeliveries().map(({ channel }) => channel)).toEqual(['alert', 'alert', 'alert']);
  });

  test('on the Camera stops being announced once it is acknowledged', async () => {
    const { camera, viewer, clock } = await createLiveSession();
    camera.dispatch(endSession());
    await clock.advanceTime(0);

    viewer.dispatch(silenceAlarm());
    await clock.advanceTime(10 * MINUTE_MS);

    expect(viewer.services.alertOutput.getVibrations()).toHaveLength(1);
    expect(viewer.services.notifications.getShown()).toEqual([]);
  });
});

test('a cancellation on the Camera that crosses Start is an end with lost and an alarm', async () => {
  const { camera, viewer, clock } = await createPairedSession();

  camera.dispatch(endSession());
  viewer.dispatch(startMonitoring());
  await clock.advanceTime(0);

  expect(viewer.select(selectSession).endReason).toBe('lost');
  expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
});

test.each(['camera', 'viewer'] as const)('the %s zeroes the pairing key at the end', async (role) => {
  const devices = createIdleDevices();
  const { services } = devices[role];
  const hkdfSync = jest.fn(services.crypto.hkdfSync);
  services.crypto = { ...services.crypto, hkdfSync };
  const { viewer, clock } = await createLiveSession(NO_DETECTORS, devices);
  // The first derivation is the stream's frame key, whose input is the pairing key.
  const pairingKey = hkdfSync.mock.calls[0]?.[1] as Uint8Array;

  viewer.dispatch(endSession());
  await clock.advanceTime(0);

  expect([...pairingKey]).toEqual(Array(32).fill(0));
});

describe('closeSession', () => {
  test('cannot leave a started session', async () => {
    const { viewer } = await createLiveSession();

    viewer.dispatch(closeSession());

    expect(viewer.select(selectSessionRoute)).toBe('ViewerLive');
  });

  test('cannot dismiss an unacknowledged end', async () => {
    const { camera, viewer, clock } = await createLiveSession();
    camera.dispatch(endSession());
    await clock.advanceTime(0);

    viewer.dispatch(closeSession());

    expect(viewer.select(selectSessionRoute)).toBe('Summary');
  });
});

describe('the 12 h limit', () => {
  /** Makes the timers that count hours fire as if the session had already run for 11 h 49 min. */
  async function createSessionNearLimit() {
    const devices = createIdleDevices();
    for (const { services } of [devices.camera, devices.viewer]) {
      const { setTimeout } = services.clock;
      services.clock.setTimeout = (callback, delayMs) =>
        setTimeout(callback, delayMs > 60 * MINUTE_MS ? delayMs - (11 * 60 + 49) * MINUTE_MS : delayMs);
    }
    return createLiveSession(NO_DETECTORS, devices);
  }

  test('is announced 10 minutes ahead', async () => {
    const { viewer, clock } = await createSessionNearLimit();

    await clock.advanceTime(MINUTE_MS);

    expect(viewer.select(selectWarnings)).toMatchObject([{ title: 'Session ends in 10 minutes' }]);
  });

  test('ends both sides with timeLimit and an alarm', async () => {
    const session = await createSessionNearLimit();

    await session.clock.advanceTime(11 * MINUTE_MS);

    expect(getEndReasons(session)).toEqual({ camera: 'timeLimit', viewer: 'timeLimit' });
    expect(session.viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
  });
});

test('a session continues when the trial expires', async () => {
  const devices = createIdleDevices();
  devices.viewer.dispatch(startTrial());
  const { viewer, clock } = await createLiveSession({}, devices);

  clock.setWallTimeMs(clock.getWallTimeMs() + 8 * 24 * 60 * MINUTE_MS);
  viewer.dispatch(refreshTrial());
  await clock.advanceTime(10_000);

  expect(viewer.select(selectSessionState)).toBe('live');
});

describe('after a session with talk', () => {
  async function createEndedSession() {
    const session = await createLiveSession();
    session.viewer.dispatch(pressTalk());
    await session.clock.advanceTime(1_000);
    session.viewer.dispatch(endSession());
    await session.clock.advanceTime(10_000);
    return session;
  }

  function describeResources({ host, services }: TestApp) {
    return {
      socketCount: host.getOpenSocketCount(),
      connectionCount: services.webRtc.getOpenConnections().length,
      mediaResourceCount: services.webRtc.getOpenResourceCount(),
      isTapStarted: services.captureTap.isStarted(),
      isMicrophoneMuted: services.captureTap.isMicrophoneMuted(),
      isWifiBound: services.localNetwork.isWifiBound(),
      isKeptAwake: services.display.getState().isKeptAwake,
      audioMode: services.audioSession.getMode(),
      activity: services.background.getActivity(),
    };
  }

  test.each(['camera', 'viewer'] as const)('the %s holds no resource', async (role) => {
    const session = await createEndedSession();

    expect(describeResources(session[role])).toEqual({
      socketCount: 0,
      connectionCount: 0,
      mediaResourceCount: 0,
      isTapStarted: false,
      isMicrophoneMuted: false,
      isWifiBound: false,
      isKeptAwake: false,
      audioMode: 'idle',
      activity: 'none',
    });
  });

  test('no timer remains', async () => {
    const { clock } = await createEndedSession();

    expect(clock.getTimerCount()).toBe(0);
  });

  test('every frame key buffer is zeroed', async () => {
    const { camera, viewer } = await createEndedSession();

    const keys = [camera, viewer].flatMap(({ services }) => services.webRtc.getKeyBuffers());

    expect(keys.map((key) => [...key])).toEqual(Array(6).fill(Array(32).fill(0)));
  });

  test('no plaintext frame was sent', async () => {
    const { camera, viewer } = await createEndedSession();

    expect([camera, viewer].map(({ services }) => services.webRtc.getSentPlaintextFrameCount())).toEqual([
      0, 0,
    ]);
  });
});

test('the code of an ended session cannot open another one', async () => {
  const devices = await createWaitingSession();
  const code = readPairingCode(devices.camera);
  const { viewer, clock } = await createLiveSession({}, devices);
  viewer.dispatch(endSession());
  viewer.dispatch(closeSession());
  viewer.dispatch(openViewerScan());
  await clock.advanceTime(0);

  viewer.dispatch(scanCode(code));
  await clock.advanceTime(15_000);

  expect(viewer.select(selectSessionRoute)).toBe('ViewerScan');
});
