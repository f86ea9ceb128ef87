import { createManualClock } from './manualClock';

test('runs timers by due time, and equal ones in the order in which they were scheduled', async () => {
  const clock = createManualClock();
  const calls: string[] = [];
  const recordCall = (name: string) => () => calls.push(`${name} at ${clock.getMonotonicMs()}`);
  clock.setTimeout(recordCall('first timeout'), 20);
  clock.setInterval(recordCall('interval'), 10);
  clock.setTimeout(recordCall('second timeout'), 20);
  clock.setTimeout(recordCall('late timeout'), 26);

  await clock.advanceTime(25);

  expect(calls).toEqual(['interval at 10', 'first timeout at 20', 'second timeout at 20', 'interval at 20']);
  expect(clock.getMonotonicMs()).toBe(25);
});

test('runs a timer that a long promise chain schedules within the same advance', async () => {
  const clock = createManualClock();
  const callback = jest.fn();
  async function scheduleAfterMicrotasks() {
    for (let index = 0; index < 1_000; index += 1) await Promise.resolve();
    clock.setTimeout(callback, 1);
  }
  clock.setTimeout(() => void scheduleAfterMicrotasks(), 1);

  await clock.advanceTime(2);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('stops an interval that cancels itself', async () => {
  const clock = createManualClock();
  const cancelInterval = clock.setInterval(() => cancelInterval(), 10);

  await clock.advanceTime(10);

  expect(clock.getTimerCount()).toBe(0);
});

test('changes wall time without changing monotonic time', async () => {
  const clock = createManualClock();

  clock.setWallTimeMs(5_000);
  await clock.advanceTime(100);

  expect([clock.getWallTimeMs(), clock.getMonotonicMs()]).toEqual([5_100, 100]);
});
