import { createManualClock } from '../../dev/fakes/manualClock';
import { installAlertOutputBridge } from '../../test/native/bridges/deviceModules';
import { createAlertOutputService } from './alertOutput';

const PULSE_DURATION_MS = 400;

function createFixture() {
  const clock = createManualClock();
  const bridge = installAlertOutputBridge();
  return { clock, bridge, alertOutput: createAlertOutputService(clock) };
}

test('plays the alert sound once', () => {
  const { bridge, alertOutput } = createFixture();

  alertOutput.playAlertSound();

  expect(bridge.playSound.mock.calls).toEqual([['alert']]);
});

test('restarts the alarm within 1 s after the OS stops its player', async () => {
  const { clock, bridge, alertOutput } = createFixture();
  alertOutput.startAlarm();
  expect(bridge.alarmPlayer.soundName).toBe('alarm');

  bridge.alarmPlayer.soundName = null;
  await clock.advanceTime(1_000);

  expect(bridge.alarmPlayer.soundName).toBe('alarm');
});

test('one stopAlarm ends an alarm that was started twice', async () => {
  const { clock, bridge, alertOutput } = createFixture();
  alertOutput.startAlarm();
  alertOutput.startAlarm();

  alertOutput.stopAlarm();
  await clock.advanceTime(5_000);

  expect(bridge.alarmPlayer.soundName).toBeNull();
});

test.each([
  ['warning', 1],
  ['alert', 2],
  ['alarm', 4],
] as const)('the %s pattern has %i pulses and ends within 2 s', async (pattern, pulseCount) => {
  const { clock, bridge, alertOutput } = createFixture();

  alertOutput.vibrate(pattern);
  await clock.advanceTime(2_000 - PULSE_DURATION_MS);

  expect(bridge.vibrate).toHaveBeenCalledTimes(pulseCount);
  expect(clock.getTimerCount()).toBe(0);
});

test('a new pattern replaces the rest of the previous one', async () => {
  const { clock, bridge, alertOutput } = createFixture();

  alertOutput.vibrate('alarm');
  alertOutput.vibrate('warning');
  await clock.advanceTime(2_000);

  expect(bridge.vibrate).toHaveBeenCalledTimes(2);
});
