import {
  createLiveSession,
  NO_DETECTORS,
  scheduleCry,
  simulateOutage,
  type TestSession,
} from '../../../test/support/sessions';
import { selectFaults } from '../alerts/faults';
import { selectMoments } from './momentsSlice';
import { selectLiveStatus } from './selectors';
import { selectSession, selectSessionState } from './sessionSlice';

const MINUTE_MS = 60_000;

describe('a call on the Viewer', () => {
  /** iOS suspends the app during a call. */
  async function createSuspendedSession() {
    const session = await createLiveSession(NO_DETECTORS);
    session.viewer.services.audioSession.isInterrupted.setValue(true);
    await session.clock.advanceTime(0);
    session.viewer.services.clock.setSuspended(true);
    session.viewer.host.setLinkUp(false);
    return session;
  }

  async function endCall({ viewer, clock }: TestSession) {
    viewer.host.setLinkUp(true);
    viewer.services.clock.setSuspended(false);
    viewer.services.audioSession.isInterrupted.setValue(false);
    await clock.advanceTime(3_000);
  }

  test('notifies "Monitoring paused" at once', async () => {
    const { viewer } = await createLiveSession();

    viewer.services.audioSession.isInterrupted.setValue(true);

    expect(viewer.services.notifications.getShown()).toMatchObject([{ title: 'Monitoring paused' }]);
    expect(viewer.select(selectLiveStatus)).toBe('paused');
  });

  test('keeps the session for 5 minutes and resumes it without an alarm', async () => {
    const session = await createSuspendedSession();
    const startAlarm = jest.spyOn(session.viewer.services.alertOutput, 'startAlarm');
    await session.clock.advanceTime(5 * MINUTE_MS);

    await endCall(session);

    expect(session.viewer.select(selectLiveStatus)).toBe('live');
    expect(session.camera.select(selectSession).isPaused).toBe(false);
    expect(startAlarm).not.toHaveBeenCalled();
  });

  test('that stopped the media but not the link resumes without an alarm', async () => {
    const session = await createLiveSession(NO_DETECTORS);
    const startAlarm = jest.spyOn(session.viewer.services.alertOutput, 'startAlarm');
    session.viewer.services.audioSession.isInterrupted.setValue(true);
    session.network.setMediaBlocked(true);
    await session.clock.advanceTime(12_000);

    session.network.setMediaBlocked(false);
    await endCall(session);

    expect(startAlarm).not.toHaveBeenCalled();
  });

  test('delivers the queued Moments afterwards', async () => {
    const session = await createLiveSession();
    session.viewer.services.audioSession.isInterrupted.setValue(true);
    await session.clock.advanceTime(0);
    scheduleCry(session, MINUTE_MS);
    await simulateOutage(session, 2 * MINUTE_MS);

    await endCall(session);

    expect(session.viewer.select(selectMoments)).toMatchObject([{ type: 'cry' }]);
  });

  test('ends the session with lost after 30 minutes', async () => {
    const session = await createSuspendedSession();
    await session.clock.advanceTime(29 * MINUTE_MS);
    const stateBeforeLimit = session.camera.select(selectSessionState);
    await session.clock.advanceTime(2 * MINUTE_MS);

    await endCall(session);

    expect(stateBeforeLimit).toBe('reconnecting');
    expect([session.camera, session.viewer].map((app) => app.select(selectSession).endReason)).toEqual([
      'lost',
      'lost',
    ]);
  });

  test('sounds the alarm after 30 minutes although the link is up', async () => {
    const { viewer, clock } = await createLiveSession(NO_DETECTORS);
    viewer.services.audioSession.isInterrupted.setValue(true);

    await clock.advanceTime(30 * MINUTE_MS);

    expect(viewer.select(selectFaults)).toMatchObject([{ id: 'audioOutputFailed' }]);
    expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
  });

  test('raises no fault for the playout that it stops', async () => {
    const { camera, viewer, clock } = await createLiveSession(NO_DETECTORS);
    viewer.services.audioSession.isInterrupted.setValue(true);

    camera.services.webRtc.setCaptureFrozen('audio', true);
    await clock.advanceTime(MINUTE_MS);

    expect(viewer.select(selectFaults)).toEqual([]);
  });

  test('is followed by the alarm when the link does not return', async () => {
    const session = await createSuspendedSession();
    await session.clock.advanceTime(2 * MINUTE_MS);
    session.camera.host.setLinkUp(false);

    await endCall(session);
    await session.clock.advanceTime(3_000);

    expect(session.viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
  });
});
