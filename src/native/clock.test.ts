import fc from 'fast-check';

import { createManualClock } from '../../dev/fakes/manualClock';
import { emitAppStateChange } from '../../test/native/bridges/appState';
import { installMonotonicClockBridge } from '../../test/native/bridges/deviceModules';
import { createClock } from './clock';

function createFixture() {
  jest.clearAllMocks();
  const hardwareClock = createManualClock();
  const bridge = installMonotonicClockBridge(hardwareClock);
  return { hardwareClock, bridge, clock: createClock() };
}

test('fires each uncancelled timeout once, at its due time', async () => {
  const timerArbitrary = fc.record({ delayMs: fc.nat(5_000), isCancelled: fc.boolean() });

  await fc.assert(
    fc.asyncProperty(fc.array(timerArbitrary), async (timers) => {
      const { hardwareClock, clock } = createFixture();
      const firingTimesMs: number[] = [];

      for (const { delayMs, isCancelled } of timers) {
        const cancelTimer = clock.setTimeout(() => firingTimesMs.push(clock.getMonotonicMs()), delayMs);
        if (isCancelled) cancelTimer();
      }
      await hardwareClock.advanceTime(10_000);

      const expectedTimesMs = timers.filter((timer) => !timer.isCancelled).map((timer) => timer.delayMs);
      expect(firingTimesMs).toEqual(expectedTimesMs.sort((a, b) => a - b));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('repeats an interval until it is cancelled, then leaves no native timer', async () => {
  const { hardwareClock, clock } = createFixture();
  const callback = jest.fn();

  const cancelInterval = clock.setInterval(callback, 2_000);
  await hardwareClock.advanceTime(6_000);
  cancelInterval();
  await hardwareClock.advanceTime(6_000);

  expect(callback).toHaveBeenCalledTimes(3);
  expect(hardwareClock.getTimerCount()).toBe(0);
});

test('fires a timeout that a callback adds', async () => {
  const { hardwareClock, clock } = createFixture();
  const callback = jest.fn();

  clock.setTimeout(() => clock.setTimeout(callback, 50), 100);
  await hardwareClock.advanceTime(150);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('skips a due timeout that an earlier callback cancels', async () => {
  const { hardwareClock, clock } = createFixture();
  const callback = jest.fn();

  clock.setTimeout(() => cancelTimeout(), 100);
  const cancelTimeout = clock.setTimeout(callback, 100);
  await hardwareClock.advanceTime(100);

  expect(callback).not.toHaveBeenCalled();
});

test('keeps the other timers running after a callback throws', async () => {
  const { hardwareClock, clock } = createFixture();
  const callback = jest.fn();
  clock.setTimeout(() => {
    throw new Error('callback failure');
  }, 100);
  clock.setInterval(callback, 100);

  await expect(hardwareClock.advanceTime(100)).rejects.toThrow('callback failure');
  await hardwareClock.advanceTime(100);

  expect(callback).toHaveBeenCalledTimes(2);
});

test('fires an overdue interval once when the app returns from device sleep', () => {
  const { bridge, clock } = createFixture();
  const callback = jest.fn();
  clock.setInterval(callback, 2_000);

  bridge.sleepDevice(60_000);
  emitAppStateChange('active');
  bridge.emit('onClockWakeUp');

  expect(callback).toHaveBeenCalledTimes(1);
});

test('ignores a wake-up that arrives early and requests another', async () => {
  const { hardwareClock, bridge, clock } = createFixture();
  const callback = jest.fn();
  clock.setTimeout(callback, 100);

  bridge.emit('onClockWakeUp');
  expect(callback).not.toHaveBeenCalled();

  await hardwareClock.advanceTime(100);
  expect(callback).toHaveBeenCalledTimes(1);
});
