import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { createTestNetwork } from '../../../test/support/devices';
import {
  createIdleDevices,
  createLiveSession,
  launchApp,
  NO_DETECTORS,
} from '../../../test/support/sessions';
import { selectSessionState } from '../session/sessionSlice';
import { selectCanMonitor, selectTrial, selectTrialDaysLeft, unlockGranted } from './entitlementSlice';
import { advanceTrial, createTrial, DAY_MS, getRemainingTrialMs } from './trial';
import { checkCanMonitor, startTrial } from './trialCommands';

const HOUR_MS = DAY_MS / 24;
const TRIAL_MS = 7 * DAY_MS;

/** Jest gives a test a copy of `process.env`. Only the real one changes the time zone. */
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process').env;
const originalTimeZone = realEnvironment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = originalTimeZone;
});

function createStartedTrial(startedAt = '2027-01-10T13:00:00Z') {
  const network = createTestNetwork();
  const { clock } = network;
  clock.setWallTimeMs(Date.parse(startedAt));
  const app = launchApp(network.addDevice());
  app.dispatch(startTrial());
  return {
    app,
    clock,
    shiftWallTime: (deltaMs: number) => clock.setWallTimeMs(clock.getWallTimeMs() + deltaMs),
  };
}

test.each([
  [0, 7],
  [DAY_MS - 1, 7],
  [DAY_MS, 6],
  [6 * DAY_MS, 1],
  [TRIAL_MS - 1, 1],
  [TRIAL_MS, 0],
])('after %i ms with the app open, %i days are left', async (elapsedMs, expectedDaysLeft) => {
  const { app, clock } = createStartedTrial();

  await clock.advanceTime(elapsedMs);

  expect(app.select(selectTrialDaysLeft)).toBe(expectedDaysLeft);
});

test.each([
  [TRIAL_MS - 1, true],
  [TRIAL_MS, false],
])('after %i ms with the app closed, monitoring allowed is %s', async (elapsedMs, expected) => {
  const { app, clock } = createStartedTrial();
  app.dispose();

  await clock.advanceTime(elapsedMs);

  expect(launchApp(app).select(selectCanMonitor)).toBe(expected);
});

test.each([
  ['starts', '2027-03-10T20:00:00-05:00', 21],
  ['ends', '2027-11-03T20:00:00-04:00', 19],
])('lasts 168 h when daylight saving %s', async (_change, startedAt, expectedEndHour) => {
  realEnvironment.TZ = 'America/New_York';
  const { app, clock } = createStartedTrial(startedAt);

  await clock.advanceTime(168 * HOUR_MS - 1);
  expect(app.dispatch(checkCanMonitor())).toBe(true);
  await clock.advanceTime(1);

  expect(app.dispatch(checkCanMonitor())).toBe(false);
  expect(new Date(clock.getWallTimeMs()).getHours()).toBe(expectedEndHour);
});

test('keeps its remaining time when the time zone changes', () => {
  realEnvironment.TZ = 'Pacific/Honolulu';
  const { app, clock } = createStartedTrial('2027-01-10T13:00:00Z');
  app.dispose();

  realEnvironment.TZ = 'Pacific/Auckland';

  expect(new Date(clock.getWallTimeMs()).getDate()).toBe(11);
  expect(getRemainingTrialMs(launchApp(app).select(selectTrial)!)).toBe(TRIAL_MS);
});

test('ends on time when the clock is moved back while the app is open', async () => {
  const { app, clock, shiftWallTime } = createStartedTrial();
  await clock.advanceTime(5.5 * DAY_MS);

  shiftWallTime(-3 * DAY_MS);
  await clock.advanceTime(1.5 * DAY_MS);

  expect(app.select(selectCanMonitor)).toBe(false);
});

test('ends on time across launches after the clock was moved back a year', async () => {
  const { app, clock, shiftWallTime } = createStartedTrial();
  await clock.advanceTime(5 * DAY_MS);
  app.dispose();

  shiftWallTime(-365 * DAY_MS);
  launchApp(app).dispose();
  await clock.advanceTime(2 * DAY_MS);

  expect(launchApp(app).select(selectCanMonitor)).toBe(false);
});

test('stays ended when the clock is moved back afterwards', async () => {
  const { app, clock, shiftWallTime } = createStartedTrial();
  await clock.advanceTime(TRIAL_MS);
  app.dispose();

  shiftWallTime(-6 * DAY_MS);

  expect(launchApp(app).select(selectCanMonitor)).toBe(false);
});

test('loses no time when a clock that was reset is corrected', () => {
  const { app, shiftWallTime } = createStartedTrial();
  app.dispose();
  shiftWallTime(-365 * DAY_MS);
  launchApp(app).dispose();

  shiftWallTime(365 * DAY_MS + HOUR_MS);

  expect(getRemainingTrialMs(launchApp(app).select(selectTrial)!)).toBe(TRIAL_MS - HOUR_MS);
});

test('no sequence of clock readings increases the remaining time', () => {
  const readingArbitrary = fc.record({
    wallTimeMs: fc.integer({ min: -2 * TRIAL_MS, max: TRIAL_MS }),
    elapsedMs: fc.option(fc.nat(DAY_MS)),
  });
  fc.assert(
    fc.property(fc.array(readingArbitrary), (readings) => {
      let trial = createTrial(0);
      for (const { wallTimeMs, elapsedMs } of readings) {
        const previousRemainingMs = getRemainingTrialMs(trial);
        trial = advanceTrial(trial, wallTimeMs, elapsedMs);
        expect(getRemainingTrialMs(trial)).toBeLessThanOrEqual(previousRemainingMs);
      }
    }),
    { seed: 1 },
  );
});

test('ends on return to the foreground when timers were suspended', () => {
  const { app, shiftWallTime } = createStartedTrial();
  app.services.background.visibility.setValue('background');

  shiftWallTime(TRIAL_MS);
  app.services.background.visibility.setValue('foreground');

  expect(app.select(selectCanMonitor)).toBe(false);
});

test('cannot be started again', async () => {
  const { app, clock } = createStartedTrial();
  await clock.advanceTime(TRIAL_MS);

  app.dispatch(startTrial());

  expect(app.select(selectCanMonitor)).toBe(false);
});

test('does not limit an unlocked app', async () => {
  const { app, clock } = createStartedTrial();
  app.dispatch(unlockGranted());

  await clock.advanceTime(TRIAL_MS);

  expect(app.dispatch(checkCanMonitor())).toBe(true);
});

test('ending during a session leaves the session live', async () => {
  const devices = createIdleDevices();
  devices.viewer.dispatch(startTrial());
  await devices.clock.advanceTime(TRIAL_MS - 10_000);
  const { viewer, clock } = await createLiveSession(NO_DETECTORS, devices);

  await clock.advanceTime(20_000);

  expect(viewer.select(selectCanMonitor)).toBe(false);
  expect(viewer.select(selectSessionState)).toBe('live');
});
