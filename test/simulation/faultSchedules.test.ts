import fc from 'fast-check';

import { silenceAlarm } from '../../src/features/alerts/commands';
import { endSession, pressTalk } from '../../src/features/session/commands';
import { selectIsVideoFresh, selectLiveStatus } from '../../src/features/session/selectors';
import { selectSession } from '../../src/features/session/sessionSlice';
import { dimChanged, talkReleased } from '../../src/features/session/viewerSlice';
import type { MediaKind } from '../../src/services/webRtc';
import { createLiveSession, NO_DETECTORS, type TestSession } from '../support/sessions';

const SEED = 20_270_110;
const SCHEDULE_COUNT = 1_000;
const STEP_MS = 100;
const MAX_MEDIA_AGE_MS = 2_500;
const MAX_UNANNOUNCED_SILENCE_MS = 6_500;
/** Faults that are over by this step leave time to reconnect within the 60 s outage timeout. */
const LAST_RECOVERABLE_STEP = 550;
/** These interrupt neither the link nor the Camera's capture. */
const NON_ALARMING_FAULT_NAMES = ['viewerCall', 'viewerLocked', 'dim', 'talk', 'silence'];

/** Each fault is switched on at its start and off after its duration. */
const FAULTS: Record<string, (session: TestSession, isOn: boolean) => void> = {
  packetDrop: ({ viewer }, isOn) => viewer.host.setLinkUp(!isOn),
  cameraWifiOff: ({ camera }, isOn) => camera.setWifiEnabled(!isOn),
  viewerWifiOff: ({ viewer }, isOn) => viewer.setWifiEnabled(!isOn),
  dropToCamera: ({ network, camera, viewer }, isOn) =>
    network.lan.setDirectionBlocked(viewer.address, camera.address, isOn),
  dropToViewer: ({ network, camera, viewer }, isOn) =>
    network.lan.setDirectionBlocked(camera.address, viewer.address, isOn),
  mediaDrop: ({ network }, isOn) => network.setMediaBlocked(isOn),
  frozenVideo: ({ camera }, isOn) => camera.services.webRtc.setCaptureFrozen('video', isOn),
  frozenAudio: ({ camera }, isOn) => camera.services.webRtc.setCaptureFrozen('audio', isOn),
  cameraSuspended: ({ camera }, isOn) => camera.services.clock.setSuspended(isOn),
  viewerCall: ({ viewer }, isOn) => viewer.services.audioSession.isInterrupted.setValue(isOn),
  viewerLocked: ({ viewer }, isOn) =>
    viewer.services.background.visibility.setValue(isOn ? 'locked' : 'foreground'),
  dim: ({ viewer }, isOn) => viewer.dispatch(dimChanged(isOn)),
  talk: ({ viewer }, isOn) => viewer.dispatch(isOn ? pressTalk() : talkReleased()),
  silence({ viewer }) {
    if (viewer.select(selectSession).state !== 'ended') viewer.dispatch(silenceAlarm());
  },
};

/** At most one of these ends a schedule. */
const FINAL_EVENTS: Record<string, (session: TestSession) => void> = {
  none: () => {},
  corruptControlFrame: ({ camera }) => camera.host.corruptNextWrite(),
  corruptMediaFrame: ({ camera }) => camera.services.webRtc.corruptNextFrame(),
  cameraStop: ({ camera }) => camera.dispatch(endSession()),
  cameraKill: ({ camera }) => camera.dispose(),
};

const scheduleArbitrary = fc.record({
  faults: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(FAULTS)),
      startStep: fc.integer({ min: 0, max: 80 }),
      stepCount: fc.oneof(
        { arbitrary: fc.integer({ min: 1, max: 120 }), weight: 30 },
        { arbitrary: fc.integer({ min: 120, max: 650 }), weight: 1 },
      ),
    }),
    { minLength: 1, maxLength: 5 },
  ),
  finalEvent: fc.oneof(
    { arbitrary: fc.constant('none'), weight: 2 },
    { arbitrary: fc.constantFrom(...Object.keys(FINAL_EVENTS)), weight: 1 },
  ),
  finalStep: fc.integer({ min: 0, max: 120 }),
});

/** Checks the invariants against the simulated transport, not against the app's own statistics. */
function createInvariantChecker({ viewer, clock }: TestSession) {
  const { webRtc, alertOutput, notifications } = viewer.services;
  const lastMedia = { audio: { count: -1, atMs: 0 }, video: { count: -1, atMs: 0 } };
  let lastAccountedAtMs = clock.getMonotonicMs();

  /** True while missing audio is reported by an alarm or a pause, or is caused by push-to-talk. */
  function isAudioLossAccountedFor() {
    const { session, alerts, viewer: controls } = viewer.store.getState();
    const isSilenced = alerts.silencedFaultIds.length > 0;
    return alertOutput.isAlarmPlaying() || isSilenced || session.isPaused || controls.isTalkPressed;
  }

  function getMediaAgeMs(kind: MediaKind) {
    const count = webRtc.getReceivedCount(kind);
    if (count > lastMedia[kind].count) lastMedia[kind] = { count, atMs: clock.getMonotonicMs() };
    return clock.getMonotonicMs() - lastMedia[kind].atMs;
  }

  return function findViolation(): string | null {
    const [audioAgeMs, videoAgeMs] = [getMediaAgeMs('audio'), getMediaAgeMs('video')];
    const status = viewer.select(selectLiveStatus);
    if ((status === 'live' || viewer.select(selectIsVideoFresh)) && videoAgeMs > MAX_MEDIA_AGE_MS) {
      return `video is shown ${videoAgeMs} ms after the last frame`;
    }
    if ((status === 'live' || status === 'listening') && audioAgeMs > MAX_MEDIA_AGE_MS) {
      return `status is ${status} ${audioAgeMs} ms after the last audio packet`;
    }
    const { endReason } = viewer.select(selectSession);
    if (endReason === null) {
      if (isAudioLossAccountedFor()) lastAccountedAtMs = clock.getMonotonicMs();
      const silenceMs = Math.min(audioAgeMs, clock.getMonotonicMs() - lastAccountedAtMs);
      return silenceMs > MAX_UNANNOUNCED_SILENCE_MS ? `no alarm after ${silenceMs} ms without audio` : null;
    }
    const isNotified = notifications.getShown().some(({ title }) => title === 'Monitoring stopped');
    const isSoundCorrect = alertOutput.isAlarmPlaying() === (endReason !== 'peerEnded');
    const hasVibrated = alertOutput.getVibrations().includes('alarm');
    return isNotified && isSoundCorrect && hasVibrated ? null : `the end with ${endReason} is not announced`;
  };
}

test(`holds the monitoring invariants over ${SCHEDULE_COUNT} fault schedules with seed ${SEED}`, async () => {
  const outcomes = new Set<string>();

  const property = fc.asyncProperty(scheduleArbitrary, async ({ faults, finalEvent, finalStep }) => {
    const session = await createLiveSession(NO_DETECTORS);
    const findViolation = createInvariantChecker(session);
    const lastFaultStep = Math.max(
      finalStep,
      ...faults.map(({ startStep, stepCount }) => startStep + stepCount),
    );
    const getOutcome = () =>
      session.viewer.select(selectSession).endReason ?? session.viewer.select(selectLiveStatus);
    const isSettled = () =>
      session.viewer.select(selectSession).endReason !== null || getOutcome() === 'live';

    // After the last fault the session must be live or ended within the 60 s outage timeout and a margin.
    for (
      let step = 0;
      step <= lastFaultStep + 30 || (!isSettled() && step <= lastFaultStep + 700);
      step += 1
    ) {
      for (const { name, startStep, stepCount } of faults) {
        if (step === startStep || step === startStep + stepCount) FAULTS[name]?.(session, step === startStep);
      }
      if (step === finalStep) FINAL_EVENTS[finalEvent]?.(session);
      await session.clock.advanceTime(STEP_MS);
      const violation = findViolation();
      if (violation !== null) throw new Error(`At step ${step} ${violation}`);
    }

    expect(isSettled()).toBe(true);
    if (finalEvent === 'none' && lastFaultStep <= LAST_RECOVERABLE_STEP) expect(getOutcome()).toBe('live');
    if (finalEvent === 'none' && faults.every(({ name }) => NON_ALARMING_FAULT_NAMES.includes(name))) {
      expect(session.viewer.services.alertOutput.getVibrations()).not.toContain('alarm');
    }
    outcomes.add(getOutcome());
  });
  await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT, endOnFailure: true });

  expect([...outcomes].sort()).toEqual(['decryptFail', 'live', 'lost', 'peerEnded']);
}, 900_000);
