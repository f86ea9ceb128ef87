import { createManualClock } from '../../dev/fakes/manualClock';
import { createWatchdog } from './watchdog';

function createStartedWatchdog(timeoutMs: number) {
  const clock = createManualClock();
  const expiryTimesMs: number[] = [];
  const watchdog = createWatchdog(clock, () => expiryTimesMs.push(clock.getMonotonicMs()));
  watchdog.restart(timeoutMs);
  return { clock, watchdog, expiryTimesMs };
}

test('expires once at a postponed deadline', async () => {
  const { clock, watchdog, expiryTimesMs } = createStartedWatchdog(1_000);

  await clock.advanceTime(600);
  watchdog.restart(1_000);
  await clock.advanceTime(5_000);

  expect(expiryTimesMs).toEqual([1_600]);
});

test('expires at a deadline that was moved earlier', async () => {
  const { clock, watchdog, expiryTimesMs } = createStartedWatchdog(1_000);

  watchdog.restart(100);
  await clock.advanceTime(5_000);

  expect(expiryTimesMs).toEqual([100]);
});

test('leaves no timer after stop', () => {
  const { clock, watchdog } = createStartedWatchdog(1_000);

  watchdog.stop();

  expect(clock.getTimerCount()).toBe(0);
});
